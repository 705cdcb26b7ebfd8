import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { groupedBy } from '@golf-community/rules/common/groupedBy';
import { isRated } from '@golf-community/rules/courses/tees';
import { scoringRecord } from '@golf-community/rules/handicap/handicap';
import { whsRecordOf } from '@golf-community/rules/handicap/whsEstimate';
import { MAX_TEE_SETS } from '@golf-community/rules/schemas/course';
import { Refusal } from '../../http/refusals.js';
import { mapPaced } from '../../longWork/pacing.js';
import { readPastScores } from '../handicap/pastScores.js';
import { readFinishedLines } from '../handicap/record.js';
import { spellingKey } from './cards.js';
import { markDuplicates, markRepeats, unlessNoBetter } from './duplicates.js';
import { toInstants } from './localTimes.js';
import { asChoice, matchCourses } from './matchCourse.js';
import { planRound } from './planRound.js';

/** Rounds that start at one time keep the file's order, a millisecond apart, as a later card's caps depend on it. */
async function startTimes(db, cards, timeZone) {
  const isNewestFirst = cards[0]?.localTime > cards.at(-1)?.localTime;
  const inOrder = isNewestFirst ? cards.toReversed() : cards;
  const instants = await toInstants(
    db,
    inOrder.map((card) => card.localTime),
    timeZone,
  );
  return new Map(inOrder.map((card, at) => [card, new Date(instants[at].getTime() + at)]));
}

/** A refusal leaves that row out, and no other. */
function plannedRow(row, match, context) {
  try {
    return unlessNoBetter({ ...row, ...planRound(row.card, match, context) });
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof BrokenRule)) throw error;
    return { ...row, outcome: 'left_out', note: error.message };
  }
}

/** What a name was taken for. It `isOpen` while the golfer could choose its course, or give a tee that rates its rounds. */
function courseReport({ name, course, choices, answer }, rows) {
  const unrated = groupedBy(
    rows.filter(({ card }) => !isRated(card)),
    ({ card }) => spellingKey(card.teeName),
  );
  const lacksRating = rows.some((row) => row.isRated === false);
  const isUnsure = !course && (choices.length > 0 || !name);
  return {
    name,
    rounds: rows.length,
    course: course && asChoice(course),
    choices,
    unratedTees: [...unrated.values()]
      .slice(0, MAX_TEE_SETS)
      .map((same) => ({ name: same[0].card.teeName ?? '', rounds: same.length })),
    isOpen: answer ? lacksRating && course !== null && !answer.tees : lacksRating || isUnsure,
  };
}

/**
 * Decides each of a file's rows and writes nothing. Answers the `rows`, the `courses` that they name, the `additions`
 * among them in the order played, the `record` and `whsIndex` that those would make, and the golfer's `knownIds`.
 */
export async function planImport(db, read, golfer) {
  const { userId, timeZone } = golfer;
  const lines = await readFinishedLines(db, userId);
  const pastScores = await readPastScores(db, userId, { withHoles: true });
  const marked = await markDuplicates(db, read, { lines, pastScores }, golfer);
  const starts = await startTimes(
    db,
    marked.flatMap((row) => row.card ?? []),
    timeZone,
  );
  const matches = await matchCourses(
    db,
    marked.flatMap((row) => (row.outcome ? [] : row.card)),
    golfer,
  );
  const courseKey = ({ card }) => spellingKey(card.courseName);
  const planned = await mapPaced(marked, (row) =>
    row.outcome ? row : plannedRow(row, matches.get(courseKey(row)) ?? {}, { userId, startedAt: starts.get(row.card) }),
  );

  const rows = markRepeats(planned);
  const additions = rows.filter((row) => ['submitted', 'kept'].includes(row.outcome));
  additions.sort((a, b) => starts.get(a.card).getTime() - starts.get(b.card).getTime());
  const replaced = new Set(additions.map((row) => row.completes?.id));
  const allLines = [
    ...lines.filter(({ roundId }) => !replaced.has(roundId)),
    ...additions.flatMap((row) => row.line ?? []),
  ];
  const allScores = [
    ...pastScores.filter(({ id }) => !replaced.has(id)),
    ...additions.flatMap((row) => row.score ?? []),
  ];
  const record = scoringRecord(allLines.filter((line) => line.submitted));
  const atCourses = groupedBy(
    rows.filter((row) => 'isRated' in row && (row.outcome !== 'duplicate' || row.completes)),
    courseKey,
  );
  return {
    rows,
    courses: [...matches].flatMap(([key, match]) =>
      atCourses.has(key) ? courseReport(match, atCourses.get(key)) : [],
    ),
    additions,
    record,
    whsIndex: whsRecordOf(allLines, allScores, record).index,
    knownIds: new Set([...lines.map((line) => line.roundId), ...pastScores.map((score) => score.id)]),
  };
}
