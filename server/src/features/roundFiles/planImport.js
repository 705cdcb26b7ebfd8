import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sum } from '@golf-community/rules/common/arithmetic';
import { BrokenRule } from '@golf-community/rules/common/brokenRule';
import { scoringRecord } from '@golf-community/rules/handicap/handicap';
import { lineResult, submitProblem } from '@golf-community/rules/handicap/submission';
import { buildCard } from '@golf-community/rules/round/card';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { newRound } from '@golf-community/rules/round/roundSetup';
import { invalid, Refusal } from '../../http/refusals.js';
import { readFinishedLines } from '../handicap/record.js';
import { markDuplicates, markRepeats } from './duplicates.js';
import { toInstants } from './localTimes.js';
import { lacksPars, matchCourses, teeFor } from './matchCourse.js';
import { MAX_NAME_LENGTH, nameKey, readCard, strokesOn } from './readCard.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const NEEDS_COURSE = { outcome: 'needs_course', note: 'Several courses have this name. Say which it was.' };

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

/** Plays the card through the same actions as a round scored on a phone. Imported rounds start out private. */
function playedRound(card, course, startedAt, userId) {
  if (startedAt > Date.now() + DAY_MS) throw invalid('Its date is in the future.');
  const courseName = course?.name ?? card.courseName ?? 'Unnamed course';
  if (courseName.length > MAX_NAME_LENGTH) throw invalid(`Keep the course's name to ${MAX_NAME_LENGTH} characters.`);
  const tee = teeFor(card, course);
  const playerId = randomUUID();
  const setup = {
    id: randomUUID(),
    courseId: course?.id ?? null,
    courseName,
    teeSetId: tee.id,
    mode: 'individual',
    layout: card.layout,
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
    outcome: note ? 'kept' : 'submitted',
    courseName,
    town: course?.town,
    round: note ? finished : play(finished, { type: 'submit' }),
    line: { ...lineResult(player), roundId: setup.id, playedAt: startedAt, submitted: !note },
    note,
  };
}

/**
 * Decides each of `readRecords`' rows and writes nothing. Answers the `rows`, the `courseQuestions` and the new index,
 * the `additions` as `{ number, card, round, line }`, and the `knownIds` of the rounds that the golfer had.
 */
export async function planImport(db, records, { userId, timeZone, dateOrder, courses }) {
  const read = await advance(records, ({ values, problem }) => {
    if (problem) throw invalid(problem);
    return { card: readCard(values, dateOrder) };
  });
  const cards = read.flatMap((row) => row.card ?? []);
  const starts = await startTimes(db, cards, timeZone);
  const lines = await readFinishedLines(db, userId);
  const marked = await markDuplicates(db, read, lines, timeZone);
  const newCards = marked.flatMap((row) => (row.outcome ? [] : row.card));
  const matches = await matchCourses(db, newCards, userId, courses);
  const played = await advance(marked, ({ card }) => {
    const { course, choices } = matches.get(nameKey(card.courseName)) ?? {};
    return choices && lacksPars(card) ? NEEDS_COURSE : playedRound(card, course, starts.get(card), userId);
  });

  const rows = markRepeats(played);
  const added = rows.filter((row) => ['submitted', 'kept'].includes(row.outcome));
  const record = scoringRecord([...lines, ...added.map((row) => row.line)].filter((line) => line.submitted));

  // Each round's net score comes from the index that the golfer had on the day.
  const withIndexThen = ({ number, card, round, line }) => {
    const index = record.rounds.findLast((earlier) => earlier.playedAt < line.playedAt)?.indexAfter ?? null;
    return { number, card, line, round: { ...round, players: [{ ...round.players[0], index }] } };
  };
  return {
    rows: rows.map(reported),
    courseQuestions: [...matches.values()].filter((match) => match.choices),
    handicapIndex: record.index,
    additions: added.map(withIndexThen),
    knownIds: new Set(lines.map((line) => line.roundId)),
  };
}

const grossOf = (card) => (card.holes.some(({ score }) => score?.pickedUp) ? null : sum(strokesOn(card)));

const reported = ({ number, outcome, note = null, values, card, courseName, town = null }) => ({
  number,
  outcome,
  note,
  date: card?.date ?? null,
  courseName: courseName ?? values?.course?.slice(0, MAX_NAME_LENGTH) ?? null,
  town,
  gross: outcome === 'left_out' ? null : grossOf(card),
});
