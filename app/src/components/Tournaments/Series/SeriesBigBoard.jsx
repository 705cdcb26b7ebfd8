import { View } from 'react-native';
import { dotted } from '../../../helpers/Common/wording.helper';
import {
  boardRule,
  currentSessions,
  longestIn,
  middleColumns,
  outcomeText,
  placeText,
  rowNote,
  totalColumn,
} from '../../../helpers/Tournaments/series.helper';
import { eventFacts } from '../../../helpers/Tournaments/tournament.helper';
import BigTable, { LOOKS, matchColumns } from '../Board/BigTable';
import CupScore from './CupScore';

const UNITS_WITHOUT_ROUNDS = 68;
const roundUnits = ({ scoring }) => (scoring === 'merit' ? 13 : 10);
const DIGIT_UNITS = 2.3;
const HOLE_UNITS = 3.4;
const MATCHES_A_PAGE = 6;

function playerColumns(board, unitsWide) {
  const figure = (column, look) => ({
    ...look,
    ...column,
    units: column.isUnderPar
      ? Math.max(HOLE_UNITS, DIGIT_UNITS * longestIn(board.rows, { ...column, heading: '' }))
      : DIGIT_UNITS * longestIn(board.rows, column) + 3,
  });
  const toneIn = (column) => (row) =>
    column.isDropped?.(row) ? 'onDarkThird' : column.isUnderPar?.(row) ? 'onDarkBad' : 'onDark';
  const middle = middleColumns(board, Math.floor((unitsWide - UNITS_WITHOUT_ROUNDS) / roundUnits(board)));
  return [
    { ...LOOKS.position, heading: 'Pos', text: placeText },
    { ...LOOKS.name, kind: 'name', heading: 'Player', text: ({ name }) => name, note: (row) => rowNote(board, row) },
    ...middle.map((column) => figure(column, { ...LOOKS.figure, toneOf: toneIn(column) })),
    figure(totalColumn(board), LOOKS.score),
  ];
}

export default function SeriesBigBoard({ board, ...freshness }) {
  const table = { ...freshness, title: board.name };
  if (!board.teams) {
    const note = dotted([outcomeText(board), boardRule(board), board.rows.length === 0 && 'No players yet']);
    return <BigTable {...table} note={note} rows={board.rows} columnsFor={(units) => playerColumns(board, units)} />;
  }
  const sessions = currentSessions(board);
  const matches = sessions.flatMap(({ id, holeCount }) =>
    board.matches.filter(({ roundId }) => roundId === id).map((match) => ({ ...match, holeCount })),
  );
  return (
    <BigTable
      {...table}
      note={dotted([
        outcomeText(board),
        ...sessions.flatMap((session) => [session.name, eventFacts(session)]),
        matches.length === 0 && 'No matches yet',
      ])}
      banner={(styles) => (
        <View style={styles.cupScore}>
          <CupScore board={board} faces={styles} />
        </View>
      )}
      rows={matches}
      rowsInAColumn={MATCHES_A_PAGE}
      columnsFor={() => matchColumns({})}
    />
  );
}
