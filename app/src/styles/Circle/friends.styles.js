import { StyleSheet } from 'react-native';
import { space } from '../../theme';

const AVATAR = 40;

export default StyleSheet.create({
  listHeading: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  golferRow: { paddingRight: space.lg },
  golferLink: { flex: 1, paddingRight: space.md },
  profile: { alignItems: 'center', paddingVertical: space.md },
  answers: { paddingLeft: space.lg + AVATAR + space.md, paddingBottom: space.sm },
});
