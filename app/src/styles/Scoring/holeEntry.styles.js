import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space, type } from '../../theme';

const centred = { alignItems: 'center', justifyContent: 'center' };

export default StyleSheet.create({
  swiper: { flex: 1, overflow: 'hidden' },
  banner: { backgroundColor: colors.charcoal },
  hole: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: 6 },
  holeFacts: { flex: 1, alignItems: 'center' },
  standing: {
    minHeight: size.touch,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: colors.layerLow,
    gap: space.sm,
  },

  standingDetail: { maxWidth: '40%', textAlign: 'right' },
  aside: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  calls: { paddingHorizontal: space.lg, paddingTop: 6, paddingBottom: 2, backgroundColor: colors.accentTint },
  pinnedReminder: { paddingHorizontal: space.lg, paddingVertical: space.xs, backgroundColor: colors.warningTint },
  cards: { paddingHorizontal: space.lg },
  player: {
    paddingHorizontal: 13,
    paddingTop: 2,
    paddingBottom: space.md,
    backgroundColor: colors.panel,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  playerName: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  playerHead: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch, paddingLeft: 3 },
  total: { alignItems: 'flex-end' },
  shrinking: { flexShrink: 1 },
  note: { paddingHorizontal: 3, paddingTop: space.xs },

  keys: { flexDirection: 'row' },
  keyTarget: { flex: 1, minHeight: size.control, paddingHorizontal: 3, paddingVertical: 1 },
  key: {
    ...centred,
    flex: 1,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  parKey: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  statKey: { backgroundColor: colors.well, marginVertical: 3 },
  chosenKey: { backgroundColor: colors.charcoal, borderColor: colors.charcoal },
  fixedKey: { borderStyle: 'dashed', backgroundColor: colors.panel },
  keyFigure: { ...type.heading, fontFamily: fonts.bold, color: colors.ink },
  keyWord: { ...type.label, color: colors.ink },
  chosenKeyText: { color: colors.onDark },
  statTitle: { paddingLeft: 3, paddingTop: space.sm },
  missedSide: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sideKeys: { width: '33.33%', minWidth: 120 },
  pad: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, marginHorizontal: -3 },
  padKey: { width: '20%', height: 60 },

  cardRow: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cardHead: { backgroundColor: colors.well, minHeight: 36 },
  cardSum: { backgroundColor: colors.charcoal, minHeight: 40 },
  holeInView: { backgroundColor: colors.accentTint },
  cardHole: { width: 92, paddingLeft: space.md },
  cardScore: { ...centred, flex: 1, paddingHorizontal: 2 },
  cardMark: { paddingTop: 6, paddingBottom: 3 },
});
