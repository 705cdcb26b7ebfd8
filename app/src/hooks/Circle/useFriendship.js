import { useQueryClient } from '@tanstack/react-query';
import { confirm } from '../../helpers/Device/confirm.helper';
import { acceptFriendship, askToBeFriends, declineFriendship, endFriendship } from '../../services/Circle/friends.api';
import useAction from '../Common/useAction';

/** What can be done about one golfer, who has a `friendshipId` once either has asked. */
export default function useFriendship({ id, displayName, friendshipId }) {
  const queryClient = useQueryClient();
  // A friendship decides which rounds and posts can be seen, so everything is fetched again.
  const { mutate, isPending } = useAction({
    mutationFn: (send) => send(),
    onSuccess: () => queryClient.invalidateQueries(),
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
