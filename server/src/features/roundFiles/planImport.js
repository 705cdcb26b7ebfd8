import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { BrokenRule } from '@golf-community/rules/brokenRule';
import { buildCard } from '@golf-community/rules/card';
import { scoringRecord } from '@golf-community/rules/handicap';
import { applyAction } from '@golf-community/rules/roundActions';
import { newRound } from '@golf-community/rules/roundSetup';
import { lineResult, submitProblem } from '@golf-community/rules/submission';
import { invalid, Refusal } from '../../http/refusals.js';
import { readFinishedLines } from '../handicap/record.js';
import { toInstants, toLocalTimes } from './localTimes.js';
import { matchCourse, teeFor } from './matchCourse.js';
import { readCard } from './readCard.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_COURSE_NAME = 200;

export const ALREADY_THERE = { outcome: 'duplicate', note: 'You already have this round.' };

/** Adds to each row that is still in the running what `step` answers. A refusal leaves that row out, and no other. */
async function advance(rows, step) {
  const advanced = [];
  for (const row of rows) {
    try {
      advanced.push(row.outcome ? row : { ...row, ...step(row) });
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof BrokenRule)) throw error;
      advanced.push({ ...row, outcome: 'left_out', note: error.message });
    }
    // A long file must not keep other golfers' requests waiting.
    await nextTurn();
  }
  return advanced;
}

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

async function matchedCourses(db, cards, userId) {
  const courses = new Map();
  for (const name of new Set(cards.map((card) => card.courseName).filter(Boolean))) {
    courses.set(name, await matchCourse(db, name, userId));
  }
  return courses;
}

/** Plays the card through the same actions as a round scored on a phone. Imported rounds start out private. */
function playedRound(card, course, startedAt, userId) {
  if (startedAt > Date.now() + DAY_MS) throw invalid('Its date is in the future.');
  const courseName = course?.name ?? card.courseName ?? 'Unnamed course';
  if (courseName.length > MAX_COURSE_NAME) throw invalid(`Keep the course's name to ${MAX_COURSE_NAME} characters.`);
  const tee = teeFor(card, course);
  const playerId = randomUUID();
  const setup = {
    id: randomUUID(),
    courseId: course?.id ?? null,
    courseName,
    teeSetId: tee.id,
    mode: 'individual',
    visibility: 'private',
    startedAt: startedAt.toISOString(),
    players: [{ id: playerId, userId, tee }],
  };
  const scoring = card.holes.flatMap(({ number, score }, at) => {
    const fairway = tee.holes[at].par === 3 ? null : score?.fairway;
    return score ? [{ type: 'score', number, scores: [{ ...score, fairway, playerId, writeId: randomUUID() }] }] : [];
  });
  const play = (round, action) => applyAction(round, action, userId);
  const finished = [...scoring, { type: 'finish' }].reduce(play, newRound(setup, userId));

  const [player] = buildCard(finished).players;
  const note = card.forHandicap ? submitProblem(player)?.message : 'Marked in the file as not submitted.';
  return {
    round: note ? finished : play(finished, { type: 'submit' }),
    line: { ...lineResult(player), roundId: setup.id, playedAt: startedAt, submitted: !note },
    note,
  };
}

/**
 * The same scores on the same day are the same round, however its course is spelt. Each round that the golfer has
 * answers for one row, and rows with different times or ids are different rounds.
 */
function duplicateSpotter(lines, localTimes) {
  const scoresOn = (localTime, line) => `${localTime.slice(0, 10)} ${line.strokes}`;
  const unclaimed = lines.map((line, at) => scoresOn(localTimes[at], line));
  const firstRows = new Map();

  return ({ number, card, line }) => {
    const identity = `${card.localTime} ${card.sourceId} ${line.strokes}`;
    if (firstRows.has(identity)) return { outcome: 'duplicate', note: `It repeats row ${firstRows.get(identity)}.` };
    firstRows.set(identity, number);
    const at = unclaimed.indexOf(scoresOn(card.localTime, line));
    if (at < 0) return { outcome: line.submitted ? 'submitted' : 'kept' };
    unclaimed.splice(at, 1);
    return ALREADY_THERE;
  };
}

/**
 * Decides each of `readRecords`' rows and writes nothing. Answers the `rows` and the new index, the
 * `additions` as `{ number, round, line }`, and the `knownIds` of the rounds that the golfer had.
 */
export async function planImport(db, records, { userId, timeZone, dateOrder }) {
  const read = await advance(records, ({ values, problem }) => {
    if (problem) throw invalid(problem);
    return { card: readCard(values, dateOrder) };
  });
  const cards = read.flatMap((row) => row.card ?? []);
  const starts = await startTimes(db, cards, timeZone);
  const courses = await matchedCourses(db, cards, userId);
  const played = await advance(read, ({ card }) =>
    playedRound(card, courses.get(card.courseName), starts.get(card), userId),
  );

  const lines = await readFinishedLines(db, userId);
  const rows = await advance(played, duplicateSpotter(lines, await toLocalTimes(db, lines, timeZone)));
  const added = rows.filter((row) => ['submitted', 'kept'].includes(row.outcome));
  const record = scoringRecord([...lines, ...added.map((row) => row.line)].filter((line) => line.submitted));

  // Each round's net score comes from the index that the golfer had on the day.
  const withIndexThen = ({ number, round, line }) => {
    const index = record.rounds.findLast((earlier) => earlier.playedAt < line.playedAt)?.indexAfter ?? null;
    return { number, line, round: { ...round, players: [{ ...round.players[0], index }] } };
  };
  return {
    rows: rows.map(reported),
    handicapIndex: record.index,
    additions: added.map(withIndexThen),
    knownIds: new Set(lines.map((line) => line.roundId)),
  };
}

const reported = ({ number, outcome, note = null, values, card, round, line }) => ({
  number,
  outcome,
  note,
  date: card?.date ?? null,
  courseName: round?.courseName ?? values?.course?.slice(0, MAX_COURSE_NAME) ?? null,
  gross: line?.gross ?? null,
});
