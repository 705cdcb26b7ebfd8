import { formatHandicap } from '@golf-community/rules/common/format';
import { entryFormSchema } from '@golf-community/rules/schemas/tournament';
import { teeOption } from '../../../helpers/Tournaments/tournament.helper';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { Notice } from '../../Common';
import { FormField, FormSheet, PickerField } from '../../Common/Form';
import HandicapField from '../../Handicap/HandicapField';

export default function EntrySheet({ event, entry, onClose }) {
  const change = useTournamentWrite('changeEntry', event.id);
  const teeSetId = entry.teeSetId ?? event.teeSetId;
  const declaredIndex = entry.declaredIndex === null ? '' : formatHandicap(entry.declaredIndex);
  const form = useSchemaForm(entryFormSchema, { name: entry.name, teeSetId, declaredIndex });
  // A tee that was not chosen stays the tournament's, and follows it if that changes.
  const save = (values) =>
    change.mutateAsync({
      ...values,
      entryId: entry.id,
      teeSetId: values.teeSetId === teeSetId ? undefined : values.teeSetId,
    });

  return (
    <FormSheet title={entry.name} form={form} saveLabel="Save" onSave={save} onClose={onClose}>
      {!entry.userId && <FormField form={form} name="name" label="Name" autoCapitalize="words" maxLength={60} />}
      <FormField form={form} name="teeSetId" as={PickerField} label="Tee" options={event.tees.map(teeOption)} />
      <FormField
        form={form}
        name="declaredIndex"
        as={HandicapField}
        {...(entry.userId && { hint: 'Leave it blank to use their own index' })}
      />
      {entry.started && (
        <Notice message="They have started. A new tee or handicap counts for every hole, and shows in Corrections." />
      )}
    </FormSheet>
  );
}
