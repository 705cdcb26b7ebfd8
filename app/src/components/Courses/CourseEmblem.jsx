import { View } from 'react-native';
import styles from '../../styles/Courses/directory.styles';
import { landscapes } from '../../theme';

/** Decoration that stays the same for a course. It is no picture of the place. */
export default function CourseEmblem({ courseId }) {
  const seed = parseInt(courseId.slice(-4), 16);
  const [sky, far, near] = landscapes[seed % landscapes.length];
  const pole = 20 + (seed % 5) * 4;
  return (
    <View aria-hidden style={[styles.emblem, { backgroundColor: sky }]}>
      <View style={[styles.farHill, { backgroundColor: far, left: seed % 3 ? -48 : 4 }]} />
      <View style={[styles.nearHill, { backgroundColor: near, left: pole - 68 }]} />
      <View style={[styles.emblemPole, { left: pole }]} />
      <View style={[styles.emblemFlag, { left: pole + 2 }]} />
    </View>
  );
}
