import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterEach, test } from 'node:test';
import { LATEST_KEPT, LIMITS } from '@golf-community/rules/common/limits';
import { TOTALS } from '../src/db/functions/common/limits.js';
import { runDocsSql } from './support/docsSql.js';
import { OWN_CARD, roundsCsv } from './support/roundFiles.js';
import { assertRefused, befriend, startApi } from './support/testApi.js';
import { listCourse, plainTee } from './support/testCourses.js';
import { blankImage, sendUpload, upload } from './support/testMedia.js';
import { PARS, saveHole, startTestRound } from './support/testRounds.js';
import { addSlot, hoursAhead } from './support/testSlots.js';
import { startTestEvent } from './support/testTournaments.js';

const ID_IN_THE_MANUAL = '0a1b2c3d-0000-4000-8000-000000000000';

const api = await startApi();
const { db, golfer, guest } = api;
const courseId = await listCourse(db);
const teeSetId = (await guest.get(`/courses/${courseId}`)).teeSets[0].id;
await db.run(`update courses set bookable = true, time_zone = 'Australia/Brisbane' where id = $1`, [courseId]);

const setLimit = (name, most) => db.run('select set_limit($1, $2)', [name, most]);
afterEach(() => db.run('delete from limit_settings'));

const slotAt = (daysAhead, time) =>
  addSlot(db, courseId, {
    startAt: `${hoursAhead(24 * daysAhead)
      .toISOString()
      .slice(0, 10)}T${time}+10:00`,
  });
const booking = (slotId) => ({ id: randomUUID(), slotId, players: 4 });

test('of twenty racing bookings on one day twelve are made, and each can be sent again', async () => {
  const ann = await golfer();
  const asked = [];
  for (let hour = 2; hour < 22; hour++) asked.push(booking(await slotAt(5, `${String(hour).padStart(2, '0')}:00`)));
  const answers = await Promise.all(asked.map((body) => ann.send('POST', '/bookings', body)));
  const [made, refused] = [200, 409].map((status) => asked.filter((_, at) => answers[at].status === status));
  assert.deepEqual([made.length, refused.length], [12, 8]);

  await ann.post('/bookings', made[0]);
  await assertRefused(ann.send('POST', '/bookings', refused[0]), 409, /up to 12 tee times on one day/);
  await ann.post('/bookings', booking(await slotAt(6, '00:10')));
  await (await golfer()).post('/bookings', refused[1]);
  await ann.post(`/bookings/${made[0].id}/cancel`);
  await ann.post('/bookings', refused[0]);

  await runDocsSql(db, 'limits.md');
  await assertRefused(ann.send('POST', '/bookings', refused[2]), 409, /up to 4 tee times/);
  assert.equal((await ann.get('/bookings')).items.filter(({ status }) => status === 'confirmed').length, 13);
  await assert.rejects(setLimit('bookingsADay', 4), /no limit named bookingsADay/);
});

test('a suspended account’s upcoming tee times can be freed, and nobody else’s', async () => {
  const [ann, bob, slotId] = [await golfer(), await golfer(), await slotAt(8, '09:00')];
  await ann.post('/bookings', booking(slotId));
  const kept = await bob.post('/bookings', booking(await slotAt(8, '09:10')));
  await db.run(`insert into users (id, email) values ($1, 'hoarder@example.com')`, [ID_IN_THE_MANUAL]);
  await db.run('update bookings set user_id = $2 where user_id = $1', [ann.id, ID_IN_THE_MANUAL]);
  await runDocsSql(db, 'moderation.md', 'Freeing their tee times');
  await assertRefused(bob.send('POST', '/bookings', booking(slotId)), 409);
  for (const step of ['Suspending an account', 'Freeing their tee times']) await runDocsSql(db, 'moderation.md', step);
  await bob.post('/bookings', booking(slotId));
  assert.equal((await bob.get(`/bookings/${kept.id}`)).status, 'confirmed');
});

const EVENT = { name: 'Sample Cup', courseId, teeSetId, date: '2026-06-05', format: 'stroke' };
const posting = (url, body) => () => ['POST', url, { id: randomUUID(), ...body }];
const commenting = async (ann) =>
  posting(`/posts/${(await ann.post('/posts', { text: 'Hi' })).id}/comments`, { text: 'Hi' });
const replying = async (ann) =>
  posting(`/forum/threads/${(await ann.post('/forum/threads', { title: 'Slow play' })).id}/replies`, { text: 'Hi' });

/** By limit, what gives a golfer's nth request. */
const WAYS_TO_ADD = {
  upcomingBookings: () => async (n) => ['POST', '/bookings', booking(await slotAt(10 + n, '09:00'))],
  bookings: () => async (n) => ['POST', '/bookings', booking(await slotAt(20 + n, '09:00'))],
  rounds: ({ id }) => posting('/rounds', { courseId, teeSetId, mode: 'individual', players: [{ userId: id }] }),
  pastScores: () =>
    posting('/me/scores', {
      date: '2026-05-02',
      courseName: 'Sample Dunes',
      holes: 18,
      gross: 88,
      courseRating: 71,
      slope: 125,
    }),
  unfinishedTournaments: () => posting('/tournaments', EVENT),
  tournaments: () => posting('/tournaments', EVENT),
  series: () => posting('/series', { name: 'Sample Trip', scoring: 'total' }),
  ownCourses: () => posting('/courses', { name: 'Sample Park', country: 'GB', teeSets: [plainTee()] }),
  ownTees: () => (n) => ['PUT', `/courses/${courseId}/tees/${randomUUID()}`, plainTee({ name: `Tee ${n}` })],
  holeNotes: () => (n) => ['PUT', `/courses/${courseId}/holes/${n}/note`, { text: 'Aim left' }],
  reviews: () => async () => ['PUT', `/courses/${await listCourse(db)}/review`, { stars: 4 }],
  tips: () => posting(`/courses/${courseId}/holes/1/tips`, { text: 'Aim left' }),
  posts: () => posting('/posts', { text: 'Fine day' }),
  commentsOnAPost: commenting,
  comments: commenting,
  threads: () => posting('/forum/threads', { title: 'Slow play' }),
  repliesInAThread: replying,
  replies: replying,
  blocks: () => async () => ['PUT', `/blocks/${(await golfer()).id}`],
  openReports: () => async () => [
    'POST',
    '/reports',
    { kind: 'profile', subjectId: (await golfer()).id, reason: 'spam' },
  ],
};

for (const [name, prepare] of Object.entries(WAYS_TO_ADD)) {
  test(`${name}: one too many is refused, and a retry is not, even past the limit`, async () => {
    const ann = await golfer();
    const request = await prepare(ann);
    const [first, second, third] = [await request(1), await request(2), await request(3)];
    await setLimit(name, 2);
    for (const sent of [first, second]) assert.equal((await ann.send(...sent)).status, 200);
    const { code, wording } = LIMITS[name];
    assert.deepEqual(await assertRefused(ann.send(...third), 409), { code, message: wording.replace('%s', 2) });
    await setLimit(name, 1);
    assert.equal((await ann.send(...second)).status, 200);
    await setLimit(name, null);
    assert.equal((await ann.send(...third)).status, 200);
  });
}

test('past the limit on own tees, a proposed correction can be sent again and made private', async () => {
  const ann = await golfer();
  const save = (id, shared) => ann.put(`/courses/${courseId}/tees/${id}`, plainTee({ slope: 130, shared }));
  await save(teeSetId, true);
  await setLimit('ownTees', 0);
  const [copy] = (await save(teeSetId, true)).teeSets;
  const [kept] = (await save(copy.id, false)).teeSets;
  assert.deepEqual([copy.private, kept.private, kept.slope], [false, true, 130]);
});

test('stored media is counted in bytes, and deleting a post makes room', async () => {
  const [ann, photo] = [await golfer(), await blankImage().jpeg().toBuffer()];
  const post = await ann.post('/posts', { text: 'Look', mediaUrls: [await upload(ann, photo)] });
  assert.equal(
    await db.run('update media set bytes = 1000 * 2 ^ 20 where uploader_id = $1 and bytes > 100', [ann.id]),
    1,
  );
  await assertRefused(sendUpload(ann, photo), 409, /up to 1,000 MB of photos and videos/);
  await ann.delete(`/posts/${post.id}`);
  await upload(ann, photo);
});

test('a file with more rounds than there is room for adds none', async () => {
  const ann = await golfer();
  await setLimit('rounds', 4);
  const file = roundsCsv(
    [1, 2, 3, 4, 5].map((day) => [`2026-05-0${day}`, 'Sample Heath', 'White', 72, 113, PARS, OWN_CARD]),
  );
  await assertRefused(ann.send('POST', '/me/rounds/import', Buffer.from(file)), 409, /up to 4 rounds/);
  assert.deepEqual((await ann.get('/rounds')).items, []);
});

test('adding and removing entrants cannot go on for ever', async () => {
  const { organiser, url, entries } = await startTestEvent(api, ['Ann', 'Bob']);
  await setLimit('entries', 2);
  await organiser.delete(`${url}/entries/${entries[0].id}`);
  const players = [{ name: 'Cat' }, { name: 'Dan' }];
  await assertRefused(organiser.send('POST', `${url}/entries`, { players }), 409, /counting those removed/);
});

test('a full hole refuses more changes, but takes a retry, a partner’s score, a settling and a correction', async () => {
  const day = await startTestEvent(api);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const card = await day.startFlight([ann, bob].map(({ entryId }) => ({ entryId })));
  const playerId = card.players[0].id;
  await db.run(
    `insert into score_writes (player_id, write_id, number, strokes, picked_up, cleared, author_id, correction, held)
     select $1, gen_random_uuid(), 1, 4 + n % 2, false, false, $2, false, false from generate_series(2, $3) n`,
    [playerId, ann.id, LIMITS.writesOnALine.most],
  );
  const firstHole = async () => (await bob.get(`/rounds/${card.id}/live`)).players[0].holes[0];
  const last = { writeId: randomUUID(), strokes: 6 };
  await saveHole(ann, card, 1, last);
  const change = () => ann.send('PUT', `/rounds/${card.id}/holes/1`, { scores: [{ playerId, strokes: 9 }] });
  await assertRefused(change(), 409, /saved 4,000 times/);
  await saveHole(ann, card, 1, last);
  await saveHole(ann, card, 2, 5);

  await saveHole(bob, card, 1, 7);
  assert.equal((await firstHole()).clash.length, 2);
  await saveHole(ann, card, 1, { strokes: 7, replaces: (await firstHole()).writeIds });
  assert.equal((await firstHole()).clash, null);
  await assertRefused(change(), 409);

  await saveHole(day.organiser, card, 1, 3);
  assert.equal((await firstHole()).strokes, 3);
  assert.equal((await ann.get(`${day.url}/corrections`)).items[0].to.strokes, 3);
});

test('a round with a full log of calls refuses more on that hole alone', async () => {
  const ann = await golfer();
  const card = await startTestRound(ann, courseId, {
    mode: 'fourball',
    players: [{ userId: ann.id }, { guestName: 'Sam' }],
  });
  const call = { concede: card.players[1].id };
  await db.run(
    `insert into call_writes (round_id, write_id, game_id, number, call, cleared, author_id, correction, held)
     select $1, gen_random_uuid(), $1, 1, $2, false, $3, false, false from generate_series(1, $4)`,
    [card.id, call, ann.id, LIMITS.callsInARound.most],
  );
  const holes = `/rounds/${card.id}/games/${card.id}/holes`;
  await assertRefused(ann.send('PUT', `${holes}/1`, { call }), 409, /4,000 calls/);
  await ann.put(`${holes}/2`, { call });
});

test('a full inbox drops its oldest for each new notification, and counts them all as unread', async () => {
  const ann = await golfer();
  await db.run(
    `insert into notifications (user_id, kind, subject_id, detail)
     select $1, 'booking_moved', gen_random_uuid(), n from generate_series(1, $2) n`,
    [ann.id, LATEST_KEPT.notifications],
  );
  await befriend(ann, await golfer());
  const { items, unread } = await ann.get('/notifications');
  assert.deepEqual([items[0].kind, unread], ['friend_accepted', LATEST_KEPT.notifications]);
  assert.equal(await db.run(`select from notifications where user_id = $1 and detail = '1'`, [ann.id]), 0);
});

test('the manual gives every limit’s figure, and the name of each that can be changed', () => {
  const page = readFileSync(new URL('../../docs/operating/limits.md', import.meta.url), 'utf8').replace(/ +/g, ' ');
  for (const [name, { most }] of Object.entries(LIMITS)) {
    assert.ok(page.includes(`| ${most.toLocaleString('en')} | ${TOTALS[name] ? `\`${name}\` ` : ''}|`), name);
  }
});
