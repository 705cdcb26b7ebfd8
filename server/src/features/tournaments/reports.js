import { formatStrokes } from '@golf-community/rules/format';
import { prizeLists, prizeReason } from '@golf-community/rules/prizes';
import { ENTRY_STATUSES, eventHoles } from '@golf-community/rules/tournament';

export function leaderboardOf({ event, rows }) {
  const { name, courseName, format, status, divisionLimits } = event;
  const holeCount = eventHoles(event).length;
  return { name, courseName, format, status, divisionLimits, holeCount, rows: rows.map(({ line, ...row }) => row) };
}

/** Worked out from the cards as they stand, so the prizes follow a correction made after the finish. */
export function prizesOf({ event, rows }) {
  const lists = event.status === 'finished' ? prizeLists(rows, event) : [];
  return { prizes: lists[0]?.prizes ?? [], lists };
}

/** What the organiser should look at before the prize-giving. */
export function reviewOf({ event, cards, rows }) {
  const holeCount = eventHoles(event).length;
  const authors = Object.assign({}, ...cards.map((card) => card.authors));
  const value = ({ strokes, cleared = false, authorId }) => ({ strokes, cleared, author: authors[authorId] ?? null });

  const disputes = rows.flatMap(({ entryId, name, roundId, line }) => {
    const clashing = line?.holes.filter((hole) => hole.clash) ?? [];
    const numbers = new Set([...clashing, ...(line?.held ?? [])].map((hole) => hole.number));
    return [...numbers].map((number) => {
      const score = line.holes.find((hole) => hole.number === number);
      const counted = score?.clash ?? [score ?? { strokes: null, cleared: true }];
      const held = line.held.filter((write) => write.number === number);
      return { entryId, name, roundId, playerId: line.id, number, counted: counted.map(value), held: held.map(value) };
    });
  });
  const unfinished = rows
    .filter((row) => row.status === 'playing' && row.thru < holeCount)
    .map(({ entryId, name, thru }) => ({ entryId, name, thru }));
  return { unfinished, disputes };
}

/** The results as a spreadsheet's rows, in the board's order but with countback applied. */
export function resultsTable(standings) {
  const { event, rows } = standings;
  const { prizes, lists } = prizesOf(standings);
  const netPrizes = lists.find((list) => list.net)?.prizes ?? [];
  const prizeOf = (row, list = prizes) => list.find((prize) => prize.entryId === row.entryId);
  const strokesOn = (row, number) => {
    const score = row.line?.holes.find((hole) => hole.number === number);
    return score?.pickedUp ? 'X' : score?.strokes;
  };
  // A card measures mixed tees against its own lowest par. The field's keeps net totals in step across flights.
  const lowestPar = Math.min(...rows.flatMap((row) => row.line?.tee.par ?? []));
  const netTotal = (row) => (row.line?.net == null ? null : lowestPar + row.netToPar);
  const isStroke = event.format === 'stroke';

  const columns = [
    ['Place', (row) => prizeOf(row)?.place],
    ['Position', (row) => row.position],
    ['Name', (row) => row.name],
    ['Status', (row) => ENTRY_STATUSES[row.status].name],
    event.divisionLimits.length > 0 && ['Division', (row) => row.division],
    ['Playing handicap', ({ playingHandicap: strokes }) => (strokes < 0 ? formatStrokes(strokes) : strokes)],
    ['Holes', (row) => row.thru],
    ['Gross', (row) => row.gross],
    ['To par', (row) => row.toPar],
    !isStroke && ['Points', (row) => row.points],
    ['Tie', (row) => prizeReason(prizeOf(row) ?? {})],
    isStroke && ['Net', netTotal],
    isStroke && ['Net to par', (row) => row.netToPar],
    isStroke && ['Net place', (row) => prizeOf(row, netPrizes)?.place],
    isStroke && ['Net tie', (row) => prizeReason(prizeOf(row, netPrizes) ?? {})],
    ...eventHoles(event).map(({ number }) => [`Hole ${number}`, (row) => strokesOn(row, number)]),
  ].filter(Boolean);

  const placed = prizes.map((prize) => rows.find((row) => row.entryId === prize.entryId));
  const inOrder = [...new Set([...placed, ...rows])];
  return [columns.map(([heading]) => heading), ...inOrder.map((row) => columns.map(([, cell]) => cell(row)))];
}
