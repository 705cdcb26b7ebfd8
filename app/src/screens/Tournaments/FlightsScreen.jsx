import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button, Empty, Notice, Page, Row } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import DrawSheet from '../../components/Tournaments/Flights/DrawSheet';
import FlightPanel from '../../components/Tournaments/Flights/FlightPanel';
import FlightStartSheet from '../../components/Tournaments/Flights/FlightStartSheet';
import NewFlightSheet from '../../components/Tournaments/Flights/NewFlightSheet';
import { counted } from '../../helpers/Common/wording.helper';
import { entriesOn, withoutFlight } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../../hooks/Account/useSession';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';
import styles from '../../styles/Common/states.styles';

function FlightsPage({ event, isOrganiser }) {
  const { user } = useSession();
  const [sheet, setSheet] = useState(null);
  const [edited, setEdited] = useState(null);
  const changeStart = useTournamentWrite('changeFlight', event.id);
  const breakUp = useTournamentWrite('breakUpFlight', event.id, { onSuccess: () => setEdited(null) });
  const mayBreakUp = edited && event.status !== 'finished' && !entriesOn(event, edited).some((entry) => entry.started);
  const waiting = withoutFlight(event).length;
  const mayDraw = event.status === 'open' && event.entries.length > 0;
  const mayAdd = event.status !== 'finished' && waiting > 0;
  const whenEmpty = isOrganiser
    ? 'Add your players, then draw them all at once or make flights by hand.'
    : 'The organiser has yet to make the draw.';

  const footer = isOrganiser && (mayDraw || mayAdd) && (
    <Row>
      {mayAdd && <Button fill kind="secondary" label="By hand" onPress={() => setSheet('byHand')} />}
      {mayDraw && (
        <Button
          fill
          label={event.flights.length > 0 ? 'Draw again' : 'Draw flights'}
          onPress={() => setSheet('draw')}
        />
      )}
    </Row>
  );

  return (
    <Page title="Flights" subtitle={event.name} scroll={false} footer={footer}>
      <FlatList
        data={event.flights}
        keyExtractor={({ id }) => id}
        initialNumToRender={4}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          waiting > 0 &&
          event.flights.length > 0 && <Notice message={`${counted(waiting, 'player')} without a flight`} />
        }
        ListEmptyComponent={<Empty icon="clock-outline" title="No flights yet" message={whenEmpty} />}
        renderItem={({ item }) => (
          <FlightPanel event={event} flight={item} ownId={user.id} onEdit={isOrganiser && (() => setEdited(item))} />
        )}
      />
      {sheet === 'draw' && <DrawSheet event={event} onClose={() => setSheet(null)} />}
      {sheet === 'byHand' && <NewFlightSheet event={event} onClose={() => setSheet(null)} />}
      {edited ? (
        <FlightStartSheet
          title="Change the start"
          event={event}
          start={edited}
          onSave={(start) => changeStart.mutateAsync({ flightId: edited.id, ...start })}
          onClose={() => setEdited(null)}
        >
          {mayBreakUp && (
            <Button
              compact
              kind="danger"
              label="Break up this flight"
              busy={breakUp.isPending}
              onPress={() => breakUp.mutate(edited.id)}
            />
          )}
        </FlightStartSheet>
      ) : null}
    </Page>
  );
}

export default function FlightsScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  return (
    <Awaiting title="Flights" query={tournament}>
      {(event) => <FlightsPage event={event} isOrganiser={tournament.isOrganiser} />}
    </Awaiting>
  );
}
