import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { boardCells, spokenCells } from '../../../helpers/Tournaments/tournament.helper';
import styles, { ROW_HEIGHT } from '../../../styles/Tournaments/leaderboard.styles';
import { Tappable, Text } from '../../Common';

const LARGEST_TEXT = 1.3;

/** Rows are all one height, so that a long board can jump straight to one. */
export const useRowHeight = () =>
  Math.round(ROW_HEIGHT * Math.min(Math.max(1, useWindowDimensions().fontScale), LARGEST_TEXT));

const Cell = (props) => <Text figures numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT} {...props} />;

export function BoardHeadings({ format }) {
  const heading = (text, style) => (
    <Cell variant="tag" tone="third" fill={!style} style={style}>
      {text}
    </Cell>
  );
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      {heading('Pos', styles.position)}
      {heading('Player')}
      {heading('Thru', styles.figure)}
      {format === 'stableford' && heading('Pts', styles.figure)}
      {heading('To par', styles.toPar)}
    </View>
  );
}

function BoardRow({ row, format, holeCount, isOwn, purpose, onPress, style }) {
  const cells = boardCells(row, holeCount);
  const spoken = spokenCells(row);
  const tone = row.position ? 'ink' : 'third';
  return (
    <Tappable
      onPress={() => onPress(row)}
      style={[styles.row, { height: useRowHeight() }, isOwn && styles.ownRow, style]}
    >
      <Cell
        variant="label"
        tone="second"
        aria-label={purpose ? `${purpose}. ${spoken.position ?? ''}` : spoken.position}
        style={styles.position}
      >
        {cells.position}
      </Cell>
      <Cell variant={isOwn ? 'strong' : 'body'} tone={tone} figures={false} numberOfLines={2} fill style={styles.name}>
        {row.name}
      </Cell>
      <Cell tone="third" aria-label={spoken.thru} style={styles.figure}>
        {cells.thru}
      </Cell>
      {format === 'stableford' && (
        <Cell variant="strong" tone={tone} aria-label={spoken.points} style={styles.figure}>
          {cells.points}
        </Cell>
      )}
      <Cell
        variant="strong"
        tone={row.position && row.toPar < 0 ? 'bad' : tone}
        aria-label={spoken.toPar}
        style={styles.toPar}
      >
        {cells.toPar}
      </Cell>
    </Tappable>
  );
}

export default memo(BoardRow);
