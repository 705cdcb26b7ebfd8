import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const ROW_HEIGHT = 64;

const figure = { minWidth: 40, textAlign: 'right' };

export default StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  headings: { paddingVertical: space.sm, borderTopWidth: 0 },
  notedRow: { paddingVertical: space.sm },
  ownRow: { backgroundColor: colors.accentTint },
  position: { minWidth: 40 },
  leader: {
    alignSelf: 'flex-start',
    marginLeft: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.eagle,
  },
  name: { lineHeight: 20 },
  thru: figure,
  figure,
  score: { ...figure, minWidth: 52 },

  holeStrip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  stripHole: { width: `${100 / 9}%`, alignItems: 'center', gap: 2 },
  stripResult: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colors.layerMid,
  },
  stripA: { backgroundColor: colors.sky },
  stripB: { backgroundColor: colors.onDark },
});
