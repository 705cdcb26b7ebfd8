import { Refusal } from '../../../http/refusals.js';
import { mapPaced } from '../../../longWork/pacing.js';
import { threadQueue } from '../../../longWork/threadQueue.js';

const askReader = threadQueue(new URL('readerThread.js', import.meta.url), {
  mostWaiting: 16,
  whenBusy: 'Many files are being read just now. Try again in a minute.',
  whenTooMuch: 'That file is too much to read at once. Split it and import each part.',
});

/** `readRoundFile` on a thread of its own, one file at a time, as a workbook can take seconds that cannot be split. */
export async function readAside(bytes, options) {
  const { file, rows, refusal } = await askReader(() => ({ bytes, options }));
  if (refusal) throw new Refusal(...refusal);
  return { ...file, rows: await mapPaced(rows, (row) => JSON.parse(row)) };
}
