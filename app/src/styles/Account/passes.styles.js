import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export default StyleSheet.create({
  code: { alignSelf: 'center', width: '100%', maxWidth: 280, aspectRatio: 1, backgroundColor: colors.panel },
});
