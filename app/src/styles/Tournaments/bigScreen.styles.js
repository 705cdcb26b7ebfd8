import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../theme';

/** Sized in `unit`s, a hundred to the height of a wide screen, so that the board fills any television. */
export default function bigScreenStyles(unit) {
  const face = (fontFamily, height) => ({
    fontFamily,
    fontSize: Math.max(12, height * unit),
    lineHeight: Math.max(16, 1.25 * height * unit),
  });
  return StyleSheet.create({
    board: { flex: 1, paddingHorizontal: 4 * unit, paddingBottom: 3 * unit, gap: 1.5 * unit },
    title: face(fonts.bold, 5.6),
    teamScore: { ...face(fonts.bold, 4.8), marginTop: unit },
    cupScore: { marginTop: 1.5 * unit },
    cupPoints: face(fonts.bold, 9),
    leader: { ...face(fonts.semibold, 3.2), marginTop: 0.5 * unit },
    holders: face(fonts.regular, 2.2),
    note: face(fonts.regular, 2.6),
    columns: { flex: 1, flexDirection: 'row', gap: 4 * unit },
    headings: { flexDirection: 'row', gap: unit, paddingHorizontal: 2 * unit, paddingBottom: unit },
    heading: face(fonts.semibold, 2),
    row: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: unit,
      paddingHorizontal: 2 * unit,
      borderRadius: unit,
    },
    stripe: { backgroundColor: colors.layerLow },
    cell: face(fonts.semibold, 3.5),
    cellNote: { ...face(fonts.regular, 1.9), marginTop: -0.4 * unit },
    position: { width: 9.5 * unit },
    name: { flex: 1 },
    figure: { width: Math.max(40, 7.5 * unit) },
    standing: { width: 28 * unit },
    right: { textAlign: 'right' },
    centred: { textAlign: 'center' },
  });
}
