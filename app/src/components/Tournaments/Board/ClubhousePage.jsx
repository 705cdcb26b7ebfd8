import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Page } from '../../Common';
import Awaiting from '../Awaiting';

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

export default function ClubhousePage({ query, as: Board, ...props }) {
  useScreenAwake();
  return (
    <Awaiting title="Clubhouse screen" query={query}>
      {(board) => (
        <Page dark wide closes scroll={false}>
          <Board {...props} board={board} updatedAt={query.dataUpdatedAt} isStale={query.staleSince !== null} />
        </Page>
      )}
    </Awaiting>
  );
}
