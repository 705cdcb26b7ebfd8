import { randomUUID } from 'node:crypto';
import { holesPlayed, isRated } from '@golf-community/rules/courses/tees';
import { pastScoreGap } from '@golf-community/rules/handicap/pastScores';
import { lineResult, submitProblem } from '@golf-community/rules/handicap/submission';
import { buildCard } from '@golf-community/rules/round/card';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { newRound } from '@golf-community/rules/round/roundSetup';
import { teeSetSchema } from '@golf-community/rules/schemas/course';
import { pastScoreChangeSchema } from '@golf-community/rules/schemas/pastScore';
import { invalid } from '../../http/refusals.js';
import { teeCopy } from '../rounds/startRound.js';
import { grossOf, isForNine } from './cards.js';
import { teeFor } from './matchTee.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const GAP_NOTES = {
  not_for_handicap: 'Marked in the file as not submitted.',
  no_total: 'It has no total, as some holes have no strokes.',
  unrated: 'It needs a course rating and slope to count.',
};
const NINE_NEEDS = 'A nine counts once it has every hole, a rating and slope, and stroke indexes.';
const AS_A_TOTAL = 'With no pars or stroke indexes to cap its holes, it counts as a total.';

/** Plays the card through the same actions as a round scored on a phone. Imported rounds start out private. */
function asRound(card, { tee, layout }, { userId, startedAt, ...place }) {
  const playerId = randomUUID();
  const setup = {
    ...place,
    id: randomUUID(),
    teeSetId: tee.id,
    mode: 'individual',
    layout,
    visibility: 'private',
    startedAt: startedAt.toISOString(),
    players: [{ id: playerId, userId, tee }],
  };
  const holes = holesPlayed(tee, layout);
  const scoring = holesPlayed(card, card.layout).flatMap(({ score }, at) => {
    const { number, par } = holes[at];
    const written = {
      ...score,
      ...(par === 3 && { fairway: null, fairwaySide: null }),
      playerId,
      writeId: randomUUID(),
    };
    return score ? [{ type: 'score', number, scores: [written] }] : [];
  });
  const play = (round, action) => applyAction(round, action, userId);
  const ending = [{ type: 'countNine', counts: card.forHandicap }, { type: 'finish' }];
  const finished = [...scoring, ...ending].reduce(play, newRound(setup, userId));

  const [player] = buildCard(finished).players;
  const problem = card.forHandicap ? submitProblem(player)?.message : GAP_NOTES.not_for_handicap;
  const line = { ...lineResult(player), roundId: setup.id, playedAt: startedAt, submitted: !problem };
  return {
    outcome: problem ? 'kept' : 'submitted',
    inEstimate: !problem || line.nine !== null,
    note: card.holeCount === 9 && card.forHandicap ? !line.nine && NINE_NEEDS : problem,
    round: problem ? finished : play(finished, { type: 'submit' }),
    line,
  };
}

/** A total of nine holes that does not say which nine takes half of the eighteen. */
function figuresOf(card, played) {
  const share = card.holeCount / played.holes.length;
  const hasPars = played.holes.every((hole) => hole.par);
  const fitsItsHoles =
    card.par !== null && isForNine(card.par) === (card.holeCount === 9) && card.par >= 3 * card.holeCount;
  const par = fitsItsHoles ? card.par : hasPars && played.par * share;
  return {
    par: Number.isInteger(par) ? par : null,
    courseRating: played.courseRating && played.courseRating * share,
    slope: played.slope,
  };
}

function asPastScore(card, { played }, { courseId, courseName }) {
  const holeScores =
    card.holes &&
    holesPlayed(card, card.layout).flatMap(({ number, score }, at) =>
      score ? [{ number, par: played.holes[at].par, ...score }] : [],
    );
  const { data, error } = pastScoreChangeSchema.safeParse({
    ...figuresOf(card, played),
    date: card.date,
    courseId,
    courseName,
    teeName: played.name,
    holes: card.holeCount,
    gross: card.total ?? (holeScores.length === card.holeCount ? grossOf(card) : null),
    forHandicap: card.forHandicap,
  });
  if (error) return { outcome: 'left_out', note: error.issues[0].message };
  const gap = pastScoreGap(data);
  return {
    outcome: 'kept',
    inEstimate: !gap,
    note: gap ? GAP_NOTES[gap] : holeScores && !card.total ? AS_A_TOTAL : null,
    score: { ...data, id: randomUUID(), holeScores, playedAt: new Date(`${card.date}T12:00:00Z`) },
  };
}

/**
 * What a card becomes: a `round` with its `line` where its pars are known, and otherwise a past `score`. It is a score
 * too where only that would count towards the WHS estimate.
 */
export function planRound(card, match, { userId, startedAt }) {
  if (startedAt > Date.now() + DAY_MS) throw invalid('Its date is in the future.');
  const { course } = match;
  const place = { courseId: course?.id ?? null, courseName: course?.name ?? card.courseName ?? 'Unnamed course' };
  const from = teeFor(card, match);
  const hasPars = card.holes && from.tee.holes.every((hole) => hole.par);
  const { data: tee, error } = hasPars ? teeSetSchema.safeParse({ ...from.tee, name: from.tee.name ?? 'Tee' }) : {};

  const round = tee && asRound(card, { ...from, tee: teeCopy(tee) }, { ...place, userId, startedAt });
  const score = round?.inEstimate ? null : asPastScore(card, from, place);
  const plan = round && !score?.inEstimate ? round : score;
  const notes = [error?.issues[0].message, plan.note, ...card.doubts];
  return {
    ...plan,
    ...place,
    town: course?.town,
    isRated: isRated(from.played),
    note: notes.filter(Boolean).join(' ') || null,
  };
}
