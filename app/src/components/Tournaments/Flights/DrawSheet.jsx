import { drawSchema } from '@golf-community/rules/schemas/tournament';
import { isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { Notice, Segments, Stepper } from '../../Common';
import { Field, FormField, FormSheet, TimeField } from '../../Common/Form';
import NoHandicapNotice from '../Entries/NoHandicapNotice';

const STARTS = [
  { value: 'interval', label: 'Tee times' },
  { value: 'shotgun', label: 'Shotgun' },
];
const ORDERS = [
  { value: 'random', label: 'Random' },
  { value: 'handicap', label: 'Handicap' },
  { value: 'listed', label: 'As listed' },
];
const SERIES_ORDERS = [{ value: 'standing', label: 'Leaders last' }, ...ORDERS.slice(0, -1)];

const Choice = ({ error, ...choice }) => (
  <Field label={choice.label}>
    <Segments {...choice} />
  </Field>
);

export default function DrawSheet({ event, onClose }) {
  const time = event.flights[0]?.time ?? '09:00';
  const form = useSchemaForm(drawSchema, { start: 'interval', time, intervalMinutes: 10, size: 4, order: 'random' });
  const isShotgun = useWatch({ control: form.control, name: 'start' }) === 'shotgun';
  const draw = useTournamentWrite('draw', event.id);
  const hasChoiceOfSize = !isMatchPlay(event) && event.teamSize <= 2;
  const offScratch = event.entries.filter(({ status, index }) => status === 'playing' && index === null);

  return (
    <FormSheet
      title="Draw the flights"
      form={form}
      saveLabel="Make the draw"
      onSave={draw.mutateAsync}
      onClose={onClose}
    >
      {event.flights.length > 0 && (
        <Notice
          tint="warning"
          message="This replaces the flights that you have now, and ends their scoring links and printed codes."
        />
      )}
      <NoHandicapNotice count={offScratch.length} />
      <FormField form={form} name="start" as={Choice} label="Start" options={STARTS} />
      <FormField form={form} name="time" as={TimeField} label={isShotgun ? 'Start time' : 'First tee time'} />
      <FormField
        form={form}
        name="intervalMinutes"
        as={Stepper}
        label="Minutes apart"
        hint={isShotgun ? 'For flights that share a hole' : null}
        min={1}
        max={30}
      />
      {hasChoiceOfSize && (
        <FormField
          form={form}
          name="size"
          as={Stepper}
          label="Players in a flight"
          hint={event.play ? 'Teams stay together' : null}
          min={event.teamSize}
          max={4}
        />
      )}
      <FormField
        form={form}
        name="order"
        as={Choice}
        label="Order"
        options={event.seriesId && !isMatchPlay(event) ? SERIES_ORDERS : ORDERS}
      />
    </FormSheet>
  );
}
