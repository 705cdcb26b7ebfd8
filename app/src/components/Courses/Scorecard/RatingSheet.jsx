import { ratedTeeSchema } from '@golf-community/rules/schemas/course';
import { useTeeForm } from '../../../hooks/Courses/useTeeForm';
import { Text } from '../../Common';
import { FormSheet } from '../../Common/Form';
import ShareSwitch from '../ShareSwitch';
import RatingFields from './RatingFields';
import { RatedForField, TeeNameField } from './TeeFields';

/** Asks for a tee's rating and slope, and gives `onSave` the whole tee. Mount it only while it is open. */
export default function RatingSheet({ course, tee, onSave, onClose }) {
  const form = useTeeForm(tee, { schema: ratedTeeSchema, course });
  const isUnnamed = course?.teeSets.some(({ id, source }) => id === tee.id && source === 'directory');

  return (
    <FormSheet form={form} title="Rating and slope" saveLabel="Save rating" onSave={onSave} onClose={onClose}>
      <Text tone="second">Both are printed on the paper card, beside the tee that you play.</Text>
      <RatingFields form={form} autoFocus />
      {isUnnamed && <TeeNameField form={form} hint="Its colour tells others which tee this rating is for." />}
      {isUnnamed && <RatedForField form={form} />}
      <ShareSwitch form={form} />
    </FormSheet>
  );
}
