import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import GroupChooser from '../../components/Tournaments/Entries/GroupChooser';
import PlayerListPage, { AS_A_PREVIEW } from '../../components/Tournaments/Entries/PlayerListPage';
import { useTournament, useTournamentWrite } from '../../hooks/Tournaments/useTournaments';

const TEAMS = {
  hint: 'One team a line, or one player a line to make the teams later. They need no account.',
  placeholder: 'Eagles: Ann Lee 12.4, Bob Roy +1.2\nCat Diaz 20 & Dee Fox 8',
};

export default function PlayerListScreen({ route }) {
  const { tournamentId } = route.params;
  const { data: event, refetch } = useTournament(tournamentId);
  const preview = useTournamentWrite('previewList', tournamentId, AS_A_PREVIEW);
  const add = useTournamentWrite('enterList', tournamentId);
  return (
    <PlayerListPage
      otherSource={(show) => <GroupChooser tournamentId={tournamentId} onRead={show} />}
      {...{ preview, add, refetch }}
      wording={event && hasTeams(event) ? TEAMS : undefined}
    />
  );
}
