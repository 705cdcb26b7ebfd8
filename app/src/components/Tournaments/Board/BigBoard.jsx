import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatClock } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { boardCells, viewTitle } from '../../../helpers/Tournaments/tournament.helper';
import layout from '../../../styles/Common/layout.styles';
import bigScreenStyles from '../../../styles/Tournaments/bigScreen.styles';
import { Row, Text } from '../../Common';

const SECONDS_A_PAGE = 10;
const ROWS_IN_A_COLUMN = 10;
const COLUMN_UNITS = 84;

const COLUMNS = [
  { key: 'position', heading: 'Pos', style: 'position', tone: 'onDarkSecond' },
  { key: 'name', heading: 'Player', style: 'name', tone: 'onDark' },
  { key: 'thru', heading: 'Thru', style: 'figure', tone: 'onDarkSecond' },
  { key: 'points', heading: 'Pts', style: 'figure', tone: 'onDark' },
  { key: 'toPar', heading: 'To par', style: 'figure', tone: 'sky' },
];

/** The page to show, from 0, turning by itself and starting again after the last. */
function useTurningPage(pageCount) {
  const [turns, setTurns] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTurns((count) => count + 1), SECONDS_A_PAGE * 1000);
    return () => clearInterval(timer);
  }, []);
  return turns % pageCount;
}

function BoardColumn({ rows, board, styles }) {
  const columns = COLUMNS.filter(({ key }) => key !== 'points' || board.format === 'stableford');
  const cellsOf = (row) => ({ ...boardCells(row, board.holeCount), name: row.name });
  if (rows.length === 0) return <View style={layout.fill} />;
  return (
    <View style={layout.fill}>
      <View style={styles.headings}>
        {columns.map(({ key, heading, style }) => (
          <Text
            key={key}
            tone="onDarkThird"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.heading, styles[style]]}
          >
            {heading}
          </Text>
        ))}
      </View>
      {Array.from({ length: ROWS_IN_A_COLUMN }, (_, position) => (
        <View key={position} style={[styles.row, rows[position] && position % 2 === 0 && styles.stripe]}>
          {rows[position] &&
            columns.map(({ key, style, tone }) => (
              <Text
                key={key}
                tone={tone}
                figures={key !== 'name'}
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.cell, styles[style]]}
              >
                {cellsOf(rows[position])[key]}
              </Text>
            ))}
        </View>
      ))}
    </View>
  );
}

export default function BigBoard({ board, view, updatedAt, isStale }) {
  const { width, height } = useWindowDimensions();
  const unit = Math.min(height / 100, width / COLUMN_UNITS);
  const styles = useMemo(() => bigScreenStyles(unit), [unit]);
  const rows = boardView(board, view);
  const columnCount = width >= 2 * COLUMN_UNITS * unit && rows.length > ROWS_IN_A_COLUMN ? 2 : 1;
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
          {dotted([
            board.courseName,
            viewTitle(board.format, view),
            board.status === 'finished' && 'Final scores, after countback',
            rows.length === 0 && 'No players yet',
          ])}
        </Text>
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
