import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };
const tile = { borderRadius: radius.control, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.panel };
const dot = { width: 8, height: 8, borderRadius: radius.pill };

export default StyleSheet.create({
  chosen: { backgroundColor: colors.charcoal, borderColor: colors.charcoal },
  struck: { textDecorationLine: 'line-through' },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: colors.hairline },

  steps: { justifyContent: 'center', paddingVertical: space.xs },
  doneStep: { ...dot, backgroundColor: colors.good },
  currentStep: { ...dot, width: 24, backgroundColor: colors.sky },
  laterStep: { ...dot, backgroundColor: colors.rule },

  days: { gap: space.sm, paddingHorizontal: space.lg },
  day: { ...tile, ...centred, minWidth: 58, minHeight: 72, padding: space.xs },
  emptyDay: { backgroundColor: colors.well, borderColor: colors.well },

  searchList: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, gap: space.md },
  // Its own ground, or contrast checkers take the emblem's clipped hills for it.
  prices: { flexShrink: 1, backgroundColor: colors.panel },
  offer: { padding: space.md, gap: space.md },

  slotCell: { padding: space.xs },
  slotGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  slot: { ...tile, alignItems: 'center', flexGrow: 1, paddingVertical: space.md, paddingHorizontal: space.xs },

  bookingTime: { minWidth: 76 },
  tick: { ...centred, width: 96, height: 96, borderRadius: radius.pill, backgroundColor: colors.good },
  success: { alignItems: 'center', paddingVertical: space.md },
  reference: {
    ...centred,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  referenceCode: { letterSpacing: 3 },
});
