import { parentPort } from 'node:worker_threads';
import { Refusal } from '../../../http/refusals.js';
import { readRoundFile } from './readRoundFile.js';

parentPort.on('message', async ({ bytes, options }) => {
  try {
    const { rows, ...file } = await readRoundFile(Buffer.from(bytes), options);
    // As text, the rows can be unpacked a few at a time.
    parentPort.postMessage({ file, rows: rows.map((row) => JSON.stringify(row)) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ refusal: [error.statusCode, error.code, error.message] });
  }
});
