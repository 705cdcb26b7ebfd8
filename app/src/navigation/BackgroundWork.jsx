import useBackToTheHole from '../hooks/useBackToTheHole';
import useNotificationToasts from '../hooks/useNotificationToasts';
import useOutboxSync from '../hooks/useOutboxSync';
import useReadyForNoSignal from '../hooks/useReadyForNoSignal';

/** What runs while a golfer is signed in, whatever screen they are on. */
export default function BackgroundWork() {
  useNotificationToasts();
  useOutboxSync();
  useBackToTheHole();
  useReadyForNoSignal();
  return null;
}
