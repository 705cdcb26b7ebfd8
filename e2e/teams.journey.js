import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';

const { server, openPhone } = await startJourneys({ DATA_DIR: 'memory' });

const TELEVISION = { width: 1920, height: 1080 };
const FIRST_NAMES = ['Émile', 'Grace', 'Hugo', 'Ingrid', 'Jun', 'Kofi', 'Leila', 'Marco'];
const LAST_NAMES = ['Roux', 'Okafor', 'Featherstonehaugh', 'Tanaka', 'Silva', 'Novak', 'Haddad', 'Kim', 'Walsh'];
const PLAYERS = Array.from({ length: 72 }, (_, at) => ({
  name: `${FIRST_NAMES[at % 8]} ${LAST_NAMES[at % 9]}`,
  declaredIndex: ((at * 37) % 300) / 10,
}));
const TEAM_NAMES = ['The Sample Fairway Finders of Gannet Point', 'Sample Owls', 'Sample Larks'];

const typed = (players) => players.map(({ name, declaredIndex }) => `${name} ${declaredIndex}`);
const LIST = [
  ...TEAM_NAMES.map((name, at) => `${name}: ${typed(PLAYERS.slice(4 * at, 4 * at + 4)).join(', ')}`),
  ...typed(PLAYERS.slice(12)),
].join('\n');

const choose = (page, name) => page.getByRole('radio', { name }).click();
const tick = (page, name) => page.getByRole('checkbox', { name }).click();

async function setUpScramble(organiser) {
  const page = await openPhone({ golfer: organiser, path: 'tournaments/new' });
  await field(page, 'Name').fill('Sample Charity Scramble');
  await choose(page, 'Stroke play');
  await button(page, /^Played as/).click();
  await choose(page, /^Scramble/);
  await snap(page, 'teams-new');
  await button(page, 'Create tournament').click();

  await button(page, 'Add players').click();
  await button(page, 'Add a list').click();
  await field(page, 'Names and handicaps').fill(LIST);
  await button(page, 'Preview').click();
  await button(page, 'Add 72 players').click();
  await see(page, 'Added 72 players');
  await button(page, 'Back').click();

  await button(page, 'Make the teams').click();
  await button(page, 'By hand').click();
  await field(page, 'Team name').fill('Sample Wrens');
  for (const { name } of PLAYERS.slice(12, 16)) await tick(page, name);
  await snap(page, 'teams-by-hand');
  await button(page, 'Save the team').click();
  await see(page, '56 players without a team');
  await button(page, 'Draw the rest').click();
  await button(page, 'Draw again').waitFor();
  await snap(page, 'teams-list');
  await button(page, 'Back').click();

  await button(page, 'Make the flights').click();
  await button(page, 'Draw flights').click();
  await choose(page, 'Shotgun');
  await button(page, 'Make the draw').click();
  await see(page, '09:00 · Hole 1');
  return page;
}

test('a 72-player scramble runs from a pasted list to the team prizes', async () => {
  const organiser = await server.makeGolfer('Olga Berg', { homeCourseId: SAMPLE_COURSE_ID });
  const desk = await setUpScramble(organiser);
  const url = `/tournaments/${(await organiser.get('/tournaments')).items[0].id}`;
  const { flights, entries, joinCode } = await organiser.get(url);
  const teamsOn = ({ id }) => [...new Set(entries.filter(({ roundId }) => roundId === id).map(({ team }) => team))];
  assert.deepEqual(
    flights.map((flight) => [flight.entryIds.length, teamsOn(flight).length]),
    Array(18).fill([4, 1]),
  );
  const cards = await Promise.all(flights.map(({ id }) => organiser.get(`/rounds/${id}/live`)));
  const cardOf = (team) => cards.find((card) => teamsOn(card).includes(team));
  const rowOf = async (team) => (await organiser.get(`${url}/leaderboard`)).rows.find(({ name }) => name === team);
  const pars = cards[0].players[0].tee.holes.map(({ par }) => par);

  // An Owl marks the team's one ball, with a tap a hole and no signal.
  const marker = await server.makeGolfer(PLAYERS[5].name);
  await marker.post('/tournaments/join', { joinCode });
  await marker.post(`${url}/entries/${entries[5].id}/claim`);
  const phone = await openPhone({ golfer: marker, path: url });
  await button(phone, 'Score my flight').click();
  for (const number of cardOf('Sample Owls').order.slice(0, 2)) {
    await phone.getByRole('heading', { name: `Hole ${number}`, exact: true }).waitFor();
    await phone.context().setOffline(true);
    await choose(phone, new RegExp(`, strokes ${pars[number - 1] - 1}$`));
    await button(phone, `Save hole ${number}`).click();
  }
  await snap(phone, 'teams-hole');
  await phone.context().setOffline(false);
  await eventually(async () => assert.equal((await rowOf('Sample Owls')).toPar, -2));

  async function playHoles(from, to) {
    for (const [at, card] of cards.filter((each) => each !== cardOf('Sample Larks')).entries()) {
      for (const number of card.order.slice(card === cardOf('Sample Owls') ? Math.max(2, from) : from, to)) {
        const strokes = pars[number - 1] - Number((number + at) % (3 + (at % 4)) === 0);
        await organiser.put(`/rounds/${card.id}/holes/${number}`, {
          scores: [{ playerId: card.players[3].id, strokes }],
        });
      }
    }
  }
  await playHoles(0, 9);
  const { playingHandicap } = await rowOf('Sample Owls');
  await organiser.patch(`${url}/entries/${entries[4].id}`, { status: 'withdrawn' });

  await button(phone, /Leaderboard/).click();
  await button(phone, /^Find my row.*Sample Owls.*thru 9/).waitFor();
  await snap(phone, 'teams-board');
  await phone.close();
  const television = await openPhone({ golfer: organiser, path: `${url}/screen?net=true`, viewport: TELEVISION });
  await see(television, 'Sample Larks');
  await snap(television, 'teams-big-screen');
  await television.close();

  await marker.delete('/me');
  await playHoles(9, 18);
  const owls = await rowOf('Sample Owls');
  assert.deepEqual([owls.status, owls.thru, owls.playingHandicap], ['playing', 18, playingHandicap]);

  await desk.goto(`${server.origin}/app${url}/teams/${entries[8].id}`);
  await button(desk, /^Enter a paper card/).click();
  await desk.getByRole('textbox', { name: /^Hole 1,/ }).click();
  await desk.keyboard.type(pars.map((par, at) => par - Number(at < 12)).join(''));
  await button(desk, 'Save card').click();
  await see(desk, 'thru 18');
  await snap(desk, 'teams-team');

  await desk.goto(`${server.origin}/app${url}/check`);
  await see(desk, 'Every card is in');
  await button(desk, 'Finish the tournament').click();
  await button(desk, 'Finish').click();
  await see(desk, /Countback on the last/);
  await snap(desk, 'teams-prizes');
  const [download] = await Promise.all([desk.waitForEvent('download'), button(desk, 'Export CSV').click()]);
  const csv = String(await readFile(await download.path()))
    .trim()
    .split('\r\n');
  assert.equal(csv.length, 19);
  assert.match(csv[1], /^1,1,Sample Larks,"Émile Walsh, .*",Playing,\d+,18,\d+,-12,/);
});

test('two teams play four-ball matches, paired by tapping names, and a walkover is halved', async () => {
  const organiser = await server.makeGolfer('Olga Berg');
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const venue = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id, date: '2020-06-05' };
  const event = await organiser.post('/tournaments', {
    ...venue,
    name: 'Sample Club Match',
    format: 'match',
    play: 'betterBall',
  });
  const url = `/tournaments/${event.id}`;
  const players = PLAYERS.slice(0, 16).map((player, at) => ({ ...player, team: at % 2 ? 'Visitors' : 'Home' }));
  const { items: entries } = await organiser.post(`${url}/entries`, { players });
  async function playMatch(first, holes, strokes) {
    const flight = entries.slice(first, first + 4).map(({ id }) => ({ entryId: id }));
    const card = await organiser.post('/rounds', { mode: 'tournament', tournamentId: event.id, players: flight });
    const scores = card.players.map(({ id, side }) => ({ playerId: id, strokes: strokes[side] }));
    for (const number of card.order.slice(0, holes))
      await organiser.put(`/rounds/${card.id}/holes/${number}`, { scores });
  }
  await playMatch(0, 10, { A: 3, B: 7 });
  await playMatch(4, 2, { A: 7, B: 3 });
  await playMatch(8, 0, {});

  const desk = await openPhone({ golfer: organiser, path: `${url}/flights` });
  await button(desk, 'By hand').click();
  for (const { name } of players.slice(12)) await tick(desk, name);
  await snap(desk, 'matches-pairing');
  await Promise.all([desk.waitForResponse(`**${url}/flights/*`), button(desk, 'Make the flight').click()]);
  for (const at of [12, 14]) await organiser.patch(`${url}/entries/${entries[at].id}`, { status: 'withdrawn' });

  await desk.goto(`${server.origin}/app${url}/leaderboard`);
  await button(desk, /Walkover/).click();
  await button(desk, /^Result/).click();
  await choose(desk, /^Halved/);
  await button(desk, /^Result.*Halved/).waitFor();
  await snap(desk, 'matches-match');
  await button(desk, 'Back').click();
  await see(desk, 'Projected 1½');
  await snap(desk, 'matches-board');
  await desk.setViewportSize(TELEVISION);
  await button(desk, 'Clubhouse screen').click();
  await see(desk, 'Home 1½ – ½ Visitors');
  await snap(desk, 'matches-big-screen');
});
