import { parentPort } from 'node:worker_threads';
import { Refusal } from '../../http/refusals.js';
import { cleanVideo } from './cleanVideo.js';

parentPort.on('message', async ({ path, extension, cleanPath }) => {
  try {
    parentPort.postMessage({ size: await cleanVideo(path, extension, cleanPath) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ problem: error.message });
  }
});
