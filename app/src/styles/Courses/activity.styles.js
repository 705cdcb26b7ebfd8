import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export const scoreColors = { birdie: colors.birdie, par: colors.rule, bogey: colors.sky, double: colors.charcoal };

export default StyleSheet.create({
  spread: { height: 14, gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
  key: { width: 8, height: 8, borderRadius: radius.pill },
  photoTile: { width: 168 },
  photo: { height: 126, backgroundColor: colors.well },
  photoSource: { minHeight: size.control, paddingHorizontal: space.md, paddingVertical: space.sm },
});
