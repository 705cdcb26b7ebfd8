import Awaiting from '../../components/Tournaments/Awaiting';
import BoardPage from '../../components/Tournaments/Board/BoardPage';
import useTournamentView from '../../hooks/Tournaments/useTournamentView';

export default function LeaderboardScreen({ route }) {
  const { tournamentId } = route.params;
  const leaderboard = useTournamentView('leaderboard', tournamentId);
  return (
    <Awaiting title="Leaderboard" query={leaderboard}>
      {(board) => <BoardPage tournamentId={tournamentId} board={board} staleSince={leaderboard.staleSince} />}
    </Awaiting>
  );
}
