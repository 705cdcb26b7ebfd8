import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export default StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.charcoal, borderColor: colors.charcoal },
  content: { flexGrow: 1, padding: space.lg, paddingBottom: space.xl, gap: space.md },
  pinned: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.sm },
  footer: { backgroundColor: colors.panel, borderTopWidth: 1, borderColor: colors.hairline },
  tabFooter: { backgroundColor: colors.page, borderTopWidth: 0 },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },

  header: { backgroundColor: colors.panel, borderBottomWidth: 1, borderColor: colors.hairline },
  headerRow: { minHeight: size.control, paddingHorizontal: space.xs },
  headerSide: { flexGrow: 1, flexShrink: 0, minWidth: size.touch, flexDirection: 'row' },
  headerEnd: { justifyContent: 'flex-end' },
  // As wide as the back button, so that the title is centred.
  noAction: { width: size.touch },
  headerTitle: { flexShrink: 1, paddingVertical: space.xs },

  tabHeaderRow: { minHeight: 60, paddingLeft: space.lg, paddingRight: space.sm },
  headerTarget: { minHeight: size.touch, minWidth: size.touch, alignItems: 'center', justifyContent: 'center' },
  indexPill: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  signInPill: { marginRight: space.sm },

  noSignal: { backgroundColor: colors.warningTint, justifyContent: 'center', padding: 6 },
});
