import { QueryState } from '../../components/Common';
import WholeCard from '../../components/Scoring/Card/WholeCard';
import RoundPage from '../../components/Scoring/RoundPage';
import useRound from '../../hooks/Scoring/useRound';

export default function FullCardScreen({ route }) {
  const round = useRound(route.params.roundId);
  return (
    <RoundPage title="Full card" subtitle={round.data?.courseName}>
      <QueryState query={round}>{(card) => <WholeCard card={card} />}</QueryState>
    </RoundPage>
  );
}
