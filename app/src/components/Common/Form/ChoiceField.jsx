import { useState } from 'react';
import { Keyboard } from 'react-native';
import styles from '../../../styles/Common/fields.styles';
import { Icon, Tappable, Text } from '../index';
import Field from './Field';

/** A field that shows a choice. Pressing it calls `onPress`, or opens `children(close)`, which is a sheet. */
export default function ChoiceField({
  shown,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
  children,
  ...field
}) {
  const [open, setOpen] = useState(false);

  function press() {
    Keyboard.dismiss();
    if (onPress) onPress();
    else setOpen(true);
  }

  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}: ${shown ?? placeholder}`}
        disabled={disabled}
        onPress={press}
        style={[styles.box, styles.choice, Boolean(field.error) && styles.invalid]}
      >
        <Text tone={shown ? 'ink' : 'third'} numberOfLines={2} fill>
          {shown ?? placeholder}
        </Text>
        <Icon name={icon} tone="third" />
      </Tappable>
      {open && children(() => setOpen(false))}
    </Field>
  );
}
