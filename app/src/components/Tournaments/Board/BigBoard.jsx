import { eventFormatName } from '@golf-community/rules/tournaments/eventFormat';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { dotted } from '../../../helpers/Common/wording.helper';
import { boardColumns } from '../../../helpers/Games/board.helper';
import { rivalRows, rivalsText } from '../../../helpers/Tournaments/teams.helper';
import { viewTitle } from '../../../helpers/Tournaments/tournament.helper';
import { Text } from '../../Common';
import BigTable, { LOOKS, matchColumns } from './BigTable';

const rankedColumns = ({ format, holeCount, play }) =>
  boardColumns(format, holeCount, Boolean(play)).map((column) => ({ ...column, ...LOOKS[column.kind] }));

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

export default function BigBoard({ board, view, ...freshness }) {
  const { matches, holeCount } = board;
  const rivals = matches && rivalRows(board);
  const teamScore = (styles) => (
    <Text tone="sky" centred numberOfLines={1} allowFontScaling={false} style={styles.teamScore}>
      {rivalsText(rivals, 'points')}
    </Text>
  );
  return (
    <BigTable
      {...freshness}
      title={board.name}
      note={dotted([board.courseName, ...(matches ? matchNotes(board, rivals) : rankedNotes(board, view))])}
      banner={rivals ? teamScore : null}
      rows={matches ?? boardView(board, view)}
      columnsFor={() => (matches ? matchColumns({ rivals, holeCount }) : rankedColumns(board))}
      sideBySide={!matches}
    />
  );
}
