import { takesPart } from '@golf-community/rules/round/roundRights';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { sameItems } from '../../helpers/Common/store.helper';
import { showToast } from '../../helpers/Common/toast.helper';
import useSession from '../Account/useSession';
import useScorekeeper from './useScorekeeper';
import useStoreInView from './useStoreInView';

export const KEPT_ROUND_KEYS = {
  all: ['kept-round'],
  one: (roundId) => ['kept-round', roundId],
};

const POLL_MS = 5000;
const DELETED = { kind: 'refused', status: 404, message: 'This round has been deleted.', isFinal: true };

const newestFirst = (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt);

/** The golfer's own Cards on this phone, newest first, unsent ones included. */
export function useKeptRounds() {
  const keeper = useScorekeeper();
  const userId = useSession().user?.id;
  const last = useRef();
  return useStoreInView(keeper.subscribe, () => {
    const cards = keeper.cards().filter((card) => takesPart(card, userId));
    const now = { cards: cards.sort(newestFirst), isLoaded: keeper.isLoaded() };
    if (now.isLoaded !== last.current?.isLoaded || !sameItems(now.cards, last.current.cards)) last.current = now;
    return last.current;
  });
}

/** Reads like a query whose `data` is the Card, but never waits on the network for a round that is on the phone. */
export function useRound(roundId) {
  const keeper = useScorekeeper();
  const isFocused = useIsFocused();
  const card = useStoreInView(keeper.subscribe, () => keeper.cardOf(roundId));
  const isLoaded = useSyncExternalStore(keeper.subscribe, keeper.isLoaded);

  const poll = useQuery({
    queryKey: KEPT_ROUND_KEYS.one(roundId),
    queryFn: () => keeper.refresh(roundId).then(() => true),
    refetchInterval: isFocused && POLL_MS,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });

  const wasDeletedHere = isLoaded && poll.isSuccess;
  const error = card ? null : (poll.error ?? (wasDeletedHere ? DELETED : null));
  return {
    data: card ?? undefined,
    error,
    isError: error !== null,
    isPaused: !card && isLoaded && poll.isPaused,
    refetch: poll.refetch,
  };
}

/** `await startRound(body)` answers the Card once the round is stored on the phone, or throws the rule it breaks. */
export function useStartRound() {
  return useScorekeeper().startRound;
}

/** `await attempt(action)` is true once the action is stored. A rule that it breaks is shown as a toast. */
export function useRoundAction(roundId) {
  const keeper = useScorekeeper();
  return async function attempt(action) {
    try {
      await keeper.act(roundId, action);
      return true;
    } catch (error) {
      showToast(error.message);
      return false;
    }
  };
}
