import { useState } from 'react';
import { ListRow, PickerSheet } from '../Common';

/** A row that shows one of `options`, and opens the rest. */
export default function OptionPickerRow({ title, options, value, onChange, ...row }) {
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow {...row} title={title} value={shown} onPress={() => setOpen(true)} />
      <PickerSheet {...{ open, title, options, value, onChange }} onClose={() => setOpen(false)} />
    </>
  );
}
