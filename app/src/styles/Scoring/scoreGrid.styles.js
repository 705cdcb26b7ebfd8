import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  line: { flexDirection: 'row', paddingLeft: 2 },
  cell: { ...centred, flex: 1, minHeight: 24 },
  sumCell: { ...centred, width: 46 },
  numbers: { backgroundColor: colors.charcoal, minHeight: 28 },
  pars: { backgroundColor: colors.well },
  player: { borderTopWidth: 1, borderColor: colors.hairline },
  name: { paddingHorizontal: space.sm, paddingTop: 6 },
  scores: { paddingTop: space.xs, paddingBottom: 2 },
  sum: { marginBottom: space.sm },

  score: { alignItems: 'center' },
  marks: { height: 9, justifyContent: 'flex-end' },
  ring: { ...centred, borderWidth: 1, borderColor: colors.clear },
  under: { borderRadius: radius.pill, borderColor: colors.bad },
  over: { borderRadius: 2, borderColor: colors.second },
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
