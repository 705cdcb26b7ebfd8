import { QueryState } from '../../components/Common';
import RoundPage from '../../components/Scoring/RoundPage';
import TeeCorrections from '../../components/Scoring/TeeCorrections';
import useRound from '../../hooks/Scoring/useRound';

export default function RoundTeeScreen({ route }) {
  const { roundId, teeSetId } = route.params;
  const round = useRound(roundId);
  return (
    <RoundPage title="Correct the card" subtitle={round.data?.courseName}>
      <QueryState query={round}>{(card) => <TeeCorrections card={card} teeSetId={teeSetId} />}</QueryState>
    </RoundPage>
  );
}
