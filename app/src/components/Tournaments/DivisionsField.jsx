import { useController } from 'react-hook-form';
import { Segments } from '../Common';
import { Field, FormField } from '../Common/Form';
import HandicapField from '../Handicap/HandicapField';

const USUAL_LIMITS = [[], ['18'], ['12', '24'], ['9', '18', '28']];
const COUNTS = USUAL_LIMITS.map(({ length }) => ({ value: length, label: length === 0 ? 'None' : String(length + 1) }));

export default function DivisionsField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'divisionLimits' });
  const error = fieldState.error?.root?.message ?? fieldState.error?.message;
  return (
    <>
      <Field label="Divisions" hint="Handicap bands, each with its own prizes" error={error}>
        <Segments
          label="Divisions"
          options={COUNTS}
          value={field.value.length}
          onChange={(count) => form.setValue('divisionLimits', USUAL_LIMITS[count], { shouldDirty: true })}
        />
      </Field>
      {field.value.map((_, position) => (
        <FormField
          key={position}
          form={form}
          name={`divisionLimits.${position}`}
          as={HandicapField}
          label={`Division ${'ABCD'[position]} goes up to`}
          hint={null}
        />
      ))}
    </>
  );
}
