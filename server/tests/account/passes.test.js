import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@golf-community/rules/common/limits';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { openNewPass, visit } from '../support/testPasses.js';
import { saveHole, startTestRound } from '../support/testRounds.js';
import { columns, startTestEvent } from '../support/testTournaments.js';

const api = await startApi();
const courseId = await listCourse(api.db);
const DRAW = { start: 'interval', time: '09:00', order: 'listed' };

async function drawnDay(setup) {
  const day = await startTestEvent(api, ['Ann', 'Bob', 'Cat', 'Dev', 'Eve', 'Fay'], setup);
  const { flights } = await day.organiser.post(`${day.url}/draw`, DRAW);
  const cards = await Promise.all(flights.map(({ id }) => day.organiser.get(`/rounds/${id}/live`)));
  const scoring = (card) => ({ role: 'score', flightId: card.id });
  return {
    ...day,
    cards,
    scoring,
    watcher: () => visit(api, day.organiser, day.url),
    marker: (card = cards[0]) => visit(api, day.organiser, day.url, scoring(card)),
  };
}

/** The owner and a friend on card 1, and two guests on card 2, playing skins for money. */
async function groupRound() {
  const [owner, friend] = [await api.golfer('Olga'), await api.golfer('Finn')];
  await befriend(owner, friend);
  const guests = ['Gus', 'Hal'].map((guestName) => ({ guestName, card: 2 }));
  const players = [{ userId: owner.id }, { userId: friend.id }, ...guests];
  const sideGames = [{ game: 'skins', stake: 200 }, { game: 'longestDrive' }];
  const card = await startTestRound(owner, courseId, { mode: 'group', players, sideGames, visibility: 'private' });
  const url = `/rounds/${card.id}`;
  return { owner, friend, card, url, marker: (number = 2) => visit(api, owner, url, { role: 'score', card: number }) };
}

const trySaving = (caller, card, at = 0) =>
  caller.send('PUT', `/rounds/${card.id}/holes/1`, { scores: [{ playerId: card.players[at].id, strokes: 4 }] });

test('a link holds its secret in the fragment, and the database holds neither it nor a token', async () => {
  const { organiser, url } = await drawnDay();
  const made = await organiser.post(`${url}/passes`, { role: 'watch' });
  assert.match(made.url, new RegExp(`^http://[^/]+/app/pass#${made.secret}$`));
  assert.match(made.secret, /^[\da-f]{32}$/);
  const { token } = await api.guest.post('/auth/pass', { secret: made.secret.toUpperCase() });
  const stored = JSON.stringify(await api.db.all('select * from passes join pass_holders on pass_id = id'));
  assert.ok(stored.includes(made.id) && !stored.includes(made.secret) && !stored.includes(token));
});

test('a watching pass follows the tee sheet, the board and the prizes, and never gets the join code', async () => {
  const day = await drawnDay();
  const watcher = await day.watcher();
  const [own, seen] = [await day.organiser.send('GET', day.url), await watcher.send('GET', day.url)];
  assert.deepEqual(seen.body, { ...own.body, joinCode: null });
  assert.notEqual(seen.headers.etag, own.headers.etag);

  await saveHole(day.organiser, day.cards[0], 1, 3);
  assert.deepEqual(columns((await watcher.get(`${day.url}/leaderboard`)).rows, 'name', 'points')[0], ['Ann', 3]);
  await assertRefused(trySaving(watcher, day.cards[0]), 403, /scoring link/);
});

test('two phones on one code are two authors, whose different scores clash under the names that they gave', async () => {
  const { organiser, url, cards, scoring } = await drawnDay();
  const [card] = cards;
  const { secret } = await organiser.post(`${url}/passes`, scoring(card));
  const open = async () => api.withToken((await api.guest.post('/auth/pass', { secret })).token);
  const [ann, other] = [await open(), await open()];
  await ann.put(`/rounds/${card.id}/marker`, { playerId: card.players[1].id });
  await ann.put(`/rounds/${card.id}/marker`, { playerId: card.players[0].id });
  await saveHole(ann, card, 1, 5);
  await saveHole(ann, card, 1, 4);
  await saveHole(other, card, 1, 6);
  await ann.put(`/rounds/${card.id}/marker`, { playerId: card.players[1].id });

  const { players, authors } = await other.get(`/rounds/${card.id}/live`);
  assert.deepEqual(
    players[0].holes[0].clash.map(({ strokes, authorId }) => [strokes, authors[authorId]]),
    [
      [4, 'Ann (by link)'],
      [6, 'A marker (by link)'],
    ],
  );
  assert.deepEqual(columns((await organiser.get(`${url}/corrections`)).items, 'author'), [['Ann (by link)']]);
});

test('a visitor who opens a second link stays one visitor, and keeps watching when the scoring link ends', async () => {
  const day = await drawnDay();
  const [card, otherCard] = day.cards;
  const [visitor, neighbour] = [await day.watcher(), await day.marker(otherCard)];
  const opened = await openNewPass(visitor, day.organiser, day.url, day.scoring(card));
  assert.deepEqual([opened.token, opened.holderId], [visitor.token, visitor.id]);
  await saveHole(visitor, card, 1, 4);

  await day.organiser.delete(`${day.url}/passes?flightId=${card.id}`);
  await assertRefused(trySaving(visitor, card), 403);
  assert.equal((await visitor.get(`/rounds/${card.id}/live`)).players[0].thru, 1);
  await saveHole(neighbour, otherCard, 1, 4);

  await day.organiser.delete(`${day.url}/passes`);
  for (const ended of [visitor, neighbour]) {
    assert.equal((await assertRefused(ended.send('GET', day.url), 401)).code, 'pass_ended');
  }
});

test('someone signed in scores as themselves, until the pass is ended', async () => {
  const day = await drawnDay();
  const [[card], helper] = [day.cards, await api.golfer('Hana')];
  const { secret, id } = await day.organiser.post(`${day.url}/passes`, day.scoring(card));
  assert.equal((await helper.post('/auth/pass', { secret })).token, helper.token);
  for (const number of [1, 2]) await saveHole(helper, card, number, 4);
  assert.deepEqual((await helper.get(`/rounds/${card.id}`)).authors, { [helper.id]: 'Hana' });
  assert.equal((await helper.get(day.url)).joinCode, null);
  await assertRefused(helper.send('GET', `${day.url}/review`), 404);
  await assertRefused(helper.send('DELETE', `/rounds/${card.id}`), 403, /only for keeping the score/);
  await assertRefused(helper.send('POST', `/rounds/${card.id}/share`, { taggedUserIds: [day.organiser.id] }), 403);

  await day.organiser.delete(`/passes/${id}`);
  await assertRefused(trySaving(helper, card), 404);
  await assertRefused(helper.send('POST', '/auth/pass', { secret }), 404, /has ended/);
});

test('a lapsed session is not quietly turned into a visitor', async () => {
  const { organiser, url } = await drawnDay();
  const { secret } = await organiser.post(`${url}/passes`, { role: 'watch' });
  await assertRefused(api.withToken('lapsed').send('POST', '/auth/pass', { secret }), 401);
});

test('what a pass sends after the finish is held for the organiser, and ahead of the day it is refused', async () => {
  const day = await drawnDay();
  const marker = await day.marker();
  await day.organiser.post(`${day.url}/finish`);
  assert.deepEqual(await saveHole(marker, day.cards[0], 1, 4), { held: [day.cards[0].players[0].id] });
  assert.equal((await day.organiser.get(`${day.url}/review`)).disputes[0].held[0].author, 'A marker (by link)');

  const later = await drawnDay({ date: '2099-06-05' });
  await assertRefused(trySaving(await later.marker(), later.cards[0]), 403, /before the day/);
});

test('holes marked with no signal reach players who were drawn again meanwhile, and the old card opens no more', async () => {
  const day = await drawnDay();
  const [card] = day.cards;
  const marker = await day.marker();
  const printed = await day.organiser.post(`${day.url}/passes`, day.scoring(card));
  await day.organiser.post(`${day.url}/draw`, DRAW);
  assert.deepEqual(await saveHole(marker, card, 1, 3, 4), { held: [] });
  assert.deepEqual(columns(await day.board(), 'name', 'gross').slice(0, 2), [
    ['Ann', 3],
    ['Bob', 4],
  ]);
  await assertRefused(api.guest.send('POST', '/auth/pass', printed), 404, /has ended/);
});

test("a card's pass scores, calls and finishes that card alone, and sees the stakes", async () => {
  const { owner, card, url, marker } = await groupRound();
  const gus = await marker();
  await saveHole(gus, card, 1, undefined, undefined, 3, 5);
  await assertRefused(trySaving(gus, card), 403, /only your own card/);
  await gus.put(`${url}/games/${card.games[2].id}/holes/1`, { call: { claim: card.players[2].id } });
  const finished = await gus.post(`${url}/finish`);
  assert.deepEqual(columns(finished.players, 'finished').flat(), [false, false, true, true]);
  assert.equal(finished.games[1].stake, 200);

  assert.deepEqual(await saveHole(gus, card, 2, undefined, undefined, 4), { held: [] });
  await owner.post(`${url}/finish`);
  assert.deepEqual(await saveHole(gus, card, 3, undefined, undefined, 4), { held: [card.players[2].id] });
  await assertRefused(owner.send('POST', `${url}/passes`, { role: 'score' }), 400, /one of the cards/);
});

test('a player is told when a visitor finishes their card', async () => {
  const { friend, url, marker } = await groupRound();
  await (await marker(1)).post(`${url}/finish`);
  assert.match((await friend.get('/notifications')).items[0].text, /^Someone with the scoring link finished your card/);
});

test("a round's watching pass sees no stakes and no hidden line, and ends when its owner leaves", async () => {
  const { owner, friend, url } = await groupRound();
  const watcher = await visit(api, owner, url);
  const whole = await watcher.get(`${url}/live`);
  assert.deepEqual(
    [columns(whole.players, 'name').flat(), whole.games[1].stake],
    [['Olga', 'Finn', 'Gus', 'Hal'], null],
  );

  await friend.put(`${url}/shown`, { shown: false });
  assert.doesNotMatch(JSON.stringify(await watcher.get(url)), new RegExp(`Finn|${friend.id}`));
  await owner.delete(url);
  await assertRefused(watcher.send('GET', url), 401);
});

test('a scoring pass is no way round a block', async () => {
  const { owner, friend, card, url } = await groupRound();
  const outsider = await api.golfer();
  await openNewPass(outsider, owner, url, { role: 'score', card: 1 });
  for (const number of [1, 2]) await saveHole(outsider, card, number, 4, 4);
  await friend.put(`/blocks/${outsider.id}`);
  assert.deepEqual(await saveHole(outsider, card, 3, 4, 9), { held: [card.players[1].id] });
});

test('no score or call is signed with the name of a blocked golfer, or with one that they typed', async () => {
  const { owner, friend, card, url, marker } = await groupRound();
  const caller = await api.golfer('Cal');
  await openNewPass(caller, owner, url, { role: 'score', card: 2 });
  await caller.put(`${url}/games/${card.games[2].id}/holes/1`, { call: { claim: card.players[2].id } });
  for (const at of [0, 2]) {
    const visitor = await marker(card.players[at].card);
    await visitor.put(`${url}/marker`, { playerId: card.players[at].id });
    await trySaving(visitor, card, at);
  }
  const authorsSeenBy = async (golfer, path) => Object.values((await golfer.get(path)).authors).sort();
  for (const { id } of [owner, caller]) await friend.put(`/blocks/${id}`);
  for (const path of [url, `${url}/live`]) {
    assert.deepEqual(await authorsSeenBy(friend, path), []);
    assert.deepEqual(await authorsSeenBy(owner, path), ['Cal', 'Gus (by link)', 'Olga (by link)']);
  }
});

test("a pass for a round that was given a tournament's id does not open the tournament", async () => {
  const [day, outsider] = [await drawnDay(), await api.golfer()];
  await startTestRound(outsider, courseId, { id: day.event.id });
  const [visitor, watcher] = [await visit(api, outsider, `/rounds/${day.event.id}`), await day.watcher()];
  await assertRefused(visitor.send('GET', day.url), 404);
  await outsider.delete(`/rounds/${day.event.id}/passes`);
  await outsider.delete(`/rounds/${day.event.id}`);
  await watcher.get(day.url);
});

test("a visitor reads the guide of the owner's own course, which no guest can", async () => {
  const owner = await api.golfer();
  const course = await owner.post('/courses', { name: 'Sample Paddock', country: 'GB', teeSets: [plainTee()] });
  const visitor = await visit(api, owner, `/rounds/${(await startTestRound(owner, course.id)).id}`);
  await visitor.get(`/courses/${course.id}/guide`);
  await assertRefused(api.guest.send('GET', `/courses/${course.id}/guide`), 404);
});

test('an event takes only so many passes until some are ended, and a pass only so many phones', async () => {
  const day = await drawnDay();
  const { id, secret } = await day.organiser.post(`${day.url}/passes`, day.scoring(day.cards[0]));
  await api.db.run(
    `insert into pass_holders (holder_id, pass_id, token_hash) select gen_random_uuid(), $1, n from generate_series(1, $2) n`,
    [id, LIMITS.scoringPhones.most],
  );
  await assertRefused(api.guest.send('POST', '/auth/pass', { secret }), 409, /too many phones/);

  await api.db.run(
    `insert into passes (id, secret_hash, subject, subject_id, role)
     select gen_random_uuid(), n, 'tournament', $1, 'watch' from generate_series(2, $2) n`,
    [day.event.id, LIMITS.passes.most],
  );
  await assertRefused(day.organiser.send('POST', `${day.url}/passes`, { role: 'watch' }), 409, /up to 2,000 links/);
  await day.organiser.delete(`${day.url}/passes?role=watch`);
  await day.watcher();
});
