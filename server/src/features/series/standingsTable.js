import { matchText } from '@golf-community/rules/tournaments/matches';
import { ENTRY_STATUSES } from '@golf-community/rules/tournaments/tournament';

const rounded = (figure) => (typeof figure === 'number' ? Math.round(figure * 100) / 100 : figure);

function playerTable({ scoring, unit, rounds, rows }) {
  const byRound = rounds.map(({ name, date }, at) => [
    `${name} (${date})`,
    ({ rounds: cells }) => cells[at]?.figure ?? ENTRY_STATUSES[cells[at]?.status]?.short,
  ]);
  const byHole = (rows[0]?.holes ?? []).map(({ number }, at) => [`Hole ${number}`, (row) => row.holes[at].score]);
  const columns = [
    ['Position', (row) => row.position ?? ENTRY_STATUSES[row.status].short],
    ['Name', (row) => row.name],
    ...(scoring === 'eclectic' ? [...byHole, ['Strokes', (row) => row.strokes]] : byRound),
    [unit === 'points' ? 'Points' : 'To par', (row) => row.total],
  ];
  return [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => rounded(cell(row))))];
}

function matchTable({ teams, rounds, matches }) {
  const [a = 'Side A', b = 'Side B'] = teams.map(({ name }) => name);
  function lineOf(match) {
    const { name, date, weight, holeCount } = rounds.find(({ id }) => id === match.roundId);
    const points = match.sides.map((side) => weight * side.points);
    return [
      name,
      date,
      ...match.sides.map((side) => side.name),
      { A: a, B: b }[match.leader],
      matchText(match, holeCount),
      ...points,
    ];
  }
  return [
    ['Session', 'Date', a, b, 'Ahead', 'Result', `${a} points`, `${b} points`],
    ...matches.map(lineOf),
    ['Total', null, null, null, null, null, teams[0]?.points, teams[1]?.points],
  ];
}

/** The standings as a spreadsheet's rows: one for each match of a cup, or else for each player. */
export const standingsTable = (board) => (board.scoring === 'cup' ? matchTable(board) : playerTable(board));
