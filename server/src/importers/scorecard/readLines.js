import { invalid } from '../../http/refusals.js';
import { isBlank } from '../../tables/cells.js';
import { marksGenderByLetter, readLabel } from './labels.js';

const MAX_SIDE = 200;
const FIRST_NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const transposed = (grid) =>
  Array.from({ length: Math.max(...grid.map((row) => row.length)) }, (_, at) => grid.map((row) => row[at] ?? ''));

const holeNumbersIn = (line) => line.map((cell) => readLabel(cell).number);
const countsHoles = (line) => FIRST_NINE.every((hole) => holeNumbersIn(line).includes(hole));

/** Turns the card so that holes run across, and finds the line of hole numbers and the place of each line's label. */
function turned(rows) {
  const cells = rows.map((row) => row.cells);
  if (cells.length > MAX_SIDE || cells.some((row) => row.slice(MAX_SIDE).some(Boolean))) {
    throw invalid(`That is too large for one scorecard, which has at most ${MAX_SIDE} rows and columns.`);
  }
  const grid = [cells, transposed(cells)].find((candidate) => candidate.some(countsHoles));
  if (!grid) throw invalid('No row or column numbers the holes from 1 to 9 or 18.');

  const holdsPars = (line) => line.filter((cell) => /^\d/.test(cell)).length >= FIRST_NINE.length;
  const labelAt = grid
    .filter(holdsPars)
    .map((line) => line.findIndex((cell) => readLabel(cell).kind === 'par'))
    .find((at) => at >= 0);
  if (labelAt === undefined) throw invalid('The card needs a row or column headed "Par".');

  // A card may be printed in two blocks, each nine under its own hole numbers.
  const labelled = grid.filter((line) => readLabel(line[labelAt] ?? '').kind === 'hole' && holdsPars(line));
  const headings = labelled.length
    ? labelled
    : [grid.find((line) => countsHoles(line) && readLabel(line[labelAt]).kind !== 'strokeIndex')];
  if (!headings[0]) throw invalid('No row or column numbers the holes from 1 to 9 or 18.');
  return { grid, labelAt, headings };
}

/**
 * A card as its lines (each tee, par, stroke index), whichever way it was laid out. A line is its label's meaning, with
 * `holes` (cell by hole number) and `figures` (each further cell, with its heading's meaning).
 */
export function readLines(rows) {
  const { grid, labelAt, headings } = turned(rows);
  const byLetter = marksGenderByLetter(grid.map((line) => line[labelAt] ?? ''));
  const slotsOf = (heading) =>
    heading.map((cell, at) => (at === labelAt ? {} : { label: cell, ...readLabel(cell, true) }));
  const lines = new Map();
  let slots = slotsOf(headings[0]);

  for (const cells of grid) {
    if (headings.includes(cells)) slots = slotsOf(cells);
    const label = cells[labelAt] ?? '';
    const filled = slots.map((slot, at) => ({ ...slot, cell: cells[at] })).filter(({ cell }) => !isBlank(cell));
    const onHoles = filled.filter(({ kind }) => kind === 'holeNumber');
    if (headings.includes(cells) || !onHoles.some(({ cell }) => /^\d/.test(cell))) continue;
    if (cells.slice(slots.length).some(Boolean)) throw invalid(`"${label}" has more cells than there are headings.`);

    if (!lines.has(label)) lines.set(label, { ...readLabel(label, byLetter), label, holes: new Map(), figures: [] });
    const line = lines.get(label);
    for (const { number, cell } of onHoles) {
      if (line.holes.has(number)) throw invalid(`Hole ${number} is given twice for "${label}".`);
      line.holes.set(number, cell);
    }
    line.figures.push(...filled.filter(({ kind }) => kind !== 'holeNumber'));
  }

  const numbers = headings.flatMap(holeNumbersIn).filter((number) => number !== undefined);
  return {
    lines: [...lines.values()],
    holeNumbers: numbers,
    holeLabel: readLabel(headings[0][labelAt] ?? '', byLetter),
  };
}
