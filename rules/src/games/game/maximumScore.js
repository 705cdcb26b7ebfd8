import { sum } from '../../common/arithmetic.js';
import stroke from './stroke.js';

const CAPS = {
  netDoubleBogey: { label: 'Net double bogey', of: ({ par, received }) => par + 2 + received },
  twicePar: { label: 'Twice par', of: ({ par }) => 2 * par },
  fixed: { label: 'A fixed number', of: (_hole, { most }) => most },
};

const cap = (hole, options) => CAPS[options.cap].of(hole, options);

/** A line's hole has its `capped` ball, and a side's is made of capped balls already. */
function toParOn({ capped, par, toPar, netToPar }, net) {
  if (capped) return (net ? capped.net : capped.strokes) - par;
  return net ? netToPar : toPar;
}

const toParOver = (holes, net) => sum(holes.map((hole) => toParOn(hole, net)));

/** A hole that is not played scores the maximum. */
function withHolesMissed(totals, missed, options) {
  const balls = totals.ballsCounted ?? 1;
  const holes = missed.map((hole) => {
    const toPar = cap(hole, options) - hole.par;
    return { number: hole.number, toPar: balls * toPar, netToPar: balls * (toPar - hole.received) };
  });
  return { ...totals, holes: [...totals.holes, ...holes] };
}

export default {
  ...stroke,
  name: 'Maximum score',
  rule: 'Stroke play with a limit on each hole, so you can pick up and stay in.',
  isUsual: () => false,
  worksWithoutStrokeIndexes: false,
  options: {
    cap: {
      kind: 'choice',
      label: 'The most on a hole',
      usual: 'netDoubleBogey',
      choices: Object.entries(CAPS).map(([value, { label }]) => ({ value, label })),
    },
    most: {
      kind: 'number',
      label: 'Strokes',
      usual: 8,
      min: 5,
      max: 15,
      when: ({ options }) => options.cap === 'fixed',
    },
    ...stroke.options,
  },
  cap,
  field: {
    ranking: 'Ranked on capped gross, with a net board beside it',
    toPar: ({ holes }, { net }) => toParOver(holes, net),
    withHolesMissed,
    countback: ({ holes }, count, { net }) => toParOver(holes.slice(-count), net),
  },
};
