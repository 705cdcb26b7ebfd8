import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatClock } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { boardColumns } from '../../../helpers/Games/board.helper';
import { viewTitle } from '../../../helpers/Tournaments/tournament.helper';
import layout from '../../../styles/Common/layout.styles';
import bigScreenStyles from '../../../styles/Tournaments/bigScreen.styles';
import { Row, Text } from '../../Common';

const SECONDS_A_PAGE = 10;
const ROWS_IN_A_COLUMN = 10;
const COLUMN_UNITS = 84;

const LOOKS = {
  position: { style: 'position', tone: 'onDarkSecond' },
  name: { style: 'name', tone: 'onDark' },
  thru: { style: 'figure', tone: 'onDarkSecond' },
  figure: { style: 'figure', tone: 'onDark' },
  score: { style: 'figure', tone: 'sky' },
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

function BoardColumn({ rows, board, styles }) {
  const columns = boardColumns(board.format, board.holeCount).map((column) => ({ ...column, ...LOOKS[column.kind] }));
  if (rows.length === 0) return <View style={layout.fill} />;
  return (
    <View style={layout.fill}>
      <View style={styles.headings}>
        {columns.map(({ heading, style }) => (
          <Text
            key={heading}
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
            columns.map(({ kind, heading, text, style, tone }) => (
              <Text
                key={heading}
                tone={tone}
                figures={kind !== 'name'}
                numberOfLines={1}
                allowFontScaling={false}
                style={[styles.cell, styles[style]]}
              >
                {text(rows[position])}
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
