import { useNotificationToasts } from '../hooks/Account/useInbox';
import useSession from '../hooks/Account/useSession';
import { useFormerFriendsForgotten } from '../hooks/Rounds/useTypedHandicaps';
import useBackToTheHole from '../hooks/Scoring/useBackToTheHole';
import { useOutboxSync } from '../hooks/Scoring/useOutbox';
import useReadyForNoSignal from '../hooks/Scoring/useReadyForNoSignal';

/** What runs while a golfer is signed in, whatever screen they are on. */
function SignedInWork() {
  useNotificationToasts();
  useOutboxSync();
  useBackToTheHole();
  useReadyForNoSignal();
  useFormerFriendsForgotten();
  return null;
}

export default function BackgroundWork() {
  const { user } = useSession();
  return user && <SignedInWork key={user.id} />;
}
