import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { plainTee } from '../support/testCourses.js';
import { visit } from '../support/testPasses.js';
import { saveHole } from '../support/testRounds.js';
import { columns, startTestEvent, teamsOf } from '../support/testTournaments.js';

const api = await startApi();
const NEAREST = { game: 'nearestPin', options: { holes: [3] } };

/** A shotgun with a flight to each player or team, starting on holes 1, 2, 3 and so on. */
async function dayWith(sideGames, players = ['Ann', 'Bob', 'Cat'], setup) {
  const day = await startTestEvent(api, players, { sideGames, ...setup });
  const { flights } = await day.organiser.post(`${day.url}/draw`, { start: 'shotgun', time: '09:00', size: 1 });
  const cards = await Promise.all(flights.map(({ id }) => day.organiser.get(`/rounds/${id}/live`)));
  const gameId = day.event.sideGames[0]?.id;
  return {
    ...day,
    cards,
    award: `${day.url}/games/${gameId}/holes/3`,
    claim: (at, distance, marker = day.organiser) =>
      marker.put(`/rounds/${cards[at].id}/games/${gameId}/holes/3`, {
        call: { claim: cards[at].players[0].id, distance },
      }),
    play: (number, ...scores) =>
      Promise.all(scores.map((score, at) => saveHole(day.organiser, cards[at], number, ...[score].flat()))),
    won: async (...fields) =>
      columns((await day.organiser.get(`${day.url}/leaderboard`)).sideGames[0].holes, 'number', 'name', ...fields),
  };
}

test('nearest the pin goes to the best measurement of any flight, claimed by a marker with only a pass', async () => {
  const day = await dayWith([NEAREST]);
  assert.deepEqual(await day.won(), [[3, null]]);
  await day.claim(0, 4);
  await day.claim(1, 1.5, await visit(api, day.organiser, day.url, { role: 'score', flightId: day.cards[1].id }));
  await day.claim(2, 2);
  assert.deepEqual(await day.won('distance'), [[3, 'Bob', 1.5]]);
  assert.equal((await day.organiser.post(`${day.url}/finish`)).sideGames[0].holes[0].name, 'Bob');
});

test('unmeasured, it goes to the last flight to reach the hole, whichever phone finds signal first', async () => {
  const day = await dayWith([NEAREST]);
  for (const flight of [0, 2, 1]) await day.claim(flight);
  assert.deepEqual(await day.won(), [[3, 'Ann']]);
  await day.organiser.patch(`${day.url}/entries/${day.entries[0].id}`, { status: 'disqualified' });
  assert.deepEqual(await day.won(), [[3, 'Bob']]);
});

test('the organiser’s word overrules the claims until it is taken back', async () => {
  const day = await dayWith([NEAREST]);
  await day.claim(0, 1);
  await day.organiser.put(day.award, { entryId: day.entries[2].id, distance: 3 });
  assert.deepEqual(await day.won('distance', 'awarded'), [[3, 'Cat', 3, true]]);
  await day.organiser.put(day.award, { entryId: null });
  assert.deepEqual(await day.won(), [[3, null]]);
  await day.organiser.delete(day.award);
  assert.deepEqual(await day.won('awarded'), [[3, 'Ann', false]]);
  await assertRefused(day.organiser.send('PUT', day.award.replace(/3$/, '4'), { entryId: null }), 404);
});

test('a claim outlasts its player’s move and the game’s being switched off, and a flight cannot drop the game', async () => {
  const day = await dayWith([NEAREST]);
  await day.claim(0, 1);
  await day.organiser.post(`${day.url}/entries/${day.entries[0].id}/swap`, { entryId: day.entries[1].id });
  await assertRefused(
    day.organiser.send('DELETE', `/rounds/${day.cards[0].id}/games/${day.event.sideGames[0].id}`),
    403,
  );
  const gamesOnCard = async () => (await day.organiser.get(`/rounds/${day.cards[2].id}/live`)).games.length;
  await day.play(1, 4);
  await day.organiser.patch(day.url, { sideGames: [] });
  assert.equal(await gamesOnCard(), 1);
  await day.organiser.patch(day.url, { sideGames: [NEAREST] });
  assert.deepEqual([await gamesOnCard(), await day.won()], [2, [[3, 'Ann']]]);
});

test('a claim outlasts its flight, when that joins another', async () => {
  const day = await dayWith([NEAREST]);
  await day.play(3, 3, 3, 3);
  await day.claim(0, 1);
  await day.claim(1, 2);
  await day.claim(2, 3);
  const join = (at, flight) =>
    day.organiser.post(`${day.url}/entries/${day.entries[at].id}/move`, { flightId: day.cards[flight].id });
  await join(0, 1);
  assert.deepEqual(await day.won('distance'), [[3, 'Ann', 1]]);
  await join(2, 1);
  assert.equal((await day.organiser.get(day.url)).flights.length, 1);
  assert.deepEqual(await day.won('distance'), [[3, 'Ann', 1]]);
});

test('a claim made with no signal counts though its player was moved meanwhile', async () => {
  const day = await dayWith([NEAREST]);
  const markerOf = (at) => visit(api, day.organiser, day.url, { role: 'score', flightId: day.cards[at].id });
  const [marker, stranger] = [await markerOf(0), await markerOf(2)];
  await day.play(1, 4, 4);
  await day.organiser.post(`${day.url}/entries/${day.entries[0].id}/swap`, { entryId: day.entries[1].id });
  await day.claim(0, 2, marker);
  await assert.rejects(day.claim(0, 1, stranger));
  assert.deepEqual(await day.won('distance'), [[3, 'Ann', 2]]);
});

test('skins across the field are net off whole handicaps, and ties carry only if the organiser says so', async () => {
  const day = await dayWith(
    [{ game: 'skins' }],
    [
      { name: 'Ann', declaredIndex: 2 },
      { name: 'Bob', declaredIndex: 3 },
    ],
  );
  await day.play(1, 4, 4);
  await day.play(2, { strokes: null, pickedUp: true }, { strokes: null, pickedUp: true });
  await day.play(3, 3, 3);
  await day.play(5, 3, 4);
  assert.deepEqual(await day.won('strokes', 'worth'), [
    [3, 'Bob', 2, 1],
    [5, 'Ann', 3, 1],
  ]);
  await day.organiser.patch(day.url, { sideGames: [{ game: 'skins', options: { gross: true, carry: true } }] });
  assert.deepEqual(await day.won('strokes', 'worth'), [[5, 'Ann', 3, 4]]);
});

test('in a team event a skin is the team’s, so partners do not tie each other', async () => {
  const day = await dayWith([{ game: 'skins' }], teamsOf({ A: [0, 0], B: [0, 0] }), { play: 'betterBall' });
  await day.play(1, [3, 3], [4, 5]);
  assert.deepEqual(await day.won('strokes'), [[1, 'A', 3]]);
});

test('a team that picks up wins no skin with its maximum score', async () => {
  const day = await dayWith([{ game: 'skins', options: { gross: true } }], teamsOf({ A: [0, 0], B: [30, 30] }), {
    format: 'maximumScore',
    play: 'betterBall',
  });
  await day.play(1, Array(2).fill({ strokes: null, pickedUp: true }), [7, 8]);
  assert.deepEqual(await day.won('strokes'), [[1, 'B', 7]]);
});

test('a side game that the event cannot play is refused, or says why it has no result', async () => {
  const teeSets = [plainTee({ holes: plainTee().holes.map((hole) => ({ ...hole, strokeIndex: null })) })];
  const bare = await startTestEvent(api, [], { teeSets, format: 'stroke', layout: 'back' });
  const add = (terms) => bare.organiser.send('PATCH', bare.url, { sideGames: [terms] });
  await assertRefused(add({ game: 'skins' }), 400, /until the White tee has stroke indexes/);
  await assertRefused(add(NEAREST), 400, /needs a hole of this tournament/);
  await assertRefused(add({ game: 'skins', options: { gross: 3 } }), 400, /true or false/);

  const day = await startTestEvent(api, [], { sideGames: [{ game: 'skins' }] });
  await day.organiser.patch(day.url, { format: 'match' });
  assert.match((await day.organiser.get(`${day.url}/leaderboard`)).sideGames[0].problem, /across matches/);
});

test('the board says how many places each player has moved over their last three holes', async () => {
  const day = await dayWith([], ['Ann', 'Bob', 'Cat'], { format: 'stroke' });
  const [ann, bob, cat] = day.cards;
  for (const [card, strokes] of [
    [ann, [5, 3, 2, 4]],
    [bob, [4, 3, 5, 4]],
    [cat, [2, 6, 5]],
  ]) {
    for (const [at, score] of strokes.entries()) await saveHole(day.organiser, card, card.order[at], score);
  }
  assert.deepEqual(columns(await day.board(), 'name', 'toPar', 'moved'), [
    ['Ann', -2, 1],
    ['Bob', 0, -1],
    ['Cat', 1, 0],
  ]);
});
