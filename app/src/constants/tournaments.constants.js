export const EVENT_BADGES = {
  open: { label: 'Not started', tint: 'accent' },
  live: { label: 'Live', tint: 'good', icon: 'access-point' },
  finished: { label: 'Finished', tint: 'neutral', icon: 'flag-checkered' },
};

export const WHOLE_FIELD = { net: false, division: null };
