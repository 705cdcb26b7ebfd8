import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';
import styles from '../../../styles/Account/passes.styles';
import { colors } from '../../../theme';

// A scanner needs this many blank modules on every side.
const QUIET_ZONE = 4;

function drawingOf(text) {
  const modules = toQR(text);
  const side = Math.sqrt(modules.length);
  const square = (at) => `M${(at % side) + QUIET_ZONE} ${Math.floor(at / side) + QUIET_ZONE}h1v1h-1z`;
  return { span: side + 2 * QUIET_ZONE, path: [...modules].map((isDark, at) => (isDark ? square(at) : '')).join('') };
}

export default function QrCode({ text }) {
  const { span, path } = useMemo(() => drawingOf(text), [text]);
  return (
    <View accessible role="img" aria-label="QR code of the link" style={styles.code}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${span} ${span}`}>
        <Path d={path} fill={colors.ink} />
      </Svg>
    </View>
  );
}
