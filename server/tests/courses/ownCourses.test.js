import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer, guest } = await startApi();
const ownCourse = (tee) => ({ id: randomUUID(), name: 'Back Field', country: 'ie', teeSets: [plainTee(tee)] });
const withHole = (number, changes) =>
  plainTee().holes.map((hole) => (hole.number === number ? { ...hole, ...changes } : hole));

test("a golfer's own course keeps the phone's ids, is made once, and is hidden from others", async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  const sent = ownCourse({ id: randomUUID() });
  const course = await ann.post('/courses', sent);
  assert.deepEqual([course.id, course.teeSets[0].id], [sent.id, sent.teeSets[0].id]);
  assert.deepEqual([course.holes, course.par, course.own, course.listed], [18, 72, true, false]);
  assert.deepEqual(await ann.post('/courses', sent), course);
  assert.equal((await ann.get('/me/courses')).items.length, 1);

  await assertRefused(ben.send('GET', `/courses/${course.id}`), 404);
  await assertRefused(guest.send('GET', `/courses/${course.id}`), 404);
  await assertRefused(ben.send('POST', '/courses', sent), 409);
  await assertRefused(ben.send('POST', '/courses', { ...sent, id: randomUUID() }), 409);
});

test('an own course does not become public when its owner leaves', async () => {
  const ann = await golfer();
  const { id } = await ann.post('/courses', ownCourse());
  await db.run('delete from users where id = $1', [ann.id]);
  await assertRefused(guest.send('GET', `/courses/${id}`), 404);
});

test('a hole keeps the length it was given, and answers both units', async () => {
  const ann = await golfer();
  const holes = plainTee().holes.map(({ yards, ...hole }) => ({ ...hole, metres: 301 }));
  const [metric] = (await ann.post('/courses', ownCourse({ holes }))).teeSets;
  assert.deepEqual(metric.holes[0], { number: 1, par: 4, strokeIndex: 1, yards: 329, metres: 301 });
  const [imperial] = (await ann.post('/courses', ownCourse())).teeSets;
  assert.deepEqual(imperial.holes[0], { number: 1, par: 4, strokeIndex: 1, yards: 360, metres: 329 });
});

test('a card that cannot be right is refused with the reason', async () => {
  const ann = await golfer();
  const refused = (tee, message) => assertRefused(ann.send('POST', '/courses', ownCourse(tee)), 400, message);
  await refused({ holes: withHole(7, { strokeIndex: 2 }) }, /Hole 7 repeats hole 2's stroke index/);
  await refused({ holes: withHole(7, { par: 6 }) }, /Par must be/);
  await refused({ holes: withHole(7, { number: 8 }) }, /each once/);
  await refused({ holes: plainTee().holes.slice(0, 12) }, /9 or 18 holes/);
  await refused({ slope: 156 }, /55 to 155/);
  await refused({ slope: null }, /Enter the slope/);
  await refused({ courseRating: 35.5 }, /does not fit 18 holes of par 72/);
  await refused({ holes: plainTee().holes.slice(0, 9) }, /twice round, enter half/);
});

test('a tee added to a listed course is offered again to that golfer and to nobody else', async () => {
  const [ann, ben] = [await golfer(), await golfer()];
  const courseId = await listCourse(db);
  const url = `/courses/${courseId}/tees/${randomUUID()}`;
  const teesOf = async (viewer) => (await viewer.get(`/courses/${courseId}`)).teeSets;
  await ann.put(url, plainTee({ name: 'Blue', courseRating: 70.1 }));
  await ann.put(url, plainTee({ name: 'Blue', courseRating: 71.3 }));

  const [listed, added, ...others] = await teesOf(ann);
  assert.deepEqual([listed.own, added.own, added.courseRating, others], [false, true, 71.3, []]);
  assert.deepEqual(await teesOf(ben), [listed]);
  await assertRefused(ben.send('PUT', url, plainTee()), 403);
  await assertRefused(ann.send('PUT', `/courses/${courseId}/tees/${listed.id}`, plainTee({ slope: 140 })), 403);
  await assertRefused(ann.send('DELETE', `/courses/${courseId}/tees/${listed.id}`), 403);

  await ben.delete(url);
  assert.equal((await teesOf(ann)).length, 2);
  await ann.delete(url);
  assert.deepEqual(await teesOf(ann), [listed]);
});

test("a golfer's copy takes the place of the listed tee of its name and gender, which can still be asked for", async () => {
  const ann = await golfer();
  const unrated = plainTee({ name: 'Standard', courseRating: null, slope: null });
  const courseId = await listCourse(db, { teeSets: [unrated, plainTee()] });
  const save = (tee) => ann.put(`/courses/${courseId}/tees/${randomUUID()}`, plainTee(tee));
  const listed = (await guest.get(`/courses/${courseId}`)).teeSets;
  await save({ gender: 'women' });
  const { teeSets } = await save({ name: 'standard', slope: 140 });
  assert.deepEqual(
    teeSets.map(({ name, slope, own }) => `${name} ${slope} ${own}`),
    ['standard 140 true', 'White 113 false', 'White 113 true'],
  );

  const asListed = { courseId, teeSetId: listed[0].id };
  const { players } = await ann.post('/rounds', { ...asListed, mode: 'individual', players: [{ userId: ann.id }] });
  assert.equal(players[0].tee.slope, null);
  await ann.post('/tournaments', { ...asListed, name: 'Spring Cup', date: '2027-06-05', format: 'stroke' });
  assert.deepEqual((await ann.delete(`/courses/${courseId}/tees/${teeSets[0].id}`)).teeSets.slice(0, 2), listed);
});

test('a golfer has one tee of each name and gender', async () => {
  const [ann, courseId, redId] = [await golfer(), await listCourse(db, { teeSets: [] }), randomUUID()];
  const save = (id, tee) => ann.send('PUT', `/courses/${courseId}/tees/${id}`, plainTee(tee));
  await save(randomUUID(), { slope: 120 });
  await save(randomUUID(), { slope: 121 });
  const { body } = await save(redId, { name: 'Red' });
  assert.deepEqual(
    body.teeSets.map(({ name, slope }) => `${name} ${slope}`),
    ['White 121', 'Red 113'],
  );
  await assertRefused(save(redId, { name: 'WHITE' }), 409, /already has/);
  await assertRefused(
    ann.send('POST', '/courses', { ...ownCourse(), teeSets: [plainTee(), plainTee()] }),
    400,
    /own name/,
  );
});

test('an own course is seen by whoever can see a round on it', async () => {
  const [ann, friend, stranger] = [await golfer(), await golfer(), await golfer()];
  await befriend(ann, friend);
  const { id } = await ann.post('/courses', ownCourse());
  await startTestRound(ann, id, { visibility: 'private' });
  await assertRefused(friend.send('GET', `/courses/${id}`), 404);

  await startTestRound(ann, id);
  assert.equal((await friend.get(`/courses/${id}`)).own, false);
  for (const outsider of [stranger, guest]) await assertRefused(outsider.send('GET', `/courses/${id}/guide`), 404);
});

test('only its owner renames or removes a course, and rounds and events there stay whole', async () => {
  const [ann, friend] = [await golfer(), await golfer()];
  await befriend(ann, friend);
  const { id, teeSets } = await ann.post('/courses', { ...ownCourse(), town: 'Kilmoor' });
  const event = await ann.post('/tournaments', {
    courseId: id,
    teeSetId: teeSets[0].id,
    name: 'Spring Cup',
    date: '2027-06-05',
    format: 'stroke',
  });
  const card = await startTestRound(ann, id);
  for (const { number } of teeSets[0].holes) await saveHole(ann, card, number, 5);
  for (const step of ['finish', 'submit']) await ann.post(`/rounds/${card.id}/${step}`);
  const record = async () => {
    const { courseName, players } = await friend.get(`/rounds/${card.id}/live`);
    return [courseName, players, await ann.get('/me/handicap'), (await ann.get(`/tournaments/${event.id}`)).courseName];
  };
  const before = await record();

  const { name, town, country } = await ann.patch(`/courses/${id}`, { name: 'Top Field' });
  assert.deepEqual([name, town, country], ['Top Field', 'Kilmoor', 'IE']);
  await assertRefused(ann.send('PATCH', `/courses/${id}`, { name: ' ' }), 400);
  await assertRefused(friend.send('PATCH', `/courses/${id}`, { name: 'Mine' }), 403);
  await assertRefused(friend.send('DELETE', `/courses/${id}`), 403);
  await assertRefused(ann.send('DELETE', `/courses/${await listCourse(db)}`), 403);

  await ann.delete(`/courses/${id}`);
  assert.deepEqual((await ann.get('/me/courses')).items, []);
  assert.deepEqual(await record(), before);
});

test('a typed card may leave one stroke index out, or number each nine 1 to 9', async () => {
  const ann = await golfer();
  const indexesOf = async (holes) =>
    (await ann.post('/courses', ownCourse({ holes }))).teeSets[0].holes.map((hole) => hole.strokeIndex);
  assert.equal((await indexesOf(withHole(10, { strokeIndex: null })))[9], 10);
  const twoNines = plainTee().holes.map((hole, at) => ({ ...hole, strokeIndex: (at % 9) + 1 }));
  assert.deepEqual(await indexesOf(twoNines), [1, 3, 5, 7, 9, 11, 13, 15, 17, 2, 4, 6, 8, 10, 12, 14, 16, 18]);
});
