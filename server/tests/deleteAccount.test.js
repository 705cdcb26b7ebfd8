import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from './support/testApi.js';
import { listCourse, plainTee } from './support/testCourses.js';
import { overPar, PARS, playOut, startTestRound } from './support/testRounds.js';

const { db, golfer } = await startApi();

async function tablesHolding(text) {
  const holding = [];
  for (const { name } of await db.all(`select tablename as name from pg_tables where schemaname = 'public'`)) {
    if (await db.one(`select from "${name}" whole where strpos(whole::text, $1) > 0 limit 1`, [text]))
      holding.push(name);
  }
  return holding;
}

test("a deleted account leaves no id, name or email in any table, and others' scores stand", async () => {
  const [leaver, friend, courseId] = [await golfer('Sample Leaver'), await golfer(), await listCourse(db)];
  const { email } = await leaver.get('/me');
  await befriend(leaver, friend);
  await leaver.put(`/courses/${courseId}/review`, { stars: 5, text: 'Lovely.' });
  await leaver.post('/courses', { name: 'Sample Leaver Park', country: 'GB', teeSets: [plainTee()] });
  await startTestRound(leaver, courseId);

  const players = [{ userId: leaver.id }, { userId: friend.id }];
  const shared = await startTestRound(leaver, courseId, { mode: 'fourball', players });
  const { match } = await playOut(leaver, shared, PARS, overPar(3));
  for (const player of [leaver, friend]) await player.post(`/rounds/${shared.id}/submit`);

  const setup = { courseId, teeSetId: shared.teeSetId };
  const event = await friend.post('/tournaments', {
    ...setup,
    name: 'Sample Cup',
    date: '2026-06-01',
    format: 'stroke',
  });
  const { entryId } = await leaver.post('/tournaments/join', { joinCode: event.joinCode });
  const flight = await leaver.post('/rounds', {
    ...setup,
    mode: 'tournament',
    tournamentId: event.id,
    players: [{ entryId }],
  });
  await playOut(leaver, flight, overPar(5));
  assert.deepEqual(await tablesHolding(email), ['users']);

  await leaver.delete('/me');
  for (const trace of [leaver.id, 'Sample Leaver', email]) assert.deepEqual(await tablesHolding(trace), []);
  await assertRefused(leaver.send('GET', '/me'), 401);
  assert.deepEqual((await friend.get(`/rounds/${shared.id}/live`)).match, match);
  assert.equal((await friend.get('/me/handicap')).rounds.length, 1);
  const [row] = (await friend.get(`/tournaments/${event.id}/leaderboard`)).rows;
  assert.deepEqual([row.name, row.position, row.toPar], ['Guest', '1', 5]);
});
