import { counted } from '../../helpers/Scoring/cardText.helper';
import { countHoles, sortOutbox } from '../../helpers/Scoring/outbox.helper';
import useOnline from '../Common/useOnline';
import useScorekeeper from './useScorekeeper';
import useStoreInView from './useStoreInView';

/** What the offline banner adds on a scoring screen. With a signal it never changes, so a save redraws no frame. */
export default function useOfflineNote() {
  const { entries } = useScorekeeper().outbox;
  const online = useOnline();
  const holes = useStoreInView(entries.subscribe, () => (online ? 0 : countHoles(sortOutbox(entries.get()).waiting)));
  return holes === 0 ? 'Scores are kept on this phone' : `${counted(holes, 'hole')} waiting to send`;
}
