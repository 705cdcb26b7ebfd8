import { PARS } from './testRounds.js';

const numbered = (heading) => PARS.map((_, at) => `${heading} ${at + 1}`);

/** A rounds file from rows `[date, course, tee, rating, slope, ...scores]`, which may go on to pars and stroke indexes. */
export const roundsCsv = (rows) =>
  [['Date', 'Course', 'Tee', 'Rating', 'Slope', ...numbered('Hole'), ...numbered('Par'), ...numbered('SI')], ...rows]
    .map((cells) => cells.flat().join())
    .join('\n');

/** Pars and stroke indexes, for a row that needs no listed course. */
export const OWN_CARD = [...PARS, ...PARS.map((_, at) => at + 1)];
