import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DatabaseUnavailable } from '../../src/db/pool.js';
import { finishInterruptedDraws } from '../../src/features/tournaments/drawing.js';
import { assertRefused, startApi } from '../support/testApi.js';
import { startTestEvent } from '../support/testTournaments.js';

const api = await startApi({ LOG_LEVEL: 'silent' });
const { app, db } = api;
const names = Array.from({ length: 24 }, (_, at) => `Sample Golfer ${at}`);
const shotgunAt = (time) => ({ start: 'shotgun', time });

/** Runs `interruption` before the third transaction from now. */
function afterTwoSteps(t, interruption) {
  const { transaction } = db;
  const interrupted = (work) => interruption().then(() => transaction(work));
  t.mock.method(db, 'transaction').mock.mockImplementationOnce(interrupted, 2);
}
const outage = () => Promise.reject(new DatabaseUnavailable(new Error('Stopped')));

const flightsOf = async ({ organiser, url }) =>
  (await organiser.get(url)).flights.map(({ time, entryIds }) => `${entryIds.length} at ${time}`);

test('a draw that was cut short is completed at the next start', async (t) => {
  const day = await startTestEvent(api, names);
  await day.organiser.post(`${day.url}/draw`, shotgunAt('08:00'));
  afterTwoSteps(t, outage);
  await assertRefused(day.organiser.send('POST', `${day.url}/draw`, shotgunAt('09:00')), 503);

  await finishInterruptedDraws(app);
  assert.deepEqual(await flightsOf(day), Array(6).fill('4 at 09:00'));
});

test('the rest of a draw moves nobody who has teed off or been moved since', async (t) => {
  const day = await startTestEvent(api, names);
  const { organiser, url } = day;
  const draw = (time) => organiser.send('POST', `${url}/draw`, { start: 'interval', time, order: 'listed' });
  const { entries } = (await draw('08:00')).body;
  afterTwoSteps(t, outage);
  await assertRefused(draw('10:00'), 503);

  const [moved, starter] = [entries[12], entries.at(-1)];
  await organiser.put(`/rounds/${starter.roundId}/holes/1`, { scores: [{ playerId: starter.playerId, strokes: 4 }] });
  await organiser.post(`${url}/entries/${moved.id}/move`, { time: '14:00', startHole: 1 });
  await finishInterruptedDraws(app);
  const { flights } = await organiser.get(url);
  assert.equal(flights.find(({ id }) => id === starter.roundId).entryIds.length, 4);
  assert.deepEqual(flights.find(({ time }) => time === '14:00').entryIds, [moved.id]);
});

test('a copy that was cut short is not listed, and sending it again makes it whole', async (t) => {
  const { organiser, event } = await startTestEvent(api, names);
  const { name, courseId, teeSetId, date, format } = event;
  const copy = { id: crypto.randomUUID(), name, courseId, teeSetId, date, format, playersFrom: event.id };
  const listed = async () => (await organiser.get('/tournaments')).items.map(({ entryCount }) => entryCount);
  afterTwoSteps(t, outage);
  await assertRefused(organiser.send('POST', '/tournaments', copy), 503);
  assert.deepEqual(await listed(), [24]);

  const { entries } = await organiser.post('/tournaments', copy);
  assert.deepEqual([entries.map((entry) => entry.name), await listed()], [names, [24, 24]]);
});

test('of two draws at once, one stands whole', async () => {
  const day = await startTestEvent(api, names);
  await Promise.all(['08:00', '09:00'].map((time) => day.organiser.post(`${day.url}/draw`, shotgunAt(time))));
  const flights = await flightsOf(day);
  assert.deepEqual(flights, Array(6).fill(flights[0]));
});

test('finishing that was cut short leaves the event open, and finishing again does the rest', async (t) => {
  const day = await startTestEvent(api, names);
  await day.organiser.post(`${day.url}/draw`, shotgunAt('08:00'));
  const unfinished = () =>
    db.run('select from round_players where entry_id = any($1) and not finished', [day.entries.map(({ id }) => id)]);
  afterTwoSteps(t, outage);
  await assertRefused(day.organiser.send('POST', `${day.url}/finish`), 503);
  assert.deepEqual([(await day.organiser.get(day.url)).status, await unfinished()], ['open', 16]);

  await day.organiser.post(`${day.url}/finish`);
  assert.deepEqual([(await day.organiser.get(day.url)).status, await unfinished()], ['finished', 0]);
});
