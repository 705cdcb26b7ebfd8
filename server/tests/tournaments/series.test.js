import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { MAX_MEMBERS, MAX_ROUNDS } from '@golf-community/rules/series/series';
import { assertRefused, startApi } from '../support/testApi.js';
import { answerClaim, openNewPass } from '../support/testPasses.js';
import { overPar, PARS } from '../support/testRounds.js';
import { startTestSeries } from '../support/testSeries.js';
import { columns, parsBut, teamsOf } from '../support/testTournaments.js';

const api = await startApi();

const cardsOf = (byName) => Object.fromEntries(Object.entries(byName).map(([name, over]) => [name, overPar(over)]));
const places = async (series) =>
  columns((await series.board()).rows, 'position', 'name', 'total').map((row) => row.join(' ').trim());
const entryOf = (round, name) => round.entries.find((entry) => entry.name === name);
const namesIn = ({ entries }) => entries.map(({ name }) => name);
const setHole = (golfer, { roundId, playerId }, number, strokes) =>
  golfer.put(`/rounds/${roundId}/holes/${number}`, { scores: [{ playerId, strokes }] });

async function friendOf(golfer, name) {
  const friend = await api.golfer(name);
  await friend.post(`/friendships/${(await golfer.post('/friendships', { toId: friend.id })).id}/accept`);
  return friend;
}

async function claim(round, name, organiser) {
  const golfer = await api.golfer(name);
  await golfer.post('/tournaments/join', { joinCode: round.joinCode });
  await golfer.post(`/tournaments/${round.id}/entries/${entryOf(round, name).id}/claim`);
  assert.deepEqual((await golfer.get('/series')).items, []);
  await answerClaim(organiser, `/tournaments/${round.id}`, 'approve');
  return golfer;
}

test('a championship is live through today, cuts with ties, draws the leaders last and follows a correction', async () => {
  const open = await startTestSeries(api, 'total', ['Ann', 'Bob', 'Cat', 'Dee'], { cut: { afterRound: 2, top: 2 } });
  const first = await open.play(cardsOf({ Ann: 0, Bob: 1, Cat: 3, Dee: 3 }));
  const madeEarly = await open.addRound({ date: '2026-06-08' });
  await open.play(cardsOf({ Ann: 0, Bob: 3, Cat: 1, Dee: 2 }));
  assert.deepEqual(await places(open), ['1 Ann 0', 'T2 Cat 4', 'T2 Bob 4', 'CUT Dee 5']);
  assert.deepEqual(namesIn(await open.addRound({ date: '2026-06-09' })), ['Ann', 'Bob', 'Cat']);

  const third = await open.draw(madeEarly, { order: 'standing', size: 1 });
  assert.deepEqual(
    third.flights.map(({ id }) => third.entries.find((entry) => entry.roundId === id).name),
    ['Bob', 'Cat', 'Ann'],
  );
  const { etag } = (await open.organiser.send('GET', `${open.url}/standings`)).headers;
  const poll = async () =>
    (await open.organiser.send('GET', `${open.url}/standings`, undefined, { 'if-none-match': etag })).status;
  assert.equal(await poll(), 304);
  await setHole(open.organiser, entryOf(third, 'Ann'), 1, PARS[0] + 6);
  assert.equal(await poll(), 200);
  await open.organiser.patch(`/tournaments/${third.id}/entries/${entryOf(third, 'Bob').id}`, { status: 'withdrawn' });
  assert.deepEqual(await places(open), ['1 Cat 4', '2 Ann 6', 'Bob', 'CUT Dee 5']);

  await setHole(open.organiser, entryOf(first, 'Dee'), 1, PARS[0]);
  assert.deepEqual(await places(open), ['T1 Cat 4', 'T1 Dee 4', '3 Ann 6', 'Bob']);
});

test('nobody gets past the cut by having no total, or by a qualifier leaving the series', async () => {
  const open = await startTestSeries(api, 'total', ['Ann', 'Bob', 'Torn up', 'Absent'], {
    cut: { afterRound: 1, top: 1 },
  });
  const madeEarly = await open.addRound({ date: '2026-06-06' });
  const ann = await claim(madeEarly, 'Ann', open.organiser);
  await open.play({ ...cardsOf({ Ann: 0, Bob: 1 }), 'Torn up': PARS.slice(0, 9) });
  assert.deepEqual(namesIn(await open.addRound({ date: '2026-06-07' })), ['Ann']);
  const { entries } = await open.draw(madeEarly);
  assert.deepEqual(namesIn({ entries: entries.filter(({ roundId }) => roundId) }), ['Ann']);

  await assertRefused(ann.send('DELETE', `${open.url}/members/${open.members[0].id}`), 409);
  await open.organiser.delete(`${open.url}/members/${open.members[3].id}`);
  assert.deepEqual(await places(open), ['1 Ann 0', 'CUT Bob 1', 'Torn up']);
});

test('a member who is added to a round later plays off their handicap for the series', async () => {
  const open = await startTestSeries(api, 'total', ['Ann', { name: 'Bob', declaredIndex: 18 }]);
  const cat = await friendOf(open.organiser, 'Cat');
  await cat.patch('/me', { clubIndex: 10 });
  await open.organiser.post(`${open.url}/members`, { players: [{ userId: cat.id }] });
  await open.addRound();
  await cat.patch('/me', { clubIndex: 25 });
  const { id, joinCode } = await open.addRound({ memberIds: [open.members[0].id] });
  await open.organiser.post(`/tournaments/${id}/entries`, { players: [{ name: 'bob' }, { name: 'Guest' }] });
  await cat.post('/tournaments/join', { joinCode });
  assert.deepEqual(columns((await cat.get(`/tournaments/${id}`)).entries, 'index').flat(), [null, 18, null, 10]);
});

test("a copy of a championship's round lets go of the indexes that it fixed", async () => {
  const open = await startTestSeries(api, 'total', [{ name: 'Bob', declaredIndex: 18 }]);
  const { organiser } = open;
  await organiser.patch('/me', { clubIndex: 10 });
  await organiser.post(`${open.url}/members`, { players: [{ userId: organiser.id }] });
  const { id } = await open.addRound();
  await organiser.patch('/me', { clubIndex: 7 });
  const copy = await open.addRound({ seriesId: undefined, playersFrom: id });
  assert.deepEqual(columns(copy.entries, 'index').flat(), [18, 7]);
});

test('a 17-hole card or a missed round ends a stroke total, and scores nothing in Stableford', async () => {
  const cards = { Ann: PARS, Bob: PARS.slice(0, 17) };
  for (const [format, options, expected] of [
    ['stroke', {}, ['1 Ann 0', 'Bob', 'Cat']],
    ['stroke', { best: 1 }, ['1 Ann 0', '2 Bob 1', '3 Cat 2']],
    ['stableford', {}, ['1 Ann 72', '2 Bob 69', '3 Cat 34']],
  ]) {
    const trip = await startTestSeries(api, 'total', ['Ann', 'Bob', 'Cat'], options);
    await trip.play(cardsOf({ Ann: 0, Bob: 1, Cat: 2 }), { format });
    await trip.play(cards, { format });
    assert.deepEqual(await places(trip), expected);
  }
});

test('finishing a championship settles ties on the last round and then its closing holes, gross or net', async () => {
  const open = await startTestSeries(api, 'total', ['Ann', 'Bob', 'Cat', { name: 'Dee', declaredIndex: 20 }]);
  await open.play(cardsOf({ Ann: 0, Bob: 1, Cat: 1, Dee: 5 }));
  await open.play({ Ann: overPar(2), Bob: parsBut({ 18: 1 }), Cat: parsBut({ 1: 1 }), Dee: overPar(5) });
  await open.organiser.patch(open.url, { finished: true });
  assert.deepEqual(await places(open), ['1 Cat 2', '2 Bob 2', '3 Ann 2', '4 Dee 10']);
  await assertRefused(open.organiser.send('POST', '/tournaments', open.roundOf()), 409, /has finished/);
  const [winner] = (await open.board()).rows;
  await assertRefused(open.organiser.send('DELETE', `${open.url}/members/${winner.memberId}`), 409, /has finished/);
  await open.organiser.patch(open.url, { options: { net: true } });
  assert.deepEqual((await open.board()).winners, ['Dee']);
});

test('a cup counts a won greensomes as 1–0, projects matches in play and keeps its score through a change of name', async () => {
  const cup = await startTestSeries(api, 'cup', teamsOf({ Blue: [0, 0], Red: [0, 0] }));
  const score = async () => columns((await cup.board()).teams, 'name', 'points', 'projected');
  await cup.play({ Blue1: PARS, Red1: overPar(5) }, { format: 'match', play: 'greensomes' });
  assert.deepEqual(await score(), [
    ['Blue', 1, 1],
    ['Red', 0, 0],
  ]);

  const singles = await cup.draw(await cup.addRound({ format: 'match' }));
  await cup.score(singles, ({ name }) => ({ Blue1: [5], Red1: [4] })[name]);
  await cup.organiser.patch(cup.url, {
    options: {
      teams: [
        { name: 'Red', colour: 'gold' },
        { name: '=Owls', colour: 'red' },
      ],
    },
  });
  assert.deepEqual(await score(), [
    ['Red', 1, 1],
    ['=Owls', 0, 1],
  ]);
  const { plannedPoints, leftToPlay, rows } = await cup.board();
  assert.deepEqual([plannedPoints, leftToPlay, rows[0].record], [3, 1, { won: 1, halved: 0, lost: 0 }]);
  assert.match(
    String(await cup.organiser.get(`${cup.url}/standings.csv`)),
    /Red,"'=Owls".*Blue1 & Blue2,Red1 & Red2,Red,5&4,1,0/s,
  );

  await assertRefused(cup.organiser.send('PATCH', cup.url, { finished: true }), 409, /Finish Sample Round first/);
  await assertRefused(cup.organiser.send('POST', '/tournaments', cup.roundOf()), 400, /match play/);
  await assertRefused(
    cup.organiser.send('POST', `${cup.url}/members`, { players: [{ name: 'Eve', team: 'Green' }] }),
    400,
    /Green/,
  );
});

test('a cup can give a point each for the front, the back and the 18', async () => {
  const cup = await startTestSeries(api, 'cup', teamsOf({ Blue: [0], Red: [0] }));
  const { organiser } = cup;
  const score = async () => columns((await cup.board()).teams, 'points', 'projected').flat();
  const session = await cup.draw(await cup.addRound({ format: 'match' }));
  const cards = { Blue1: parsBut({ 10: 1 }), Red1: parsBut({ 1: 1, 2: 1 }) };
  await cup.score(session, ({ name }) => cards[name].slice(0, 11));
  assert.deepEqual(await score(), [0, 1, 0, 0]);

  await organiser.patch(cup.url, { options: { nassau: true } });
  assert.deepEqual(await score(), [1, 2, 0, 1]);
  const { matches, rows } = await cup.board();
  assert.deepEqual(columns(matches[0].nines, 'name', 'leader', 'result'), [
    ['Front 9', 'A', '2&1'],
    ['Back 9', 'B', null],
  ]);
  assert.deepEqual([rows[0].name, rows[0].total, rows[0].record.won], ['Blue1', 1, 0]);

  const blue = `/tournaments/${session.id}/entries/${session.entries.find(({ name }) => name === 'Blue1').id}`;
  await organiser.patch(blue, { status: 'withdrawn' });
  assert.deepEqual(await score(), [1, 1, 2, 2]);
  await organiser.patch(blue, { status: 'disqualified' });
  assert.deepEqual(await score(), [0, 0, 3, 3]);
  await organiser.patch(blue, { status: 'playing' });
  await organiser.post(`/tournaments/${session.id}/finish`, {});
  assert.deepEqual(await score(), [2, 2, 1, 1]);

  await cup.play({ Blue1: [5], Red1: [4] }, { format: 'match' });
  assert.deepEqual(await score(), [2.5, 2.5, 3.5, 3.5]);
  await cup.addRound({ format: 'match' });
  await cup.draw(await cup.addRound({ format: 'match', layout: 'front' }));
  assert.equal((await cup.board()).plannedPoints, 10);
});

test('a season shares level places, lets a guest fill one, counts the best events and leaves an absentee unranked', async () => {
  const season = await startTestSeries(api, 'merit', ['Ann', 'Bob', 'Cat', 'Dee'], { best: 2 });
  const { organiser, url } = season;
  await season.play(cardsOf({ Ann: 0, Bob: 1, Cat: 1 }));
  assert.deepEqual(await places(season), ['1 Ann 25', 'T2 Bob 16.5', 'T2 Cat 16.5', 'Dee']);

  const second = await season.addRound({ memberIds: [season.members[1].id] });
  await organiser.post(`/tournaments/${second.id}/entries`, { players: [{ name: 'Gus' }, { name: 'cat' }] });
  await season.score(await season.draw(second), ({ name }) => cardsOf({ Gus: 0, Bob: 1, cat: 2 })[name]);
  assert.equal((await places(season))[0], '1 Ann 25');
  await organiser.post(`/tournaments/${second.id}/finish`);
  const third = await season.play({ Cat: PARS, Ann: PARS.slice(0, 17) });
  assert.deepEqual(await places(season), ['1 Cat 41.5', '2 Bob 34.5', '3 Ann 25', 'Dee']);
  assert.match(String(await organiser.get(`${url}/standings.csv`)), /\n1,Cat,16.5,15,25,41.5/);

  await organiser.patch(`${url}/rounds/${second.id}`, { weight: 2 });
  await organiser.patch(`${url}/rounds/${third.id}`, { weight: 0 });
  await organiser.post(`${url}/members`, { players: [{ name: 'Gus' }] });
  await organiser.delete(`${url}/members/${season.members[0].id}`);
  assert.deepEqual(await places(season), ['1 Bob 52.5', '2 Gus 50', '3 Cat 46.5', 'Dee']);
});

test("each of a team earns the team's points, and a season can count Stableford points", async () => {
  const season = await startTestSeries(api, 'merit', ['Ann', 'Bob', 'Cat', 'Dee']);
  const pairs = await season.addRound({ format: 'stableford', play: 'scramble' });
  for (const at of [0, 2]) {
    const entryIds = pairs.entries.slice(at, at + 2).map(({ id }) => id);
    await season.organiser.post(`/tournaments/${pairs.id}/teams`, { name: `Pair ${at}`, entryIds });
  }
  await season.score(await season.draw(pairs), ({ name }) => cardsOf({ Ann: 2, Cat: 0 })[name]);
  await season.organiser.post(`/tournaments/${pairs.id}/finish`);
  assert.deepEqual(await places(season), ['T1 Cat 25', 'T1 Dee 25', 'T3 Ann 18', 'T3 Bob 18']);
  await season.organiser.patch(season.url, { options: { award: 'points' } });
  assert.deepEqual(await places(season), ['T1 Cat 36', 'T1 Dee 36', 'T3 Ann 34', 'T3 Bob 34']);
});

test('an eclectic takes the best on each hole, ranks a card with a gap last, and stays on one course', async () => {
  const winter = await startTestSeries(api, 'eclectic', ['Ann', 'Bob']);
  await winter.play(
    { Ann: parsBut({ 1: 2, 2: -1, 3: 3 }), Bob: [null, ...parsBut({ 2: -1 }).slice(1)] },
    { format: 'stableford' },
  );
  await winter.play({ Ann: parsBut({ 1: 1, 3: 2 }) });
  assert.deepEqual(await places(winter), ['1 Ann 2', '2 Bob -1']);
  await assertRefused(
    winter.organiser.send('POST', '/tournaments', winter.roundOf({ teeSetId: randomUUID() })),
    400,
    /same course and tee/,
  );
});

test('a name claimed in one round is theirs in all, and their results outlast a deleted round and a deleted account', async () => {
  const open = await startTestSeries(api, 'total', ['Ann Lee', 'Bob']);
  const first = await open.play(cardsOf({ 'Ann Lee': 1, Bob: 2 }));
  const second = await open.addRound();
  const ann = await claim(second, 'Ann Lee', open.organiser);
  assert.deepEqual(columns((await ann.get('/series')).items, 'id', 'roundCount'), [[open.id, 2]]);
  for (const round of [await ann.get(`/tournaments/${first.id}`), await open.addRound()]) {
    assert.deepEqual(columns(round.entries, 'userId', 'memberId'), [
      [ann.id, open.members[0].id],
      [null, open.members[1].id],
    ]);
  }

  await ann.delete(`/rounds/${entryOf(first, 'Ann Lee').roundId}`);
  await open.organiser.delete(`/tournaments/${second.id}`);
  assert.deepEqual(await places(open), ['1 Ann Lee 1', '2 Bob 2']);
  assert.equal((await open.board()).rounds.length, 2);
  await ann.delete('/me');
  assert.deepEqual(await places(open), [`1 ${ANONYMOUS_NAME} 1`, '2 Bob 2']);
  assert.deepEqual(namesIn(await open.addRound()), ['Bob']);
});

test('a name taken back in one round is taken back in all', async () => {
  const open = await startTestSeries(api, 'merit', ['Ann Lee']);
  const first = await open.addRound();
  const wrongAnn = await claim(first, 'Ann Lee', open.organiser);
  const later = await open.play({ 'Ann Lee': PARS });
  await open.organiser.post(`/tournaments/${first.id}/entries/${first.entries[0].id}/unlink`);
  for (const path of [open.url, `/rounds/${later.flights[0].id}`]) await assertRefused(wrongAnn.send('GET', path), 404);
  assert.deepEqual(await places(open), ['1 Ann Lee 25']);
});

test("undoing a wrong link in one round leaves a member's own name and cards with their account", async () => {
  const season = await startTestSeries(api, 'merit', ['Bob']);
  const { organiser } = season;
  const ann = await friendOf(organiser, 'Ann');
  await organiser.post(`${season.url}/members`, { players: [{ userId: ann.id }] });
  const first = await season.play(cardsOf({ Ann: 0, Bob: 1 }));
  const second = await season.addRound();
  const url = `/tournaments/${second.id}/entries`;
  const [guest] = (await organiser.post(url, { players: [{ name: 'Anne Other' }] })).items;
  await organiser.post(`${url}/${guest.id}/link`, { entryId: entryOf(second, 'Ann').id });
  assert.equal(entryOf(await organiser.post(`${url}/${guest.id}/unlink`), 'Anne Other').memberId, null);
  assert.deepEqual(await places(season), ['1 Ann 25', '2 Bob 18']);
  assert.equal(entryOf(await ann.get(`/tournaments/${first.id}`), 'Ann').userId, ann.id);
});

test('a claim moves no result of a round that its golfer played under their account', async () => {
  const season = await startTestSeries(api, 'merit', [{ name: 'Robert', declaredIndex: 18 }, 'Ann'], { net: true });
  const { organiser } = season;
  const bob = await api.golfer('Bob');
  const { joinCode, ...made } = await season.addRound({ format: 'stableford' });
  await bob.post('/tournaments/join', { joinCode, declaredIndex: 2 });
  const [first, url] = [await season.draw(made), `/tournaments/${made.id}`];
  await season.score(first, ({ name }) => cardsOf({ Ann: 0, Bob: 9 })[name]);
  const { prizes } = await organiser.post(`${url}/finish`);

  await openNewPass(bob, organiser, season.url);
  const second = await season.addRound();
  await bob.post(`/tournaments/${second.id}/entries/${entryOf(second, 'Robert').id}/claim`);
  await answerClaim(organiser, `/tournaments/${second.id}`, 'approve');
  const results = (list) => columns(list, 'name', 'place', 'points');
  assert.deepEqual(results((await bob.get(`${url}/prizes`)).prizes), results(prizes));
  assert.deepEqual(await places(season), ['1 Ann 25', '2 Bob 18']);
});

test('a name given to an account takes in the rounds that it played as a guest', async () => {
  const season = await startTestSeries(api, 'merit', ['Robert', 'Ann']);
  const bob = await friendOf(season.organiser, 'Bob');
  const round = await season.addRound({ memberIds: [season.members[1].id] });
  await bob.post('/tournaments/join', { joinCode: round.joinCode });
  await season.score(await season.draw(round), ({ name }) => cardsOf({ Ann: 1, Bob: 0 })[name]);
  await season.organiser.post(`/tournaments/${round.id}/finish`);
  await season.organiser.patch(`${season.url}/members/${season.members[0].id}`, { userId: bob.id });
  assert.deepEqual(await places(season), ['1 Bob 25', '2 Ann 18']);
});

test('a second organiser has no hold on the rounds of a deleted series', async () => {
  const season = await startTestSeries(api, 'merit', ['Ann']);
  const second = await friendOf(season.organiser, 'Second');
  await season.organiser.patch(season.url, { secondOrganiserId: second.id });
  const { id } = await second.post('/tournaments', season.roundOf());
  await season.organiser.delete(season.url);
  await assertRefused(second.send('GET', `/tournaments/${id}`), 404);
});

test("a substitute's name typed over a member's is refused, since their score would be the member's", async () => {
  const season = await startTestSeries(api, 'merit', ['Ann']);
  const { id, entries } = await season.addRound();
  const url = `/tournaments/${id}/entries/${entries[0].id}`;
  await assertRefused(season.organiser.send('PATCH', url, { name: 'Reserve' }), 400);
  assert.equal((await season.organiser.patch(url, { name: 'Ann', declaredIndex: 4 })).index, 4);
});

test('both organisers hear of a claim', async () => {
  const season = await startTestSeries(api, 'merit', ['Ann Lee']);
  const second = await friendOf(season.organiser, 'Second');
  await season.organiser.patch(season.url, { secondOrganiserId: second.id });
  await claim(await season.addRound(), 'Ann Lee', second);
  for (const host of [season.organiser, second]) {
    assert.equal((await host.get('/notifications')).items[0].kind, 'entry_asked');
  }
});

test('changes to the roster reach rounds yet to start, and a roster can be used again', async () => {
  const open = await startTestSeries(api, 'total', [{ name: 'Ann', declaredIndex: 10 }, 'Bob']);
  const { organiser, url, members } = open;
  const rounds = [await open.play(cardsOf({ Ann: 1, Bob: 2 })), await open.addRound()];
  await organiser.patch(`${url}/members/${members[0].id}`, { name: 'Anne', declaredIndex: 8 });
  await organiser.delete(`${url}/members/${members[1].id}`);
  await organiser.post(`${url}/members`, { players: [{ name: 'Cat' }] });
  const fieldOf = async ({ id }) =>
    columns((await organiser.get(`/tournaments/${id}`)).entries, 'name', 'index').flat();
  assert.deepEqual(await fieldOf(rounds[0]), ['Anne', 10, 'Bob', null]);
  assert.deepEqual(await fieldOf(rounds[1]), ['Anne', 8, 'Cat', null]);

  const next = { name: 'Next year', scoring: 'merit', rosterFrom: open.id };
  assert.deepEqual(columns((await organiser.post('/series', next)).members, 'name', 'declaredIndex').flat(), [
    'Anne',
    8,
    'Cat',
    null,
  ]);
  await assertRefused((await api.golfer('Stranger')).send('POST', '/series', next), 404);
  await organiser.delete(url);
  assert.equal((await organiser.get(`/tournaments/${rounds[0].id}/leaderboard`)).rows[0].toPar, 1);
});

test("a championship keeps an account's index from its first round, unless told otherwise", async () => {
  const open = await startTestSeries(api, 'total', ['Ann']);
  const { organiser, url } = open;
  const setIndex = (index) => api.db.run('update users set handicap_index = $2 where id = $1', [organiser.id, index]);
  const nextIndex = async () => (await open.addRound()).entries[0].index;
  await organiser.patch(`${url}/members/${open.members[0].id}`, { userId: organiser.id });
  await setIndex(12);
  assert.equal(await nextIndex(), 12);
  await setIndex(9);
  assert.equal(await nextIndex(), 12);
  await organiser.patch(url, { options: { fixedIndexes: false } });
  assert.equal(await nextIndex(), 9);
});

test('a second organiser runs every round until unnamed, and inherits the series, which a member can then take over', async () => {
  const open = await startTestSeries(api, 'total', ['Ann Lee']);
  const { organiser, url } = open;
  const first = await open.play({ 'Ann Lee': PARS });
  const second = await friendOf(organiser, 'Sam Second');
  await assertRefused(organiser.send('PATCH', url, { secondOrganiserId: (await api.golfer('Stranger')).id }), 403);
  await organiser.patch(url, { secondOrganiserId: second.id });
  await setHole(second, first.entries[0], 1, PARS[0] + 1);
  const request = open.roundOf({ id: randomUUID() });
  await second.post('/tournaments', request);
  const drawn = await second.post(`/tournaments/${(await second.post('/tournaments', request)).id}/draw`, {
    start: 'shotgun',
    time: '09:00',
  });
  const ann = await claim(drawn, 'Ann Lee', organiser);
  assert.deepEqual(await places(open), ['1 Ann Lee 1']);

  await organiser.patch(url, { secondOrganiserId: null });
  for (const path of [url, `/tournaments/${request.id}`, `/rounds/${drawn.flights[0].id}`])
    await assertRefused(second.send('GET', path), 404);
  await organiser.patch(url, { secondOrganiserId: second.id });
  await organiser.delete('/me');
  assert.equal((await second.get(`/tournaments/${first.id}`)).organiserId, second.id);
  await second.delete('/me');
  await ann.post(`${url}/take-over`);
  assert.equal((await ann.get(`/tournaments/${first.id}`)).organiserId, ann.id);
  assert.equal((await ann.get(`${url}/standings`)).rows[0].total, 1);
});

test("a group's members follow its series, without handicaps, for as long as they belong", async () => {
  const { organiser, url, id } = await startTestSeries(api, 'merit', [{ name: 'Ann', declaredIndex: 10 }]);
  const follower = await friendOf(organiser, 'Flo Follower');
  const group = await organiser.post('/groups', { name: 'Sample Society' });
  const listed = async () => columns((await follower.get(`/series?groupId=${group.id}`)).items, 'id').flat();
  await organiser.patch(url, { groupId: group.id });
  assert.deepEqual(await listed(), []);
  await assertRefused(follower.send('POST', '/series', { name: 'Mine', scoring: 'cup', groupId: group.id }), 404);

  await organiser.put(`/groups/${group.id}/members/${follower.id}`);
  await follower.post(`/groups/${group.id}/join`);
  assert.deepEqual(await listed(), [id]);
  assert.deepEqual(columns((await follower.get(url)).members, 'name', 'declaredIndex'), [['Ann', null]]);
  await organiser.delete(`/groups/${group.id}/members/${follower.id}`);
  await assertRefused(follower.send('GET', `${url}/standings`), 404);
});

test('a series refuses players and rounds past its limits', async () => {
  const season = await startTestSeries(
    api,
    'merit',
    Array.from({ length: MAX_MEMBERS }, (_, at) => `Player ${at}`),
  );
  await assertRefused(
    season.organiser.send('POST', `${season.url}/members`, { players: [{ name: 'Late' }] }),
    409,
    /up to 288/,
  );
  for (let count = 0; count < MAX_ROUNDS; count++) await season.addRound({ memberIds: [] });
  await assertRefused(season.organiser.send('POST', '/tournaments', season.roundOf()), 409, /up to 60/);
});
