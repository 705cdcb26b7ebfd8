import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { plainTee } from '../support/testCourses.js';
import { PARS, playOut, saveHole } from '../support/testRounds.js';
import { columns, parsBut, startTestEvent } from '../support/testTournaments.js';

const api = await startApi({ RATE_LIMITS: 'on' });
const { db, golfer } = api;

const names = (count) => Array.from({ length: count }, (_, i) => `Sample ${i + 1}`);

test('in scratch Stableford, 17 pars and a 10 lead 15 pars and 3 bogeys, 34 points to 33', async () => {
  const day = await startTestEvent(api, ['Q', 'P']);
  assert.equal(day.event.status, 'open');
  await playOut(day.organiser, await day.startFlight(day.entries), parsBut({ 1: 1, 2: 1, 3: 1 }), parsBut({ 1: 6 }));
  assert.deepEqual(columns(await day.board(), 'position', 'name', 'points', 'toPar'), [
    ['1', 'P', 34, 2],
    ['2', 'Q', 33, 3],
  ]);
  assert.equal((await day.organiser.get(day.url)).status, 'live');
});

test('two identical 36-point cards and a 35 are T1, T1 and 3, and the prize is shared', async () => {
  const day = await startTestEvent(api, ['Zed', 'Émile', '=1+1']);
  await playOut(day.organiser, await day.startFlight(day.entries), PARS, PARS, parsBut({ 4: 1 }));
  assert.deepEqual(columns(await day.board(), 'position', 'name'), [
    ['T1', 'Émile'],
    ['T1', 'Zed'],
    ['3', '=1+1'],
  ]);
  const { prizes } = await day.organiser.post(`${day.url}/finish`);
  assert.deepEqual(columns(prizes, 'place', 'decidedBy'), [
    [1, null],
    [1, null],
    [3, null],
  ]);

  const csv = String(await day.organiser.get(`${day.url}/results.csv`)).split('\r\n');
  assert.match(csv[3], /^3,3,"'=1\+1",Playing,0,18,73,1,35,,4,4,3,6,/);
});

test('after a shotgun start, a tie on 36 points goes to the 19 on holes 10 to 18', async () => {
  const day = await startTestEvent(api, ['Seventeen', 'Nineteen']);
  const card = await day.startFlight(day.entries, { startHole: 10 });
  await playOut(day.organiser, card, parsBut({ 1: -1, 10: 1 }), parsBut({ 1: 1, 10: -1 }));
  assert.deepEqual(columns(await day.board(), 'position'), [['T1'], ['T1']]);
  const { prizes } = await day.organiser.post(`${day.url}/finish`);
  assert.deepEqual(columns(prizes, 'name', 'place', 'decidedBy'), [
    ['Nineteen', 1, 'last9'],
    ['Seventeen', 2, 'last9'],
  ]);
});

test('a player who leaves after seven holes is listed last with their scores, and the others carry on', async () => {
  const day = await startTestEvent(api, ['Ann', 'Bob', 'Cat', 'Dan', 'Late'], { format: 'stroke' });
  const card = await day.startFlight(day.entries.slice(0, 4));
  for (const [i, par] of PARS.slice(0, 7).entries()) await saveHole(day.organiser, card, i + 1, par, par, par, par);
  await day.organiser.patch(`${day.url}/entries/${day.entries[0].id}`, { status: 'withdrawn' });
  await saveHole(day.organiser, card, 8, undefined, 6, 5, { pickedUp: true });

  assert.deepEqual(columns(await day.board(), 'name', 'position', 'toPar', 'thru', 'status'), [
    ['Cat', '1', 0, 8, 'playing'],
    ['Bob', '2', 1, 8, 'playing'],
    ['Late', null, null, 0, 'playing'],
    ['Ann', null, 0, 7, 'withdrawn'],
    ['Dan', null, null, 8, 'no_return'],
  ]);
  const { unfinished } = await day.organiser.get(`${day.url}/review`);
  assert.deepEqual(columns(unfinished, 'name'), [['Cat'], ['Bob'], ['Late']]);
});

test("the organiser's 5 stands when a phone resends the 4, and the change is in the history", async () => {
  const day = await startTestEvent(api, ['Bob'], { format: 'stroke' });
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann, day.entries[0]]));
  const four = { strokes: 4, writeId: randomUUID() };
  await saveHole(ann, card, 1, four, 4);
  const { headers } = await ann.send('GET', `${day.url}/leaderboard`);
  const poll = () => ann.send('GET', `${day.url}/leaderboard`, undefined, { 'if-none-match': headers.etag });
  assert.equal((await poll()).status, 304);

  await saveHole(day.organiser, card, 1, 5);
  await saveHole(ann, card, 1, four);
  assert.deepEqual(await saveHole(ann, card, 1, 4), { held: [card.players[0].id] });
  assert.deepEqual(columns((await poll()).body.rows, 'position', 'name', 'toPar'), [
    ['1', 'Bob', 0],
    ['2', 'Ann', 1],
  ]);
  const [change] = (await ann.get(`${day.url}/corrections`)).items;
  assert.deepEqual(
    [change.name, change.number, change.from.strokes, change.to.strokes, change.author],
    ['Ann', 1, 4, 5, 'Sample Organiser'],
  );
});

test('finishing holds a late hole for the organiser, lets players submit, and can be undone', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann, day.entries[0]]));
  for (const [i, par] of PARS.entries()) await saveHole(ann, card, i + 1, par + 1, i < 17 ? par : undefined);
  await assertRefused(ann.send('POST', `${day.url}/finish`), 403, /organiser/);
  assert.deepEqual(columns((await day.organiser.post(`${day.url}/finish`)).prizes, 'name'), [['Ann']]);

  assert.deepEqual(await saveHole(ann, card, 18, undefined, 4), { held: [card.players[1].id] });
  const [late] = (await day.organiser.get(`${day.url}/review`)).disputes;
  assert.deepEqual([late.name, late.number, late.held], ['Bob', 18, [{ strokes: 4, cleared: false, author: 'Ann' }]]);
  assert.equal((await ann.post(`/rounds/${card.id}/submit`)).differential, 18);
  await assertRefused(
    (await golfer()).send('POST', '/tournaments/join', { joinCode: day.event.joinCode }),
    409,
    /finished/,
  );

  assert.equal((await day.organiser.post(`${day.url}/reopen`)).status, 'live');
  assert.equal((await ann.get(`/rounds/${card.id}/live`)).status, 'in_progress');
  await saveHole(day.organiser, card, 18, undefined, 4);
  assert.deepEqual((await day.organiser.get(`${day.url}/review`)).disputes, []);
  assert.deepEqual(columns((await day.organiser.post(`${day.url}/finish`)).prizes, 'name'), [['Bob'], ['Ann']]);
});

test("a tee and handicap follow the account or the organiser until the player's first score", async () => {
  const red = plainTee({ name: 'Red', courseRating: 70 });
  const day = await startTestEvent(api, [{ name: 'Bob', declaredIndex: 20 }], {
    teeSets: [plainTee(), red],
    divisionLimits: [12],
  });
  const ann = await day.join('Ann');
  const card = await day.startFlight([ann, day.entries[0]]);
  const setIndex = (index) => db.run('update users set handicap_index = $2 where id = $1', [ann.id, index]);
  const bobUrl = `${day.url}/entries/${day.entries[0].id}`;
  await setIndex(9);
  await day.organiser.patch(bobUrl, { teeSetId: day.course.teeSets[1].id, declaredIndex: 18 });
  await saveHole(ann, card, 1, 4, 5);
  await setIndex(14);

  assert.deepEqual(columns(await day.board(), 'name', 'playingHandicap', 'division'), [
    ['Ann', 9, 'A'],
    ['Bob', 16, 'B'],
  ]);
  await assertRefused(day.organiser.send('PATCH', day.url, { allowance: 85 }), 409, /fixed/);
  await assertRefused(ann.send('PATCH', bobUrl, { status: 'disqualified' }), 403);
});

test("a change of date, format or allowance reaches the drawn flights, in the course's own time", async () => {
  const day = await startTestEvent(api, [{ name: 'Bob', declaredIndex: 20 }]);
  const { flights } = await day.organiser.post(`${day.url}/draw`, { start: 'shotgun', time: '08:30' });
  await day.organiser.patch(day.url, { date: '2027-12-04', format: 'stroke', allowance: 50 });
  const card = await day.organiser.get(`/rounds/${flights[0].id}/live`);
  assert.deepEqual(
    [card.startedAt, card.game, card.players[0].playingHandicap],
    ['2027-12-04T08:30:00.000Z', 'stroke', 10],
  );
});

test('a listed name linked to an account keeps its scores, and loses the name with the account', async () => {
  const day = await startTestEvent(api, [{ name: 'A. Lee', declaredIndex: 18 }]);
  const card = await day.startFlight(day.entries);
  await saveHole(day.organiser, card, 1, 5);
  const ann = await day.join('Ann Lee');
  await day.organiser.post(`${day.url}/entries/${day.entries[0].id}/link`, { entryId: ann.entryId });
  await saveHole(ann, card, 2, 5);
  assert.deepEqual(columns(await day.board(), 'name', 'points'), [['Ann Lee', 4]]);

  await db.run('delete from users where id = $1', [ann.id]);
  assert.deepEqual(columns(await day.board(), 'position', 'name', 'points'), [['1', 'Guest', 4]]);
  assert.doesNotMatch(JSON.stringify(await day.organiser.get(`/rounds/${card.id}/live`)), /Lee/);
});

test('when the organiser deletes their account, one entrant takes over and finishes the event', async () => {
  const day = await startTestEvent(api);
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const card = await ann.post('/rounds', day.flightOf([ann]));
  await assertRefused(ann.send('POST', `${day.url}/take-over`), 409, /already has an organiser/);
  await day.organiser.delete('/me');
  await playOut(ann, card, PARS);

  await assertRefused((await golfer()).send('POST', `${day.url}/take-over`), 404);
  assert.equal((await bob.post(`${day.url}/take-over`)).organiserId, bob.id);
  await assertRefused(ann.send('POST', `${day.url}/take-over`), 409);
  assert.equal((await ann.get('/notifications')).items[0].text, 'Bob now runs Sample Cup');
  assert.deepEqual(columns((await bob.post(`${day.url}/finish`)).prizes, 'name', 'place'), [['Ann', 1]]);

  await bob.delete('/me');
  await assertRefused(ann.send('POST', `${day.url}/take-over`), 409, /finished/);
});

test("entrants can play the organiser's own course, but not Stableford without stroke indexes", async () => {
  const [organiser, friend, stranger] = [await golfer(), await golfer('Ann'), await golfer()];
  await befriend(organiser, friend);
  const holes = PARS.slice(0, 9).map((par, i) => ({ number: i + 1, par }));
  const course = await organiser.post('/courses', {
    name: 'Sample Paddock',
    country: 'GB',
    teeSets: [{ name: 'Only', holes }],
  });
  const setup = {
    id: randomUUID(),
    name: 'Cup',
    courseId: course.id,
    teeSetId: course.teeSets[0].id,
    date: '2026-06-05',
    layout: 'twice',
    timeZone: 'America/Los_Angeles',
  };
  await assertRefused(
    organiser.send('POST', '/tournaments', { ...setup, format: 'stableford' }),
    400,
    /stroke indexes/,
  );
  const event = await organiser.post('/tournaments', { ...setup, format: 'stroke' });
  assert.deepEqual(await organiser.post('/tournaments', { ...setup, format: 'stroke' }), event);
  assert.equal(event.timeZone, 'America/Los_Angeles');
  for (const timeZone of ['Europe/Atlantis', 'BST', 'GMT+1', undefined]) {
    const elsewhere = { ...setup, id: randomUUID(), format: 'stroke', timeZone };
    assert.equal((await organiser.post('/tournaments', elsewhere)).timeZone, 'UTC');
  }
  assert.match(event.joinCode, /^[2-9A-HJKMNP-Z]{6}$/);

  const entriesUrl = `/tournaments/${event.id}/entries`;
  await assertRefused(organiser.send('POST', entriesUrl, { players: [{ userId: stranger.id }] }), 403, /friends/);
  const { items } = await organiser.post(entriesUrl, { players: [{ userId: friend.id }] });
  const card = await friend.post('/rounds', {
    mode: 'tournament',
    tournamentId: event.id,
    players: [{ entryId: items[0].id }],
  });
  assert.equal(card.order.length, 18);
  assert.deepEqual(columns((await friend.get('/tournaments')).items, 'name', 'entryCount'), [['Cup', 1]]);
  assert.equal((await friend.get(`/courses/${course.id}`)).name, 'Sample Paddock');
});

test('the 289th player is refused, and so is the eleventh wrong code', async () => {
  const day = await startTestEvent(api, names(288));
  assert.deepEqual(
    day.entries.map((entry) => entry.name),
    names(288),
  );
  const late = await golfer();
  const join = (joinCode) => late.send('POST', '/tournaments/join', { joinCode });
  await assertRefused(join(day.event.joinCode), 409, /up to 288 players/);
  await assertRefused(
    day.organiser.send('POST', `${day.url}/entries`, { players: [{ name: 'One more' }] }),
    409,
    /288/,
  );
  for (let tries = 0; tries < 10; tries++) await assertRefused(join('000000'), 404, /code/);
  await assertRefused(join('000000'), 429);
});

test('a player who deletes the round keeps their entry, and the code puts them back on the card', async () => {
  const day = await startTestEvent(api);
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann]));
  await saveHole(ann, card, 1, 4);
  await ann.delete(`/rounds/${card.id}`);
  assert.deepEqual((await ann.get('/rounds')).items, []);
  assert.deepEqual(columns(await day.board(), 'name', 'thru'), [['Ann', 1]]);

  await ann.post('/tournaments/join', { joinCode: day.event.joinCode.replace(/^.../, '$& ') });
  assert.deepEqual(await saveHole(ann, card, 2, 4), { held: [] });
});

test('a friend entered with no handicap gives one with the code, but cannot change it that way', async () => {
  const day = await startTestEvent(api);
  const ann = await golfer('Ann');
  await befriend(day.organiser, ann);
  await day.organiser.post(`${day.url}/entries`, { players: [{ userId: ann.id }] });
  await day.organiser.post(`${day.url}/draw`, { start: 'interval', time: '08:00' });
  for (const declaredIndex of [18, 28])
    await ann.post('/tournaments/join', { joinCode: day.event.joinCode, declaredIndex });
  assert.deepEqual(columns(await day.board(), 'name', 'playingHandicap'), [['Ann', 18]]);
});

test('a listed name with no flight takes the flight of the account that it is linked to', async () => {
  const day = await startTestEvent(api, [{ name: 'A. Lee', declaredIndex: 18 }]);
  const ann = await day.join('Ann Lee');
  const card = await ann.post('/rounds', day.flightOf([ann]));
  await day.organiser.post(`${day.url}/entries/${day.entries[0].id}/link`, { entryId: ann.entryId });
  await saveHole(ann, card, 1, 5);
  assert.deepEqual(columns(await day.board(), 'name', 'playingHandicap', 'points'), [['Ann Lee', 18, 2]]);
});

test('a new score costs one reading of its card, however many are watching', async (t) => {
  const day = await startTestEvent(api, names(8));
  const [card, other] = [await day.startFlight(day.entries.slice(0, 4)), await day.startFlight(day.entries.slice(4))];
  await day.board();
  await saveHole(day.organiser, card, 1, 3);

  const queries = t.mock.method(db, 'all');
  const boards = await Promise.all(Array.from({ length: 50 }, day.board));
  const readingsOf = ({ id }) => queries.mock.calls.filter((call) => call.arguments[1]?.flat().includes(id)).length;
  assert.ok(boards.every((rows) => rows[0].points === 3));
  assert.deepEqual([readingsOf(card), readingsOf(other)], [1, 0]);
});

test('a false start that the organiser clears leaves the event open, and the hole free for its real score', async () => {
  const day = await startTestEvent(api, ['Bob']);
  const { organiser, url } = day;
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann, day.entries[0]]));
  const statuses = async () =>
    [await ann.get(url), await ann.get(`${url}/leaderboard`), (await ann.get('/tournaments')).items[0]].map(
      ({ status }) => status,
    );
  await saveHole(ann, card, 1, 5, 5);
  await ann.post(`/rounds/${card.id}/finish`);
  await saveHole(organiser, card, 1, { cleared: true });
  assert.deepEqual(await statuses(), ['live', 'live', 'live']);
  await saveHole(organiser, card, 1, undefined, { cleared: true });
  assert.deepEqual(await statuses(), ['open', 'open', 'open']);

  await organiser.patch(url, { allowance: 50 });
  await organiser.patch(`${url}/entries/${day.entries[0].id}`, { declaredIndex: 9 });
  await organiser.delete(`${url}/entries/${day.entries[0].id}`);
  const { flights } = await organiser.post(`${url}/draw`, { start: 'interval', time: '08:00' });
  await db.run('update users set handicap_index = 20 where id = $1', [ann.id]);
  const drawn = () => ann.get(`/rounds/${flights[0].id}/live`);
  assert.deepEqual(await saveHole(ann, await drawn(), 1, 4), { held: [] });
  const [{ playingHandicap, finished, holes }] = (await drawn()).players;
  assert.deepEqual([playingHandicap, finished, columns(holes, 'strokes', 'corrected')], [10, false, [[4, false]]]);

  await assertRefused(organiser.send('DELETE', url), 409, /scores/);
  await saveHole(ann, await drawn(), 1, { cleared: true, replaces: [] });
  await assertRefused(organiser.send('DELETE', url), 409, /scores/);
  await saveHole(ann, await drawn(), 1, { cleared: true, replaces: holes[0].writeIds });
  await organiser.delete(url);
});

test("a handicap typed on joining gives way to an index until the first score, and the organiser's does not", async () => {
  const day = await startTestEvent(api);
  const field = [];
  for (const name of ['Drawn', 'Set', 'Started', 'Waiting']) field.push(await day.join(name, 28));
  const card = await day.startFlight(field.slice(0, 3));
  await day.organiser.patch(`${day.url}/entries/${field[1].entryId}`, { declaredIndex: 28 });
  await saveHole(day.organiser, card, 1, undefined, undefined, 5);
  async function handicapsWith(index) {
    await db.run('update users set handicap_index = $2 where id = any($1)', [field.map(({ id }) => id), index]);
    return Object.fromEntries(columns(await day.board(), 'name', 'playingHandicap'));
  }
  assert.deepEqual(await handicapsWith(9), { Drawn: 9, Set: 28, Started: 28, Waiting: 9 });
  assert.deepEqual(await handicapsWith(null), { Drawn: 28, Set: 28, Started: 28, Waiting: 28 });
});

test('a player who joined and scored is linked to their listed name, unless that has scores too', async () => {
  const day = await startTestEvent(api, [{ name: 'Ann Lee', declaredIndex: 9 }, 'Bob']);
  const [listed, bob] = day.entries;
  const drawn = await day.startFlight(day.entries);
  const ann = await day.join('Ann Lee', 18);
  const card = await ann.post('/rounds', day.flightOf([ann]));
  await saveHole(ann, card, 1, 5);
  await saveHole(day.organiser, drawn, 1, undefined, 5);
  await day.organiser.patch(`${day.url}/entries/${listed.id}`, { status: 'withdrawn' });
  const link = ({ id }) => day.organiser.send('POST', `${day.url}/entries/${id}/link`, { entryId: ann.entryId });

  await assertRefused(link(bob), 409, /Both entries have scores/);
  assert.deepEqual(columns((await link(listed)).body.entries, 'roundId'), [[card.id], [drawn.id]]);
  await saveHole(ann, card, 2, 5);
  assert.deepEqual(columns(await day.board(), 'name', 'status', 'playingHandicap', 'points'), [
    ['Ann Lee', 'playing', 9, 4],
    ['Bob', 'playing', 0, 1],
  ]);
});

test('the history lists every change to a score that counted, whoever made it, a page at a time', async () => {
  const day = await startTestEvent(api);
  const { organiser } = day;
  const ann = await day.join('Ann');
  const card = await day.startFlight([
    ann,
    await organiser.post('/tournaments/join', { joinCode: day.event.joinCode }),
  ]);
  const over = async (at, strokes) => ({
    strokes,
    replaces: (await ann.get(`/rounds/${card.id}/live`)).players[at].holes[0].writeIds,
  });
  const history = (cursor = '') => ann.get(`${day.url}/corrections?cursor=${cursor}`);
  await saveHole(organiser, card, 1, 6, 6);
  await saveHole(ann, card, 1, { strokes: 6, putts: 2 });
  await saveHole(ann, card, 1, await over(0, 5));
  await saveHole(organiser, card, 1, undefined, await over(1, 4));
  await saveHole(ann, card, 2, 7);
  await ann.post(`/rounds/${card.id}/finish`);
  await saveHole(ann, card, 2, { cleared: true });
  await saveHole(ann, card, 2, 3);

  const { items } = await history();
  assert.deepEqual(
    items.map(({ name, number, from, to, author }) => [name, number, from.strokes, to.strokes, author]),
    [
      ['Ann', 2, null, 3, 'Ann'],
      ['Ann', 2, 7, null, 'Ann'],
      ['Sample Organiser', 1, 6, 4, 'Sample Organiser'],
      ['Ann', 1, 6, 5, 'Ann'],
    ],
  );
  assert.ok(items.every(({ createdAt }) => Date.parse(createdAt) > 0));

  for (let i = 0; i < 24; i++) await saveHole(ann, card, 2, 4 + (i % 2));
  assert.deepEqual(await history((await history()).nextCursor), { items: items.slice(1), nextCursor: null });
});

test('stroke-play results give the net total and what settled a net tie, and write a plus handicap as text', async () => {
  const players = [{ name: 'Plus', declaredIndex: -1 }, { name: 'One', declaredIndex: 1 }, 'Absent'];
  const day = await startTestEvent(api, players, { format: 'stroke' });
  await playOut(day.organiser, await day.startFlight(day.entries.slice(0, 2)), PARS, parsBut({ 1: 2 }));
  await day.organiser.post(`${day.url}/finish`);
  const csv = String(await day.organiser.get(`${day.url}/results.csv`)).split('\r\n');
  assert.deepEqual(
    csv.map((line) => line.split(',').slice(4, 13).join()),
    [
      'Playing handicap,Holes,Gross,To par,Tie,Net,Net to par,Net place,Net tie',
      `"'+1",18,72,0,,73,1,2,Countback on the last 9 holes`,
      '1,18,74,2,,73,1,1,Countback on the last 9 holes',
      '0,0,,,,,,,',
    ],
  );
});
