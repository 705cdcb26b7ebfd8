import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  sideB: { textAlign: 'right' },
  standing: { width: '32%', padding: space.xs, borderRadius: radius.panel },
  live: { backgroundColor: colors.accentTint },
  outlined: { borderWidth: 3, backgroundColor: colors.panel },
  finished: { backgroundColor: colors.charcoal },
});
