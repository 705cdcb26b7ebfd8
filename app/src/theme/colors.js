export const colors = {
  page: '#F8F9FA',
  panel: '#FFFFFF',
  well: '#F1F3F5',
  hairline: '#E9ECEF',
  rule: '#D5DADF',
  edge: '#7D868F',
  scrim: 'rgba(25, 30, 36, 0.5)',
  clear: 'transparent',

  ink: '#191E24',
  second: '#495057',
  third: '#565E66',

  // Sky blue is too pale for text on white: `accent` is for text, `sky` for fills and for charcoal surfaces.
  accent: '#0B5F85',
  accentTint: '#E6F4FA',
  sky: '#4CACD5',
  star: '#C98500',

  good: '#14622E',
  goodTint: '#E8F9ED',
  warning: '#6F4A00',
  warningTint: '#FFF8E0',
  bad: '#A81F1F',
  badTint: '#FFF0F0',

  eagle: '#F5C542',
  birdie: '#C62F2F',
  bogey: '#D3EAF6',

  charcoal: '#191E24',
  onDark: '#FFFFFF',
  onDarkSecond: 'rgba(255, 255, 255, 0.7)',
  onDarkThird: 'rgba(255, 255, 255, 0.6)',
  onDarkBad: '#FF9B9B',
  layerLow: 'rgba(255, 255, 255, 0.08)',
  layerMid: 'rgba(255, 255, 255, 0.12)',
  layerHigh: 'rgba(255, 255, 255, 0.15)',
};

/** Ground and text pairs for badges, notices and icon discs. */
export const tints = {
  neutral: { ground: colors.well, text: 'second' },
  accent: { ground: colors.accentTint, text: 'accent' },
  good: { ground: colors.goodTint, text: 'good' },
  warning: { ground: colors.warningTint, text: 'warning' },
  bad: { ground: colors.badTint, text: 'bad' },
  dark: { ground: colors.charcoal, text: 'onDark' },
};

/** A cup team's ground, under white text. */
export const teamColours = {
  blue: '#1F62C4',
  red: '#C02C2C',
  green: '#1B7A3D',
  gold: '#8F6A00',
  purple: '#7A42B8',
  orange: '#B84D0A',
};
