import { useNavigation } from '@react-navigation/native';
import ConfirmAddressNotice from '../../components/Account/ConfirmAddressNotice';
import RecentLinks from '../../components/Account/Passes/RecentLinks';
import { Button, Failure, ListRow, RowGroup, Section, Skeleton, TabPage } from '../../components/Common';
import FriendsRoundRow from '../../components/Rounds/FriendsRoundRow';
import HistoryPanel from '../../components/Rounds/HistoryPanel';
import ResumePanel from '../../components/Rounds/Home/ResumePanel';
import Shortcuts from '../../components/Rounds/Home/Shortcuts';
import StartPanel from '../../components/Rounds/Home/StartPanel';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { ROUTES } from '../../constants/routes.constants';
import { dotted, namesText } from '../../helpers/Common/wording.helper';
import { roundCutShort, roundToResume } from '../../helpers/Rounds/roundHistory.helper';
import { playersToRepeat } from '../../helpers/Rounds/roundPlan.helper';
import { formatOf } from '../../helpers/Rounds/roundText.helper';
import { shortName } from '../../helpers/Scoring/cardText.helper';
import useSession from '../../hooks/Account/useSession';
import useOnline from '../../hooks/Common/useOnline';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import { useWithPastScores } from '../../hooks/Handicap/usePastScores';
import { usePlayingNow, useRoundHistory } from '../../hooks/Rounds/useRounds';
import { useSendingNotes } from '../../hooks/Scoring/useOutbox';

const RECENT_ROUNDS = 3;

function PlayAgainRow({ round }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const { card } = round;
  const players = card ? playersToRepeat(card) : [];
  const others = players.filter(({ userId }) => userId !== user.id).map((player) => shortName(player, card));
  return (
    <ListRow
      icon="replay"
      tint="accent"
      title="Play again"
      subtitle={dotted([round.courseName, formatOf(round), others.length && `with ${namesText(others)}`])}
      onPress={() => navigation.navigate(ROUTES.NEW_ROUND, { repeatId: round.id })}
    />
  );
}

/** Draws nothing with no signal, when the list could only be out of date. */
function PlayingNow({ query }) {
  const online = useOnline();
  if (!online || query.items.length === 0) return null;
  return (
    <Section title="Playing now">
      <RowGroup>
        {query.items.map((round) => (
          <FriendsRoundRow key={round.id} round={round} />
        ))}
      </RowGroup>
      {query.hasNextPage ? (
        <Button kind="quiet" label="Show more" busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      ) : null}
    </Section>
  );
}

export default function ScoreScreen({ navigation }) {
  const history = useRoundHistory();
  const everything = useWithPastScores(history);
  const playingNow = usePlayingNow();
  useRefreshOnReturn(history);

  const inPlay = roundToResume(history.items);
  const cutShort = roundCutShort(history.items, useSession().user.id);
  const others = everything.items.filter((round) => round !== inPlay);
  const lastPlayed = others.find((round) => !round.pastScore && round.mode !== 'tournament');
  const refetch = () => Promise.all([everything.refetch(), playingNow.refetch()]).then(([outcome]) => outcome);

  return (
    <TabPage title="Score" refresh={{ refetch }} {...useSendingNotes()}>
      <UnsentNotice />
      {inPlay ? <ResumePanel round={inPlay} /> : <StartPanel isFirst={history.isSuccess && others.length === 0} />}
      {inPlay || cutShort || lastPlayed ? (
        <RowGroup>
          {cutShort && (
            <ListRow
              icon="play"
              tint="accent"
              title="Resume round"
              subtitle={`${cutShort.courseName} · Finished with holes left`}
              onPress={() => navigation.navigate(ROUTES.HOLE_ENTRY, { roundId: cutShort.id })}
            />
          )}
          {inPlay && <ListRow icon="plus" title="New round" onPress={() => navigation.navigate(ROUTES.NEW_ROUND)} />}
          {lastPlayed && <PlayAgainRow round={lastPlayed} />}
        </RowGroup>
      ) : null}
      <ConfirmAddressNotice />
      <RecentLinks />
      <PlayingNow query={playingNow} />
      {others.length > 0 && (
        <Section
          title="Recent rounds"
          action={{ label: 'All rounds', onPress: () => navigation.navigate(ROUTES.ROUND_HISTORY) }}
        >
          {others.slice(0, RECENT_ROUNDS).map((round) => (
            <HistoryPanel key={round.id} round={round} />
          ))}
        </Section>
      )}
      {history.isLoadingError && others.length === 0 && <Failure error={history.error} onRetry={history.refetch} />}
      {history.isLoading && history.isFetched && others.length === 0 && <Skeleton count={1} />}
      {/* The history decides where these go, so they wait for it and do not move under a thumb. */}
      {history.isSettled ? (
        <Section title="Your game">
          <Shortcuts />
        </Section>
      ) : (
        <Skeleton count={2} />
      )}
    </TabPage>
  );
}
