import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

const STANDING_PERCENT = 32;

/** What the page's margins, the row's padding and the standing leave for each side. */
export const sideWidthIn = (windowWidth) => ((windowWidth - 4 * space.lg) * (100 - STANDING_PERCENT)) / 200 - space.sm;

export default StyleSheet.create({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  sides: { gap: space.sm },
  sideB: { textAlign: 'right' },
  standing: { width: `${STANDING_PERCENT}%`, alignSelf: 'center', padding: space.xs, borderRadius: radius.panel },
  live: { backgroundColor: colors.accentTint },
  outlined: { borderWidth: 3, backgroundColor: colors.panel },
  finished: { backgroundColor: colors.charcoal },
});
