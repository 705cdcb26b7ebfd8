import { sum } from '@golf-community/rules/common/arithmetic';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readEverySheet, { readSheet } from 'read-excel-file/node';
import { invalid, Refusal } from '../http/refusals.js';
import { beyond, refuseVastTable } from './limits.js';

/** A workbook is a zip file, so a small one can hide gigabytes. Unpacking stops at each part's stated size. */
export function unpack(zip, maxBytes, isWanted = () => true) {
  let total = 0;
  const filter = ({ name, size, originalSize }) => {
    if (!isWanted(name)) return false;
    total += Math.max(size, originalSize);
    if (total > maxBytes) throw beyond(maxBytes);
    return true;
  };
  return unzipSync(zip, { filter });
}

/** The reader fills in every cell up to the farthest one addressed, such as "ZZ900000". */
function spanOf(sheetXml) {
  let [rows, columns] = [sheetXml.match(/[<:]row\b/g)?.length ?? 0, 1];
  for (const [, address] of sheetXml.matchAll(/(?<!xmlns:)\br\s*=\s*["']([^"']*)/g)) {
    const [, letters, digits] = /^([A-Z]*)(\d+)$/.exec(address) ?? [];
    if (!digits) return { rows: Infinity, cells: Infinity };
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => 26 * column + parseInt(letter, 36) - 9, 0),
    );
  }
  return { rows, cells: rows * columns };
}

/** The reader empties a cell whose type is error, so it is given the type of a formula's text. */
const withErrorsAsText = (part) => strToU8(strFromU8(part, true).replace(/\st=(["'])e\1/g, ' t="str"'), true);

/** The first sheet, or `everySheet`, as `[{ sheet, data }]`: its name and its rows of values. */
export async function readWorkbook(bytes, { maxBytes, keepErrors, everySheet }) {
  try {
    const parts = unpack(bytes, maxBytes);
    const sheets = Object.values(parts)
      .map((part) => strFromU8(part, true))
      .filter((xml) => xml.includes('sheetData'));
    const spans = sheets.map(spanOf);
    const whole = { rows: sum(spans.map(({ rows }) => rows)), cells: sum(spans.map(({ cells }) => cells)) };
    for (const span of everySheet ? [whole] : spans) refuseVastTable(span, maxBytes);
    if (keepErrors) for (const path of Object.keys(parts)) parts[path] = withErrorsAsText(parts[path]);
    const checked = Buffer.from(zipSync(parts, { level: 0 }));
    return everySheet ? await readEverySheet(checked) : [{ data: await readSheet(checked) }];
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('That workbook could not be read. Save it again as .xlsx or CSV.');
  }
}
