import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { button, see, snap, startJourneys } from './support/journey.js';
import { listClubOfNines } from './support/nines.js';

const { server, openPhone } = await startJourneys();

const nine = (page, group, name) => page.getByRole('radiogroup', { name: group }).getByRole('radio', { name });

test('at a club opened once, a golfer with no signal picks two nines and tees off on the first of them', async () => {
  const id = await listClubOfNines(server);
  const golfer = await server.makeGolfer();
  const page = await openPhone({ golfer, path: `courses/${id}` });
  await see(page, 'Academy');
  await nine(page, 'First nine', 'Oaks').click();
  await see(page, 'Sample Loops – Oaks / Lakes');
  await snap(page, 'clubs-page');
  await page.waitForFunction(
    () => Object.keys(localStorage).filter((key) => /^opened-courses:(?!.*guide)/.test(key)).length === 9,
  );

  const isApi = (url) => !url.pathname.startsWith('/app');
  await page.route(isApi, (request) => request.abort());
  await page.goto(`${server.origin}/app/courses/${id}`);
  await button(page, 'Start a round').click();
  await button(page, 'Start round').waitFor();
  await nine(page, 'First nine', 'Pines').click();
  await nine(page, 'Second nine', 'Lakes').click();
  await see(page, 'Sample Loops – Pines / Lakes');
  await see(page, /72\.0/);
  await snap(page, 'clubs-new-round');
  await button(page, 'Start round').click();
  await see(page, /Par 5/);

  await page.unroute(isApi);
  await page.reload();
  await eventually(async () => {
    assert.equal((await golfer.get('/rounds')).items[0]?.courseName, 'Sample Loops – Pines / Lakes');
  });
});
