import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlayerList } from '../../src/features/tournaments/playerList.js';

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
  'Jo Low plus 2': ['Jo Low', -2],
  'Hal Jay h/c 12': ['Hal Jay', 12],
  'Ian Key HI 12.3': ['Ian Key', 12.3],
  'Ian Key: Handicap Index 12.3': ['Ian Key', 12.3],
  'Kay May = 14': ['Kay May', 14],
  'Kay May plays off 14': ['Kay May', 14],
  'Gus Ito 18hcp': ['Gus Ito', 18],
  'Gus Ito (hcp18)': ['Gus Ito', 18],
  'Lee Ng/14': ['Lee Ng', 14],
  'Kim Soon-hi 14': ['Kim Soon-hi', 14],
  "Tee O'Hara 7": ["Tee O'Hara", 7],
  'Ralph 7': ['Ralph', 7],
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
  const players = await readPlayerList({ text: 'ann lee\nBob\nBob' }, [{ name: 'Ann Lee' }]);
  assert.deepEqual(
    players.map((player) => player.repeated),
    [true, false, true],
  );
});

test('titles, and lines that could be read two ways, are flagged', async () => {
  const doubts = [
    [/title/, ['Group 1', 'Flight 3', '*Group B*', 'Tee 10 - 09:10', '1st tee', 'Reserves']],
    [/just a name/, ['09:10 Ann Lee 12', 'Ann Lee12', 'Ann & Bob', 'Ann/Bob 14', 'Name Handicap', 'Who,Handicap']],
    [/could mean either/, ['Jo Low minus 2', 'Jo Low hcp -2']],
    [/part of the name/, ['Sun Hi 12']],
    [/already allows for the course/, ['Ann Lee playing hcp 14', 'Ann Lee (CH 14)']],
  ];
  for (const [reason, lines] of doubts) {
    for (const text of lines) assert.match(String(await read({ text })), reason, text);
  }
  assert.match((await read({ text: 'Name,Index\nGroup 1,\nAnn,9' }))[0], /title/);
});

test('any one heading for an index is read, and other handicaps refuse the list with the reason', async () => {
  const under = (headings, cells = '12.4') => read({ text: `${headings}\nAnn Lee,${cells}` });
  const ann = [['Ann Lee', 12.4]];
  for (const heading of ['WHS Index', 'Exact Handicap', 'Current Handicap', 'GHIN Index', 'H.I.', "H'cap", 'H/C']) {
    assert.deepEqual(await under(`Member Name,${heading}`), ann, heading);
  }
  assert.deepEqual(await read({ text: 'Golfer Name\tHandicap\nAnn Lee\t12.4' }), ann);
  assert.deepEqual(await under('Players,24\nName,WHS Index'), ann);
  for (const other of ['Course Handicap', 'Handicap', 'Index', 'WHS ID', 'Low Index']) {
    assert.deepEqual(await under(`Name,${other},WHS Index`, '14,12.4'), ann, other);
  }
  for (const heading of ['Playing Handicap', 'Course Handicap', 'PH']) {
    await assert.rejects(under(`Name,${heading}`), new RegExp(`"${heading}" already allows for the course`));
  }
  await assert.rejects(under('Name,Club Handicap,Society Handicap', '9,12'), /Either "Club Handicap" or "Society/);
});

test('teams are read from a row, a column, a line or a title each', async () => {
  const event = { format: 'stroke', play: 'betterBall', teamSize: 2 };
  async function teamsIn(text) {
    const players = (await readPlayerList({ text }, [], event)).filter(({ problem }) => !problem);
    return players.map(({ team, name, declaredIndex }) => [team, name, declaredIndex].join('|')).join('; ');
  }
  assert.equal(
    await teamsIn('Team_Label,Player_1,Player_2\nOwls,Ann Lee,Bob Roy\nLarks,Cat Diaz,'),
    'Owls|Ann Lee|; Owls|Bob Roy|; Larks|Cat Diaz|',
  );
  for (const text of [
    'Player 1,Hcp 1,Player 2,Hcp 2\nAnn Lee,12.4,Bob Roy,+1',
    'Player 1\tHcp\tPlayer 2\tHcp\nAnn Lee\t12,4\tBob Roy\t+1',
    'Team,Player 1 First Name,Player 1 Surname,Player 1 Index,Player 2 First Name,Player 2 Surname,Player 2 Index\n1,Ann,Lee,12.4,Bob,Roy,+1',
    'Name;Handicap;Team No\nAnn Lee;12,4;1\nBob Roy;+1;1',
    '1. Ann Lee (12.4) & Bob Roy +1',
    'Ann Lee/12,4 and Bob Roy, hcp +1',
    'Team 1: Ann Lee 12.4, Bob Roy +1',
    'Saturday:\nTeam 1\nAnn Lee: 12.4\nBob Roy +1',
  ]) {
    assert.equal(await teamsIn(text), 'Team 1|Ann Lee|12.4; Team 1|Bob Roy|-1', text);
  }
  assert.equal(await teamsIn('Saturday:\nLee, Ann 12\nBob\tRoy\t8\nCat'), '|Lee, Ann|12; |Bob Roy|8; |Cat|');
  assert.equal(await teamsIn('Team,Player 1\nOwls,Ann Lee'), 'Owls|Ann Lee|');
});

test('under headings, a handicap typed beside the name is still a handicap', async () => {
  assert.deepEqual(await read({ text: 'Name,Hcp\nAnn Roy,4\nSample Lee 12\nPlayer 2,' }), [
    ['Ann Roy', 4],
    ['Sample Lee', 12],
    ['Player 2', null],
  ]);
});

test('several names on one line are not taken for one player', async () => {
  for (const text of ['Ann Lee, Bob Roy, Cat Diaz', 'ann, bob, cat', 'Ann Lee; Bob Roy', 'Ann Lee Bob Roy Cat Diaz']) {
    assert.match((await read({ text }))[0], /several players/, text);
  }
  for (const text of ['Lee, Ann Marie', 'Lee, Bob, Jr.', 'van der Berg, Jan Willem', 'María del Carmen García López']) {
    assert.deepEqual(await read({ text }), [[text, null]]);
  }
});

test('a list pasted again corrects a handicap, unless it gives none or the name could be two players', async () => {
  const entered = ['Ann', 'Bob', 'Cat', 'Dee', 'Dee'].map((name, id) => ({ id, name, index: 10 }));
  const rows = await readPlayerList({ text: 'ann 12\nBob 10\nCat\nDee 3' }, entered, { id: 'event' });
  assert.deepEqual(
    rows.map(({ corrects }) => corrects),
    [{ id: 0, index: 10 }, undefined, undefined, undefined],
  );
});
