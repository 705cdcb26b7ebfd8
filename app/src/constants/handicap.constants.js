export const HANDICAP_KEYS = {
  record: ['handicap', 'record'],
  working: (roundId) => ['handicap', 'working', roundId],
  progress: ['handicap', 'progress'],
};

export const TREND_RANGES = [
  { value: 'last20', label: 'Last 20' },
  { value: 3, label: '3 mo' },
  { value: 12, label: '1 yr' },
  { value: 'all', label: 'All' },
];

export const WHS_REASONS = {
  short_record: 'takes a stroke or two off a short record',
  exceptional_score: 'cuts further after an exceptional score',
  limited_rise: 'slows a rise above the year’s low',
};

export const IMPORT_OUTCOMES = {
  left_out: { label: 'Left out', icon: 'close', tint: 'bad' },
  kept: { label: 'History only', icon: 'history', tint: 'warning' },
  submitted: { label: 'For handicap', icon: 'check', tint: 'good' },
  duplicate: { label: 'Duplicates', icon: 'content-duplicate', tint: 'neutral' },
};
