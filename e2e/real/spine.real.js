import { test } from 'node:test';
import { realData } from '../../scripts/support/realData.js';
import { button, field, see, snap, startJourneys, tab } from '../support/journey.js';
import { tapHole } from '../support/scoring.js';

const COURSE = 'College Fields Golf Club';
const PARS = [5, 4, 3, 5, 3, 4, 4, 4, 4, 4, 4, 4, 4, 4, 3, 4, 3, 5];

const { server, openPhone } = await startJourneys();

async function signUp(page) {
  await tab(page, 'Score').click();
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill('mei@example.com');
  await field(page, 'Password').fill('fairways and greens');
  await button(page, 'Create account').click();
  await field(page, 'Name').fill('Mei Tanaka');
  await page.getByRole('button', { name: /^Home country/ }).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('united states');
  await page.getByRole('radio', { name: 'United States', exact: true }).click();
  await button(page, 'Continue').click();
}

async function playAndSubmit(page, gross) {
  await button(page, 'Start round').click();
  for (const [at, par] of PARS.entries()) {
    await tapHole(page, at + 1, { 'Mei Tanaka': par + Math.floor((gross - 71 + 17 - at) / 18) });
  }
  await button(page, 'Finish round').click();
  await button(page, 'Submit for handicap').click();
  await see(page, 'Submitted for handicap');
  await button(page, 'Back').click();
}

test('a golfer finds College Fields, submits three rounds, and has the right index after a restart', async () => {
  await server.run('import', 'courses', realData('directory', 'michigan.csv'));
  await server.run('import', 'scorecard', '--course', COURSE, realData('scorecards', 'college-fields.csv'));
  const page = await openPhone();
  await signUp(page);

  await see(page, 'Start your first round');
  await button(page, 'New round').click();
  await button(page, 'Choose a course').click();
  await page.getByRole('searchbox', { name: 'Course name or place' }).fill('college fields');
  await page.getByRole('button', { name: COURSE }).click();
  await see(page, '71.9 / 128');
  await snap(page, 'spine-new-round');
  await playAndSubmit(page, 89);
  for (const gross of [95, 85]) {
    await page.getByRole('button', { name: /Play again/ }).click();
    await playAndSubmit(page, gross);
  }
  // The best of three counts: (85 − 71.9) × 113 ÷ 128 = 11.56.
  await button(page, 'HCP 11.6: your handicap index').waitFor();

  await server.restart();
  const newPhone = await openPhone({ path: 'score' });
  await button(newPhone, 'Sign in to your account').click();
  await field(newPhone, 'Email').fill('mei@example.com');
  await field(newPhone, 'Password').fill('fairways and greens');
  await button(newPhone, 'Sign in').click();
  await button(newPhone, 'HCP 11.6: your handicap index').waitFor();
  for (const gross of [89, 95, 85]) {
    await newPhone.getByRole('button', { name: new RegExp(`${COURSE}.*Submitted\\s*${gross}`) }).waitFor();
  }
  await snap(newPhone, 'spine-after-restart');
});
