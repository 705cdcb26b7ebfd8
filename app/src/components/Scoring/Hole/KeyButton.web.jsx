import { StyleSheet, unstable_createElement as element } from 'react-native-web';
import { pressOnLift } from '../../../helpers/Device/lift.helper';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { colors } from '../../../theme';

const plain = StyleSheet.create({
  button: {
    display: 'flex',
    alignItems: 'stretch',
    minWidth: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
    userSelect: 'none',
    touchAction: 'manipulation',
  },
  box: { alignContent: 'center', borderStyle: 'solid' },
});

// A wash rather than opacity, which would have the browser lay the row out again.
const wash = (image) => (event) => (event.currentTarget.firstChild.style.backgroundImage = image);
const dim = wash(`linear-gradient(${colors.pressed}, ${colors.pressed})`);
const undim = wash('');

/** A browser's own button, since a new hole changes two dozen of these at once and Pressable is heavy there. */
export default function KeyButton({ look, face, icon, text, checked, label, role, disabled, onPress }) {
  return element('button', {
    role,
    'aria-label': label,
    'aria-checked': checked,
    disabled,
    onClick: onPress,
    ...pressOnLift(onPress, { repeatable: true }),
    onPointerDown: dim,
    onPointerUp: undim,
    onPointerLeave: undim,
    style: [plain.button, styles.keyTarget, disabled && layout.disabled],
    children: element('span', { style: [plain.box, look, face], children: icon || text }),
  });
}
