import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  table: { flexDirection: 'row', borderColor: colors.rule },
  column: { flex: 1 },
  ruled: { borderLeftWidth: 1, borderColor: colors.rule },
  chosenColumn: { backgroundColor: colors.accentTint },
  heading: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  totalCell: { backgroundColor: colors.charcoal, borderColor: colors.second },
  dots: { gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.accent },
  receivedDot: { backgroundColor: colors.accent },
});
