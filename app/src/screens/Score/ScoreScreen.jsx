import ConfirmAddressNotice from '../../components/Account/ConfirmAddressNotice';
import { Failure, ListRow, RowGroup, Section, Skeleton, TabPage } from '../../components/Common';
import UnsentNotice from '../../components/Play/UnsentNotice';
import HistoryCard from '../../components/Rounds/HistoryCard';
import PlayAgainRow from '../../components/Score/PlayAgainRow';
import PlayingNow from '../../components/Score/PlayingNow';
import ResumeCard from '../../components/Score/ResumeCard';
import Shortcuts from '../../components/Score/Shortcuts';
import StartCard from '../../components/Score/StartCard';
import { roundToResume } from '../../helpers/roundHistory.helper';
import useOfflineNote from '../../hooks/useOfflineNote';
import usePlayingNow from '../../hooks/usePlayingNow';
import useRefreshOnReturn from '../../hooks/useRefreshOnReturn';
import useRoundHistory from '../../hooks/useRoundHistory';

const RECENT_ROUNDS = 3;

export default function ScoreScreen({ navigation }) {
  const history = useRoundHistory();
  const playingNow = usePlayingNow();
  useRefreshOnReturn(history);

  const inPlay = roundToResume(history.items);
  const others = history.items.filter((round) => round !== inPlay);
  const lastPlayed = others.find((round) => round.mode !== 'tournament');
  const refetch = () => Promise.all([history.refetch(), playingNow.refetch()]).then(([outcome]) => outcome);

  return (
    <TabPage title="Score" refresh={{ refetch }} offlineNote={useOfflineNote()}>
      <UnsentNotice />
      {inPlay ? <ResumeCard round={inPlay} /> : <StartCard isFirst={history.isSuccess && others.length === 0} />}
      {inPlay || lastPlayed ? (
        <RowGroup>
          {inPlay && <ListRow icon="plus" title="New round" onPress={() => navigation.navigate('NewRound')} />}
          {lastPlayed && <PlayAgainRow round={lastPlayed} />}
        </RowGroup>
      ) : null}
      <ConfirmAddressNotice />
      <PlayingNow query={playingNow} />
      {others.length > 0 && (
        <Section
          title="Recent rounds"
          action={{ label: 'All rounds', onPress: () => navigation.navigate('RoundHistory') }}
        >
          {others.slice(0, RECENT_ROUNDS).map((round) => (
            <HistoryCard key={round.id} round={round} />
          ))}
        </Section>
      )}
      {history.isLoadingError && others.length === 0 && <Failure error={history.error} onRetry={history.refetch} />}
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
