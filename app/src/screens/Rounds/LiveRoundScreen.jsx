import { Badge, Notice, Page, QueryState } from '../../components/Common';
import RoundReport from '../../components/Rounds/Summary/RoundReport';
import { formatClock } from '../../helpers/Common/calendar.helper';
import { isLongOver } from '../../helpers/Rounds/roundHistory.helper';
import { useLiveCard } from '../../hooks/Rounds/useRounds';

function LiveStatus({ card, staleSince }) {
  if (staleSince) {
    return <Notice tint="warning" message={`Not updating. These are the scores as of ${formatClock(staleSince)}.`} />;
  }
  if (card.status !== 'in_progress') return <Badge label="Finished" icon="flag-checkered" />;
  if (isLongOver(card)) return <Badge label="Not finished" />;
  return <Badge label="Live" tint="good" icon="access-point" />;
}

export default function LiveRoundScreen({ route }) {
  const live = useLiveCard(route.params.roundId);
  return (
    <Page title="Live scorecard" refresh={live}>
      <QueryState query={live}>
        {(card) => (
          <>
            <LiveStatus card={card} staleSince={live.staleSince} />
            <RoundReport card={card} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
