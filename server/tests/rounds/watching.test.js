import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { PARS, playOut, saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

/** Ana starts a match with Ben. Each has a friend who does not know the other. */
async function match(setup, ...guests) {
  const names = ['Ana Owner', 'Ben Partner', 'Cho', 'Dev'];
  const [ana, ben, anasFriend, bensFriend] = await Promise.all(names.map((name) => golfer(name)));
  await Promise.all([befriend(ana, ben), befriend(ana, anasFriend), befriend(ben, bensFriend)]);
  const players = [{ userId: ana.id, declaredIndex: 4.3 }, { userId: ben.id, declaredIndex: 23.7 }, ...guests];
  const card = await startTestRound(ana, courseId, { mode: 'fourball', players, ...setup });
  return { ana, ben, anasFriend, bensFriend, card, live: `/rounds/${card.id}/live` };
}

async function allThatReaches(viewer, { id }) {
  const urls = [`/rounds/${id}`, `/rounds/${id}/live`, '/playing-now', '/circle-rounds', '/notifications'];
  return JSON.stringify(await Promise.all(urls.map(async (url) => (await viewer.send('GET', url)).body)));
}

const anyOf = (...marks) => new RegExp(marks.join('|'));
const namesListed = async (viewer, url) =>
  (await viewer.get(url)).items.map(({ players }) => players.map(({ name }) => name));

test('a partner’s friend can watch a card that someone else started, and finds it in both lists', async () => {
  const { ana, ben, bensFriend, card, live } = await match();
  await saveHole(ana, card, 1, 4, { strokes: 5, putts: 2 });

  assert.deepEqual((await bensFriend.get(live)).players[1], (await ben.get(live)).players[1]);
  assert.deepEqual(await namesListed(bensFriend, '/playing-now'), [['Ben Partner']]);
  assert.deepEqual(await namesListed(bensFriend, '/circle-rounds'), [['Ben Partner']]);
  assert.doesNotMatch(await allThatReaches(bensFriend, card), anyOf(ana.id, 'Ana Owner', '":4\\.3'));

  await befriend(ana, bensFriend);
  assert.deepEqual(await namesListed(bensFriend, '/playing-now'), [['Ana Owner', 'Ben Partner']]);
});

test('a watcher gets the strokes alone of a player who is not their friend', async () => {
  const { ana, ben, anasFriend, card, live } = await match();
  await playOut(ana, card, PARS, PARS);
  const stats = { putts: 3, fairway: 'miss', gir: false, penalties: 1 };
  await saveHole(ben, card, 1, 6, { strokes: 7, ...stats });
  await saveHole(ben, card, 2, undefined, { strokes: PARS[1], ...stats });

  const everything = await allThatReaches(anasFriend, card);
  assert.doesNotMatch(everything, anyOf(ben.id, 'Ben Partner', '":23\\.7', '"putts":3', '"miss"', '"penalties":1'));
  const seen = await anasFriend.get(live);
  const { gross, courseHandicap, playingHandicap, net, netToPar, points, tee, holes } = seen.players[1];
  const byHole = [...tee.holes.map((hole) => hole.received), ...holes.flatMap((hole) => [hole.net, hole.points])];
  assert.deepEqual(new Set([courseHandicap, playingHandicap, net, netToPar, points, ...byHole]), new Set([null]));
  assert.equal(gross, 72);
  assert.equal(seen.match.leader, 'B');
  assert.deepEqual(seen.match, (await ana.get(live)).match);
  assert.deepEqual((await anasFriend.get(`/rounds/${card.id}`)).card, seen);
});

test('a held score and a side’s net total give nothing away either', async () => {
  const { ana, ben, anasFriend, card, live } = await match({ game: 'stroke' });
  await playOut(ana, card, PARS, PARS);
  await Promise.all([ana, ben].map((player) => player.post(`/rounds/${card.id}/submit`)));
  await saveHole(ben, card, 1, 9, { strokes: 8, putts: 4 });

  assert.doesNotMatch(await allThatReaches(anasFriend, card), anyOf(ben.id, 'Ben Partner', '"putts":4'));
  assert.deepEqual((await anasFriend.get(live)).sides, (await ana.get(live)).sides.slice(0, 1));
});

test('a watcher’s games hold no strokes, nets or points of a stranger, and no balances', async () => {
  async function seenIn(setup) {
    const { ana, anasFriend, card, live } = await match(setup);
    await playOut(ana, card, PARS, PARS);
    const [{ rows, strokes, balances }] = (await anasFriend.get(live)).games;
    assert.deepEqual([Object.keys(strokes), balances], [[card.players[0].id], {}]);
    return rows.map(({ position, score, netToPar, points }) => [position, score, netToPar, points]);
  }
  assert.deepEqual(await seenIn({ game: 'stroke', allowance: 100 }), [[null, -4, -4, null]]);
  assert.deepEqual(await seenIn({ mode: 'group', game: 'stableford', allowance: 100 }), [[null, 40, -4, 40]]);
  assert.deepEqual(await seenIn({ mode: 'group', game: 'stroke', allowance: 100 }), [
    ['T1', 0, -4, null],
    ['T1', 0, null, null],
  ]);
});

test('a guest’s line follows the owner’s, and the line of someone who has left follows nobody’s', async () => {
  const { ana, ben, anasFriend, bensFriend, card } = await match({}, { guestName: 'Gus Guest' });
  assert.match(await allThatReaches(anasFriend, card), /Gus Guest/);
  assert.doesNotMatch(await allThatReaches(bensFriend, card), /Gus Guest/);

  await ben.delete(`/rounds/${card.id}`);
  assert.doesNotMatch(await allThatReaches(anasFriend, card), /":23\.7/);
  await ana.put(`/rounds/${card.id}/shown`, { shown: false });
  assert.doesNotMatch(await allThatReaches(anasFriend, card), anyOf('Gus Guest', card.id));
});

test('a tagged friend sees the line of whoever tagged them, and no stranger’s', async () => {
  const { ana, ben, bensFriend, card, live } = await match({ visibility: 'private' });
  await ben.post(`/rounds/${card.id}/share`, { taggedUserIds: [bensFriend.id] });
  assert.equal((await bensFriend.get(live)).players[1].name, 'Ben Partner');
  assert.doesNotMatch(await allThatReaches(bensFriend, card), anyOf(ana.id, 'Ana Owner'));
});

for (const [how, show] of [
  ['for one round', (player, card, shown) => player.put(`/rounds/${card.id}/shown`, { shown })],
  ['for good', (player, _card, showsRounds) => player.patch('/me', { showsRounds })],
]) {
  test(`a golfer hides their own line ${how}, from friends and from group boards`, async () => {
    const { ana, ben, anasFriend, bensFriend, card, live } = await match();
    await befriend(ben, anasFriend);
    await playOut(ana, card, PARS, PARS);
    const { headers } = await anasFriend.send('GET', live);
    const onBoards = () => db.run('select from board_scores where user_id = $1', [ben.id]);

    await show(ben, card, false);
    const polled = await anasFriend.send('GET', live, undefined, { 'if-none-match': headers.etag });
    assert.equal(polled.status, 200);
    assert.doesNotMatch(JSON.stringify(polled.body), anyOf(ben.id, 'Ben Partner'));
    assert.doesNotMatch(await allThatReaches(bensFriend, card), anyOf(card.id));
    assert.equal((await ana.get(live)).players[1].name, 'Ben Partner');
    assert.equal(await onBoards(), 0);

    await show(ben, card, true);
    assert.deepEqual(await namesListed(bensFriend, '/circle-rounds'), [['Ben Partner']]);
    assert.equal(await onBoards(), 1);
  });
}

test('a round that a phone kept from before lines were shown reaches no partner’s friends until they choose', async () => {
  const { ana, ben, anasFriend, bensFriend } = await match();
  await db.run('update users set shown_since = now() where id = any($1)', [[ana.id, ben.id]]);
  const players = [{ userId: ana.id }, { userId: ben.id }];
  const { id } = await startTestRound(ana, courseId, { players, startedAt: '2026-05-01T09:00:00Z' });

  assert.equal((await anasFriend.get(`/rounds/${id}/live`)).players[0].name, 'Ana Owner');
  await assertRefused(bensFriend.send('GET', `/rounds/${id}/live`), 404);
  await ben.put(`/rounds/${id}/shown`, { shown: true });
  assert.equal((await bensFriend.get(`/rounds/${id}/live`)).players[1].name, 'Ben Partner');
});

test('no browser is allowed to store a round', async () => {
  const { ana, card, live } = await match();
  for (const url of [live, `/rounds/${card.id}`]) {
    assert.equal((await ana.send('GET', url)).headers['cache-control'], 'no-store');
  }
});
