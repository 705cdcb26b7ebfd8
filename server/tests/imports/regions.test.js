import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { metresBetween } from '@golf-community/rules/geometry/projection';
import { startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { countsOf, importContent } from '../support/testImports.js';
import { mapAround } from '../support/testMaps.js';

const { db, guest } = await startApi();
const [LAKES, OAKS, PINES] = ['443544354', '354443445', '534434544'].map((pars) => [...pars].map(Number));
const PAR_70 = [...'344534444434453444'].map(Number);
const named = (name) => ({ 'golf:course:name': name });
const fileOf = (name) => readFileSync(new URL(`files/${name}`, import.meta.url));
const parsOf = (course) => course.teeSets[0].holes.map(({ par }) => par);
const guideOf = async ({ id }) => (await guest.get(`/courses/${id}/guide`)).holes;

let sites = 0;
/** A patch of France that no other test uses. */
function freshGround() {
  const place = { lat: 46 + 0.15 * sites++, lng: 2.5 };
  async function courses() {
    const rows = await db.all('select id from courses where abs(lat - $1) < 0.05 order by sort_name', [place.lat]);
    return Promise.all(rows.map(({ id }) => guest.get(`/courses/${id}`)));
  }
  return { place, courses, ...mapAround(place) };
}
const importMap = (elements, options) =>
  importContent(db, 'holes', JSON.stringify({ elements: elements.flat() }), options);

test('a course that the directory lacks is added with its country, town, card and hole names, once', async () => {
  const { outline, holes, courses } = freshGround();
  const map = [outline('Golf du Héron'), holes(PAR_70)];
  Object.assign(map[1][0].tags, { name: 'Le Moulin' });
  Object.assign(map[1][1].tags, { name: 'Trou 2' });
  assert.deepEqual(countsOf(await importMap(map, { dryRun: true })), [18, 0, 0, 0]);
  assert.deepEqual(await courses(), []);
  await importMap(map);
  assert.deepEqual(countsOf(await importMap(map)), [0, 0, 18, 0]);

  const [course, ...others] = await courses();
  assert.deepEqual([course.name, course.country, course.timeZone, others], ['Golf du Héron', 'FR', 'Europe/Paris', []]);
  assert.ok(course.town && course.credits.includes('© OpenStreetMap contributors'));
  assert.deepEqual([parsOf(course), course.teeSets[0].holes[17].strokeIndex], [PAR_70, 18]);
  assert.deepEqual(
    (await guideOf(course)).flatMap(({ name }) => name ?? []),
    ['Le Moulin'],
  );
});

test("the map corrects its own card, and never the editor's", async () => {
  const { outline, holes, courses } = freshGround();
  const map = [outline('Golf des Saules'), holes(LAKES)];
  await importMap(map);
  map[1][0].tags.par = '5';
  assert.deepEqual(countsOf(await importMap(map)), [0, 1, 8, 0]);
  const [course] = await courses();
  assert.equal(parsOf(course)[0], 5);

  await db.run('update tee_sets set pars[2] = 3 where course_id = $1', [course.id]);
  await importMap(map);
  assert.equal(parsOf((await courses())[0])[1], 3);
});

test('half an eighteen makes no nine-hole card, but its pars start a golfer off', async () => {
  const { outline, holes, courses } = freshGround();
  const club = outline('Golf du Lavoir');
  club.tags['golf:course'] = '18_hole';
  await importMap([club, holes(LAKES)]);
  const [{ teeSets, knownHoles }] = await courses();
  assert.deepEqual([teeSets, knownHoles.map(({ par }) => par)], [[], [...LAKES, ...Array(9).fill(null)]]);
});

test('two unnamed courses are followed from green to tee, and the listed one is known by its pars', async () => {
  const { place, outline, holes, courses } = freshGround();
  const id = await listCourse(db, { ...place, name: 'Les Étangs' });
  const map = [
    outline('Golf Les Étangs'),
    holes(PAR_70, { from: [100, 0] }),
    holes([...LAKES, ...LAKES], { from: [-100, 0], step: -70 }),
  ];
  await importMap(map);
  const [short, long] = await courses();
  assert.deepEqual([short.name, long.name, long.id], ['Les Étangs – Par 70', 'Les Étangs – Par 72', id]);
  assert.deepEqual([short.club.name, short.club.courses.length], ['Les Étangs', 2]);
  assert.ok((await guideOf(long)).every(({ shapes }) => shapes.line[0].lng < place.lng));

  await db.run(`update courses set name = 'Le Vallon', listed = false where id = $1`, [short.id]);
  assert.deepEqual(countsOf(await importMap(map)), [0, 0, 36, 0]);
});

test('courses that meet at the turn are reported, not guessed at', async () => {
  const { outline, holes, courses } = freshGround();
  const { leftOut } = await importMap([
    outline('Golf du Carrefour'),
    holes(LAKES, { from: [-600, 0] }),
    holes(OAKS, { from: [600, 0], step: -70 }),
    holes(PINES, { from: [0, 400], firstNumber: 10 }),
  ]);
  assert.match(leftOut[0].reason, /cannot be told apart at hole 10/);
  assert.deepEqual(
    (await courses()).map(({ teeSets }) => teeSets),
    [[]],
  );
});

test('holes that might be either of two listed courses wait for the editor to say', async () => {
  const { place, outline, holes, courses } = freshGround();
  const [east] = await Promise.all(
    ['Bois Est', 'Bois Ouest'].map((name) => listCourse(db, { ...place, name, teeSets: [] })),
  );
  const map = [
    outline('Bois'),
    holes(PAR_70, { from: [100, 0] }),
    holes([...LAKES, ...OAKS], { from: [-100, 0], step: -70 }),
  ];
  const report = await importMap(map);
  assert.deepEqual(countsOf(report), [0, 0, 0, 2]);
  await assert.rejects(importMap(map, { course: east }), /--mapped-as and one of:\n {2}Par 7\d\n {2}Par 7\d$/);
  await importMap(map, { course: east, mappedAs: 'par 70' });
  assert.deepEqual(
    (await courses()).map(({ name, par }) => [name, par]),
    [
      ['Bois Est', 70],
      ['Bois Ouest', null],
    ],
  );
});

test('three named nines make every pairing, and the listed card stays with its own two', async () => {
  const { place, outline, holes, courses } = freshGround();
  const card = plainTee({ holes: [...PINES, ...LAKES].map((par, at) => ({ number: at + 1, par })) });
  const id = await listCourse(db, { ...place, name: 'Trois Vallées', teeSets: [card] });
  const map = [
    outline('Trois Vallées'),
    ...Object.entries({ Lakes: LAKES, Oaks: OAKS, Pines: PINES }).map(([name, pars], at) =>
      holes(pars, { from: [0, 400 * at], tags: named(name) }),
    ),
  ];
  delete map[2][4].tags['golf:course:name'];
  await importMap(map);
  assert.deepEqual(countsOf(await importMap(map)), [0, 0, 27, 0]);
  assert.deepEqual(countsOf(await importMap(map, { course: id })), [0, 0, 27, 0]);

  const all = await courses();
  const pairing = (title) => all.find(({ name }) => name === `Trois Vallées – ${title}`);
  assert.deepEqual([all.length, pairing('Pines / Lakes').id], [9, id]);
  assert.deepEqual(parsOf(pairing('Oaks / Pines')), [...OAKS, ...PINES]);
  assert.deepEqual((await guideOf(pairing('Oaks / Pines')))[9].shapes, (await guideOf({ id }))[0].shapes);
});

test('a hole drawn from several tees is one hole, from the back', async () => {
  const { outline, holes, way, courses } = freshGround();
  const forward = way({ golf: 'hole', ref: '1' }, [10, 80], [0, 300]);
  assert.deepEqual(countsOf(await importMap([outline('Golf des Tertres'), forward, holes(LAKES)])), [9, 0, 0, 0]);
  const [{ shapes }] = await guideOf((await courses())[0]);
  assert.equal(Math.round(metresBetween(...shapes.line)), 300);
});

test('a great lake is cut to its shore, and does not flood a course on its island', async () => {
  const { place, outline, holes, square, courses } = freshGround();
  const lakes = [square({ natural: 'water' }, [-20_030, 0], 20_000), square({ natural: 'water' }, [0, 0], 9000)];
  await importMap([lakes, outline('Golf de la Rive'), holes(LAKES)]);
  const water = (await guideOf((await courses())[0])).map(({ shapes }) => shapes.water);
  assert.deepEqual(
    water.map(({ length }) => length),
    [1, 0, 0, 0, 0, 0, 0, 0, 0],
  );
  assert.ok(water[0][0].every((corner) => metresBetween(place, corner) < 1000));
});

test('an export from openstreetmap.org gives its hole, to a course and to nothing else', async () => {
  const { leftOut } = await importContent(db, 'holes', fileOf('holes-export.osm'));
  assert.match(leftOut[0].reason, /No course is listed or outlined/);
  const course = await listCourse(db, { lat: 34.02, lng: -118.48 });
  const { understood } = await importContent(db, 'holes', fileOf('holes-export.osm'), { course, dryRun: true });
  assert.match(understood[1], /^Hole 1: 277 metres, green/);
  await assert.rejects(importContent(db, 'holes', fileOf('holes-export.osm').subarray(0, 400)), /not valid XML/);
});

test('North and South are told apart, for one course or for the club', async () => {
  const file = fileOf('holes-two-courses.json');
  const firstTeeOf = async (course) => (await guideOf(course))[0].shapes.line[0].lat;
  const south = await listCourse(db, { name: 'Sample Dunes South', lat: 34.03, lng: -118.45 });
  await importContent(db, 'holes', file, { course: south });
  assert.equal(await firstTeeOf({ id: south }), 34.01);

  const id = await listCourse(db, { name: 'Sample Heath', lat: 34.009, lng: -118.458, teeSets: [] });
  await importContent(db, 'holes', file);
  const { courses } = (await guest.get(`/courses/${id}`)).club;
  assert.deepEqual(
    courses.map(({ name }) => name),
    ['Sample Heath – North', 'Sample Heath – South'],
  );
  assert.deepEqual(await Promise.all(courses.map(firstTeeOf)), [34.008, 34.01]);
});
