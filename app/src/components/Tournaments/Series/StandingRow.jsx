import { memo, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { longestIn, middleColumns, placeText, rowNote, totalColumn } from '../../../helpers/Tournaments/series.helper';
import layout from '../../../styles/Common/layout.styles';
import boardStyles from '../../../styles/Games/results.styles';
import styles from '../../../styles/Tournaments/series.styles';
import { size } from '../../../theme';
import { Tappable, Text } from '../../Common';

const LARGEST_TEXT = 1.3;
const DIGIT_WIDTH = 9;
// Shared places give a season's points decimals.
const roundWidth = ({ scoring }) => (scoring === 'merit' ? 46 : 36);
const WIDTH_WITHOUT_ROUNDS = 244;

const Cell = (props) => <Text figures maxFontSizeMultiplier={LARGEST_TEXT} {...props} />;

/** The figures that fit beside a name on this screen, each with its `width`. The last is the total. */
export function useStandingColumns(board) {
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(Math.max(1, fontScale), LARGEST_TEXT);
    const most = Math.max(
      0,
      Math.floor((Math.min(width, size.column) / scale - WIDTH_WITHOUT_ROUNDS) / roundWidth(board)),
    );
    const sized = (column, extra) => ({
      ...column,
      width: scale * (extra + DIGIT_WIDTH * Math.max(2, longestIn(board.rows, column))),
    });
    return [...middleColumns(board, most).map((column) => sized(column, 4)), sized(totalColumn(board), 10)];
  }, [board, width, fontScale]);
}

export function StandingHeadings({ columns }) {
  return (
    <View aria-hidden style={[boardStyles.row, boardStyles.headings]}>
      <Cell variant="tag" tone="third" style={boardStyles.position}>
        Pos
      </Cell>
      <Cell variant="tag" tone="third" fill>
        Player
      </Cell>
      {columns.map(({ heading, width }) => (
        <Cell key={heading} variant="tag" tone="third" style={[styles.figure, { minWidth: width }]}>
          {heading}
        </Cell>
      ))}
    </View>
  );
}

function StandingRow({ board, row, columns, isOwn, onPress }) {
  const note = rowNote(board, row);
  const tone = row.position ? 'ink' : 'third';
  const totalTone = board.unit === 'toPar' && row.total < 0 ? 'bad' : tone;
  return (
    <Tappable onPress={() => onPress(row.memberId)} style={[boardStyles.row, styles.row, isOwn && boardStyles.ownRow]}>
      <Cell variant="label" tone="second" style={boardStyles.position}>
        {placeText(row)}
      </Cell>
      <View style={layout.fill}>
        <Cell variant={isOwn ? 'strong' : 'body'} tone={tone} figures={false} style={boardStyles.name}>
          {row.name}
        </Cell>
        {note ? (
          <Cell variant="caption" tone="third">
            {note}
          </Cell>
        ) : null}
      </View>
      {columns.map(({ heading, width, text, isDropped }, at) => (
        <Cell
          key={heading}
          {...(at === columns.length - 1
            ? { variant: 'strong', tone: totalTone }
            : { variant: 'small', tone: 'third' })}
          aria-label={`${heading} ${text(row)}${isDropped?.(row) ? ', not counted' : ''}`}
          style={[styles.figure, { minWidth: width }, isDropped?.(row) && styles.dropped]}
        >
          {text(row)}
        </Cell>
      ))}
    </Tappable>
  );
}

export default memo(StandingRow);
