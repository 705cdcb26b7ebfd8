import { takesPart } from '@golf-community/rules/roundRights';
import { Empty, Page, QueryState, Skeleton } from '../../components/Common';
import HolePage from '../../components/Play/HolePage';
import UnsentNotice from '../../components/Play/UnsentNotice';
import useFollowFlight from '../../hooks/useFollowFlight';
import { useIsPencilLoaded, usePencilled } from '../../hooks/usePencil';
import useRound from '../../hooks/useRound';
import useSession from '../../hooks/useSession';
import HoleProvider from '../../providers/HoleProvider';

export default function HoleEntryScreen({ route, navigation }) {
  const { roundId } = route.params;
  const round = useRound(roundId);
  useFollowFlight(roundId, round);
  const isLoaded = useIsPencilLoaded();
  // Read here, beside the Card, so that a save's scores and the next hole are drawn together.
  const lastSave = usePencilled(roundId, 'lastSave');
  const { user } = useSession();
  const isPlaying = round.data && takesPart(round.data, user.id);
  const watch = { label: 'Watch it live', onPress: () => navigation.replace('LiveRound', { roundId }) };

  if (isPlaying && isLoaded) {
    return (
      <HoleProvider key={roundId} card={round.data} lastSave={lastSave}>
        <HolePage roundId={roundId} title={round.data.courseName} />
      </HoleProvider>
    );
  }
  return (
    <Page title="Score">
      <UnsentNotice roundId={roundId} />
      <QueryState query={round}>
        {() => (isPlaying ? <Skeleton /> : <Empty icon="eye-outline" title="You’re not on this card" action={watch} />)}
      </QueryState>
    </Page>
  );
}
