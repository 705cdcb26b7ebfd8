import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, befriend, startApi } from '../support/testApi.js';
import { listCourse, plainTee } from '../support/testCourses.js';
import { PARS, playOut, saveHole, startTestRound } from '../support/testRounds.js';

const { db, golfer, withToken } = await startApi();
const courseId = await listCourse(db);
const daysAgo = (days) => new Date(Date.now() - days * 24 * 60 * 60 * 1000).toISOString();

/** Ben keeps the card, with Ana first on it. */
async function sharedRound(setup) {
  const [ana, ben] = [await golfer('Ana Sample'), await golfer('Ben')];
  await befriend(ana, ben);
  const card = await startTestRound(ben, courseId, { players: [{ userId: ana.id }, { userId: ben.id }], ...setup });
  const url = `/rounds/${card.id}`;
  return { ana, ben, card, url, anasLine: async () => (await ana.get(`${url}/live`)).players[0] };
}

const block = (blocker, blocked) => blocker.put(`/blocks/${blocked.id}`);
const changesToldTo = async (player) =>
  (await player.get('/notifications')).items.map(({ text }) => text).filter((text) => /change|correct/.test(text));

test('after a block a partner’s scores for the other are held, in play and after it, while their own count', async () => {
  const { ana, ben, card, url } = await sharedRound();
  const grosses = async () => (await ana.get(`${url}/live`)).players.map((player) => player.gross);
  await saveHole(ben, card, 1, 4, 4);
  await block(ana, ben);

  assert.deepEqual(await saveHole(ben, card, 2, 9, 5), { held: [card.players[0].id] });
  assert.deepEqual(await grosses(), [4, 9]);
  await ana.post(`${url}/finish`);
  await saveHole(ben, card, 1, 12, 3);
  assert.deepEqual(await saveHole(ana, card, 2, undefined, 11), { held: [card.players[1].id] });
  assert.deepEqual(await grosses(), [4, 8]);
  assert.deepEqual(await changesToldTo(ana), []);
});

test('nothing that a blocked partner types on a shared card reaches the other, until an unblock', async () => {
  const { ana, ben, card, url } = await sharedRound();
  await ana.post(`${url}/players`, { guestName: 'Her guest' });
  await ben.post(`${url}/players`, { guestName: 'Message as a guest' });
  await block(ana, ben);
  await ben.put(`${url}/tees/${card.teeSetId}`, plainTee({ name: 'Message as a tee' }));
  await ben.patch('/me', { displayName: 'Message as a name' });
  await saveHole(ben, card, 1, 4, 4);

  const answers = [await ana.get(url), await ana.post(`${url}/finish`), await ana.get('/rounds')];
  assert.doesNotMatch(JSON.stringify([...answers, await ana.get(`${url}/live`)]), /Message/);
  assert.equal(answers[0].players[2].name, 'Her guest');
  await ben.delete(url);
  assert.doesNotMatch(JSON.stringify(await ana.get(url)), /Message/);
  await ana.delete(`/blocks/${ben.id}`);
  assert.equal((await ana.get(url)).players[3].name, 'Message as a guest');
});

test('a blocked partner’s own course is out of sight, whatever they rename it, and the round on it stays', async () => {
  const { ana, ben } = await sharedRound();
  const { id } = await ben.post('/courses', { name: 'Back Field', country: 'GB', teeSets: [plainTee()] });
  const card = await startTestRound(ben, id, { players: [{ userId: ana.id }, { userId: ben.id }] });
  await block(ana, ben);
  await ben.patch(`/courses/${id}`, { name: 'Message as a course' });

  await assertRefused(ana.send('GET', `/courses/${id}`), 404);
  assert.equal((await ana.get(`/rounds/${card.id}`)).courseName, 'Back Field');
  await ana.delete(`/blocks/${ben.id}`);
  assert.equal((await ana.get(`/courses/${id}`)).name, 'Message as a course');
});

test('a blocked partner cannot retire, re-tee or finish the other’s line, and a third player learns of no block', async () => {
  const { ana, ben, card, url, anasLine } = await sharedRound();
  const cho = await golfer('Cho');
  await befriend(ben, cho);
  await ben.post(`${url}/players`, { userId: cho.id });
  const [before, chosCard] = [await anasLine(), await cho.get(url)];
  await block(ana, ben);
  assert.deepEqual(await cho.get(url), chosCard);

  await assertRefused(ben.send('PATCH', `${url}/players/${before.id}`, { retired: true }), 403);
  await ben.put(`${url}/tees/${card.teeSetId}`, plainTee({ slope: 55 }));
  await ben.post(`${url}/finish`);
  assert.deepEqual(await anasLine(), before);
});

test('a change to a finished score counts on the day, and its player is told', async () => {
  const { ana, ben, card, anasLine } = await sharedRound();
  await playOut(ben, card, PARS, PARS);
  await saveHole(ben, card, 2, PARS[1]);
  assert.deepEqual(await saveHole(ben, card, 1, PARS[0] + 2), { held: [] });
  assert.equal((await anasLine()).gross, 74);
  assert.deepEqual(await changesToldTo(ana), ['Ben changed your hole 1 at Sample Links']);
});

test('after a day a change to a finished score waits for its player to agree, unless it fills a blank', async () => {
  const { ana, ben, card, url, anasLine } = await sharedRound({ startedAt: daysAgo(100) });
  await playOut(ben, card, [4], [4]);

  assert.deepEqual(await saveHole(ben, card, 1, 6, 3), { held: [card.players[0].id] });
  assert.deepEqual(await saveHole(ben, card, 2, 5), { held: [] });
  await assertRefused(ben.send('PATCH', `${url}/players/${card.players[0].id}`, { declaredIndex: 1 }), 403);
  const { gross, holes, held } = await anasLine();
  assert.equal(gross, 9);
  assert.deepEqual(await changesToldTo(ana), [
    'Ben changed your finished card at Sample Links',
    'Ben asks to change your hole 1 at Sample Links',
  ]);

  await saveHole(ana, card, 1, { strokes: 6, replaces: [...holes[0].writeIds, held[0].writeId] });
  const agreed = await anasLine();
  assert.deepEqual([agreed.gross, agreed.held], [11, []]);
});

test('a start dated ahead does not keep a finished line open', async () => {
  const { ben, card } = await sharedRound();
  await playOut(ben, card, [4], [4]);
  await db.run('update rounds set started_at = $2 where id = $1', [card.id, daysAgo(-100)]);
  await db.run('update round_players set finished_at = finished_at - $2::interval where round_id = $1', [
    card.id,
    '25h',
  ]);
  assert.deepEqual(await saveHole(ben, card, 1, { cleared: true }), { held: [card.players[0].id] });
});

test('no block stops an organiser’s correction, or the notice of it', async () => {
  const [ana, organiser] = [await golfer('Ana'), await golfer('Olive')];
  const { teeSets } = await ana.get(`/courses/${courseId}`);
  const details = { name: 'Medal', courseId, teeSetId: teeSets[0].id, date: daysAgo(1).slice(0, 10), format: 'stroke' };
  const { id: tournamentId, joinCode } = await organiser.post('/tournaments', details);
  const { entryId } = await ana.post('/tournaments/join', { joinCode });
  const card = await startTestRound(ana, courseId, { mode: 'tournament', tournamentId, players: [{ entryId }] });
  await playOut(ana, card, [4]);
  await block(ana, organiser);

  assert.deepEqual(await saveHole(organiser, card, 1, 6), { held: [] });
  assert.deepEqual(await changesToldTo(ana), ['The organiser corrected your hole 1']);
});

test('a deleted golfer’s name and index do not come back from a partner’s phone', async () => {
  const { ana, ben, url } = await sharedRound();
  await ana.delete('/me');
  const copies = [
    { userId: ana.id, name: 'Ana Sample', index: 17.3 },
    { formerUserId: ana.id, guestName: 'Ana Sample', declaredIndex: 17.3 },
  ];
  for (const copy of copies) {
    const started = await startTestRound(ben, courseId, { players: [{ userId: ben.id }, copy] });
    const joined = await ben.post(`${url}/players`, copy);
    assert.doesNotMatch(JSON.stringify([await ben.get(`/rounds/${started.id}`), joined]), /Ana Sample|":17\.3/);
  }
});

test('a match played with no signal keeps its strokes, under no name, when the opponent has since gone', async () => {
  const { ana, ben } = await sharedRound();
  const setup = {
    mode: 'fourball',
    players: [{ userId: ben.id }, { userId: ana.id, name: 'Ana Sample', index: 17.3 }],
  };
  const { playingHandicap } = (await startTestRound(ben, courseId, setup)).players[1];
  await ana.delete('/me');
  const [, line] = (await startTestRound(ben, courseId, setup)).players;
  assert.deepEqual([line.name, line.playingHandicap], ['Guest', playingHandicap]);
});

test('a deleted account’s other phones are told so, and a lapsed session is not', async () => {
  const { ana } = await sharedRound();
  await ana.delete('/me');
  assert.equal((await assertRefused(ana.send('GET', '/me'), 401)).code, 'account_deleted');
  assert.notEqual((await assertRefused(withToken('lapsed').send('GET', '/me'), 401)).code, 'account_deleted');
});

test('a guest added after the finish moves nobody’s strokes', async () => {
  const { ana, ben, card, url, anasLine } = await sharedRound({ mode: 'fourball' });
  await ana.patch(`${url}/players/${card.players[0].id}`, { declaredIndex: 10 });
  await playOut(ben, card, PARS, PARS);
  const { match } = await ana.get(`${url}/live`);
  const after = await ben.post(`${url}/players`, { guestName: 'Ringer', declaredIndex: -5, side: 'B' });
  assert.deepEqual([(await anasLine()).playingHandicap, after.match], [10, match]);
});
