import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';

export default StyleSheet.create({
  // A browser, unlike a phone, will not shrink text below its longest word unless told to.
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  halfLine: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  gutter: { padding: space.lg },
  centredText: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
