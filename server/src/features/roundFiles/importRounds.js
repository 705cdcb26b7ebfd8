import { MAX_IMPORTED_ROUNDS } from '@golf-community/rules/handicap/roundFiles';
import { invalid, tooLarge } from '../../http/refusals.js';
import { settleDateOrder } from '../../tables/dates.js';
import { readRecords } from '../../tables/readRecords.js';
import { readTable } from '../../tables/readTable.js';
import { lockRecord, recalculateHandicap } from '../handicap/record.js';
import { linesOf } from '../rounds/saveRound.js';
import { appendScores, insertRound, putLines, updateRound } from '../rounds/store.js';
import { choosePlayer } from './choosePlayer.js';
import { IMPORTED_COLUMNS } from './columns.js';
import { ALREADY_THERE, saveOrigins } from './duplicates.js';
import { planImport } from './planImport.js';
import { givesScores } from './readCard.js';

const ROUNDS_A_BATCH = 25;
const EMPTY_REPORT = { playerQuestion: null, dateQuestion: null, courseQuestions: [], rows: [], handicapIndex: null };

async function readRoundRecords(bytes) {
  const records = readRecords(await readTable(bytes), IMPORTED_COLUMNS, ['date', 'course']);
  if (!records.some(givesScores)) {
    throw invalid('That file has no hole scores. Give a row to each round, with columns headed Hole 1 to Hole 18.');
  }
  return records;
}

/** Those additions that another try at the same file has stored since they were planned. */
async function storedMeanwhile(tx, userId, additions, knownIds) {
  const rows = await tx.all(
    `select r.id, r.started_at, p.result -> 'strokes' as strokes
     from rounds r join round_players p on p.round_id = r.id where r.owner_id = $1 and r.started_at = any($2)`,
    [userId, additions.map(({ round }) => round.startedAt)],
  );
  const stored = rows.filter(({ id }) => !knownIds.has(id)).map((row) => `${+row.startedAt} ${row.strokes}`);
  return additions.filter(({ line }) => stored.includes(`${+line.playedAt} ${line.strokes}`));
}

/** Answers the additions that were there already. */
async function storeBatch(tx, userId, additions, knownIds) {
  await lockRecord(tx, userId);
  const duplicates = await storedMeanwhile(tx, userId, additions, knownIds);
  const fresh = additions.filter((addition) => !duplicates.includes(addition));
  const logs = [];
  for (const { round } of fresh) {
    await insertRound(tx, round);
    await putLines(tx, round.id, linesOf(round));
    logs.push({ roundId: round.id, setupVersion: await updateRound(tx, round), writes: round.writes });
  }
  await appendScores(tx, logs);
  await saveOrigins(tx, fresh);
  if (fresh.some(({ line }) => line.submitted)) await recalculateHandicap(tx, userId);
  return duplicates;
}

/**
 * Adds a file's rounds a batch at a time, so that golfers on the course can save holes in between. The index is right
 * after each batch, and sending an interrupted file again adds the rest. With `preview`, only says what that would do.
 */
export async function importRounds(db, bytes, { preview, player, ...reading }) {
  const everyones = await readRoundRecords(bytes);
  const { records, question: playerQuestion } = choosePlayer(everyones, player);
  if (playerQuestion) return { ...EMPTY_REPORT, playerQuestion };
  if (records.length > MAX_IMPORTED_ROUNDS) {
    throw tooLarge(
      `A file holds up to ${MAX_IMPORTED_ROUNDS.toLocaleString('en')} rounds. Split it and import each part.`,
    );
  }

  const { order, question: dateQuestion } = settleDateOrder(everyones.flatMap(({ values }) => values?.date ?? []));
  const dateOrder = reading.dateOrder ?? order;
  if (!dateOrder) return { ...EMPTY_REPORT, dateQuestion };

  const { rows, additions, knownIds, ...plan } = await planImport(db, records, { ...reading, dateOrder });
  const overtaken = new Set();
  for (let from = 0; !preview && from < additions.length; from += ROUNDS_A_BATCH) {
    const batch = additions.slice(from, from + ROUNDS_A_BATCH);
    const duplicates = await db.transaction((tx) => storeBatch(tx, reading.userId, batch, knownIds));
    for (const { number } of duplicates) overtaken.add(number);
  }
  const settled = rows.map((row) => (overtaken.has(row.number) ? { ...row, ...ALREADY_THERE } : row));
  return { ...EMPTY_REPORT, ...plan, rows: settled };
}
