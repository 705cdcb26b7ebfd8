import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from '../support/testApi.js';
import { visit } from '../support/testPasses.js';
import { PARS, playOut, saveHole } from '../support/testRounds.js';
import { columns, parsBut, startTestEvent } from '../support/testTournaments.js';

const api = await startApi();

test('a finished event has one order: countback decides, and a nine-hole card follows unplaced', async () => {
  const day = await startTestEvent(api, ['Early birdie', 'Late birdie', 'Nine holes'], { format: 'stroke' });
  const cards = [parsBut({ 1: -1 }), parsBut({ 18: -1 }), parsBut({ 1: -1, 2: -1 }).slice(0, 9)];
  await playOut(day.organiser, await day.startFlight(day.entries), ...cards);
  assert.equal((await day.board())[0].name, 'Nine holes');

  const { prizes } = await day.organiser.post(`${day.url}/finish`);
  const csv = String(await day.organiser.get(`${day.url}/results.csv`)).split('\r\n');
  assert.deepEqual(columns(await day.board(), 'position', 'name'), [
    ['1', 'Late birdie'],
    ['2', 'Early birdie'],
    [null, 'Nine holes'],
  ]);
  assert.deepEqual(columns(prizes, 'name'), [['Late birdie'], ['Early birdie']]);
  assert.deepEqual(
    csv.slice(1).map((line) => line.split(',', 3).join()),
    ['1,1,Late birdie', '2,2,Early birdie', ',,Nine holes'],
  );

  await day.organiser.post(`${day.url}/reopen`);
  assert.deepEqual(columns(await day.board(), 'position'), [['1'], ['T2'], ['T2']]);
});

async function annsCard() {
  const day = await startTestEvent(api, [], { format: 'stroke' });
  const [ann, bob] = [await day.join('Ann'), await day.join('Bob')];
  const card = await day.startFlight([ann, bob]);
  async function change(marker, number, strokes) {
    const { holes } = (await marker.get(`/rounds/${card.id}/live`)).players[0];
    return saveHole(marker, card, number, { strokes, replaces: holes[number - 1].writeIds });
  }
  return { day, ann, bob, card, change, review: () => day.organiser.get(`${day.url}/review`) };
}

test("a player's change to the paper card that the organiser typed is held for the final check", async () => {
  const { day, ann, card, change, review } = await annsCard();
  for (const at of PARS.keys()) await saveHole(day.organiser, card, at + 1, { strokes: 5, correction: true });

  assert.deepEqual(await change(ann, 7, 3), { held: [card.players[0].id] });
  assert.equal((await day.board())[0].gross, 90);
  assert.deepEqual(columns((await review()).disputes, 'name', 'number'), [['Ann', 7]]);
  assert.deepEqual((await ann.get(`${day.url}/corrections`)).items, []);
  assert.deepEqual(columns((await ann.get('/notifications')).items, 'kind'), [['paper_card_entered'], ['put_on_card']]);
});

test("the final check lists a player's lowering of their marker's score, until someone else agrees", async () => {
  const { ann, bob, card, change, review } = await annsCard();
  for (const number of [1, 2, 3]) await saveHole(bob, card, number, 6);
  await change(ann, 1, 4);
  await change(ann, 2, 7);
  await change(bob, 3, 5);
  assert.deepEqual(columns((await review()).lowered ?? [], 'name', 'number', 'strokes', 'marked'), [
    ['Ann', 1, 4, { strokes: 6, cleared: false, author: 'Bob' }],
  ]);
  await change(bob, 1, 4);
  assert.deepEqual((await review()).lowered, []);
});

test('the final check lists a hole that a visitor lowered on their own line, even after their link has ended', async () => {
  const day = await startTestEvent(api, ['Ann', 'Bob']);
  const card = await day.startFlight(day.entries);
  const marker = () => visit(api, day.organiser, day.url, { role: 'score', flightId: card.id });
  const [ann, bob] = [await marker(), await marker()];
  await ann.put(`/rounds/${card.id}/marker`, { playerId: card.players[0].id });
  await saveHole(bob, card, 1, 6);
  const [{ writeIds }] = (await ann.get(`/rounds/${card.id}/live`)).players[0].holes;
  await saveHole(ann, card, 1, { strokes: 4, replaces: writeIds });
  await day.organiser.delete(`${day.url}/passes`);
  const { lowered } = await day.organiser.get(`${day.url}/review`);
  assert.deepEqual(columns(lowered, 'name', 'number', 'strokes'), [['Ann', 1, 4]]);
});

test('a hole first entered after the finish stays among the corrections when the event is reopened', async () => {
  const day = await startTestEvent(api, ['Ann']);
  const card = await day.startFlight(day.entries);
  for (const [at, step] of ['finish', 'reopen', 'finish'].entries()) {
    await saveHole(day.organiser, card, at + 1, { strokes: 5, correction: true });
    await day.organiser.post(`${day.url}/${step}`);
  }
  assert.deepEqual(columns((await day.organiser.get(`${day.url}/corrections`)).items, 'number'), [[2]]);
});

test('deleting the round neither hides a lowered hole nor opens the entry to a blocked partner', async () => {
  const { ann, bob, card, change, review } = await annsCard();
  await saveHole(bob, card, 1, 6);
  await change(ann, 1, 4);
  await ann.put(`/blocks/${bob.id}`);
  await ann.delete(`/rounds/${card.id}`);
  assert.deepEqual(columns((await review()).lowered, 'name', 'strokes'), [['Ann', 4]]);
  assert.deepEqual(await change(bob, 1, 12), { held: [card.players[0].id] });
});
