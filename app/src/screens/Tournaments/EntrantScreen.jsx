import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import ProfileButton from '../../components/Circle/Friends/ProfileButton';
import { Button, Empty, Notice } from '../../components/Common';
import RoundPage from '../../components/Scoring/RoundPage';
import Awaiting from '../../components/Tournaments/Awaiting';
import EntrantCard from '../../components/Tournaments/Entries/EntrantCard';
import EntryActions from '../../components/Tournaments/Entries/EntryActions';
import StrayScoresNotice from '../../components/Tournaments/StrayScoresNotice';
import { ROUTES } from '../../constants/routes.constants';
import { confirm } from '../../helpers/Device/confirm.helper';
import { flightOf, handicapText, startText } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../../hooks/Account/useSession';
import { useRemovedEntries, useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

/** The organiser removes a player; anyone else is taking their own name down, and loses sight of the event. */
function RemoveEntryButton({ event, entry, isOrganiser }) {
  const navigation = useNavigation();
  const onSuccess = () => (isOrganiser ? navigation.goBack() : navigation.popTo(ROUTES.TABS, { screen: ROUTES.SCORE }));
  const remove = useTournamentWrite('removeEntry', event.id, { onSuccess });
  if (entry.roundId && event.status !== 'open') return null;

  const verb = isOrganiser ? 'Remove' : 'Leave';
  async function ask() {
    const title = `${verb} ${isOrganiser ? entry.name : event.name}?`;
    const isBarred = isOrganiser && entry.userId && entry.userId !== event.organiserId;
    const message = `The place in the field, and in any flight, is given up.${isBarred ? ' The code will not let them back in.' : ''}`;
    if (await confirm({ title, message, confirmLabel: verb, destructive: true })) remove.mutate(entry.id);
  }

  return (
    <Button
      kind="danger"
      label={isOrganiser ? 'Remove from the tournament' : 'Leave the tournament'}
      busy={remove.isPending}
      onPress={ask}
    />
  );
}

function EntrantPage({ event, entry, isOrganiser }) {
  const { user } = useSession();
  const outcome = hasTeams(event) ? 'Their side keeps the holes played.' : 'Scores are kept, but take no place.';
  return (
    <RoundPage title={entry.name} subtitle={startText(flightOf(event, entry))}>
      {entry.status !== 'playing' && (
        <Notice tint="warning" message={`${ENTRY_STATUSES[entry.status].name}. ${outcome}`} />
      )}
      {entry.roundId ? (
        <EntrantCard key={entry.roundId} event={event} entry={entry} />
      ) : (
        <Notice message={`${handicapText(entry)}. The card appears with the flight.`} />
      )}
      {isOrganiser && !entry.roundId && <StrayScoresNotice tournamentId={event.id} entryId={entry.id} />}
      {isOrganiser && <EntryActions event={event} entry={entry} />}
      <ProfileButton player={entry} />
      {(isOrganiser || entry.userId === user.id) && (
        <RemoveEntryButton event={event} entry={entry} isOrganiser={isOrganiser} />
      )}
    </RoundPage>
  );
}

const NotEntered = ({ message = 'Go back to see who is playing.' }) => (
  <Empty icon="account-off-outline" title="Not in this tournament" message={message} />
);

/** What the organiser sees of a player who has left or been removed. */
function FormerEntrantPage({ event, entryId }) {
  const removed = useRemovedEntries(event.id).find(({ id }) => id === entryId);
  const restore = useTournamentWrite('restoreEntry', event.id);
  const footer = removed && event.status !== 'finished' && (
    <Button label="Put back in the tournament" busy={restore.isPending} onPress={() => restore.mutate(entryId)} />
  );
  return (
    <RoundPage title={removed?.name ?? 'Player'} footer={footer}>
      <StrayScoresNotice tournamentId={event.id} entryId={entryId} />
      <NotEntered message={removed ? 'You removed them.' : 'A player who has left can join again with the code.'} />
    </RoundPage>
  );
}

export default function EntrantScreen({ route }) {
  const { tournamentId, entryId } = route.params;
  const tournament = useTournament(tournamentId);

  function page(event) {
    const entry = event.entries.find(({ id }) => id === entryId);
    if (entry) return <EntrantPage event={event} entry={entry} isOrganiser={tournament.isOrganiser} />;
    if (tournament.isOrganiser) return <FormerEntrantPage event={event} entryId={entryId} />;
    return (
      <RoundPage title="Player">
        <NotEntered />
      </RoundPage>
    );
  }

  return (
    <Awaiting title="Player" query={tournament}>
      {page}
    </Awaiting>
  );
}
