import { namedHoles } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { eventFormatName } from '@golf-community/rules/tournaments/eventFormat';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { sideGameName } from '@golf-community/rules/tournaments/sideGames';
import { dotted, namesText } from '../../../helpers/Common/wording.helper';
import { boardColumns, isLeading, moveText, rowNote } from '../../../helpers/Games/board.helper';
import { rivalRows, rivalsText } from '../../../helpers/Tournaments/teams.helper';
import { viewTitle } from '../../../helpers/Tournaments/tournament.helper';
import { Text } from '../../Common';
import BigTable, { LOOKS, matchColumns } from './BigTable';

const RANKED_ROWS = 8;

const IN_AN_EVENT = {
  position: { note: moveText, toneOf: (row) => (isLeading(row) ? 'eagle' : null) },
  name: { note: rowNote },
};

const rankedColumns = ({ format, holeCount, play }) =>
  boardColumns(format, holeCount, Boolean(play)).map((column) => ({
    ...column,
    ...LOOKS[column.kind],
    ...IN_AN_EVENT[column.kind],
  }));

function leaderText(board, rows) {
  const leaders = rows.filter(isLeading);
  if (leaders.length === 0) return null;
  const title = `${board.status === 'finished' ? 'Winner' : 'Leader'}${leaders.length > 1 ? 's' : ''}`;
  // Leaders who have played different numbers of holes can be level on different points.
  const [score, ...others] = new Set(leaders.map((row) => GAMES[board.format].scoreText(row)));
  return `${title}: ${namesText(leaders.map(({ name }) => name))}${others.length === 0 ? `, ${score}` : ''}`;
}

function holdersText(result) {
  const names = new Map(result.holes.filter(({ entryId }) => entryId).map(({ entryId, name }) => [entryId, name]));
  const holesOf = (id) => result.holes.filter(({ entryId }) => entryId === id).map(({ number }) => number);
  const held = [...names].map(([id, name]) => `${name} (${namedHoles(holesOf(id))})`);
  return held.length > 0 && `${sideGameName(result)}: ${held.join(', ')}`;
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

export default function BigBoard({ board, view, ...freshness }) {
  const { matches, holeCount } = board;
  const rivals = matches && rivalRows(board);
  const teamScore = (styles) => (
    <Text tone="sky" centred numberOfLines={1} allowFontScaling={false} style={styles.teamScore}>
      {rivalsText(rivals, 'points')}
    </Text>
  );
  const rows = matches ?? boardView(board, view);
  // It stays up whichever page the table has turned to.
  const headlines = (styles) => (
    <>
      {rivals ? teamScore(styles) : null}
      {!matches && leaderText(board, rows) ? (
        <Text tone="eagle" numberOfLines={2} allowFontScaling={false} style={styles.leader}>
          {leaderText(board, rows)}
        </Text>
      ) : null}
      {board.sideGames ? (
        <Text tone="onDarkSecond" numberOfLines={2} allowFontScaling={false} style={styles.holders}>
          {dotted(board.sideGames.map(holdersText))}
        </Text>
      ) : null}
    </>
  );
  return (
    <BigTable
      {...freshness}
      title={board.name}
      note={dotted([board.courseName, ...(matches ? matchNotes(board, rivals) : rankedNotes(board, view))])}
      banner={headlines}
      rowsInAColumn={matches ? undefined : RANKED_ROWS}
      rows={rows}
      columnsFor={() => (matches ? matchColumns({ rivals, holeCount }) : rankedColumns(board))}
      sideBySide={!matches}
    />
  );
}
