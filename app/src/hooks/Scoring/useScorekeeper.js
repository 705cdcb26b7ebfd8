import { scorekeeperFor } from '../../services/Scoring/accountScorekeeper.service';
import useSession from '../Account/useSession';

/** A guest's is always empty. */
export default function useScorekeeper() {
  return scorekeeperFor(useSession().user?.id ?? 'guest');
}
