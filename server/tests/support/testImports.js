import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { runImport } from '../../src/importers/runImport.js';
import { scratchFolder } from './scratchFolder.js';

/** Imports text or bytes as one file, and answers its report. */
export async function importContent(db, kind, content, options) {
  const path = join(scratchFolder(), 'file');
  writeFileSync(path, content);
  const [report] = await runImport(db, kind, [path], options);
  return report;
}

export const countsOf = ({ added, updated, unchanged, leftOut }) => [added, updated, unchanged, leftOut.length];

const columnName = (at) => (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

function sheetOf(rows) {
  const cell = (value, column, row) => {
    const ref = `${columnName(column)}${row}`;
    if (value?.error) return `<c r="${ref}" t="e"><v>${value.error}</v></c>`;
    return typeof value === 'number'
      ? `<c r="${ref}"><v>${value}</v></c>`
      : `<c r="${ref}" t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const sheet = rows.map(
    (cells, at) => `<row r="${at + 1}">${cells.map((value, column) => cell(value, column, at + 1)).join('')}</row>`,
  );
  return `<sheetData>${sheet.join('')}</sheetData>`;
}

/** The smallest .xlsx that holds these sheets, each of them rows of text, numbers and `{ error }`. */
export const workbookOf = (...sheets) => workbookWith(...sheets.map(sheetOf));

export function workbookWith(...sheets) {
  const each = (xmlOf) => sheets.map((_, at) => xmlOf(at + 1)).join('');
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><sheets>${each((n) => `<sheet name="Sheet${n}" sheetId="${n}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${office}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      sheets.map((xml, at) => [`xl/worksheets/sheet${at + 1}.xml`, `<worksheet>${xml}</worksheet>`]),
    ),
  };
  return Buffer.from(zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))));
}
