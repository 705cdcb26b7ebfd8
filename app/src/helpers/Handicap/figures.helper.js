const strokes = (label, decimals = 1) => ({ label, decimals, unit: '', higherIsBetter: false });
const share = (label) => ({ label, decimals: 0, unit: '%', higherIsBetter: true });

/** Progress's figures, in the order shown. */
export const FIGURES = {
  score: strokes('Scoring average'),
  putts: strokes('Putts a round'),
  fairways: share('Fairways hit'),
  greens: share('Greens in regulation'),
  scrambling: share('Scrambling'),
  penalties: strokes('Penalties a round'),
  par3: strokes('Par 3s', 2),
  par4: strokes('Par 4s', 2),
  par5: strokes('Par 5s', 2),
};

const rounded = (name, value) => value.toFixed(FIGURES[name].decimals);

export const figureText = (name, value) => rounded(name, value) + FIGURES[name].unit;

/** Higher is better, and two values that read the same are level. */
export const meritOf = (name, value) => rounded(name, value) * (FIGURES[name].higherIsBetter ? 1 : -1);

/** "1.4 better" or "3% worse", with its tone, or null for no change. */
export function changeIn(name, now, before) {
  const gain = meritOf(name, now) - meritOf(name, before);
  if (gain === 0) return null;
  return {
    text: `${figureText(name, Math.abs(gain))} ${gain > 0 ? 'better' : 'worse'}`,
    tone: gain > 0 ? 'good' : 'bad',
  };
}
