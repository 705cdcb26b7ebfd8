import { takesPart } from '@golf-community/rules/round/roundRights';
import EndedPass from '../../components/Account/Passes/EndedPass';
import { Empty, Page, QueryState, Skeleton } from '../../components/Common';
import HolePage from '../../components/Scoring/Hole/HolePage';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import { useHeldPasses } from '../../hooks/Account/usePasses';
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
  const hadPass = useHeldPasses().some((pass) => pass.roundId === roundId);
  const watch = { label: 'Watch it live', onPress: () => navigation.replace(ROUTES.LIVE_ROUND, { roundId }) };

  if (isPlaying && isLoaded) {
    return (
      <HoleProvider key={roundId} card={round.data}>
        <HolePage roundId={roundId} title={round.data.courseName} />
      </HoleProvider>
    );
  }
  if (hadPass && !isPlaying && (round.data || round.error?.status === 404)) {
    return (
      <Page title="Score">
        <EndedPass />
      </Page>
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
