import { unstable_createElement as createElement } from 'react-native-web';
import styles from '../../../styles/Common/fields.styles';
import Field from './Field';

export default function MomentField({ mode, value, onChange, min, max, disabled, ...field }) {
  const input = createElement('input', {
    type: mode,
    'aria-label': field.label,
    value: value ?? '',
    min,
    max,
    disabled,
    // A half-typed date reads as empty, which the phone's pickers never give.
    onChange: ({ target }) => target.value && onChange(target.value),
    style: [styles.box, styles.browserInput, Boolean(field.error) && styles.invalid],
  });
  return <Field {...field}>{input}</Field>;
}
