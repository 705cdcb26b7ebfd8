// What the printed results say.
import { dotted, formatStrokes } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { SIDES } from '@golf-community/rules/games/sides';
import { ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { boardView, viewTitle } from '@golf-community/rules/tournaments/leaderboard';
import { halvesText, matchText } from '@golf-community/rules/tournaments/matches';
import { prizeReason, prizeViews } from '@golf-community/rules/tournaments/prizes';
import { sideGameName, sideGameResults, winningText } from '@golf-community/rules/tournaments/sideGames';
import { ENTRY_STATUSES, eventHoles } from '@golf-community/rules/tournaments/tournament';
import { netTotalsAmong } from '../resultsTable.js';

const PLACES_IN_A_DIVISION = 5;

const figure = (heading, cell, more) => ({ heading, cell, width: 40, align: 'right', ...more });
const POSITION = {
  heading: 'Pos',
  width: 38,
  weight: 'bold',
  cell: (row) => row.position ?? ENTRY_STATUSES[row.status].short ?? '–',
};

/** A table with a row for each item. A column with a width is left out if it has nothing to say. */
function tableOf(title, offered, items) {
  const columns = offered.filter(({ width, cell }) => !width || items.some((item) => cell(item) != null));
  return {
    title,
    columns: columns.map(({ cell, ...column }) => column),
    rows: items.map((item) => columns.map(({ cell }) => cell(item))),
  };
}

function boardTables({ event, rows }) {
  const holeCount = eventHoles(event).length;
  const membersOf = ({ members }) => members?.map(({ name }) => name).join(', ');
  const scores = GAMES[event.format].columns.map(({ heading, text }, at) =>
    figure(heading, (row) => (row.thru > 0 ? text(row) : null), { weight: at === 0 ? 'bold' : 'regular' }),
  );
  const columns = [
    POSITION,
    { heading: ranksTeams(event) ? 'Team' : 'Player', cell: (row) => ({ text: row.name, note: membersOf(row) }) },
    { heading: 'Tie', width: 122, size: 7.5, ink: 'second', cell: (row) => prizeReason(row.prize ?? {}) },
    figure('Div', (row) => row.division, { width: 26 }),
    figure('Hcp', ({ playingHandicap }) => (playingHandicap === null ? null : formatStrokes(playingHandicap)), {
      width: 30,
    }),
    figure('Thru', ({ thru }) => (thru > 0 && thru < holeCount ? thru : null), { width: 32 }),
    figure('Gross', (row) => row.gross),
  ];
  const netTotal = figure('Net', netTotalsAmong(rows));
  const isPrinted = (row, { division }) => !division || Number(row.position?.replace('T', '')) <= PLACES_IN_A_DIVISION;
  return prizeViews(event).map((view) => {
    const ranked = boardView({ rows, status: event.status, format: event.format }, view);
    return tableOf(
      viewTitle(event.format, view),
      [...columns, ...(view.net ? [netTotal] : []), ...scores],
      ranked.filter((row) => isPrinted(row, view)),
    );
  });
}

function matchTables({ event, rows, matches }) {
  const side = (at) => ({ heading: 'Players', cell: ({ sides }) => ({ text: sides[at].name, note: sides[at].team }) });
  const points = (at) =>
    figure('Pts', ({ sides, result }) => result && halvesText(sides[at].points), { weight: 'bold', align: 'centre' });
  function outcome(match) {
    const ahead = match.sides[SIDES.indexOf(match.leader)];
    return { text: matchText(match, eventHoles(event).length), note: ahead && (ahead.team ?? ahead.name) };
  }
  const total = figure('Points', (row) => halvesText(row.points), { weight: 'bold' });
  return [
    tableOf('Points', [POSITION, { heading: 'Team', cell: (row) => row.name }, total], rows),
    tableOf(
      'Matches',
      [side(0), points(0), side(1), points(1), { heading: 'Result', width: 100, weight: 'bold', cell: outcome }],
      matches,
    ),
  ];
}

const sideGameTable = (result, unit) =>
  tableOf(
    sideGameName(result),
    [
      { heading: 'Hole', width: 38, weight: 'bold', cell: (hole) => hole.number },
      { heading: 'Winner', cell: (hole) => hole.name ?? 'Nobody' },
      figure('With', (hole) => winningText(result, hole, unit), { width: 120 }),
    ],
    result.holes,
  );

export function results(standings, { unit }) {
  const main = standings.matches ? matchTables(standings) : boardTables(standings);
  return {
    title: dotted(['Results', standings.event.status !== 'finished' && 'Not final']),
    tables: [...main, ...sideGameResults(standings).map((result) => sideGameTable(result, unit))],
  };
}
