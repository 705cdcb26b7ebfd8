import { View } from 'react-native';
import layout from '../../styles/Common/layout.styles';
import { space } from '../../theme';

export default function Stack({ gap = 'md', fill, style, ...props }) {
  return <View style={[{ gap: space[gap] }, fill && layout.fill, style]} {...props} />;
}
