import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  Empty,
  IconButton,
  ListRow,
  Page,
  RowGroup,
  Section,
  Stack,
  Tappable,
  Text,
} from '../../components/Common';
import { TimeField } from '../../components/Common/Form';
import Awaiting from '../../components/Tournaments/Awaiting';
import { haptics } from '../../helpers/Device/touch.helper';
import {
  entriesOn,
  eventFacts,
  handicapText,
  nextStart,
  withoutFlight,
} from '../../helpers/Tournaments/tournament.helper';
import { useSeries } from '../../hooks/Tournaments/useSeries';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';
import styles from '../../styles/Tournaments/series.styles';
import { teamColours } from '../../theme';

const MINUTES_APART = 10;

function usualStart(event) {
  const { time, startHole } = nextStart(event);
  const wait = event.flights.length > 0 ? MINUTES_APART : 0;
  return { startHole, time: dayjs(`${event.date}T${time}`).add(wait, 'minute').format('HH:mm') };
}

function Name({ entry, colour, isPicked, ...press }) {
  return (
    <Tappable
      role="checkbox"
      label={entry.name}
      aria-checked={isPicked}
      style={[styles.name, { borderColor: colour }, isPicked && { backgroundColor: colour }]}
      {...press}
    >
      <Text variant="label" tone={isPicked ? 'onDark' : 'ink'}>
        {entry.name}
      </Text>
      <Text variant="caption" tone={isPicked ? 'onDark' : 'third'}>
        {handicapText(entry)}
      </Text>
    </Tappable>
  );
}

function Matches({ event, teams }) {
  const breakUp = useTournamentWrite('breakUpFlight', event.id);
  function row(flight) {
    const entries = entriesOn(event, flight);
    const title = teams
      .map((team) =>
        entries
          .filter((entry) => entry.team === team.name)
          .map(({ name }) => name)
          .join(' & '),
      )
      .join('\nv ');
    const undo = (
      <IconButton
        icon="close"
        tone="third"
        label={`Undo the ${flight.time} match`}
        onPress={() => breakUp.mutate(flight.id)}
      />
    );
    return (
      <ListRow
        key={flight.id}
        title={title}
        subtitle={flight.time}
        trailing={entries.some(({ started }) => started) ? null : undo}
      />
    );
  }
  return (
    <Section title="Matches">
      <RowGroup>{event.flights.map(row)}</RowGroup>
    </Section>
  );
}

/** The name that completes both sides makes the match. */
function PairingsPage({ event, teams, refetch }) {
  const navigation = useNavigation();
  const [pickedIds, setPickedIds] = useState([]);
  const [chosenTime, setChosenTime] = useState(null);
  const plan = useTournamentWrite('planFlight', event.id, {
    async onSuccess() {
      await refetch();
      setPickedIds([]);
      setChosenTime(null);
    },
  });
  const start = { ...usualStart(event), ...(chosenTime && { time: chosenTime }) };
  const sides = teams.map((team) => ({
    ...team,
    waiting: withoutFlight(event).filter((entry) => entry.team === team.name),
  }));
  const isFull = ({ waiting }, ids) => waiting.filter(({ id }) => ids.includes(id)).length === event.teamSize;
  const canPair = sides.every(({ waiting }) => waiting.length >= event.teamSize);

  function toggle(id) {
    const stillFree = pickedIds.filter((each) => withoutFlight(event).some((entry) => entry.id === each));
    const entryIds = stillFree.includes(id) ? stillFree.filter((other) => other !== id) : [...stillFree, id];
    haptics.choose();
    setPickedIds(entryIds);
    if (sides.every((side) => isFull(side, entryIds))) plan.mutate({ entryIds, ...start });
  }

  const column = (side) => (
    <Stack key={side.name} gap="sm" fill>
      <Text variant="strong">{side.name}</Text>
      {side.waiting.map((entry) => (
        <Name
          key={entry.id}
          entry={entry}
          colour={teamColours[side.colour]}
          isPicked={pickedIds.includes(entry.id)}
          disabled={plan.isPending || (!pickedIds.includes(entry.id) && isFull(side, pickedIds))}
          onPress={() => toggle(entry.id)}
        />
      ))}
    </Stack>
  );
  const sittingOut = withoutFlight(event)
    .map(({ name }) => name)
    .join(', ');

  return (
    <Page
      title="Pairings"
      subtitle={eventFacts(event)}
      footer={<Button kind={canPair ? 'secondary' : 'primary'} label="Done" onPress={() => navigation.goBack()} />}
    >
      {canPair ? (
        <>
          <Text tone="second">{`Tap ${event.teamSize === 1 ? 'a name' : 'two names'} from each team to make a match.`}</Text>
          <View style={styles.teams}>{sides.map(column)}</View>
          <TimeField label="Its tee time" value={start.time} onChange={setChosenTime} />
        </>
      ) : (
        <Text tone="second">{sittingOut ? `Sitting out: ${sittingOut}` : 'Everyone has a match.'}</Text>
      )}
      {event.flights.length > 0 && <Matches event={event} teams={teams} />}
    </Page>
  );
}

const NotForPairing = () => (
  <Page title="Pairings">
    <Empty
      icon="flag-variant-outline"
      title="Nothing to pair"
      message="A cup’s organisers make the pairings for its sessions."
    />
  </Page>
);

function CupPairings({ event, refetch }) {
  return (
    <Awaiting title="Pairings" query={useSeries(event.seriesId)}>
      {({ options: { teams } }) =>
        teams.length === 2 ? <PairingsPage {...{ event, teams, refetch }} /> : <NotForPairing />
      }
    </Awaiting>
  );
}

export default function PairingsScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Pairings" query={tournament}>
      {(event) =>
        event.seriesId && tournament.isOrganiser ? (
          <CupPairings event={event} refetch={tournament.refetch} />
        ) : (
          <NotForPairing />
        )
      }
    </Awaiting>
  );
}
