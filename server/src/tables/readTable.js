import { gunzipSync } from 'node:zlib';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import { invalid } from '../http/refusals.js';
import { beyond, MEGABYTE, refuseVastTable } from './limits.js';
import { readWorkbook } from './readWorkbook.js';

const DEFAULT_MAX_BYTES = 8 * MEGABYTE;
const SAMPLE_ROWS = 30;
const SAMPLE_CHARACTERS = 100_000;
const DELIMITERS = ',;\t|';
const [CR, LF, ...SEPARATORS] = Buffer.from(`\r\n${DELIMITERS}`);
const EXCEL_TIME_ONLY = /^1899-12-3[01] /;

export function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw invalid('That file is not UTF-8 text. Save it as "CSV UTF-8" or as .xlsx, and try again.');
  }
}

function gunzip(bytes, maxBytes) {
  try {
    return gunzipSync(bytes, { maxOutputLength: maxBytes });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE' ? beyond(maxBytes) : invalid('That gzip file is damaged or cut short.');
  }
}

/** A spreadsheet that was formatted to its last row is saved with a million rows of separators alone. */
function withoutEmptyEnd(bytes) {
  const lastFilled = bytes.findLastIndex((byte) => !SEPARATORS.includes(byte) && byte !== LF && byte !== CR);
  const rest = bytes.subarray(lastFilled + 1).findIndex((byte) => byte === LF || byte === CR);
  return rest < 0 ? bytes : bytes.subarray(0, lastFilled + 1 + rest);
}

function spanOf(bytes) {
  let [rows, separators] = [1, 0];
  for (let at = 0; at < bytes.length; at++) {
    if (bytes[at] === CR || (bytes[at] === LF && bytes[at - 1] !== CR)) rows++;
    else if (SEPARATORS.includes(bytes[at])) separators++;
  }
  return { rows, cells: rows + separators };
}

/** The separator that cuts the most rows to one width, so that neither a title nor decimal commas can mislead. */
function separatorOf(text) {
  const fits = [...DELIMITERS].flatMap((delimiter) => {
    const { data } = Papa.parse(text.slice(0, SAMPLE_CHARACTERS), {
      delimiter,
      preview: SAMPLE_ROWS,
      skipEmptyLines: true,
    });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    return widths.map((width) => ({ delimiter, width, rows: widths.filter((other) => other === width).length }));
  });
  return fits.sort((a, b) => b.rows - a.rows || b.width - a.width)[0]?.delimiter ?? ',';
}

function readCsv(bytes, maxBytes) {
  const filled = withoutEmptyEnd(bytes);
  refuseVastTable(spanOf(filled), maxBytes);
  const text = decodeText(filled).replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(text, { delimiter: separatorOf(text) });
  if (errors.length) throw invalid(`Row ${errors[0].row + 1} has a quotation mark that is not closed.`);
  return data;
}

/** A workbook's date reads "2027-05-01", its time "07:30", and both "2027-05-01 07:30". */
function cellText(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date))
    return String(value ?? '')
      .normalize()
      .trim();
  const minute = new Date(Math.round(value / 60_000) * 60_000).toISOString().slice(0, 16).replace('T', ' ');
  return EXCEL_TIME_ONLY.test(minute) ? minute.slice(11) : minute.replace(' 00:00', '');
}

async function sheetsIn(bytes, { maxBytes = DEFAULT_MAX_BYTES, ...options } = {}) {
  if (bytes.length > maxBytes) throw beyond(maxBytes);
  const { ext } = (await fileTypeFromBuffer(bytes)) ?? {};
  const grids = ['xlsx', 'xlsm', 'zip', 'cfb', 'ods'].includes(ext)
    ? await readWorkbook(bytes, { maxBytes, ...options })
    : [{ data: readCsv(ext === 'gz' ? gunzip(bytes, maxBytes) : bytes, maxBytes) }];
  const rowsOf = (grid) =>
    grid
      .map((cells, at) => ({ number: at + 1, cells: cells.map(cellText) }))
      .filter(({ cells }) => cells.some(Boolean));
  const sheets = grids
    .map(({ sheet, data }) => ({ name: sheet, rows: rowsOf(data) }))
    .filter(({ rows }) => rows.length);
  if (!sheets.length) throw invalid('That file is empty.');
  return sheets;
}

/**
 * Reads CSV, gzipped CSV or a workbook's first sheet as `[{ number, cells }]`: the rows that hold anything, numbered as
 * a spreadsheet shows them, with each cell as trimmed text. An unreadable file is refused with a message fit to show.
 * A workbook's failed formula is empty, or with `keepErrors` reads as it would in CSV, such as "#N/A".
 */
export const readTable = async (bytes, options) => (await sheetsIn(bytes, options))[0].rows;

/** The same for each sheet that holds anything, as `[{ name, rows }]`. A CSV file is one sheet with no name. */
export const readSheets = (bytes) => sheetsIn(bytes, { everySheet: true });
