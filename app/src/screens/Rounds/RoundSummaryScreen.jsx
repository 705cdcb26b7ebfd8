import { lineOf, takesPart } from '@golf-community/rules/round/roundRights';
import { memo } from 'react';
import { QueryState } from '../../components/Common';
import AskForStars from '../../components/Courses/Reviews/AskForStars';
import Settlement from '../../components/Games/Settlement';
import HandicapStatus from '../../components/Rounds/Summary/HandicapStatus';
import RoundReport from '../../components/Rounds/Summary/RoundReport';
import SummaryActions from '../../components/Rounds/Summary/SummaryActions';
import SummaryButtons from '../../components/Rounds/Summary/SummaryButtons';
import OpenQuestions from '../../components/Scoring/OpenQuestions';
import RoundPage from '../../components/Scoring/RoundPage';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import useSession from '../../hooks/Account/useSession';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useFollowFlight } from '../../hooks/Tournaments/useFlights';

const PlayersSummary = memo(function PlayersSummary({ card }) {
  const line = lineOf(card, useSession().user.id);
  const afterGames = (
    <>
      <Settlement card={card} />
      {line?.finished && line.thru > 0 && card.courseId ? <AskForStars card={card} /> : null}
    </>
  );
  return (
    <>
      <RoundReport card={card} afterGames={afterGames}>
        <UnsentNotice roundId={card.id} />
        <OpenQuestions card={card} />
        {line?.finished ? <HandicapStatus card={card} line={line} /> : null}
      </RoundReport>
      <SummaryActions card={card} />
    </>
  );
});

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
