import { flightStartSchema } from '@golf-community/rules/schemas/tournament';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { FormSheet } from '../../Common/Form';
import StartFields from './StartFields';

export default function FlightStartSheet({ event, start: { time, startHole }, children, ...sheet }) {
  const form = useSchemaForm(flightStartSchema, { time, startHole });
  return (
    <FormSheet form={form} saveLabel="Save" {...sheet}>
      <StartFields form={form} event={event} />
      {children}
    </FormSheet>
  );
}
