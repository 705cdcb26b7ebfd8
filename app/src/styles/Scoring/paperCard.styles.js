import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space } from '../../theme';

export default StyleSheet.create({
  box: {
    flex: 1,
    minHeight: size.control,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  totalBox: { borderColor: colors.well, backgroundColor: colors.well },
  corners: { position: 'absolute', top: 1, left: space.xs, right: space.xs, pointerEvents: 'none' },
  figure: { paddingTop: space.lg + 2, paddingBottom: space.xs, textAlign: 'center' },
  // The box draws the focus ring.
  input: {
    flexGrow: 1,
    width: '100%',
    paddingHorizontal: 0,
    fontFamily: fonts.semibold,
    fontSize: 22,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
