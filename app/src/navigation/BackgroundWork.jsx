import { useNotificationToasts } from '../hooks/Account/useInbox';
import useSession from '../hooks/Account/useSession';
import { useFormerFriendsForgotten } from '../hooks/Rounds/useTypedHandicaps';
import useBackToTheHole from '../hooks/Scoring/useBackToTheHole';
import { useOutboxSync } from '../hooks/Scoring/useOutbox';
import useReadyForNoSignal from '../hooks/Scoring/useReadyForNoSignal';
import useLaterScreens from './useLaterScreens';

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
  // A browser fetches the rest of the app while it still has a signal.
  useLaterScreens();
  return user && <SignedInWork key={user.id} />;
}
