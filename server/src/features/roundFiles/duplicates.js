import { groupedBy } from '@golf-community/rules/common/groupedBy';
import { isRated } from '@golf-community/rules/courses/tees';
import { z } from 'zod';
import { grossOf, spellingKey, strokesOn } from './cards.js';
import { toLocalTimes } from './localTimes.js';
import { readOrigins } from './store.js';

export const ALREADY_THERE = { outcome: 'duplicate', inEstimate: false, note: 'You already have this round.' };

const SCORES_DIFFER =
  'You already have this round, with other scores. Correct it on its card, or clear its Round id if it is a new one.';

const isUuid = (sourceId) => z.regexes.guid.test(sourceId);
const scoresKey = (strokes) => strokes.filter(Boolean).join();

/** A golfer's own numbering can start again in each file, so it names a round only together with the date. */
const idKey = ({ sourceId, date }) => sourceId && (isUuid(sourceId) ? sourceId.toLowerCase() : `${date} ${sourceId}`);

function identityOf(card) {
  if (isUuid(card.sourceId)) return idKey(card);
  const scores = card.holes ? strokesOn(card) : [card.total, card.layout, spellingKey(card.courseName)];
  return `${card.localTime} ${card.sourceId} ${scores}`;
}

/** Marks the rows that repeat an earlier one which went in. Rows with different times or ids are different rounds. */
export function markRepeats(rows) {
  const firstRows = new Map();
  return rows.map((row) => {
    if (row.outcome === 'left_out') return row;
    const identity = identityOf(row.card);
    if (!firstRows.has(identity)) firstRows.set(identity, row);
    const { number, sheet } = firstRows.get(identity);
    const note = `It repeats row ${number}${sheet === row.sheet ? '' : ` of ${sheet}`}.`;
    return firstRows.get(identity) === row ? row : { ...row, ...ALREADY_THERE, note };
  });
}

/** The golfer's lines and past scores in one shape, each with its `origin` if it was imported. */
async function storedRounds(db, { lines, pastScores }, { userId, timeZone }) {
  const localTimes = await toLocalTimes(db, lines, timeZone);
  const origins = await readOrigins(db, userId);
  return [
    ...lines.map((line, at) => ({
      ...line,
      id: line.roundId,
      date: localTimes[at].slice(0, 10),
      scores: scoresKey(line.strokes),
    })),
    ...pastScores.map((score) => ({
      ...score,
      scores: scoresKey((score.holeScores ?? []).map((hole) => hole.strokes)),
    })),
  ].map((stored) => ({ ...stored, origin: origins.get(stored.id) }));
}

const dayAndScores = (card) => card.holes && `${card.date} ${scoresKey(strokesOn(card))}`;
const dayAndTotal = (card) => `${card.date} ${grossOf(card)}`;

/** The ways in which a row can be a stored round, surest first: a key for its card, and one for what is stored. */
const SAME_ROUND = [
  [idKey, ({ id }) => id],
  [idKey, ({ origin }) => origin && idKey(origin)],
  [dayAndScores, ({ origin, scores }) => origin && `${origin.date} ${scores}`],
  [dayAndScores, ({ date, scores }) => `${date} ${scores}`],
  [dayAndTotal, ({ date, scores, gross }) => !scores && `${date} ${gross}`],
  [(card) => !card.holes && dayAndTotal(card), ({ origin, date, gross }) => `${origin?.date ?? date} ${gross}`],
];

const hasOwnTotal = ({ roundId, gross }, card) => !roundId && gross !== null && gross !== grossOf(card);

/** A later import may complete what an earlier one left without a rating or without holes, unless it has been worked on. */
const isIncomplete = (stored, card) =>
  stored.origin?.untouched &&
  stored.forHandicap !== false &&
  !hasOwnTotal(stored, card) &&
  (!isRated(stored) || (card.holes && !stored.scores));

function asStored(row, stored) {
  const { card } = row;
  const differs =
    card.holes && stored.scores ? stored.scores !== scoresKey(strokesOn(card)) : stored.gross !== grossOf(card);
  if (differs || !isIncomplete(stored, card) || (stored.scores && !card.holes)) {
    return { ...row, ...ALREADY_THERE, courseName: stored.courseName, ...(differs && { note: SCORES_DIFFER }) };
  }
  const { courseRating, slope } = isRated(stored) ? stored : card;
  return { ...row, card: { ...card, courseRating, slope }, completes: stored };
}

/** Marks the rows that the golfer has already, or gives one the stored round that it `completes`. Each answers for one row. */
export async function markDuplicates(db, read, record, golfer) {
  const unclaimed = new Set(await storedRounds(db, record, golfer));

  return SAME_ROUND.reduce((rows, [keyOfCard, keyOfStored]) => {
    const byKey = groupedBy([...unclaimed].filter(keyOfStored), keyOfStored);
    if (byKey.size === 0) return rows;
    return rows.map((row) => {
      const stored = !row.outcome && !row.completes && byKey.get(keyOfCard(row.card))?.shift();
      if (!stored) return row;
      unclaimed.delete(stored);
      return asStored(row, stored);
    });
  }, read);
}

/** A planned row replaces the round that it `completes` only if it now counts, or adds holes at no cost. */
export function unlessNoBetter(row) {
  const { completes: stored, card, inEstimate } = row;
  if (!stored || inEstimate || (row.outcome === 'kept' && card.holes && !stored.scores && !isRated(stored))) return row;
  return { ...row, ...ALREADY_THERE, courseName: stored.courseName };
}
