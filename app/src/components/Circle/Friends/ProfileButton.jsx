import useSession from '../../../hooks/Account/useSession';
import useOpenGolfer from '../../../hooks/Circle/useOpenGolfer';
import { Button } from '../../Common';

/** For a player on a card or in an event, whose name already leads to their scores. Only accounts have profiles. */
export default function ProfileButton({ player: { userId, name } }) {
  const { user } = useSession();
  const openGolfer = useOpenGolfer();
  if (!userId || userId === user.id || user.isVisitor) return null;
  return <Button kind="quiet" icon="account-outline" label={`${name}’s profile`} onPress={() => openGolfer(userId)} />;
}
