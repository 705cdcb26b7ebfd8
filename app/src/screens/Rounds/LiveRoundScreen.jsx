import { Page, QueryState } from '../../components/Common';
import LiveStatus from '../../components/Rounds/Summary/LiveStatus';
import RoundReport from '../../components/Rounds/Summary/RoundReport';
import useLiveCard from '../../hooks/Rounds/useLiveCard';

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
