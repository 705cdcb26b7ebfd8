import { ENTRY_STATUSES } from '@golf-community/rules/tournament';
import { Empty, Notice } from '../../components/Common';
import RoundPage from '../../components/Play/RoundPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import EntrantCard from '../../components/Tournaments/EntrantCard';
import EntryUpkeep from '../../components/Tournaments/EntryUpkeep';
import RemoveEntryButton from '../../components/Tournaments/RemoveEntryButton';
import { flightOf, handicapText, startText } from '../../helpers/tournament.helper';
import useSession from '../../hooks/useSession';
import useTournament from '../../hooks/useTournament';

function EntrantPage({ event, entry, isOrganiser }) {
  const { user } = useSession();
  return (
    <RoundPage title={entry.name} subtitle={startText(flightOf(event, entry))}>
      {entry.status !== 'playing' && (
        <Notice tint="warning" message={`${ENTRY_STATUSES[entry.status].name}. Scores are kept, but take no place.`} />
      )}
      {entry.roundId ? (
        <EntrantCard key={entry.roundId} event={event} entry={entry} />
      ) : (
        <Notice message={`${handicapText(entry)}. The card appears with the flight.`} />
      )}
      {isOrganiser && <EntryUpkeep event={event} entry={entry} />}
      {(isOrganiser || entry.userId === user.id) && (
        <RemoveEntryButton event={event} entry={entry} isOrganiser={isOrganiser} />
      )}
    </RoundPage>
  );
}

export default function EntrantScreen({ route }) {
  const tournament = useTournament(route.params.tournamentId);
  const entry = tournament.data?.entries.find(({ id }) => id === route.params.entryId);
  return (
    <Awaiting title="Player" query={tournament}>
      {(event) =>
        entry ? (
          <EntrantPage event={event} entry={entry} isOrganiser={tournament.isOrganiser} />
        ) : (
          <RoundPage title="Player">
            <Empty icon="account-off-outline" title="Not in this tournament" message="Go back to see who is playing." />
          </RoundPage>
        )
      }
    </Awaiting>
  );
}
