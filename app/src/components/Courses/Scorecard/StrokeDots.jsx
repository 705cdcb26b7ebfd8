import { View } from 'react-native';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Courses/scorecardTable.styles';

/** A filled dot for each stroke received, and a hollow one for each given back. */
export default function StrokeDots({ strokes, across }) {
  if (!strokes) return null;
  return (
    <View style={[styles.dots, across && layout.row]}>
      {Array.from({ length: Math.abs(strokes) }, (_, at) => (
        <View key={at} style={[styles.dot, strokes > 0 && styles.receivedDot]} />
      ))}
    </View>
  );
}
