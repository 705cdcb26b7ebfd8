import { StyleSheet } from 'react-native';
import { colors, radius, size, space, terrain } from '../../theme';

export default StyleSheet.create({
  numberDisc: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.charcoal,
  },
  holeLength: { alignItems: 'flex-end' },
  picture: { borderRadius: radius.panel, overflow: 'hidden', backgroundColor: terrain.rough },
  closeUp: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: terrain.rough },
  zoomButton: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  targetGrip: { position: 'absolute', width: size.touch, height: size.touch, margin: -size.touch / 2 },
  lengthName: { width: '32%' },
  lengthTrack: { flex: 1 },
  lengthBar: { height: 12, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.edge },
  holeNumbers: { flexDirection: 'row', gap: space.xs },
  holeNumber: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chosenNumber: { backgroundColor: colors.charcoal },
  hazardMark: { width: 20, height: 14, borderRadius: radius.pill, borderWidth: 1 },
  hazardFigure: { minWidth: 52, textAlign: 'right' },
  greenFigures: { alignItems: 'flex-end' },
  readout: { paddingVertical: space.md },
  stopMeasuring: { marginVertical: -space.md, marginRight: -space.md },
});
