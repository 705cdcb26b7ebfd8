import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export default StyleSheet.create({
  average: { alignItems: 'center' },
  question: { alignItems: 'center', gap: space.xs },
  histogram: { minWidth: 120 },
  track: { flex: 1, height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.charcoal },
  barCount: { minWidth: space.xl, textAlign: 'right' },
  starTarget: { width: size.control, height: size.control, alignItems: 'center', justifyContent: 'center' },
});
