import { MAX_IMPORTED_ROUNDS } from '@golf-community/rules/roundFiles';
import { invalid, tooLarge } from '../../http/refusals.js';
import { settleDateOrder } from '../../tables/dates.js';
import { readRecords } from '../../tables/readRecords.js';
import { readTable } from '../../tables/readTable.js';
import { lockRecord, recalculateHandicap } from '../handicap/record.js';
import { linesOf } from '../rounds/saveRound.js';
import { appendScores, insertRound, putLines, updateRound } from '../rounds/store.js';
import { COLUMNS } from './columns.js';
import { planImport } from './planImport.js';

async function readRoundRecords(bytes) {
  const records = readRecords(await readTable(bytes), COLUMNS, ['date', 'course']);
  if (records.length > MAX_IMPORTED_ROUNDS) {
    throw tooLarge(
      `A file holds up to ${MAX_IMPORTED_ROUNDS.toLocaleString('en')} rounds. Split it and import each part.`,
    );
  }
  if (!records.some(({ values = {} }) => Object.keys(values).some((field) => field.startsWith('strokes')))) {
    throw invalid('That file has no hole scores. Give a row to each round, with columns headed Hole 1 to Hole 18.');
  }
  return records;
}

async function storeRounds(tx, rounds) {
  const logs = [];
  for (const round of rounds) {
    await insertRound(tx, round);
    await putLines(tx, round.id, linesOf(round));
    logs.push({ roundId: round.id, setupVersion: await updateRound(tx, round), writes: round.writes });
  }
  await appendScores(tx, logs);
}

/** Adds a file's rounds, all or none, with one recalculation. With `preview`, only says what that would do. */
export async function importRounds(db, bytes, { preview, ...reading }) {
  const records = await readRoundRecords(bytes);
  const { order, question } = settleDateOrder(records.flatMap(({ values }) => values?.date ?? []));
  const dateOrder = reading.dateOrder ?? order;
  if (!dateOrder) return { dateQuestion: question, rows: [], handicapIndex: null };

  const plan = (source) => planImport(source, records, { ...reading, dateOrder });
  const { rows, handicapIndex } = preview
    ? await plan(db)
    : await db.transaction(async (tx) => {
        // Of two tries at once, the second waits here and then finds only duplicates.
        await lockRecord(tx, reading.userId);
        const planned = await plan(tx);
        await storeRounds(tx, planned.rounds);
        if (planned.rows.some((row) => row.outcome === 'submitted')) await recalculateHandicap(tx, reading.userId);
        return planned;
      });
  return { dateQuestion: null, rows, handicapIndex };
}
