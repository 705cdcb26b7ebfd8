import { useMemo } from 'react';
import { sortOutbox } from '../../helpers/Scoring/outbox.helper';
import useScorekeeper from './useScorekeeper';
import useStoreInView from './useStoreInView';

/** What this phone has yet to send: `entries`, split into `waiting` and `parked`. */
export default function useOutbox() {
  const { outbox } = useScorekeeper();
  const entries = useStoreInView(outbox.entries.subscribe, outbox.entries.get);
  return useMemo(() => {
    const { waiting, parked } = sortOutbox(entries);
    return {
      entries,
      waiting,
      parked,
      retry: outbox.retry,
      discard: outbox.discard,
      handOver: outbox.handOver,
    };
  }, [entries, outbox]);
}
