import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { directoryFiles, realData } from '../../../scripts/support/realData.js';
import { listedScorecard } from '../../src/importers/directory/listedScorecard.js';
import { readListings } from '../../src/importers/directory/readListings.js';
import { runImport } from '../../src/importers/runImport.js';
import { startApi } from '../support/testApi.js';

const { db, guest } = await startApi();
const files = directoryFiles();
const reports = await runImport(db, 'open-data', [], { from: realData('directory') });
await runImport(db, 'courses', [realData('directory', 'michigan.csv')]);

const search = async (q) => (await guest.get(`/courses?${new URLSearchParams({ q })}`)).items;
const total = (tee, field) => tee.holes.reduce((sum, hole) => sum + hole[field], 0);
const indexesOf = (tee) => tee.holes.map((hole) => hole.strokeIndex);
const ratingsOf = (tees, name) =>
  tees.filter((tee) => tee.name === name).map((tee) => `${tee.gender} ${tee.courseRating}/${tee.slope}`);

async function importCard(file, name) {
  const [course] = await search(`${name} michigan`);
  await runImport(db, 'scorecard', [realData('scorecards', `${file}.csv`)], { course: course.id });
  return (await guest.get(`/courses/${course.id}`)).teeSets;
}

test("OpenGolfAPI's three releases add up to 7,016 18-hole and 2,817 9-hole cards, less those of ranges", async () => {
  const sources = await db.all(
    `select facts, exists (select from tee_sets where course_id = s.course_id and stroke_indexes is not null) as has_card
     from course_sources s where key like 'id:%'`,
  );
  assert.equal(sources.length, 16_916 - 85);
  const newest = await readListings(readFileSync(files.findLast((file) => file.includes('opengolfapi'))));
  const newestIds = new Set(newest.map(({ facts }) => facts.id));
  assert.equal(newestIds.size, 15_667);

  const carded = sources.filter(
    ({ facts }) => newestIds.has(facts.id) && listedScorecard(facts).holes?.[0].strokeIndex,
  );
  const countOf = (holeCount) => carded.filter(({ facts }) => listedScorecard(facts).holes.length === holeCount).length;
  assert.deepEqual([countOf(18), countOf(9)], [7016 - 6, 2817 - 8]);
  assert.deepEqual(
    carded.filter(({ hasCard }) => !hasCard),
    [],
  );
});

test('no American course has a placeholder for a phone number, and thousands keep a real one', async () => {
  const shared = await db.all(
    `select phone from courses where country = 'US' and phone is not null group by phone
     having count(distinct region) > 3 or phone in ('9999999999', '2545352419', '2147483647')`,
  );
  assert.deepEqual(shared, []);
  assert.ok((await db.run(`select from courses where country = 'US' and phone is not null`)) > 6000);
});

test("Europe's 1,126 nameless points are left out, and each phone is one number", async () => {
  assert.deepEqual(
    reports.at(-1).leftOut.flatMap(({ reason }) => (/not a golf course/.test(reason) ? [] : reason)),
    Array(1126).fill('It has no name.'),
  );
  assert.deepEqual(await db.all(`select phone from courses where phone ~ '[;,]'`), []);
  assert.equal((await search('tuttendorfl'))[0].timeZone, 'Europe/Vienna');
});

test("Michigan's courses are listed once, and its two pairings of nines are courses of their own", async () => {
  for (const name of [
    'College Fields',
    'Legacy Ottawa',
    'Cadillac Country Club Cherry',
    'Mulberry Hills',
    'Huron Hills',
  ]) {
    assert.equal((await search(`${name} michigan`)).length, 1, name);
  }
  for (const [club, pairing] of [
    ['Majestic Walden', '19-27/1-9'],
    ['Boulder Pointe', 'Peaks/Dunes'],
  ]) {
    const names = (await search(club)).map(({ name }) => name);
    assert.ok(names.length > 1 && names.some((name) => name.endsWith(pairing)), club);
  }
});

test('importing it all again adds nothing', async () => {
  const again = await runImport(db, 'courses', files, { dryRun: true });
  assert.deepEqual(
    again.map(({ added }) => added),
    [0, 0, 0, 0, 0],
  );
});

test('every course has a town and its credits, and none is a range or beside its namesake', async () => {
  const untidy = await db.all(
    `select name from courses c
     where town is null or name ~* '^driving range|mini.?golf' or name ~ '(tm| The)$' or exists (
       select from courses where listed and sort_name = c.sort_name and id <> c.id and (point <-> c.point) * 6371 < 2)`,
  );
  assert.deepEqual(untidy, []);
  assert.match((await guest.get(`/courses/${(await search('pebble beach'))[0].id}`)).credits.join(), /OpenGolfAPI/);
});

test('well-known courses are found as golfers name them', async () => {
  const wanted = {
    'royal birkdale golf corse': 'Royal Birkdale Golf Club',
    'real club valderrama': 'Club de Golf Valderrama',
    'royal troon': 'Royal Troon Golf Club – Old Course',
    'le golf national': 'Golf National',
    'pebble beach': 'Pebble Beach Golf Links',
  };
  for (const [typed, name] of Object.entries(wanted)) assert.equal((await search(typed))[0].name, name);
});

test('a name with one typo is found', async () => {
  const courses = await db.all(
    `select name from courses where name ~ '^[A-Za-z]{6,} [A-Za-z]{4,} ' order by md5(name) limit 100`,
  );
  for (const [at, { name }] of courses.entries()) {
    const typos = [name[4] + name[3], name[4], `q${name[4]}`, name[3] + name[3] + name[4]];
    const typed = name.slice(0, 3) + typos[at % 4] + name.slice(5);
    assert.ok(
      (await search(typed)).some((course) => course.name === name),
      typed,
    );
  }
});

test('short forms and words run together find their courses', async () => {
  const wanted = {
    'ft myers': /Fort Myers/,
    'mt. hood': /Mount Hood/,
    pebblebeach: /Pebble Beach/,
    eaglecreek: /Eagle Creek/,
  };
  for (const [typed, name] of Object.entries(wanted)) assert.match((await search(typed))[0].name, name);
});

test("Bethpage Red has no card, but offers 18 pars that make its total's 70", async () => {
  const { teeSets, knownHoles } = await guest.get(`/courses/${(await search('Red At Bethpage'))[0].id}`);
  assert.deepEqual([teeSets, total({ holes: knownHoles }, 'par')], [[], 70]);
});

test('College Fields has five tees, and Blue is 6,522 yards, 71.9/128, par 71', async () => {
  const tees = await importCard('college-fields', 'College Fields');
  assert.deepEqual(
    [tees.length, total(tees[0], 'yards'), tees[0].par, ratingsOf(tees, 'Blue')],
    [5, 6522, 71, ['null 71.9/128']],
  );
});

test("Cadillac has men's and women's ratings and stroke indexes", async () => {
  const tees = await importCard('cadillac', 'Cadillac Country Club');
  assert.deepEqual(ratingsOf(tees, 'Blue'), ['men 69.3/130', 'women 75.7/133']);
  assert.deepEqual([indexesOf(tees[0])[0], indexesOf(tees[1])[0]], [11, 7]);
});

test("Legacy's Yellow is rated for women only, and their hole 10 takes the index left over", async () => {
  const tees = await importCard('legacy', 'Legacy Ottawa');
  assert.deepEqual([ratingsOf(tees, 'Yellow'), indexesOf(tees.at(-1))[9]], [['women 67.6/106'], 10]);
});

test("Huron Hills' White is 5,071 yards and par 67, rated for both", async () => {
  const tees = await importCard('huron-hills', 'Huron Hills');
  assert.deepEqual(
    [total(tees[0], 'yards'), tees[0].par, ratingsOf(tees, 'White')],
    [5071, 67, ['men 64.1/115', 'women 69/117']],
  );
});

test('Majestic is unrated, and its two nines become odd and even', async () => {
  const [gold] = await importCard('majestic', 'Majestic Walden 19-27/1-9');
  assert.deepEqual(
    [gold.courseRating, indexesOf(gold)],
    [null, [7, 9, 15, 3, 1, 5, 17, 13, 11, 2, 10, 8, 18, 4, 14, 12, 16, 6]],
  );
});

test('Boulder Pointe has no stroke indexes', async () => {
  const tees = await importCard('boulder-pointe', 'Boulder Pointe Peaks/Dunes');
  assert.deepEqual([...new Set(tees.flatMap(indexesOf))], [null]);
});

test('Mulberry Hills is refused, naming hole 19', () =>
  assert.rejects(importCard('mulberry-hills', 'Mulberry Hills'), /hole 19/));

test('Torrey Pines South has 18 holes, each with its own green, tees and sand', async () => {
  const course = 'South At Torrey Pines Municipal Golf Course';
  const [{ leftOut }] = await runImport(db, 'holes', [realData('geometry', 'torrey-pines-south.overpass.json')], {
    course,
  });
  const { holes } = await guest.get(`/courses/${(await search(course))[0].id}/guide`);
  const distinct = (kind) =>
    new Set(holes.flatMap(({ shapes }) => shapes[kind].map((outline) => JSON.stringify(outline)))).size;
  const strays = leftOut.filter(({ reason }) => /not part/.test(reason));

  assert.equal(new Set(holes.map(({ shapes }) => JSON.stringify(shapes.green[0]))).size, 18);
  assert.deepEqual(
    holes.filter(({ shapes }) => shapes.water.length).map(({ number }) => number),
    [18],
  );
  assert.ok(holes.every(({ shapes }) => shapes.tees.length && shapes.bunkers.length));
  assert.deepEqual(
    [distinct('tees') + distinct('bunkers') + strays.length, leftOut.length - strays.length],
    [84 + 82, 18],
  );
});
