import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { boardColumns, isLeading, moveText, rowNote } from '../../helpers/Games/board.helper';
import layout from '../../styles/Common/layout.styles';
import styles, { ROW_HEIGHT } from '../../styles/Games/results.styles';
import { Tappable, Text } from '../Common';

const LARGEST_TEXT = 1.3;

/** A tournament's rows are all one height, so that a long board can jump straight to one. */
export const useRowHeight = () =>
  Math.round(ROW_HEIGHT * Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_TEXT));

const Cell = (props) => <Text figures numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT} {...props} />;

export function BoardHeadings({ format, play }) {
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      {boardColumns(format, null, Boolean(play)).map(({ kind, heading }) => (
        <Cell key={heading} variant="tag" tone="third" style={kind === 'name' ? layout.fill : styles[kind]}>
          {heading}
        </Cell>
      ))}
    </View>
  );
}

const spokenNote = (row) =>
  row.moved ? `${rowNote(row)}, ${row.moved > 0 ? 'up' : 'down'} ${Math.abs(row.moved)}` : undefined;

/** A tournament's leader is on gold, and under any position are the places gained or lost over the latest holes. */
function Position({ row, column, purpose }) {
  const { moved, entryId } = row;
  const isLeader = Boolean(entryId) && isLeading(row);
  return (
    <View style={styles.position}>
      <Cell
        variant="label"
        tone={isLeader ? 'ink' : 'second'}
        aria-label={purpose ? `${purpose}. ${column.spoken(row) ?? ''}` : column.spoken(row)}
        style={isLeader && styles.leader}
      >
        {column.text(row)}
      </Cell>
      {moved ? (
        <Cell variant="tag" tone={moved > 0 ? 'good' : 'third'} aria-hidden>
          {moveText(row)}
        </Cell>
      ) : null}
    </View>
  );
}

/** A row with a `note` under its name grows to hold it. */
function BoardRow({ row, format, holeCount, note, isOwn, purpose, onPress, style }) {
  const [position, name, ...figures] = boardColumns(format, holeCount);
  const height = useRowHeight();
  const tone = row.position ? 'ink' : 'third';
  const tones = { thru: 'third', figure: tone, score: row.position && row.toPar < 0 ? 'bad' : tone };
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      accessible
      onPress={onPress && (() => onPress(row))}
      style={[styles.row, note ? styles.notedRow : { height }, isOwn && styles.ownRow, style]}
    >
      <Position {...{ row, purpose }} column={position} />
      <View style={layout.fill}>
        <Cell variant={isOwn ? 'strong' : 'body'} tone={tone} figures={false} numberOfLines={2} style={styles.name}>
          {name.text(row)}
        </Cell>
        {rowNote(row) ? (
          <Cell variant="caption" tone="second" figures={false} aria-label={spokenNote(row)}>
            {rowNote(row)}
          </Cell>
        ) : null}
        {note ? (
          <Text variant="caption" tone="third" maxFontSizeMultiplier={LARGEST_TEXT}>
            {note}
          </Text>
        ) : null}
      </View>
      {figures.map(({ kind, heading, text, spoken }) => (
        <Cell
          key={heading}
          variant={kind === 'thru' ? 'body' : 'strong'}
          tone={tones[kind]}
          aria-label={spoken(row)}
          style={styles[kind]}
        >
          {text(row)}
        </Cell>
      ))}
    </Frame>
  );
}

export default memo(BoardRow);
