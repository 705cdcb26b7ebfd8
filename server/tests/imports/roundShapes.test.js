import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { grossOf } from '../../src/features/roundFiles/cards.js';
import { readRoundFile } from '../../src/features/roundFiles/reading/readRoundFile.js';
import { workbookOf } from '../support/testImports.js';

const HOLES = Array.from({ length: 18 }, (_, at) => at + 1);
const every = (value, count = 18) => Array(count).fill(value);
const sample = (name) => readFileSync(new URL(`files/rounds-${name}.csv`, import.meta.url), 'utf8');
const lines = (...rows) => rows.join('\n');

const read = (file, options) =>
  readRoundFile(Buffer.from(file), { timeZone: 'UTC', ownName: 'Kit Sample', ...options });
const cardsIn = async (...file) => (await read(...file)).rows.map((row) => row.card);
const roundsIn = async (...file) =>
  (await read(...file)).rows.map(({ card, note }) => note ?? `${card.date} ${grossOf(card)}/${card.holeCount}`);

test('each shape reads the same with other separators, line endings, date spellings and a title', async () => {
  const dated = (spell) => (text) => text.replace(/2026-05-(\d\d)|5\/(\d\d)\/(?:20)?26/g, (_, a, b) => spell(a ?? b));
  const savings = [
    (text) => text.replaceAll(',', ';').replace(/(\d)\.(\d)/g, '$1,$2'),
    (text) => text.replaceAll(',', '\t').replace(/\r?\n/g, '\r\n'),
    (text) => `\uFEFFMy golf, 2026\n\n${text}\nKept by hand`,
    dated((day) => `${day}.05.2026`),
    dated((day) => `"Sat, May ${day}, 2026"`),
    dated((day) => `${day}MAY26`),
  ];
  for (const name of [
    'several-golfers',
    'course-names',
    'row-per-hole',
    'totals-only',
    'nine-with-18-rating',
    'no-course-column',
  ]) {
    const options = { players: ['Sam Sample'] };
    const clean = await cardsIn(sample(name), options);
    for (const save of savings) assert.deepEqual(await cardsIn(save(sample(name)), options), clean, name);
  }
});

test('a row of small numbers is not taken for the headings', async () => {
  const file = lines('Date,Score,Birdies,Pars,Bogeys,Doubles', '2026-05-16,90,1,2,11,4');
  assert.deepEqual(await roundsIn(file), ['2026-05-16 90/18']);
});

test('golfers under a blank or unknown heading are told apart, and notes are not golfers', async () => {
  const namesIn = async (file) => (await read(file)).playerQuestion?.names;
  for (const heading of ['', 'Pelaaja', 'Col3']) {
    assert.deepEqual(await namesIn(sample('several-golfers').replace('Player', heading)), [
      'Sam Sample',
      'Eve Example',
    ]);
  }
  assert.deepEqual(await namesIn(lines('Date,Kuka,Score', '2026-05-16,Kit,90', '2026-05-17,Eve,76')), ['Kit', 'Eve']);
  assert.equal(await namesIn(lines('Date,Sky,Score', '2026-05-16,Sun,90', '2026-05-17,Rain,96')), undefined);
  assert.equal(await namesIn(lines('Date,Notes,Score', '2026-05-16,Early,90', '2026-05-16,Late,96')), undefined);
});

test('an untidy log gives its rounds, and passes over its par row, subtitles and averages', async () => {
  const file = lines(
    `Date (dd/mm/yy),Golfer,${HOLES},Total,Total,Par 3,Par 4`,
    `Par,,${every(4)},72`,
    '2025 season',
    `24/05/25,Kit,${every(5)},90,90,3,5`,
    `,Eve,${every(4)},72`,
    `31/05/25,Eve,${every('')},85`,
    `,Average,${every(4.5)},82.3`,
  );
  assert.deepEqual((await read(file)).playerQuestion, { names: ['Kit', 'Eve'] });
  assert.deepEqual(await roundsIn(file, { players: ['Eve'] }), ['2025-05-24 72/18', '2025-05-31 85/18']);
  const [{ holes }] = await cardsIn(file, { players: ['Kit'] });
  assert.deepEqual(
    holes.map((hole) => hole.par),
    every(4),
  );
});

test("a total is a nine's where the file says so, or where it is far below the golfer's others", async () => {
  const totals = ['104,,', '99A,,', '63,,', '66,,55.2', '52,Back 9,', '70,14,', '45,18,', 'DNF,,'];
  assert.deepEqual(await roundsIn(lines('Date,Score,Holes,Rating', ...totals.map((cells) => `2026-05-16,${cells}`))), [
    ...['104/18', '99/18', '63/9', '66/18', '52/9'].map((round) => `2026-05-16 ${round}`),
    'A total counts over 9 or 18 holes, and this is over 14.',
    'A total of 45 does not fit 18 holes.',
    'It has no scores.',
  ]);
  assert.deepEqual(await roundsIn(lines('Date,Score (net),Score +/-,Total', '2026-05-16,72,18,90')), [
    '2026-05-16 90/18',
  ]);
});

test('rows of holes make two rounds on one day, with the date written once and totals between', async () => {
  const nine = (date, strokes) => HOLES.slice(0, 9).map((hole) => `${hole === 1 ? date : ''},${hole},${strokes}`);
  const file = lines('Date,Hole #,Score', ...nine('2026-05-16', 5), ',Out,45', ...nine('2026-05-16', 4));
  assert.deepEqual(await roundsIn(file), ['2026-05-16 45/9', '2026-05-16 36/9']);
});

test('every sheet of rounds is read, unless each is a golfer of their own or one is chosen', async () => {
  const sheet = (date, score) => [
    ['Date', 'Course', 'Score'],
    [date, 'Sample Heath', score],
  ];
  const years = workbookOf([['Read me']], sheet('2025-05-16', 90), sheet('2026-05-16', 85));
  assert.deepEqual(await roundsIn(years), ['2025-05-16 90/18', '2026-05-16 85/18']);
  assert.deepEqual(await roundsIn(years, { sheet: 'Sheet3' }), ['2026-05-16 85/18']);
  const partners = workbookOf(sheet('2026-05-16', 90), sheet('2026-05-16', 85));
  assert.deepEqual((await read(partners)).playerQuestion, { names: ['Sheet1', 'Sheet2'] });
});

test('a sheet of costs beside the scores is not read as rounds', async () => {
  const costs = [
    ['Date', 'Item', 'Total'],
    ['2026-05-17', 'Green fee', 85],
  ];
  const scores = [
    ['Date', 'Score'],
    ['2026-05-16', 90],
  ];
  assert.deepEqual(await roundsIn(workbookOf(costs, scores)), ['2026-05-16 90/18']);
  assert.deepEqual(await roundsIn(workbookOf([['Date', 'Total'], scores[1]])), ['2026-05-16 90/18']);
});

test("Golf Pad's zip file gives cards with the ratings from its list of rounds", async () => {
  const files = {
    'Holes.csv': sample('row-per-hole').replace('left,', 'hit,GIR'),
    'Rounds.csv': lines(
      'player name,date,start time,course name,course holes,tee name,rating,slope,completed holes,gross score',
      'Sam Sample,5/16/2026,9:00,Sample Heath,18,White,71.2,128,18,90',
      'Sam Sample,5/17/2026,9:00,Sample Heath,18,White,71.2,128,9,44',
    ),
    'Shots.csv': lines('date,course name,hole number,shot number', '5/16/2026,Sample Heath,1,1'),
  };
  const zip = zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));
  assert.deepEqual(await roundsIn(zip), ['2026-05-16 90/18', '2026-05-17 44/9']);
  const [{ courseRating, slope, holes }] = await cardsIn(zip);
  assert.deepEqual(
    [courseRating, slope, holes[0].score.gir, holes[1].score.gir, holes[1].score.fairwaySide],
    [71.2, 128, true, false, 'left'],
  );
});

test("an 18Birdies archive gives nines, unplayed holes and totals, on the golfer's own dates", async () => {
  const rounds = [
    { strokes: 45, score: 9, holeStrokes: every(5, 9) },
    { strokes: 45, score: 9, holeStrokes: [...every(0, 9), ...every(5, 9)] },
    { strokes: 85, score: 17, holeStrokes: every(5).with(4, 0) },
    { strokes: 91, score: 19, holeStrokes: every(0) },
    { strokes: 62, score: 26 },
    { strokes: 0, score: 0, holeStrokes: [] },
  ].map((round) => ({ ...round, timestamp: Date.parse('2026-05-17T02:00:00Z') }));
  const file = [JSON.stringify({ myData: { activityData: { rounds } } }), { timeZone: 'America/Denver' }];
  const played = ['45/9', '45/9', '85/18', '91/18', '62/9'].map((round) => `2026-05-16 ${round}`);
  assert.deepEqual(await roundsIn(...file), [...played, 'It has no scores.']);
  const [, back, short] = await cardsIn(...file);
  assert.deepEqual([back.layout, short.holes[4].score], ['back', null]);
});

test('a scratched hole in Hole19 is a pick-up, and stats that were not kept are not zeros', async () => {
  const scores = (strokes) =>
    HOLES.map((sequence) => ({
      hole: { sequence, par: 4, si: sequence },
      total_of_strokes: strokes,
      total_of_putts: 0,
      green_in_regulation: false,
      scratched: sequence === 2,
    }));
  const data = [5, null].map((strokes) => ({ started_at: '2026-05-16 09:30:00 UTC', scores: scores(strokes) }));
  const [{ card }, unscored] = (await read(JSON.stringify({ data }))).rows;
  const [first, second] = card.holes.map((hole) => hole.score);
  assert.deepEqual([first.putts, first.gir, second.pickedUp, unscored.note], [null, null, true, 'It has no scores.']);
  await assert.rejects(read('{"data":[null,7]}'), /no rounds from 18Birdies or Hole19/);
});

test("a score made with shared shots is not the golfer's own", async () => {
  const [team, own] = await roundsIn(lines('Date,Score,Format', '2026-05-16,64,Texas scramble', '2026-05-17,90,Medal'));
  assert.match(team, /not your own/);
  assert.equal(own, '2026-05-17 90/18');
});

test('a run of holes with 0 putts had no stats kept, while a single one is a chip-in', async () => {
  const putts = [2, 0, 2, 1, ...every(0, 14)];
  const rows = HOLES.map((hole) => `2026-05-16,Sample Links,${hole},5,${putts[hole - 1]},no`);
  const [{ holes }] = await cardsIn(lines('Date,Course,Hole,Score,Putts,GIR', ...rows));
  const column = (stat) => holes.map(({ score }) => score[stat]);
  assert.deepEqual(column('putts'), [2, 0, 2, 1, ...every(null, 14)]);
  assert.deepEqual(column('gir'), [...every(false, 4), ...every(null, 14)]);
});

test('zeros where no stats were kept are not a pick-up’s putts either, nor missed fairways', async () => {
  async function statsWith(fairwayOn) {
    const rows = HOLES.map((hole) => `2026-05-16,${hole},${[1, 7].includes(hole) ? 'X' : 5},0,0,${fairwayOn(hole)}`);
    const [{ holes }] = await cardsIn(lines('Date,Hole,Score,Putts,GIR,Fairway', ...rows));
    return holes.map(({ score }) => [score.putts, score.gir, score.fairway]);
  }
  assert.deepEqual(await statsWith(() => 0), every([null, null, null]));
  assert.deepEqual(await statsWith((hole) => Number(hole > 9)), [
    ...every([null, null, 'miss'], 9),
    ...every([null, null, 'hit'], 9),
  ]);
});

test('a total over both nines, named as such, is over 18 holes', async () => {
  const rows = ['Front & back,88', 'Out/In,88', 'Back 9 + front 9,88', 'Front,44'].map((row) => `2026-05-16,${row}`);
  const cards = await cardsIn(lines('Date,Holes,Score', ...rows));
  assert.deepEqual(
    cards.map((card) => card.holeCount),
    [18, 18, 18, 9],
  );
});
