import { SIDES } from '@golf-community/rules/games/sides';
import { Empty, Page, Panel, QueryState } from '../../components/Common';
import { PickerField } from '../../components/Common/Form';
import RoundPage from '../../components/Scoring/RoundPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import MatchRow from '../../components/Tournaments/Board/MatchRow';
import SharedCard from '../../components/Tournaments/Teams/SharedCard';
import { entriesOn, startText } from '../../helpers/Tournaments/tournament.helper';
import { useTournament, useTournamentView, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

const AS_PLAYED = 'asPlayed';

function ResultChoice({ event, pairing: { flightId, sides, awarded, leader } }) {
  const award = useTournamentWrite('awardMatch', event.id);
  const takeBack = useTournamentWrite('takeAwardBack', event.id);
  return (
    <PickerField
      label="Result"
      options={[
        { value: AS_PLAYED, label: 'As played', hint: 'A side that withdraws loses by walkover' },
        ...sides.map(({ name }, i) => ({ value: SIDES[i], label: `Walkover to ${name}` })),
        { value: null, label: 'Halved', hint: 'Half a point each' },
      ]}
      value={awarded ? leader : AS_PLAYED}
      onChange={(winner) => (winner === AS_PLAYED ? takeBack.mutate(flightId) : award.mutate({ flightId, winner }))}
    />
  );
}

const NoMatch = () => <Empty icon="trophy-outline" title="No such match" message="Go back to see the matches." />;

function MatchPage({ event, flight, isOrganiser }) {
  const board = useTournamentView('leaderboard', event.id);

  function content({ matches, holeCount }) {
    const pairing = matches?.find(({ flightId }) => flightId === flight.id);
    if (!pairing) return <NoMatch />;
    return (
      <>
        <Panel flush>
          <MatchRow pairing={pairing} holeCount={holeCount} />
        </Panel>
        {isOrganiser && <ResultChoice event={event} pairing={pairing} />}
        <SharedCard event={event} entries={entriesOn(event, flight)} roundId={flight.id} />
      </>
    );
  }
  return (
    <RoundPage title="Match" subtitle={startText(flight)}>
      <QueryState query={board}>{content}</QueryState>
    </RoundPage>
  );
}

export default function EventMatchScreen({ route }) {
  const { tournamentId, entryId } = route.params;
  const tournament = useTournament(tournamentId);

  function page(event) {
    const flight = event.flights.find(({ entryIds }) => entryIds.includes(entryId));
    if (flight) return <MatchPage event={event} flight={flight} isOrganiser={tournament.isOrganiser} />;
    return (
      <Page title="Match">
        <NoMatch />
      </Page>
    );
  }
  return (
    <Awaiting title="Match" query={tournament}>
      {page}
    </Awaiting>
  );
}
