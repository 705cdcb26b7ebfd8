import { invalid } from '../http/refusals.js';
import { decodeText } from '../tables/readTable.js';

export const isJson = (bytes) => /^\s*[{[]/.test(bytes.toString('utf8', 0, 256));

export function readJson(bytes) {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw invalid(`That file is not valid JSON: ${error.message}.`);
  }
}
