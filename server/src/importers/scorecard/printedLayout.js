import { teeTitle } from '@golf-community/rules/courses/tees';
import { invalid } from '../../http/refusals.js';
import { decimalIn, headingKey, isBlank, ratingAndSlopeIn, wholeNumberIn } from '../../tables/cells.js';
import { readLabel } from './labels.js';

const TEE_HEADING = /^(tees?|colou?r)([\s_-]?(name|set|box|colou?r))?$/i;
const LENGTH_HEADING = /distance|length|yard|yds|met(re|er)s/i;
const GENDER_HEADING = /^(gender|sex)$/i;
export const FIRST_NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];
const LEAST_TOTAL = 27;

export const transposed = (grid) =>
  Array.from({ length: Math.max(...grid.map((row) => row.length)) }, (_, at) => grid.map((row) => row[at] ?? ''));

export const holeNumbersIn = (line) => line.map((cell) => readLabel(cell).number);
export const countsHoles = (line) => FIRST_NINE.every((hole) => holeNumbersIn(line).includes(hole));

const kindOf = (cell = '') => readLabel(cell).kind;
const columnsOfKind = (headings, ...kinds) => headings.flatMap((cell, at) => (kinds.includes(kindOf(cell)) ? at : []));

/** A list with a row for each tee and hole, as a card with a line for each tee. Undefined for any other layout. */
export function fromRowPerTeeAndHole(grid) {
  const headings = grid.find(
    (cells) => cells.some((cell) => TEE_HEADING.test(cell)) && columnsOfKind(cells, 'hole', 'par').length > 1,
  );
  if (!headings) return undefined;
  const [teeAt, lengthAt, genderAt] = [TEE_HEADING, LENGTH_HEADING, GENDER_HEADING].map((pattern) =>
    headings.findIndex((cell) => pattern.test(cell)),
  );
  const [holeAt] = columnsOfKind(headings, 'hole');
  const holeOf = (cells) => readLabel(cells[holeAt] ?? '').number;
  const rows = grid.slice(grid.indexOf(headings) + 1).filter((cells) => holeOf(cells) !== undefined);
  const numbers = [...new Set(rows.map(holeOf))];
  const holdsLengths = numbers.length === rows.length && rows.every((cells) => wholeNumberIn(cells[teeAt]));
  if (holdsLengths) return undefined;

  function teeOf(cells) {
    if (isBlank(cells[teeAt])) throw invalid(`A row for hole ${holeOf(cells)} names no tee.`);
    const { gender } = readLabel(cells[genderAt] ?? '', true);
    const name = rows.find((first) => headingKey(first[teeAt] ?? '') === headingKey(cells[teeAt]))[teeAt];
    return teeTitle({ name, gender });
  }

  const tees = rows.map(teeOf);
  const ratingColumns = columnsOfKind(headings, 'rating', 'slope', 'ratingAndSlope');
  function linesOf(tee) {
    const own = rows.filter((_, at) => tees[at] === tee);
    const repeated = own.map(holeOf).find((number, at, all) => all.indexOf(number) < at);
    if (repeated) throw invalid(`Hole ${repeated} is given twice for "${tee}".`);
    const absent = numbers.find((number) => !own.some((cells) => holeOf(cells) === number));
    if (absent) throw invalid(`"${tee}" has no row for hole ${absent}.`);
    const byHole = (at) => numbers.map((number) => own.find((cells) => holeOf(cells) === number)?.[at] ?? '');
    const ratings = ratingColumns.map((at) => {
      const [figure = '', other] = new Set(byHole(at).filter((cell) => !isBlank(cell)));
      if (other) throw invalid(`"${tee}" has both ${figure} and ${other} under "${headings[at]}".`);
      return figure;
    });
    const perHole = columnsOfKind(headings, 'par', 'strokeIndex').map((at) => [
      `${tee} ${headings[at]}`,
      ...byHole(at),
    ]);
    const units = byHole(headings.findIndex((heading) => /\bunits?$/i.test(heading))).map(
      (cell) => readLabel(cell).unit,
    );
    const lengths = byHole(lengthAt).map((length, at) =>
      units[at] && /^\d+$/.test(length) ? `${length} ${units[at][0]}` : length,
    );
    return [[tee, ...lengths, ...ratings], ...perHole];
  }

  if (lengthAt < 0) throw invalid('A list of tees and holes needs a column headed "Length", "Yards" or "Metres".');
  const { unit } = readLabel(headings[lengthAt]);
  return [
    [unit ? `Hole (${unit})` : 'Hole', ...numbers.map(String), ...ratingColumns.map((at) => headings[at])],
    ...[...new Set(tees)].flatMap(linesOf),
  ];
}

/** Past the last par only a tee has figures, and each has a range of its own. */
function headingOver(cell) {
  if (ratingAndSlopeIn(cell)) return 'Rating/Slope';
  if (wholeNumberIn(cell) > 155) return 'Total';
  if (!decimalIn(cell)) return '';
  return /^\d\d[.,]\d$/.test(cell) || decimalIn(cell) < 80 ? 'Rating' : 'Slope';
}

/** The headings of a card that starts at hole 1 without saying so. Its pars show which figures are sums. */
function headingsFor(grid) {
  const pars = grid.find((line) => kindOf(line[0]) === 'par') ?? [];
  const isHole = (cell) => wholeNumberIn(cell) > 0 && wholeNumberIn(cell) < LEAST_TOTAL;
  if (![9, 18].includes(pars.filter(isHole).length)) return undefined;
  return transposed(grid).map((column, at) => {
    const holesSoFar = pars.slice(0, at + 1).filter(isHole).length;
    if (at === 0) return 'Hole';
    if (isHole(pars[at])) return String(holesSoFar);
    if (isBlank(pars[at])) return headingOver(column.find((cell) => !isBlank(cell)) ?? '');
    if (!isHole(pars[at - 1]) || wholeNumberIn(pars[at]) >= 2 * LEAST_TOTAL) return 'Total';
    return holesSoFar === 9 ? 'Out' : 'In';
  });
}

/** Stroke indexes count from 1 to 9 as well, so they are not taken for hole numbers. */
export function withHoleNumbers(grid) {
  const layouts = [grid, transposed(grid)];
  const numbersHoles = (line) =>
    kindOf(line[0]) === 'hole' || (countsHoles(line) && !columnsOfKind(line, 'strokeIndex').length);
  if (layouts.flat().some(numbersHoles)) return grid;
  const layout = layouts.find(headingsFor);
  return layout ? [headingsFor(layout), ...layout] : grid;
}
