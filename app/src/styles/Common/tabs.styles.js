import { StyleSheet } from 'react-native';
import { colors, radius, shadow, space } from '../../theme';

export const CAPSULE_INSET = space.xs;

export default StyleSheet.create({
  strip: { backgroundColor: colors.page, paddingHorizontal: space.lg, paddingTop: space.xs },
  capsule: {
    ...shadow.floating,
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    padding: CAPSULE_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.charcoal,
  },
  lozenge: {
    position: 'absolute',
    top: CAPSULE_INSET,
    bottom: CAPSULE_INSET,
    left: CAPSULE_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.layerMid,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
