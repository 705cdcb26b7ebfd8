import { distanceIn, measuringUnit } from '@golf-community/rules/games/measures';
import { measureSchema } from '@golf-community/rules/schemas/measure';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { FormField, FormSheet } from '../Common/Form';

/** `onSave` is given metres, or nothing where the distance was rubbed out. */
export default function MeasureSheet({ title, measure, unit, metres, onSave, onClose }) {
  const form = useSchemaForm(measureSchema, {
    distance: metres == null ? '' : String(distanceIn(metres, measure, unit)),
  });
  const { name, metres: metresEach } = measuringUnit(measure, unit);
  const save = ({ distance }) => onSave(distance && distance * metresEach);
  return (
    <FormSheet form={form} title={title} saveLabel="Save distance" onSave={save} onClose={onClose}>
      <FormField form={form} name="distance" label={`Distance in ${name}`} inputMode="decimal" autoFocus />
    </FormSheet>
  );
}
