import { takesPart } from '@golf-community/rules/round/roundRights';
import { memo } from 'react';
import { Empty, Page, QueryState, Skeleton } from '../../components/Common';
import HolePage from '../../components/Scoring/Hole/HolePage';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import useSession from '../../hooks/Account/useSession';
import { useKeptCard, useRound } from '../../hooks/Scoring/useKeptRounds';
import { useIsScoringStateLoaded, useScoringStateField } from '../../hooks/Scoring/useScoringState';
import { useFollowFlight } from '../../hooks/Tournaments/useFlights';
import HoleProvider from '../../providers/HoleProvider';

/** Reads the Card apart from the screen, so that a save does not wait for the screen's queries to be drawn again. */
const OpenHole = memo(function OpenHole({ roundId }) {
  const card = useKeptCard(roundId);
  // Read beside the Card, so that a save's scores and the next hole are drawn together.
  const lastSave = useScoringStateField(roundId, 'lastSave');
  if (!card) return null;
  return (
    <HoleProvider card={card} lastSave={lastSave}>
      <HolePage roundId={roundId} title={card.courseName} />
    </HoleProvider>
  );
});

export default function HoleEntryScreen({ route, navigation }) {
  const { roundId } = route.params;
  const round = useRound(roundId);
  useFollowFlight(roundId, round);
  const isLoaded = useIsScoringStateLoaded();
  const { user } = useSession();
  const isPlaying = round.data && takesPart(round.data, user.id);
  const watch = { label: 'Watch it live', onPress: () => navigation.replace(ROUTES.LIVE_ROUND, { roundId }) };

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
