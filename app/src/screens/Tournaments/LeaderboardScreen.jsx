import Awaiting from '../../components/Tournaments/Awaiting';
import BoardPage from '../../components/Tournaments/BoardPage';
import useTournamentView from '../../hooks/useTournamentView';

export default function LeaderboardScreen({ route }) {
  const { tournamentId } = route.params;
  const leaderboard = useTournamentView('leaderboard', tournamentId);
  return (
    <Awaiting title="Leaderboard" query={leaderboard}>
      {(board) => <BoardPage tournamentId={tournamentId} board={board} staleSince={leaderboard.staleSince} />}
    </Awaiting>
  );
}
