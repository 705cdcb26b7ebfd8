import { Platform, StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space } from '../../theme';

// No line height: iOS sets a one-line input's text off centre when it has one.
const typed = { paddingHorizontal: 14, fontFamily: fonts.regular, fontSize: 16, color: colors.ink };

export default StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  darkBox: { borderColor: colors.onDarkThird, backgroundColor: colors.layerLow },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  darkFocused: { borderColor: colors.sky, boxShadow: `0 0 0 1px ${colors.sky}` },
  invalid: { borderColor: colors.bad },
  darkInvalid: { borderColor: colors.onDarkBad },
  // The box draws the focus ring.
  input: {
    ...typed,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  darkInput: { color: colors.onDark },
  browserInput: { ...typed, width: '100%', boxSizing: 'border-box', borderStyle: 'solid' },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  // A phone's field follows its text unasked.
  growing: { maxHeight: 132, ...Platform.select({ web: { fieldSizing: 'content' } }) },
  choice: { paddingHorizontal: 14, paddingVertical: space.sm, gap: space.sm },
  search: { minHeight: size.touch + 2, paddingLeft: 14, borderColor: colors.rule },
  searchInput: { paddingHorizontal: space.sm },
});
