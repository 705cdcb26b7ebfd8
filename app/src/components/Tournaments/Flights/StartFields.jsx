import { eventHoles } from '@golf-community/rules/tournaments/tournament';
import { FormField, PickerField, TimeField } from '../../Common/Form';

export default function StartFields({ form, event, withTime = true }) {
  const holes = eventHoles(event).map(({ number, par }) => ({
    value: number,
    label: `Hole ${number}`,
    hint: `Par ${par}`,
  }));
  return (
    <>
      {withTime && <FormField form={form} name="time" as={TimeField} label="Tee time" />}
      <FormField form={form} name="startHole" as={PickerField} label="Starting hole" options={holes} />
    </>
  );
}
