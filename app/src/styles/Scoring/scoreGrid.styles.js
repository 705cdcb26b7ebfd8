import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };

const circle = (borderColor) => ({ borderRadius: radius.pill, borderColor });
const square = (borderColor) => ({ borderRadius: 2, borderColor });

/** By the rules' `scoreName`: warm under par and blue over it. */
export const scoreMarks = {
  eagle: { shape: circle(colors.warning), ground: { backgroundColor: colors.eagle }, tone: 'ink', isDoubled: true },
  birdie: { shape: circle(colors.birdie), ground: { backgroundColor: colors.birdie }, tone: 'onDark' },
  par: { tone: 'ink' },
  bogey: { shape: square(colors.accent), ground: { backgroundColor: colors.bogey }, tone: 'ink' },
  double: { shape: square(colors.accent), ground: { backgroundColor: colors.accent }, tone: 'onDark', isDoubled: true },
};

export default StyleSheet.create({
  line: { flexDirection: 'row', paddingLeft: 2 },
  cell: { ...centred, flex: 1, minHeight: 24 },
  sumCell: { ...centred, width: 46 },
  numbers: { backgroundColor: colors.charcoal, minHeight: 28 },
  pars: { backgroundColor: colors.well },
  player: { borderTopWidth: 1, borderColor: colors.hairline },
  name: { rowGap: 0, paddingHorizontal: space.sm, paddingTop: 6 },
  scores: { paddingTop: space.xs, paddingBottom: 2 },
  sum: { marginBottom: space.sm },

  score: { alignItems: 'center' },
  marks: { height: 9, justifyContent: 'flex-end' },
  ring: { ...centred, borderWidth: 1, borderColor: colors.clear },
  clash: { backgroundColor: colors.warningTint },
  clashMark: {
    ...centred,
    position: 'absolute',
    top: -6,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.warning,
  },
});
