import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import fields from '../../../styles/Common/fields.styles';
import styles from '../../../styles/Courses/scorecardGrid.styles';
import { colors } from '../../../theme';

/** One figure of a scorecard. While focused it shows its old figure as a placeholder, so that typing replaces it. */
export default function ScorecardBox({ form, name, label, refused, onType, onDone, onInput }) {
  const { ref, value, onChange } = useController({ control: form.control, name }).field;
  const [focused, setFocused] = useState(false);
  const [untouched, setUntouched] = useState(false);

  function attach(input) {
    ref(input);
    onInput(input);
  }

  function focus(isFocused) {
    setFocused(isFocused);
    setUntouched(isFocused);
  }

  function type(text) {
    setUntouched(false);
    onType(text);
  }

  return (
    <TextInput
      ref={attach}
      aria-label={label}
      aria-invalid={refused}
      value={untouched ? '' : value}
      placeholder={value}
      placeholderTextColor={colors.third}
      onChangeText={type}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && untouched && onChange('')}
      onFocus={() => focus(true)}
      onBlur={() => focus(false)}
      onSubmitEditing={onDone}
      inputMode="numeric"
      enterKeyHint="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      maxFontSizeMultiplier={1.5}
      style={[styles.box, refused && styles.refusedBox, focused && fields.focused]}
    />
  );
}
