import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

export default StyleSheet.create({
  attachment: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.well },
  // The icons line up with the card's text, and their targets reach its edges.
  reactions: { marginHorizontal: -space.md, marginBottom: -space.md },
  reaction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.touch },
  topic: { minHeight: size.touch, gap: space.xs },
  bylineAction: { marginRight: -space.md },
  commentBar: { alignItems: 'flex-end' },
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  preview: { width: '23%', aspectRatio: 1, borderRadius: radius.control, overflow: 'hidden' },
  unpick: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  sending: { pointerEvents: 'none' },
  position: { minWidth: space.xxl },
});
