import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import layout from '../../styles/layout.styles';
import Row from './Row';

const LARGE_TEXT = 1.3;

/** Two children to a line, or one where the phone's text is large. */
export default function Tiles({ children, ...row }) {
  const width = useWindowDimensions().fontScale > LARGE_TEXT ? layout.wholeLine : layout.halfLine;
  return (
    <Row wrap {...row}>
      {Children.map(children, (child) => (
        <View style={width}>{child}</View>
      ))}
    </Row>
  );
}
