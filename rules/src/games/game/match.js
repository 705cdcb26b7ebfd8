import { holesUpText, playMatch } from '../matchPlay.js';
import { SIDES } from '../sides.js';

const scoreText = (row) => holesUpText(row.score);

function result(contest) {
  const { bet, holes, ...waits } = playMatch(contest, 'Match');
  const { name, sides, numbers, ...match } = bet;
  const holesUp = (side) => (side === match.leader ? match.up : 0 - match.up);
  const winnerOf = ({ winnerIds }) => SIDES.find((_, i) => sides[i].includes(winnerIds[0])) ?? null;
  return {
    rows: sides.map((playerIds, i) => ({ playerIds, thru: match.thru, score: holesUp(SIDES[i]) })),
    holes,
    bets: [bet],
    ...waits,
    onCard: { match, matchHoles: holes.map((hole) => ({ number: hole.number, winner: winnerOf(hole) })) },
  };
}

export default {
  name: 'Match',
  rule: 'The lower net ball wins each hole.',
  modes: ['fourball'],
  usualIn: 'fourball',
  problem: ({ sides }) => (sides.length === 2 ? null : 'A match needs a player on each side.'),
  allowance: ({ playerCount }) => (playerCount > 2 ? 90 : 100),
  offLowest: true,
  columns: [{ heading: 'Match', text: scoreText, spoken: scoreText }],
  scoreText,
  result,
};
