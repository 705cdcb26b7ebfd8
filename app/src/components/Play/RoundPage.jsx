import useOfflineNote from '../../hooks/useOfflineNote';
import { Page } from '../Common';

/** A page whose offline banner counts the holes waiting. Only it is drawn again as the outbox drains. */
export default function RoundPage(props) {
  return <Page offlineNote={useOfflineNote()} {...props} />;
}
