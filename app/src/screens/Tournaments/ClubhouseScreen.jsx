import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Page } from '../../components/Common';
import Awaiting from '../../components/Tournaments/Awaiting';
import BigBoard from '../../components/Tournaments/Board/BigBoard';
import { useTournamentView } from '../../hooks/Tournaments/useTournaments';

/** Stops the display from sleeping. A browser may refuse, and the screen still works then. */
function useScreenAwake() {
  useEffect(() => {
    const awake = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void awake.then((isAwake) => isAwake && deactivateKeepAwake());
  }, []);
}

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
