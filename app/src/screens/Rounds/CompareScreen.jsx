import { Page, QueryState } from '../../components/Common';
import Comparison from '../../components/Rounds/Summary/Comparison';
import { useRound } from '../../hooks/Scoring/useKeptRounds';

export default function CompareScreen({ route }) {
  const { roundId, playerId } = route.params;
  const round = useRound(roundId);
  return (
    <Page title="Compare">
      <QueryState query={round}>{(card) => <Comparison card={card} playerId={playerId} />}</QueryState>
    </Page>
  );
}
