import { useState } from 'react';
import { Chip, PickerSheet } from '../Common';

/** Shows the chosen one of `options`, and opens a sheet of them. */
export default function PickerChip({ title, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Chip opens label={label} onPress={() => setOpen(true)} />
      <PickerSheet {...{ open, title, options, value, onChange }} onClose={() => setOpen(false)} />
    </>
  );
}
