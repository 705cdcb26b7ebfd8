import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export default StyleSheet.create({
  row: { minHeight: 52, paddingVertical: space.xs },
  figure: { textAlign: 'right' },
  dropped: { textDecorationLine: 'line-through' },
  cutLine: { paddingVertical: space.xs, backgroundColor: colors.well },

  teams: { flexDirection: 'row', gap: space.sm },
  team: { flex: 1, minWidth: 0, justifyContent: 'center', padding: space.sm, borderRadius: radius.panel },
  bar: {
    flexDirection: 'row',
    height: 12,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.layerHigh,
  },
  projected: { opacity: 0.5 },
  halfway: {
    position: 'absolute',
    left: '50%',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.onDark,
  },
  swatch: { width: 12, height: 12, borderRadius: radius.pill },
  teamChoice: { paddingHorizontal: space.lg, paddingBottom: space.sm },

  name: {
    minHeight: size.control,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
});
