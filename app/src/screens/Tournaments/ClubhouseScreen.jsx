import BigBoard from '../../components/Tournaments/Board/BigBoard';
import ClubhousePage from '../../components/Tournaments/Board/ClubhousePage';
import { useTournamentView } from '../../hooks/Tournaments/useTournaments';

export default function ClubhouseScreen({ route }) {
  const { tournamentId, net = false, division = null } = route.params;
  return (
    <ClubhousePage query={useTournamentView('leaderboard', tournamentId)} as={BigBoard} view={{ net, division }} />
  );
}
