import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, field, see, snap, startJourneys, tab } from './support/journey.js';

const { server, openPhone } = await startJourneys();

async function enterCredentials(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
}

test('acceptance check 1: a guest who opens Score is asked to sign in, and is back on Score after signing up', async () => {
  const page = await openPhone();
  await tab(page, 'Score').click();
  await see(page, 'Sign in to keep score');
  await snap(page, 'shell-prompt');

  await button(page, 'Create an account').click();
  await enterCredentials(page, { email: 'mei@example.com', password: 'fairways and greens' });
  await snap(page, 'shell-create-account');
  await button(page, 'Create account').click();

  await field(page, 'Name').fill('Mei Tanaka');
  await button(page, 'Home country: Choose a country').click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('scot');
  await snap(page, 'shell-country');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await snap(page, 'shell-first-profile');
  await button(page, 'Continue').click();

  await button(page, 'HCP: no handicap index yet').waitFor();
  assert.equal(await tab(page, 'Score').getAttribute('aria-selected'), 'true');
  await snap(page, 'shell-signed-in');
});

test('a link to a members’ screen survives a wrong password and opens after signing in', async () => {
  const golfer = await server.makeGolfer('Ana Lind');
  const page = await openPhone({ path: 'profile', viewport: { width: 320, height: 568 } });
  await button(page, 'Sign in to your account').click();
  await enterCredentials(page, { ...golfer, password: 'not my password' });
  await button(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await snap(page, 'shell-refused');

  await field(page, 'Password').fill(golfer.password);
  await page.keyboard.press('Enter');
  await see(page, 'Ana Lind');
  assert.equal(new URL(page.url()).pathname, '/app/profile');
  await snap(page, 'shell-profile');

  await button(page, 'Sign out').click();
  await snap(page, 'shell-sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await button(page, 'Sign in').waitFor();
});

test('a slow server shows a spinner, then a retry toast after ten seconds', async () => {
  const golfer = await server.makeGolfer();
  const page = await openPhone({ path: 'sign-in' });
  await page.route('**/auth/email', () => {}, { times: 1 });
  await enterCredentials(page, golfer);
  await button(page, 'Sign in').click();
  await page.getByRole('progressbar', { name: 'Working' }).waitFor();
  await see(page, 'The server is taking too long');
  await snap(page, 'shell-slow');
  await button(page, 'Retry').click();
  await button(page, 'Profile').waitFor();
});

test('an unreachable server shows offline, keeps the session, and is found again unprompted', async () => {
  const page = await openPhone({ golfer: await server.makeGolfer('Ana Lind'), path: 'profile' });
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await see(page, 'You’re offline');
  await see(page, 'Ana Lind');
  await snap(page, 'shell-offline');

  await page.unrouteAll();
  await page.getByText('You’re offline').waitFor({ state: 'detached' });
});

test('with no provider or mail set up, sign-in offers neither, and the operator’s code resets a password', async () => {
  const golfer = await server.makeGolfer();
  const page = await openPhone({ path: 'sign-in' });
  await button(page, 'Forgot your password?').click();
  await see(page, 'This server sends no email');
  await snap(page, 'shell-operator-reset');
  await button(page, 'Back').click();
  await see(page, 'Welcome back');
  assert.equal(await page.getByRole('button', { name: /Continue with/ }).count(), 0);

  await assert.rejects(server.run('reset-password', 'nobody@example.com'), /No account has the address/);
  const [code] = (await server.run('reset-password', golfer.email)).split('\n');
  await button(page, 'Forgot your password?').click();
  await field(page, 'Email').fill(golfer.email);
  await field(page, 'Code').fill(code);
  await field(page, 'New password').fill('a better long walk');
  await button(page, 'Save and sign in').click();
  await button(page, 'Profile').waitFor();
});

test('a screen whose code failed to download loads by itself, though the API never went away', async () => {
  const page = await openPhone();
  await page.route(/laterScreens/, (request) => request.abort());
  await page.goto(`${server.origin}/app/sign-in`);
  await see(page, 'No connection');
  await page.unrouteAll();
  await see(page, 'Welcome back');
});

test('opening the app asks for the first courses once', async () => {
  const page = await openPhone();
  await see(page, 'Gannet Point Links');
  await page.waitForLoadState('networkidle');
  const asked = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
  assert.equal(asked.filter((url) => url.includes('/courses?')).length, 1);
});
