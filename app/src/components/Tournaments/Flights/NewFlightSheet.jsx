import { flightStartSchema } from '@golf-community/rules/schemas/tournament';
import { useState } from 'react';
import { flightSetup, nextStart } from '../../../helpers/Tournaments/tournament.helper';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useStartRound } from '../../../hooks/Scoring/useKeptRounds';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { FormSheet } from '../../Common/Form';
import FlightPlayers, { tickedEntries } from './FlightPlayers';
import StartFields from './StartFields';

/** With `ownEntry`, a player starts now, signal or not, with partners of their choice. Without, the organiser plans a flight. */
export default function NewFlightSheet({ event, ownEntry, onStarted, onClose }) {
  const form = useSchemaForm(flightStartSchema, nextStart(event));
  const startRound = useStartRound();
  const plan = useTournamentWrite('planFlight', event.id);
  const [entryIds, setEntryIds] = useState(ownEntry ? [ownEntry.id] : []);

  async function teeOff({ startHole }) {
    const card = await startRound(flightSetup(event, tickedEntries(event, entryIds), startHole));
    onStarted(card.id);
  }

  return (
    <FormSheet
      title={ownEntry ? 'Your flight' : 'New flight'}
      form={form}
      saveLabel={ownEntry ? 'Start scoring' : 'Make the flight'}
      onSave={ownEntry ? teeOff : (start) => plan.mutateAsync({ entryIds, ...start })}
      onClose={onClose}
    >
      <StartFields form={form} event={event} withTime={!ownEntry} />
      <FlightPlayers event={event} ownEntry={ownEntry} value={entryIds} onChange={setEntryIds} />
    </FormSheet>
  );
}
