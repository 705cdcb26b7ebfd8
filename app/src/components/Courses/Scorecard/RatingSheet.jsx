import { ratedTeeSchema } from '@golf-community/rules/schemas/course';
import { useTeeForm } from '../../../hooks/Courses/useTeeForm';
import { Text } from '../../Common';
import { FormSheet } from '../../Common/Form';
import RatingFields from './RatingFields';

/** Asks for a tee's rating and slope, and gives `onSave` the whole tee. Mount it only while it is open. */
export default function RatingSheet({ tee, onSave, onClose }) {
  const form = useTeeForm(tee, ratedTeeSchema);

  return (
    <FormSheet form={form} title="Rating and slope" saveLabel="Save rating" onSave={onSave} onClose={onClose}>
      <Text tone="second">Both are printed on the paper card, beside the tee that you play.</Text>
      <RatingFields form={form} autoFocus />
    </FormSheet>
  );
}
