import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, gap: space.sm },
  messageTitle: { marginTop: space.sm },
  messageText: { maxWidth: 320 },
  messageAction: { marginTop: space.lg, minWidth: 200 },
  ghosts: { gap: space.md },
  bone: { borderRadius: radius.badge, backgroundColor: colors.hairline },
  list: { flexGrow: 1, padding: space.lg, gap: space.md },
  flushList: { padding: 0, gap: 0 },
  listEnd: { padding: space.lg },
  crash: { flex: 1, backgroundColor: colors.page },
});
