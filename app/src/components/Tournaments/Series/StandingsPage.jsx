import { CUT } from '@golf-community/rules/series/total';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { formatClock } from '../../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { boardRule, currentSessions, figureText, outcomeText } from '../../../helpers/Tournaments/series.helper';
import boardStyles from '../../../styles/Tournaments/leaderboard.styles';
import styles from '../../../styles/Tournaments/series.styles';
import { Empty, Notice, Page, Panel, Segments, Text } from '../../Common';
import CupMatches from './CupMatches';
import MemberResultsSheet from './MemberResultsSheet';
import SeriesHeading from './SeriesHeading';
import StandingRow, { StandingHeadings, useStandingColumns } from './StandingRow';

const CUP_VIEWS = ['Matches', 'Players'].map((label) => ({ value: label, label }));

function PlayerTable({ board, ownId }) {
  const columns = useStandingColumns(board);
  const [openId, setOpenId] = useState(null);
  const firstCut = board.rows.find(({ position }) => position === CUT);
  if (board.rows.length === 0) {
    return <Empty icon="trophy-outline" title="Nobody here yet" message="Players appear as they are added." />;
  }
  const row = ({ item }) => (
    <>
      {item === firstCut && (
        <Text variant="tag" tone="second" centred style={styles.cutLine}>
          {`${counted(board.cut.madeBy, 'player')} made the cut at ${figureText(board, board.cut.line)}`}
        </Text>
      )}
      <StandingRow {...{ board, columns }} row={item} isOwn={item.memberId === ownId} onPress={setOpenId} />
    </>
  );
  return (
    <>
      <StandingHeadings columns={columns} />
      <FlatList
        data={board.rows}
        style={boardStyles.list}
        initialNumToRender={16}
        keyExtractor={({ memberId }) => memberId}
        renderItem={row}
        ListFooterComponent={
          <Text variant="small" tone="third" style={boardStyles.footnote}>
            {`${dotted([outcomeText(board), board.teams ? 'Won–lost–halved' : boardRule(board)])}. Tap a player for every result.`}
          </Text>
        }
      />
      <MemberResultsSheet board={board} memberId={openId} onClose={() => setOpenId(null)} />
    </>
  );
}

/** A series' whole board. A cup opens on its matches, with the current session first. */
export default function StandingsPage({ board, staleSince, ownId, ...page }) {
  const [view, setView] = useState(board.teams ? 'Matches' : 'Players');
  const pinned = (board.teams || staleSince) && (
    <>
      {staleSince ? <Notice tint="warning" message={`Standings as of ${formatClock(staleSince)}`} /> : null}
      {board.teams ? <Segments label="Show" options={CUP_VIEWS} value={view} onChange={setView} /> : null}
    </>
  );
  return (
    <Page
      title={board.finished ? 'Final standings' : 'Standings'}
      subtitle={board.name}
      scroll={view === 'Matches'}
      pinned={pinned}
      {...page}
    >
      {view === 'Matches' ? (
        <>
          <Panel dark>
            <SeriesHeading board={board} />
          </Panel>
          <CupMatches
            board={board}
            sessions={[...new Set([...(board.finished ? [] : currentSessions(board)), ...board.rounds])]}
          />
        </>
      ) : (
        <PlayerTable board={board} ownId={ownId} />
      )}
    </Page>
  );
}
