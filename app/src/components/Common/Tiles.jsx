import { Children } from 'react';
import { View } from 'react-native';
import useLargeText from '../../hooks/Common/useLargeText';
import layout from '../../styles/Common/layout.styles';
import Row from './Row';
import Stack from './Stack';

/** Two children to a line, or one where the phone's text is large. */
export default function Tiles({ children, gap = 'sm', ...group }) {
  const isLarge = useLargeText();
  // Not a wrapping row, in which a phone would grow each tile to the height of them all.
  if (isLarge) {
    return (
      <Stack gap={gap} {...group}>
        {children}
      </Stack>
    );
  }
  return (
    <Row wrap gap={gap} {...group}>
      {Children.map(children, (child) => (
        <View style={layout.halfLine}>{child}</View>
      ))}
    </Row>
  );
}
