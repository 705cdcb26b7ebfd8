import { StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compactButton: { minHeight: size.touch, paddingHorizontal: space.md },
  fillingButton: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
  shrinking: { flexShrink: 1 },
  iconButton: { ...centred, width: size.touch, height: size.touch, borderRadius: radius.pill },
  filledIconButton: { backgroundColor: colors.well },
  count: {
    ...centred,
    position: 'absolute',
    top: space.xs,
    right: 2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.bad,
  },

  chipTarget: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...centred,
    flexDirection: 'row',
    gap: 6,
    minHeight: 38,
    minWidth: size.touch,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  chosenChip: { backgroundColor: colors.charcoal, borderColor: colors.charcoal },
  chips: { flexDirection: 'row', columnGap: space.sm },
  chipStrip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chipStripContent: { paddingHorizontal: space.lg },

  segments: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.hairline },
  segmentTarget: { flexGrow: 1, flexShrink: 1, minHeight: size.touch, padding: 3 },
  segment: { ...centred, flexGrow: 1, paddingHorizontal: 1, borderRadius: radius.control - 3 },
  chosenSegment: { ...shadow.raised, backgroundColor: colors.panel },

  stepperValue: { minWidth: 40 },
  switchLabel: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
});
