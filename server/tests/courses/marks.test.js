import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween, projectionAround } from '@golf-community/rules/geometry/projection';
import { saveHoleShapes } from '../../src/features/courses/guide.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';

const { db, golfer, guest } = await startApi();
const CLUBHOUSE = { lat: 56, lng: -3 };
const at = (x, y = 0) => projectionAround(CLUBHOUSE).toPlace({ x, y });
const newCourse = (more) => listCourse(db, { ...CLUBHOUSE, ...more });
const greenOf = (id, number = 1) => `/courses/${id}/holes/${number}/green`;
const mark = (marker, url, place) => marker.put(url, { ...place, accuracy: 5 });
const pageOf = async (id, number = 1, viewer = guest) => (await viewer.get(`/courses/${id}/guide`)).holes[number - 1];
const [ann, ben, cho, dev] = [await golfer(), await golfer(), await golfer(), await golfer()];

/** How far east of the clubhouse everyone has the green, and how many golfers put it there. */
async function shown(id, number) {
  const { greenCentre, greenMarks } = await pageOf(id, number);
  return [greenCentre && Math.round(metresBetween(CLUBHOUSE, greenCentre)), greenMarks];
}

test('one mark gives everyone the green, and only its author knows whose it is', async () => {
  const id = await newCourse();
  await mark(ann, `/courses/${id}/holes/1/tee`, at(20));
  const places = { teeCentre: at(20), teeMarks: 1, greenCentre: at(300), greenMarks: 1 };
  assert.deepEqual(await mark(ann, greenOf(id), at(300)), { ...places, ownMarks: ['tee', 'green'] });
  const page = await pageOf(id, 1, ben);
  assert.deepEqual(page, { ...page, ...places, ownMarks: [] });
});

test('a stray mark moves nothing, and one that came first is outvoted', async () => {
  const id = await newCourse();
  await mark(ann, greenOf(id), at(300));
  await mark(ben, greenOf(id), at(380));
  assert.deepEqual(await shown(id), [300, 1]);
  await mark(cho, greenOf(id), at(384));
  assert.deepEqual(await shown(id), [382, 2]);
  await mark(dev, greenOf(id), at(400));
  assert.deepEqual(await shown(id), [384, 3]);
});

test('an account has one mark, which it can send twice, move and take back', async () => {
  const id = await newCourse();
  for (const east of [300, 300, 350]) await mark(ann, greenOf(id), at(east));
  assert.deepEqual(await shown(id), [350, 1]);
  for (const each of [ann, ann, ben]) await each.delete(greenOf(id));
  assert.deepEqual(await shown(id), [null, 0]);
  assert.equal(await db.run(`select from course_changes where course_id = $1 and subject = 'green mark'`, [id]), 3);
});

test('a vague mark, a distant one and one on a hole that the course lacks are refused', async () => {
  const id = await newCourse({ teeSets: [plainTee({ courseRating: 36, holes: plainTee().holes.slice(0, 9) })] });
  await assertRefused(ann.send('PUT', greenOf(id), { ...at(300), accuracy: 21 }), 400, /20 m/);
  await assertRefused(ann.send('PUT', greenOf(id), { ...at(5100), accuracy: 5 }), 400, /5 km/);
  await assertRefused(ann.send('PUT', greenOf(id, 10), { ...at(300), accuracy: 5 }), 400, /no hole 10/);
  await ann.put(greenOf(id), { ...at(4900), accuracy: 20 });
});

test('a course with no card takes marks and notes on any hole', async () => {
  const id = await newCourse({ teeSets: [] });
  await mark(ann, greenOf(id, 7), at(300));
  await ann.put(`/courses/${id}/holes/12/note`, { text: 'Blind tee shot.' });
  assert.deepEqual(await shown(id, 7), [300, 1]);
  assert.equal((await pageOf(id, 12, ann)).note, 'Blind tee shot.');
});

test('a map wins over marks, even with only the centre of the green, and gives the course its routing', async () => {
  const id = await newCourse();
  await mark(ann, greenOf(id), at(300));
  assert.equal((await guest.get(`/courses/${id}`)).routing, null);
  const bare = { line: [at(0), at(340)], green: null, tees: [], fairways: [], bunkers: [], water: [] };
  const outlined = { ...bare, green: [at(330, -9), at(360, -9), at(360, 9), at(330, 9)] };
  await saveHoleShapes(db, id, [
    { number: 1, shapes: bare },
    { number: 2, shapes: outlined },
  ]);
  assert.deepEqual([...(await shown(id, 1)), ...(await shown(id, 2))], [340, 0, 345, 0]);
  assert.deepEqual((await guest.get(`/courses/${id}`)).routing, [bare.line, bare.line]);
});

test('a nine has its marks in every pairing, and an account counts once across them', async () => {
  const id = await newCourse();
  const { nines } = await db.one(`select set_up_nines($1, '{Oak, Ash, Elm}')::text[] as nines`, [id]);
  const ashElm = await db.one('select id from courses where front_nine_id = $1 and back_nine_id = $2', nines.slice(1));
  await mark(ann, greenOf(id, 12), at(300));
  assert.deepEqual([...(await shown(ashElm.id, 3)), ...(await shown(nines[1], 3))], [300, 1, 300, 1]);
  await mark(ann, greenOf(ashElm.id, 3), at(304));
  assert.deepEqual([...(await shown(id, 12)), ...(await shown(id, 3))], [304, 1, null, 0]);
});

test('the editor undoes an account’s marks, and others outlive their authors unnamed', async () => {
  const [id, spoiler, ...leavers] = [await newCourse(), await golfer(), await golfer(), await golfer()];
  await mark(spoiler, greenOf(id), at(100));
  await mark(leavers[0], greenOf(id), at(300));
  await db.run('select undo_course_changes_by($1)', [spoiler.id]);
  assert.deepEqual(await shown(id), [300, 1]);
  await mark(leavers[1], greenOf(id), at(304));
  await db.run('delete from users where id = any ($1)', [leavers.map((leaver) => leaver.id)]);
  assert.deepEqual(await shown(id), [302, 2]);
});

test('a mark taken back stays so when its course has joined a club and its author has gone', async () => {
  const [id, leaver] = [await newCourse(), await golfer()];
  await mark(leaver, greenOf(id), at(300));
  await db.run('select club_of($1)', [id]);
  await leaver.delete(greenOf(id));
  await db.run('delete from users where id = $1', [leaver.id]);
  assert.deepEqual(await shown(id), [null, 0]);
});

test('marks count towards an account’s changes for the day', async () => {
  const [id, busy] = [await newCourse(), await golfer()];
  await db.run(
    `insert into course_changes (user_id, course_id, subject, subject_id, source, action)
     select $1, $2, 'tee mark', $2, 'golfer', 'gave' from generate_series(1, 199)`,
    [busy.id, id],
  );
  await mark(busy, greenOf(id), at(300));
  await assertRefused(busy.send('PUT', greenOf(id, 2), { ...at(600), accuracy: 5 }), 409, /200 changes/);
});
