import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../../theme';

// The web build cuts the font down to the icons that the source names, and lists them in the page.
const GLYPHS = JSON.parse(document.getElementById('icons').textContent);

const styles = StyleSheet.create({
  glyph: { fontFamily: 'material-community', fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none' },
});

export default memo(function Icon({ name, size = 22, tone = 'ink', style }) {
  if (name && !GLYPHS[name]) console.error(new Error(`The icon “${name}” is not written out in the source.`));
  return (
    <Text aria-hidden style={[{ fontSize: size, color: colors[tone] }, style, styles.glyph]}>
      {GLYPHS[name]}
    </Text>
  );
});
