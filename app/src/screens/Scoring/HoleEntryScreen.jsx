import { takesPart } from '@golf-community/rules/round/roundRights';
import { Empty, Page, QueryState, Skeleton } from '../../components/Common';
import OpenHole from '../../components/Scoring/Hole/OpenHole';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import useSession from '../../hooks/Account/useSession';
import useRound from '../../hooks/Scoring/useRound';
import { useIsPencilLoaded } from '../../hooks/Scoring/useScoringState';
import useFollowFlight from '../../hooks/Tournaments/useFollowFlight';

export default function HoleEntryScreen({ route, navigation }) {
  const { roundId } = route.params;
  const round = useRound(roundId);
  useFollowFlight(roundId, round);
  const isLoaded = useIsPencilLoaded();
  const { user } = useSession();
  const isPlaying = round.data && takesPart(round.data, user.id);
  const watch = { label: 'Watch it live', onPress: () => navigation.replace('LiveRound', { roundId }) };

  if (isPlaying && isLoaded) return <OpenHole key={roundId} roundId={roundId} />;
  return (
    <Page title="Score">
      <UnsentNotice roundId={roundId} />
      <QueryState query={round}>
        {() => (isPlaying ? <Skeleton /> : <Empty icon="eye-outline" title="You’re not on this card" action={watch} />)}
      </QueryState>
    </Page>
  );
}
