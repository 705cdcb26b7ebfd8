import { StyleSheet } from 'react-native';
import { space } from '../../theme';

export default StyleSheet.create({
  mode: { flexGrow: 1, padding: space.md, gap: space.xs },
  listNotice: { paddingHorizontal: space.lg },
});
