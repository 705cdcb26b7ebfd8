import { View } from 'react-native';
import styles from '../../styles/Common/surfaces.styles';
import Tappable from './Tappable';

export default function Card({ flush, dark, selected, style, ...props }) {
  const Surface = props.onPress ? Tappable : View;
  const look = [styles.card, flush && styles.flushCard, dark && styles.darkCard, selected && styles.chosenCard, style];
  return <Surface style={look} {...props} />;
}
