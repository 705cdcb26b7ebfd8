import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { answerClaim, claimsIn, openNewPass } from '../support/testPasses.js';
import { overPar, playOut, saveHole, startTestRound } from '../support/testRounds.js';
import { columns, startTestEvent } from '../support/testTournaments.js';

const api = await startApi();

const RESULT = ['position', 'playingHandicap', 'points', 'gross'];
const newestNote = async (golfer) => (await golfer.get('/notifications')).items[0].text;

async function golferOff(name, clubIndex) {
  const golfer = await api.golfer(name);
  await golfer.patch('/me', { clubIndex });
  return golfer;
}

/** Ann Lee is listed with no handicap, and has played. */
async function playedDay() {
  const day = await startTestEvent(api, ['Ann Lee']);
  const card = await playOut(day.organiser, await day.startFlight(day.entries), overPar(9));
  return { ...day, card, entryUrl: `${day.url}/entries/${day.entries[0].id}` };
}

test('someone with the link claims their name after the finish, and approval changes no handicap or result', async () => {
  const day = await playedDay();
  await day.organiser.post(`${day.url}/finish`);
  const [before, ann] = [await day.board(), await golferOff('Annie L', 20)];
  await assertRefused(ann.send('POST', `${day.entryUrl}/claim`), 404);
  await openNewPass(ann, day.organiser, day.url);
  assert.equal((await ann.post(`${day.entryUrl}/claim`)).userId, null);
  assert.equal(await newestNote(day.organiser), 'Annie L asks for the place of Ann Lee in Sample Cup');

  await answerClaim(day.organiser, day.url, 'approve');
  assert.deepEqual(columns(await day.board(), 'userId', ...RESULT), [[ann.id, ...columns(before, ...RESULT)[0]]]);
  assert.equal(await newestNote(ann), 'Sample Organiser gave you your place in Sample Cup');
  assert.equal((await ann.post(`/rounds/${day.card.id}/submit`)).adjustedGross, 81);
});

test('an entrant who renames themself gets no scores unless the organiser agrees', async () => {
  const day = await playedDay();
  const [before] = await day.board();
  const entrant = await day.join('Max', 28);
  await entrant.patch('/me', { displayName: 'Ann Lee' });
  await entrant.post(`${day.entryUrl}/claim`);
  await answerClaim(day.organiser, day.url, 'decline');
  assert.deepEqual([(await day.board())[0], await claimsIn(entrant, day.url)], [before, []]);
  assert.match(await newestNote(entrant), /turned down your claim/);

  await entrant.post(`${day.entryUrl}/claim`);
  await answerClaim(day.organiser, day.url, 'approve');
  assert.deepEqual(columns(await day.board(), 'userId', ...RESULT), [[entrant.id, ...columns([before], ...RESULT)[0]]]);
});

test("of two claims for one name, each golfer sees only their own, and the organiser's approval ends both", async () => {
  const day = await playedDay();
  const rivals = [await api.golfer('Ann'), await api.golfer('Another Ann')];
  for (const rival of rivals) {
    await openNewPass(rival, day.organiser, day.url);
    await rival.post(`${day.entryUrl}/claim`);
  }
  const [late, ...others] = await claimsIn(rivals[1], day.url);
  assert.deepEqual([late.golfer.id, others], [rivals[1].id, []]);
  await answerClaim(day.organiser, day.url, 'approve');
  assert.deepEqual(await claimsIn(day.organiser, day.url), []);
  await assertRefused(day.organiser.send('POST', `${day.url}/claims/${late.id}/approve`), 409);
});

test('a link lets neither a removed nor a blocked golfer claim a name', async () => {
  const day = await playedDay();
  const [removed, blocked] = [await day.join('Ann'), await api.golfer('Ann')];
  await day.organiser.delete(`${day.url}/entries/${removed.entryId}`);
  await day.organiser.put(`/blocks/${blocked.id}`);
  for (const golfer of [removed, blocked]) {
    await openNewPass(golfer, day.organiser, day.url);
    await assertRefused(golfer.send('POST', `${day.entryUrl}/claim`), 403);
  }
});

test('the organiser unlinks a name: its scores stay, leave the handicap, and it cannot be taken again unasked', async () => {
  const day = await startTestEvent(api, [{ name: 'A. Lee', declaredIndex: 9 }, 'B. Roy']);
  const [annsUrl, bobsUrl] = day.entries.map(({ id }) => `${day.url}/entries/${id}`);
  const ann = await day.join('Ann Lee');
  await ann.post(`${annsUrl}/claim`);
  const card = await playOut(ann, await ann.post('/rounds', day.flightOf([day.entries[0]])), overPar(9));
  await ann.post(`/rounds/${card.id}/submit`);

  await day.organiser.post(`${annsUrl}/unlink`);
  assert.deepEqual(columns(await day.board(), 'name', 'userId', 'points')[0], ['A. Lee', null, 36]);
  assert.deepEqual((await ann.get('/me/handicap')).rounds, []);
  await assertRefused(ann.send('GET', `/rounds/${card.id}`), 404);
  await assertRefused(day.organiser.send('POST', `${annsUrl}/unlink`), 409);

  const bob = await day.join('Bob Roy');
  await bob.post(`${bobsUrl}/claim`);
  await day.organiser.post(`${bobsUrl}/unlink`);
  await bob.post('/tournaments/join', { joinCode: day.event.joinCode });
  assert.equal((await bob.post(`${bobsUrl}/claim`)).userId, null);
});

test('a deleted account leaves no copy of the listed name that it took', async () => {
  const day = await startTestEvent(api, ['Una Vanish']);
  const una = await day.join('Una Vanish');
  await una.post(`${day.url}/entries/${day.entries[0].id}/claim`);
  await una.delete('/me');
  assert.equal(await api.db.run(`select from tournament_entries e where e::text like '%Vanish%'`), 0);
});

test('a claim to a guest’s line outlasts its merging into their other one', async () => {
  const [owner, sam] = [await api.golfer(), await api.golfer()];
  const players = [{ userId: owner.id }, { guestName: 'Sam' }, { guestName: 'Sammy' }];
  const card = await startTestRound(owner, await listCourse(api.db), { players });
  const [url, playerIds] = [`/rounds/${card.id}`, card.players.slice(1).map(({ id }) => id)];
  await openNewPass(sam, owner, url);
  await sam.post(`${url}/players/${playerIds[1]}/claim`);
  await owner.post(`${url}/players/merge`, { playerIds });
  await answerClaim(owner, url, 'approve');
  assert.deepEqual(columns((await sam.get(`${url}/live`)).players, 'userId'), [[owner.id], [sam.id]]);
});

test('a guest claims their line in a casual round, which the owner approves, and the match stands', async () => {
  const [owner, sam] = [await golferOff('Olga', 4), await golferOff('Samuel', 2)];
  const players = [{ userId: owner.id }, { guestName: 'Sam', declaredIndex: 22 }];
  const card = await startTestRound(owner, await listCourse(api.db), { mode: 'fourball', players });
  const url = `/rounds/${card.id}`;
  await saveHole(owner, card, 1, 4, 4);
  const before = await owner.get(`${url}/live`);

  await openNewPass(sam, owner, url);
  await assertRefused(sam.send('POST', `${url}/players/${card.players[0].id}/claim`), 403);
  await sam.post(`${url}/players/${card.players[1].id}/claim`);
  assert.deepEqual((await sam.get('/rounds')).items, []);
  await answerClaim(owner, url, 'approve');

  const after = await sam.get(`${url}/live`);
  assert.deepEqual(columns(after.players, 'name', 'playingHandicap')[1], ['Samuel', before.players[1].playingHandicap]);
  assert.deepEqual([after.match, after.match.leader], [before.match, 'B']);
  assert.deepEqual(columns((await sam.get('/rounds')).items, 'id'), [[card.id]]);
});

test('a claimed line keeps its golfer’s name when they block the owner who named the guest', async () => {
  const [owner, gus] = [await api.golfer(), await api.golfer('Gus Lee')];
  const players = [{ userId: owner.id }, { guestName: 'Gus' }];
  const card = await startTestRound(owner, await listCourse(api.db), { players });
  const url = `/rounds/${card.id}`;
  await openNewPass(gus, owner, url);
  await gus.post(`${url}/players/${card.players[1].id}/claim`);
  await answerClaim(owner, url, 'approve');
  await gus.put(`/blocks/${owner.id}`);
  assert.equal((await gus.get(`${url}/live`)).players[1].name, 'Gus Lee');
});

test('a claim waits no longer once its golfer has another name, so approving it cannot merge two players', async () => {
  const day = await startTestEvent(api, ['Ann Lee', 'Bob Roy']);
  const [annsUrl, bobsUrl] = day.entries.map(({ id }) => `${day.url}/entries/${id}`);
  const ann = await api.golfer('Ann Lee');
  await openNewPass(ann, day.organiser, day.url);
  await ann.post(`${bobsUrl}/claim`);
  const [mistaken] = await claimsIn(day.organiser, day.url);
  await ann.post('/tournaments/join', { joinCode: day.event.joinCode });
  await ann.post(`${annsUrl}/claim`);

  await assertRefused(day.organiser.send('POST', `${day.url}/claims/${mistaken.id}/approve`), 404);
  assert.deepEqual(columns((await ann.get(day.url)).entries, 'name').flat(), ['Ann Lee', 'Bob Roy']);
});
