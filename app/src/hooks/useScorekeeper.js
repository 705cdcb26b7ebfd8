import { scorekeeperFor } from '../services/accountScorekeeper.service';
import useSession from './useSession';

/** A guest's is always empty. */
export default function useScorekeeper() {
  return scorekeeperFor(useSession().user?.id ?? 'guest');
}
