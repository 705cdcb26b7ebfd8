import { POINTS_WORDING, pointsGame } from '../field.js';

const ROWS = ['Albatross or better', 'Eagle', 'Birdie', 'Par', 'Bogey', 'Double bogey or worse'];

/** A table's ends stand for anything better, and anything worse. */
function pointsFor(toPar, { table }) {
  const scores = Object.keys(table);
  return table[Math.min(Math.max(toPar, Math.min(...scores)), Math.max(...scores))];
}

export default pointsGame({
  name: 'Modified Stableford',
  rule: 'Points reward daring: a net birdie gains more than a bogey loses.',
  allowance: ({ play }) => (play ? 85 : 95),
  options: {
    table: {
      kind: 'table',
      label: 'Points',
      usual: { '-3': 8, '-2': 5, '-1': 2, 0: 0, 1: -1, 2: -3 },
      rows: ROWS.map((label, i) => ({ key: String(i - 3), label })),
      min: -20,
      max: 20,
    },
  },
  points: {
    forBall: ({ net, par }, options) => pointsFor(net - par, options),
    forPickUp: ({ table }) => Math.min(...Object.values(table)),
    level: 0,
    ...POINTS_WORDING,
  },
  field: { ranking: 'Ranked on points, off handicap' },
});
