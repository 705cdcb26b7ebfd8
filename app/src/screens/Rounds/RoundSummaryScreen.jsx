import { lineOf, takesPart } from '@golf-community/rules/roundRights';
import { QueryState } from '../../components/Common';
import OpenQuestions from '../../components/Play/OpenQuestions';
import RoundPage from '../../components/Play/RoundPage';
import UnsentNotice from '../../components/Play/UnsentNotice';
import HandicapStatus from '../../components/Rounds/HandicapStatus';
import RoundReport from '../../components/Rounds/RoundReport';
import RoundUpkeep from '../../components/Rounds/RoundUpkeep';
import SummaryButtons from '../../components/Rounds/SummaryButtons';
import useFollowFlight from '../../hooks/useFollowFlight';
import useRound from '../../hooks/useRound';
import useSession from '../../hooks/useSession';

function PlayersSummary({ card }) {
  const line = lineOf(card, useSession().user.id);
  return (
    <>
      <RoundReport card={card}>
        <UnsentNotice roundId={card.id} />
        <OpenQuestions card={card} />
        {line?.finished ? <HandicapStatus card={card} line={line} /> : null}
      </RoundReport>
      <RoundUpkeep card={card} />
    </>
  );
}

export default function RoundSummaryScreen({ route }) {
  const { roundId } = route.params;
  const round = useRound(roundId);
  useFollowFlight(roundId, round);
  const { user } = useSession();
  const isPlayer = Boolean(round.data) && takesPart(round.data, user.id);
  return (
    <RoundPage title="Round summary" footer={isPlayer && <SummaryButtons card={round.data} />}>
      <QueryState query={round}>
        {(card) => (isPlayer ? <PlayersSummary card={card} /> : <RoundReport card={card} />)}
      </QueryState>
    </RoundPage>
  );
}
