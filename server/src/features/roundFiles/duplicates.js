import { z } from 'zod';
import { toLocalTimes } from './localTimes.js';
import { strokesOn } from './readCard.js';

export const ALREADY_THERE = { outcome: 'duplicate', note: 'You already have this round.' };

const SCORES_DIFFER =
  'You already have this round, with other scores. Correct it on its card, or clear its Round id if it is a new one.';

const isUuid = (sourceId) => z.regexes.guid.test(sourceId);
const scoresKey = (strokes) => strokes.filter(Boolean).join();

/** A golfer's own numbering can start again in each file, so it names a round only together with the date. */
const idKey = ({ sourceId, date }) => sourceId && (isUuid(sourceId) ? sourceId.toLowerCase() : `${date} ${sourceId}`);

/** Marks the rows that repeat an earlier one which went in. Rows with different times or ids are different rounds. */
export function markRepeats(rows) {
  const firstRows = new Map();
  return rows.map((row) => {
    if (row.outcome === 'left_out') return row;
    const { card } = row;
    const identity = isUuid(card.sourceId) ? idKey(card) : `${card.localTime} ${card.sourceId} ${strokesOn(card)}`;
    if (!firstRows.has(identity)) firstRows.set(identity, row.number);
    const first = firstRows.get(identity);
    return first === row.number ? row : { ...row, outcome: 'duplicate', note: `It repeats row ${first}.` };
  });
}

async function withOrigins(db, lines, timeZone) {
  const localTimes = await toLocalTimes(db, lines, timeZone);
  const imported = await db.all('select round_id, date, source_id from imported_rounds where round_id = any($1)', [
    lines.map((line) => line.roundId),
  ]);
  const origins = new Map(imported.map((origin) => [origin.roundId, origin]));
  return lines.map((line, at) => ({ ...line, date: localTimes[at].slice(0, 10), origin: origins.get(line.roundId) }));
}

const dayAndScores = (card) => `${card.date} ${scoresKey(strokesOn(card))}`;

/** The ways in which a row can be a stored round, surest first: a key for its card, and one for the golfer's line. */
const SAME_ROUND = [
  [idKey, (line) => line.roundId],
  [idKey, ({ origin }) => origin && idKey(origin)],
  [dayAndScores, ({ origin, strokes }) => origin && `${origin.date} ${scoresKey(strokes)}`],
  [dayAndScores, ({ date, strokes }) => `${date} ${scoresKey(strokes)}`],
];

/** Marks the rows that are one of the golfer's finished `lines`. A line answers for one row. */
export async function markDuplicates(db, read, lines, timeZone) {
  const unclaimed = new Set(await withOrigins(db, lines, timeZone));

  return SAME_ROUND.reduce((rows, [keyOfCard, keyOfLine]) => {
    const byKey = new Map();
    for (const line of unclaimed) {
      const key = keyOfLine(line);
      if (key) byKey.set(key, [...(byKey.get(key) ?? []), line]);
    }
    return rows.map((row) => {
      const line = !row.outcome && byKey.get(keyOfCard(row.card))?.shift();
      if (!line) return row;
      unclaimed.delete(line);
      const differs = scoresKey(line.strokes) !== scoresKey(strokesOn(row.card));
      return { ...row, ...ALREADY_THERE, courseName: line.courseName, ...(differs && { note: SCORES_DIFFER }) };
    });
  }, read);
}

/** Keeps what the file called each of these `{ round, card }`. */
export const saveOrigins = (tx, additions) =>
  tx.run('insert into imported_rounds select * from unnest($1::uuid[], $2::date[], $3::text[])', [
    additions.map(({ round }) => round.id),
    additions.map(({ card }) => card.date),
    additions.map(({ card }) => card.sourceId),
  ]);
