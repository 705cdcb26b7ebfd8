import { invalid } from '../http/refusals.js';
import { headingKey, isBlank } from './cells.js';

export const MAX_TITLE_ROWS = 20;

/** Which column holds each field. Where several could, the field's earliest listed heading wins. */
export function columnsOf(headings, fields) {
  const keys = headings.map(headingKey);
  return Object.entries(fields).flatMap(([field, aliases]) => {
    const column = [field, ...aliases].map((alias) => keys.indexOf(headingKey(alias))).find((at) => at >= 0);
    return column === undefined ? [] : [{ field, column }];
  });
}

export const valuesIn = (cells, columns, isEmpty = isBlank) =>
  Object.fromEntries(
    columns.filter(({ column }) => !isEmpty(cells[column])).map(({ field, column }) => [field, cells[column]]),
  );

/** The heading row's position among any titles: of the rows that have the `required` fields, the one with the most. */
export function findHeadings(rows, fields, required) {
  const candidates = rows.slice(0, MAX_TITLE_ROWS).map(({ cells }, at) => {
    const columns = columnsOf(cells, fields);
    return { at, columns, absent: required.filter((name) => !columns.some(({ field }) => field === name)) };
  });
  const [best] = candidates.sort((a, b) => a.absent.length - b.absent.length || b.columns.length - a.columns.length);
  if (best.absent.length) throw invalid(`That file needs a heading row with: ${best.absent.join(', ')}.`);
  return best.at;
}

export function refuseRepeatedHeadings(headings, columns) {
  const keys = headings.map(headingKey);
  const repeated = columns.find(({ column }) => keys.lastIndexOf(keys[column]) !== column);
  if (repeated) throw invalid(`Two columns are headed "${headings[repeated.column]}". Remove or rename one.`);
}

/** A row with more cells than there are headings has slipped sideways, and gets a `problem` in place of `values`. */
export const recordsUnder = ([{ cells: headings }, ...body], columns, isEmpty) =>
  body
    .filter(({ cells }) => !columns.every(({ column }) => cells[column] === headings[column]))
    .map(({ number, cells }) =>
      cells.slice(headings.length).some(Boolean)
        ? { number, problem: 'It has more cells than there are headings. Put quotes round a value with a comma.' }
        : { number, values: valuesIn(cells, columns, isEmpty) },
    );

/**
 * Turns `readTable`'s rows into `[{ number, values }]`, passing over titles above the headings. `fields` maps each
 * field's name to its other headings; a blank cell is left out of `values`.
 */
export function readRecords(rows, fields, required, isEmpty = isBlank) {
  const table = rows.slice(findHeadings(rows, fields, required));
  const columns = columnsOf(table[0].cells, fields);
  refuseRepeatedHeadings(table[0].cells, columns);
  return recordsUnder(table, columns, isEmpty);
}
