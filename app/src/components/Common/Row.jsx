import { View } from 'react-native';
import layout from '../../styles/Common/layout.styles';
import { space } from '../../theme';

export default function Row({ gap = 'sm', wrap, spread, fill, style, ...props }) {
  return (
    <View
      style={[
        layout.row,
        { gap: space[gap] },
        wrap && layout.wrap,
        spread && layout.spread,
        fill && layout.fill,
        style,
      ]}
      {...props}
    />
  );
}
