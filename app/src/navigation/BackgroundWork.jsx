import { useNotificationToasts } from '../hooks/Account/useInbox';
import { useInheritedPassesOpened } from '../hooks/Account/usePasses';
import useSession from '../hooks/Account/useSession';
import { useFormerFriendsForgotten } from '../hooks/Rounds/useTypedHandicaps';
import useBackToTheHole from '../hooks/Scoring/useBackToTheHole';
import { useOutboxSync } from '../hooks/Scoring/useOutbox';
import VisitorProvider from '../providers/VisitorProvider';
import ReadyForNoSignal from './ReadyForNoSignal';

/** What runs while a golfer is signed in, whatever screen they are on. */
function SignedInWork() {
  useNotificationToasts();
  useOutboxSync();
  useBackToTheHole();
  useFormerFriendsForgotten();
  useInheritedPassesOpened();
  return <ReadyForNoSignal />;
}

function VisitorsWork() {
  useOutboxSync();
  useBackToTheHole();
  return null;
}

export default function BackgroundWork() {
  const { user } = useSession();
  if (user) return <SignedInWork key={user.id} />;
  return (
    <VisitorProvider>
      <VisitorsWork />
    </VisitorProvider>
  );
}
