import { sum } from '../../common/arithmetic.js';

/** By the size of the team, the percentage of each course handicap, lowest first. */
const SHARES = [[100], [35, 15], [30, 20, 10], [25, 20, 15, 10]];

export default {
  name: 'Scramble',
  rule: 'Everyone plays from the best shot each time, for one score a side.',
  sharesShots: true,
  oneBall: true,
  mostOnSide: 4,
  options: () => ({ ambrose: { kind: 'switch', label: 'Ambrose handicap: half the team’s average', usual: false } }),
  ballsCounted: () => 1,
  allowance: () => 100,
  handicapRule: 'A share of each partner’s course handicap',
  allowed(lowestFirst, { allowance, options }) {
    const size = lowestFirst.length;
    if (options.ambrose && size > 1) return (sum(lowestFirst) * allowance) / (2 * size);
    return (sum(lowestFirst.map((handicap, i) => handicap * SHARES[size - 1][i])) * allowance) / 100;
  },
};
