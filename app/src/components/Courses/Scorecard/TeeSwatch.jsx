import { View } from 'react-native';
import { teePaint } from '../../../helpers/Courses/courseText.helper';
import styles from '../../../styles/Courses/coursePage.styles';

export default function TeeSwatch({ name, size = 24 }) {
  return <View style={[styles.swatch, { width: size, height: size, backgroundColor: teePaint(name).ground }]} />;
}
