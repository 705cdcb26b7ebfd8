import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { decimalIn, wholeNumberIn } from '../../src/tables/cells.js';
import { readRecords } from '../../src/tables/readRecords.js';
import { readTable } from '../../src/tables/readTable.js';
import { workbookOf, workbookWith } from '../support/testImports.js';

const recordsIn = async (content) =>
  readRecords(await readTable(Buffer.from(content)), { name: ['player'], index: [] }, ['name']);

test('a list reads the same however it was saved', async () => {
  const saved = [
    'name,index\nZoë,12.4',
    '\uFEFFPlayer;INDEX\r\n Zoë ;12,4\r\n;\r\n',
    'Club night\n\nIndex\tName\n12.4\tZoë\nIndex\tName',
    `name,index\r\nZoë,12.4\r\n${',\r\n'.repeat(1_000_000)}`,
    gzipSync('name,index\nZoë,12.4'),
    workbookOf([
      ['Name', 'Index'],
      ['Zoë', 12.400000000000002],
    ]),
  ];
  for (const content of saved) {
    const records = await recordsIn(content);
    assert.deepEqual(
      records.map(({ values }) => [values.name, decimalIn(values.index)]),
      [['Zoë', 12.4]],
    );
  }
});

test('semicolons are found under a title or a "sep=" line, among decimal commas', async () => {
  const rows = 'name;index;fee;cart\nAnn;12,4;49,50;7,50\nBen;8,1;49,50;7,50';
  for (const above of ['sep=;', 'Club night, May', 'Club night; May', 'Saturday, 1 May, 2027\n']) {
    const records = await recordsIn(`${above}\n${rows}`);
    assert.deepEqual(
      records.map(({ values }) => values.index),
      ['12,4', '8,1'],
      above,
    );
  }
});

test('rows keep the numbers that a spreadsheet shows, and one that slipped sideways is named', async () => {
  const [slipped] = await recordsIn('name,index\n\n\nSample, Ann,12.4');
  assert.deepEqual([slipped.number, slipped.values], [4, undefined]);
  assert.match(slipped.problem, /more cells/);
});

test('a file that cannot be read says why', async () => {
  await assert.rejects(recordsIn(Buffer.from('name\nZoë Ann', 'latin1')), /not UTF-8/);
  await assert.rejects(recordsIn('name\n"Ann\nBen'), /Row 2 has a quotation mark/);
  await assert.rejects(recordsIn('\n\n'), /empty/);
  await assert.rejects(recordsIn('who,index\nAnn,1'), /heading row with: name/);
  await assert.rejects(recordsIn('name,Name\nAnn,Ben'), /Two columns/);
});

test('a small file cannot unpack into a huge one', async () => {
  const limit = { maxBytes: 1024 * 1024 };
  const padding = ' '.repeat(2 * limit.maxBytes);
  for (const bytes of [gzipSync(padding), workbookWith(padding)])
    await assert.rejects(readTable(bytes, limit), /more than 1 MB/);
});

test('a tiny workbook with a cell far out is refused before its empty grid is built', async () => {
  const farOut = ['<row r="900000"><c r="ZZ900000"><v>1</v></c></row>', '<row r="1e7"></row>'];
  for (const row of farOut) await assert.rejects(readTable(workbookWith(`<sheetData>${row}</sheetData>`)), /too many/);
});

test('figures are read as people write them, and nonsense is not a figure', () => {
  assert.deepEqual(['6,522', '6.522', '6 522', '4.0', '-', '4.5', '4x'].map(wholeNumberIn), [
    6522,
    6522,
    6522,
    4,
    null,
    NaN,
    NaN,
  ]);
  assert.deepEqual(['71,9', '−84.5', 'n/a', '1,234.5', '0x10'].map(decimalIn), [71.9, -84.5, null, NaN, NaN]);
});
