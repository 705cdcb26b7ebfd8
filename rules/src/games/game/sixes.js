import { sum } from '../../common/arithmetic.js';
import { CONCEDE, doubtsOf, playMatch, sideIndexOf } from '../matchPlay.js';
import { SIDES } from '../sides.js';
import { SIDE_BET } from '../stakes.js';

const halves = (points) => `${points === 0.5 ? '' : Math.floor(points)}${Number.isInteger(points) ? '' : '½'}`;
const scoreText = ({ score }) => `${halves(score)} ${score > 0 && score <= 1 ? 'point' : 'points'}`;

function pointsFor(id, { sides, leader, result }) {
  if (!result) return 0;
  return leader ? Number(leader === SIDES[sideIndexOf(sides, id)]) : 0.5;
}

function result(contest) {
  const [first, ...others] = contest.sides.flat();
  const length = contest.order.length / others.length;
  const matches = others.map((partner, i) => {
    const sides = [[first, partner], others.filter((player) => player !== partner)];
    const numbers = contest.order.slice(i * length, (i + 1) * length);
    return playMatch({ ...contest, sides }, { name: `Holes ${numbers[0]}–${numbers.at(-1)}`, numbers });
  });
  const bets = matches.map((match) => match.bet);
  const thru = sum(bets.map((bet) => (bet.settled ? bet.numbers.length : bet.thru)));
  const rowOf = ({ id }) => ({ playerIds: [id], thru, score: sum(bets.map((bet) => pointsFor(id, bet))) });
  return {
    rows: [first, ...others].map(rowOf),
    holes: matches.flatMap((match) => match.holes),
    bets,
    ...doubtsOf(matches),
  };
}

export default {
  name: 'Sixes',
  rule: 'Three better-ball matches of six holes, with a new partner for each.',
  modes: ['group'],
  alone: true,
  takesTurns: true,
  players: [4, 4],
  allowance: () => 90,
  offLowest: true,
  calls: { concede: CONCEDE },
  stakes: () => SIDE_BET,
  columns: [{ heading: 'Pts', text: (row) => halves(row.score), spoken: scoreText }],
  scoreText,
  result,
};
