import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { plainTee } from '../support/testCourses.js';
import { overPar, playOut, saveHole } from '../support/testRounds.js';
import { columns, startedOnPhone, startTestEvent } from '../support/testTournaments.js';

const api = await startApi();

const entryUrl = (day, { entryId, id }) => `${day.url}/entries/${entryId ?? id}`;
const inbox = async (golfer) => (await golfer.get('/notifications')).items.map(({ text }) => text);
const disputes = async (day) => (await day.organiser.get(`${day.url}/review`)).disputes;
const rejoin = (day, golfer) => golfer.send('POST', '/tournaments/join', { joinCode: day.event.joinCode });
const sendHole = (golfer, card, score) =>
  golfer.send('PUT', `/rounds/${card.id}/holes/1`, { scores: [{ playerId: card.players[0].id, ...score }] });

/** Answers the first flight's card. */
async function draw(day, options) {
  const { flights } = await day.organiser.post(`${day.url}/draw`, { start: 'interval', time: '08:00', ...options });
  return day.organiser.get(`/rounds/${flights[0].id}/live`);
}

test("a listed player who joined and went off alone is linked with the organiser's handicap and flight", async () => {
  const day = await startTestEvent(api, [{ name: 'Ann Lee', declaredIndex: 21 }, 'Bob']);
  const drawn = await draw(day);
  const ann = await day.join('Ann Lee');
  await playOut(ann, await ann.post('/rounds', day.flightOf([ann])), overPar(27));
  await day.organiser.post(`${entryUrl(day, day.entries[0])}/link`, { entryId: ann.entryId });

  assert.deepEqual(columns(await day.board(), 'playingHandicap', 'points', 'roundId')[0], [21, 30, drawn.id]);
  const [{ from, to }] = (await ann.get(`${day.url}/corrections`)).items;
  assert.deepEqual([from.index, to.index], [null, 21]);
  assert.deepEqual(await saveHole(day.organiser, drawn, 1, 6, 4), { held: [] });
});

test('a player who joins takes their own name on the list, and no other', async () => {
  const day = await startTestEvent(api, [{ name: 'LEE, A.', declaredIndex: 21 }, 'Bob Lee']);
  const drawn = await draw(day);
  const ann = await day.join('Ann Lee', 28);
  await assertRefused(ann.send('POST', `${entryUrl(day, day.entries[1])}/claim`), 403, /organiser/);
  await ann.post(`${entryUrl(day, day.entries[0])}/claim`);
  assert.equal((await ann.post(`${entryUrl(day, day.entries[0])}/claim`)).userId, ann.id);
  const { entries } = await ann.get(day.url);
  assert.deepEqual(columns(entries, 'name', 'index', 'roundId'), [
    ['Ann Lee', 21, drawn.id],
    ['Bob Lee', null, drawn.id],
  ]);
  assert.deepEqual(await inbox(day.organiser), ['Ann Lee took the place of LEE, A. in Sample Cup']);
});

test('a card begun with no signal still arrives after its player was linked to a listed name', async () => {
  const day = await startTestEvent(api, [{ name: 'Ann Lee', declaredIndex: 18 }]);
  const ann = await day.join('Ann Lee');
  const onPhone = startedOnPhone(day, [ann]);
  onPhone.players[0].userId = ann.id;
  await day.organiser.post(`${entryUrl(day, day.entries[0])}/link`, { entryId: ann.entryId });
  await ann.post('/rounds', onPhone);
  await saveHole(ann, onPhone, 1, 5);
  assert.deepEqual(columns(await day.board(), 'name', 'points'), [['Ann Lee', 2]]);
});

test('a mistyped handicap or tee is corrected after the start, and listed for the whole field', async () => {
  const day = await startTestEvent(api, [], { teeSets: [plainTee(), plainTee({ name: 'Red', courseRating: 70 })] });
  const ann = await day.join('Ann');
  const change = (changes) => day.organiser.patch(entryUrl(day, ann), changes);
  await change({ declaredIndex: 1.8 });
  const card = await playOut(ann, await ann.post('/rounds', day.flightOf([ann])), overPar(18));
  await ann.post(`/rounds/${card.id}/submit`);
  await change({ declaredIndex: 18 });
  assert.deepEqual(columns(await day.board(), 'playingHandicap', 'points'), [[18, 36]]);
  assert.deepEqual(await inbox(ann), ['Sample Organiser corrected your handicap or tee in Sample Cup']);

  await saveHole(day.organiser, card, 1, 4);
  await change({ teeSetId: day.course.teeSets[1].id });
  assert.equal((await ann.get('/me/handicap')).rounds[0].differential, 19);
  assert.deepEqual(columns((await ann.get(`${day.url}/corrections`)).items, 'number', 'from', 'to'), [
    [null, { index: 18, tee: 'White' }, { index: 18, tee: 'Red' }],
    [1, { strokes: 5, cleared: false }, { strokes: 4, cleared: false }],
    [null, { index: 1.8, tee: 'White' }, { index: 18, tee: 'White' }],
  ]);
});

test("a withdrawn player's finish ends their own card, and their flight plays on", async () => {
  const day = await startTestEvent(api, ['Cat']);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const card = await ann.post('/rounds', day.flightOf([ann, bob, day.entries[0]]));
  await saveHole(ann, card, 1, 4, 4, 4);
  await day.organiser.patch(entryUrl(day, ann), { status: 'withdrawn' });
  const { players } = await ann.post(`/rounds/${card.id}/finish`);
  assert.deepEqual(columns(players, 'finished'), [[true], [false], [false]]);
});

test('scores made with no signal for a player since removed are held, and come back with the player', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const ann = await day.join('Ann');
  const card = await draw(day);
  const bobUrl = entryUrl(day, day.entries[0]);
  await day.organiser.delete(bobUrl);

  const six = { strokes: 6, putts: 2, writeId: randomUUID() };
  for (const score of [six, six])
    assert.deepEqual(await saveHole(ann, card, 1, score, 4), { held: [card.players[0].id] });
  await assertRefused(sendHole(ann, card, { strokes: 2, putts: 3 }), 400, /Putts/);
  const heldSix = [['Bob', 1, [{ strokes: 6, cleared: false, author: 'Ann' }]]];
  assert.deepEqual(columns(await disputes(day), 'name', 'number', 'held'), heldSix);
  assert.deepEqual(columns(await day.board(), 'name', 'thru'), [['Ann', 1]]);
  assert.equal((await ann.get('/tournaments')).items[0].entryCount, 1);

  await day.organiser.post(`${bobUrl}/restore`);
  await day.organiser.post(`${bobUrl}/move`, { flightId: card.id });
  await saveHole(ann, card, 1, six);
  const { players } = await ann.get(`/rounds/${card.id}/live`);
  assert.deepEqual(columns(players[1].held, 'strokes', 'putts'), [[6, 2]]);
  assert.deepEqual(columns(await disputes(day), 'name', 'number', 'held'), heldSix);
});

test('scores for a player whom a new draw left out are held until the organiser turns them down', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const ann = await day.join('Ann');
  const card = await draw(day);
  await day.organiser.patch(entryUrl(day, day.entries[0]), { status: 'withdrawn' });
  await draw(day);
  assert.deepEqual(await saveHole(ann, card, 1, 6), { held: [card.players[0].id] });
  await assertRefused(day.organiser.send('DELETE', day.url), 409, /scores/);

  await day.organiser.delete(`${entryUrl(day, day.entries[0])}/held-scores`);
  assert.deepEqual(await disputes(day), []);
  await day.organiser.delete(day.url);
});

test('a removed entrant stays out, code or not, until the organiser puts them back', async () => {
  const day = await startTestEvent(api);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  for (const player of [ann, bob]) await day.organiser.delete(entryUrl(day, player));
  await assertRefused(rejoin(day, ann), 403, /removed you/);
  await assertRefused(ann.send('GET', day.url), 404);
  assert.deepEqual(columns((await day.organiser.get(`${day.url}/removed`)).items, 'name'), [['Ann'], ['Bob']]);

  await day.organiser.post(`${entryUrl(day, ann)}/restore`);
  await befriend(day.organiser, bob);
  await day.organiser.post(`${day.url}/entries`, { players: [{ userId: bob.id }] });
  assert.deepEqual(columns((await ann.get(day.url)).entries, 'id'), [[ann.entryId], [bob.entryId]]);
});

test("leaving and joining again sheds neither a disqualification nor the organiser's handicap", async () => {
  const day = await startTestEvent(api);
  const ann = await day.join('Ann', 28);
  await day.organiser.patch(entryUrl(day, ann), { status: 'disqualified', declaredIndex: 9 });
  await ann.delete(entryUrl(day, ann));
  await assertRefused(day.organiser.send('POST', `${entryUrl(day, ann)}/restore`), 404);
  await rejoin(day, ann);
  assert.deepEqual(columns(await day.board(), 'status', 'playingHandicap'), [['disqualified', 9]]);
});

test('a new join code ends the old one, and those who are in stay in', async () => {
  const day = await startTestEvent(api);
  const [ann, late] = [await day.join('Ann'), await api.golfer()];
  const { joinCode } = await day.organiser.post(`${day.url}/new-code`);
  await assertRefused(rejoin(day, late), 404, /code/);
  await late.post('/tournaments/join', { joinCode });
  assert.equal((await ann.get(day.url)).entries.length, 2);
});

test("only the organiser starts play before the event's day", async () => {
  const day = await startTestEvent(api, ['Bob'], { date: '2099-06-05' });
  const ann = await day.join('Ann');
  const flight = [ann, day.entries[0]];
  for (const request of [day.flightOf(flight), startedOnPhone(day, flight)]) {
    await assertRefused(ann.send('POST', '/rounds', request), 403, /before/);
  }
  const cards = [await draw(day), await draw(day)];
  for (const card of cards) await assertRefused(sendHole(ann, card, { pickedUp: true }), 403, /before/);
  await assertRefused(sendHole(await api.golfer(), cards[1], { strokes: 4 }), 404);
  await assertRefused(ann.send('POST', `/rounds/${cards[1].id}/finish`), 403, /before/);
  assert.equal((await ann.get(day.url)).status, 'open');

  await saveHole(day.organiser, cards[1], 1, 4);
  assert.deepEqual(await saveHole(ann, cards[1], 2, 4, 4), { held: [] });
});

test("a disqualified player's scores for partners are held, and they cannot take the event over", async () => {
  const day = await startTestEvent(api, ['Bob', 'Cat']);
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann, ...day.entries]));
  const partners = { held: card.players.slice(1).map(({ id }) => id) };
  await day.organiser.patch(entryUrl(day, ann), { status: 'no_return' });
  assert.deepEqual(await saveHole(ann, card, 1, 4, 4, 4), { held: [] });
  await day.organiser.patch(entryUrl(day, ann), { status: 'disqualified' });
  assert.deepEqual(await saveHole(ann, card, 2, 4, 9, 9), partners);
  await day.organiser.post(`${entryUrl(day, day.entries[1])}/move`, { time: '09:00', startHole: 1 });
  assert.deepEqual(await saveHole(ann, card, 3, 4, 9, 9), partners);

  await day.organiser.delete('/me');
  await assertRefused(ann.send('POST', `${day.url}/take-over`), 403, /disqualified/);
});

test('entrants are told of the draw, a new date and a deletion', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const ann = await day.join('Ann');
  await draw(day, { size: 1 });
  await day.organiser.patch(day.url, { date: '2099-06-06' });
  await day.organiser.patch(day.url, { name: 'Sample Vase' });
  assert.deepEqual(await inbox(ann), [
    'New date for Sample Cup: Sat 6 Jun 2099',
    'Your start in Sample Cup: 08:10 on hole 1',
  ]);
  await day.organiser.delete(day.url);
  assert.deepEqual(await inbox(ann), ['Sample Organiser cancelled Sample Vase']);
});

test('a player is told their latest start after a move, a swap or a new time, and of a status or removal', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const { organiser } = day;
  const ann = await day.join('Ann');
  const first = await draw(day, { size: 1 });
  await organiser.post(`${entryUrl(day, ann)}/move`, { time: '09:00', startHole: 10 });
  assert.deepEqual(await inbox(ann), ['Your start in Sample Cup: 09:00 on hole 10']);
  await organiser.post(`${entryUrl(day, day.entries[0])}/swap`, { entryId: ann.entryId });
  assert.deepEqual(await inbox(ann), ['Your start in Sample Cup: 08:00 on hole 1']);
  await organiser.patch(`${day.url}/flights/${first.id}`, { time: '07:30', startHole: 1 });
  await organiser.patch(entryUrl(day, ann), { status: 'withdrawn' });
  assert.deepEqual(await inbox(ann), [
    'Your status in Sample Cup: Withdrawn',
    'Your start in Sample Cup: 07:30 on hole 1',
  ]);
  await organiser.delete(entryUrl(day, ann));
  assert.deepEqual(await inbox(ann), ['Sample Organiser removed you from Sample Cup']);
});

test('a player takes one listed name, and a second stays on the list with its own handicap', async () => {
  const day = await startTestEvent(api, ['John Smith', { name: 'J. Smith', declaredIndex: 28 }]);
  const john = await day.join('John Smith', 4);
  await john.post(`${entryUrl(day, day.entries[0])}/claim`);
  await assertRefused(john.send('POST', `${entryUrl(day, day.entries[1])}/claim`), 403, /organiser/);
  assert.deepEqual(columns((await john.get(day.url)).entries, 'name', 'index'), [
    ['John Smith', 4],
    ['J. Smith', 28],
  ]);
});

test("taking a listed name sheds neither the organiser's handicap nor a disqualification", async () => {
  const day = await startTestEvent(api, [{ name: 'Ann', declaredIndex: 28 }, 'Bob']);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  await day.organiser.patch(entryUrl(day, ann), { declaredIndex: 9 });
  await assertRefused(ann.send('POST', `${entryUrl(day, day.entries[0])}/claim`), 403, /organiser/);

  await day.organiser.patch(entryUrl(day, day.entries[1]), { status: 'disqualified' });
  await saveHole(bob, await bob.post('/rounds', day.flightOf([bob])), 1, 4);
  assert.equal((await bob.post(`${entryUrl(day, day.entries[1])}/claim`)).status, 'disqualified');
});

test('a card begun with no signal keeps its holes though a partner was linked and then removed', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const onPhone = startedOnPhone(day, [ann, bob]);
  onPhone.players[1].userId = bob.id;
  await bob.post(`${entryUrl(day, day.entries[0])}/claim`);
  await day.organiser.delete(entryUrl(day, day.entries[0]));
  await ann.post('/rounds', onPhone);
  assert.deepEqual(await saveHole(ann, onPhone, 1, 4, 5), { held: [onPhone.players[1].id] });
  assert.deepEqual(columns(await day.board(), 'name', 'gross'), [['Ann', 4]]);
});

test('the organiser brings back neither a stranger who left nor a deleted account', async () => {
  const day = await startTestEvent(api);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  await ann.delete(entryUrl(day, ann));
  const players = [{ id: ann.entryId, name: 'Ann' }];
  await assertRefused(day.organiser.send('POST', `${day.url}/entries`, { players }), 409);

  await day.organiser.delete(entryUrl(day, bob));
  await bob.delete('/me');
  assert.deepEqual((await day.organiser.get(`${day.url}/removed`)).items, []);
});

test("an entrant who blocked the organiser still gets the news, without the organiser's name or words", async () => {
  const day = await startTestEvent(api);
  const ann = await day.join('Ann');
  await ann.put(`/blocks/${day.organiser.id}`);
  await day.organiser.patch(day.url, { date: '2099-06-06' });
  assert.deepEqual(await inbox(ann), ['New date for your tournament: Sat 6 Jun 2099']);
  await day.organiser.delete(day.url);
  assert.deepEqual(await inbox(ann), ['The organiser cancelled your tournament']);
});

test("word of a removal or a cancellation outlives the event and the organiser's account", async () => {
  const day = await startTestEvent(api);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  await day.organiser.delete(entryUrl(day, ann));
  await day.organiser.delete(day.url);
  await day.organiser.delete('/me');
  assert.deepEqual(await inbox(ann), ['The organiser removed you from Sample Cup']);
  assert.deepEqual(await inbox(bob), ['The organiser cancelled Sample Cup']);
});

test('an entrant can take over while the organiser is suspended, and only then', async () => {
  const day = await startTestEvent(api);
  const ann = await day.join('Ann');
  async function organiserWhen(suspended) {
    await api.db.run('update users set suspended = $2 where id = $1', [day.organiser.id, suspended]);
    return (await ann.get(day.url)).organiserId;
  }
  assert.equal(await organiserWhen(true), null);
  assert.equal(await organiserWhen(false), day.organiser.id);
  await assertRefused(ann.send('POST', `${day.url}/take-over`), 409);
  await organiserWhen(true);
  await ann.post(`${day.url}/take-over`);
  assert.equal(await organiserWhen(false), ann.id);
});
