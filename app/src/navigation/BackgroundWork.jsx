import useNotificationToasts from '../hooks/Account/useNotificationToasts';
import useBackToTheHole from '../hooks/Scoring/useBackToTheHole';
import useOutboxSync from '../hooks/Scoring/useOutboxSync';
import useReadyForNoSignal from '../hooks/Scoring/useReadyForNoSignal';

/** What runs while a golfer is signed in, whatever screen they are on. */
export default function BackgroundWork() {
  useNotificationToasts();
  useOutboxSync();
  useBackToTheHole();
  useReadyForNoSignal();
  return null;
}
