import { IconButton, Page } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import Leaders from '../../components/Tournaments/Board/Leaders';
import NamesakeNotice from '../../components/Tournaments/Entries/NamesakeNotice';
import OwnNameNotice from '../../components/Tournaments/Entries/OwnNameNotice';
import EventHero from '../../components/Tournaments/EventHero';
import EventLinks from '../../components/Tournaments/EventLinks';
import OwnFlight from '../../components/Tournaments/Flights/OwnFlight';
import LateScoresNotice from '../../components/Tournaments/LateScoresNotice';
import NextStep from '../../components/Tournaments/NextStep';
import NoOrganiserNotice from '../../components/Tournaments/NoOrganiserNotice';
import TeeGaps from '../../components/Tournaments/TeeGaps';
import { entryOf } from '../../helpers/Tournaments/tournament.helper';
import useSession from '../../hooks/Account/useSession';
import useTournament from '../../hooks/Tournaments/useTournament';

export default function TournamentScreen({ route, navigation }) {
  const { tournamentId } = route.params;
  const tournament = useTournament(tournamentId);
  const { isOrganiser } = tournament;
  const { user } = useSession();
  const ownEntry = tournament.data && entryOf(tournament.data, user.id);
  const edit = (
    <IconButton
      icon="cog-outline"
      label="Edit tournament"
      onPress={() => navigation.navigate('EditTournament', { tournamentId })}
    />
  );

  return (
    <Awaiting title="Tournament" query={tournament}>
      {(event) => (
        <Page
          title="Tournament"
          refresh={tournament}
          action={isOrganiser && edit}
          footer={<NextStep event={event} isOrganiser={isOrganiser} />}
        >
          <EventHero event={event} />
          {isOrganiser && <LateScoresNotice tournamentId={tournamentId} />}
          {isOrganiser && <NamesakeNotice event={event} />}
          {ownEntry && !isOrganiser ? <OwnNameNotice event={event} entry={ownEntry} /> : null}
          {event.organiserId === null && event.status !== 'finished' && <NoOrganiserNotice event={event} />}
          {ownEntry ? <OwnFlight event={event} entry={ownEntry} /> : null}
          {isOrganiser && <TeeGaps event={event} />}
          {event.status !== 'open' && <Leaders tournamentId={tournamentId} />}
          <EventLinks event={event} isOrganiser={isOrganiser} />
        </Page>
      )}
    </Awaiting>
  );
}
