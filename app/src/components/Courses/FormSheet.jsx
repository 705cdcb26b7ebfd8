import useFormSave from '../../hooks/useFormSave';
import { confirmDiscard } from '../../hooks/useDiscardWarning';
import { Button, Sheet } from '../Common';

/** A form in a sheet, which closes once `onSave(values)` has resolved and asks before dropping what was typed. */
export default function FormSheet({ form, saveLabel, onSave, onClose, ...sheet }) {
  const { isDirty } = form.formState;
  const saving = useFormSave(form, async (values) => {
    await onSave(values);
    onClose();
  });
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();
  return <Sheet {...sheet} onClose={close} footer={<Button label={saveLabel} {...saving} />} />;
}
