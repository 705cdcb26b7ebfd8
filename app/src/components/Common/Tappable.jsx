import { Pressable } from 'react-native';
import layout from '../../styles/layout.styles';

/** The base of everything that can be pressed: a role, a label, and pressed and disabled looks. */
export default function Tappable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && layout.pressed, disabled && layout.disabled]}
      {...props}
    />
  );
}
