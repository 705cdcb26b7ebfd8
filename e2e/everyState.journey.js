import assert from 'node:assert/strict';
import { test } from 'node:test';
import { see, startJourneys } from './support/journey.js';
import { DEMO, demoGolfer, tourOf, visit } from './support/tour.js';

// These open on what the phone already has. Every other screen must say why it has nothing to show.
const NEED_NO_ANSWER = [
  'Pass',
  'Profile',
  'EditProfile',
  'ChangePassword',
  'EmailAddress',
  'ProveAndDelete',
  'Compose',
  'NewGroup',
  'AddCourse',
  'ImportRounds',
  'NewRound',
  'Unsent',
  'JoinTournament',
  'NewTournament',
  'PlayerList',
  'NewSeries',
  'RosterList',
];

const { server, openPhone } = await startJourneys({}, DEMO);
const golfer = await demoGolfer(server);
const stops = await tourOf(golfer);
const fetchingStops = stops.filter(([name]) => !NEED_NO_ANSWER.includes(name));

/** Opens each screen with nothing cached and the API behaving as `answer` does, and names those that lack `sign`. */
async function screensWithout(sign, answer, among) {
  const page = await openPhone({ golfer, path: 'unsent' });
  await page.route((url) => !url.pathname.startsWith('/app'), answer);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (!key.startsWith('session-')) localStorage.removeItem(key);
  });
  await page.reload();
  await see(page, 'Everything is sent');

  const lacking = [];
  for (const [name, path] of among) {
    await visit(page, path, { impatient: true });
    const shown = sign(page).filter({ visible: true }).first();
    await shown.waitFor({ timeout: 5000 }).catch(() => lacking.push(name));
  }
  return lacking;
}

test('every screen shows that it is waiting for a slow API', async () => {
  const waiting = (page) => page.getByRole('progressbar').or(page.getByText('Couldn’t load this'));
  assert.deepEqual(await screensWithout(waiting, () => {}, fetchingStops), []);
});

test('every screen gives a failing API’s message', async () => {
  const fail = (request) => request.fulfill({ status: 500, json: { message: 'The greens are frozen.' } });
  assert.deepEqual(await screensWithout((page) => page.getByText('The greens are frozen.'), fail, fetchingStops), []);
});

test('every screen says when it is offline', async () => {
  const offline = (page) => page.getByText(/You’re offline|No connection/);
  assert.deepEqual(await screensWithout(offline, (request) => request.abort(), stops), []);
});
