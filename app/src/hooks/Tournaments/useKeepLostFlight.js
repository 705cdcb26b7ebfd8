import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showToast } from '../../helpers/Common/toast.helper';
import { keepLostFlight } from '../../services/Scoring/lostFlight.service';
import useSession from '../Account/useSession';
import useScorekeeper from '../Scoring/useScorekeeper';

/** `keep()` makes a round of the golfer's own from a flight that has gone, and opens it. It needs no signal. */
export default function useKeepLostFlight(roundId) {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const userId = useSession().user.id;
  const [isKeeping, setKeeping] = useState(false);

  async function keep() {
    setKeeping(true);
    try {
      navigation.popTo('HoleEntry', { roundId: (await keepLostFlight(keeper, roundId, userId)).id });
    } catch (error) {
      showToast(error.message);
      setKeeping(false);
    }
  }

  return { keep, isKeeping };
}
