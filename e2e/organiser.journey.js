import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';
import { printed, textOf } from './support/paper.js';

const { server, openPhone } = await startJourneys({ DATA_DIR: 'memory' });

const choose = (page, name) => page.getByRole('radio', { name }).click();
const back = (page) => button(page, 'Back').click();

async function societyWithAPast() {
  const [organiser, ana] = [await server.makeGolfer('Olga Berg'), await server.makeGolfer('Ana Lind')];
  const group = await organiser.post('/groups', { name: 'Sample Society', open: true });
  await ana.post(`/groups/${group.id}/join`);
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const earlier = await organiser.post('/tournaments', {
    name: 'Sample Medal',
    courseId: SAMPLE_COURSE_ID,
    teeSetId: teeSets[1].id,
    date: '2026-05-01',
    format: 'stroke',
    allowance: 100,
  });
  const players = ['Bob Roy', '見本 さくら', 'Maximiliana Featherstonehaugh-Sample'].map((name) => ({
    name,
    declaredIndex: 12,
  }));
  await organiser.post(`/tournaments/${earlier.id}/entries`, { players });
  return { organiser, ana, earlier };
}

test('an organiser copies last time’s day, adds a group and side games, types the cards in and prints the results', async () => {
  const { organiser, ana, earlier } = await societyWithAPast();
  const desk = await openPhone({ golfer: organiser, path: 'tournaments/new' });
  await button(desk, 'Copy an earlier one').click();
  await choose(desk, /^Sample Medal/);
  await see(desk, 'Enter its 3 players');
  await field(desk, 'Name').fill('Sample Vase');
  await snap(desk, 'organiser-copy');
  await button(desk, 'Create tournament').click();

  await button(desk, /^Players/).click();
  await button(desk, 'Add a list').click();
  await button(desk, 'Add a group’s members').click();
  await choose(desk, /^Sample Society/);
  await desk.getByRole('checkbox', { name: 'Olga Berg' }).click();
  await snap(desk, 'organiser-group');
  await button(desk, 'Add 1 player').click();
  await button(desk, 'Add a list').click();
  await field(desk, 'Names and handicaps').fill('Bob Roy 14.2');
  await button(desk, 'Preview').click();
  await see(desk, 'Handicap 12.0 becomes 14.2');
  await button(desk, 'Update 1 handicap').click();
  await see(desk, 'Handicap 14.2');
  await back(desk);

  const url = `/tournaments/${(await organiser.get('/tournaments')).items[0].id}`;
  const event = await organiser.post(`${url}/draw`, { start: 'interval', time: '09:00' });
  assert.deepEqual(
    [event.name, event.teeSetId, event.format, event.allowance],
    ['Sample Vase', earlier.teeSetId, 'stroke', 100],
  );

  await button(desk, /^Side games/).click();
  await button(desk, 'Choose side games').click();
  for (const name of ['Nearest the pin', 'Longest drive', 'Skins']) await desk.getByRole('switch', { name }).click();
  await snap(desk, 'organiser-choose-games');
  await button(desk, 'Save side games').click();
  await button(desk, /^Nobody yet/)
    .last()
    .click();
  await choose(desk, 'Bob Roy');
  await field(desk, 'Distance in yards').fill('281');
  await button(desk, 'Save distance').click();
  await see(desk, '281 yd');

  const { number } = event.tees.find(({ id }) => id === event.teeSetId).holes.find(({ par }) => par === 3);
  const phone = await openPhone({ golfer: ana, path: url });
  await button(phone, 'Score my flight').click();
  for (let hole = 1; hole < number; hole++) await button(phone, 'Next hole').click();
  await phone.getByRole('checkbox', { name: /^Nearest the pin.* Ana/ }).click();
  await snap(phone, 'organiser-claim');
  await button(desk, /^Ana Lind/).waitFor();
  await phone.close();
  await snap(desk, 'organiser-side-games');
  await back(desk);

  await button(desk, /^Players/).click();
  await button(desk, /^Bob Roy/).click();
  await button(desk, /^Enter a paper card/).click();
  const cards = [`2${'5'.repeat(17)}`, '5'.repeat(18), `${'5'.repeat(15)}333`];
  for (const [at, strokes] of cards.entries()) {
    await desk.getByText(event.entries[at].name, { exact: true }).filter({ visible: true }).waitFor();
    await desk.locator('input:focus').waitFor();
    await desk.keyboard.type(strokes);
    await snap(desk, 'organiser-paper-card');
    await button(desk, 'Save and next').click();
  }
  await see(desk, 'Ana Lind');
  assert.equal(await button(desk, 'Save and next').count(), 0);
  const grossScores = async () => (await organiser.get(`${url}/leaderboard`)).rows.map(({ gross }) => gross);
  await eventually(async () => assert.deepEqual(await grossScores(), [84, 87, 90, null]));

  await desk.goto(`${server.origin}/app${url}/leaderboard`);
  await button(desk, /^1 Maximiliana.*Hcp \d+, up 1/).waitFor();
  await snap(desk, 'organiser-board');
  const television = await openPhone({
    golfer: organiser,
    path: `${url}/screen`,
    viewport: { width: 1280, height: 720 },
  });
  await see(television, 'Leader: Maximiliana');
  await snap(television, 'organiser-television');

  await organiser.post(`${url}/finish`);
  await desk.goto(`${server.origin}/app${url}`);
  await button(desk, /^Prizes/).click();
  await see(desk, '281 yd');
  await snap(desk, 'organiser-prizes');
  await back(desk);
  await button(desk, /^Print/).click();
  const results = textOf(await printed(desk, 'Results'));
  assert.match(results, /1 +Maximiliana.* 84 .*2 +Bob Roy.* 87 .*3 +見本 ?さくら.* 90 /s);
  assert.match(results, /Nearest the pin.*Ana Lind.*Longest drive.*Bob Roy +281 yd.*Net skins.*1 +Bob Roy/s);
});
