// What each printed scorecard says. There is one for each flight, or for each team where teams are ranked.
import { dotted, formatHandicap, formatStrokes, namedHoles } from '@golf-community/rules/common/format';
import { scorecardLines, totalOf } from '@golf-community/rules/courses/scorecard';
import { teeAsPlayed } from '@golf-community/rules/courses/tees';
import { GAMES } from '@golf-community/rules/games/games';
import { ballsOn } from '@golf-community/rules/games/setup';
import { hasTeams, isMatchPlay, ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { claimedHoles, sideGameName } from '@golf-community/rules/tournaments/sideGames';
import { byTeam, teamName } from '@golf-community/rules/tournaments/teams';
import { eventTee } from '@golf-community/rules/tournaments/tournament';
import { teeName } from './starts.js';

/** Each tee's lengths, and then its pars and stroke indexes, once for all the tees that agree on them. */
function teeRows(event, entries, lines, unit) {
  const tees = event.tees.flatMap(({ id }) => entries.find(({ line }) => line.tee.id === id)?.line.tee ?? []);
  const totals =
    (figure) =>
    ({ holes }) =>
      lines.map(({ from, to }) => totalOf(holes.slice(from, to), figure));
  const strokeIndexes = ({ holes }) => lines.map(({ from, isTotal }) => (isTotal ? null : holes[from].strokeIndex));

  function sharedRows(label, cellsOf, weight) {
    const kinds = [...new Map(tees.map(cellsOf).map((cells) => [String(cells), cells])).values()];
    const teesWith = (cells) => tees.filter((tee) => String(cellsOf(tee)) === String(cells));
    const namesFor = (cells) =>
      kinds.length > 1 &&
      teesWith(cells)
        .map((tee) => teeName(event, tee))
        .join(', ');
    return kinds.map((cells) => ({ label: dotted([label, namesFor(cells)]), cells, weight }));
  }
  // A line that shares a ball has the usual tee's holes, and its player still needs their own lengths.
  const lengths = tees.map((tee) => ({
    label: dotted([teeName(event, tee), unit]),
    cells: totals(unit)(teeAsPlayed(eventTee(event, tee.id), event.layout)),
  }));
  return [...lengths, ...sharedRows('Par', totals('par'), 'bold'), ...sharedRows('Stroke index', strokeIndexes)]
    .filter(({ cells }) => cells.some((cell) => cell !== null))
    .map((row) => ({ kind: 'fact', ...row }));
}

function ballRow(event, ball, lines) {
  const [{ line, team, index }] = ball;
  const own = dotted([teeName(event, line.tee), index === null ? 'No handicap' : `Index ${formatHandicap(index)}`]);
  const isTeamBall = ball.length > 1 && ranksTeams(event);
  return {
    kind: 'score',
    label: isTeamBall ? team : ball.map(({ name }) => name).join(' & '),
    note: dotted([isMatchPlay(event) && team, ball.length === 1 && own]),
    cells: [...lines.map(() => null), formatStrokes(line.playingHandicap)],
    strokes: lines.map(({ from, isTotal }) => (isTotal ? 0 : line.tee.holes[from].received)),
  };
}

function scoreRows(event, card, entries, lines) {
  const entryOf = (line) => entries.find((entry) => entry.line === line);
  const balls = ballsOn(
    card,
    entries.map(({ line }) => line),
  ).map((ball) => ball.map(entryOf));
  const rows = balls.map((ball) => ballRow(event, ball, lines));
  const blank = (kind, label) => ({ kind, label, cells: [] });
  if (isMatchPlay(event)) return [...rows, blank('score', 'Match')];
  if (!ranksTeams(event) || entries.length === 1) return rows;
  if (balls.length > 1) return [...rows, blank('score', 'Team')];
  // With one ball, each player has a line on which to tick their drives.
  const drives = ({ name, line }) => ({
    ...blank('score', name),
    note: dotted([teeName(event, line.tee), 'Drives taken']),
  });
  return [...rows, ...entries.map(drives)];
}

function notesOn(event, rows) {
  const strokes = rows.flatMap((row) => row.strokes ?? []);
  const sideGame = (terms) => {
    const numbers = claimedHoles(event, terms);
    return numbers.length > 0 ? `${sideGameName(terms)}: ${namedHoles(numbers)}` : sideGameName(terms);
  };
  return dotted([
    strokes.some((count) => count > 0) && 'A dot is a stroke received',
    strokes.some((count) => count < 0) && 'A plus is a stroke given back',
    ...event.sideGames.map(sideGame),
  ]);
}

function cardFor(event, { card, time, startHole, link }, entries, unit) {
  const { holes } = entries[0].line.tee;
  const lines = scorecardLines(holes.length);
  const column = ({ label, from, isTotal }) =>
    isTotal
      ? { kind: 'total', label }
      : { kind: 'hole', label: holes[from].number, isStart: holes[from].number === startHole };
  const results = isMatchPlay(event) ? ['Hcp'] : ['Hcp', GAMES[event.format].points?.heading ?? 'Net'];
  const rows = scoreRows(event, card, entries, lines);
  return {
    title: hasTeams(event) ? byTeam(entries).map(teamName).join(' v ') : null,
    time,
    hole: startHole,
    link,
    columns: [...lines.map(column), ...results.map((label) => ({ kind: 'result', label }))],
    rows: [...teeRows(event, entries, lines, unit), ...rows],
    notes: notesOn(event, rows),
    signers: [...entries.map(({ name }) => name), 'Marker’s signature'],
  };
}

export function scorecards({ event, flights }, { unit }) {
  const sharing = ({ entries }) => (ranksTeams(event) ? byTeam(entries) : [entries]);
  return {
    cards: flights.flatMap((flight) => sharing(flight).map((entries) => cardFor(event, flight, entries, unit))),
  };
}
