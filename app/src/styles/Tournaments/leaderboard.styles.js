import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export const ROW_HEIGHT = 52;

export default StyleSheet.create({
  list: { backgroundColor: colors.panel },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  headings: { paddingVertical: space.sm, borderTopWidth: 0 },
  footnote: { padding: space.lg },
  ownRow: { backgroundColor: colors.accentTint },
  pinnedRow: { marginHorizontal: -space.lg, marginVertical: -space.md, borderTopWidth: 0 },
  position: { minWidth: 40 },
  name: { minWidth: 0, lineHeight: 20 },
  figure: { minWidth: 40, textAlign: 'right' },
  toPar: { minWidth: 52, textAlign: 'right' },
  code: { letterSpacing: 4 },
  flightStart: { minHeight: size.control, paddingLeft: space.lg, paddingRight: space.xs },
  place: { minWidth: 32 },
  posterFrame: { borderRadius: radius.panel, overflow: 'hidden' },
  poster: { padding: space.xl, gap: space.lg, backgroundColor: colors.charcoal },
});
