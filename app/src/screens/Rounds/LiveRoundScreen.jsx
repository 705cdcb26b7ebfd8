import { Page, QueryState } from '../../components/Common';
import LiveStatus from '../../components/Rounds/LiveStatus';
import RoundReport from '../../components/Rounds/RoundReport';
import useLiveCard from '../../hooks/useLiveCard';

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
