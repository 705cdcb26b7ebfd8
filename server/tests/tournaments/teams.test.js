import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GAMES, GAMES_BY_MODE } from '@golf-community/rules/games/games';
import { teamPlaysFor } from '@golf-community/rules/tournaments/eventFormat';
import { assertRefused, startApi } from '../support/testApi.js';
import { answerClaim } from '../support/testPasses.js';
import { PARS, saveHole } from '../support/testRounds.js';
import { columns, parsBut, startedOnPhone, startTestEvent, teamsOf } from '../support/testTournaments.js';

const api = await startApi();

const SCRAMBLE = { format: 'stroke', play: 'scramble', allowance: undefined };
const DRAW = { start: 'interval', time: '09:00' };

async function score(day, card, ...cards) {
  for (const i of cards[0].keys()) await saveHole(day.organiser, card, i + 1, ...cards.map((strokes) => strokes[i]));
}

async function flightNames({ organiser, url }) {
  const { flights, entries } = await organiser.get(url);
  return flights.map(({ entryIds }) => entryIds.map((id) => entries.find((entry) => entry.id === id).name).join());
}

test('a team level after nine leads one that is +3 after three, and one with no scores is last and unranked', async () => {
  const day = await startTestEvent(api, teamsOf({ Absent: [0, 0], A: [20, 10, 4, 30], B: [10, 20] }), SCRAMBLE);
  await score(day, await day.startFlight([day.entries[2]]), parsBut({ 1: 3 }).slice(0, 3));
  await score(day, await day.startFlight(day.entries.slice(6)), PARS.slice(0, 9));
  const rows = await day.board();
  assert.deepEqual(columns(rows, 'position', 'name', 'toPar', 'thru', 'playingHandicap'), [
    ['1', 'B', 0, 9, 7],
    ['2', 'A', 3, 3, 9],
    [null, 'Absent', null, 0, null],
  ]);
  assert.deepEqual(columns(rows[0].members, 'name').flat(), ['B1', 'B2']);
  assert.deepEqual(columns((await day.organiser.get(`${day.url}/review`)).unfinished, 'name').flat(), [
    'B',
    'A',
    'Absent',
  ]);
});

test('a team keeps its holes and handicap when its marker deletes their account and a partner withdraws', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [20, 10, 30] }), SCRAMBLE);
  const marker = await day.join('Sample Marker', 4);
  await day.organiser.patch(`${day.url}/entries/${marker.entryId}`, { team: 'a' });
  const card = await marker.post('/rounds', startedOnPhone(day, [marker]));
  for (let number = 1; number <= 9; number++) await saveHole(marker, card, number, PARS[number - 1]);
  await marker.delete('/me');
  await day.organiser.patch(`${day.url}/entries/${day.entries[0].id}`, { status: 'withdrawn' });
  await saveHole(day.organiser, card, 10, undefined, undefined, PARS[9] - 1);
  assert.deepEqual(columns(await day.board(), 'position', 'name', 'thru', 'toPar', 'playingHandicap'), [
    ['1', 'A', 10, -1, 9],
  ]);
  const leaving = day.organiser.send('PATCH', `${day.url}/entries/${day.entries[2].id}`, { team: 'B' });
  await assertRefused(leaving, 409, /has scores/);
});

test('a scramble team that is a player short at the start has the handicap of its own size', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [10, 20, 30, 40] }), SCRAMBLE);
  await day.organiser.post(`${day.url}/draw`, DRAW);
  const lastEntry = `${day.url}/entries/${day.entries[3].id}`;
  const handicap = async () => (await day.board())[0].playingHandicap;
  await day.organiser.patch(lastEntry, { status: 'withdrawn' });
  assert.equal(await handicap(), 10);
  await day.organiser.patch(lastEntry, { status: 'playing' });
  assert.equal(await handicap(), 15);

  const reserve = { players: [{ name: 'Reserve', declaredIndex: 0, team: 'A' }] };
  await assertRefused(day.organiser.send('POST', `${day.url}/entries`, reserve), 409, /A would have 5/);
  await day.organiser.patch(lastEntry, { status: 'withdrawn' });
  await day.organiser.post(`${day.url}/entries`, reserve);
  assert.deepEqual([await flightNames(day), await handicap()], [['A1,A2,A3,Reserve'], 8]);
});

test('holes marked with no signal for a partner who never came count for the team', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [0, 20] }), SCRAMBLE);
  const marker = await day.join('Sample Marker', 20);
  await day.organiser.patch(`${day.url}/entries/${marker.entryId}`, { team: 'A' });
  const card = await day.startFlight(day.entries);
  assert.equal(card.players[0].team, 'A');
  await day.organiser.patch(`${day.url}/entries/${day.entries[0].id}`, { status: 'withdrawn' });
  await saveHole(marker, card, 1, PARS[0] - 1);
  assert.deepEqual(columns(await day.board(), 'thru', 'toPar', 'playingHandicap'), [[1, -1, 10]]);
});

test('a partner’s new index does not move a team that has started', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [20] }), SCRAMBLE);
  const partner = await day.join('Sample Partner', 20);
  await day.organiser.patch(`${day.url}/entries/${partner.entryId}`, { team: 'A' });
  await score(day, await day.startFlight(day.entries), [4]);
  await api.db.run('update users set handicap_index = 0 where id = $1', [partner.id]);
  assert.equal((await day.board())[0].playingHandicap, 10);
});

test('one ball has one clash and one correction, and is emptied, whichever partner each was sent for', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [0] }), SCRAMBLE);
  const partner = await day.join('Sample Partner');
  await day.organiser.patch(`${day.url}/entries/${partner.entryId}`, { team: 'A' });
  const card = await day.startFlight(day.entries);
  await saveHole(partner, card, 1, undefined, 4);
  await saveHole(partner, card, 1, { strokes: 5, replaces: [] });
  assert.deepEqual(columns((await day.organiser.get(`${day.url}/review`)).disputes, 'name', 'number'), [['A', 1]]);
  await saveHole(day.organiser, card, 1, { strokes: 6, correction: true });
  const { items } = await day.organiser.get(`${day.url}/corrections`);
  assert.deepEqual(
    items.map(({ from, to }) => [from.strokes, to.strokes]),
    [[4, 6]],
  );
  await saveHole(day.organiser, card, 1, { cleared: true, correction: true });
  assert.equal((await day.organiser.get(day.url)).status, 'open');
});

test('better-ball countback compares the counted holes, and the prizes and export are by team', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [0, 0], B: [0, 18] }), { format: 'stroke', play: 'betterBall' });
  await score(
    day,
    await day.startFlight(day.entries),
    parsBut({ 1: -1 }),
    parsBut({ 18: 2 }),
    parsBut({ 10: -1 }),
    PARS,
  );
  const { prizes, lists } = await day.organiser.post(`${day.url}/finish`);
  assert.deepEqual(columns(prizes, 'place', 'name', 'toPar', 'decidedBy'), [
    [1, 'B', -1, 'last9'],
    [2, 'A', -1, 'last9'],
  ]);
  assert.deepEqual(columns(lists[1].prizes, 'toPar').flat(), [-18, -1]);
  assert.match(
    String(await day.organiser.get(`${day.url}/results.csv`)),
    /1,1,B,"B1, B2",Playing,,18,71,-1,[^,]+,54,-18,1,/,
  );
});

test('a team a player short gains nothing where every ball counts', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [0, 0, 0], B: [0, 0] }), { play: 'aggregate' });
  await saveHole(day.organiser, await day.startFlight([day.entries[0]]), 1, ...Array(3).fill(PARS[0]));
  await saveHole(day.organiser, await day.startFlight([day.entries[3]]), 1, ...Array(2).fill(PARS[0]));
  assert.deepEqual(columns(await day.board(), 'name', 'points', 'toPar'), [
    ['A', 6, 0],
    ['B', 4, 2],
  ]);
});

test('every play of every game that ranks a field puts the better team first', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [10, 10], B: [10, 10] }));
  for (const format of GAMES_BY_MODE.tournament.filter((game) => GAMES[game].field)) {
    for (const play of teamPlaysFor(format)) {
      await day.organiser.patch(day.url, { format, play });
      const card = await day.startFlight(day.entries);
      await saveHole(day.organiser, card, 1, 6, 6, 3, 3);
      assert.equal(columns(await day.board(), 'position', 'name').join(' '), '1,B 2,A', `${format} ${play}`);
      await saveHole(day.organiser, card, 1, ...Array(4).fill({ cleared: true }));
    }
  }
});

test('a size and an allowance that nobody chose follow the teams, and options are checked and then fixed', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [20, 20, 20, 20] }), {
    play: 'betterBall',
    options: { count: 1 },
    allowance: undefined,
  });
  const change = (changes) => day.organiser.send('PATCH', day.url, changes);
  assert.deepEqual(
    columns([day.event, await day.organiser.get(day.url)], 'teamSize', 'allowance').flat(),
    [2, 85, 4, 75],
  );
  await assertRefused(change({ options: { ambrose: true } }), 400, /no option/);
  await assertRefused(change({ play: 'foursomes', teamSize: 3 }), 400, /not played 3 a side/);
  await assertRefused(change({ format: 'quota', play: 'scramble' }), 400, /a ball for each/);
  const card = await day.startFlight(day.entries);
  await change({ options: { count: 3 } });
  await saveHole(day.organiser, card, 1, 4, 4, 4, 4);
  const { options, allowance } = await day.organiser.get(`/rounds/${card.id}/live`);
  assert.deepEqual([options.count, allowance], [3, 100]);
  await assertRefused(change({ options: { count: 2 } }), 409, /fixed/);
  assert.equal((await change({ name: 'Renamed', allowance: null, teamSize: null })).body.allowance, 100);
});

test('teams are drawn to balance, changed by hand, and stay together through the draw, a swap and a move', async () => {
  const players = [1, 2, 3, 4, 5, 6].map((number) => ({ name: `P${number}`, declaredIndex: 4 * number }));
  const day = await startTestEvent(api, players, { play: 'greensomes' });
  const post = (path, body) => day.organiser.send('POST', `${day.url}/${path}`, body);
  const [p1, p2, p3, p4] = day.entries.map(({ id }) => id);
  await assertRefused(post('draw', DRAW), 409, /team for 6 more players/);
  await post('teams/draw', {});
  await post('draw', DRAW);
  assert.deepEqual(await flightNames(day), ['P1,P6', 'P2,P5,P3,P4']);
  await post(`entries/${p1}/swap`, { entryId: p2 });
  assert.deepEqual(await flightNames(day), ['P2,P5', 'P1,P6,P3,P4']);

  const { flights, entries } = await day.organiser.get(day.url);
  await assertRefused(post(`entries/${p2}/move`, { flightId: flights[1].id }), 409, /up to 4/);
  await assertRefused(post('teams', { name: entries[1].team, entryIds: [p1] }), 409, /Another team/);
  await post('teams', { name: 'Eagles', was: entries[1].team, entryIds: [p2, p3] });
  assert.deepEqual(await flightNames(day), ['P2,P3', 'P1,P6,P4']);
  await post(`entries/${p4}/move`, { flightId: flights[0].id });
  await day.organiser.delete(`${day.url}/flights/${flights[1].id}`);
  assert.deepEqual(await flightNames(day), ['P2,P3,P4']);
});

test('a golfer who takes a listed name takes its place in the team', async () => {
  const day = await startTestEvent(api, [{ name: 'Ann Lee', team: 'A' }, ...teamsOf({ A: [0] })], SCRAMBLE);
  await score(day, await day.startFlight(day.entries), [4]);
  const ann = await day.join('Ann Lee');
  await ann.post(`${day.url}/entries/${day.entries[0].id}/claim`);
  await answerClaim(day.organiser, day.url, 'approve');
  const [row, ...others] = await day.board();
  assert.deepEqual([row.name, row.thru, row.members[0].userId, others], ['A', 1, ann.id, []]);
});
