import { matchText } from '@golf-community/rules/tournaments/matches';
import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatClock } from '../../../helpers/Common/calendar.helper';
import { membersText } from '../../../helpers/Games/board.helper';
import { matchProgress } from '../../../helpers/Tournaments/teams.helper';
import layout from '../../../styles/Common/layout.styles';
import bigScreenStyles from '../../../styles/Tournaments/bigScreen.styles';
import { Row, Text } from '../../Common';

const SECONDS_A_PAGE = 10;
const ROWS_IN_A_COLUMN = 10;
const COLUMN_UNITS = 84;

export const LOOKS = {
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

/** A side that is ahead is lit, and the standing points at it. */
export function matchColumns({ rivals, holeCount }) {
  const side = (at, letter, align) => ({
    kind: 'name',
    style: 'name',
    align,
    heading: rivals?.[at].name,
    text: ({ sides }) => sides[at].name,
    toneOf: ({ leader }) => (leader === letter ? 'sky' : 'onDark'),
  });
  const text = (pairing) =>
    `${pairing.leader === 'A' ? '‹ ' : ''}${matchText(pairing, holeCount ?? pairing.holeCount)}${pairing.leader === 'B' ? ' ›' : ''}`;
  const standing = { style: 'standing', align: 'centred', tone: 'onDark', text, note: matchProgress };
  return [side(0, 'A', 'right'), standing, side(1, 'B')];
}

function Cell({ row, column: { kind, text, note, box, align, tone, toneOf }, styles }) {
  const line = { numberOfLines: 1, allowFontScaling: false };
  return (
    <View style={box}>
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

function BoardColumn({ rows, columns, length, styles }) {
  if (rows.length === 0) return <View style={layout.fill} />;
  return (
    <View style={layout.fill}>
      <View style={styles.headings}>
        {columns.map(({ heading, box, align }, at) => (
          <Text
            key={at}
            tone="onDarkThird"
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.heading, box, styles[align]]}
          >
            {heading}
          </Text>
        ))}
      </View>
      {Array.from({ length }, (_, position) => (
        <View key={position} style={[styles.row, rows[position] && position % 2 === 0 && styles.stripe]}>
          {rows[position] &&
            columns.map((column, at) => <Cell key={at} row={rows[position]} column={column} styles={styles} />)}
        </View>
      ))}
    </View>
  );
}

/**
 * Rows that fill a television, a page at a time. `columnsFor(width)` and a column's own `units` are in the units of its
 * styles, which `banner(styles)` is given too. With `sideBySide`, a wide screen shows two pages at once.
 */
export default function BigTable({
  title,
  note,
  banner,
  rows,
  columnsFor,
  sideBySide,
  rowsInAColumn = ROWS_IN_A_COLUMN,
  updatedAt,
  isStale,
}) {
  const { width, height } = useWindowDimensions();
  const unit = Math.min(height / 100, width / COLUMN_UNITS);
  const styles = useMemo(() => bigScreenStyles(unit), [unit]);
  const columnCount = sideBySide && width >= 2 * COLUMN_UNITS * unit && rows.length > rowsInAColumn ? 2 : 1;
  const columns = columnsFor(width / unit).map((column) => ({
    ...column,
    box: column.units ? { width: column.units * unit } : styles[column.style],
  }));
  const pageCount = Math.max(1, Math.ceil(rows.length / (columnCount * rowsInAColumn)));
  const page = useTurningPage(pageCount);
  const firstRows = Array.from({ length: columnCount }, (_, column) => (page * columnCount + column) * rowsInAColumn);

  return (
    <View style={styles.board}>
      <View>
        <Text role="heading" tone="onDark" numberOfLines={1} allowFontScaling={false} style={styles.title}>
          {title}
        </Text>
        <Text tone="onDarkSecond" allowFontScaling={false} style={styles.note}>
          {note}
        </Text>
        {banner?.(styles)}
      </View>
      <View style={styles.columns}>
        {firstRows.map((first, column) => (
          <BoardColumn
            key={column}
            rows={rows.slice(first, first + rowsInAColumn)}
            length={rowsInAColumn}
            columns={columns}
            styles={styles}
          />
        ))}
      </View>
      <Row spread>
        <Text tone={isStale ? 'onDarkBad' : 'onDarkSecond'} figures allowFontScaling={false} style={styles.note}>
          {`${isStale ? 'No connection. Standings as of' : 'Updated'} ${formatClock(updatedAt)}`}
        </Text>
        <Text tone="onDarkSecond" figures allowFontScaling={false} style={styles.note}>
          {pageCount > 1 ? `Page ${page + 1} of ${pageCount}` : null}
        </Text>
      </Row>
    </View>
  );
}
