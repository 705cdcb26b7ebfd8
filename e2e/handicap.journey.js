import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OWN_CARD, roundsCsv } from '../server/tests/support/roundFiles.js';
import { plainTee } from '../server/tests/support/testCourses.js';
import { overPar } from '../server/tests/support/testRounds.js';
import { button, field, see, snap, startJourneys, tab } from './support/journey.js';
import { visit } from './support/tour.js';

const { server, openPhone } = await startJourneys();

const row = (page, name) => page.getByRole('button', { name }).filter({ visible: true }).first();

async function chooseFile(page, contents) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await choosing).setFiles({ name: 'rounds.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

test('a new golfer goes from sign-up to an index by typing three paper cards', async () => {
  const [listed] = (await server.guest.get('/courses?q=Gannet')).items;
  const page = await openPhone();
  await tab(page, 'Score').click();
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill('paper@example.com');
  await field(page, 'Password').fill('three old cards');
  await button(page, 'Create account').click();
  await field(page, 'Name').fill('Mei Tanaka');
  await button(page, 'Home country: Choose a country').click();
  await page.getByRole('radio').first().click();
  await button(page, 'Continue').click();

  await button(page, 'HCP: no handicap index yet').click();
  await see(page, 'Submit 3 rounds');
  await snap(page, 'handicap-none');
  await button(page, 'Add a past round').click();
  await button(page, 'Course: Choose a course').click();
  await row(page, listed.name).click();

  const cards = [
    ['2025-05-03', '565475645' + '56457564' + '12', 'Submit 101', '2 more rounds for an index'],
    ['2025-05-17', '554665455' + '554605455', 'Submit round', '1 more round for an index'],
    ['2025-05-10', '554655455' + '554655556', 'Submit 90', 'Your index is'],
  ];
  for (const [date, digits, submit, outcome] of cards) {
    await page.getByLabel('Date played').fill(date);
    await page.getByRole('textbox', { name: /^Hole 1,/ }).click();
    await page.keyboard.type(digits);
    await snap(page, 'handicap-paper-card');
    await button(page, submit).click();
    await see(page, outcome);
  }

  await page.getByRole('textbox', { name: /^Hole 1,/ }).click();
  await page.keyboard.type(cards.at(-1)[1]);
  await button(page, 'Submit 90').click();
  await see(page, 'You already have a round of 90 here on 10 May 2025');
  await snap(page, 'handicap-repeat');
  await button(page, 'Cancel').click();
  await page.getByLabel('Date played').fill('0026-06-08');
  await button(page, 'Submit 90').click();
  await see(page, 'check its year');

  const [tee] = (await server.guest.get(`/courses/${listed.id}`)).teeSets;
  const index = ((113 / tee.slope) * (90 - tee.courseRating)).toFixed(1);
  await button(page, 'My handicap').click();
  await button(page, 'Discard').click();
  await page.getByLabel(`Index ${index}`, { exact: true }).waitFor();
  await see(page, `WHS estimate: ${(index - 2).toFixed(1)}`);
  await snap(page, 'handicap-first-index');

  await row(page, /3 May 2025/).click();
  await see(page, /\d strokes? cut/);
  await snap(page, 'handicap-working');
  await page.goBack();
  await row(page, /What do I need today/).click();
  await see(page, '89 or better');
  await snap(page, 'handicap-today');
  await page.goto(`${server.origin}/app/`);
  await button(page, `HCP ${index}: your handicap index`).waitFor();
});

test('a spreadsheet is previewed and imported, and its export gives a new account the same index', async () => {
  const cards = Array.from({ length: 24 }, (_, at) => {
    const date = `${1 + (at % 2) * 9}/${1 + Math.floor(at / 2)}/2025`;
    return [date, 'Château Meadow', 'White', 72, 113, overPar(28 - at + (at % 3) * 4), OWN_CARD];
  });
  const page = await openPhone({ golfer: await server.makeGolfer(), path: 'handicap' });
  await row(page, /Import rounds/).click();
  await chooseFile(page, roundsCsv([...cards, cards[0], ['2/2/2025', 'Nowhere', 'Red', 70, 120, overPar(9)]]));
  await see(page, 'Which day is 10/1/2025?');
  await button(page, '10 Jan 2025').click();
  await row(page, /Already there/).click();
  await see(page, 'It repeats row 2.');
  await snap(page, 'handicap-import');
  await button(page, 'Close').click();
  await button(page, 'Import 25 rounds').click();

  await page.getByLabel('Index 12.3', { exact: true }).waitFor();
  await see(page, 'Next to drop out');
  await snap(page, 'handicap-record');
  const downloading = page.waitForEvent('download');
  await row(page, /Export my rounds/).click();
  const exported = readFileSync(await (await downloading).path());
  assert.match(exported.toString(), /^\uFEFFDate,Time,Course/);

  await row(page, /^Progress/).click();
  await see(page, 'Your last 5 rounds, against the 5 before');
  await button(page, 'Share Broke 90').waitFor();
  await snap(page, 'handicap-progress');

  const other = await openPhone({ golfer: await server.makeGolfer(), path: 'import-rounds' });
  await chooseFile(other, exported);
  await button(other, 'Import 25 rounds').click();
  await other.getByLabel('Index 12.3', { exact: true }).waitFor();
});

test("a society's file asks which player and which course before anything is added", async () => {
  const golfer = await server.makeGolfer('Sam Sample');
  for (const [town, courseRating] of Object.entries({ Ayr: 70, Rye: 72 })) {
    await golfer.post('/courses', { name: 'Sample Heath', town, country: 'GB', teeSets: [plainTee({ courseRating })] });
  }
  const page = await openPhone({ golfer, path: 'import-rounds' });
  await chooseFile(
    page,
    readFileSync(new URL('../server/tests/imports/files/rounds-several-golfers.csv', import.meta.url)),
  );
  await see(page, 'Which player are you?');
  await snap(page, 'handicap-import-player');
  await row(page, 'Sam Sample').click();
  await row(page, /Rye/).click();
  await see(page, 'your index will be 24.0');
  await snap(page, 'handicap-import-answered');
  await button(page, 'Import 3 rounds').click();
  await page.getByLabel('Index 24.0', { exact: true }).waitFor();
});

test('totals and a nine give a WHS estimate, and a kept round is completed from the history', async () => {
  const [course] = (await server.guest.get('/courses?q=Gannet')).items;
  const golfer = await server.makeGolfer('Sample Ana', { homeCourseId: course.id });
  const unrated = { courseName: 'Sample Dunes Golf and Country Club', holes: 18, courseRating: null, slope: null };
  for (const [day, gross] of [88, 90].entries())
    await golfer.post('/me/scores', { ...unrated, date: `2025-05-0${day + 1}`, gross });

  const page = await openPhone({ golfer, path: 'rounds' });
  await see(page, 'Needs a rating');
  await snap(page, 'totals-history');
  await row(page, /2 May 2025/).click();
  await field(page, 'Course rating').fill('72');
  await field(page, 'Slope').fill('113');
  await see(page, 'Rate 1 more round the same');
  await snap(page, 'totals-edit');
  await button(page, 'Save').click();
  await see(page, 'Yours');
  await page.getByText('Needs a rating').first().waitFor({ state: 'detached' });

  await button(page, 'Add a past round').click();
  await page.getByRole('radio', { name: 'Back 9' }).click();
  await page.getByLabel('Date played').fill('2025-05-20');
  await page.getByRole('textbox', { name: /^Hole 10,/ }).click();
  await page.keyboard.type('55465545' + '12');
  await snap(page, 'totals-nine-card');
  await button(page, 'Submit 51').click();
  await see(page, '9 more holes for a WHS estimate');

  await page.getByRole('radio', { name: 'Just the total' }).click();
  await field(page, 'Total').fill('97');
  await page.getByLabel('Date played').fill('2025-05-10');
  await button(page, 'Save total').click();
  await see(page, 'Your WHS estimate is 15.0');
  await snap(page, 'totals-add');

  await button(page, 'My handicap').click();
  await page.getByRole('radio', { name: /WHS estimate: 15.0/, checked: true }).waitFor();
  await snap(page, 'totals-handicap');
  await row(page, /20 May 2025/).click();
  await see(page, '0.52 × index 14.0 + 1.2');
  await snap(page, 'totals-nine-working');
  assert.equal((await golfer.get('/me')).handicapIndex, null);
});

test('a club index is played off, a figure typed over it lasts one round, and a guest is remembered', async () => {
  const [course] = (await server.guest.get('/courses?q=Gannet')).items;
  const page = await openPhone({
    golfer: await server.makeGolfer('Sample Ana', { homeCourseId: course.id }),
    path: 'handicap',
  });
  await row(page, /Club index/).click();
  await field(page, 'Club index').fill('11,4');
  await button(page, 'Save').click();
  await page.getByLabel('Index 11.4', { exact: true }).waitFor();
  await snap(page, 'club-index');

  await visit(page, 'new-round');
  await row(page, /Index 11.4/).click();
  await field(page, 'Handicap for this round').fill('14');
  await snap(page, 'club-typed-over');
  await button(page, 'Done').click();
  await button(page, 'Add players').click();
  await field(page, 'Guest’s name').fill('Sample Ben');
  await button(page, 'Add guest').click();
  await see(page, 'Counts for your handicap once submitted');
  await page.getByRole('radio', { name: 'Stableford', exact: true }).click();
  await snap(page, 'club-wanted');
  await button(page, 'Add handicap').click();
  await field(page, 'Handicap index').fill('21.3');
  await button(page, 'Done').click();
  await button(page, 'Start round').click();
  await page.waitForURL(/rounds\/[\da-f-]{36}/);
  await visit(page, page.url().match(/rounds\/[\da-f-]{36}/)[0]);
  await see(page, 'Sample Ana is off a typed 14.0 in this round, not their 11.4.');

  await visit(page, 'new-round');
  await row(page, /Index 11.4/).waitFor();
  await button(page, 'Add players').click();
  await page.getByRole('checkbox', { name: 'Sample Ben · 21.3' }).click();
  await snap(page, 'club-partners');
  await button(page, 'Add guest').click();
  await row(page, /Index 21.3/).waitFor();
});
