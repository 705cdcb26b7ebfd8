import { useEffect, useRef } from 'react';
import { confirmDiscard } from '../../../hooks/Common/useDiscardWarning';
import { useFormSave } from '../../../hooks/Common/useSchemaForm';
import { Button, Sheet } from '../index';

/** A form in a sheet, which closes once `onSave(values)` has resolved and asks before dropping what was typed. */
export default function FormSheet({ form, saveLabel, onSave, onClose, ...sheet }) {
  const { isDirty } = form.formState;
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => (isOpen.current = false);
  }, []);
  const saving = useFormSave(form, async (values) => {
    await onSave(values);
    // Dismissed while it saved, it would close whichever sheet has been opened since.
    if (isOpen.current) onClose();
  });
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();
  return <Sheet {...sheet} onClose={close} footer={<Button label={saveLabel} {...saving} />} />;
}
