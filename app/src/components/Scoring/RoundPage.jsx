import { useSendingNotes } from '../../hooks/Scoring/useOutbox';
import { Page } from '../Common';

/** A page that counts the holes waiting, with no signal or a failing server. */
export default function RoundPage(props) {
  return <Page {...useSendingNotes()} {...props} />;
}
