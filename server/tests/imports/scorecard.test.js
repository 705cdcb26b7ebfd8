import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sum } from '@golf-community/rules/common/arithmetic';
import { startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { countsOf, importContent, workbookOf } from '../support/testImports.js';

const { db, golfer, guest } = await startApi();

const CARD = [
  ['Hole', 1, 2, 3, 4, 5, 6, 7, 8, 9, 'Out', 'Rating', 'Slope', "Women's rating", "Women's slope"],
  ['Blue', 400, 410, 150, 500, 380, 390, 160, 510, 420, 3320, 35.6, 128, '', ''],
  ['Red', 300, 310, 110, 420, 290, 300, 120, 430, 330, 2610, 32.1, 112, 34.8, 119],
  ['Par', 4, 4, 3, 5, 4, 4, 3, 5, 4, 36, '', '', '', ''],
  ['Stroke Index', 3, 1, 9, 5, 7, 4, 8, 6, 2, '', '', '', '', ''],
  ["Women's SI", 1, 3, 9, 5, 7, 4, 8, 6, 2, '', '', '', '', ''],
];
const csv = (rows, separator = ',') => rows.map((cells) => cells.join(separator)).join('\n');
const CLEAN = csv(CARD);

const teesOf = async (id) => (await guest.get(`/courses/${id}`)).teeSets;
const load = (content, course, options) => importContent(db, 'scorecard', content, { course, ...options });

async function teesFrom(content, options) {
  const course = await listCourse(db, { teeSets: [] });
  await load(content, course, options);
  return (await teesOf(course)).map(({ id, ...tee }) => tee);
}

test('a tee rated for men and for women is two tee sets, each with its stroke indexes', async () => {
  const tees = (await teesFrom(CLEAN)).map((tee) => [
    tee.name,
    tee.gender,
    tee.courseRating,
    tee.slope,
    tee.holes[0].strokeIndex,
  ]);
  assert.deepEqual(tees, [
    ['Blue', 'men', 35.6, 128, 3],
    ['Red', 'men', 32.1, 112, 3],
    ['Red', 'women', 34.8, 119, 1],
  ]);
});

const [HOLES, BLUE, RED, PARS, MENS, WOMENS] = CARD.map((cells) => cells.slice(1, 10));
const headed = (label, cells, ...more) => [label, ...cells, ...more];
const PAR_AND_INDEXES = [headed('Par', PARS), headed('SI', MENS), headed("Women's SI", WOMENS)];

test("clubs' ways of printing ratings and both genders' figures read as the same card", async () => {
  const layouts = {
    'ratings beside the name': [
      headed('Hole', HOLES),
      headed('Blue (35.6/128)', BLUE),
      headed('Red M: 32.1/112 W: 34.8/119', RED),
      ...PAR_AND_INDEXES,
    ],
    'ratings beside the name, each followed by whose it is': [
      headed('Hole', HOLES),
      headed('Blue 35.6/128 (Men)', BLUE),
      headed('Red 32.1/112 M / 34.8/119 W', RED),
      ...PAR_AND_INDEXES,
    ],
    'a mark between two ratings that belongs to the first': [
      headed('Hole', HOLES),
      headed('Blue (Men) 35.6/128', BLUE),
      headed('Red 32.1/112 M 34.8/119 W', RED),
      ...PAR_AND_INDEXES,
    ],
    'ratings under Men and Women, and two indexes in a box': [
      headed('Hole', HOLES, 'Men', 'Women'),
      headed('Blue', BLUE, '35.6/128'),
      headed('Red', RED, '32.1/112', '34.8/119'),
      headed('Par', PARS),
      headed(
        'Handicap',
        MENS.map((index, at) => `${index}/${WOMENS[at]}`),
      ),
    ],
    'ratings in a table below, and rows that are not tees': [
      headed('Hole', ['1st', '2nd', '3rd', ...HOLES.slice(3).map((hole) => `${hole}th`)]),
      headed(
        'Blue',
        BLUE.map((length) => `${length} yds`),
      ),
      headed('Red', RED),
      ...PAR_AND_INDEXES,
      headed(
        'Green depth',
        HOLES.map((hole) => 25 + hole),
      ),
      headed(
        'Pace of play',
        HOLES.map((hole) => `${hole}:15`),
      ),
      ['Tee', 'Rating', 'Slope', 'Ladies rating', 'Ladies slope'],
      ['Blue', 35.6, 128],
      ['Red', 32.1, 112, 34.8, 119],
    ],
  };
  const clean = await teesFrom(CLEAN);
  for (const [layout, rows] of Object.entries(layouts)) assert.deepEqual(await teesFrom(csv(rows)), clean, layout);
});

const withHeadings = (...headings) => [...headings, ...CARD.slice(1)];
const holesThen = (...cells) => headed('Hole', HOLES, 'Out', ...cells);
const blanksThen = (...cells) => [...Array(11).fill(''), ...cells];
const holesDown = (rows) => CARD[0].map((_, at) => rows.map((row) => row[at]));
const RATED_TWICE = ['Rating', 'Slope', 'Rating', 'Slope'];

test("women's ratings are told apart by a letter, or by a heading of two lines", async () => {
  const clean = await teesFrom(CLEAN);
  for (const headings of [
    [holesThen('Rating', 'Slope', 'Rating (F)', 'Slope (F)')],
    [blanksThen('Men', '', 'Women', ''), holesThen(...RATED_TWICE)],
    [holesThen('Men', '', 'Ladies', ''), blanksThen(...RATED_TWICE)],
  ]) {
    const rows = withHeadings(...headings);
    for (const card of [rows, holesDown(rows)].map((each) => csv(each)))
      assert.deepEqual(await teesFrom(card), clean, card);
  }
  const byFigure = csv(withHeadings(holesThen('Rating', '', 'Slope', ''), blanksThen('M', 'W', 'M', 'W')));
  assert.deepEqual(await teesFrom(byFigure.replace('35.6,128,', '35.6,,128').replace('112,34.8', '34.8,112')), clean);
});

test('two different ratings for one tee and gender are refused', () =>
  assert.rejects(teesFrom(csv(withHeadings(holesThen(...RATED_TWICE)))), /Red has two ratings, 32.1 and 34.8/));

test('tees may be named by number', async () => {
  for (const card of [CLEAN, csv(holesDown(CARD))]) {
    const tees = await teesFrom(card.replace('Blue', '60').replace('Red', '52'));
    assert.deepEqual(
      tees.map((tee) => `${tee.name} ${tee.courseRating}`),
      ['60 35.6', '52 32.1', '52 34.8'],
    );
  }
});

test('a second Par and SI belong to the tees that they are printed with, and are asked about otherwise', async () => {
  const [holes, blue, red] = [headed('Hole', HOLES), headed('Blue', BLUE), headed('Ladies Red', RED)];
  const [par, first, second] = [headed('Par', PARS), headed('SI', MENS), headed('SI', WOMENS)];
  for (const rows of [
    [holes, blue, par, first, red, par, second],
    [holes, par, first, blue, second, red],
  ]) {
    const tees = (await teesFrom(csv(rows))).map((tee) => `${tee.name} ${tee.holes[0].strokeIndex}`);
    assert.deepEqual(tees, ['Blue 3', 'Red 1']);
  }
  await assert.rejects(teesFrom(csv([holes, blue, red, par, first, second])), /"SI" is on the card twice. Say whose/);
});

test('a card saved as people save it reads the same as a clean one', async () => {
  const clean = await teesFrom(CLEAN);
  const saved = {
    'semicolons and decimal commas': `\uFEFF${csv(CARD, ';').replaceAll('.', ',').replaceAll('\n', '\r\n')}`,
    'title and empty rows': `Fern Gully Golf Club\n\n${CLEAN.replace('\nPar', '\n,,,\nPar')}\nPlease repair pitch marks`,
    'holes down': csv(holesDown(CARD)),
    'upper case': CLEAN.toUpperCase(),
    'one stroke index blank': CLEAN.replace('Index,3', 'Index,'),
    workbook: workbookOf(CARD),
    ...Object.fromEntries(
      ['SI', 'S.I.', 'Index', 'HCP', 'Handicap'].map((name) => [name, CLEAN.replace('Stroke Index', name)]),
    ),
  };
  for (const [how, content] of Object.entries(saved)) assert.deepEqual(await teesFrom(content), clean, how);
});

test('a card printed as two blocks of nine is eighteen holes', async () => {
  const block = (first) =>
    csv([['Hole', ...CARD[0].slice(1, 10).map((hole) => hole + first)], CARD[1].slice(0, 10), CARD[3].slice(0, 10)]);
  const [blue] = await teesFrom(`${block(0)}\n\n${block(9)}`);
  assert.deepEqual([blue.holes.length, blue.par], [18, 72]);
});

test('metres come from a heading or the option', async () => {
  const firstHole = async (content, options) =>
    (await teesFrom(content, options)).map(({ name, holes }) => [name, holes[0].metres])[0];
  assert.deepEqual(await firstHole(CLEAN), ['Blue', 366]);
  assert.deepEqual(await firstHole(CLEAN, { metres: true }), ['Blue', 400]);
  for (const content of [
    CLEAN.replace('Blue', 'Blue (m)'),
    CLEAN.replace('Hole', 'Hole (metres)'),
    `Lengths in meters\n${CLEAN}`,
  ]) {
    assert.deepEqual(await firstHole(content), ['Blue', 400]);
  }
});

test('a note sets the unit only when it speaks of the card, and one that is not believed is reported', async () => {
  for (const [note, metres, unit, reported] of [
    ['A ball may be moved 1 metre from a sprinkler', false, 'yards', 1],
    ['Sprinklers are marked in metres', false, 'yards', 1],
    ['Marker posts are 150 yards from the green', true, 'metres', 1],
    ['Lengths in yards', true, 'metres', 1],
    ['All distances are in metres to the centre of the green', false, 'metres', 0],
    ['Fern Gully (metres)', false, 'metres', 0],
    ['Fern Gully scorecard in metres', false, 'metres', 0],
    ['Fern Gully – 3320 metres', false, 'metres', 0],
  ]) {
    const course = await listCourse(db, { teeSets: [] });
    const { leftOut } = await load(`${CLEAN}\n${note}`, course, { metres });
    assert.deepEqual([(await teesOf(course))[0].lengthUnit, leftOut.length], [unit, reported], note);
  }
});

test('"(M)" is men beside a tee that is marked for women in its place', async () => {
  for (const [red, blue] of [
    ['Red (Ladies)', 'men yards'],
    ['Red (F)', 'men yards'],
    ['Ladies Red (M)', 'null metres'],
  ]) {
    const tees = await teesFrom(
      csv([headed('Hole', HOLES), headed('Blue (M)', BLUE), headed(red, RED), headed('Par', PARS)]),
    );
    assert.deepEqual([`${tees[0].gender} ${tees[0].lengthUnit}`, tees[1].name, tees[1].gender], [blue, 'Red', 'women']);
  }
});

test('a bad card is refused by hole and reason, and nothing is written', async () => {
  const course = await listCourse(db);
  const before = await teesOf(course);
  const faults = [
    ['Par,4,4,3', 'Par,4,4,6', /Hole 3: Par must be/],
    ['Index,3,1', 'Index,3,3', /Hole 2 repeats hole 1's stroke index/],
    ['Index,3,1', 'Index,,', /Hole 1 has no stroke index/],
    ['300,310', '300,3l0', /Hole 2 from Red: Length/],
    ['400,410', '400,', /Hole 2 has no length from Blue/],
    ['128', '182', /Blue \(men\): Slope must be/],
    ['Out', '19', /hole 19/],
    ['Par', 'Score', /headed "Par"/],
  ];
  for (const [right, wrong, reason] of faults) await assert.rejects(load(CLEAN.replace(right, wrong), course), reason);
  assert.deepEqual(await teesOf(course), before);
});

test("a card replaces the directory's bare pars, and importing it again keeps its tees", async () => {
  const pars = CARD[3].slice(1, 10);
  const directory = `name,lat,lng,country,${pars.map((_, at) => `par ${at + 1}`)}\nKestrel Heath Golf Club,52,0,GB,${pars}`;
  await importContent(db, 'courses', directory);
  const [{ id }] = (await guest.get('/courses?q=kestrel')).items;
  assert.deepEqual(countsOf(await load(CLEAN, 'kestrel heath')), [3, 0, 0, 0]);
  const ids = (await teesOf(id)).map((tee) => tee.id);

  assert.deepEqual(countsOf(await load(CLEAN.replace('35.6', '35.7'), id)), [0, 1, 2, 0]);
  await importContent(db, 'courses', directory);
  assert.deepEqual(
    (await teesOf(id)).map((tee) => tee.id),
    ids,
  );
  assert.equal(ids.length, 3);
});

test('a name that fits several courses, or nearly fits one, is listed and not guessed at', async () => {
  for (const name of ['Otter Bay North', 'Otter Bay South']) await listCourse(db, { name });
  await assert.rejects(load(CLEAN, 'Otter Bay'), /Several courses match/);
  await assert.rejects(load(CLEAN, 'Oter Bay North'), /No course is called.*Otter Bay North/s);
});

const fileNamed = (name) => readFileSync(new URL(`files/card-${name}.csv`, import.meta.url), 'utf8');
const column = (tee, figure) => tee.holes.map((hole) => hole[figure]);

test("women's pars and stroke indexes that no tee is marked for go with the shortest", async () => {
  const tees = await teesFrom(fileNamed('womens-columns'));
  assert.deepEqual(
    tees.map(({ name, gender, par }) => `${name} ${gender} ${par}`),
    ['Blue null 36', 'Yellow null 36', 'Yellow women 37'],
  );
  assert.deepEqual(column(tees[2], 'strokeIndex'), [2, 6, 8, 4, 7, 5, 9, 1, 3]);
});

test('stroke indexes may be headed HI, Handi or Hndcp', async () => {
  const handi = fileNamed('handi-heading');
  for (const card of [fileNamed('hi-heading'), handi, handi.replace('Handi', 'Hndcp')]) {
    assert.deepEqual(column((await teesFrom(card))[0], 'strokeIndex').slice(0, 4), [7, 3, 15, 1]);
  }
});

test('a card with no hole numbers starts at hole 1, with or without its sums', async () => {
  const bare = fileNamed('no-hole-row');
  for (const card of [bare, bare.replace('5,4\n', '5,4,36\n').replace(',35.2', ',3420,35.2')]) {
    const [blue] = await teesFrom(card);
    assert.deepEqual(
      [blue.name, blue.par, sum(column(blue, 'yards')), blue.courseRating, blue.slope, blue.holes[0].strokeIndex],
      ['Blue', 36, 3420, 35.2, 121, 3],
    );
  }
});

test('a list with a row for each tee and hole is a card, unless it repeats or skips a hole', async () => {
  const list = fileNamed('row-per-tee-and-hole');
  const tees = (await teesFrom(list)).map((tee) =>
    [tee.name, tee.par, sum(column(tee, 'metres')), tee.holes[0].strokeIndex].join(),
  );
  assert.deepEqual(tees, ['White,36,3240,3', 'Red,36,2520,3']);
  await assert.rejects(teesFrom(list.replace('9,4,2,Red', '8,4,2,Red')), /Hole 8 is given twice for "Red"/);
  await assert.rejects(
    teesFrom(list.replace('9,4,2,Red,280', '').replace('White', 'WHITE')),
    /"Red" has no row for hole 9/,
  );
});

test('a list of tees and holes may give its unit in a column of its own', async () => {
  const list = fileNamed('row-per-tee-and-hole')
    .replace('distance_m', 'distance,unit')
    .replace(/(White,\d+)/g, '$1,m')
    .replace(/(Red,\d+)/g, '$1,yds');
  const [white, red] = await teesFrom(list);
  assert.deepEqual([sum(column(white, 'metres')), sum(column(red, 'yards'))], [3240, 2520]);
});

test('a card that leaves out ratings, stroke indexes or lengths keeps those that the tee has', async () => {
  const course = await listCourse(db, { teeSets: [] });
  await load(CLEAN, course);
  const [blue] = await teesOf(course);
  const [holes, lengths, pars] = [CARD[0], CARD[1], CARD[3]].map((cells) => cells.slice(0, 10));

  await load(csv([holes, lengths.with(1, 405), pars]), course);
  const longer = blue.holes.with(0, { ...blue.holes[0], yards: 405, metres: 370 });
  assert.deepEqual((await teesOf(course))[0], { ...blue, holes: longer });

  const parsOnly = await listCourse(db, { teeSets: [] });
  await load(csv([holes, lengths.with(0, 'Standard'), pars]), parsOnly);
  const measured = await teesOf(parsOnly);
  await load(csv([holes, pars]), parsOnly);
  assert.deepEqual(await teesOf(parsOnly), measured);
});

const rowOfWhite = (label, field) => [label, ...plainTee().holes.map((hole) => hole[field])];
const UNRATED_WHITE = csv([rowOfWhite('Hole', 'number'), rowOfWhite('White', 'yards'), rowOfWhite('Par', 'par')]);
const shareTee = async (course, changes) =>
  (await golfer()).put(`/courses/${course}/tees/${randomUUID()}`, plainTee({ shared: true, ...changes }));

test("what a card prints becomes the editor's, and a golfer's ratings beside it stay theirs to correct", async () => {
  const course = await listCourse(db, { teeSets: [] });
  const standing = async () => {
    const [{ source, slope, frontRating, holes }] = await teesOf(course);
    return [source, slope, frontRating, holes[0].yards, holes[0].par];
  };
  const withFirstHole = (changes) => plainTee().holes.with(0, { ...plainTee().holes[0], ...changes });
  await shareTee(course, { frontRating: 35.8, frontSlope: 110, holes: withFirstHole({ yards: 300 }) });
  await load(UNRATED_WHITE, course);
  assert.deepEqual(countsOf(await load(UNRATED_WHITE, course)), [0, 0, 1, 0]);
  assert.deepEqual(await standing(), ['golfer', 113, 35.8, 360, 4]);

  for (let n = 0; n < 2; n++) await shareTee(course, { slope: 131, holes: withFirstHole({ yards: 480, par: 5 }) });
  assert.deepEqual(await standing(), ['golfer', 131, 35.8, 360, 4]);
  await db.run('select undo_golfers_changes_to($1)', [course]);
  assert.deepEqual(await standing(), ['editor', null, null, 360, 4]);
});

test("a card with no ratings does not replace the directory's tee that a golfer has rated", async () => {
  const [, ...pars] = rowOfWhite('Par', 'par');
  const headings = pars.map((_, at) => `par ${at + 1}`);
  await importContent(db, 'courses', `name,lat,lng,country,${headings}\nOsprey Heath,53,0,GB,${pars}`);
  const [{ id }] = (await guest.get('/courses?q=osprey')).items;
  await shareTee(id, { name: 'Standard' });
  await load(UNRATED_WHITE, id);
  const slopes = (await teesOf(id)).map(({ name, slope }) => `${name} ${slope}`);
  assert.deepEqual(slopes, ['Standard 113', 'White null']);
});
