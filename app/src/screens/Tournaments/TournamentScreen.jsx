import { hasTeams, isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';
import { useNavigation } from '@react-navigation/native';
import ClaimRequests from '../../components/Account/Passes/ClaimRequests';
import { Button, IconButton, ListRow, Notice, Page, RowGroup } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import Leaders from '../../components/Tournaments/Board/Leaders';
import NamesakeNotice from '../../components/Tournaments/Entries/NamesakeNotice';
import OwnNameNotice from '../../components/Tournaments/Entries/OwnNameNotice';
import EventHero from '../../components/Tournaments/EventHero';
import EventLinks from '../../components/Tournaments/EventLinks';
import FollowersPage from '../../components/Tournaments/FollowersPage';
import LateScoresNotice from '../../components/Tournaments/LateScoresNotice';
import NextStep from '../../components/Tournaments/NextStep';
import TeeGaps from '../../components/Tournaments/TeeGaps';
import { ROUTES } from '../../constants/routes.constants';
import { dotted } from '../../helpers/Common/wording.helper';
import { sharedEvent } from '../../helpers/Account/pass.helper';
import { confirm } from '../../helpers/Device/confirm.helper';
import {
  entriesOn,
  entryOf,
  flightOf,
  handicapText,
  namesOf,
  startText,
} from '../../helpers/Tournaments/tournament.helper';
import useSession from '../../hooks/Account/useSession';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

function NoOrganiserNotice({ event }) {
  const takeOver = useTournamentWrite('takeOver', event.id);

  async function askToTakeOver() {
    const message = 'You will be able to correct any card and finish the event. Everyone entered is told.';
    if (await confirm({ title: `Run ${event.name}?`, message, confirmLabel: 'Take over' })) takeOver.mutate();
  }

  return (
    <Notice message="The organiser has left. Scoring goes on, and one of the players can take over to finish the event.">
      <Button compact kind="secondary" label="Become the organiser" busy={takeOver.isPending} onPress={askToTakeOver} />
    </Notice>
  );
}

function OwnFlight({ event, entry }) {
  const navigation = useNavigation();
  const flight = flightOf(event, entry);
  const partners = flight
    ? entriesOn(event, flight).filter(({ id, status }) => id !== entry.id && status !== 'withdrawn')
    : [];
  return (
    <RowGroup>
      <ListRow
        icon="golf-tee"
        tint="accent"
        title={entry.status === 'playing' ? startText(flight) : ENTRY_STATUSES[entry.status].name}
        subtitle={[
          dotted([hasTeams(event) && entry.team, handicapText(entry)]),
          partners.length > 0 && `You play with ${namesOf(partners)}`,
        ]
          .filter(Boolean)
          .join('\n')}
        onPress={() => navigation.navigate(ROUTES.ENTRANT, { tournamentId: event.id, entryId: entry.id })}
      />
    </RowGroup>
  );
}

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
      onPress={() => navigation.navigate(ROUTES.EDIT_TOURNAMENT, { tournamentId })}
    />
  );

  return (
    <Awaiting title="Tournament" query={tournament}>
      {(event) =>
        event.joinCode === null ? (
          <FollowersPage event={event} refresh={tournament} />
        ) : (
          <Page
            title="Tournament"
            refresh={tournament}
            action={isOrganiser && edit}
            footer={<NextStep event={event} isOrganiser={isOrganiser} />}
          >
            <EventHero event={event} />
            {isOrganiser && <LateScoresNotice tournamentId={tournamentId} />}
            {isOrganiser && <ClaimRequests shared={sharedEvent(tournamentId)} lines={event.entries} />}
            {isOrganiser && <NamesakeNotice event={event} />}
            {ownEntry && !isOrganiser ? <OwnNameNotice event={event} entry={ownEntry} /> : null}
            {!event.organiserId && !event.secondOrganiserId && event.status !== 'finished' && (
              <NoOrganiserNotice event={event} />
            )}
            {ownEntry ? <OwnFlight event={event} entry={ownEntry} /> : null}
            {isOrganiser && <TeeGaps event={event} />}
            {(event.status !== 'open' || (isMatchPlay(event) && event.flights.length > 0)) && (
              <Leaders tournamentId={tournamentId} />
            )}
            <EventLinks event={event} isOrganiser={isOrganiser} />
          </Page>
        )
      }
    </Awaiting>
  );
}
