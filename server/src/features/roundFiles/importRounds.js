import { indexAt } from '@golf-community/rules/handicap/handicap';
import { found } from '../../http/refusals.js';
import { inBatches, mapPaced } from '../../longWork/pacing.js';
import { addPastScores } from '../handicap/pastScores.js';
import { lockRecord, recalculateHandicap, refreshWhsEstimate, storedIndex } from '../handicap/record.js';
import { linesOf } from '../rounds/saveRound.js';
import { appendScores, insertRound, putLines, updateRound } from '../rounds/writeRows.js';
import { grossOf } from './cards.js';
import { ALREADY_THERE } from './duplicates.js';
import { planImport } from './planImport.js';
import { readAside } from './reading/readAside.js';
import {
  addEntries,
  deleteEntries,
  deleteImport,
  findImport,
  listEntryIds,
  listUnfinished,
  markUnfinished,
  openImport,
  refuseWithoutRoom,
} from './store.js';

const ADDED_A_BATCH = 6;
const DELETED_A_BATCH = 20;

const EMPTY_REPORT = {
  playerQuestion: null,
  dateQuestion: null,
  courseQuestions: [],
  courses: [],
  handicapIndex: null,
  whsIndex: null,
  importId: null,
  added: 0,
};

const idOf = ({ round, score }) => (round ?? score).id;

/** Those additions that another try at the same file has stored since they were planned. */
async function storedMeanwhile(tx, userId, additions, knownIds) {
  const rows = await tx.all(
    `select r.id, r.started_at, null::date as date, p.result -> 'strokes' as scores
     from rounds r join round_players p on p.round_id = r.id where r.owner_id = $1 and r.started_at = any($2)
     union all
     select id, null, date, jsonb_build_array(gross, course_name) from past_scores where user_id = $1 and date = any($3)`,
    [
      userId,
      additions.flatMap(({ round }) => round?.startedAt ?? []),
      additions.flatMap(({ score }) => score?.date ?? []),
    ],
  );
  const stored = rows.filter(({ id }) => !knownIds.has(id)).map((row) => `${row.date ?? +row.startedAt} ${row.scores}`);
  return additions.filter(({ line, score }) =>
    stored.includes(line ? `${+line.playedAt} ${line.strokes}` : `${score.date} ${[score.gross, score.courseName]}`),
  );
}

/** Each round's net score comes from the index that the golfer had on the day. */
const withIndexThen = ({ round, line }, record) => ({
  ...round,
  players: [{ ...round.players[0], index: indexAt(record, line.playedAt) }],
});

/** Answers the additions that it stored. One that completes an earlier import's round stays part of that import. */
async function storeBatch(tx, additions, { knownIds, record }, origin) {
  const { userId, importId } = origin;
  const replacedIds = additions.flatMap(({ completes }) => completes?.id ?? []);
  // Rounds are locked before the record, as they are when a card is saved.
  if (replacedIds.length > 0) await deleteEntries(tx, userId, replacedIds);
  await lockRecord(tx, userId);
  found(await tx.run('select from users where id = $1 and not deleted', [userId]), 'account');
  const duplicates = await storedMeanwhile(tx, userId, additions, knownIds);
  const fresh = additions.filter((addition) => !duplicates.includes(addition));
  if (fresh.length === 0) return fresh;

  await openImport(tx, origin);
  const logs = [];
  for (const round of fresh.filter((row) => row.round).map((row) => withIndexThen(row, record))) {
    await insertRound(tx, round);
    await putLines(tx, round.id, linesOf(round));
    logs.push({ roundId: round.id, setupVersion: await updateRound(tx, round), writes: round.writes });
  }
  const scores = fresh.flatMap(({ score }) => score ?? []);
  if (logs.length > 0) await appendScores(tx, logs);
  if (scores.length > 0) await addPastScores(tx, userId, scores);
  const entryOf = (row) => ({
    id: idOf(row),
    importId: row.completes?.origin.importId ?? importId,
    date: row.card.date,
    sourceId: row.card.sourceId,
  });
  await addEntries(tx, fresh.map(entryOf));
  for (const row of fresh) knownIds.add(idOf(row));
  return fresh;
}

/** Stores the plan's additions, and answers those that were new. The handicap is worked out once, with the last batch. */
async function storeAdditions(db, plan, origin) {
  const stored = [];
  // With nothing to add, an interrupted try may still have left the handicap to be worked out.
  const batches = plan.additions.length > 0 ? inBatches(plan.additions, ADDED_A_BATCH) : [[]];
  await mapPaced(batches, (batch) =>
    db.transaction(async (tx) => {
      stored.push(...(await storeBatch(tx, batch, plan, origin)));
      if (batch !== batches.at(-1)) return;
      const movesIndex =
        stored.some(({ line }) => line?.submitted) || (await storedIndex(tx, origin.userId)) !== plan.record.index;
      await (movesIndex ? recalculateHandicap : refreshWhsEstimate)(tx, origin.userId);
      await markUnfinished(tx, origin, false);
    }),
  );
  return stored;
}

const reported = ({
  number,
  sheet,
  outcome,
  inEstimate = false,
  note = null,
  card,
  date,
  courseName,
  town = null,
}) => ({
  number,
  sheet,
  outcome,
  inEstimate,
  note,
  date: card?.date ?? date,
  courseName: courseName ?? card?.courseName ?? null,
  town,
  holes: card?.holeCount ?? null,
  gross: outcome === 'left_out' ? null : grossOf(card),
});

/**
 * Adds a file's rounds a few at a time, so that golfers on the course can save holes in between. Sending an interrupted
 * file again adds the rest. With `preview`, only says what that would do.
 */
export async function importRounds(db, bytes, { preview, player, sheet, dateOrder, timeZone, courses, ...origin }) {
  const { userId, importId } = origin;
  const { displayName: ownName, country } = await db.one('select display_name, country from users where id = $1', [
    userId,
  ]);
  const file = await readAside(bytes, { players: [player ?? []].flat(), sheet, dateOrder, timeZone, ownName });
  if (file.playerQuestion || file.dateQuestion) return { ...EMPTY_REPORT, ...file };

  const plan = await planImport(db, file.rows, { userId, country, timeZone, courses });
  await refuseWithoutRoom(db, userId, plan.additions);
  const withoutFlag = ({ isOpen, ...course }) => course;
  const report = {
    ...EMPTY_REPORT,
    sheets: file.sheets,
    courses: plan.courses.map(withoutFlag),
    courseQuestions: plan.courses.filter(({ isOpen }) => isOpen).map(withoutFlag),
    handicapIndex: plan.record.index,
    whsIndex: plan.whsIndex,
  };
  if (preview) return { ...report, rows: plan.rows.map(reported), added: plan.additions.length };

  const stored = new Set(await storeAdditions(db, plan, origin));
  const overtaken = new Set(plan.additions.filter((row) => !stored.has(row)));
  const completed = [...stored].filter(({ completes }) => completes && completes.origin.importId !== importId);
  const held = await findImport(db, userId, importId);
  return {
    ...report,
    rows: plan.rows.map((row) => reported(overtaken.has(row) ? { ...row, ...ALREADY_THERE } : row)),
    importId: held?.id ?? null,
    added: (held?.rounds ?? 0) + completed.length,
  };
}

/** Deletes what an import added, a few rounds at a time, and answers the golfer's index afterwards. */
export async function undoImport(db, userId, importId) {
  found(await findImport(db, userId, importId), 'import');
  const allButOne = inBatches(await listEntryIds(db, importId), DELETED_A_BATCH).slice(1);
  await markUnfinished(db, { importId, userId }, true);
  await mapPaced(allButOne, (ids) => db.transaction((tx) => deleteEntries(tx, userId, ids)));
  return db.transaction(async (tx) => {
    await deleteEntries(tx, userId, await listEntryIds(tx, importId));
    const { index } = await recalculateHandicap(tx, userId);
    await deleteImport(tx, importId);
    return index;
  });
}

/** Brings up to date the handicaps of those whose import, or its undoing, was cut short when the server last stopped. */
export async function settleInterruptedImports(db) {
  for (const origin of await listUnfinished(db)) {
    await db.transaction(async (tx) => {
      await recalculateHandicap(tx, origin.userId);
      await markUnfinished(tx, origin, false);
    });
  }
}
