import ConfirmAddressNotice from '../../components/Account/ConfirmAddressNotice';
import { Failure, ListRow, RowGroup, Section, Skeleton, TabPage } from '../../components/Common';
import HistoryCard from '../../components/Rounds/HistoryPanel';
import PlayAgainRow from '../../components/Rounds/Home/PlayAgainRow';
import PlayingNow from '../../components/Rounds/Home/PlayingNow';
import ResumeCard from '../../components/Rounds/Home/ResumePanel';
import Shortcuts from '../../components/Rounds/Home/Shortcuts';
import StartCard from '../../components/Rounds/Home/StartPanel';
import UnsentNotice from '../../components/Scoring/UnsentNotice';
import { roundToResume } from '../../helpers/Rounds/roundHistory.helper';
import useRefreshOnReturn from '../../hooks/Common/useRefreshOnReturn';
import usePlayingNow from '../../hooks/Rounds/usePlayingNow';
import useRoundHistory from '../../hooks/Rounds/useRoundHistory';
import useOfflineNote from '../../hooks/Scoring/useOfflineNote';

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
