import { counted } from '../helpers/cardText.helper';
import useOutbox from './useOutbox';

/** What the offline banner adds on a scoring screen. */
export default function useOfflineNote() {
  const { waitingHoles } = useOutbox();
  return waitingHoles === 0 ? 'Scores are kept on this phone' : `${counted(waitingHoles, 'hole')} waiting to send`;
}
