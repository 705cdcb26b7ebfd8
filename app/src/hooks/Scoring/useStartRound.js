import useScorekeeper from './useScorekeeper';

/** `await startRound(body)` answers the Card once the round is stored on the phone, or throws the rule it breaks. */
export default function useStartRound() {
  return useScorekeeper().startRound;
}
