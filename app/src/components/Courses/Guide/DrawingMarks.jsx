import { metresIn } from '@golf-community/rules/courses/lengths';
import { Circle, G, Path, Text } from 'react-native-svg';
import { colors, fonts, teePaints, terrain } from '../../../theme';

// The colours of the discs that courses set in their fairways.
const DISCS = [
  { toGreen: 100, paint: teePaints.red },
  { toGreen: 150, paint: teePaints.white },
  { toGreen: 200, paint: teePaints.blue },
];
const CLEAR_OF_TEE_METRES = 125;

export const discsOn = ({ length }, unit) =>
  DISCS.filter(({ toGreen }) => toGreen * metresIn(unit) < length - CLEAR_OF_TEE_METRES);

export const Figure = (props) => <Text fontFamily={fonts.semibold} fontSize={12} fill={colors.ink} {...props} />;

export const TeeMarker = ({ x, y, colour }) => (
  <Circle cx={x} cy={y} r={5} fill={colour} stroke={colors.ink} strokeWidth={1.5} />
);

export const Flag = ({ x, y }) => (
  <G>
    <Path d={`M${x} ${y - 24}l13 5-13 5Z`} fill={terrain.flag} />
    <Path d={`M${x} ${y}v-24`} stroke={colors.ink} strokeWidth={1.5} strokeLinecap="round" />
  </G>
);

export const GolferDot = ({ x, y }) => (
  <G>
    <Circle cx={x} cy={y} r={13} fill={colors.sky} opacity={0.4} />
    <Circle cx={x} cy={y} r={6.5} fill={colors.accent} stroke={colors.panel} strokeWidth={2.5} />
  </G>
);
