import useSession from '../../hooks/Account/useSession';
import { useFriends } from '../../hooks/Circle/useFriends';
import { Avatar } from '../Common';

/** A card holds only names, so the photo comes from the golfer's own profile or their list of friends. */
export default function PlayerAvatar({ player }) {
  const { user } = useSession();
  const { friends } = useFriends();
  const golfer = [user, ...friends].find(({ id }) => id === player.userId);
  return <Avatar name={player.name} uri={golfer?.avatarUrl} />;
}
