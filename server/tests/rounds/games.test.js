import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { GAMES, GAMES_BY_MODE } from '@golf-community/rules/games/games';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { PARS, playOut, saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer } = await startApi();
const courseId = await listCourse(db);

/** Ana and Ben, each with a guest for a partner. */
async function fourball(setup) {
  const [ana, ben] = await Promise.all(['Ana', 'Ben'].map((name) => golfer(name)));
  await befriend(ana, ben);
  const players = [{ userId: ana.id }, { guestName: 'Gus' }, { userId: ben.id }, { guestName: 'Hal' }];
  const card = await startTestRound(ana, courseId, { mode: 'fourball', players, ...setup });
  const url = `/rounds/${card.id}`;
  const call = (caller, number, body, gameId = card.id) => caller.put(`${url}/games/${gameId}/holes/${number}`, body);
  return { ana, ben, card, url, call, ids: card.players.map(({ id }) => id) };
}

const inOrder = (balances, ids) => ids.map((id) => balances[id]);

test('a Nassau with presses, skins and nearest the pin come to the fewest payments, which can be marked', async () => {
  const sideGames = [
    { game: 'skins', stake: 1 },
    { game: 'nearestPin', stake: 0.5, options: { holes: [3] } },
  ];
  const terms = { game: 'nassau', options: { autoPress: true }, stake: 5, currency: 'GBP', sideGames };
  const { ana, ben, card, url, call, ids } = await fourball(terms);
  await call(ben, 3, { call: { claim: ids[2], distance: 2.5 } }, card.games[2].id);
  const fourBirdies = PARS.map((par, i) => (i < 4 ? par - 1 : par));
  const { games, balances, settlement } = await playOut(ana, card, fourBirdies, PARS, PARS, PARS);

  assert.deepEqual(inOrder(games[0].balances, ids), [15, 15, -15, -15]);
  assert.deepEqual(inOrder(games[1].balances, ids), [12, -4, -4, -4]);
  assert.deepEqual(inOrder(games[2].balances, ids), [-0.5, -0.5, 1.5, -0.5]);
  assert.deepEqual(inOrder(balances, ids), [26.5, 10.5, -17.5, -19.5]);
  assert.deepEqual([settlement.length, settlement[0]], [3, { fromId: ids[3], toId: ids[0], amount: 19.5 }]);

  const mark = (marker) => marker.put(`${url}/payments/${randomUUID()}`, { ...settlement[0], seen: [] });
  await mark(ana);
  const paid = await mark(ben);
  assert.deepEqual([paid.payments.length, paid.settlement], [1, settlement.slice(1)]);
  assert.deepEqual((await ben.delete(`${url}/payments/${paid.payments[0].id}`)).settlement, settlement);
});

test('a side game is added, changed and dropped mid-round, and reads the holes already played', async () => {
  const { ana, ben, card, url, ids } = await fourball();
  await saveHole(ana, card, 1, 3, 4, 5, 4);
  const gameUrl = `${url}/games/${randomUUID()}`;
  const added = await ben.put(gameUrl, { game: 'skins', stake: 2 });
  assert.deepEqual(inOrder(added.balances, ids), [6, -2, -2, -2]);
  await ana.put(gameUrl, { game: 'skins', stake: 5, currency: 'EUR', sides: [[ids[1]], [ids[2]]] });
  const changed = await ben.get(`${url}/live`);
  assert.deepEqual([inOrder(changed.balances, ids), changed.currency], [[0, 5, -5, 0], 'EUR']);
  for (const dropper of [ana, ben]) assert.equal((await dropper.delete(gameUrl)).games.length, 1);
});

test('a stake is stored exactly, and is in coins that exist of the currency that the first one set', async () => {
  const { ana, ben, card, url, ids } = await fourball({ game: 'vegas', stake: 0.1, currency: 'GBP' });
  await saveHole(ana, card, 1, 4, 4, 4, 7);
  const add = (terms) => ben.send('PUT', `${url}/games/${randomUUID()}`, { game: 'nassau', ...terms });
  await assertRefused(add({ stake: 500, currency: 'JPY' }), 409, /stakes are in GBP/);
  await assertRefused(add({ stake: 2, currency: null }), 409, /stakes are in GBP/);
  await assertRefused(add({ stake: 1, options: { backStake: 0.125 } }), 400, /cannot be paid in GBP/);
  assert.deepEqual(inOrder((await ben.get(`${url}/live`)).balances, ids), [0.3, 0.3, -0.3, -0.3]);
});

test('a payment that is marked keeps its currency, whatever becomes of its game', async () => {
  const { ana, card, url, ids } = await fourball({ stake: 2.5, currency: 'GBP' });
  const paymentUrl = `${url}/payments/${randomUUID()}`;
  await ana.put(paymentUrl, { fromId: ids[0], toId: ids[2], amount: 2.5 });
  const inYen = (gameId) => ana.send('PUT', `${url}/games/${gameId}`, { game: 'match', stake: 500, currency: 'JPY' });
  await assertRefused(inYen(card.id), 409, /stakes are in GBP/);
  await ana.put(`${url}/games/${card.id}`, { game: 'match' });
  await assertRefused(inYen(randomUUID()), 409, /stakes are in GBP/);
  await ana.delete(paymentUrl);
  assert.equal((await inYen(card.id)).body.currency, 'JPY');
});

test('a payment marked in one currency is refused once the stakes are in another', async () => {
  const { ana, ben, card, url, ids } = await fourball({ stake: 5, currency: 'GBP' });
  const payment = { fromId: ids[0], toId: ids[2], amount: 5 };
  const payIn = (currency) => ana.send('PUT', `${url}/payments/${randomUUID()}`, { ...payment, currency });
  await ben.put(`${url}/games/${card.id}`, { game: 'match', stake: 500, currency: 'JPY' });
  for (const currency of ['GBP', null]) await assertRefused(payIn(currency), 409, /stakes are now in JPY/);
  assert.equal((await payIn('JPY')).body.payments.length, 1);
});

test('two phones’ calls clash until one is chosen, and a call that meets a submitted line is held', async () => {
  const { ana, ben, card, url, call, ids } = await fourball();
  const first = { call: { concede: ids[2] }, writeId: randomUUID(), replaces: [] };
  await call(ana, 1, first);
  await call(ana, 1, first);
  const [disputed] = (await call(ben, 1, { call: { concede: ids[0] }, replaces: [] })).games;
  assert.deepEqual(disputed.calls[0].clash, [
    { call: { concede: ids[2] }, authorId: ana.id },
    { call: { concede: ids[0] }, authorId: ben.id },
  ]);
  assert.deepEqual([disputed.bets[0].leader, disputed.provisional], ['A', true]);

  const agreed = await call(ana, 1, { call: { concede: ids[0] }, replaces: disputed.calls[0].writeIds });
  assert.deepEqual([agreed.match.leader, agreed.provisional], ['B', false]);

  await playOut(ana, card, PARS, PARS, PARS, PARS);
  await ben.post(`${url}/submit`);
  const locked = await call(ana, 2, { call: { concede: ids[2] } });
  assert.deepEqual([locked.match.result, locked.games[0].calls[1].held.length], ['1 up', 1]);
  assert.equal((await ana.get(url)).calls.length, 4);
  const told = await db.all(
    `select user_id, detail from notifications where kind = 'score_proposed' and subject_id = $1`,
    [card.id],
  );
  assert.deepEqual(told, [{ userId: ben.id, detail: `Match on hole 2 at ${card.courseName}` }]);
});

test('a watcher sees the games, and no stake, balance or payment', async () => {
  const sideGames = [{ game: 'nassau', stake: 70707, options: { overallStake: 80808 } }, { game: 'snake' }];
  const terms = { game: 'nassau', stake: 70707, options: { backStake: 80808 }, currency: 'NOK', sideGames };
  const { ana, ben, card, url, ids } = await fourball(terms);
  const [anasFriend, friendOfBoth] = await Promise.all(['Cho', 'Dev'].map((name) => golfer(name)));
  await Promise.all([befriend(ana, anasFriend), befriend(ana, friendOfBoth), befriend(ben, friendOfBoth)]);
  await playOut(ana, card, PARS.with(0, 2), PARS, PARS.with(0, { strokes: 6, putts: 3 }), PARS);
  await ben.put(`${url}/payments/${randomUUID()}`, { fromId: ids[2], toId: ids[0], amount: 70707 });

  for (const watcher of [anasFriend, friendOfBoth]) {
    const seen = await Promise.all([`${url}/live`, url, '/circle-rounds'].map((path) => watcher.get(path)));
    assert.equal(seen[0].games[1].bets[0].result, '1 up');
    assert.doesNotMatch(JSON.stringify(seen), /:-?(70707|80808|141414)\b|"NOK"|"fromId"|"balances":\{"/);
  }
  assert.deepEqual((await anasFriend.get(`${url}/live`)).games[2].holes, []);
});

test('a scramble has one score a side, which reaches no handicap, stats, achievement or group board', async () => {
  const { ana, card, url } = await fourball({ game: 'stroke', play: 'scramble' });
  const birdies = PARS.map((par) => par - 1);
  const played = await playOut(ana, card, Array(18), birdies, PARS);
  assert.deepEqual(
    played.players.map(({ gross }) => gross),
    [54, 54, 72, 72],
  );
  const refusal = await ana.send('POST', `${url}/submit`);
  assert.equal(refusal.status, 409);
  assert.match(JSON.stringify(refusal.body), /Scramble does not count/);

  const newcomer = await golfer('Eve');
  for (const path of ['/me/handicap', '/me/progress', '/me/achievements', `/courses/${courseId}/guide`]) {
    assert.deepEqual(await ana.get(path), await newcomer.get(path), path);
  }
  assert.deepEqual(await db.all('select gross from board_scores where user_id = $1', [ana.id]), []);
  const [listed] = (await ana.get('/rounds')).items;
  assert.deepEqual([listed.play, listed.result.gross], ['scramble', 54]);
});

test('a score sent for a partner reaches the finished line that shares their ball', async () => {
  const { ana, card, url } = await fourball({ play: 'foursomes' });
  await ana.post(`${url}/finish`, { justMe: true });
  await saveHole(ana, card, 1, undefined, 5);
  assert.equal((await ana.get('/rounds')).items[0].result.gross, 5);
});

test('a tournament ranks any game of a field, and a flight keeps its side game’s stake to itself', async () => {
  const [organiser, entrant] = await Promise.all(['Ana', 'Ben'].map((name) => golfer(name)));
  const [{ id: teeSetId }] = (await organiser.get(`/courses/${courseId}`)).teeSets;
  for (const format of GAMES_BY_MODE.tournament.filter((game) => GAMES[game].field)) {
    const event = await organiser.post('/tournaments', {
      name: 'Sample Cup',
      courseId,
      teeSetId,
      date: '2026-05-01',
      format,
    });
    await entrant.post('/tournaments/join', { joinCode: event.joinCode });
    const url = `/tournaments/${event.id}`;
    const { items } = await organiser.post(`${url}/entries`, { players: [{ name: 'Gus' }, { name: 'Hal' }] });
    const players = items.map(({ id }) => ({ entryId: id }));
    const sideGames = [{ game: 'skins', stake: 5 }];
    const flight = await organiser.post('/rounds', { mode: 'tournament', tournamentId: event.id, players, sideGames });
    await saveHole(organiser, flight, 1, 5, 3);

    const { rows } = await entrant.get(`${url}/leaderboard`);
    assert.deepEqual(
      rows.map(({ name, position }) => `${name} ${position}`),
      ['Hal 1', 'Gus 2', 'Ben null'],
      format,
    );
    const owed = async (viewer) => (await viewer.get(`/rounds/${flight.id}/live`)).settlement.length;
    assert.deepEqual([await owed(organiser), await owed(entrant)], [1, 0]);
  }
});
