import { useNotificationToasts } from '../hooks/Account/useInbox';
import useBackToTheHole from '../hooks/Scoring/useBackToTheHole';
import { useOutboxSync } from '../hooks/Scoring/useOutbox';
import useReadyForNoSignal from '../hooks/Scoring/useReadyForNoSignal';

/** What runs while a golfer is signed in, whatever screen they are on. */
export default function BackgroundWork() {
  useNotificationToasts();
  useOutboxSync();
  useBackToTheHole();
  useReadyForNoSignal();
  return null;
}
