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

/** Out of time or memory, Overpass ends a well-formed answer early, and only its remark says so. */
export function refuseIfCutShort(remark) {
  if (typeof remark === 'string' && remark.includes('runtime error')) {
    throw invalid('Overpass stopped before the end of that answer. Run the query again, or on a smaller area.');
  }
}
