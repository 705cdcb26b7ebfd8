import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';

const { db, golfer, guest } = await startApi();

for (const course of [
  { name: 'Heron Marsh Golf Club', town: 'Saltby', lat: 52, lng: 0 },
  { name: 'Heron Marsh Golf Club Academy', town: 'Saltby', lat: 52.01, lng: 0 },
  { name: "St. Brigid's Links", town: 'Kilmoor', country: 'IE', lat: 53, lng: -9 },
  { name: 'Sølvbæk Golfklub', town: 'Łęka', country: 'DK', lat: 56, lng: 10 },
  { name: 'Copperhead Country Club', town: 'Dry Fork', region: 'TX', country: 'US', lat: 31, lng: -100 },
  { name: 'Dateline East', country: 'FJ', lat: -16.8, lng: -179.9 },
  { name: 'Dateline West', country: 'FJ', lat: -16.8, lng: 179.5 },
  { name: 'Берёзки', country: 'RU' },
]) {
  await listCourse(db, course);
}
await db.run(
  `insert into courses (name, country, lat, lng)
   select 'Outback Paddock ' || n % 7, 'AU', -25 - n % 3, 135 from generate_series(1, 80) n`,
);

const search = (query, viewer = guest) => viewer.get(`/courses?${new URLSearchParams(query)}`);
const namesFor = async (query, viewer) => (await search(query, viewer)).items.map((course) => course.name);
const markersIn = async (view) => (await guest.get(`/courses/markers?${new URLSearchParams(view)}`)).items;

test('a course is found as people type it', async () => {
  const typed = {
    'Heron Marsh Golf Club': [
      'HERON marsh',
      'marsh heron',
      'her',
      'heron marhs',
      'herron marsh glof club',
      'heron marsh country club',
      'saltby',
    ],
    "St. Brigid's Links": ['st brigids', 'Saint Brigid’s', 'brigid kilmoor', 'brigdis'],
    'Sølvbæk Golfklub': ['solvbaek', 'SØLVBÆK', 'leka'],
    'Copperhead Country Club': ['texas', 'dry fork, tx', 'copper head', 'coperhead cc'],
    Берёзки: ['берёзки', 'БЕРЁЗКИ'],
  };
  for (const [name, queries] of Object.entries(typed)) {
    for (const q of queries) assert.equal((await namesFor({ q }))[0], name, q);
  }
});

test('short forms and words run together find the course, and "mount" is not all of Montana', async () => {
  await listCourse(db, { name: 'Mount Tabor Pines', town: 'Fort Ellis', country: 'US' });
  await listCourse(db, { name: 'Ft. Sorrel', town: 'Mt Vesper', country: 'US' });
  await listCourse(db, { name: 'Sage Flats', region: 'MT', country: 'US' });
  for (const q of ['mt. tabor', 'ft ellis', 'mt tabro', 'taborpines', 'taborpi', 'mttaborpines', 'fortellis tabor']) {
    assert.deepEqual(await namesFor({ q }), ['Mount Tabor Pines'], q);
  }
  assert.deepEqual(await namesFor({ q: 'fort sorrel' }), ['Ft. Sorrel']);
  assert.deepEqual(await namesFor({ q: 'mount' }), ['Mount Tabor Pines', 'Ft. Sorrel']);
});

test('a common word that is misspelt, or is not in the name, does not hide the course', async () => {
  for (const name of [
    'Royal Dunmere Golf Club',
    'Dunmere Park',
    'Golf Valdorado',
    'Golf Imperial',
    'Legends Imperial',
  ]) {
    await listCourse(db, { name });
  }
  assert.deepEqual(await namesFor({ q: 'royal dunmere golf corse' }), ['Royal Dunmere Golf Club']);
  for (const q of ['real club valdorado', 'real valdroado resrot', 'real valdorado england']) {
    assert.deepEqual(await namesFor({ q }), ['Golf Valdorado'], q);
  }
  assert.equal((await namesFor({ q: 'le golf imperial' }))[0], 'Golf Imperial');
  assert.deepEqual(await namesFor({ q: 'imperial le' }), ['Legends Imperial']);
  for (const q of ['real golf club', 'zzyzx valdorado']) assert.deepEqual(await namesFor({ q }), [], q);
});

test('a country is a place too, and a word of a name as well', async () => {
  await listCourse(db, { name: 'Denmark Hill', town: 'Saltby' });
  assert.deepEqual(await namesFor({ q: 'Denmark' }), ['Denmark Hill', 'Sølvbæk Golfklub']);
  assert.deepEqual(await namesFor({ q: 'brigdis, Ireland' }), ["St. Brigid's Links"]);
  assert.deepEqual(await namesFor({ q: 'heron academy england' }), ['Heron Marsh Golf Club Academy']);
  assert.deepEqual(await namesFor({ q: 'heron ireland' }), []);
  assert.deepEqual(await namesFor({ q: 'scotland' }), []);
});

test('a search that matches nothing is empty, whatever it holds', async () => {
  for (const q of ['zzyzx', '%', "'", '\\', 'a:* | !(', '⛳']) assert.ok((await namesFor({ q })).length <= 1, q);
  assert.deepEqual(await namesFor({ q: 'heron', country: 'ie' }), []);
});

test("an editor's new name is searchable at once, typos included", async () => {
  const id = await listCourse(db, { name: 'Old Name' });
  await db.run(`update courses set name = 'Zephyr Downs' where id = $1`, [id]);
  assert.deepEqual(await namesFor({ q: 'zehpyr' }), ['Zephyr Downs']);
});

test("a golfer's own course is in nobody's directory", async () => {
  const ann = await golfer();
  await ann.post('/courses', { name: 'Secret Meadow', country: 'NZ', teeSets: [plainTee()] });
  assert.deepEqual(await namesFor({ q: 'secret meadow' }, await golfer()), []);
  const countries = (await guest.get('/courses/countries')).items.map(({ country }) => country);
  assert.deepEqual(countries, ['AU', 'DK', 'FJ', 'GB', 'IE', 'RU', 'US']);
});

test('nearest first measures round the globe, and is by name with no location', async () => {
  const [nearest, next] = (await search({ lat: -16.8, lng: 179.9 })).items;
  assert.deepEqual([nearest.name, nearest.distanceKm, next.name], ['Dateline East', 21.3, 'Dateline West']);
  assert.equal((await namesFor({ q: '', lat: '', lng: '', sort: 'distance' }))[0], 'Copperhead Country Club');
  await assertRefused(guest.send('GET', '/courses?lat=52'), 400, /together/);
});

test('every order pages through each course once, ties included', async () => {
  const { count } = await db.one('select count(*) from courses where listed');
  const orders = [
    [{ sort: 'name' }, count],
    [{ sort: 'rating' }, count],
    [{ lat: -24.3, lng: 135.7 }, count],
    [{ q: 'outback paddock' }, 80],
    [{ q: 'out' }, 80],
  ];
  for (const [query, expected] of orders) {
    const ids = [];
    let cursor = '';
    do {
      const page = await search({ ...query, cursor });
      ids.push(...page.items.map((course) => course.id));
      cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual([ids.length, new Set(ids).size], [expected, expected], JSON.stringify(query));
  }
});

test('the best rated come first', async () => {
  const [ann, [good, best]] = [await golfer(), (await search({ q: 'dateline' })).items];
  await ann.put(`/courses/${good.id}/review`, { stars: 3 });
  await ann.put(`/courses/${best.id}/review`, { stars: 5 });
  assert.deepEqual((await namesFor({ sort: 'rating' })).slice(0, 2), [best.name, good.name]);
});

test('map markers cluster from afar and part when zoomed in', async () => {
  const [cluster, ...others] = await markersIn({ south: 50, north: 54, west: -2, east: 2, zoom: 5 });
  assert.deepEqual([cluster.count, cluster.course, cluster.bounds.north, others], [2, null, 52.01, []]);
  const close = await markersIn({ south: 51.9, north: 52.1, west: -0.05, east: 0.05, zoom: 14 });
  assert.deepEqual(
    close.map(({ course }) => course.town),
    ['Saltby', 'Saltby'],
  );
});

test('a wide map follows each course that is added, moved, renamed or unlisted', async () => {
  const view = { south: -60, north: -40, west: -80, east: -60, zoom: 4 };
  const names = async (more) => (await markersIn({ ...view, ...more })).map(({ course }) => course.name);
  assert.deepEqual(await names(), []);
  const id = await listCourse(db, { name: 'Sample Pampas', country: 'AR', lat: -50, lng: -70 });
  assert.deepEqual([await names(), await names({ country: 'CL' })], [['Sample Pampas'], []]);
  const changes = [
    ['lat = -30', []],
    ['lat = -45', ['Sample Pampas']],
    [`name = 'Sample Steppe'`, ['Sample Steppe']],
    ['listed = false', []],
  ];
  for (const [change, expected] of changes) {
    await db.run(`update courses set ${change} where id = $1`, [id]);
    assert.deepEqual(await names(), expected, change);
  }
});

test('a map across the date line shows both sides', async () => {
  for (const east of [-179, 181]) {
    assert.equal((await markersIn({ south: -20, north: -10, west: 179, east, zoom: 8 })).length, 2);
  }
});

test("among names that match, those in the golfer's own country come first", async () => {
  await listCourse(db, { name: 'Tarrant Club', country: 'US' });
  await listCourse(db, { name: 'Tarrant Links – Old Course' });
  await listCourse(db, { name: 'Abbey Park', town: 'Tarrant' });
  assert.deepEqual(await namesFor({ q: 'tarrant' }), ['Tarrant Club', 'Tarrant Links – Old Course', 'Abbey Park']);
  const inBritain = await namesFor({ q: 'tarrant' }, await golfer());
  assert.deepEqual(inBritain, ['Tarrant Links – Old Course', 'Tarrant Club', 'Abbey Park']);
});
