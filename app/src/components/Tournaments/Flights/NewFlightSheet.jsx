import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { flightStartSchema } from '@golf-community/rules/schemas/tournament';
import { useState } from 'react';
import { matchesTyped } from '../../../helpers/Common/textSearch.helper';
import { flightSetup, handicapText, nextStart, withoutFlight } from '../../../helpers/Tournaments/tournament.helper';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useStartRound } from '../../../hooks/Scoring/useKeptRounds';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { RowGroup, SearchBox, Text } from '../../Common';
import { FormSheet } from '../../Common/Form';
import TickRow from '../Entries/TickRow';
import StartFields from './StartFields';

const MOST_SHOWN = 12;

/** With `ownEntry`, a player starts now, signal or not, with partners of their choice. Without, the organiser plans a flight. */
export default function NewFlightSheet({ event, ownEntry, onStarted, onClose }) {
  const form = useSchemaForm(flightStartSchema, nextStart(event));
  const startRound = useStartRound();
  const start = useTournamentWrite('startFlight', event.id);
  const changeStart = useTournamentWrite('changeFlight', event.id);
  const [entryIds, setEntryIds] = useState(ownEntry ? [ownEntry.id] : []);
  const [text, setText] = useState('');
  const offered = withoutFlight(event).filter(({ id }) => id !== ownEntry?.id);
  const ticked = offered.filter(({ id }) => entryIds.includes(id));
  const matches = offered.filter(({ name }) => matchesTyped(name, text)).slice(0, MOST_SHOWN);

  async function plan({ time, startHole }) {
    const { id } = await start.mutateAsync({ entryIds, startHole });
    await changeStart.mutateAsync({ flightId: id, time, startHole });
  }

  async function teeOff({ startHole }) {
    const card = await startRound(flightSetup(event, [ownEntry, ...ticked], startHole));
    onStarted(card.id);
  }

  function row(entry) {
    const isTicked = ticked.includes(entry);
    return (
      <TickRow
        key={entry.id}
        title={entry.name}
        subtitle={handicapText(entry)}
        ticked={isTicked}
        disabled={!isTicked && entryIds.length === PLAYERS_ON_A_CARD}
        onPress={() => setEntryIds(isTicked ? entryIds.filter((id) => id !== entry.id) : [...entryIds, entry.id])}
      />
    );
  }

  return (
    <FormSheet
      title={ownEntry ? 'Your flight' : 'New flight'}
      form={form}
      saveLabel={ownEntry ? 'Start scoring' : 'Make the flight'}
      onSave={ownEntry ? teeOff : plan}
      onClose={onClose}
    >
      <StartFields form={form} event={event} withTime={!ownEntry} />
      <Text variant="small" tone="second">
        {offered.length === 0
          ? 'Everyone else has a flight. The organiser can add you to one.'
          : 'Tick who is playing, up to four in all.'}
      </Text>
      {offered.length > MOST_SHOWN && <SearchBox label="Search players" value={text} onChange={setText} />}
      {matches.length + ticked.length > 0 && <RowGroup>{[...new Set([...matches, ...ticked])].map(row)}</RowGroup>}
    </FormSheet>
  );
}
