import { formatStrokes } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { loweredHoles, writesByHole } from '@golf-community/rules/round/scoreLog';
import { boardView } from '@golf-community/rules/tournaments/leaderboard';
import { prizeLists, prizeReason } from '@golf-community/rules/tournaments/prizes';
import { ENTRY_STATUSES, eventHoles } from '@golf-community/rules/tournaments/tournament';

export function leaderboardOf({ event, rows }) {
  const { name, courseName, format, status, divisionLimits } = event;
  const holeCount = eventHoles(event).length;
  const shown = ({ line, prize, countback, netCountback, ...row }) =>
    status === 'finished' ? { ...row, countback, netCountback } : row;
  return { name, courseName, format, status, divisionLimits, holeCount, rows: rows.map(shown) };
}

/** Worked out from the cards as they stand, so the prizes follow a correction made after the finish. */
export function prizesOf({ event, rows }) {
  const lists = event.status === 'finished' ? prizeLists(rows, event) : [];
  return { prizes: lists[0]?.prizes ?? [], lists };
}

const NO_SCORE = { strokes: null, cleared: true };

/** What the organiser should look at before the prize-giving. */
export function reviewOf({ event, cards, rows }, strayScores) {
  const holeCount = eventHoles(event).length;
  const authors = Object.assign({}, ...cards.map((card) => card.authors));
  const value = ({ strokes, cleared = false, authorId, author = authors[authorId] ?? null }) => ({
    strokes,
    cleared,
    author,
  });

  const disputes = rows.flatMap(({ entryId, name, roundId, line }) => {
    const clashing = line?.holes.filter((hole) => hole.clash) ?? [];
    const numbers = new Set([...clashing, ...(line?.held ?? [])].map((hole) => hole.number));
    return [...numbers].map((number) => {
      const score = line.holes.find((hole) => hole.number === number);
      const counted = score?.clash ?? [score ?? NO_SCORE];
      const held = line.held.filter((write) => write.number === number);
      return { entryId, name, roundId, playerId: line.id, number, counted: counted.map(value), held: held.map(value) };
    });
  });
  const unfinished = rows
    .filter((row) => row.status === 'playing' && row.thru < holeCount)
    .map(({ entryId, name, thru }) => ({ entryId, name, thru }));
  const strays = strayScores.map((hole) => ({ ...hole, counted: [value(NO_SCORE)], held: hole.held.map(value) }));
  const rewritesOn = writesByHole(cards.flatMap((card) => card.rewrites));
  // The entry still knows its player after they have deleted the round, when the line does not.
  const lowered = rows.flatMap(({ entryId, userId, name, line }) => {
    const holes = line ? loweredHoles({ ...line, userId }, rewritesOn) : [];
    return holes.map((hole) => ({ entryId, name, ...hole, marked: value(hole.marked) }));
  });
  return { unfinished, disputes: [...disputes, ...strays], lowered };
}

/** The results as a spreadsheet's rows, in the board's order. */
export function resultsTable({ event, rows }) {
  const netRows = boardView({ rows, status: event.status }, { net: true });
  const netPrize = ({ entryId }) => netRows.find((row) => row.entryId === entryId).prize;
  const strokesOn = (row, number) => {
    const score = row.line?.holes.find((hole) => hole.number === number);
    return score?.pickedUp ? 'X' : score?.strokes;
  };
  // A card measures mixed tees against its own lowest par. The field's keeps net totals in step across flights.
  const lowestPar = Math.min(...rows.flatMap((row) => row.line?.tee.par ?? []));
  const netTotal = (row) => (row.line?.net == null ? null : lowestPar + row.netToPar);
  const { points, grossAndNet } = GAMES[event.format];

  const columns = [
    ['Place', (row) => row.prize?.place],
    ['Position', (row) => row.position],
    ['Name', (row) => row.name],
    ['Status', (row) => ENTRY_STATUSES[row.status].name],
    event.divisionLimits.length > 0 && ['Division', (row) => row.division],
    ['Playing handicap', ({ playingHandicap: strokes }) => (strokes < 0 ? formatStrokes(strokes) : strokes)],
    ['Holes', (row) => row.thru],
    ['Gross', (row) => row.gross],
    ['To par', (row) => row.toPar],
    points && [points.name, (row) => row.points],
    ['Tie', (row) => prizeReason(row.prize ?? {})],
    grossAndNet && ['Net', netTotal],
    grossAndNet && ['Net to par', (row) => row.netToPar],
    grossAndNet && ['Net place', (row) => netPrize(row)?.place],
    grossAndNet && ['Net tie', (row) => prizeReason(netPrize(row) ?? {})],
    ...eventHoles(event).map(({ number }) => [`Hole ${number}`, (row) => strokesOn(row, number)]),
  ].filter(Boolean);

  return [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
}
