import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    gap: space.lg,
  },
  welcome: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  mark: { width: 128, height: 128, marginVertical: -space.lg },
  greeting: { marginVertical: space.sm },
  prompt: { padding: space.xl, gap: space.xs, borderRadius: radius.sheet },
  promptMark: { width: 104, height: 104, marginLeft: -space.xxl, marginTop: -space.xl, marginBottom: -space.md },
  promptButtons: { marginTop: space.lg },
  orRule: { flex: 1, height: 1, backgroundColor: colors.layerMid },
  pageLinks: { justifyContent: 'center' },
  forgotten: { alignSelf: 'flex-end', marginVertical: -space.md, paddingHorizontal: 0 },
  namePanel: { alignItems: 'center', paddingTop: space.sm },
  photoButtons: { justifyContent: 'center' },
});
