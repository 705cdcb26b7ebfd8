import { PickerSheet } from '../index';
import ChoiceField from './ChoiceField';

export default function PickerField({ options, value, onChange, ...field }) {
  return (
    <ChoiceField shown={options.find((option) => option.value === value)?.label} {...field}>
      {(close) => (
        <PickerSheet title={field.label} options={options} value={value} onChange={onChange} onClose={close} />
      )}
    </ChoiceField>
  );
}
