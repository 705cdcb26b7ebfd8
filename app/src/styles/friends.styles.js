import { StyleSheet } from 'react-native';
import { space } from '../theme';

export default StyleSheet.create({
  listHeading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
});
