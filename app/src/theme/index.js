export { colors, teamColours, tints } from './colors';
export { radius, shadow, size, space } from './shape';
export { fonts, type } from './type';
export { landscapes, plainTeePaint, teePaints, terrain } from './terrain';
