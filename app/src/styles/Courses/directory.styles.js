import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../../theme';

const EMBLEM = 62;
const hill = { position: 'absolute', borderRadius: radius.pill };

export default StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, paddingTop: 0, gap: space.sm },
  heading: { marginTop: space.sm },
  viewToggle: {
    width: size.touch + 2,
    height: size.touch + 2,
    borderRadius: radius.control,
    backgroundColor: colors.charcoal,
  },
  course: { flexDirection: 'row', alignItems: 'center', padding: space.md, gap: space.md },
  courseFacts: { marginTop: 2, gap: 6 },
  emblem: { width: EMBLEM, height: EMBLEM, borderRadius: radius.control, overflow: 'hidden' },
  farHill: { ...hill, top: 34, width: 110, height: 110 },
  nearHill: { ...hill, top: 46, width: 150, height: 150 },
  emblemPole: { position: 'absolute', top: 18, width: 2, height: 36, borderRadius: 1, backgroundColor: colors.ink },
  emblemFlag: {
    position: 'absolute',
    top: 18,
    borderTopWidth: 6,
    borderBottomWidth: 6,
    borderLeftWidth: 15,
    borderColor: colors.clear,
    borderLeftColor: colors.ink,
  },
});
