import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlayerList } from '../src/features/tournaments/playerList.js';

const read = async (list, entered = []) =>
  (await readPlayerList(list, entered)).map((player) => player.problem ?? [player.name, player.declaredIndex]);
const asFile = (text) => ({ file: Buffer.from(text).toString('base64') });

const CHAT_LINES = {
  'Ann Lee': ['Ann Lee', null],
  '1. Ann Lee 12.4': ['Ann Lee', 12.4],
  '12) Ann Lee (12)': ['Ann Lee', 12],
  '• Ann Lee - 12': ['Ann Lee', 12],
  'Ann Lee-12': ['Ann Lee', 12],
  'Ann Lee, 12,4': ['Ann Lee', 12.4],
  'Ann Lee,12.4': ['Ann Lee', 12.4],
  '3\tAnn\tLee\t+1.2': ['Ann Lee', -1.2],
  'Lee, Ann; hcp 7': ['Lee, Ann', 7],
  'Ann Lee (hcp: 7)': ['Ann Lee', 7],
  'Jo Smith-Hoff off scratch ⛳️': ['Jo Smith-Hoff', 0],
  '"Big" Jim O\'Neil 28': ['"Big" Jim O\'Neil', 28],
  '[05/06/2027, 09:14] Bob: Émile Roux 9': ['Émile Roux', 9],
  'Ann Lee\tn/a': ['Ann Lee', null],
  '=1+1': ['=1+1', null],
};

test('a list pasted from a chat reads as names and handicaps', async () => {
  assert.deepEqual(await read({ text: Object.keys(CHAT_LINES).join('\r\n') }), Object.values(CHAT_LINES));
});

test('a line that could be misread says why, and the rest are kept', async () => {
  const text = 'Saturday:\nAnn -1.2\nBob 64\nCat 12.4 14\nDan 8, Eve 9\nFay 3';
  const [title, minus, tooHigh, twoFigures, twoPlayers, good] = await read({ text });
  assert.match(title, /title/);
  assert.match(minus, /Write a plus handicap as \+1\.2/);
  assert.match(tooHigh, /"64" is not a handicap/);
  for (const problem of [twoFigures, twoPlayers]) assert.match(problem, /just a name and a handicap/);
  assert.deepEqual(good, ['Fay', 3]);
  for (const problem of await read({ text: 'Ann,-1.2\nAnn (-1.2)' })) assert.match(problem, /could mean either/);
  assert.match((await read({ text: 'Ann 12\t4' }))[0], /just a name and a handicap/);
});

test("a spreadsheet's columns are found by their headings, pasted or as a file", async () => {
  const players = [
    ['Ann Lee', 12.4],
    ['Bob Roy', null],
  ];
  const semicolons =
    'Spring meeting;;;\n\nSurname;First name;E-mail;Handicap Index\nLee;Ann;a@example.com;12,40\nRoy;Bob;;-';
  assert.deepEqual(await read(asFile(semicolons)), players);
  assert.deepEqual(await read({ text: 'No.\tPlayer\tHCP\tPaid\n1\tAnn Lee\t12.4\t40\n2\tBob Roy\t\t40' }), players);
  assert.deepEqual(await read(asFile('Ann Lee,12.4\nBob Roy,\n')), players);
  assert.deepEqual(await read({ text: 'Name\nAnn Lee 12.4\nBob Roy' }), players);
});

test('a name already entered, or given twice, is marked', async () => {
  const players = await readPlayerList({ text: 'ann lee\nBob\nBob' }, ['Ann Lee']);
  assert.deepEqual(
    players.map((player) => player.repeated),
    [true, false, true],
  );
});
