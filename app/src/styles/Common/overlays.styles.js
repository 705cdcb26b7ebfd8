import { StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space } from '../../theme';

export default StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, zIndex: -1, backgroundColor: colors.scrim },
  sheetDock: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  tallSheet: { flex: 1 },
  sheetHeader: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.sm },
  sheetBody: { flexShrink: 1 },
  sheetContent: { padding: space.lg, paddingTop: space.sm, gap: space.md },
  sheetBar: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  sheetFooter: { paddingBottom: space.lg },

  dialogDock: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 360, padding: space.xl },
  dialogButtons: { marginTop: space.md },

  toastDock: { position: 'absolute', left: 0, right: 0, bottom: 0, padding: space.lg, pointerEvents: 'box-none' },
  toast: {
    ...shadow.floating,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.second,
    backgroundColor: colors.charcoal,
  },
  passiveToast: { pointerEvents: 'none' },
  toastText: { flex: 1, paddingVertical: space.md },
  toastAction: { minHeight: size.touch, paddingLeft: space.lg, justifyContent: 'center' },
});
