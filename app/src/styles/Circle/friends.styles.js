import { StyleSheet } from 'react-native';
import { space } from '../../theme';

const AVATAR = 40;

export default StyleSheet.create({
  listHeading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  answers: { paddingLeft: space.lg + AVATAR + space.md, paddingBottom: space.sm },
});
