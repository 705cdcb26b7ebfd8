import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';

export default StyleSheet.create({
  frame: { borderRadius: radius.control, overflow: 'hidden' },
  tile: { flex: 1, backgroundColor: colors.well },
  cover: { width: 88, height: 88, backgroundColor: colors.well },
  screen: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.charcoal },
  video: { width: '100%', height: '100%' },
  viewer: { flex: 1, backgroundColor: colors.charcoal },
  viewerBar: { paddingHorizontal: space.sm },
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.hairline },
  progress: { height: '100%', backgroundColor: colors.accent },
});
