import { StyleSheet } from 'react-native';
import { size, space } from '../theme';

export default StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  gutter: { padding: space.lg },
  centredText: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
