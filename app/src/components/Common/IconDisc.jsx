import { View } from 'react-native';
import styles from '../../styles/Common/surfaces.styles';
import { tints } from '../../theme';
import Icon from './Icon';

export default function IconDisc({ name, tint = 'accent', size = 36 }) {
  const { ground, text } = tints[tint];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} size={Math.round(size * 0.53)} tone={text} />
    </View>
  );
}
