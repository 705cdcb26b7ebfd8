import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holesFrom } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';
import { tapHole } from './support/scoring.js';

const { server, openPhone } = await startJourneys({ DATA_DIR: 'memory' });

const SHORT_HOLES = [3, 12];
const parOf = (number) => (SHORT_HOLES.includes(number) ? 3 : 4);

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const buttonWith = (page, name) => page.getByRole('button', { name }).first();
const inSheet = (page, name) => buttonWith(page.getByRole('dialog').last(), name);
const call = (page, prompt, name) => page.getByRole('checkbox', { name: `${prompt} ${name}` });

/** New round for Ana and her guests, on a course where an index is its course handicap. */
async function setUp(ana, guests) {
  const holes = holesFrom(1, 18).map((number) => ({ number, par: parOf(number), strokeIndex: number }));
  const teeSets = [{ name: 'White', courseRating: 70, slope: 113, holes }];
  const course = await ana.post('/courses', { name: 'Sample Heath', country: 'US', teeSets });
  const page = await openPhone({ golfer: ana, path: `new-round?courseId=${course.id}` });
  for (const [name, index] of Object.entries(guests)) {
    await button(page, 'Add players').click();
    await radio(page, 'Guest').click();
    await field(page, 'Guest’s name').fill(name);
    await field(page, 'Handicap index').fill(String(index));
    await button(page, 'Add guest').click();
  }
  return page;
}

async function addSideGame(page, game, stakeLabel, stake) {
  await button(page, 'Add a side game').click();
  await inSheet(page, game).click();
  await field(page, stakeLabel).fill(stake);
  await button(page, 'Add game').click();
}

async function finishEarly(page) {
  await button(page, 'Round menu').click();
  await inSheet(page, /Finish round/).click();
  await button(page, 'Finish').click();
}

test('a Nassau with presses, skins and nearest the pin comes to the same payments on two phones, one with no signal', async () => {
  const [ana, cho, eve] = await Promise.all(['Ana', 'Cho', 'Eve'].map((name) => server.makeGolfer(name)));
  await server.makeFriends(ana, cho, eve);
  const anas = await setUp(ana, { Ben: 0, Dev: 0 });
  await button(anas, 'Add players').click();
  await anas.getByRole('checkbox', { name: 'Cho' }).click();
  await button(anas, 'Add to the card').click();
  await radio(anas, 'Nassau').click();
  await buttonWith(anas, /Nassau · Better ball/).click();
  await anas.getByRole('textbox', { name: /^Stake/ }).fill('5');
  await button(anas, 'Done').click();
  await addSideGame(anas, /^Skins/, 'Stake a skin', '1');
  await addSideGame(anas, /^Nearest the pin/, 'Stake a hole', '2');
  await snap(anas, 'games-saturday-setup');
  await button(anas, 'Start round').click();

  const chos = await openPhone({ golfer: cho, path: 'score' });
  await buttonWith(chos, /Resume/).click();
  await see(chos, 'Front 9: All square');
  await chos.context().setOffline(true);

  const birdies = { 1: 'Ana', 2: 'Ben', 4: 'Cho', 10: 'Dev', 11: 'Dev', 18: 'Dev' };
  async function play(page, names, calls) {
    for (const number of holesFrom(1, 18)) {
      await page.getByRole('heading', { name: `Hole ${number}`, exact: true }).waitFor();
      for (const [prompt, name] of calls[number] ?? []) await call(page, prompt, name).click();
      if (calls[number]) await snap(page, `games-saturday-hole-${number}`);
      const strokes = names.map((name) => [name, parOf(number) - Number(birdies[number] === name)]);
      await tapHole(page, number, Object.fromEntries(strokes));
    }
  }
  await Promise.all([
    play(anas, ['Ana', 'Ben', 'Dev'], {
      12: [
        ['2 down. Press?', 'Ana & Ben'],
        ['Nearest the pin', 'Ben'],
      ],
    }),
    play(chos, ['Ana', 'Ben', 'Cho', 'Dev'], {
      3: [
        ['2 down. Press?', 'Dev & Cho'],
        ['Nearest the pin', 'Cho'],
      ],
    }),
  ]);
  await button(chos, 'Finish round').click();
  await see(chos, /^Settling up$/);
  await chos.context().setOffline(false);
  await button(anas, 'Round summary').click();

  // Nassau: Ana and Ben win the front and lose its press, the back, its press and the 18, so $15 each.
  // Skins of 1, 1, 2 and 14 make −14, −14, −10 and +38. The pins give Ben and Cho $4 each from the other two.
  const payments = ['Ana pays Dev $33.00', 'Ben pays Dev $16.00', 'Ben pays Cho $9.00'];
  for (const page of [anas, chos]) {
    for (const payment of payments) await see(page, payment);
    assert.deepEqual(await page.getByText(/^\w+ pays \w+ \$/).allTextContents(), payments);
  }
  await button(anas, `Mark paid: ${payments[0]}`).click();
  await see(chos, 'Ana paid Dev $33.00');
  await snap(anas, 'games-saturday-settled');

  await button(anas, 'Share').click();
  await see(anas, 'Skins: Dev won, 14 skins');
  assert.equal(await anas.getByText('$').filter({ visible: true }).count(), 0);
  await anas.getByRole('switch', { name: 'Show who pays whom' }).click();
  await see(anas, payments[1]);
  await snap(anas, 'games-saturday-image');

  await buttonWith(chos, /Play again/).click();
  await see(chos, 'Stake a skin: $1.00');

  const [{ id }] = (await ana.get('/rounds')).items;
  const watching = await openPhone({ golfer: eve, path: `rounds/${id}/live` });
  await buttonWith(watching, /^Skins/).click();
  await see(watching, 'Won 10, 11, 18');
  assert.equal(await watching.getByText(/\$|Stake|Settling/).count(), 0);
});

test('the Wolf picks on each hole, and a forgotten pick holds up neither Save nor the next hole', async () => {
  const page = await setUp(await server.makeGolfer('Ana'), { Ben: 0, Cho: 0, Dev: 0 });
  await radio(page, 'Wolf').click();
  await buttonWith(page, /^Wolf/).click();
  await button(page, 'Move Ben up').click();
  await field(page, 'Stake a point').fill('0,50');
  await button(page, 'Done').click();
  await button(page, 'Start round').click();

  await call(page, 'Ben is the Wolf', 'With Cho').click();
  await tapHole(page, 1, { Ana: 4, Ben: 5, Cho: 3, Dev: 4 });
  await tapHole(page, 2, { Ana: 3, Ben: 4, Cho: 4, Dev: 4 });
  await see(page, 'Hole 2 waits for the Wolf’s pick.');
  await call(page, 'Cho is the Wolf', 'Blind').click();
  await snap(page, 'games-wolf');
  await call(page, 'Ana is the Wolf', 'Alone').click();
  await tapHole(page, 3, { Ana: 3, Ben: 3, Cho: 4, Dev: 3 });

  // Ana has −2 + 6 + 3, Ben 2 − 2 + 3, Cho 2 − 2 − 9 and Dev −2 − 2 + 3.
  await buttonWith(page, /^Ana leads, 7 points/).click();
  await see(page, 'Cho pays Ana $3.50');
  await buttonWith(page, /^Wolf/).click();
  await see(page, 'Cho went blind');
});

test('a scramble is one row a side, takes a side game in play, and reaches no handicap or stats', async () => {
  const page = await setUp(await server.makeGolfer('Ana'), { Ben: 20, Cho: 10, Dev: 30 });
  await button(page, 'All games').click();
  await inSheet(page, /^Scramble/).click();
  await button(page, 'Start round').click();

  // Off 15% of 20, and 35% of 10 with 15% of 30, only Cho and Dev have a stroke at the 4th.
  for (const number of holesFrom(1, 4)) await tapHole(page, number, { 'Ana & Ben': 4, 'Cho & Dev': 4 });
  assert.equal(await page.getByRole('radiogroup', { name: /strokes$/ }).count(), 2);
  await buttonWith(page, /^Ana & Ben −2 · Cho & Dev −3/).click();
  await addSideGame(page, /^Skins/, 'Stake a skin', '1');
  await see(page, 'Cho & Dev 4 skins');
  await buttonWith(page, /^Skins/).click();
  await button(page, 'Change or drop this game').click();
  await button(page, 'Drop this game').click();
  await button(page, 'Drop game').click();
  await page.getByText('Settling up').waitFor({ state: 'detached' });
  await button(page, 'Back').click();

  await finishEarly(page);
  await see(page, 'Cho & Dev won, −3');
  assert.equal(await page.getByText(/Submit for handicap|Your stats/).count(), 0);
});
