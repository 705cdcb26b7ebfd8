import { GAMES } from '@golf-community/rules/games/games';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { Empty, IconButton, Notice, Page, Stack, Text } from '../../components/Common';
import BoardRow, { BoardHeadings, useRowHeight } from '../../components/Games/BoardRow';
import Awaiting from '../../components/Tournaments/Awaiting';
import MatchBoard from '../../components/Tournaments/Board/MatchBoard';
import ViewChoice from '../../components/Tournaments/Board/ViewChoice';
import SideGameResults from '../../components/Tournaments/SideGames/SideGameResults';
import { ROUTES } from '../../constants/routes.constants';
import { WHOLE_FIELD } from '../../constants/tournaments.constants';
import { formatClock } from '../../helpers/Common/calendar.helper';
import { isOwnRow, pageOfRow } from '../../helpers/Tournaments/teams.helper';
import useSession from '../../hooks/Account/useSession';
import { useTournamentView } from '../../hooks/Tournaments/useTournaments';
import styles from '../../styles/Tournaments/leaderboard.styles';

function BoardPage({ tournamentId, board, staleSince }) {
  const navigation = useNavigation();
  const userId = useSession().user.id;
  const [view, setView] = useState(WHOLE_FIELD);
  const list = useRef(null);
  const height = useRowHeight();
  const { format, holeCount, divisionLimits } = board;
  const rows = useMemo(() => boardView(board, view), [board, view]);
  const ownRow = board.matches ? null : rows.find((row) => isOwnRow(row, userId));

  const open = useCallback((row) => navigation.navigate(...pageOfRow(tournamentId, row)), [navigation, tournamentId]);
  const showOwnRow = () => list.current.scrollToIndex({ index: rows.indexOf(ownRow), viewPosition: 0.5 });
  const openBigScreen = () =>
    navigation.navigate(ROUTES.BIG_SCREEN, { tournamentId, net: view.net, division: view.division ?? undefined });
  const hasHeader = GAMES[format].grossAndNet || divisionLimits.length > 0 || staleSince;

  const sideGames = <SideGameResults results={board.sideGames} isFinal={board.status === 'finished'} />;
  const table = (
    <>
      {rows.length > 0 && <BoardHeadings format={format} play={board.play} />}
      <FlatList
        ref={list}
        data={rows}
        style={styles.list}
        initialNumToRender={16}
        keyExtractor={(row) => row.entryId}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        renderItem={({ item }) => (
          <BoardRow row={item} {...{ format, holeCount }} isOwn={item === ownRow} onPress={open} />
        )}
        ListFooterComponent={
          <>
            {board.status === 'finished' && rows.length > 0 ? (
              <Text variant="small" tone="third" style={styles.footnote}>
                Ties go to countback. A card with holes missing takes no place.
              </Text>
            ) : null}
            {board.sideGames ? <Stack style={styles.footnote}>{sideGames}</Stack> : null}
          </>
        }
        ListEmptyComponent={
          <Empty icon="trophy-outline" title="Nobody here yet" message="Players appear as they are entered." />
        }
      />
    </>
  );

  return (
    <Page
      title={board.status === 'finished' ? 'Final leaderboard' : 'Leaderboard'}
      subtitle={board.name}
      scroll={Boolean(board.matches)}
      action={<IconButton icon="television" label="Clubhouse screen" onPress={openBigScreen} />}
      pinned={
        hasHeader && (
          <>
            {staleSince ? <Notice tint="warning" message={`Standings as of ${formatClock(staleSince)}`} /> : null}
            <ViewChoice event={board} value={view} onChange={setView} />
          </>
        )
      }
      footer={
        ownRow && (
          <BoardRow
            row={ownRow}
            {...{ format, holeCount }}
            isOwn
            purpose="Find my row"
            onPress={showOwnRow}
            style={styles.pinnedRow}
          />
        )
      }
    >
      {board.matches ? <MatchBoard tournamentId={tournamentId} board={board} /> : table}
      {board.matches ? sideGames : null}
    </Page>
  );
}

export default function LeaderboardScreen({ route }) {
  const { tournamentId } = route.params;
  const leaderboard = useTournamentView('leaderboard', tournamentId);
  return (
    <Awaiting title="Leaderboard" query={leaderboard}>
      {(board) => <BoardPage tournamentId={tournamentId} board={board} staleSince={leaderboard.staleSince} />}
    </Awaiting>
  );
}
