import { takesPart } from '@golf-community/rules/round/roundRights';
import { Empty, Page, QueryState, Skeleton } from '../../components/Common';
import HolePage from '../../components/Scoring/Hole/HolePage';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import useSession from '../../hooks/Account/useSession';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useIsScoringStateLoaded } from '../../hooks/Scoring/useScoringState';
import { useFollowFlight } from '../../hooks/Tournaments/useFlights';
import HoleProvider from '../../providers/HoleProvider';

export default function HoleEntryScreen({ route, navigation }) {
  const { roundId } = route.params;
  const round = useRound(roundId);
  useFollowFlight(roundId, round);
  const isLoaded = useIsScoringStateLoaded();
  const { user } = useSession();
  const isPlaying = round.data && takesPart(round.data, user.id);
  const watch = { label: 'Watch it live', onPress: () => navigation.replace(ROUTES.LIVE_ROUND, { roundId }) };

  if (isPlaying && isLoaded) {
    return (
      <HoleProvider key={roundId} card={round.data}>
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
