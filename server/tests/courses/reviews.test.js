import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { overPar, playOut, startTestRound } from '../support/testRounds.js';

const { db, golfer, guest } = await startApi();
const golfers = await Promise.all(Array.from({ length: 30 }, () => golfer()));
const [ann, ben] = golfers;

async function ratingsOf(courseId) {
  const { avgRating, reviewCount, starCounts } = await guest.get(`/courses/${courseId}`);
  return [avgRating, reviewCount, starCounts];
}

test('a golfer has one review of a course, to edit or delete', async () => {
  const id = await listCourse(db);
  const first = await ann.put(`/courses/${id}/review`, { stars: 2, text: 'Slow greens.' });
  const edited = await ann.put(`/courses/${id}/review`, { stars: 4, text: 'Better now.' });
  assert.deepEqual([edited.id, first.editedAt, Boolean(edited.editedAt)], [first.id, null, true]);
  await ben.put(`/courses/${id}/review`, { stars: 5 });
  assert.deepEqual(await ratingsOf(id), [4.5, 2, [0, 0, 0, 1, 1]]);
  assert.deepEqual((await ann.get(`/courses/${id}/reviews`)).mine, edited);

  await ann.delete(`/courses/${id}/review`);
  await ben.delete(`/courses/${id}/review`);
  assert.deepEqual(await ratingsOf(id), [null, 0, [0, 0, 0, 0, 0]]);
});

test('a review needs a session, 1 to 5 stars, at most 1,000 characters and a listed course', async () => {
  const url = `/courses/${await listCourse(db)}/review`;
  await assertRefused(guest.send('PUT', url, { stars: 5 }), 401);
  for (const stars of [0, 6, 4.5]) await assertRefused(ann.send('PUT', url, { stars }), 400, /1 to 5 stars/);
  await assertRefused(ann.send('PUT', url, { stars: 5, text: 'x'.repeat(1001) }), 400, /1,000/);
  const own = await ann.post('/courses', { name: 'Back Field', country: 'GB', teeSets: [plainTee()] });
  await assertRefused(ann.send('PUT', `/courses/${own.id}/review`, { stars: 5 }), 403);
  await assertRefused(ben.send('GET', `/courses/${own.id}/reviews`), 404);
});

test('racing reviews all count, and each order pages through them once', async () => {
  const id = await listCourse(db);
  const review = (writer, stars) => writer.put(`/courses/${id}/review`, { stars });
  await Promise.all(golfers.flatMap((writer, at) => [review(writer, (at % 5) + 1), review(writer, (at % 5) + 1)]));
  assert.deepEqual(await ratingsOf(id), [3, 30, [6, 6, 6, 6, 6]]);

  for (const [sort, ends] of Object.entries({ highest: [5, 1], lowest: [1, 5], newest: null })) {
    const first = await guest.get(`/courses/${id}/reviews?sort=${sort}`);
    const rest = await guest.get(`/courses/${id}/reviews?sort=${sort}&cursor=${first.nextCursor}`);
    assert.equal(new Set([...first.items, ...rest.items].map((item) => item.id)).size, 30);
    if (ends) assert.deepEqual([first.items[0].stars, rest.items.at(-1).stars], ends);
  }
});

test('a blocked golfer is left out of the list, both ways', async () => {
  const [id, cat] = [await listCourse(db), await golfer()];
  for (const writer of [ann, cat]) await writer.put(`/courses/${id}/review`, { stars: 3 });
  await db.run('insert into blocks values ($1, $2)', [ann.id, cat.id]);
  for (const viewer of [ann, cat]) {
    const { items } = await viewer.get(`/courses/${id}/reviews`);
    assert.deepEqual(
      items.map((item) => item.userId),
      [viewer.id],
    );
  }
  assert.equal((await guest.get(`/courses/${id}/reviews`)).items.length, 2);
});

test('the average follows console edits and deleted accounts', async () => {
  const [id, otherId, leaver] = [await listCourse(db), await listCourse(db), await golfer()];
  for (const writer of [ann, ben, leaver]) await writer.put(`/courses/${id}/review`, { stars: 1 });
  await db.run('update reviews set stars = 4 where course_id = $1 and user_id = $2', [id, ann.id]);
  await db.run('update reviews set course_id = $3 where course_id = $1 and user_id = $2', [id, ben.id, otherId]);
  await db.run('delete from users where id = $1', [leaver.id]);
  assert.deepEqual(await ratingsOf(id), [4, 1, [0, 0, 0, 1, 0]]);
  assert.deepEqual(await ratingsOf(otherId), [1, 1, [1, 0, 0, 0, 0]]);
  await assert.rejects(db.run(`update courses set star_counts[5] = 99`), /follows its reviews/);
  await db.run('truncate reviews cascade');
  assert.deepEqual(await ratingsOf(id), [null, 0, [0, 0, 0, 0, 0]]);
});

test('"played here" marks a finished round on this course that is not private', async () => {
  const [id, cat] = [await listCourse(db), await golfer()];
  const playedHere = async () => (await cat.put(`/courses/${id}/review`, { stars: 4 })).playedHere;
  await playOut(cat, await startTestRound(cat, await listCourse(db)), overPar(9));
  await playOut(cat, await startTestRound(cat, id, { visibility: 'private' }), overPar(9));
  const round = await startTestRound(cat, id);
  assert.equal(await playedHere(), false);
  await playOut(cat, round, overPar(9));
  assert.equal(await playedHere(), true);
});
