import { colors } from './colors';

/** What a course is drawn in. */
export const terrain = {
  rough: '#DCEBD2',
  roughLine: '#C3D9B6',
  fairway: '#A9D68C',
  green: '#6FC26B',
  greenEdge: '#2F7D3B',
  tee: '#8CC47E',
  sand: '#FFF6D6',
  sandEdge: '#A9852B',
  water: '#A9DBF0',
  waterEdge: '#3E93B8',
  flag: '#D92D20',
};

/** Sky, far hill and near hill, for the emblem beside a course's name. */
export const landscapes = [
  ['#DDF0F9', '#A9D6A0', '#6DB873'],
  ['#FDF0D5', '#C3D794', '#8BBB69'],
  ['#E6E9FA', '#9CCFB4', '#5FAE8B'],
  ['#FCE6DF', '#B7D3A0', '#76B07A'],
];

const light = (ground) => ({ ground, tone: 'ink' });
const deep = (ground) => ({ ground, tone: 'onDark' });

/** Tee markers, by the colour in a tee's name. */
export const teePaints = {
  black: deep(colors.charcoal),
  blue: deep('#1D5FBF'),
  white: light(colors.panel),
  yellow: light('#FFD84D'),
  gold: light('#E3B94B'),
  red: deep('#C62828'),
  green: deep('#1F7A3D'),
  silver: light('#C9CED4'),
  grey: light('#C9CED4'),
  gray: light('#C9CED4'),
  orange: light('#FFA24D'),
  purple: deep('#6B3FA0'),
  bronze: deep('#8A5A2B'),
  brown: deep('#6D4527'),
};

export const plainTeePaint = light(colors.accentTint);
