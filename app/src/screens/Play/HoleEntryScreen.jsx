import { takesPart } from '@golf-community/rules/roundRights';
import { Empty, Page, QueryState, Skeleton } from '../../components/Common';
import OpenHole from '../../components/Play/OpenHole';
import UnsentNotice from '../../components/Play/UnsentNotice';
import useFollowFlight from '../../hooks/useFollowFlight';
import { useIsPencilLoaded } from '../../hooks/usePencil';
import useRound from '../../hooks/useRound';
import useSession from '../../hooks/useSession';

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
