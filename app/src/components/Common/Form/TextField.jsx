import { useState } from 'react';
import { TextInput, View } from 'react-native';
import styles from '../../../styles/Common/fields.styles';
import { colors } from '../../../theme';
import { IconButton } from '../index';
import Field from './Field';

/** `onChange` is given the text. A `multiline` field that `grows` starts one line tall. Other props go to the TextInput. */
export default function TextField({
  label,
  hint,
  error,
  dark,
  secret,
  grows,
  value,
  onChange,
  onBlur,
  style,
  ...input
}) {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const [focusLook, errorLook] = dark ? [styles.darkFocused, styles.darkInvalid] : [styles.focused, styles.invalid];

  function blur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <Field {...{ label, hint, error, dark, style }}>
      <View style={[styles.box, dark && styles.darkBox, Boolean(error) && errorLook, focused && focusLook]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          secureTextEntry={secret && !revealed}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={dark ? colors.onDarkThird : colors.third}
          style={[
            styles.input,
            dark && styles.darkInput,
            input.multiline && (grows ? styles.growing : styles.multiline),
          ]}
          {...input}
        />
        {secret ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            tone={dark ? 'onDarkSecond' : 'third'}
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
      </View>
    </Field>
  );
}
