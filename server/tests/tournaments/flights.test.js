import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { PARS, playOut, saveHole } from '../support/testRounds.js';
import { columns, startedOnPhone, startTestEvent } from '../support/testTournaments.js';

const api = await startApi();
const { db, golfer } = api;

const thruByName = async (day) => Object.fromEntries(columns(await day.board(), 'name', 'thru'));

test('two phones starting the same flight end on one card', async () => {
  const day = await startTestEvent(api, ['Cat']);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const [first, second] = await Promise.all(
    [ann, bob].map((player) => player.post('/rounds', day.flightOf([ann, bob], { id: randomUUID() }))),
  );
  assert.equal(first.id, second.id);
  await assertRefused(ann.send('POST', '/rounds', day.flightOf([ann, day.entries[0]])), 409, /Ann is already/);
  await assertRefused(ann.send('POST', '/rounds', day.flightOf(day.entries)), 403);
  const stranger = await golfer();
  await assertRefused(stranger.send('POST', '/rounds', day.flightOf(day.entries)), 404);
  for (const view of ['', '/leaderboard', '/review', '/prizes', '/corrections', '/results.csv']) {
    await assertRefused(stranger.send('GET', day.url + view), 404);
  }
});

test('scores made without signal follow their players through a new draw and a move', async () => {
  const day = await startTestEvent(api, ['Bob', 'Cat', 'Gone']);
  const [ann, eve] = [await day.join('Ann'), await day.join('Eve')];
  const [bob, cat, gone] = day.entries;
  const onAnnsPhone = await ann.post('/rounds', day.flightOf([ann, bob, cat, gone]));
  await day.organiser.delete(`${day.url}/entries/${gone.id}`);
  const { flights } = await day.organiser.post(`${day.url}/draw`, { start: 'interval', time: '08:00', size: 2 });
  assert.deepEqual(columns(flights, 'time', 'entryIds'), [
    ['08:00', [bob.id, cat.id]],
    ['08:10', [ann.entryId, eve.entryId]],
  ]);

  await saveHole(ann, onAnnsPhone, 1, 3, 4, 5, 6);
  await assertRefused(
    eve.send('PUT', `/rounds/${onAnnsPhone.id}/holes/2`, {
      scores: [{ playerId: onAnnsPhone.players[1].id, strokes: 9 }],
    }),
    404,
  );
  await day.organiser.post(`${day.url}/entries/${bob.id}/swap`, { entryId: eve.entryId });
  await day.organiser.post(`${day.url}/entries/${cat.id}/move`, { time: '09:00', startHole: 10 });
  await saveHole(ann, onAnnsPhone, 2, 4, 4, 4);
  assert.deepEqual(columns(await day.board(), 'name', 'thru', 'points'), [
    ['Ann', 2, 5],
    ['Bob', 2, 4],
    ['Cat', 2, 3],
    ['Eve', 0, 0],
  ]);
  assert.deepEqual(columns((await ann.get(`/rounds/${flights[1].id}/live`)).players, 'name'), [['Ann'], ['Bob']]);
  await assertRefused(
    day.organiser.send('POST', `${day.url}/draw`, { start: 'shotgun', time: '08:00' }),
    409,
    /started/,
  );
});

test('a former marker fills the holes that were on their phone, but changes none, and nothing the next day', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann, day.entries[0]]));
  const heldForBob = { held: [card.players[1].id] };
  await saveHole(ann, card, 1, 4, 4);
  const move = { time: '09:00', startHole: 1 };
  const { entries } = await day.organiser.post(`${day.url}/entries/${day.entries[0].id}/move`, move);
  const bobsCard = () => day.organiser.get(`/rounds/${entries[0].roundId}/live`);
  await saveHole(day.organiser, await bobsCard(), 3, 3);

  await saveHole(ann, card, 2, 4, 6);
  assert.deepEqual(await saveHole(ann, card, 2, 4, 5), { held: [] });
  assert.deepEqual(await saveHole(ann, card, 1, 5, 9), heldForBob);
  assert.deepEqual(await saveHole(ann, card, 3, 3, 9), heldForBob);
  await db.run(`update former_flights set left_in_play_at = now() - interval '13 hours' where round_id = $1`, [
    card.id,
  ]);
  assert.deepEqual(await saveHole(ann, card, 4, 5, 9), heldForBob);

  assert.deepEqual(columns((await bobsCard()).players[0].holes, 'strokes', 'clash'), [
    [4, null],
    [5, null],
    [3, null],
  ]);
  assert.deepEqual(columns((await day.organiser.get(`${day.url}/review`)).disputes, 'number'), [[1], [3], [4]]);
});

test('being drawn with someone last week gives no say over their card', async () => {
  const day = await startTestEvent(api, ['Bob'], { date: '2099-06-05' });
  const ann = await day.join('Ann');
  const draw = (size) => day.organiser.post(`${day.url}/draw`, { start: 'interval', time: '08:00', size });
  const firstDraw = await ann.get(`/rounds/${(await draw(2)).flights[0].id}/live`);
  await draw(1);
  await day.organiser.patch(day.url, { date: '2026-06-05' });
  assert.deepEqual(await saveHole(ann, firstDraw, 1, 9, 4), { held: [firstDraw.players[0].id] });
  assert.deepEqual(await thruByName(day), { Ann: 1, Bob: 0 });
});

test('two phones start and play one flight with no signal, and it arrives as one card to submit', async () => {
  const day = await startTestEvent(api, ['Cat', 'Gone']);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const [onAnns, onBobs] = [startedOnPhone(day, [ann, bob]), startedOnPhone(day, [bob, ann, ...day.entries])];
  await day.organiser.delete(`${day.url}/entries/${day.entries[1].id}`);
  await ann.post('/rounds', onAnns);
  await saveHole(ann, onAnns, 1, 4, 4);

  const tries = [await bob.post('/rounds', onBobs), await bob.post('/rounds', onBobs)];
  assert.deepEqual(columns(tries, 'id'), [[onAnns.id], [onAnns.id]]);
  const card = await playOut(bob, onBobs, PARS, PARS, PARS, PARS);
  assert.deepEqual(columns(card.players, 'name', 'gross', 'finished'), [
    ['Ann', 72, true],
    ['Bob', 72, true],
    ['Cat', 72, true],
  ]);
  assert.equal((await bob.post(`/rounds/${onBobs.id}/submit`)).differential, 0);
  assert.deepEqual(await bob.get(`/rounds/${onBobs.id}/new-flight`), { roundId: onAnns.id });
});

test('naming a player from another flight on a new card only offers their scores to that flight', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const ann = await day.join('Ann');
  await day.startFlight(day.entries);
  const onAnns = startedOnPhone(day, [ann, day.entries[0]]);
  assert.deepEqual(columns((await ann.post('/rounds', onAnns)).players, 'name'), [['Ann']]);
  assert.deepEqual(await saveHole(ann, onAnns, 1, 4, 9), { held: [onAnns.players[1].id] });
  assert.deepEqual(await thruByName(day), { Ann: 1, Bob: 0 });
});

test('a card begun with no signal that arrives after the finish is held for the organiser', async () => {
  const day = await startTestEvent(api);
  const ann = await day.join('Ann');
  const onAnns = startedOnPhone(day, [ann]);
  await day.organiser.post(`${day.url}/finish`);
  await ann.post('/rounds', onAnns);
  await saveHole(ann, onAnns, 1, 4);
  assert.deepEqual(columns((await day.organiser.get(`${day.url}/review`)).disputes, 'name', 'number'), [['Ann', 1]]);
});

test('an organiser who marks their own flight locks nothing, until they correct a hole as organiser', async () => {
  const day = await startTestEvent(api);
  const { organiser } = day;
  const ann = await day.join('Ann');
  const own = await organiser.post('/tournaments/join', { joinCode: day.event.joinCode });
  const card = await day.startFlight([ann, own]);
  const annsHole = async () => (await ann.get(`/rounds/${card.id}/live`)).players[0].holes[0];
  const change = async (marker, score) =>
    saveHole(marker, card, 1, { replaces: (await annsHole()).writeIds, ...score });

  await saveHole(organiser, card, 1, 4);
  await saveHole(organiser, card, 1, 5);
  assert.deepEqual(await change(ann, { strokes: 6 }), { held: [] });
  await change(organiser, { strokes: 7 });
  assert.deepEqual(await change(ann, { strokes: 6, correction: true }), { held: [] });

  await change(organiser, { strokes: 8, correction: true });
  assert.deepEqual(await change(ann, { strokes: 6 }), { held: [card.players[0].id] });
  assert.equal((await annsHole()).strokes, 8);
});

test('an organiser who finishes a flight that they were once drawn in plays on in their own', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const own = await day.organiser.post('/tournaments/join', { joinCode: day.event.joinCode });
  const card = await day.startFlight([own, day.entries[0]]);
  await day.organiser.post(`${day.url}/entries/${own.entryId}/move`, { time: '09:00', startHole: 1 });
  const { players } = await day.organiser.post(`/rounds/${card.id}/finish`);
  assert.deepEqual(columns(players, 'name', 'finished'), [['Bob', true]]);
});
