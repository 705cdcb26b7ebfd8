import { View } from 'react-native';
import styles from '../../styles/Common/surfaces.styles';
import Tappable from './Tappable';

export default function Panel({ flush, dark, selected, style, ...props }) {
  const Surface = props.onPress ? Tappable : View;
  const look = [
    styles.panel,
    flush && styles.flushPanel,
    dark && styles.darkPanel,
    selected && styles.chosenPanel,
    style,
  ];
  return <Surface style={look} {...props} />;
}
