import assert from 'node:assert/strict';
import { test } from 'node:test';
import { blankImage } from '../server/tests/support/testMedia.js';
import { SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';
import { DEMO, demoGolfer } from './support/tour.js';

const { server, openPhone } = await startJourneys({}, DEMO);
const ana = await demoGolfer(server);
const COURSE = `courses/${SAMPLE_COURSE_ID}`;

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function addPhoto(page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles({ name: 'green.jpg', mimeType: 'image/jpeg', buffer: await blankImage().jpeg().toBuffer() });
  await button(page, 'Remove photo 1').waitFor();
}

async function snapFrom(page, text, name) {
  const start = page.getByText(text).filter({ visible: true }).first();
  await start.evaluate((element) => element.scrollIntoView());
  await snap(page, name);
}

test('a golfer reads how a hole plays, votes on a tip, and shares and deletes one with a photo', async () => {
  const page = await openPhone({ golfer: ana, path: COURSE });
  await see(page, 'Friends who have played it');
  await snapFrom(page, 'Your record here', 'activity-course');
  await button(page, 'Open guide').click();
  await snapFrom(page, 'Times played', 'activity-hole');
  await button(page, 'More tips').click();
  await see(page, 'Land it short');
  await page.getByRole('checkbox', { name: 'Helpful · 3' }).click();
  await see(page, 'Helpful · 4');

  await button(page, 'Add a tip').click();
  await button(page, 'Share tip').click();
  await see(page, 'Write a tip, or add a photo.');
  await field(page, 'Your tip').fill('Aim at the steeple.');
  await addPhoto(page);
  await snap(page, 'activity-tip');
  await button(page, 'Share tip').click();
  await button(page, 'Open photo 1 of 1').waitFor();
  await button(page, 'Delete tip').click();
  await button(page, 'Delete').click();
  await page.getByText('Aim at the steeple.').waitFor({ state: 'detached' });
  const { items } = await ana.get(`/${COURSE}/holes/1/tips`);
  assert.deepEqual(
    items.map((tip) => tip.helpfulCount),
    [4, 1, 0],
  );
});

test('a round’s summary takes stars in one tap, and the review then takes its pace and a photo', async () => {
  const round = (await ana.get('/rounds')).items.find(
    (each) => each.status === 'submitted' && each.courseId === SAMPLE_COURSE_ID,
  );
  const page = await openPhone({ golfer: ana, path: `rounds/${round.id}` });
  await snapFrom(page, /^How was/, 'activity-stars');
  await radio(page, '4 stars').click();
  await button(page, 'Add words or photos').click();
  await radio(page, 'Pace: 2 stars').click();
  await addPhoto(page);
  await snap(page, 'activity-review');
  await button(page, 'Save review').click();
  await see(page, 'Review saved');
  const { mine } = await ana.get(`/${COURSE}/reviews`);
  assert.deepEqual([mine.stars, mine.pace, mine.mediaUrls.length], [4, 2, 1]);

  const visitor = await openPhone({ path: COURSE });
  await see(visitor, 'Pace 3.0');
  await snapFrom(visitor, 'Golfers’ photos', 'activity-photos');
});
