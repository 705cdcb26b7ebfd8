import { StyleSheet } from 'react-native';
import { colors, radius, space, terrain } from '../../theme';

const HILL = { position: 'absolute', borderRadius: radius.pill };

export default StyleSheet.create({
  hero: { padding: space.xl - space.xs, gap: space.lg, overflow: 'hidden' },
  scene: { height: 104, margin: space.xs - space.xl, marginBottom: 0, overflow: 'hidden' },
  moon: { ...HILL, top: 20, left: '12%', width: 28, height: 28, backgroundColor: colors.layerHigh },
  farHill: { ...HILL, top: 58, left: '-20%', width: '85%', height: 260, backgroundColor: colors.layerLow },
  nearHill: { ...HILL, top: 68, right: '-14%', width: '78%', height: 240, backgroundColor: terrain.greenEdge },
  pole: { position: 'absolute', top: 20, right: '26%', width: 2, height: 66, backgroundColor: colors.onDark },
  flag: {
    position: 'absolute',
    left: 2,
    borderLeftWidth: 28,
    borderTopWidth: 10,
    borderBottomWidth: 10,
    borderLeftColor: colors.sky,
    borderTopColor: colors.clear,
    borderBottomColor: colors.clear,
  },
  ball: { ...HILL, top: 86, right: '35%', width: 8, height: 8, backgroundColor: colors.onDark },
  tick: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.layerHigh },
  playedTick: { backgroundColor: colors.sky },
  ticks: { gap: 3 },
  shortcut: { flexGrow: 1, padding: space.md },
  total: { alignItems: 'flex-end', minWidth: 40 },
});
