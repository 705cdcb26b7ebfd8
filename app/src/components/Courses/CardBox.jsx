import { IS_WHOLE_FIGURE } from '@golf-community/rules/teeDraft';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import styles from '../../styles/cardGrid.styles';
import fields from '../../styles/fields.styles';
import { colors } from '../../theme';

/** One figure of a card. While focused it shows its old figure as a placeholder, so that typing replaces it. */
export default function CardBox({ form, at, figure, label, refused, onDone }) {
  const { field } = useController({ control: form.control, name: `holes.${at}.${figure}` });
  const { ref, value, onChange } = field;
  const [typed, setTyped] = useState(null);
  const focused = typed !== null;

  function type(text) {
    const digits = text.replace(/\D/g, '');
    const endedByHand = digits !== '' && digits !== text;
    setTyped(digits);
    onChange(digits);
    if (endedByHand || IS_WHOLE_FIGURE[figure](digits)) onDone();
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-invalid={refused}
      value={typed ?? value}
      placeholder={value}
      placeholderTextColor={colors.third}
      onChangeText={type}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && !typed && onChange('')}
      onFocus={() => setTyped('')}
      onBlur={() => setTyped(null)}
      onSubmitEditing={onDone}
      inputMode="numeric"
      enterKeyHint="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      maxLength={4}
      maxFontSizeMultiplier={1.5}
      style={[styles.box, refused && styles.refusedBox, focused && fields.focused]}
    />
  );
}
