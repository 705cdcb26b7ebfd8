export const PERIOD_OPTIONS = [
  { value: 'last5', label: 'Last 5' },
  { value: 'last20', label: 'Last 20' },
  { value: 'all', label: 'All rounds' },
];

const strokes = (label, decimals = 1) => ({ label, decimals, unit: '', higherIsBetter: false });
const share = (label) => ({ label, decimals: 0, unit: '%', higherIsBetter: true });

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

export const SPREAD_LABELS = { eagle: 'Eagles', birdie: 'Birdies', par: 'Pars', bogey: 'Bogeys', double: 'Doubles+' };

export const BEST_LABELS = {
  gross: 'Lowest round',
  toPar: 'Best to par',
  nine: 'Lowest nine',
  putts: 'Fewest putts',
  fairways: 'Most fairways',
  greens: 'Most greens',
  birdies: 'Most birdies',
};

export const LEAKS = {
  bigNumbers: { icon: 'chart-bell-curve', title: 'Doubles and worse', advice: 'From trouble, play for a bogey.' },
  threePutts: { icon: 'golf', title: 'Three-putts', advice: 'Practise pace on long putts.' },
  penalties: { icon: 'waves', title: 'Penalties', advice: 'Take the club that stays in play.' },
};
