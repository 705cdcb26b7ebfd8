import Papa from 'papaparse';

// Excel reads a file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// The library's own pattern misses a formula that holds a line break.
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

/**
 * Answers `rows`, the first of them the heading, as a CSV download. Text that a spreadsheet would run as a formula
 * stays text, so give figures as numbers: "+2" as text is escaped too.
 */
export const sendCsv = (reply, fileName, rows) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: STARTS_A_FORMULA }));
