import { gunzipSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { invalid, Refusal, tooLarge } from '../http/refusals.js';

const MEGABYTE = 1024 * 1024;
const DEFAULT_MAX_BYTES = 8 * MEGABYTE;
const SAMPLE_ROWS = 30;
const EXCEL_TIME_ONLY = /^1899-12-3[01] /;

const beyond = (maxBytes) => tooLarge(`That file holds more than ${maxBytes / MEGABYTE} MB.`);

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

function readCsv(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  // Titles and empty rows would hide the separator, but row numbers need them kept.
  const separated = text.split('\n', SAMPLE_ROWS).filter((line) => /[,;\t|]/.test(line));
  const { data, errors } = Papa.parse(text, { delimiter: Papa.parse(separated.join('\n')).meta.delimiter });
  if (errors.length) throw invalid(`Row ${errors[0].row + 1} has a quotation mark that is not closed.`);
  return data;
}

/** A workbook is a zip file, so a small one can hide gigabytes. Unpacking stops at each part's stated size. */
function repacked(workbook, maxBytes) {
  let total = 0;
  const filter = ({ size, originalSize }) => {
    total += Math.max(size, originalSize);
    if (total > maxBytes) throw beyond(maxBytes);
    return true;
  };
  return Buffer.from(zipSync(unzipSync(workbook, { filter }), { level: 0 }));
}

async function readWorkbook(bytes, maxBytes) {
  try {
    return await readSheet(repacked(bytes, maxBytes));
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('That workbook could not be read. Save it again as .xlsx or CSV.');
  }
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

/**
 * Reads CSV, gzipped CSV or a workbook's first sheet as `[{ number, cells }]`: the rows that hold anything, numbered as
 * a spreadsheet shows them, with each cell as trimmed text. An unreadable file is refused with a message fit to show.
 */
export async function readTable(bytes, { maxBytes = DEFAULT_MAX_BYTES } = {}) {
  if (bytes.length > maxBytes) throw beyond(maxBytes);
  const { ext } = (await fileTypeFromBuffer(bytes)) ?? {};
  const grid = ['xlsx', 'zip', 'cfb', 'ods'].includes(ext)
    ? await readWorkbook(bytes, maxBytes)
    : readCsv(ext === 'gz' ? gunzip(bytes, maxBytes) : bytes);
  const rows = grid
    .map((cells, at) => ({ number: at + 1, cells: cells.map(cellText) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (!rows.length) throw invalid('That file is empty.');
  return rows;
}
