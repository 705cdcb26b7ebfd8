import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { plan, read } from '../../src/importers/kinds/courses.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { countsOf, importContent } from '../support/testImports.js';
import { startTestRound } from '../support/testRounds.js';

const { db, golfer, guest } = await startApi();
beforeEach(() => db.script('delete from bookings; delete from courses'));

const file = (...rows) => ['id,name,lat,lng,country,par,phone', ...rows].join('\n');
const load = (...rows) => importContent(db, 'courses', file(...rows));
const importAnother = () => load('z1,Zephyr Downs,57,-4,GB');
const names = async () => (await guest.get('/courses')).items.map(({ name }) => name);

/** A course as an import that tidied nothing left it. */
async function listRaw(name, lat = 52) {
  const id = await listCourse(db, { name, lat, lng: 0, teeSets: [] });
  const blanks = Array(18).fill(null);
  const facts = {
    id,
    name,
    lat,
    lng: 0,
    country: 'GB',
    timeZone: 'Europe/London',
    pars: blanks,
    strokeIndexes: blanks,
  };
  await db.run('insert into course_sources values ($1, $2, $3)', [`id:${id}`, id, facts]);
  return id;
}

test('a position in one cell is read, and one club under two wordings is listed once', async () => {
  const loadFile = (name) => importContent(db, 'courses', readFileSync(new URL(`files/${name}.csv`, import.meta.url)));
  assert.deepEqual(countsOf(await loadFile('courses-latlng-one-cell')), [2, 0, 0, 1]);
  const [{ lat, lng }] = (await guest.get('/courses?q=pines')).items;
  assert.deepEqual([lat, lng], [42.20001, -72.30001]);
  assert.deepEqual(countsOf(await loadFile('courses-same-club-twice')), [2, 0, 0, 0]);
});

test('a range is left out, rows that quarrel over a par are one course, and a nine beside it says so', async () => {
  const rows = [
    'a,Fern Gully,52,0,GB,72',
    'b,Fern Gully,52.001,0,GB,71',
    'c,Fern Gully,52,0,GB,27',
    'd,Mini Golf,52,0,GB',
  ];
  const { leftOut } = await load(...rows);
  assert.match(leftOut.map(({ reason }) => reason).join(), /other pars.*not a golf course/);
  assert.deepEqual(countsOf(await load(...rows)).slice(0, 3), [0, 0, 2]);
  assert.deepEqual(await names(), ['Fern Gully', 'Fern Gully (9 holes)']);
});

test('any import tidies what was listed before, and keeps a range that someone has reviewed', async () => {
  const id = await listRaw('South At Fern Gully Golf Club The');
  await listRaw('Driving Range', 53);
  await (await golfer()).put(`/courses/${await listRaw('Oak Golf Range', 54)}/review`, { stars: 3 });
  await importAnother();
  assert.deepEqual(await names(), ['Oak Golf Range', 'The Fern Gully Golf Club – South', 'Zephyr Downs']);
  const { town, credits } = await guest.get(`/courses/${id}`);
  assert.match(`${town}: ${credits}`, /^Royston: .*GeoNames/);

  const card = 'Hole,1,2,3,4,5,6,7,8,9\nPar,4,4,3,5,4,4,3,5,4';
  assert.equal((await importContent(db, 'scorecard', card, { course: 'South At Fern Gully' })).added, 1);
});

test('a merged duplicate hands over its reviews, rounds, bookings and golfers, and its id still works', async () => {
  const ids = [await listRaw('Fern Gully Golf Club'), await listRaw('Fern Gully Golf Club Ltd', 52.002)];
  const golfers = [];
  for (const [at, id] of ids.entries()) {
    const player = await golfer();
    await player.put(`/courses/${id}/review`, { stars: 3 + 2 * at });
    await player.patch('/me', { homeCourseId: id });
    await player.put(`/courses/${id}/tees/${randomUUID()}`, plainTee());
    const slot = await db.one(
      `with opened as (update courses set bookable = true where id = $1)
       insert into tee_slots (course_id, start_at, list_price, discount_price, currency)
       values ($1, now() + make_interval(days => $2), 40, 40, 'GBP') returning id`,
      [id, 3 + at],
    );
    await player.post('/bookings', { slotId: slot.id, players: 1 });
    golfers.push({ player, round: await startTestRound(player, id) });
  }
  await db.run('update courses set bookable = false where id = $1', [ids[1]]);
  await importAnother();

  const { id, reviewCount, avgRating } = await guest.get(`/courses/${ids[1]}`);
  assert.deepEqual([id, reviewCount, avgRating, (await names()).length], [ids[0], 2, 4, 2]);
  for (const { player, round } of golfers) {
    assert.equal((await player.get('/me')).homeCourseId, id);
    assert.equal((await player.get(`/rounds/${round.id}`)).courseId, id);
    assert.equal((await startTestRound(player, ids[1])).courseId, id);
  }
  assert.equal(await db.run('select from bookings join tee_slots s on s.id = slot_id where course_id = $1', [id]), 2);
});

test('two listings that one golfer has both reviewed stay, and the report says so', async () => {
  const ann = await golfer();
  for (const lat of [52, 52.001]) await ann.put(`/courses/${await listRaw('Fern Gully', lat)}/review`, { stars: 4 });
  assert.match((await importAnother()).understood.join(), /Fern Gully stays listed twice/);
  assert.equal(await db.run('select from reviews'), 2);
});

test("the editor's name, town and hiding of a course outlive an import", async () => {
  const rows = ['a,Tpc Fern Gully,52,0,GB', 'b,Moss Bank,53,0,GB'];
  await load(...rows);
  await db.script(`update courses set name = 'Tpc Fern Gully', town = 'Saltby' where name = 'TPC Fern Gully';
    update courses set listed = false where name = 'Moss Bank'`);
  await load(...rows);
  const listed = (await guest.get('/courses')).items.map(({ name, town }) => [name, town]);
  assert.deepEqual(listed, [['Tpc Fern Gully', 'Saltby']]);
});

test('an edit made while an import runs is not overwritten', async () => {
  await load('a,Fern Guly,52,0,GB');
  const { write } = await plan(
    db,
    [{ content: await read(Buffer.from(file('a,Fern Guly,52,0,GB,,020 7946 0101'))) }],
    {},
  );
  await db.run(`update courses set name = 'Fern Gully'`);
  await write();
  assert.deepEqual(await names(), ['Fern Gully']);
});

test('a course that a golfer or the editor listed first only has its blanks filled', async () => {
  const shared = { name: 'Fern Gully GC', country: 'GB', lat: 52, lng: 0, shared: true, teeSets: [plainTee()] };
  const ids = [
    (await (await golfer()).post('/courses', shared)).id,
    await listCourse(db, { name: 'Moss Bank GC', lat: 53, lng: 0 }),
  ];
  await load(
    'a,Fern Gully Golf Club,52,0.001,GB,70,020 7946 0101',
    'b,Moss Bank Golf Club,53,0.001,GB,70,020 7946 0101',
  );
  assert.deepEqual(await names(), ['Fern Gully GC', 'Moss Bank GC']);
  for (const id of ids) {
    const { lng, par, phone } = await guest.get(`/courses/${id}`);
    assert.deepEqual([lng, par, phone], [0, 72, '020 7946 0101']);
  }
});

test("a golfer's course that a directory then lists is no longer theirs to change, and outlasts an undo", async () => {
  const ann = await golfer();
  const shared = { name: 'Fern Gully GC', country: 'GB', lat: 52, lng: 0, shared: true, teeSets: [plainTee()] };
  const url = `/courses/${(await ann.post('/courses', shared)).id}`;
  await load('a,Fern Gully Golf Club,52,0.001,GB');
  await assertRefused(ann.send('PATCH', url, { name: 'Mine' }), 403);
  await assertRefused(ann.send('DELETE', url), 403);

  await db.run('select undo_course_changes_by($1)', [ann.id]);
  const { name, lng, unconfirmed, teeSets } = await guest.get(url);
  assert.deepEqual([name, lng, unconfirmed, teeSets], ['Fern Gully Golf Club', 0.001, false, []]);
});
