import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export const HOLE_WIDTH = 44;
export const SIDE_WIDTH = 60;

export default StyleSheet.create({
  stretching: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 2, paddingRight: space.xs },
  head: { paddingVertical: space.sm, backgroundColor: colors.well },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  hole: { width: HOLE_WIDTH },
  name: { flex: 1 },
  side: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  won: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  calls: { paddingLeft: HOLE_WIDTH + space.sm, paddingRight: space.sm, paddingBottom: space.xs },
});
