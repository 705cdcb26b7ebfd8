import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { startApi } from '../support/testApi.js';
import { PARS, saveHole } from '../support/testRounds.js';
import { startTestEvent } from '../support/testTournaments.js';

const skip = !process.env.TEST_DATABASE_URL;

test('outboxes that cross after swaps all arrive, with no deadlock on PostgreSQL', { skip }, async (t) => {
  const day = await startTestEvent(await startApi());
  const players = [];
  for (let count = 0; count < 12; count++) players.push(await day.join(`Sample Golfer ${count}`, 10));
  const { flights } = await day.organiser.post(`${day.url}/draw`, { start: 'shotgun', time: '09:00' });
  const phones = [];
  for (const { id, entryIds } of flights) {
    const marker = players.find(({ entryId }) => entryId === entryIds[0]);
    const card = await marker.get(`/rounds/${id}/live`);
    await saveHole(marker, card, 1, 4, 4, 4, 4);
    phones.push({ marker, card });
  }
  const swap = (one, other, seat) =>
    day.organiser.post(`${day.url}/entries/${flights[one].entryIds[seat]}/swap`, {
      entryId: flights[other].entryIds[seat],
    });
  // A transaction is tried again after a deadlock, so only the driver sees one.
  const sent = t.mock.method(pg.Client.prototype, 'query');

  const sendHoles = (numbers) =>
    numbers.flatMap((number) => phones.map(({ marker, card }) => saveHole(marker, card, number, 4, 4, 4, 4)));
  await swap(0, 1, 1);
  await Promise.all(sendHoles([2, 3, 4, 5, 6, 7, 8]));
  await Promise.all([...sendHoles([9, 10]), swap(1, 2, 2), ...sendHoles([11, 12, 13])]);
  await Promise.all([...sendHoles([14, 15]), swap(2, 0, 3), ...sendHoles([16, 17, 18])]);

  const outcomes = await Promise.allSettled(sent.mock.calls.map(({ result }) => result));
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.message ?? []),
    [],
  );
  assert.deepEqual(
    (await day.board()).map(({ thru }) => thru),
    players.map(() => PARS.length),
  );
});
