import { QueryState } from '../../components/Common';
import RoundPage from '../../components/Play/RoundPage';
import WholeCard from '../../components/Play/WholeCard';
import useRound from '../../hooks/useRound';

export default function FullCardScreen({ route }) {
  const round = useRound(route.params.roundId);
  return (
    <RoundPage title="Full card" subtitle={round.data?.courseName}>
      <QueryState query={round}>{(card) => <WholeCard card={card} />}</QueryState>
    </RoundPage>
  );
}
