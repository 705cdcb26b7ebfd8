import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, see, snap, startJourneys, tab } from './support/journey.js';
import { DEMO } from './support/tour.js';

const { server, openPhone } = await startJourneys({}, DEMO);

async function confirmAt(time) {
  const golfer = await server.makeGolfer('Sample Visitor');
  const { days } = await golfer.get(`/courses/${SAMPLE_COURSE_ID}/open-days`);
  const page = await openPhone({ golfer, path: `courses/${SAMPLE_COURSE_ID}/tee-times?date=${days[4]}` });
  await page.getByRole('radio', { name: time }).click();
  await page.getByRole('button', { name: 'Continue with' }).click();
  await button(page, 'Confirm · £50.00').click();
  return { page, bookings: async () => (await golfer.get('/bookings')).items };
}

test('the slow slot shows a spinner, offers Retry after 10 seconds, and the retry makes one booking', async () => {
  const { page, bookings } = await confirmAt('08:30');
  await page.getByLabel('Working').waitFor();
  await see(page, 'Pending');
  await see(page, 'The server is taking too long to answer.');
  await snap(page, 'demo-retry');
  await button(page, 'Retry').click();
  await see(page, 'You’re booked');
  assert.equal((await bookings()).length, 1);
});

test('the slot that answers 409 shows "Slot just filled"', async () => {
  const { page, bookings } = await confirmAt('08:00');
  await see(page, 'Slot just filled');
  assert.deepEqual(await bookings(), []);
});

test("the sample golfer signs in to rounds, a friend's live round, posts and bookings", async () => {
  const page = await openPhone({ path: 'score' });
  await button(page, 'Sign in to your account').click();
  await field(page, 'Email').fill('ana@example.com');
  await field(page, 'Password').fill('a long walk spoiled');
  await field(page, 'Password').press('Enter');
  await see(page, 'Ben Sample');
  await snap(page, 'demo-score');
  await tab(page, 'Circle').click();
  await see(page, 'carried the burn twice');
  await snap(page, 'demo-circle');
  await tab(page, 'Book').click();
  await see(page, /Next: .* at 09:30/);
  await see(page, '40% off');
  await snap(page, 'demo-book');
});
