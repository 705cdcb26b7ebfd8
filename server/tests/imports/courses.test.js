import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { TOWNS_CREDIT } from '../../src/features/courses/towns.js';
import { startApi } from '../support/testApi.js';
import { countsOf, importContent } from '../support/testImports.js';

const { db, guest } = await startApi();
beforeEach(() => db.run('delete from courses'));

const load = (content, options) => importContent(db, 'courses', content, options);
const listed = async () => (await guest.get('/courses')).items;
const onlyCourse = async () => {
  const [{ id }, ...others] = await listed();
  assert.deepEqual(others, []);
  return guest.get(`/courses/${id}`);
};

const eachHole = (figure) => Array.from({ length: 9 }, (_, at) => `hole_${at + 1}_${figure}`);
const HEADINGS = ['id,osm_id,name,latitude,longitude,country,phone,par', ...eachHole('par'), ...eachHole('hcp')].join(
  ',',
);
const file = (...rows) => [HEADINGS, ...rows].join('\n');
const NINE = '36,4,4,3,5,4,4,3,5,4,1,2,3,4,5,6,7,8,9';

test('a course gets its time zone and credit, and a dry run or a second import adds nothing', async () => {
  const content = file(`a1,,Fern Gully,13.7,100.5,Thailand,02 555 0101; 02 555 0102,${NINE}`);
  assert.deepEqual(countsOf(await load(content, { dryRun: true })), [1, 0, 0, 0]);
  assert.deepEqual(await listed(), []);
  await load(content, { credit: 'From a sample list' });
  assert.deepEqual(countsOf(await load(content, { credit: 'From a sample list' })), [0, 0, 1, 0]);

  const { country, timeZone, phone, credits, holes, teeSets } = await onlyCourse();
  assert.deepEqual(
    [country, timeZone, phone, credits, holes],
    ['TH', 'Asia/Bangkok', '02 555 0101', ['From a sample list', TOWNS_CREDIT], 9],
  );
  assert.deepEqual(
    teeSets.map((tee) => [tee.par, tee.courseRating]),
    [[36, null]],
  );
});

test('releases that each omit different holes add up to a card, and a blank erases nothing', async () => {
  await load(file('a1,,Fern Gully,52,0,UK,020 7946 0101,36,4,,3,5,4,4,3,5,4,1,,3,4,5,6,7,8,9'));
  assert.deepEqual((await onlyCourse()).teeSets, []);
  assert.deepEqual(countsOf(await load(file('a1,,Fern Gully,,,,,,4,4,,5,4,4,3,5,4,1,2,,4,5,6,7,8,9'))), [0, 1, 0, 0]);
  const { country, phone, teeSets } = await onlyCourse();
  assert.deepEqual([country, phone, teeSets[0].par], ['GB', '020 7946 0101', 36]);
});

test('the front nine of an 18-hole course is not taken for a card', async () => {
  await load(file(`a1,,Fern Gully,52,0,GB,,${NINE.replace('36', '72')}`));
  const { holes, teeSets } = await onlyCourse();
  assert.deepEqual([holes, teeSets], [18, []]);
});

test('bad rows are left out by row and reason, and a bad card leaves its course listed', async () => {
  const { leftOut } = await load(
    file(
      'a1,,,52,0,GB',
      'a2,,Far Out,95,0,GB',
      'a3,,Nowhere,52,1,Atlantis',
      `a4,,Long Sixth,52,2,GB,,${NINE.replace('4,3,5,4,1', '6,3,5,4,1')}`,
    ),
  );
  assert.deepEqual(
    leftOut.map(({ where }) => where.slice(0, 5)),
    ['Row 2', 'Row 3', 'Row 4', 'Row 5'],
  );
  [/no name/, /not a latitude/, /Atlantis/, /hole 6 has par 6/].forEach((reason, at) =>
    assert.match(leftOut[at].reason, reason),
  );
  assert.deepEqual((await onlyCourse()).teeSets, []);
});

test('a course is listed once across sources, by its map id or its name close by', async () => {
  await load(file('a1,77,Fern Gully Golf Club,52,0,GB'));
  await load(
    'Name,Lat,Lon,Country,Website\nThe Fern Gully GC,52,0,GB\nFERN GULLY GOLF CLUB,52.01,0,GB,fern-gully.example',
  );
  const feature = {
    id: 'way/77',
    geometry: { type: 'Point', coordinates: [0, 52.002] },
    properties: { name: 'Gully Park', iso_country: 'GB' },
  };
  await load(JSON.stringify({ features: [feature] }));
  const { name, website, credits } = await onlyCourse();
  assert.deepEqual(
    [name, website, credits],
    ['Fern Gully Golf Club', 'https://fern-gully.example', ['© OpenStreetMap contributors', TOWNS_CREDIT]],
  );
});

test("a club's several courses, and namesakes far apart, stay separate", async () => {
  const content = file(
    ',77,Fern Gully Lakes/Oaks,52,0,GB',
    ',77,Fern Gully Oaks/Lakes,52,0,GB',
    'b1,,Fern Gully,52,0,GB,,72',
    'b2,,Fern Gully,52,0,GB,,27',
    'b3,,Fern Gully,54,0,GB,,72',
  );
  assert.deepEqual(countsOf(await load(content)), [5, 0, 0, 0]);
  assert.deepEqual(countsOf(await load(content)), [0, 0, 5, 0]);
  assert.deepEqual(countsOf(await load(file('b1,,Another List First,40,-80,US'))), [1, 0, 0, 0]);
});

test("an editor's corrections outlive the next release", async () => {
  await load(file(`a1,,Fern Guly,52,0,GB,020 7946 0101,${NINE}`));
  await db.script(`update courses set name = 'Fern Gully'; update tee_sets set pars[1] = 5`);
  await load(file(`a1,,Fern Guly,52,0,GB,020 7946 0199,${NINE}`));
  const { name, phone, par } = await onlyCourse();
  assert.deepEqual([name, phone, par], ['Fern Gully', '020 7946 0199', 37]);
});

test('a file that is not a directory is refused whole', async () => {
  await assert.rejects(load('colour,size\nred,1'), /heading row with: name/);
  await assert.rejects(load('{"features": ['), /not valid JSON/);
});

test("a course in a column beside its club takes the club's name, once", async () => {
  const rows = ['Fern Gully Club,West', 'Fern Gully Club,Fern Gully East', 'Moss Bank GC,18-hole course', 'Oak Rise,'];
  await load(['ClubName,CourseName,X,Y,Country', ...rows.map((names) => `${names},100.5,13.7,TH`)].join('\n'));
  assert.deepEqual(
    (await listed()).map(({ name }) => name),
    ['Fern Gully Club – West', 'Fern Gully East', 'Moss Bank GC', 'Oak Rise'],
  );
});

test('an Overpass answer is a directory, whose "multipolygon" is not a kind of club', async () => {
  const tags = { name: 'Fern Gully', type: 'multipolygon', 'addr:housenumber': '12', 'addr:street': 'Mill Lane' };
  const elements = [{ type: 'relation', id: 7, center: { lat: 52, lon: 0.1 }, tags }];
  await load(JSON.stringify({ elements }), { country: 'GB' });
  const { name, address, access, lat, credits } = await onlyCourse();
  assert.deepEqual(
    [name, address, access, lat, credits],
    ['Fern Gully', '12 Mill Lane', null, 52, ['© OpenStreetMap contributors', TOWNS_CREDIT]],
  );
});

test('an answer that Overpass cut short is refused, and not taken for the whole list', async () => {
  const elements = [{ type: 'way', id: 7, center: { lat: 52, lon: 0.1 }, tags: { name: 'Fern Gully' } }];
  const remark = 'runtime error: Query timed out in "print" at line 4 after 26 seconds.';
  await assert.rejects(load(JSON.stringify({ elements, remark }), { country: 'GB' }), /Overpass stopped/);
  assert.deepEqual(await listed(), []);
});

test('a point that lacks a coordinate is left out, and not put on the meridian', async () => {
  const features = [[null, 52], [1, null], [1]].map((coordinates) => ({
    geometry: { type: 'Point', coordinates },
    properties: { name: 'Fern Gully', country: 'GB' },
  }));
  assert.deepEqual(countsOf(await load(JSON.stringify({ features }))), [0, 0, 0, 3]);
});

test('codes that a spreadsheet saved as numbers are read as codes', async () => {
  await load('name,lat,lng,country,zip,phone\nFern Gully,42,-71,US,2134.0,6175550101.0');
  const { postcode, phone } = await onlyCourse();
  assert.deepEqual([postcode, phone], ['02134', '6175550101']);
});

test('a course with no card offers the figures that it has, and the one par that its total settles', async () => {
  for (const [figures, pars, indexes] of [
    ['36,4,4,3,,4,4,3,5,4,1,2,3,,5,6,7,8,9', '4,4,3,5,4,4,3,5,4', '1,2,3,4,5,6,7,8,9'],
    ['36,4,,3,,4,4,3,5,4,1,,3,,5,6,7,8,9', '4,,3,,4,4,3,5,4', '1,,3,,5,6,7,8,9'],
    ['40,6,4,3,,4,4,3,5,4,1,1,3,,5,6,7,8,9', ',4,3,,4,4,3,5,4', ',,,,,,,,'],
    ['36', '', ''],
  ]) {
    await db.run('delete from courses');
    await load(file(`a1,,Fern Gully,52,0,GB,,${figures}`));
    const { teeSets, knownHoles } = await onlyCourse();
    const column = (figure) => knownHoles.map((hole) => hole[figure]).join();
    assert.deepEqual([teeSets, column('par'), column('strokeIndex')], [[], pars, indexes]);
  }
});
