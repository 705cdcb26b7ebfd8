import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { saveHole } from '../support/testRounds.js';
import { columns, startTestEvent, teamsOf } from '../support/testTournaments.js';

const api = await startApi();

async function drawnMatches(players, setup) {
  const day = await startTestEvent(api, players, { format: 'match', allowance: undefined, ...setup });
  const { flights } = await day.organiser.post(`${day.url}/draw`, { start: 'interval', time: '09:00' });
  const cards = await Promise.all(flights.map(({ id }) => day.organiser.get(`/rounds/${id}/live`)));
  return { ...day, cards, read: () => day.organiser.get(`${day.url}/leaderboard`) };
}

test('a greensomes match that is won is 1–0, and one in play counts only in the projection', async () => {
  const day = await drawnMatches(teamsOf({ Red: [0, 0, 0, 0, 0], Blue: [0, 0, 0, 0] }), { play: 'greensomes' });
  for (let number = 1; number <= 10; number++) await saveHole(day.organiser, day.cards[0], number, 3, undefined, 4);
  await saveHole(day.organiser, day.cards[1], 1, 5, undefined, 4);
  const { rows, matches } = await day.read();
  assert.deepEqual(columns(rows, 'position', 'name', 'points', 'projected'), [
    ['1', 'Red', 1, 1],
    ['2', 'Blue', 0, 1],
  ]);
  assert.deepEqual(columns(matches, 'status', 'leader', 'up', 'result'), [
    ['finished', 'A', 10, '10&8'],
    ['live', 'B', 1, null],
  ]);
  const { unfinished } = await day.organiser.get(`${day.url}/review`);
  assert.deepEqual(columns(unfinished, 'name'), [['Red3 & Red4 v Blue3 & Blue4']]);
  assert.match(
    String(await day.organiser.get(`${day.url}/results.csv`)),
    /1,Red,Red1 & Red2,1,Blue,Blue1 & Blue2,0,Red1 & Red2,10&8/,
  );
  const { prizes } = await day.organiser.post(`${day.url}/finish`);
  assert.deepEqual(columns(prizes, 'place', 'points', 'shared').flat(), [1, 1, true, 1, 1, true]);
});

test('a withdrawal is a walkover, which the organiser can halve, give the other way and take back', async () => {
  const day = await drawnMatches(teamsOf({ Red: [0], Blue: [0] }));
  const walkover = `${day.url}/flights/${day.cards[0].id}/walkover`;
  async function outcome() {
    const [{ result, sides }] = (await day.read()).matches;
    return [result, ...sides.map(({ points }) => points)];
  }
  assert.deepEqual(await outcome(), [null, 0, 0]);
  await day.organiser.patch(`${day.url}/entries/${day.entries[0].id}`, { status: 'withdrawn' });
  assert.deepEqual(await outcome(), ['Walkover', 0, 1]);
  await day.organiser.put(walkover, { winner: null });
  assert.deepEqual(await outcome(), ['Halved', 0.5, 0.5]);
  await day.organiser.put(walkover, { winner: 'A' });
  assert.deepEqual(await outcome(), ['Walkover', 1, 0]);
  await day.organiser.delete(walkover);
  assert.deepEqual(await outcome(), ['Walkover', 0, 1]);
});

test('a flight is two teams’ sides, at the allowance for its number, and is called off if one goes before play', async () => {
  const day = await startTestEvent(api, teamsOf({ Red: [0, 0, 0], Blue: [20, 20, 20] }), {
    format: 'match',
    allowance: undefined,
  });
  const [red1, red2, red3, blue1, blue2, blue3] = day.entries;
  await assertRefused(day.organiser.send('POST', '/rounds', day.flightOf([red1, red2])), 400, /two sides/);
  const singles = await day.startFlight([blue1, red1]);
  const fourBall = await day.startFlight([red2, blue2, red3, blue3]);
  assert.deepEqual(columns(singles.players, 'name', 'side', 'playingHandicap').flat(), [
    'Red1',
    'A',
    0,
    'Blue1',
    'B',
    20,
  ]);
  assert.equal(columns(fourBall.players, 'side', 'playingHandicap').join(' '), 'A,0 A,0 B,18 B,18');

  await saveHole(day.organiser, fourBall, 1, 4, 4, 4, 4);
  await assertRefused(
    day.organiser.send('POST', `${day.url}/entries/${red1.id}/swap`, { entryId: red2.id }),
    409,
    /has scores/,
  );
  await assertRefused(day.organiser.send('DELETE', `${day.url}/flights/${fourBall.id}`), 409, /with scores/);
  await day.organiser.patch(`${day.url}/entries/${red1.id}`, { team: 'Blue' });
  assert.deepEqual(columns((await day.organiser.get(day.url)).flights, 'id'), [[fourBall.id]]);
});

test('players with no team are drawn into singles', async () => {
  const { matches } = await (await drawnMatches(['Ann', 'Bob', 'Cat', 'Dee', 'Eve'])).read();
  assert.deepEqual(
    matches.map(({ sides }) => sides.map(({ name }) => name).join()),
    ['Ann,Bob', 'Cat,Dee'],
  );
});

test('a match that was awarded stays won when its winner takes a listed name', async () => {
  const day = await startTestEvent(api, ['Bob', 'A. Lee'], { format: 'match' });
  const ann = await day.join('Ann Lee');
  const card = await day.startFlight([day.entries[0], ann]);
  const { side } = card.players.find(({ userId }) => userId === ann.id);
  await day.organiser.put(`${day.url}/flights/${card.id}/walkover`, { winner: side });
  await ann.post(`${day.url}/entries/${day.entries[1].id}/claim`);
  const { matches } = await ann.get(`${day.url}/leaderboard`);
  assert.deepEqual(columns(matches, 'result', 'leader'), [['Walkover', side]]);
});

test('a match that was awarded to a pair stays won whichever partner leaves it', async () => {
  for (const leaver of [0, 1]) {
    const day = await drawnMatches(teamsOf({ Red: [0, 0], Blue: [0, 0] }), { play: 'greensomes' });
    await day.organiser.put(`${day.url}/flights/${day.cards[0].id}/walkover`, { winner: 'A' });
    await day.organiser.delete(`${day.url}/entries/${day.entries[leaver].id}`);
    assert.deepEqual(columns((await day.read()).matches, 'result', 'leader'), [['Walkover', 'A']]);
  }
});

test('a match that was halved or awarded is to be played again once a player is swapped into it', async () => {
  const day = await drawnMatches(teamsOf({ Red: [0, 0, 0], Blue: [0, 0, 0] }));
  const award = ({ id }, winner) => day.organiser.put(`${day.url}/flights/${id}/walkover`, { winner });
  await award(day.cards[2], null);
  for (const winner of [null, 'A', 'B']) {
    await award(day.cards[0], winner);
    const [first, second] = (await day.read()).matches.map(({ sides }) => sides[0].entryIds[0]);
    for (const swap of ['away', 'back']) {
      await day.organiser.post(`${day.url}/entries/${first}/swap`, { entryId: second });
      const results = columns((await day.read()).matches, 'result').flat();
      assert.deepEqual(results, [null, null, 'Halved'], `given to ${winner}, swapped ${swap}: ${results}`);
    }
  }
});
