import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { metresBetween } from '@golf-community/rules/geometry/projection';
import { directoryFiles, realData } from '../../../scripts/support/realData.js';
import { runImport } from '../../src/importers/runImport.js';
import { startApi } from '../support/testApi.js';
import { countsOf, importContent } from '../support/testImports.js';

const { db, guest } = await startApi();
const SWEDEN = 'sweden-five-clubs.overpass.json';
const importRegion = async (file) => (await runImport(db, 'holes', [realData('regions', file)]))[0];
const parsOf = ({ teeSets }) => teeSets[0].holes.map(({ par }) => par).join(' ');

async function coursesAt(q) {
  const { items } = await guest.get(`/courses?${new URLSearchParams({ q, sort: 'name' })}`);
  const open = async ({ id }) => ({
    ...(await guest.get(`/courses/${id}`)),
    shapes: (await guest.get(`/courses/${id}/guide`)).holes.flatMap(({ shapes }) => shapes ?? []),
  });
  return Promise.all(items.map(open));
}

const longestWalk = ({ shapes }) =>
  Math.max(...shapes.slice(1).map(({ line }, at) => metresBetween(shapes[at].line.at(-1), line[0])));

await importRegion(SWEDEN);

test("Penmar is OpenGolfAPI's own course, and reads the same from .osm.pbf as from .osm", async () => {
  for (const file of directoryFiles().filter((path) => path.endsWith('.gz'))) {
    const rows = gunzipSync(readFileSync(file)).toString().split('\n');
    await importContent(db, 'courses', rows.filter((row, at) => at === 0 || row.includes('Penmar')).join('\n'));
  }
  assert.equal((await importRegion('penmar.osm.pbf')).added, 9);
  const [course, ...twins] = await coursesAt('Penmar');
  assert.deepEqual([course.name, parsOf(course), twins], ['Penmar Golf Course', '4 4 3 4 3 4 4 3 4', []]);
  assert.ok(course.teeSets[0].holes.every(({ strokeIndex }) => strokeIndex));
  assert.equal(course.shapes.filter(({ green, fairways, tees }) => green && fairways.length && tees.length).length, 9);

  await importRegion('penmar.osm');
  const countsIn = ({ shapes }) => shapes.map((hole) => Object.values(hole).map(({ length }) => length));
  assert.deepEqual(countsIn((await coursesAt('Penmar'))[0]), countsIn(course));
});

test('an .osm.pbf that is cut short is refused, and so is one with no osmium to read it', async (t) => {
  const bytes = readFileSync(realData('regions', 'penmar.osm.pbf'));
  await assert.rejects(importContent(db, 'holes', bytes.subarray(0, 50_000)), /osmium could not read/);
  const PATH = process.env.PATH;
  t.after(() => Object.assign(process.env, { PATH }));
  process.env.PATH = '/nowhere';
  await assert.rejects(importContent(db, 'holes', bytes), /Install the osmium-tool package/);
});

test('Vellinge has 18 holes and no pars', async () => {
  const courses = await coursesAt('Vellinge GK');
  assert.deepEqual(
    courses.map(({ country, holes, shapes, teeSets }) => [country, holes, shapes.length, teeSets]),
    [['SE', 18, 18, []]],
  );
});

test('Bokskogen is Gamla Banan, par 70, and Kungsbanan, par 71', async () => {
  assert.deepEqual(
    (await coursesAt('Bokskogen')).map(({ name, par, shapes, club }) => [
      name,
      par,
      shapes.length,
      club.courses.length,
    ]),
    [
      ['Bokskogens Golfklubb – Gamla Banan', 70, 18, 2],
      ['Bokskogens Golfklubb – Kungsbanan', 71, 18, 2],
    ],
  );
});

test('Malmö Burlöv is three nines', async () => {
  const pairings = await coursesAt('Malmö Burlöv');
  assert.deepEqual(
    pairings[0].club.nines.map(({ name }) => name),
    ['1–9', '10–18', '19–27'],
  );
  assert.deepEqual(
    pairings.map(({ name, shapes, teeSets }) => [name.split(' – ')[1], shapes.length, teeSets[0].par]),
    [
      ['1–9 / 10–18', 18, 71],
      ['10–18 / 19–27', 18, 72],
      ['19–27 / 1–9', 18, 71],
    ],
  );
});

test("Båstad's two unnamed eighteens each walk from green to tee", async () => {
  const courses = await coursesAt('Båstad');
  assert.deepEqual(
    courses.map(({ par, shapes }) => [par, shapes.length]),
    [
      [71, 18],
      [72, 18],
    ],
  );
  assert.ok(courses.every((course) => longestWalk(course) < 200 && course.teeSets[0].holes[0].strokeIndex));
});

test("Landeryd's 44 lines are 18 holes", async () => {
  assert.deepEqual(
    (await coursesAt('Landeryd')).map(({ par, shapes }) => [par, shapes.length]),
    [[72, 18]],
  );
});

test("neither the region again nor Europe's directory adds a course to those clubs", async () => {
  const namesNow = () => db.all('select name from courses order by name');
  const before = await namesNow();
  const ids = JSON.parse(readFileSync(realData('regions', SWEDEN))).elements.map(({ id }) => `way/${id}`);
  const { features } = JSON.parse(readFileSync(realData('directory', 'osm-europe.geojson')));
  await importContent(db, 'courses', JSON.stringify({ features: features.filter(({ id }) => ids.includes(id)) }));
  assert.deepEqual(countsOf(await importRegion(SWEDEN)), [0, 0, 135, 3]);
  assert.deepEqual(await namesNow(), before);
});
