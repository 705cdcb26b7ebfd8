import { randomUUID } from 'node:crypto';
import { toTenths } from '@golf-community/rules/common/arithmetic';
import { teeWithId, withListedTee } from '@golf-community/rules/courses/ownTees';
import { holesPlayed, isRated } from '@golf-community/rules/courses/tees';
import { indexAt } from '@golf-community/rules/handicap/handicap';
import { submitProblem } from '@golf-community/rules/handicap/submission';
import { buildCard } from '@golf-community/rules/round/card';
import { applyAction } from '@golf-community/rules/round/roundActions';
import { found, invalid } from '../../http/refusals.js';
import { findCourse } from '../courses/store.js';
import { deletePastScores, findPastScore } from '../handicap/pastScores.js';
import { keepDayPlayed, lockRecord, readScoringRecord, refreshWhsEstimate } from '../handicap/record.js';
import { idTaken, saveRound } from './saveRound.js';
import { startRound } from './startRound.js';
import { loadRound } from './store.js';

/** A tee that has no rating takes the score's. */
async function teeFor(tx, score, teeSetId, userId) {
  const course = score.courseId && (await findCourse(tx, score.courseId, userId));
  const tee = course && teeWithId(withListedTee(course.teeSets, teeSetId), teeSetId);
  if (!tee) throw invalid("Choose this score's course, and one of its tees.");
  if (isRated(tee) || !isRated(score)) return tee;
  return {
    ...tee,
    courseRating: toTenths((score.courseRating * tee.holes.length) / score.holes) / 10,
    slope: score.slope,
  };
}

/**
 * Puts a private round in the place of a past score that has strokes, and submits it if it can count.
 * A second try answers the round that the first made.
 */
export async function cardFromScore(tx, id, { teeSetId, layout = 'all', startedAt: givenStart }, userId) {
  await lockRecord(tx, userId);
  const score = await findPastScore(tx, userId, id);
  const earlier = (await loadRound(tx, id))?.round;
  if (!score) return found(earlier?.ownerId === userId && earlier, 'score');
  if (!score.holeScores) throw invalid('A total has no strokes to put on a card.');
  if (score.gross !== null && score.holeScores.length < score.holes) {
    throw invalid('Some holes are blank, so a card would lose your total. Clear the total to make one anyway.');
  }
  if (earlier) throw idTaken();
  const tee = await teeFor(tx, score, teeSetId, userId);
  const holes = holesPlayed(tee, layout);
  if (holes.length !== score.holes) throw invalid(`Choose the ${score.holes} holes that you played.`);

  const startedAt = givenStart ?? Math.min(Date.parse(`${score.date}T12:00:00Z`), Date.now());
  const index = indexAt(await readScoringRecord(tx, userId), new Date(startedAt));
  const setup = {
    id,
    courseId: score.courseId,
    teeSetId,
    mode: 'individual',
    visibility: 'private',
    layout,
    startedAt,
  };
  const started = await startRound(tx, { ...setup, players: [{ userId, tee, index }] }, userId);

  const scoring = score.holeScores.map(({ number: given, ...entered }) => {
    const { number, par } = holes[(given - 1) % holes.length];
    const written = { ...entered, par, playerId: started.players[0].id, writeId: randomUUID() };
    return { type: 'score', number, scores: [par === 3 ? { ...written, fairway: null, fairwaySide: null } : written] };
  });
  const play = (round, action) => applyAction(round, action, userId);
  const ending = [{ type: 'countNine', counts: score.forHandicap }, { type: 'finish' }];
  const finished = [...scoring, ...ending].reduce(play, started);
  const counts = score.forHandicap && !submitProblem(buildCard(finished).players[0]);
  const round = counts ? play(finished, { type: 'submit' }) : finished;

  await deletePastScores(tx, userId, [id]);
  await saveRound(tx, started, round, userId);
  await keepDayPlayed(tx, id, score.date);
  await refreshWhsEstimate(tx, userId);
  return round;
}
