import { Pressable } from 'react-native';
import { isSecondTap } from '../../helpers/Device/doubleTap.helper';
import layout from '../../styles/Common/layout.styles';

/**
 * The base of everything that can be pressed: a role, a label, and pressed and disabled looks. Unless it is `repeatable`
 * it ignores the second half of a double tap, which was meant for whatever stood there before.
 */
export default function Tappable({ label, role = 'button', disabled, repeatable, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={repeatable ? onPress : (event) => isSecondTap(event) || onPress?.(event)}
      style={({ pressed }) => [style, pressed && layout.pressed, disabled && layout.disabled]}
      {...props}
    />
  );
}
