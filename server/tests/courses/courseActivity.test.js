import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { mergeCourses } from '../../src/features/courses/merging.js';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { clip, storedFiles, unsigned, upload } from '../support/testMedia.js';
import { keepStrokes, overPar, playOut, startTestRound } from '../support/testRounds.js';

const { app, db, golfer, guest } = await startApi();
const golfers = (count) => Promise.all(Array.from({ length: count }, () => golfer()));
const activity = (viewer, courseId) => viewer.get(`/courses/${courseId}/activity`);
const tipsUrl = (courseId, number = 1) => `/courses/${courseId}/holes/${number}/tips`;
const statusOf = async (url) => (await app.inject(url)).statusCode;
const play = async (player, courseId, strokes, setup) =>
  playOut(player, await startTestRound(player, courseId, setup), strokes);

test('a hole has figures once five golfers show a score on it, in every pairing that has its nine', async () => {
  const id = await listCourse(db);
  const [ann, ben, cat, dan, eve] = await golfers(5);
  for (const player of [ann, ann, ben, cat, dan]) await play(player, id, [4, 6, 3]);
  await play(eve, id, [9, 9, 9], { visibility: 'private' });
  assert.deepEqual((await activity(eve, id)).holes, []);

  await play(eve, id, [3, 5, { pickedUp: true }]);
  const none = { eagle: 0, birdie: 0, par: 0, bogey: 0, double: 0 };
  const figures = [
    { number: 2, rank: 1, played: 6, average: 5.83, toPar: 1.83, scores: { ...none, bogey: 1, double: 5 } },
    { number: 1, rank: 2, played: 6, average: 3.83, toPar: -0.17, scores: { ...none, birdie: 1, par: 5 } },
  ];
  assert.deepEqual((await activity(guest, id)).holes, figures);

  await ann.post(tipsUrl(id, 2), { text: 'Lay up.' });
  const { nines } = await db.one(`select set_up_nines($1, array['Lakes', 'Oaks', 'Pines'])::text[] as nines`, [id]);
  const pairing = async (front, back) =>
    (await db.one('select id from courses where (front_nine_id, back_nine_id) = ($1, $2)', [nines[front], nines[back]]))
      .id;
  const lakesLast = await activity(guest, await pairing(2, 0));
  assert.deepEqual(
    lakesLast.holes,
    figures.map((hole) => ({ ...hole, number: hole.number + 9 })),
  );
  assert.equal(lakesLast.tips[0].number, 11);
  const noLakes = await activity(guest, await pairing(1, 2));
  assert.deepEqual([noLakes.holes, noLakes.tips], [[], []]);

  await db.run('update round_players set shown = null where user_id = $1', [eve.id]);
  assert.deepEqual((await activity(guest, id)).holes, []);
});

test('my record counts all my rounds, and a friend’s only those that they show, also after a merge', async () => {
  const [id, kept] = [await listCourse(db), await listCourse(db, { teeSets: [] })];
  const [ann, ben, stranger] = await golfers(3);
  await befriend(ann, ben);
  await play(ann, id, overPar(13));
  await play(ann, id, overPar(8), { visibility: 'private' });
  await play(ann, id, [4, 4]);
  await keepStrokes(db, ann, overPar(18), { courseId: id });
  assert.ok(await mergeCourses(db, id, kept));

  assert.deepEqual((await activity(ann, kept)).mine, { rounds: 4, holes: 18, best: 80, average: 85 });
  const { mine, friends } = await activity(ben, kept);
  assert.deepEqual([mine, friends.map((each) => [each.golfer.id, each.rounds, each.best])], [null, [[ann.id, 2, 85]]]);
  assert.deepEqual((await activity(stranger, kept)).friends, []);
});

test('tips come most helpful first, with one vote a golfer, and a block hides them', async () => {
  const id = await listCourse(db);
  const [ann, ben, cat] = await golfers(3);
  const first = await ann.post(tipsUrl(id), { text: 'Aim left.', mediaUrls: [await upload(ann)] });
  for (const text of ['Club up.', 'Stay short.']) await ben.post(tipsUrl(id), { text });
  for (const voter of [ben, cat, cat]) await voter.put(`/tips/${first.id}/helpful`);
  const unvoted = await ben.delete(`/tips/${first.id}/helpful`);
  assert.deepEqual([unvoted.helpfulCount, unvoted.foundHelpful], [1, false]);

  const texts = (tips) => tips.map((tip) => tip.text);
  assert.deepEqual(texts((await guest.get(tipsUrl(id))).items), ['Aim left.', 'Stay short.', 'Club up.']);
  const { tips, photos } = await activity(cat, id);
  assert.deepEqual([texts(tips), tips[0].tipsOnHole, tips[0].foundHelpful], [['Aim left.', 'Stay short.'], 3, true]);
  assert.deepEqual([photos[0].url, photos[0].number], [first.mediaUrls[0], 1]);

  await db.run('insert into blocks (blocker_id, blocked_id) values ($1, $2)', [ann.id, cat.id]);
  const hidden = await activity(cat, id);
  assert.deepEqual([texts(hidden.tips), hidden.photos], [['Stay short.', 'Club up.'], []]);
});

test('a tip needs words or the golfer’s own photo, a real hole and room, and a retry adds nothing', async () => {
  const nine = plainTee({ courseRating: 36, holes: plainTee().holes.slice(0, 9) });
  const id = await listCourse(db, { teeSets: [nine] });
  const [ann, ben] = await golfers(2);
  const send = (tip, url = tipsUrl(id)) => ann.send('POST', url, tip);
  await assertRefused(send({ text: ' ' }), 400, /Write a tip/);
  await assertRefused(send({ text: 'x'.repeat(501) }), 400, /500/);
  await assertRefused(send({ text: 'Go' }, tipsUrl(id, 10)), 400, /no hole 10/);
  await assertRefused(send({ mediaUrls: [await upload(ben)] }), 400, /no longer here/);
  await assertRefused(send({ mediaUrls: [await upload(ann, clip('60-seconds.mp4'))] }), 400, /not a video/);
  const own = await ann.post('/courses', { name: 'Back Field', country: 'GB', teeSets: [plainTee()] });
  await assertRefused(send({ text: 'Go' }, tipsUrl(own.id)), 403);

  const tip = { id: randomUUID(), mediaUrls: [await upload(ann)] };
  for (const each of [tip, { text: 'Two' }, { text: 'Three' }, tip]) await ann.post(tipsUrl(id), each);
  await assertRefused(send({ text: 'Four' }), 409, /3 tips/);
  await assertRefused(ben.send('POST', tipsUrl(id), { id: tip.id, text: 'Mine' }), 409);
  assert.equal((await guest.get(tipsUrl(id))).items.length, 3);
});

test('photos are public until their tip is deleted, removed by the editor or gone with its author', async () => {
  const id = await listCourse(db);
  const [ann, ben] = await golfers(2);
  const share = async () => ann.post(tipsUrl(id), { mediaUrls: [await upload(ann)] });
  const tips = [await share(), await share(), await share()];
  const review = await ann.put(`/courses/${id}/review`, { stars: 4, mediaUrls: [await upload(ann)] });
  const urls = [...tips, review].flatMap((each) => each.mediaUrls);
  const statuses = () => Promise.all(urls.map(statusOf));
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
  await assertRefused(ann.send('PUT', '/me/avatar', { url: urls[0] }), 400);

  await ann.delete(`/tips/${tips[0].id}`);
  assert.deepEqual(await storedFiles(app, urls[0]), []);
  await ben.post('/reports', { kind: 'tip', subjectId: tips[1].id, reason: 'spam' });
  const { report, media } = await db.one(`select * from open_reports where kind = 'tip'`);
  assert.deepEqual(media.map(unsigned), [urls[1]]);
  await db.run('select close_report($1, true)', [report]);
  assert.deepEqual(await statuses(), [404, 404, 200, 200]);

  const bens = await ben.post(tipsUrl(id), { text: 'Club up.' });
  await ann.put(`/tips/${bens.id}/helpful`);
  await ben.put(`/tips/${tips[2].id}/helpful`);
  await db.run('delete from users where id = $1', [ann.id]);
  assert.deepEqual(await statuses(), [404, 404, 404, 404]);
  assert.deepEqual((await ben.get(tipsUrl(id))).items, [bens]);
});

test('a review rates condition, pace and value and carries photos, and keeps what an edit leaves out', async () => {
  const id = await listCourse(db);
  const [ann, ben] = await golfers(2);
  const url = `/courses/${id}/review`;
  const mediaUrls = [await upload(ann), await upload(ann)].map(unsigned);
  await ann.put(url, { stars: 4, text: 'Good.', condition: 5, pace: 2, mediaUrls });
  await ben.patch(url, { stars: 3 });
  await ben.put(url, { stars: 3, condition: 4 });
  assert.deepEqual((await guest.get(`${url}s`)).aspects, { condition: 4.5, pace: 2, value: null });

  const starred = await ann.patch(url, { stars: 5 });
  assert.deepEqual([starred.stars, starred.text, starred.pace, starred.mediaUrls], [5, 'Good.', 2, mediaUrls]);
  const edited = await ann.put(url, { stars: 5, pace: null, mediaUrls: mediaUrls.slice(1) });
  assert.deepEqual([edited.condition, edited.pace], [5, null]);
  assert.deepEqual(await storedFiles(app, mediaUrls[0]), []);
  assert.deepEqual(
    (await activity(guest, id)).photos.map((photo) => photo.url),
    mediaUrls.slice(1),
  );
  await db.run('truncate reviews');
  assert.equal(await statusOf(mediaUrls[1]), 404);
});
