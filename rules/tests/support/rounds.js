import { buildCard } from '../../src/round/card.js';
import { applyAction } from '../../src/round/roundActions.js';
import { newRound } from '../../src/round/roundSetup.js';
import { boardScore } from '../../src/tournaments/leaderboard.js';

export const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4];
export const OWNER = 'owner';

/** A tee rated 72.0/113 on which each hole's stroke index is its number, unless told otherwise. */
export const teeOf = ({ pars = PARS, strokeIndexes = pars.map((_, i) => i + 1), ...facts } = {}) => ({
  id: 'white',
  name: 'White',
  courseRating: 72,
  slope: 113,
  holes: pars.map((par, i) => ({ number: i + 1, par, strokeIndex: strokeIndexes[i] })),
  ...facts,
});

/** A round at full allowance whose players are `p0`, `p1`…, the first of them its owner. */
export const roundOf = (players, setup) =>
  newRound(
    {
      id: 'round',
      mode: 'individual',
      allowance: 100,
      ...setup,
      players: players.map((player, i) => ({
        id: `p${i}`,
        name: `Sample ${i}`,
        userId: i === 0 ? OWNER : null,
        tee: teeOf(),
        ...player,
      })),
    },
    OWNER,
  );

let writeCount = 0;

/** Scores a hole from each player's strokes: null is a pick-up, undefined a blank, and an object a whole score. */
export function scoreHole(round, number, strokesByPlayer, authorId = OWNER) {
  const scores = strokesByPlayer.flatMap((strokes, i) => {
    if (strokes === undefined) return [];
    const score = strokes?.constructor === Object ? strokes : { strokes, pickedUp: strokes === null };
    return [{ playerId: `p${i}`, writeId: `w${writeCount++}`, ...score }];
  });
  return applyAction(round, { type: 'score', number, scores }, authorId);
}

/** Scores each player's list of strokes in playing order. */
export function play(round, ...cards) {
  const holes = buildCard(round).order.slice(0, cards[0].length);
  const strokesOn = (i) => cards.map((strokes) => strokes[i]);
  return holes.reduce((played, number, i) => scoreHole(played, number, strokesOn(i)), round);
}

export const firstLine = (round) => buildCard(round).players[0];
export const handicapsIn = (round) => buildCard(round).players.map((player) => player.playingHandicap);

/** A stroke-play leaderboard's row, with its line, for these strokes off this index. */
export function boardRow(name, strokes, index = 0, tee = teeOf()) {
  const line = firstLine(play(roundOf([{ index, tee }]), strokes));
  return { name, ...boardScore('playing', line, 'stroke'), line };
}
