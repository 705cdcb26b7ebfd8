import { CONCEDE, concession, holesUpText, playMatch } from '../matchPlay.js';
import { SIDES } from '../sides.js';
import { SIDE_BET } from '../stakes.js';
import nassau from './nassau.js';

const scoreText = (row) => holesUpText(row.score);

function result(contest) {
  const { bet, holes, ...waits } = playMatch(contest, { name: 'Match' });
  const { name, sides, numbers, stake, settled, ...match } = bet;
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
  singlesName: 'Singles match',
  rule: 'The lower net ball wins each hole.',
  modes: ['fourball', 'group', 'tournament'],
  usualIn: 'fourball',
  twoSides: true,
  players: [2],
  isUsual: ({ playerCount, onTheSide }) => playerCount === 2 || (playerCount === 4 && !onTheSide),
  allowance: ({ playerCount }) => (playerCount > 2 ? 90 : 100),
  offLowest: true,
  calls: { concede: CONCEDE, concedeMatch: concession('concedeMatch', 'the match') },
  stakes: () => ({ ...SIDE_BET, label: 'Stake', rule: 'Each loser pays it, and each winner collects it.' }),
  columns: [{ heading: 'Match', text: scoreText, spoken: scoreText }],
  scoreText,
  result,
  // For a cup that has a point on each. A nine-hole match has none.
  nines: (contest) => nassau.result(contest).bets.slice(0, -1),
};
