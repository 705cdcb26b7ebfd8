import { StyleSheet } from 'react-native';
import { colors } from '../../theme';

export default StyleSheet.create({
  stake: { alignItems: 'flex-start' },
  currency: { width: '38%' },
  fold: { paddingHorizontal: 0, paddingBottom: 0, borderTopWidth: 1, borderTopColor: colors.hairline },
});
