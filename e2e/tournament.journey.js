import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { holesFrom, SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys();

const FIRST_NAMES = ['Émile', 'Grace', 'Hugo', 'Ingrid', 'Jun', 'Kofi', 'Leila', 'Marco', 'Noor', 'Oscar'];
const LAST_NAMES = ['Roux', 'Okafor', 'Featherstonehaugh', 'Tanaka'];
const LISTED = LAST_NAMES.flatMap((last) => FIRST_NAMES.map((first) => `${first} ${last}`)).slice(0, 38);
const CHAT = ['Saturday:', ...LISTED.map((name, at) => `${at + 1}. ${name} (${(4 + at * 0.7).toFixed(1)})`)].join('\n');

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const rowFor = (page, name) => page.getByRole('button', { name: new RegExp(`^(.* )?${name}`) });
const back = (page) => button(page, 'Back').click();

async function setUpTheDay(organiser) {
  const page = await openPhone({ golfer: organiser, path: 'tournaments' });
  await see(page, 'No tournaments yet');
  await button(page, 'Create').click();
  await field(page, 'Name').fill('Sample Society Cup');
  await page.getByRole('button', { name: /^Tee[: ]/ }).waitFor();
  await choose(page, '2');
  await snap(page, 'tournament-new');
  await button(page, 'Create tournament').click();

  await button(page, 'Add players').click();
  await button(page, 'Add a list').click();
  await field(page, 'Names and handicaps').fill(CHAT);
  await snap(page, 'tournament-paste');
  await button(page, 'Preview').click();
  await see(page, '1 line could not be read');
  await snap(page, 'tournament-preview');
  await button(page, 'Add 38 players').click();
  await see(page, 'Added 38 players');
  await snap(page, 'tournament-players');
  await back(page);
  return page;
}

async function joinByLink(golfer, { joinCode }) {
  const page = await openPhone({ golfer, path: `join/${joinCode.toLowerCase()}` });
  await field(page, 'Handicap index').fill('18');
  await snap(page, 'tournament-join');
  await button(page, 'Join').click();
  await see(page, 'No flight yet');
  return page;
}

async function drawShotgun(page) {
  await button(page, 'Make the flights').click();
  await button(page, 'Draw flights').click();
  await choose(page, 'Shotgun');
  await choose(page, 'Handicap');
  await snap(page, 'tournament-draw');
  await button(page, 'Make the draw').click();
  await see(page, '09:00 · Hole 1');
  await snap(page, 'tournament-flights');
  await back(page);
}

/** Everyone on the card makes a net par. */
async function markHole(page, card, number) {
  await page.getByRole('heading', { name: `Hole ${number}`, exact: true }).waitFor();
  for (const player of card.players) await choose(page, `${player.name}, strokes ${netPar(player, number)}`);
  await button(page, `Save hole ${number}`).click();
}

function netPar(player, number) {
  const { par, received } = player.tee.holes[number - 1];
  return par + received;
}

test('a 40-player shotgun Stableford runs from a pasted list to the prizes', async () => {
  const organiser = await server.makeGolfer('Olga Berg', { homeCourseId: SAMPLE_COURSE_ID });
  const [ana, ben] = [await server.makeGolfer('Ana Lind'), await server.makeGolfer('Ben Roy')];
  const desk = await setUpTheDay(organiser);
  const url = `/tournaments/${(await organiser.get('/tournaments')).items[0].id}`;
  const phones = [await joinByLink(ana, await organiser.get(url)), await joinByLink(ben, await organiser.get(url))];
  const entryNamed = async (name) => (await organiser.get(url)).entries.find((entry) => entry.name === name);
  await organiser.patch(`${url}/entries/${(await entryNamed('Ben Roy')).id}`, { declaredIndex: 6 });
  await drawShotgun(desk);

  const { flights } = await organiser.get(url);
  const cards = await Promise.all(flights.map(({ id }) => organiser.get(`/rounds/${id}/live`)));
  const [anasCard, bensCard] = [ana, ben].map(({ id }) =>
    cards.find((card) => card.players.some((line) => line.userId === id)),
  );
  const board = async () => (await organiser.get(`${url}/leaderboard`)).rows;
  const thruOf = async (name) => (await board()).find((row) => row.name === name).thru;
  assert.deepEqual(
    flights.map((flight) => flight.startHole),
    holesFrom(1, 10),
  );

  // Ana has seen her flight but not opened its card when she loses her signal.
  const [anasPhone, bensPhone] = phones;
  await Promise.all([anasPhone.waitForResponse(`**/rounds/${anasCard.id}`), see(anasPhone, 'You play with')]);
  await snap(anasPhone, 'tournament-home');
  await anasPhone.context().setOffline(true);
  for (const [page, card] of [
    [anasPhone, anasCard],
    [bensPhone, bensCard],
  ]) {
    await button(page, 'Score my flight').click();
    for (const number of card.order.slice(0, 2)) await markHole(page, card, number);
  }
  await eventually(async () => assert.equal(await thruOf('Ben Roy'), 2));
  assert.equal(await thruOf('Ana Lind'), 0);
  await anasPhone.context().setOffline(false);
  await eventually(async () => assert.equal(await thruOf('Ana Lind'), 2));

  // The markers' lines end level on 38, with Ben's birdies on the back nine. Everyone else drops some shots.
  const birdies = { 'Ana Lind': [1, 2], 'Ben Roy': [17, 18] };
  const overNetPar = ({ name }, number) =>
    birdies[name]
      ? -birdies[name].includes(number)
      : Number((name.length * number + name.charCodeAt(0)) % 7 < 1 + (name.length % 3));
  const [leaver, paper] = cards[0].players;
  async function playHoles(from, to) {
    for (const card of cards) {
      const marker = { [anasCard.id]: ana, [bensCard.id]: ben }[card.id];
      for (const number of card.order.slice(marker ? Math.max(2, from) : from, to)) {
        const playing = card.players.filter((line) => line !== paper && (line !== leaver || from === 0));
        const scores = playing.map((line) => ({
          playerId: line.id,
          strokes: netPar(line, number) + overNetPar(line, number),
        }));
        await (marker ?? organiser).put(`/rounds/${card.id}/holes/${number}`, { scores });
      }
    }
  }
  await playHoles(0, 7);

  await button(desk, /^Flights/).click();
  await rowFor(desk, leaver.name).click();
  await button(desk, /^Status/).click();
  await choose(desk, 'Withdrawn');
  await see(desk, 'Withdrawn. Scores are kept');
  await snap(desk, 'tournament-player');
  await back(desk);
  await rowFor(desk, paper.name).click();
  await button(desk, /^Enter a paper card/).click();
  await desk.getByRole('textbox', { name: /^Hole 1,/ }).click();
  await desk.keyboard.type(
    holesFrom(1, 18)
      .map((number) => netPar(paper, number))
      .join(''),
  );
  await snap(desk, 'tournament-paper');
  await button(desk, 'Save card').click();
  await eventually(async () => assert.equal(await thruOf(paper.name), 18));
  assert.deepEqual((({ name, status, thru }) => [name, status, thru])((await board()).at(-1)), [
    leaver.name,
    'withdrawn',
    7,
  ]);

  await bensPhone.getByRole('button', { name: /Leaderboard/ }).click();
  await rowFor(bensPhone, 'Find my row').waitFor();
  await snap(bensPhone, 'tournament-board');
  await bensPhone.setViewportSize({ width: 320, height: 568 });
  await rowFor(bensPhone, 'Find my row').click();
  await snap(bensPhone, 'tournament-board-small');

  const television = await openPhone({
    golfer: organiser,
    path: `${url}/screen`,
    viewport: { width: 1920, height: 1080 },
  });
  await see(television, 'Page 1 of 3');
  await snap(television, 'tournament-big-screen');
  await television.context().setOffline(true);
  await see(television, /Standings as of \d\d:\d\d/);
  // The pages come round every 30 s.
  await television.getByText('Page 3 of 3').waitFor({ timeout: 45_000 });
  await see(television, leaver.name);
  await snap(television, 'tournament-big-screen-offline');
  await television.close();

  await playHoles(7, 18);
  const anasLine = anasCard.players.find((line) => line.userId === ana.id);
  await desk.goto(`${server.origin}/app${url}/leaderboard`);
  await rowFor(desk, 'tied 1 Ana Lind').click();
  await button(desk, /^Enter a paper card/).click();
  for (const [number, change] of [
    [3, -1],
    [12, 1],
  ]) {
    await desk.getByRole('textbox', { name: new RegExp(`^Hole ${number},`) }).click();
    await desk.keyboard.type(String(netPar(anasLine, number) + change));
  }
  await button(desk, 'Save card').click();
  await eventually(async () => assert.equal((await organiser.get(`${url}/corrections`)).items.length, 2));

  await desk.goto(`${server.origin}/app${url}`);
  await rowFor(desk, 'tied 1 Ben Roy').waitFor();
  await snap(desk, 'tournament-live');
  await button(desk, 'Corrections').click();
  await see(desk, `${netPar(anasLine, 12)} → ${netPar(anasLine, 12) + 1}`);
  await snap(desk, 'tournament-corrections');
  await back(desk);
  await button(desk, 'Check cards and finish').click();
  await see(desk, 'Every card is in');
  await button(desk, 'Finish the tournament').click();
  await button(desk, 'Finish').click();
  await see(desk, 'Countback on the last 9 holes');
  await snap(desk, 'tournament-prizes');

  const { prizes } = await organiser.get(`${url}/prizes`);
  assert.deepEqual(
    prizes.slice(0, 2).map(({ name, points, decidedBy }) => [name, points, decidedBy]),
    [
      ['Ben Roy', 38, 'last9'],
      ['Ana Lind', 38, 'last9'],
    ],
  );
  assert.equal(prizes.length, 39);

  const downloadFrom = async (label) =>
    readFile(await (await Promise.all([desk.waitForEvent('download'), button(desk, label).click()]))[0].path());
  assert.match(String(await downloadFrom('Export CSV')), /^\uFEFFPlace,.*\r\n1,1,Ben Roy,/);
  assert.equal(String((await downloadFrom('Share image')).subarray(1, 4)), 'PNG');
});
