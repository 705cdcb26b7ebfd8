import { StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space } from '../../theme';

export default StyleSheet.create({
  panel: {
    ...shadow.panel,
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  flushPanel: { padding: 0, gap: 0, overflow: 'hidden' },
  darkPanel: { backgroundColor: colors.charcoal, borderColor: colors.charcoal },
  chosenPanel: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  section: { gap: space.sm, marginTop: space.md },
  sectionAction: {
    minHeight: size.touch,
    minWidth: size.touch,
    marginVertical: -space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },

  listRow: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.md },
  rowValue: { maxWidth: '50%', textAlign: 'right' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
  badge: { gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.badge },
  notice: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.control },

  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: space.md },
});
