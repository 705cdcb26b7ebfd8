import Papa from 'papaparse';
import { mapPaced } from '../longWork/pacing.js';

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// The library's own pattern misses a formula that holds a line break.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/**
 * Answers `rows`, the first of them the heading, as a CSV download. Text that a spreadsheet would run as a formula
 * stays text, so give figures as numbers: "+2" as text is escaped too.
 */
export async function sendCsv(reply, fileName, rows) {
  const lines = await mapPaced(rows, (row) => Papa.unparse([row], { escapeFormulae: STARTS_A_FORMULA }));
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(BYTE_ORDER_MARK + lines.join('\r\n'));
}
