import { showToast } from '../../helpers/Common/toast.helper';
import useScorekeeper from './useScorekeeper';

/** `await attempt(action)` is true once the action is stored. A rule that it breaks is shown as a toast. */
export default function useRoundAction(roundId) {
  const keeper = useScorekeeper();
  return async function attempt(action) {
    try {
      await keeper.act(roundId, action);
      return true;
    } catch (error) {
      showToast(error.message);
      return false;
    }
  };
}
