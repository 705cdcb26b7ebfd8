import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sum } from '@golf-community/rules/common/arithmetic';
import { overPar } from '../server/tests/support/testRounds.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys({ DATA_DIR: 'memory' });

const LISTED = ['Gannet Point Golf Links', 'Juniper Bench CC', 'The Lotus Terrace Golf Course', 'Wattlebird Creek'];
const UNLISTED = ['Sample Quarry Golf Club', 'Sample Orchard Municipal', 'Sample Harbour', 'Sample Fells'];
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const row = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first();

/** A golfer who improves over 100 rounds, among them nines and totals, and one round that was never begun. */
function archive() {
  const playedClubs = [...LISTED, ...UNLISTED].map((name, at) => ({ clubId: `c${at}`, name }));
  const rounds = Array.from({ length: 101 }, (_, at) => {
    const isNine = at % 8 === 3 || at % 13 === 0;
    const played = at === 100 ? [] : overPar(28 - Math.floor(at / 8) + ((at * 5) % 7)).slice(0, isNine ? 9 : 18);
    return {
      id: `r${at}`,
      timestamp: Date.parse('2024-01-06T15:00:00Z') + at * WEEK_MS,
      clubId: { id: `c${at % 8}` },
      strokes: sum(played),
      score: sum(played) - 4 * played.length,
      holeStrokes: at % 11 === 5 ? played.map(() => 0) : played,
    };
  });
  return Buffer.from(JSON.stringify({ myData: { activityData: { rounds }, clubData: { playedClubs } } }));
}

test('a new golfer brings 100 rounds from 18Birdies, answers once a course, sees their trend, completes the rest and undoes it', async () => {
  const golfer = await server.makeGolfer();
  const page = await openPhone({ golfer, path: 'handicap' });
  await row(page, /Import rounds/).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name: '18Birdies_archive.json', mimeType: 'application/json', buffer: archive() });

  for (const name of [
    'Gannet Point Links',
    'Juniper Bench Country Club',
    'Lotus Terrace Golf Club',
    'Wattlebird Creek Nine',
  ]) {
    await see(page, `Which tee at ${name}?`);
    await snap(page, 'import-tee');
    await row(page, /\d\d\.\d \/ \d+/).click();
  }
  for (const name of UNLISTED.slice(0, 3)) {
    await see(page, `What rating at ${name}?`);
    await row(page, 'Type the rating and slope').click();
    await field(page, 'Course rating').fill('70.4');
    await field(page, 'Slope').fill('124');
    await snap(page, 'import-rating');
    await button(page, 'Use this rating').click();
  }
  await see(page, 'What rating at Sample Fells?');
  await row(page, 'Decide later').click();

  await see(page, 'With these rounds your index will be');
  await snap(page, 'import-preview');
  await button(page, 'Import 100 rounds').click();
  await see(page, 'Imported 100 rounds');
  await page.getByLabel(/^Index trend/).waitFor();
  await snap(page, 'import-handicap');
  await row(page, /^Progress/).click();
  await page.getByTestId('progress-trend').waitFor();
  await snap(page, 'import-progress');

  await page.goto(`${server.origin}/app/rounds`);
  await row(page, /Sample Fells.*Past score/).click();
  await field(page, 'Course rating').fill('69.8');
  await field(page, 'Slope').fill('121');
  await see(page, /Rate \d+ more rounds the same/);
  await snap(page, 'import-complete');
  const saved = page.waitForResponse((response) => response.request().method() === 'PUT');
  await button(page, 'Save').click();
  await saved;
  assert.ok((await golfer.get('/me/handicap')).whs.scores.some(({ courseName }) => courseName === 'Sample Fells'));

  await page.goto(`${server.origin}/app/import-rounds`);
  await see(page, '18Birdies_archive.json');
  await snap(page, 'import-undo');
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await see(page, 'Import undone');
  const { index, whs, otherRounds } = await golfer.get('/me/handicap');
  assert.deepEqual([index, whs.index, otherRounds], [null, null, []]);
});
