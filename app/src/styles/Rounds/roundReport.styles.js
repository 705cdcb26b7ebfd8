import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  hero: { padding: space.xl - space.xs, gap: space.lg },
  headline: { alignItems: 'baseline' },
  figure: { flex: 1, padding: space.sm, borderRadius: radius.control, backgroundColor: colors.layerLow },
  spreadLabel: { flexBasis: 124 },
  track: { flex: 1, height: 10, borderRadius: radius.pill, backgroundColor: colors.well, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.sky },
  spreadCount: { minWidth: 24, textAlign: 'right' },

  // Square corners, as a picture with see-through ones looks broken in a chat.
  poster: { gap: space.lg, padding: space.lg, backgroundColor: colors.charcoal },
  // The browser's capture would paint the card's shadow over its face.
  posterGrid: { boxShadow: 'none' },
  posterFrame: { borderRadius: radius.panel, overflow: 'hidden' },

  tableRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 2 },
  tableHead: { minHeight: 28, backgroundColor: colors.charcoal },
  tableRule: { borderTopWidth: 1, borderColor: colors.hairline },
  tableCell: { flex: 1, minWidth: 0 },
  tableScore: { flex: 1.3, minWidth: 0 },
  tableMark: { paddingTop: 9 },

  versus: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  versusSide: { flex: 2, alignItems: 'center' },
  versusLabel: { flex: 3 },
  versusFigure: { paddingHorizontal: space.md, paddingVertical: space.xs },
  better: { borderRadius: radius.pill, backgroundColor: colors.goodTint },
});
