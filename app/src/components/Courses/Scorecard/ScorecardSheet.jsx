import { useTeeForm } from '../../../hooks/Courses/useTeeForm';
import { FormSheet } from '../../Common/Form';
import TeeFields from './TeeFields';

/** Types or corrects a whole tee, and gives it to `onSave`. Mount it only while it is open. */
export default function ScorecardSheet({ course, tee, title = 'Correct the card', onSave, onClose }) {
  const form = useTeeForm(tee, { course });
  return (
    <FormSheet tall form={form} title={title} saveLabel="Save card" onSave={onSave} onClose={onClose}>
      <TeeFields form={form} correcting={Boolean(tee?.holes)} />
    </FormSheet>
  );
}
