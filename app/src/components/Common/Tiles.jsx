import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import layout from '../../styles/Common/layout.styles';
import Row from './Row';
import Stack from './Stack';

const LARGE_TEXT = 1.3;

/** Two children to a line, or one where the phone's text is large. */
export default function Tiles({ children, gap = 'sm', ...group }) {
  const { fontScale } = useWindowDimensions();
  // Not a wrapping row, in which a phone would grow each tile to the height of them all.
  if (fontScale > LARGE_TEXT) {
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
