import { useController } from 'react-hook-form';
import TextField from './TextField';

/** Binds a control that takes `value`, `onChange` and `error` to one field of a react-hook-form form. */
export default function FormField({ form, name, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const typing = Control === TextField ? { ref, onBlur } : null;
  return <Control value={value} onChange={onChange} error={fieldState.error?.message} {...typing} {...props} />;
}
