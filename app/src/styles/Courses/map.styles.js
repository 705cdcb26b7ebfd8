import { StyleSheet } from 'react-native';
import { GOLFER_MARK, PLACE_NAME_WIDTH } from '../../constants/map.constants';
import { colors, radius, shadow, size, space } from '../../theme';

export default StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.rule,
    overflow: 'hidden',
  },
  overlay: {
    ...shadow.floating,
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.panel,
  },
  locate: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  pinBar: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  credit: { position: 'absolute', right: space.sm, bottom: 0 },
  placeName: { width: PLACE_NAME_WIDTH, textAlign: 'center' },
  pinTarget: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.charcoal,
  },
  golfer: {
    width: GOLFER_MARK.size,
    height: GOLFER_MARK.size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.bad,
  },
  golferDot: { padding: 6, borderRadius: radius.pill, backgroundColor: colors.bad },
  coursePin: { backgroundColor: colors.accent },
  chosenPin: { borderWidth: 4, borderColor: colors.ink, backgroundColor: colors.sky },
});
