import { StyleSheet } from 'react-native';
import { colors, radius, space, terrain } from '../../theme';

export default StyleSheet.create({
  hero: { padding: 20, gap: space.lg },
  heroFacts: { paddingTop: space.lg, borderTopWidth: 1, borderColor: colors.layerHigh },
  profile: { alignItems: 'flex-end' },
  profileHole: { borderRadius: 3, backgroundColor: colors.sky },
  profileTurn: { marginLeft: space.sm },
  contact: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 0, paddingVertical: space.md },
  swatch: { borderRadius: radius.pill, borderWidth: 1, borderColor: colors.edge },
  teeHandicap: { alignItems: 'flex-end' },
  holeStrip: { marginHorizontal: -space.lg, flexGrow: 0 },
  holeStripContent: { paddingHorizontal: space.lg, paddingBottom: 2, gap: space.sm },
  holeTile: { minWidth: 92 },
  holeThumbnail: { height: 132, alignItems: 'center', backgroundColor: terrain.rough },
  holeTileText: { paddingHorizontal: space.md, paddingVertical: space.sm },
  credit: { marginTop: space.md },
});
