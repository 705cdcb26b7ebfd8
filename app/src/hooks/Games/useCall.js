import { haptics } from '../../helpers/Device/touch.helper';
import { useRoundAction } from '../Scoring/useKeptRounds';

/** `await makeCall({ gameId, number, call, cleared?, replaces? })` is true once the call is stored on the phone. */
export default function useCall(roundId) {
  const attempt = useRoundAction(roundId);
  return async function makeCall(call) {
    const isStored = await attempt({ type: 'call', ...call });
    if (isStored) haptics.save();
    return isStored;
  };
}
