import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space } from '../../theme';

export default StyleSheet.create({
  headings: { paddingVertical: space.sm, paddingRight: space.sm, backgroundColor: colors.well },
  hole: { paddingVertical: 2, paddingRight: space.sm },
  total: { marginVertical: space.xs, paddingVertical: space.sm, paddingRight: space.sm, backgroundColor: colors.well },
  lineLabel: { width: 56 },
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.edge,
    textAlign: 'center',
    fontFamily: fonts.semibold,
    fontSize: 18,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  refusedBox: { borderColor: colors.bad, backgroundColor: colors.badTint },
  error: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
