import { holeStats, holesToAverage } from '@golf-community/rules/round/stats';
import { counted } from '../Common/wording.helper';

const rate = ({ total, holes }) => (holes === 0 ? null : total / holes);

const share = (label, tally) => ({
  label,
  value: tally.holes === 0 ? null : `${Math.round(100 * rate(tally))}%`,
  hint: tally.holes === 0 ? null : `${tally.total} of ${tally.holes}`,
  merit: rate(tally),
});

const fewest = (tally) => (tally.holes === 0 ? null : -rate(tally));

/** A total from part of a round must not pass for the whole round's, so it has a `scope`. */
function describePutts(putts, played) {
  const scope = putts.holes > 0 && putts.holes < played ? `on ${counted(putts.holes, 'hole')}` : null;
  const hint = scope ?? rate(putts)?.toFixed(1).concat(' a hole');
  return { label: 'Putts', value: putts.total, scope, hint, merit: fewest(putts) };
}

/**
 * One player's stats in words, each `{ label, value, hint, merit }`. A stat that was never recorded has a null value.
 * `merit` is per hole and higher is better, so that players who are not level on holes can be compared.
 */
export function describeStats(player) {
  const holes = holesToAverage([player.holes]);
  const { putts, fairways, greens, scrambling, penalties, strokesByPar, spread } = holeStats(holes);
  return {
    spread,
    play: [
      describePutts(putts, holes.length),
      share('Fairways', fairways),
      share('Greens', greens),
      share('Scrambling', scrambling),
      { label: 'Penalties', value: penalties.total, merit: fewest(penalties) },
    ],
    byPar: Object.entries(strokesByPar).map(([par, strokes]) => ({
      label: `Par ${par}s`,
      value: rate(strokes)?.toFixed(2) ?? null,
      hint: 'average',
      merit: fewest(strokes),
    })),
  };
}

export const SPREAD_LABELS = {
  eagle: 'Eagles or better',
  birdie: 'Birdies',
  par: 'Pars',
  bogey: 'Bogeys',
  double: 'Doubles or worse',
};
