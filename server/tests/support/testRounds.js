import { randomUUID } from 'node:crypto';
import { sum } from '@golf-community/rules/common/arithmetic';
import { addPastScores } from '../../src/features/handicap/pastScores.js';
import { plainTee } from './testCourses.js';

export const PARS = plainTee().holes.map((hole) => hole.par);

/** Starts a round from the course's first tee, for the golfer alone unless `players` says otherwise. */
export async function startTestRound(golfer, courseId, setup) {
  const { teeSets } = await golfer.get(`/courses/${courseId}`);
  const players = [{ userId: golfer.id }];
  return golfer.post('/rounds', { courseId, teeSetId: teeSets[0].id, mode: 'individual', players, ...setup });
}

/** Saves a hole from each player's strokes or whole score, in the card's order. Undefined leaves a player out. */
export function saveHole(golfer, card, number, ...byPlayer) {
  const scores = byPlayer.flatMap((score, i) =>
    score === undefined
      ? []
      : [{ playerId: card.players[i].id, ...(typeof score === 'number' ? { strokes: score } : score) }],
  );
  return golfer.put(`/rounds/${card.id}/holes/${number}`, { scores });
}

/** Eighteen scores that add up to this many over par, spread evenly so that no hole is capped early. */
export const overPar = (strokes) => PARS.map((par, i) => par + Math.floor((strokes + 17 - i) / 18));

/** Scores every hole for each player and finishes the round. */
export async function playOut(golfer, card, ...cards) {
  for (const i of cards[0].keys()) await saveHole(golfer, card, i + 1, ...cards.map((strokes) => strokes[i]));
  return golfer.post(`/rounds/${card.id}/finish`);
}

/** Stores strokes, with two putts a hole, as an import does when it knows no pars for them. */
export async function keepStrokes(db, golfer, strokes, facts) {
  const holeScores = strokes.map((onHole, at) => ({ number: at + 1, strokes: onHole, putts: 2 }));
  const total = { id: randomUUID(), date: '2025-05-01', holes: strokes.length, gross: sum(strokes) };
  const score = { ...total, courseName: 'Sample Meadow', holeScores, ...facts };
  await addPastScores(db, golfer.id, [score]);
  return score;
}
