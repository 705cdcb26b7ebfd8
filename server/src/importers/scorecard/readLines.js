import { invalid } from '../../http/refusals.js';
import { isBlank, ratingAndSlopeIn } from '../../tables/cells.js';
import { marksGenderByLetter, readLabel, readLineLabel, takeRatings } from './labels.js';
import {
  countsHoles,
  FIRST_NINE,
  fromRowPerTeeAndHole,
  holeNumbersIn,
  transposed,
  withHoleNumbers,
} from './printedLayout.js';

const MAX_SIDE = 200;
const MAX_LIST_ROWS = 500;
export const LENGTH_WITH_UNIT = /^(\d+)\s*(m|y|yds?)$/i;

/** Turns the card so that holes run across, and finds the line of hole numbers and the place of each line's label. */
function turned(rows) {
  const saved = rows.map((row) => row.cells);
  const printed = (saved.length <= MAX_LIST_ROWS && fromRowPerTeeAndHole(saved)) || saved;
  if (printed.length > MAX_SIDE || printed.some((row) => row.slice(MAX_SIDE).some(Boolean))) {
    throw invalid(`That is too large for one scorecard, which has at most ${MAX_SIDE} rows and columns.`);
  }
  const cells = withHoleNumbers(printed);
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

const isRatingKind = ({ kind }) => ['rating', 'slope', 'ratingAndSlope'].includes(kind);
const isPerHoleKind = ({ kind }) => kind === 'par' || kind === 'strokeIndex';
const isGenderAlone = ({ kind, gender, tee }) => kind === 'tee' && gender && !tee;

/** A merged cell is saved in its first column alone: "Men" spans "Rating, Slope", and "Rating" spans "Men, Women". */
function underSpans(slots, above) {
  return slots.map((slot, at) => {
    if (!isRatingKind(slot) && !isGenderAlone(slot)) return slot;
    const span = readLabel(above.slice(0, at + 1).findLast(Boolean) ?? '', true);
    if (isRatingKind(slot) && !span.tee) return { ...slot, gender: slot.gender ?? span.gender };
    return isGenderAlone(slot) && isRatingKind(span) ? { ...slot, kind: span.kind } : slot;
  });
}

/** Under a heading such as "Men", a cell such as "71.9/128" speaks for itself. */
const asFigure = (slot) =>
  slot.kind === 'tee' && ratingAndSlopeIn(slot.cell) ? { ...slot, kind: 'ratingAndSlope' } : slot;

/** A length may carry its unit, as "340 m". */
function addHole(line, { number, cell }) {
  const [, length, unit] = LENGTH_WITH_UNIT.exec(cell) ?? [];
  if (unit) line.unit = /m/i.test(unit) ? 'metres' : 'yards';
  line.holes.set(number, length ?? cell);
}

/** A par of "4/5" or a stroke index of "7/11" is the men's, then the women's. */
function byGender(line) {
  const cells = [...line.holes];
  if (!isPerHoleKind(line) || line.gender || !cells.some(([, cell]) => cell.includes('/'))) return [line];
  const half = (gender, at) => ({
    ...line,
    gender,
    holes: new Map(cells.map(([number, cell]) => [number, cell.split(/\s*\/\s*/).at(at)])),
    figures: line.figures.map((figure) => ({ ...figure, cell: figure.cell.split(/\s*\/\s*/).at(at) })),
  });
  return [half('men', 0), half('women', -1)];
}

/**
 * A card as its lines (each tee, par, stroke index), whichever way it was laid out. A line is its label's meaning, with
 * `holes` (cell by hole number) and `figures` (each further cell, with its heading's meaning).
 */
export function readLines(rows) {
  const { grid, labelAt, headings } = turned(rows);
  const byLetter = marksGenderByLetter(grid.map((line) => takeRatings(line[labelAt] ?? '').label));
  const slotsOf = (heading) =>
    heading.map((cell, at) => (at === labelAt ? {} : { label: cell, ...readLabel(cell, true) }));
  const lines = [];
  let slots = slotsOf(headings[0]);

  /** The line that these holes carry on, as a back nine does, or a new one. Only pars and stroke indexes can repeat. */
  function lineFor(label, onHoles) {
    const repeatedIn = (line) => onHoles.find(({ number }) => line.holes.has(number));
    const namesakes = lines.filter((line) => line.label === label);
    const unfinished = namesakes.find((line) => !repeatedIn(line));
    if (unfinished) return unfinished;
    if (namesakes.length && !isPerHoleKind(namesakes[0])) {
      throw invalid(`Hole ${repeatedIn(namesakes[0]).number} is given twice for "${label}".`);
    }
    lines.push({ ...readLineLabel(label, byLetter), label, holes: new Map(), figures: [] });
    return lines.at(-1);
  }

  /** The slots that a line sets for those below, if it is a heading: the holes', its second line, or a rating table's. */
  function slotsSetBy(cells, above = []) {
    if (headings.includes(cells)) return underSpans(slotsOf(cells), above);
    if (cells.some((cell) => /^\d/.test(cell))) return undefined;
    const own = underSpans(slotsOf(cells), above);
    if (!own.some(isRatingKind)) return undefined;
    return headings.includes(above) ? own.map((slot, at) => (slot.label ? slot : slots[at])) : own;
  }

  for (const [place, cells] of grid.entries()) {
    const heading = slotsSetBy(cells, grid[place - 1]);
    slots = heading ?? slots;
    const { label, figures } = takeRatings(cells[labelAt] ?? '');
    const filled = slots.map((slot, at) => ({ ...slot, cell: cells[at] })).filter(({ cell }) => !isBlank(cell));
    const onHoles = filled.filter(({ kind }) => kind === 'holeNumber');
    const ratesATee = !onHoles.length && lines.some((line) => line.label === label);
    if (heading || !(ratesATee || onHoles.some(({ cell }) => /^\d/.test(cell)))) continue;
    if (cells.slice(slots.length).some(Boolean)) throw invalid(`"${label}" has more cells than there are headings.`);

    const line = lineFor(label, onHoles);
    for (const hole of onHoles) {
      if (line.holes.has(hole.number)) throw invalid(`Hole ${hole.number} is given twice for "${label}".`);
      addHole(line, hole);
    }
    line.figures.push(...figures, ...filled.filter(({ kind }) => kind !== 'holeNumber').map(asFigure));
  }

  const numbers = headings.flatMap(holeNumbersIn).filter((number) => number !== undefined);
  return {
    lines: lines.flatMap(byGender),
    holeNumbers: numbers,
    holeLabel: readLabel(headings[0][labelAt] ?? '', byLetter),
  };
}
