import { eventFormatName } from '@golf-community/rules/tournaments/eventFormat';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { matchText } from '@golf-community/rules/tournaments/matches';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatClock } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { boardColumns, membersText } from '../../../helpers/Games/board.helper';
import { matchProgress, rivalRows, rivalsText } from '../../../helpers/Tournaments/teams.helper';
import { viewTitle } from '../../../helpers/Tournaments/tournament.helper';
import layout from '../../../styles/Common/layout.styles';
import bigScreenStyles from '../../../styles/Tournaments/bigScreen.styles';
import { Row, Text } from '../../Common';

const SECONDS_A_PAGE = 10;
const ROWS_IN_A_COLUMN = 10;
const COLUMN_UNITS = 84;

const LOOKS = {
  position: { style: 'position', tone: 'onDarkSecond' },
  name: { style: 'name', tone: 'onDark', note: membersText },
  thru: { style: 'figure', align: 'right', tone: 'onDarkSecond' },
  figure: { style: 'figure', align: 'right', tone: 'onDark' },
  score: { style: 'figure', align: 'right', tone: 'sky' },
};

/** The page to show, from 0, turning by itself and starting again after the last. */
function useTurningPage(pageCount) {
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTurns((count) => count + 1), SECONDS_A_PAGE * 1000);
    return () => clearInterval(timer);
  }, []);
  return turns % pageCount;
}

const rankedColumns = ({ format, holeCount, play }) =>
  boardColumns(format, holeCount, Boolean(play)).map((column) => ({ ...column, ...LOOKS[column.kind] }));

/** A side that is ahead is lit, and the standing points at it. */
function matchColumns(board) {
  const side = (at, letter, align) => ({
    kind: 'name',
    style: 'name',
    align,
    heading: rivalRows(board)?.[at].name,
    text: ({ sides }) => sides[at].name,
    toneOf: ({ leader }) => (leader === letter ? 'sky' : 'onDark'),
  });
  const text = (pairing) =>
    `${pairing.leader === 'A' ? '‹ ' : ''}${matchText(pairing, board.holeCount)}${pairing.leader === 'B' ? ' ›' : ''}`;
  const standing = { style: 'standing', align: 'centred', tone: 'onDark', text, note: matchProgress };
  return [side(0, 'A', 'right'), standing, side(1, 'B')];
}

function Cell({ row, column: { kind, text, note, style, align, tone, toneOf }, styles }) {
  const line = { numberOfLines: 1, allowFontScaling: false };
  return (
    <View style={styles[style]}>
      <Text {...line} tone={toneOf?.(row) ?? tone} figures={kind !== 'name'} style={[styles.cell, styles[align]]}>
        {text(row)}
      </Text>
      {note?.(row) ? (
        <Text {...line} tone="onDarkSecond" style={[styles.cellNote, styles[align]]}>
          {note(row)}
        </Text>
      ) : null}
    </View>
  );
}

function BoardColumn({ rows, board, styles }) {
  const columns = board.matches ? matchColumns(board) : rankedColumns(board);
  if (rows.length === 0) return <View style={layout.fill} />;
  return (
    <View style={layout.fill}>
      <View style={styles.headings}>
        {columns.map(({ heading, style, align }, at) => (
          <Text
            key={at}
            tone="onDarkThird"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.heading, styles[style], styles[align]]}
          >
            {heading}
          </Text>
        ))}
      </View>
      {Array.from({ length: ROWS_IN_A_COLUMN }, (_, position) => (
        <View key={position} style={[styles.row, rows[position] && position % 2 === 0 && styles.stripe]}>
          {rows[position] &&
            columns.map((column, at) => <Cell key={at} row={rows[position]} column={column} styles={styles} />)}
        </View>
      ))}
    </View>
  );
}

const rankedNotes = (board, view) => [
  board.play && eventFormatName(board),
  viewTitle(board.format, view),
  board.status === 'finished' && 'Final scores, after countback',
  boardView(board, view).length === 0 && 'No players yet',
];

const matchNotes = (board, rivals) => [
  eventFormatName(board),
  rivals && board.matches.some(({ status }) => status === 'live') && `Projected: ${rivalsText(rivals, 'projected')}`,
  board.matches.length === 0 && 'No matches yet',
];

export default function BigBoard({ board, view, updatedAt, isStale }) {
  const { width, height } = useWindowDimensions();
  const unit = Math.min(height / 100, width / COLUMN_UNITS);
  const styles = useMemo(() => bigScreenStyles(unit), [unit]);
  const rows = board.matches ?? boardView(board, view);
  const rivals = board.matches && rivalRows(board);
  const columnCount = !board.matches && width >= 2 * COLUMN_UNITS * unit && rows.length > ROWS_IN_A_COLUMN ? 2 : 1;
  const pageCount = Math.max(1, Math.ceil(rows.length / (columnCount * ROWS_IN_A_COLUMN)));
  const page = useTurningPage(pageCount);
  const firstRows = Array.from(
    { length: columnCount },
    (_, column) => (page * columnCount + column) * ROWS_IN_A_COLUMN,
  );

  return (
    <View style={styles.board}>
      <View>
        <Text role="heading" tone="onDark" numberOfLines={1} allowFontScaling={false} style={styles.title}>
          {board.name}
        </Text>
        <Text tone="onDarkSecond" style={styles.note}>
          {dotted([board.courseName, ...(board.matches ? matchNotes(board, rivals) : rankedNotes(board, view))])}
        </Text>
        {rivals ? (
          <Text tone="sky" centred numberOfLines={1} allowFontScaling={false} style={styles.teamScore}>
            {rivalsText(rivals, 'points')}
          </Text>
        ) : null}
      </View>
      <View style={styles.columns}>
        {firstRows.map((first, column) => (
          <BoardColumn key={column} rows={rows.slice(first, first + ROWS_IN_A_COLUMN)} board={board} styles={styles} />
        ))}
      </View>
      <Row spread>
        <Text tone={isStale ? 'onDarkBad' : 'onDarkSecond'} figures style={styles.note}>
          {`${isStale ? 'No connection. Standings as of' : 'Updated'} ${formatClock(updatedAt)}`}
        </Text>
        <Text tone="onDarkSecond" figures style={styles.note}>
          {pageCount > 1 ? `Page ${page + 1} of ${pageCount}` : null}
        </Text>
      </Row>
    </View>
  );
}
