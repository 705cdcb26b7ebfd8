import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { importContent } from '../support/testImports.js';
import { overPar, PARS, playOut, saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer, guest } = await startApi();
const courseId = await listCourse(db);
const live = (viewer, card) => viewer.get(`/rounds/${card.id}/live`);
const sendLive = (viewer, card, headers) => viewer.send('GET', `/rounds/${card.id}/live`, undefined, headers);
const sendScores = (scorer, card, number, scores) =>
  scorer.send('PUT', `/rounds/${card.id}/holes/${number}`, { scores });

async function twoFriends() {
  const [ann, ben] = [await golfer('Sample Ann'), await golfer('Sample Ben')];
  return { ann, ben, friendship: await befriend(ann, ben), both: [{ userId: ann.id }, { userId: ben.id }] };
}

test('the same create, sent twice at once, makes one round', async () => {
  const [ann, id] = [await golfer(), randomUUID()];
  const [first, second] = await Promise.all([1, 2].map(() => startTestRound(ann, courseId, { id })));
  assert.deepEqual(first, second);
  assert.equal((await ann.get('/rounds')).items.length, 1);

  const stolen = { id, courseId, mode: 'individual', players: [{ guestName: 'Sample' }] };
  await assertRefused((await golfer()).send('POST', '/rounds', stolen), 409);
});

test("a round keeps the phone's copies, whatever has become of the course", async () => {
  const ann = await golfer();
  const players = [{ userId: ann.id, index: 10, tee: plainTee({ courseRating: 74 }) }];
  const body = { courseId: randomUUID(), courseName: 'Sample Gone', mode: 'individual', allowance: 100, players };
  const card = await ann.post('/rounds', body);
  assert.deepEqual([card.courseId, card.courseName, card.players[0].playingHandicap], [null, 'Sample Gone', 12]);
});

test('a log comes back in the order that it was written, whoever wrote it', async () => {
  const { ann, ben, both } = await twoFriends();
  const card = await startTestRound(ann, courseId, { players: both });
  const writeIds = [];
  for (const [at, scorer] of [ann, ben, ann, ben].entries()) {
    writeIds.push(randomUUID());
    await sendScores(scorer, card, 1, [{ playerId: card.players[at % 2].id, writeId: writeIds[at], strokes: 3 + at }]);
  }
  const { writes } = await ann.get(`/rounds/${card.id}`);
  assert.deepEqual(
    writes.map((write) => write.writeId),
    writeIds,
  );
});

test('a later edit of the course changes no round', async () => {
  const [ann, edited] = [await golfer(), await listCourse(db)];
  const card = await startTestRound(ann, edited);
  await db.run('update tee_sets set pars[1] = 5 where course_id = $1', [edited]);
  await saveHole(ann, card, 1, 5);
  assert.equal((await live(ann, card)).players[0].toPar, 1);
});

test("a club's nines C then A are played in that order, off that pairing's rating and stroke indexes", async () => {
  const nines = {
    A: { pars: [4, 4, 3, 5, 4, 4, 3, 5, 4], indexes: [1, 2, 3, 4, 5, 6, 7, 8, 9] },
    C: { pars: [5, 3, 4, 4, 4, 3, 4, 4, 4], indexes: [9, 8, 7, 6, 5, 4, 3, 2, 1] },
  };
  const ana = await golfer();
  const listing = ['A/C', 'C/A'].map((pairing) => `Sample Three Loops (${pairing}),GB,51.5,-1.5`);
  await importContent(db, 'courses', ['name,country,lat,lng', ...listing].join('\n'));
  for (const [first, second, rating, slope] of [
    ['A', 'C', 69, 113],
    ['C', 'A', 72, 130],
  ]) {
    const both = (field) => [...nines[first][field], ...nines[second][field]];
    const rows = [
      ['Hole', ...PARS.map((_, i) => i + 1), 'Rating', 'Slope'],
      ['White', ...both('pars').map((par) => par * 90), rating, slope],
      ['Par', ...both('pars')],
      ['SI', ...both('indexes')],
    ];
    await importContent(db, 'scorecard', rows.join('\n'), { course: `Sample Three Loops (${first}/${second})` });
  }

  const { id } = (await ana.get('/courses?q=three+loops')).items.find(({ name }) => name.endsWith('(C/A)'));
  const players = [{ userId: ana.id, declaredIndex: 2 }];
  const [{ tee, playingHandicap }] = (await startTestRound(ana, id, { players, allowance: 100 })).players;
  assert.deepEqual(
    tee.holes.map((hole) => hole.par),
    [...nines.C.pars, ...nines.A.pars],
  );
  assert.deepEqual([tee.courseRating, tee.slope, playingHandicap], [72, 130, 3]);
  assert.deepEqual(
    tee.holes.filter((hole) => hole.received).map((hole) => [hole.number, hole.strokeIndex]),
    [
      [8, 3],
      [9, 1],
      [10, 2],
    ],
  );
});

test('someone who is not a friend goes on the card as a guest, and learns nothing of it', async () => {
  const [ann, stranger] = [await golfer(), await golfer('Sample Private')];
  const card = await startTestRound(ann, courseId, { players: [{ userId: stranger.id }] });
  assert.deepEqual([card.players[0].userId, card.players[0].name], [null, 'Guest']);
  await assertRefused(sendLive(stranger, card), 404);
});

test('acceptance checks 5 and 6: one invalid score refuses the whole hole', async () => {
  const ann = await golfer();
  const card = await startTestRound(ann, courseId, { players: [{ userId: ann.id }, { guestName: 'Sample Guest' }] });
  const [good, other] = card.players.map((player) => ({ playerId: player.id, strokes: 3 }));
  await assertRefused(sendScores(ann, card, 1, [good, { ...other, putts: 4 }]), 400, /Putts cannot/);
  await assertRefused(sendScores(ann, card, 3, [good, { ...other, fairway: 'hit' }]), 400, /no fairway/);
  await assertRefused(sendScores(ann, card, 1, [good, { ...other, strokes: 16 }]), 400, /1 to 15/);
  await assertRefused(sendScores(ann, card, 19, [good]), 400);
  assert.equal((await live(ann, card)).players[0].thru, 0);
});

test('the live card answers 304 until a hole changes it, and a repeated write is no change', async () => {
  const ann = await golfer();
  const card = await startTestRound(ann, courseId);
  const write = { strokes: 5, writeId: randomUUID() };
  const statusSince = async ({ headers }) => (await sendLive(ann, card, { 'if-none-match': headers.etag })).status;

  const empty = await sendLive(ann, card);
  assert.equal(await statusSince(empty), 304);
  await saveHole(ann, card, 1, write);
  assert.equal(await statusSince(empty), 200);
  const scored = await sendLive(ann, card);
  await saveHole(ann, card, 1, write);
  assert.equal(await statusSince(scored), 304);
});

test('a friend watches a circle round but cannot score it, and loses sight of it with the friendship', async () => {
  const { ann, ben, friendship } = await twoFriends();
  const [open, hidden] = [
    await startTestRound(ann, courseId),
    await startTestRound(ann, courseId, { visibility: 'private' }),
  ];
  await saveHole(ann, open, 5, 4);
  assert.equal((await live(ben, open)).players[0].holes[0].number, 5);
  await assertRefused(sendScores(ben, open, 1, [{ playerId: open.players[0].id, strokes: 9 }]), 403);
  await assertRefused(sendLive(ben, hidden), 404);
  await assertRefused(sendLive(guest, open), 401);

  await ann.delete(`/friendships/${friendship.id}`);
  await assertRefused(sendLive(ben, open), 404);
});

test('a new name or a console edit shows on the live card at once', async () => {
  const ann = await golfer();
  const card = await startTestRound(ann, courseId);
  await saveHole(ann, card, 1, 4);
  await live(ann, card);
  await ann.patch('/me', { displayName: 'Sample Renamed' });
  assert.equal((await live(ann, card)).players[0].name, 'Sample Renamed');
  await db.run('update score_writes set strokes = 6 where player_id = $1', [card.players[0].id]);
  assert.equal((await live(ann, card)).players[0].gross, 6);
});

test('two phones at once clash; each phone alone just replaces its own score', async () => {
  const { ann, ben, both } = await twoFriends();
  const card = await startTestRound(ann, courseId, { players: both });
  await saveHole(ann, card, 7, 4);
  await Promise.all([saveHole(ann, card, 7, 5), saveHole(ben, card, 7, 6)]);
  const { clash } = (await live(ben, card)).players[0].holes[0];
  assert.deepEqual(
    new Set(clash),
    new Set([
      { strokes: 5, authorId: ann.id },
      { strokes: 6, authorId: ben.id },
    ]),
  );
});

test('in a group round each card is scored and finished by its own players', async () => {
  const { ann, ben } = await twoFriends();
  const card = await startTestRound(ann, courseId, {
    mode: 'group',
    players: [{ userId: ann.id }, { userId: ben.id, card: 2 }],
  });
  await assertRefused(sendScores(ben, card, 1, [{ playerId: card.players[0].id, strokes: 9 }]), 403);
  assert.equal((await ben.post(`/rounds/${card.id}/finish`, { card: 2 })).status, 'in_progress');
  assert.equal((await ann.post(`/rounds/${card.id}/finish`, { card: 1 })).status, 'completed');
});

test('a player joins mid-round, a par is corrected, and a repeated stroke index is refused', async () => {
  const ann = await golfer();
  const card = await startTestRound(ann, courseId);
  await saveHole(ann, card, 6, 5);
  const joined = await ann.post(`/rounds/${card.id}/players`, { guestName: 'Sample Late', joinHole: 7 });
  await saveHole(ann, joined, 7, 3, 4);

  const withHoleSix = (changes) =>
    plainTee({ holes: plainTee().holes.map((hole) => (hole.number === 6 ? { ...hole, ...changes } : hole)) });
  const teeUrl = `/rounds/${card.id}/tees/${card.teeSetId}`;
  await assertRefused(ann.send('PUT', teeUrl, withHoleSix({ strokeIndex: 1 })), 400, /repeats/);
  const { players } = await ann.put(teeUrl, withHoleSix({ par: 5 }));
  assert.deepEqual(
    players.map((player) => player.toPar),
    [0, 1],
  );
});

test('a marker finishes a card for a friend, who is told and submits their own line, which then holds late writes', async () => {
  const { ann, ben, both } = await twoFriends();
  const card = await startTestRound(ann, courseId, { players: both });
  await playOut(ann, card, PARS, overPar(18));
  assert.equal((await ben.get('/notifications')).items[0].text, 'Sample Ann finished your card at Sample Links');

  const answer = await ben.post(`/rounds/${card.id}/submit`);
  assert.deepEqual(answer, { adjustedGross: 90, differential: 18, handicapIndex: null });
  assert.deepEqual(await saveHole(ann, card, 1, 6, 9), { held: [card.players[1].id] });
  assert.deepEqual(
    (await live(ann, card)).players.map((player) => player.gross),
    [74, 90],
  );
  assert.equal((await ann.get('/rounds')).items[0].result.gross, 74);
  assert.deepEqual(await ben.post(`/rounds/${card.id}/submit`), answer);
});

test("deleting a shared round leaves an anonymous line, and the friend's match and submitted card stand", async () => {
  const { ann, ben, both } = await twoFriends();
  const card = await startTestRound(ann, courseId, { mode: 'fourball', players: both });
  const { match } = await playOut(ann, card, PARS, overPar(3));
  await ben.post(`/rounds/${card.id}/submit`);
  await ann.delete(`/rounds/${card.id}`);

  const left = await live(ben, card);
  assert.deepEqual(
    [left.ownerId, left.players[0].userId, left.players[0].name, left.match],
    [ben.id, null, 'Guest', match],
  );
  assert.deepEqual((await ann.get('/rounds')).items, []);
  assert.equal((await ben.get('/me/handicap')).rounds.length, 1);

  await ben.delete(`/rounds/${card.id}`);
  await assertRefused(sendScores(ben, card, 1, [{ playerId: card.players[1].id, strokes: 4 }]), 404);
});

test('acceptance check 7: three cards submitted at once give 18.2, and each change is recorded', async () => {
  const ann = await golfer();
  const cards = [];
  for (const [courseRating, over] of [
    [71.8, 18],
    [71.5, 20],
    [72, 22],
  ]) {
    const rated = await listCourse(db, { teeSets: [plainTee({ courseRating })] });
    cards.push(await playOut(ann, await startTestRound(ann, rated), overPar(over)));
  }
  await Promise.all(cards.map((card) => ann.post(`/rounds/${card.id}/submit`)));
  assert.equal((await ann.get('/me')).handicapIndex, 18.2);
  const { rounds } = await ann.get('/me/handicap');
  assert.deepEqual(
    rounds.map((round) => [round.differential, round.counts]),
    [
      [22, false],
      [20.5, false],
      [18.2, true],
    ],
  );

  assert.deepEqual(await ann.post(`/rounds/${cards[0].id}/withdraw`), { handicapIndex: null });
  await ann.post(`/rounds/${cards[0].id}/submit`);
  assert.deepEqual(await ann.delete(`/rounds/${cards[1].id}`), { handicapIndex: null });
  assert.deepEqual(
    (await ann.get('/me/handicap')).history.map((record) => record.index),
    [null, 18.2, null, 18.2, null, null],
  );
});

test('an unfinished card cannot be submitted, and says why', async () => {
  const ann = await golfer();
  const card = await playOut(ann, await startTestRound(ann, courseId), PARS.slice(0, 17));
  await assertRefused(ann.send('POST', `/rounds/${card.id}/submit`), 409, /Score hole 18 first/);
});

test('history pages through rounds that started at the same instant', async () => {
  const ann = await golfer();
  for (let n = 0; n < 27; n++) await startTestRound(ann, courseId, { startedAt: '2026-05-01T08:00:00Z' });
  const first = await ann.get('/rounds');
  const second = await ann.get(`/rounds?cursor=${first.nextCursor}`);
  assert.equal(new Set([...first.items, ...second.items].map((round) => round.id)).size, 27);
});

test('a round cannot start in the future, but one begun on a phone with a wrong clock is kept', async () => {
  const player = await golfer();
  const [tee] = (await player.get(`/courses/${courseId}`)).teeSets;
  const tomorrow = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString();
  const round = { courseId, teeSetId: tee.id, mode: 'individual', startedAt: tomorrow };
  await assertRefused(player.send('POST', '/rounds', { ...round, players: [{ userId: player.id }] }), 400, /future/);
  const kept = await player.post('/rounds', { ...round, players: [{ id: randomUUID(), userId: player.id, tee }] });
  assert.ok(Date.parse(kept.startedAt) <= Date.now());
});
