import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export default StyleSheet.create({
  list: { backgroundColor: colors.panel },
  footnote: { padding: space.lg },
  ownRow: { backgroundColor: colors.accentTint },
  pinnedRow: { marginHorizontal: -space.lg, marginVertical: -space.md, borderTopWidth: 0 },
  code: { letterSpacing: 4 },
  flightStart: { minHeight: size.control, paddingLeft: space.lg, paddingRight: space.xs },
  place: { minWidth: 32 },
  posterFrame: { borderRadius: radius.panel, overflow: 'hidden' },
  poster: { padding: space.xl, gap: space.lg, backgroundColor: colors.charcoal },
});
