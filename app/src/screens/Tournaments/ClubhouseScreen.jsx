import { Page } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import BigBoard from '../../components/Tournaments/Board/BigBoard';
import useScreenAwake from '../../hooks/Common/useScreenAwake';
import useTournamentView from '../../hooks/Tournaments/useTournamentView';

export default function ClubhouseScreen({ route }) {
  const { tournamentId, net = false, division = null } = route.params;
  const leaderboard = useTournamentView('leaderboard', tournamentId);
  useScreenAwake();
  return (
    <Awaiting title="Clubhouse screen" query={leaderboard}>
      {(board) => (
        <Page dark wide closes scroll={false}>
          <BigBoard
            board={board}
            view={{ net, division }}
            updatedAt={leaderboard.dataUpdatedAt}
            isStale={leaderboard.staleSince !== null}
          />
        </Page>
      )}
    </Awaiting>
  );
}
