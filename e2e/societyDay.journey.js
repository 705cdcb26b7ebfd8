import assert from 'node:assert/strict';
import { test } from 'node:test';
import { httpCaller } from '../scripts/support/httpCaller.js';
import { eventually } from '../server/tests/support/eventually.js';
import { holesFrom, SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, hasKeptApp, see, snap, startJourneys } from './support/journey.js';
import { codeOnCard, printed } from './support/paper.js';
import { scan } from './support/qr.js';
import { tapHole } from './support/scoring.js';

const { server, openPhone, openLastingPhone } = await startJourneys({ DATA_DIR: 'memory' });

const NAMES = ['Roux', 'Okafor', 'Featherstonehaugh', 'Tanaka'].flatMap((last) =>
  ['Émile', 'Grace', 'Hugo', 'Ingrid', 'Jun', 'Kofi'].map((first) => `${first} ${last}`),
);
const TELEVISION = { width: 1280, height: 720 };

// Everyone else drops a shot or more. Grace and Kofi end level on 38 points, and Kofi's birdies are on the back nine.
const NET_BIRDIES = { 'Hugo Roux': [2, 3, 18], 'Grace Roux': [1, 2], 'Kofi Tanaka': [11, 12] };

function strokesOn(line, number) {
  const { par, received } = line.tee.holes[number - 1];
  const birdies = NET_BIRDIES[line.name];
  const dropsShot = number > 3 && number <= 4 + (NAMES.indexOf(line.name) % 7);
  return par + received + (birdies ? -birdies.includes(number) : dropsShot);
}

const tapIn = (page, card, number) =>
  tapHole(page, number, Object.fromEntries(card.players.map((line) => [line.name, strokesOn(line, number)])));

const pathOf = (link) => link.slice(`${server.origin}/app/`.length);
const follow = (link, options) => openPhone({ path: pathOf(link), ...options });
const back = (page) => button(page, 'Back').click();
const codeOnScreen = async (page) => scan(await page.getByRole('img', { name: 'QR code of the link' }).screenshot());

async function drawTheDay() {
  const organiser = await server.makeGolfer('Olga Berg');
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const course = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id };
  const event = { ...course, name: 'Sample Society Day', date: '2026-06-05', format: 'stableford' };
  const url = `/tournaments/${(await organiser.post('/tournaments', event)).id}`;
  await organiser.post(`${url}/entries`, { players: NAMES.map((name, at) => ({ name, declaredIndex: 4 + at })) });
  const { flights } = await organiser.post(`${url}/draw`, { start: 'interval', time: '09:00', order: 'listed' });
  const cards = await Promise.all(flights.map(({ id }) => organiser.get(`/rounds/${id}/live`)));
  const thruOf = async (card) => (await organiser.get(`/rounds/${card.id}/live`)).players.map((line) => line.thru);
  return { organiser, url, cards, thruOf, desk: await openPhone({ golfer: organiser, path: url }) };
}

async function watchingLinks(desk) {
  await button(desk, /^Share by link/).click();
  const forChat = await codeOnScreen(desk);
  await snap(desk, 'society-share');
  await desk.getByRole('radio', { name: 'Clubhouse TV' }).click();
  await see(desk, 'Open this in the TV’s browser');
  const forTelevision = await codeOnScreen(desk);
  await back(desk);
  return { forChat, forTelevision };
}

/** Each flight's link, in starting order, from a picture of its printed card. */
async function scoringLinks(desk, count) {
  await button(desk, /^Print/).click();
  await desk.getByRole('radio', { name: 'A4' }).click();
  const pdf = await printed(desk, 'Scorecards');
  await snap(desk, 'society-print');
  await back(desk);
  return Promise.all(Array.from({ length: count }, (_, position) => codeOnCard(pdf, position)));
}

/** For a flight that has lost its card. */
async function scoringLinkOnScreen(desk, position) {
  await button(desk, /^Flights/).click();
  await button(desk, /^Scoring link for/)
    .nth(position)
    .click();
  const link = await codeOnScreen(desk);
  await back(desk);
  await snap(desk, 'society-flights');
  await back(desk);
  return link;
}

/** Another visitor's phone, played through the API. */
async function markByLink(link, card, numbers) {
  const { token } = await server.guest.post('/auth/pass', { secret: new URL(link).hash.slice(1) });
  for (const number of numbers) {
    const scores = card.players.map((line) => ({ playerId: line.id, strokes: strokesOn(line, number) }));
    await httpCaller(server.origin, token).put(`/rounds/${card.id}/holes/${number}`, { scores });
  }
}

async function markWithNoSignal(page, card, numbers, whileCutOff) {
  await page.context().setOffline(true);
  for (const number of numbers) await tapIn(page, card, number);
  await see(page, `${numbers.length} holes waiting to send`);
  await snap(page, 'society-no-signal');
  await whileCutOff();
  await page.context().setOffline(false);
}

/** Loses the signal on the 17th, quits the browser, and scans the card again to finish. */
async function finishWithNoSignal({ page, reopen }, card, link) {
  await hasKeptApp(page);
  await page.reload();
  await button(page, 'Go to hole 17').click();
  await page.context().setOffline(true);
  await tapIn(page, card, 17);
  await see(page, '1 hole waiting to send');

  const reopened = await reopen({ offline: true, address: link });
  await tapIn(reopened, card, 18);
  await see(reopened, '2 holes waiting to send');
  await button(reopened, 'Finish round').click();
  await reopened.waitForURL(`**/rounds/${card.id}`);
  await snap(reopened, 'society-finished-no-signal');
}

async function signUp(page, name) {
  await button(page, 'Create an account').click();
  await field(page, 'Email').fill('hugo@example.com');
  await field(page, 'Password').fill('fairways and greens');
  await button(page, 'Create account').click();
  await field(page, 'Name').fill(name);
  await button(page, /^Home country/).click();
  await page.getByLabel('Search', { exact: true }).fill('France');
  await page.getByRole('radio', { name: 'France', exact: true }).click();
  await button(page, 'Continue').click();
}

test('a day for 24 runs from the tee sheet to the prizes, and only its organiser has an account', async () => {
  const { organiser, url, cards, thruOf, desk } = await drawTheDay();
  const { forChat, forTelevision } = await watchingLinks(desk);
  const links = await scoringLinks(desk, cards.length);

  const watcher = await follow(forChat);
  await see(watcher, '09:00 · Hole 1');
  assert.doesNotMatch(watcher.url(), /#/);
  await snap(watcher, 'society-tee-sheet');
  await markByLink(await scoringLinkOnScreen(desk, 2), cards[2], [1]);

  const hugosPhone = await openLastingPhone({ path: pathOf(links[0]) });
  let hugo = hugosPhone.page;
  await see(hugo, 'Which player are you?');
  await snap(hugo, 'society-who');
  await button(hugo, 'I’m Hugo Roux').click();
  await tapIn(hugo, cards[0], 1);
  await eventually(async () => assert.deepEqual(await thruOf(cards[0]), [1, 1, 1, 1]));

  await markWithNoSignal(hugo, cards[0], [2, 3], async () => {
    const caddie = await follow(links[1]);
    await button(caddie, 'I’m not playing, only marking').click();
    await tapIn(caddie, cards[1], 1);
    await eventually(async () => assert.deepEqual(await thruOf(cards[1]), [1, 1, 1, 1]));
    await caddie.close();
    assert.deepEqual(await thruOf(cards[0]), [1, 1, 1, 1]);
  });
  await eventually(async () => assert.deepEqual(await thruOf(cards[0]), [3, 3, 3, 3]));

  const television = await follow(forTelevision, { viewport: TELEVISION });
  await see(television, 'Hugo Roux');
  const holesLeft = [holesFrom(4, 16), holesFrom(2, 18), holesFrom(2, 18)];
  for (const [at, card] of cards.entries()) await markByLink(links[at], card, holesLeft[at] ?? holesFrom(1, 18));
  await watcher.getByRole('button', { name: /^tied 1 Kofi Tanaka/ }).waitFor();
  await snap(watcher, 'society-live');
  // He has finished on 38 points, and they have 34 after 16 holes.
  await see(television, /^Leaders: Kofi Tanaka, Grace Roux and Hugo Roux$/);
  await snap(television, 'society-television');

  await finishWithNoSignal(hugosPhone, cards[0], links[0]);
  assert.deepEqual(await thruOf(cards[0]), [16, 16, 16, 16]);
  hugo = await hugosPhone.reopen();
  await see(hugo, 'Playing in this?');
  await snap(hugo, 'society-summary');
  await eventually(async () => assert.deepEqual(await thruOf(cards[0]), [18, 18, 18, 18]));

  await button(desk, 'Check cards and finish').click();
  await see(desk, 'Every card is in');
  await button(desk, 'Finish the tournament').click();
  await button(desk, 'Finish').click();
  await see(watcher, 'Countback on the last 9 holes');
  await snap(watcher, 'society-results');

  const winners = async () => {
    const { prizes } = await organiser.get(`${url}/prizes`);
    assert.equal(prizes.length, NAMES.length);
    return prizes.slice(0, 3).map(({ name, points, decidedBy }) => [name, points, decidedBy]);
  };
  const podium = [
    ['Hugo Roux', 39, null],
    ['Kofi Tanaka', 38, 'last9'],
    ['Grace Roux', 38, 'last9'],
  ];
  assert.deepEqual(await winners(), podium);
  assert.ok((await organiser.get(url)).entries.every((entry) => !entry.userId));

  await signUp(hugo, 'Hugo Roux');
  await button(hugo, 'Claim as Hugo Roux').click();
  await see(hugo, 'It is yours once the organiser approves');
  await desk.goto(`${server.origin}/app${url}`);
  await see(desk, 'claims the card of Hugo Roux');
  await snap(desk, 'society-claim');
  await button(desk, /^Approve/).click();
  await button(hugo, 'Submit for handicap').click();
  await see(hugo, 'Submitted for handicap');
  assert.deepEqual(await winners(), podium);

  await button(desk, /^Share by link/).click();
  await button(desk, 'End the link').click();
  await snap(desk, 'society-end');
  await button(desk, 'End it').click();
  for (const page of [watcher, television]) await see(page, 'This link has ended');
});
