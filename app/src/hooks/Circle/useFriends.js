import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { FRIEND_KEYS } from '../../constants/friends.constants';
import { fetchFriendships } from '../../services/Circle/friends.api';

function golferOf({ id, golfer, handicapIndex, status, fromId }) {
  const request = fromId === golfer.id ? 'received' : 'sent';
  return { ...golfer, handicapIndex, friendshipId: id, relation: status === 'accepted' ? 'friend' : request };
}

/** A query with `friends`, and the golfers whose requests were `received` or `sent`, each by name. */
export default function useFriends() {
  const query = useQuery({ queryKey: FRIEND_KEYS.all, queryFn: fetchFriendships });
  const lists = useMemo(() => {
    const everyone = query.data?.items.map(golferOf) ?? [];
    const those = (relation) => everyone.filter((golfer) => golfer.relation === relation);
    return { everyone, friends: those('friend'), received: those('received'), sent: those('sent') };
  }, [query.data]);
  return { ...query, ...lists };
}
