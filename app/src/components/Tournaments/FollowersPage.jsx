import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes.constants';
import { landingOf, sharedEvent } from '../../helpers/Account/pass.helper';
import { matchesTyped } from '../../helpers/Common/textSearch.helper';
import { entriesOn, namesOf, withoutFlight } from '../../helpers/Tournaments/tournament.helper';
import { useHeldPasses } from '../../hooks/Account/usePasses';
import { usePrizeList } from '../../hooks/Tournaments/useTournaments';
import ClaimPanel from '../Account/Passes/ClaimPanel';
import { Button, Empty, IconButton, Notice, Page, SearchBox, Segments } from '../Common';
import Leaders from './Board/Leaders';
import PrizeList from './Board/PrizeList';
import EventHero from './EventHero';
import FlightPanel from './Flights/FlightPanel';

const FLIGHTS_WITHOUT_SEARCH = 3;
const ROWS_SHOWN = 40;

/** Each is named for the status in which it is the one to open on. */
const VIEWS = [
  { value: 'open', label: 'Tee sheet' },
  { value: 'live', label: 'Scores' },
  { value: 'finished', label: 'Results' },
];

function TeeSheet({ event }) {
  const [text, setText] = useState('');
  const waiting = withoutFlight(event);
  const isFound = (flight) => entriesOn(event, flight).some(({ name }) => matchesTyped(name, text));
  const flights = event.flights.filter(isFound);
  const none = text
    ? { icon: 'magnify', title: 'Nobody of that name', message: 'Check the spelling, or type less.' }
    : { icon: 'clock-outline', title: 'No draw yet', message: 'Tee times appear here once the organiser has made it.' };
  return (
    <>
      {event.flights.length > FLIGHTS_WITHOUT_SEARCH && (
        <SearchBox label="Find your name" value={text} onChange={setText} />
      )}
      {flights.length === 0 && <Empty {...none} />}
      {flights.map((flight) => (
        <FlightPanel key={flight.id} event={event} flight={flight} />
      ))}
      {waiting.length > 0 && <Notice message={`Entered, with no flight yet: ${namesOf(waiting)}`} />}
    </>
  );
}

const Results = ({ event }) => <PrizeList event={event} list={usePrizeList(event.id)} />;

/** The event for someone who has only its link. It moves on with the day. */
export default function FollowersPage({ event, refresh }) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState({});
  const { id: tournamentId, status } = event;
  const view = chosen[status] ?? status;
  const showsPoster = view === 'finished' && status === 'finished';
  const isInDraw = ({ roundId }) => event.flights.some(({ id }) => id === roundId);
  const scoringPass = useHeldPasses().find(isInDraw);
  const openBigScreen = () => navigation.navigate(ROUTES.BIG_SCREEN, { tournamentId });

  return (
    <Page
      title="Tournament"
      refresh={refresh}
      pinned={
        <Segments label="Show" options={VIEWS} value={view} onChange={(value) => setChosen({ [status]: value })} />
      }
      action={<IconButton icon="television" label="Clubhouse screen" onPress={openBigScreen} />}
      footer={
        scoringPass &&
        status !== 'finished' && (
          <Button label="Keep score" onPress={() => navigation.navigate(...landingOf(scoringPass))} />
        )
      }
    >
      {!showsPoster && <EventHero event={event} />}
      {view === 'open' && <TeeSheet event={event} />}
      {view === 'live' && <Leaders tournamentId={tournamentId} count={ROWS_SHOWN} />}
      {view === 'finished' && <Results event={event} />}
      <ClaimPanel shared={sharedEvent(tournamentId)} lines={event.entries.filter((entry) => !entry.userId)} />
    </Page>
  );
}
