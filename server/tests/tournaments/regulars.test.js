import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { plainTee } from '../support/testCourses.js';
import { PARS, saveHole } from '../support/testRounds.js';
import { columns, startTestEvent, teamsOf } from '../support/testTournaments.js';

const api = await startApi();
const inbox = async (golfer) => (await golfer.get('/notifications')).items.map(({ text }) => text);

function again({ event }, changes) {
  const { courseId, teeSetId, format, play } = event;
  return {
    name: 'Sample Vase',
    date: '2026-07-03',
    courseId,
    teeSetId,
    format,
    play,
    playersFrom: event.id,
    ...changes,
  };
}

test('a copy has last time’s players with their handicaps and tees, less those who went or blocked the organiser', async () => {
  const teeSets = [plainTee(), plainTee({ name: 'Red' })];
  const day = await startTestEvent(api, [{ name: 'Ann', declaredIndex: 12.4 }, 'Removed'], { teeSets });
  const { organiser, url, entries } = day;
  const red = day.course.teeSets[1].id;
  await organiser.patch(`${url}/entries/${entries[0].id}`, { teeSetId: red, status: 'withdrawn' });
  await organiser.delete(`${url}/entries/${entries[1].id}`);
  const bob = await day.join('Bob', 7);
  await (await day.join('Blocker')).put(`/blocks/${organiser.id}`);
  await (await day.join('Deleted')).delete('/me');

  const request = again(day, { id: randomUUID() });
  await organiser.post('/tournaments', request);
  const copy = await organiser.post('/tournaments', request);
  assert.deepEqual(columns(copy.entries, 'name', 'userId', 'index', 'teeSetId', 'status'), [
    ['Ann', null, 12.4, red, 'playing'],
    ['Bob', bob.id, 7, null, 'playing'],
  ]);
  assert.deepEqual(await inbox(bob), ['Sample Organiser entered you in Sample Vase']);
  await assertRefused(bob.send('POST', '/tournaments', again(day)), 403);
  await assertRefused((await api.golfer()).send('POST', '/tournaments', again(day)), 404);
});

test('a copy keeps the teams that fit its format', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [1, 2], B: [3, 4, 5] }), { play: 'scramble' });
  const teamsIn = async (changes) =>
    (await day.organiser.post('/tournaments', again(day, changes))).entries.map(({ team }) => team);
  assert.deepEqual(await teamsIn(), ['A', 'A', 'B', 'B', 'B']);
  assert.deepEqual(await teamsIn({ play: 'foursomes' }), ['A', 'A', null, null, null]);
});

test('a copy keeps a pair as it played, with the partner who was replaced waiting for a team', async () => {
  const day = await startTestEvent(api, teamsOf({ A: [1, 2], B: [3, 4] }), { play: 'scramble' });
  for (const at of [0, 2])
    await day.organiser.patch(`${day.url}/entries/${day.entries[at].id}`, { status: 'withdrawn' });
  await day.organiser.post(`${day.url}/entries`, { players: [{ name: 'Reserve', team: 'A' }] });
  const copy = await day.organiser.post('/tournaments', again(day));
  assert.deepEqual([copy.teamSize, ...copy.entries.map(({ team }) => team)], [2, null, 'A', 'B', 'B', 'A']);
});

test('a group’s owner enters its members’ accounts, and another member only friends’, with the rest by name', async () => {
  const [ownersDay, membersDay] = [await startTestEvent(api), await startTestEvent(api)];
  const [owner, member] = [ownersDay.organiser, membersDay.organiser];
  const [ann, bob] = [await api.golfer('Ann'), await ownersDay.join('Bob')];
  const group = await owner.post('/groups', { name: 'Sample Society' });
  const listFor = (day) => day.organiser.send('GET', `${day.url}/groups/${group.id}/players`);
  await assertRefused(listFor(membersDay), 403);
  await owner.patch(`/groups/${group.id}`, { open: true });
  for (const golfer of [member, ann, bob]) await golfer.post(`/groups/${group.id}/join`);
  await bob.delete(`${ownersDay.url}/entries/${bob.entryId}`);
  await befriend(member, bob);

  const players = (await listFor(ownersDay)).body.items;
  assert.deepEqual(new Set(players.map(({ userId }) => userId)), new Set([ann.id, owner.id, member.id]));
  await owner.post(`${ownersDay.url}/entries`, { players });
  assert.deepEqual(await inbox(ann), ['Sample Organiser entered you in Sample Cup']);

  assert.deepEqual(columns((await listFor(membersDay)).body.items.slice(0, 2), 'name', 'userId'), [
    ['Ann', null],
    ['Bob', bob.id],
  ]);
  await assertRefused(member.send('POST', `${membersDay.url}/entries`, { players: [{ userId: ann.id }] }), 403);
});

test('a paper card typed over a player’s scores is one notification', async () => {
  const day = await startTestEvent(api);
  const ann = await day.join('Ann');
  const card = await ann.post('/rounds', day.flightOf([ann]));
  for (const number of [1, 2, 3]) await saveHole(ann, card, number, PARS[number - 1]);
  for (const number of [1, 2, 3]) await saveHole(day.organiser, card, number, { strokes: 7, correction: true });
  assert.deepEqual(await inbox(ann), ['Sample Organiser corrected your card at Sample Links']);
});
