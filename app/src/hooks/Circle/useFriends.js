import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { confirm } from '../../helpers/Device/confirm.helper';
import {
  acceptFriendship,
  askToBeFriends,
  declineFriendship,
  endFriendship,
  fetchFriendships,
  fetchGolfer,
  findGolfers,
} from '../../services/Circle/friends.api';
import useAction, { EVERY_QUERY } from '../Common/useAction';
import useDebounced from '../Common/useDebounced';
import { usePagedQuery } from '../Common/usePagedQuery';

export const FRIEND_KEYS = {
  all: ['friendships'],
  search: (name) => ['golfers', name],
  profile: (golferId) => ['golfer', golferId],
};

function golferOf({ id, golfer, handicapIndex, playingIndex, status, fromId }) {
  const request = fromId === golfer.id ? 'received' : 'sent';
  return {
    ...golfer,
    handicapIndex,
    playingIndex,
    friendshipId: id,
    relation: status === 'accepted' ? 'friend' : request,
  };
}

/** A query with `friends`, and the golfers whose requests were `received` or `sent`, each by name. */
export function useFriends() {
  const query = useQuery({ queryKey: FRIEND_KEYS.all, queryFn: fetchFriendships });
  const lists = useMemo(() => {
    const everyone = query.data?.items.map(golferOf) ?? [];
    const those = (relation) => everyone.filter((golfer) => golfer.relation === relation);
    return { everyone, friends: those('friend'), received: those('received'), sent: those('sent') };
  }, [query.data]);
  return { ...query, ...lists };
}

export function useGolferSearch(text) {
  const name = useDebounced(text.trim());
  return usePagedQuery({
    queryKey: FRIEND_KEYS.search(name),
    fetchPage: () => findGolfers(name),
    enabled: name !== '',
    meta: { persist: false },
  });
}

export const useGolfer = (golferId) =>
  useQuery({ queryKey: FRIEND_KEYS.profile(golferId), queryFn: () => fetchGolfer(golferId), staleTime: 0 });

/** What can be done about one golfer, who has a `friendshipId` once either has asked. */
export function useFriendship({ id, displayName, friendshipId }) {
  // A friendship decides which rounds and posts can be seen, so everything is fetched again.
  const { mutate, isPending } = useAction({
    mutationFn: (send) => send(),
    invalidates: [EVERY_QUERY],
  });
  const end = () => mutate(() => endFriendship(friendshipId));

  async function remove() {
    const sure = await confirm({
      title: `Remove ${displayName}?`,
      message: 'You will stop seeing each other’s rounds and posts. Cards that you played together stay.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (sure) end();
  }

  return {
    isPending,
    ask: () => mutate(() => askToBeFriends(id)),
    accept: () => mutate(() => acceptFriendship(friendshipId)),
    decline: () => mutate(() => declineFriendship(friendshipId)),
    takeBack: end,
    remove,
  };
}
