import { useOfflineNote } from '../../hooks/Scoring/useOutbox';
import { Page } from '../Common';

/** A page whose offline banner counts the holes waiting. */
export default function RoundPage(props) {
  return <Page offlineNote={useOfflineNote()} {...props} />;
}
