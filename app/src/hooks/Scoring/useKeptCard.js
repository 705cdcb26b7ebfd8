import useScorekeeper from './useScorekeeper';
import useStoreInView from './useStoreInView';

/** A round's Card as this phone has it, or null. `useRound` also keeps it fresh. */
export default function useKeptCard(roundId) {
  const keeper = useScorekeeper();
  return useStoreInView(keeper.subscribe, () => keeper.cardOf(roundId));
}
