import { invalid } from '../http/refusals.js';
import { headingKey, isBlank } from './cells.js';

const MAX_TITLE_ROWS = 20;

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

/**
 * Turns `readTable`'s rows into `[{ number, values }]`, passing over titles above the headings. `fields` maps each
 * field's name to its other headings; a blank cell is left out of `values`. A row with more cells than there are
 * headings has slipped sideways, and gets a `problem` instead.
 */
export function readRecords(rows, fields, required, isEmpty = isBlank) {
  const candidates = rows.slice(0, MAX_TITLE_ROWS).map(({ cells }) => columnsOf(cells, fields));
  const columns = candidates.reduce((best, candidate) => (candidate.length > best.length ? candidate : best));
  const absent = required.filter((name) => !columns.some(({ field }) => field === name));
  if (absent.length) throw invalid(`That file needs a heading row with: ${absent.join(', ')}.`);

  const [{ cells: headings }, ...body] = rows.slice(candidates.indexOf(columns));
  const repeated = columns.find(({ column }) =>
    headings.some((other, at) => at !== column && headingKey(other) === headingKey(headings[column])),
  );
  if (repeated) throw invalid(`Two columns are headed "${headings[repeated.column]}". Remove or rename one.`);

  return body
    .filter(({ cells }) => !columns.every(({ column }) => cells[column] === headings[column]))
    .map(({ number, cells }) =>
      cells.slice(headings.length).some(Boolean)
        ? { number, problem: 'It has more cells than there are headings. Put quotes round a value with a comma.' }
        : { number, values: valuesIn(cells, columns, isEmpty) },
    );
}
