import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { holesFrom, teeOff } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';
import { tapHole } from './support/scoring.js';

const { server, openPhone } = await startJourneys();

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const buttonWith = (page, text) => page.getByRole('button', { name: text }).first();

async function twoFriends() {
  const [ana, ben] = await Promise.all([server.makeGolfer('Ana Lind'), server.makeGolfer('Ben Okafor')]);
  await server.makeFriends(ana, ben);
  return [ana, ben];
}

async function playedRound(golfer, setup, overPar) {
  const round = await teeOff(golfer, setup);
  await round.score(holesFrom(1, 18), overPar);
  await golfer.post(`/rounds/${round.id}/finish`);
  return round;
}

test('acceptance check 7: differentials of 18.2, 20.5 and 22.0 give an index of 18.2 on the third submit', async () => {
  const ana = await server.makeGolfer('Ana Lind');
  const holes = holesFrom(1, 18).map((number) => ({ number, par: 4, strokeIndex: number }));
  // Ninety strokes at slope 113 leave just the gap to each rating.
  const teeSets = [71.8, 69.5, 68].map((courseRating) => ({
    name: `${courseRating}`,
    courseRating,
    slope: 113,
    holes,
  }));
  const course = await ana.post('/courses', { name: 'Sample Heath', country: 'GB', teeSets });
  const rounds = [];
  for (const tee of course.teeSets) {
    const round = await ana.post('/rounds', {
      courseId: course.id,
      teeSetId: tee.id,
      mode: 'individual',
      players: [{ userId: ana.id }],
    });
    const scores = [{ playerId: round.players[0].id, strokes: 5 }];
    for (const { number } of holes) await ana.put(`/rounds/${round.id}/holes/${number}`, { scores });
    rounds.push(await ana.post(`/rounds/${round.id}/finish`));
  }
  for (const { id } of rounds.slice(0, 2)) await ana.post(`/rounds/${id}/submit`);

  const page = await openPhone({ golfer: ana, path: 'score' });
  await button(page, 'HCP: no handicap index yet').waitFor();
  await buttonWith(page, /Finished/).click();
  await button(page, 'Submit for handicap').click();
  await see(page, 'Your index is 18.2');
  await snap(page, 'rounds-submitted');
  await button(page, 'Back').click();
  await button(page, 'HCP 18.2: your handicap index').waitFor();
  await snap(page, 'rounds-home');

  const record = await ana.get('/me/handicap');
  assert.deepEqual(record.rounds.map((round) => round.differential).sort(), [18.2, 20.5, 22]);
});

test('acceptance check 8: a friend who is watching sees hole 5 within 10 seconds, and is told when cut off', async () => {
  const [ana, ben] = await twoFriends();
  const round = await teeOff(ana, { players: [ana, 'Cho Park'] });
  await round.score(holesFrom(1, 4), [1, 0]);
  const [playing, watching] = await Promise.all([
    openPhone({ golfer: ana, path: round.path }),
    openPhone({ golfer: ben, path: 'score' }),
  ]);
  await see(watching, 'Start your first round');
  await see(watching, 'thru 4');
  await snap(watching, 'rounds-first');
  await buttonWith(watching, /Ana Lind and Cho Park/).click();
  await watching.getByRole('img', { name: 'Ana Lind, hole 5: no score' }).waitFor();

  const par = round.parOf(5);
  await tapHole(playing, 5, { 'Ana Lind': par - 1, 'Cho Park': par });
  await watching.getByRole('img', { name: `Ana Lind, hole 5: ${par - 1}, birdie` }).waitFor({ timeout: 10_000 });
  await snap(watching, 'rounds-live');

  await button(watching, 'Compare').click();
  await watching.getByRole('group', { name: `Hole 5: ${par - 1} against ${par}` }).waitFor();
  await snap(watching, 'rounds-compare');
  await button(watching, 'Back').click();
  await watching.context().setOffline(true);
  await see(watching, /Not updating. These are the scores as of \d\d:\d\d/);
});

test('acceptance check 11: sharing with a friend tagged makes an image, and the friend is told and can open it', async () => {
  const [ana, ben] = await twoFriends();
  const round = await playedRound(ana, { visibility: 'private' }, [1]);
  const sharing = await openPhone({ golfer: ana, path: `rounds/${round.id}` });
  await button(sharing, 'Share').click();
  await buttonWith(sharing, /Tag friends/).click();
  await sharing.getByRole('checkbox', { name: 'Ben Okafor' }).click();
  await button(sharing, 'Done').click();
  const [download] = await Promise.all([sharing.waitForEvent('download'), button(sharing, 'Share and tag 1').click()]);
  await snap(sharing, 'rounds-share');

  const png = await readFile(await download.path());
  assert.equal(png.toString('latin1', 1, 4), 'PNG');
  assert.ok(png.readUInt32BE(16) >= 358 && png.readUInt32BE(20) > 400, 'The image is the whole poster');
  await download.saveAs(new URL('screenshots/rounds-image.png', import.meta.url).pathname);

  const tagged = await openPhone({ golfer: ben, path: 'score' });
  await buttonWith(tagged, /^Inbox, \d unread/).click();
  await see(tagged, 'Ana Lind tagged you in a round at Gannet Point');
  await snap(tagged, 'rounds-inbox');
  await buttonWith(tagged, /tagged you/).click();
  await see(tagged, 'Ana’s stats');
});

test('last week’s four-ball starts again in two taps, with the same sides and strokes', async () => {
  const [ana, ben] = await twoFriends();
  const guests = [
    { guestName: 'Cho Park', declaredIndex: 24, side: 'A' },
    { guestName: 'Dev Rao', declaredIndex: -1.6, side: 'B' },
  ];
  const startedAt = new Date(Date.now() - 7 * 24 * 60 * 60 * 1000).toISOString();
  const players = [{ userId: ana.id, declaredIndex: 12.4, side: 'A' }, { userId: ben.id, side: 'B' }, ...guests];
  const lastWeek = await playedRound(ana, { mode: 'fourball', players, startedAt, startHole: 10 }, [1, 1, 2, 0]);

  const page = await openPhone({ golfer: ana, path: 'score' });
  await buttonWith(page, /Play again/).click();
  await see(page, 'Side B');
  await snap(page, 'rounds-repeat');
  const started = page.waitForResponse(
    (response) => response.url().endsWith('/rounds') && response.request().method() === 'POST',
  );
  await button(page, 'Start round').click();
  await page.getByRole('heading', { name: 'Hole 10' }).waitFor();

  const setupOf = ({ mode, game, players: lines }) => [
    [mode, game],
    lines.map(({ name, side, playingHandicap, tee }) => [name, side, playingHandicap, tee.id]),
  ];
  assert.deepEqual(setupOf(await (await started).json()), setupOf(lastWeek));
});

test('a round is set up, played, finished and submitted with no signal, and arrives once after a restart', async () => {
  const [ana, ben] = await twoFriends();
  const { courseId, parOf } = await playedRound(ana);
  const page = await openPhone({ golfer: ana, path: 'score', viewport: { width: 320, height: 640 } });
  await buttonWith(page, /Play again/).waitFor();
  await page.waitForFunction(
    (wanted) => wanted.every((text) => localStorage.getItem('first-tee')?.includes(text)),
    [`"${courseId}"]`, ben.id],
  );
  await page.addInitScript(() => localStorage.removeItem('browsing-cache'));

  // The app's own files still load, as they do on a phone.
  const isApi = (url) => !url.pathname.startsWith('/app');
  await page.route(isApi, (request) => request.abort());
  await page.reload();
  await button(page, 'New round').click();
  await radio(page, 'Stableford').click();
  await snap(page, 'rounds-new-narrow');
  await button(page, 'Add players').click();
  await page.getByRole('checkbox', { name: 'Ben Okafor' }).click();
  await button(page, 'Add to the card').click();
  await buttonWith(page, /Ana Lind No handicap/).click();
  await field(page, 'Handicap index').fill('12,4');
  await see(page, 'At 95% allowance');
  await snap(page, 'rounds-working-narrow');
  await button(page, 'Done').click();
  await button(page, 'Start round').click();

  for (const number of holesFrom(1, 18)) {
    await tapHole(page, number, { 'Ana Lind': parOf(number) + 1, 'Ben Okafor': parOf(number) });
    if (number === 9) await see(page, 'Hole 10').then(() => page.reload());
  }
  await button(page, 'Finish round').click();
  await button(page, 'Submit for handicap').click();
  await see(page, 'It will be submitted');
  await page.reload();
  await see(page, 'It will be submitted');
  await snap(page, 'rounds-queued-narrow');
  assert.equal((await ben.get('/rounds')).items.length, 0);

  await page.unrouteAll();
  await see(page, 'Submitted for handicap');
  const statuses = async (golfer) => (await golfer.get('/rounds')).items.map((round) => round.status);
  assert.deepEqual(await statuses(ana), ['submitted', 'completed']);
  assert.deepEqual(await statuses(ben), ['completed']);
});

test('the second half of a double tap does not press the button that has taken the first one’s place', async () => {
  const ana = await server.makeGolfer('Ana Lind');
  const round = await teeOff(ana);
  await round.score(holesFrom(1, 18));
  const page = await openPhone({ golfer: ana, path: round.path });
  const { x, y, width, height } = await button(page, 'Finish round').boundingBox();
  await button(page, 'Finish round').tap();
  await button(page, 'Submit for handicap').waitFor();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await button(page, 'Submit for handicap').click();
  await see(page, 'Submitted for handicap');
});

test('the Score tab’s shortcuts do not move as the history arrives', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer('Ana Lind'), path: 'courses' });
  await page.route(
    (url) => url.pathname === '/rounds',
    (request) => setTimeout(() => request.continue().catch(() => {}), 1000),
  );
  await page.evaluate(() => ['browsing-cache', 'first-tee'].forEach((name) => localStorage.removeItem(name)));
  await page.goto(`${server.origin}/app/score`);
  const firstSeen = await buttonWith(page, 'Tournaments').boundingBox();
  await see(page, 'Start your first round');
  assert.deepEqual(await buttonWith(page, 'Tournaments').boundingBox(), firstSeen);
});
