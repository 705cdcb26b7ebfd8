import assert from 'node:assert/strict';
import { test } from 'node:test';
import { realData } from '../../scripts/support/realData.js';
import { eventually } from '../../server/tests/support/eventually.js';
import { holesFrom, teeOff } from '../support/cards.js';
import { button, field, see, snap, startJourneys, tab } from '../support/journey.js';

// The course is real. Its figures stand in for a paper card, and have not been checked against the club's.
const PARS = [4, 4, 4, 3, 4, 5, 3, 4, 4, 4, 4, 3, 4, 3, 5, 4, 5, 5];
const INDEXES = [11, 3, 7, 15, 13, 1, 17, 9, 5, 14, 8, 16, 4, 18, 2, 12, 6, 10];
const YARDS = [450, 418, 411, 178, 343, 488, 177, 413, 411, 408, 378, 181, 433, 199, 544, 370, 542, 472];

const { server, openPhone } = await startJourneys();
await server.run('import', 'courses', realData('directory', 'osm-europe.geojson'));
const [birkdale] = (await server.guest.get('/courses?q=royal+birkdale')).items;
const listedTees = async () => (await server.guest.get(`/courses/${birkdale.id}`)).teeSets;
const inBritain = (name) => server.makeGolfer(name, { country: 'GB' });

/** Three rounds of 81 on a tee rated 72.1/131 give an index of 7.7. */
async function withIndex(name) {
  const golfer = await inBritain(name);
  for (let played = 0; played < 3; played++) {
    const round = await teeOff(golfer);
    await round.score(holesFrom(1, 9), [1]);
    await round.score(holesFrom(10, 18));
    for (const step of ['finish', 'submit']) await golfer.post(`/rounds/${round.id}/${step}`);
  }
  return golfer;
}

test('one golfer types Royal Birkdale’s card', async () => {
  assert.deepEqual(await listedTees(), []);
  const page = await openPhone({ golfer: await inBritain('Ana Lind'), path: 'courses', timezoneId: 'Europe/London' });
  await page.getByRole('heading', { name: 'United Kingdom' }).waitFor();
  await snap(page, 'shared-tab');
  await page.getByRole('searchbox').fill('royal birkdale');
  await page.getByText(birkdale.name).click();
  await button(page, /^Add the scorecard/).click();
  await field(page, 'Tee name').fill('White');
  await field(page, 'Course rating').fill('74.2');
  await field(page, 'Slope').fill('144');
  await snap(page, 'shared-typing');
  await field(page, 'Hole 1 par').fill(PARS.join(' '));
  await field(page, 'Hole 1 stroke index').fill(INDEXES.join(' '));
  await field(page, 'Hole 1 yards').fill(YARDS.join(' '));
  await button(page, 'Save tee').click();
  await see(page, 'Shared by you, not yet confirmed');
  await eventually(async () => assert.equal((await listedTees())[0]?.source, 'golfer'));
});

test('a stranger reaches the first hole with the right strokes in six taps', async () => {
  const stranger = await withIndex('Ben Okoro');
  const page = await openPhone({ golfer: stranger });
  let taps = 0;
  const tap = (control) => control.click().then(() => taps++);
  const search = page.getByRole('searchbox', { name: 'Course name or place' });

  await tap(tab(page, 'Score'));
  await tap(button(page, 'New round'));
  await tap(button(page, /Change course/));
  await tap(search);
  await page.keyboard.insertText('royal birkdale');
  await tap(page.getByRole('dialog').getByRole('button', { name: birkdale.name }));
  await see(page, 'A golfer typed the White tee.');
  await snap(page, 'shared-new-round');
  await tap(button(page, 'Start round'));
  await page.getByRole('heading', { name: 'Hole 1', exact: true }).waitFor();
  await page.getByRole('heading', { name: /^Ben Okoro.*1 stroke/ }).waitFor();
  assert.equal(taps, 6);

  // 95% of 7.7 × 144 ÷ 113 + 74.2 − 72 is 11.41.
  await eventually(async () => {
    const [{ id }] = (await stranger.get('/rounds')).items;
    const [{ playingHandicap, tee }] = (await stranger.get(`/rounds/${id}/live`)).players;
    assert.deepEqual(
      [playingHandicap, tee.holes.map(({ received }) => received)],
      [11, INDEXES.map((index) => Number(index <= 11))],
    );
  });
});

test('a third account cannot spoil the card alone, and the editor undoes all that it did', async () => {
  const [card] = await listedTees();
  const spoiler = await inBritain('Cy Marsh');
  const page = await openPhone({ golfer: spoiler, path: `courses/${birkdale.id}` });
  await button(page, 'Correct it').click();
  await field(page, 'Slope').fill('155');
  await button(page, 'Save card').click();
  await see(page, 'Your correction, until others agree');
  await button(page, 'Add a tee').click();
  await field(page, 'Tee name').fill('Nonsense');
  await button(page, 'Save tee').click();
  await eventually(async () => assert.equal((await listedTees()).length, 2));
  assert.deepEqual((await listedTees())[0], card);

  const visit = { golfer: await withIndex('Dee Park'), path: `courses/${birkdale.id}` };
  const asked = await openPhone({ ...visit, viewport: { width: 320, height: 640 } });
  await button(asked, 'Slope 155').scrollIntoViewIfNeeded();
  await snap(asked, 'shared-question');
  await server.sql('select undo_course_changes_by($1)', [spoiler.id]);
  assert.deepEqual(await listedTees(), [card]);

  const next = await openPhone(visit);
  await button(next, 'It matches').click();
  await see(next, 'From a golfer, confirmed by 1');
  await button(next, 'Scorecard').click();
  await see(next, 'Correct this card');
  await snap(next, 'shared-scorecard');
});
