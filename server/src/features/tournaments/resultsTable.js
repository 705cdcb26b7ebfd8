import { formatStrokes } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { SIDES } from '@golf-community/rules/games/sides';
import { ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { matchText } from '@golf-community/rules/tournaments/matches';
import { prizeReason } from '@golf-community/rules/tournaments/prizes';
import { ENTRY_STATUSES, eventHoles } from '@golf-community/rules/tournaments/tournament';

const matchColumns = (event) => [
  ['Match', (_match, at) => at + 1],
  ...SIDES.flatMap((side, i) => [
    [`Team ${side}`, ({ sides }) => sides[i].team],
    [`Players ${side}`, ({ sides }) => sides[i].name],
    [`Points ${side}`, ({ sides, result }) => result && sides[i].points],
  ]),
  ['Ahead', ({ sides, leader }) => sides[SIDES.indexOf(leader)]?.name],
  ['Result', (match) => matchText(match, eventHoles(event).length)],
  ['Holes', (match) => match.thru],
];

/** A card measures mixed tees against its own lowest par. The field's keeps net totals in step across flights. */
export function netTotalsAmong(rows) {
  const lowestPar = Math.min(...rows.flatMap((row) => row.line?.tee.par ?? []));
  return ({ line, thru, netToPar }) =>
    line?.net == null || thru < line.tee.holes.length ? null : lowestPar * (line.ballsCounted ?? 1) + netToPar;
}

function boardColumns(event, rows) {
  const netRows = boardView({ rows, status: event.status }, { net: true });
  const netPrize = ({ entryId }) => netRows.find((row) => row.entryId === entryId).prize;
  const strokesOn = (row, number) => {
    const score = row.line?.holes.find((hole) => hole.number === number);
    return score && (score.strokes ?? 'X');
  };
  const { points, grossAndNet } = GAMES[event.format];

  return [
    ['Place', (row) => row.prize?.place],
    ['Position', (row) => row.position],
    ['Name', (row) => row.name],
    ranksTeams(event) && ['Players', (row) => row.members.map(({ name }) => name).join(', ')],
    ['Status', (row) => ENTRY_STATUSES[row.status].name],
    event.divisionLimits.length > 0 && ['Division', (row) => row.division],
    ['Playing handicap', ({ playingHandicap: strokes }) => (strokes < 0 ? formatStrokes(strokes) : strokes)],
    ['Holes', (row) => row.thru],
    ['Gross', (row) => row.gross],
    ['To par', (row) => row.toPar],
    points && [points.name, (row) => row.points],
    ['Tie', (row) => prizeReason(row.prize ?? {})],
    grossAndNet && ['Net', netTotalsAmong(rows)],
    grossAndNet && ['Net to par', (row) => row.netToPar],
    grossAndNet && ['Net place', (row) => netPrize(row)?.place],
    grossAndNet && ['Net tie', (row) => prizeReason(netPrize(row) ?? {})],
    ...eventHoles(event).map(({ number }) => [`Hole ${number}`, (row) => strokesOn(row, number)]),
  ].filter(Boolean);
}

/** The results as a spreadsheet's rows: one for each match, or else for each row of the board. */
export function resultsTable({ event, rows, matches }) {
  const columns = matches ? matchColumns(event) : boardColumns(event, rows);
  const cellsOf = (row, at) => columns.map(([, cell]) => cell(row, at));
  return [columns.map(([heading]) => heading), ...(matches ?? rows).map(cellsOf)];
}
