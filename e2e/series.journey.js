import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { PHONE } from './support/browser.js';
import { SAMPLE_COURSE_ID } from './support/cards.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';
import { tapHole } from './support/scoring.js';

const { server, openPhone } = await startJourneys({ DATA_DIR: 'memory' });

const TELEVISION = { width: 1920, height: 1080 };
const EUROPE = ['Émile Roux', 'Hugo Featherstonehaugh', 'Ingrid Berg', 'Marco Conti', 'Oscar Lind', 'Leila Haddad'];
const WORLD = ['Grace Okafor', 'Jun Tanaka', 'Kofi Mensah', 'Noor Khan', 'Priya Nair', 'Sam Whitlock'];

const row = (page, start) => page.getByRole('button', { name: new RegExp(`^\\W*${start}`) });
const radio = (page, name) => page.getByRole('radio', { name });
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();
const newOrganiser = (name) => server.makeGolfer(name, { homeCourseId: SAMPLE_COURSE_ID });
const latestSeries = async (golfer) => golfer.get(`/series/${(await golfer.get('/series')).items[0].id}`);
const latestRound = async (golfer) => golfer.get(`/tournaments/${(await latestSeries(golfer)).rounds.at(-1).id}`);

/** Scores a flight's first `holes`, each player taking `overPar(name, hole)` more than par. */
async function playFlight(organiser, { id }, holes, overPar) {
  const { players } = await organiser.get(`/rounds/${id}/live`);
  for (const { number, par } of players[0].tee.holes.slice(0, holes)) {
    const scores = players.map((player) => ({ playerId: player.id, strokes: par + overPar(player.name, number) }));
    await organiser.put(`/rounds/${id}/holes/${number}`, { scores });
  }
}

const wonBy = (team, holesWon) => (name, hole) => Number(hole <= holesWon && !team.includes(name));

async function pasteRoster(page, lines, count) {
  await button(page, 'Add players').click();
  await button(page, 'Add a list').click();
  await field(page, 'Names and handicaps').fill(lines.join('\n'));
  await button(page, 'Preview').click();
  await button(page, `Add ${count} players`).click();
  await see(page, 'claims their name');
  await snap(page, `series-roster-${count}`);
  await button(page, 'Back').click();
}

async function pairUp(page, sideSize) {
  for (let first = 0; first < EUROPE.length; first += sideSize) {
    const names = [EUROPE, WORLD].flatMap((team) => team.slice(first, first + sideSize));
    for (const name of names.slice(0, -1)) await tick(page, name);
    if (first === 2) await snap(page, `series-pairings-${sideSize}`);
    await tick(page, names.at(-1));
  }
  await see(page, 'Everyone has a match.');
  await button(page, 'Done').click();
}

/** From a series' own page, looks for `words` on its board and on the clubhouse screen. */
async function lookAtBoards(page, name, words) {
  await button(page, 'Standings').click();
  await see(page, words);
  await snap(page, `series-${name}-board`);
  await button(page, 'Clubhouse screen').click();
  await page.setViewportSize(TELEVISION);
  await see(page, /^Updated/);
  await see(page, words);
  await snap(page, `series-${name}-tv`);
  await page.setViewportSize(PHONE);
  await button(page, 'Close').click();
  await button(page, 'Back').click();
}

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFile(await file.path());
}

test('twelve play a cup over three sessions, with one match scored out of signal', async () => {
  const [organiser, sam] = [await newOrganiser('Sample Captain'), await server.makeGolfer('Sam Whitlock')];
  await server.makeFriends(organiser, sam);
  const page = await openPhone({ golfer: organiser, path: 'tournaments' });
  await radio(page, 'Trips and seasons').click();
  await button(page, 'Start a series').click();
  await see(page, 'What are you running?');
  await snap(page, 'series-question');
  await row(page, 'A cup').click();
  const details = {
    Name: 'Sample Links Cup',
    'First team': 'Europe',
    'Second team': 'World',
    'Points to play for': '12',
  };
  for (const [label, text] of Object.entries(details)) await field(page, label).fill(text);
  await snap(page, 'series-new-cup');
  await button(page, 'Create cup').click();
  const offTen = (team) => team.map((name) => `${name} 10`);
  await pasteRoster(page, ['Europe:', ...offTen(EUROPE), 'World:', ...offTen(WORLD)], 12);

  await button(page, 'Add session').click();
  await row(page, 'Played as').click();
  await radio(page, /^Better/).click();
  await snap(page, 'series-new-session');
  await button(page, 'Create session').click();
  await pairUp(page, 2);
  const first = await latestRound(organiser);
  assert.deepEqual(
    first.flights.map(({ time }) => time),
    ['09:00', '09:10', '09:20'],
  );
  for (const [at, flight] of first.flights.entries())
    await playFlight(organiser, flight, 18, wonBy(at === 1 ? WORLD : EUROPE, at));

  const secondDay = [
    button(page, 'Add session'),
    row(page, 'Course:'),
    page.getByText(/Lotus Terrace/).first(),
    row(page, 'Played as'),
    radio(page, /^Greensomes/),
    button(page, 'Create session'),
  ];
  for (const control of secondDay) await control.click();
  await pairUp(page, 2);
  const second = await latestRound(organiser);
  assert.ok(second.date > first.date && second.courseId !== first.courseId, 'Six taps set up another day and course');
  for (const flight of second.flights) await playFlight(organiser, flight, 14, wonBy(WORLD, 5));

  const cup = await latestSeries(organiser);
  await organiser.patch(`/series/${cup.id}/members/${cup.members.at(-1).id}`, { userId: sam.id });
  await button(page, 'Add session').click();
  await row(page, 'Played as').click();
  await radio(page, /^Singles/).click();
  await button(page, 'Create session').click();
  await pairUp(page, 1);
  const singles = await latestRound(organiser);
  for (const { id } of [second, singles]) await organiser.patch(`/tournaments/${id}`, { date: first.date });
  await playFlight(organiser, singles.flights[0], 16, wonBy(WORLD, 3));
  await playFlight(organiser, singles.flights[1], 11, wonBy(EUROPE, 2));
  await playFlight(organiser, singles.flights[5], 8, wonBy(WORLD, 8));

  const phone = await openPhone({ golfer: sam, path: `tournaments/${singles.id}` });
  await button(phone, 'Score my flight').click();
  await button(phone, 'Save hole 9').waitFor();
  await phone.context().setOffline(true);
  for (const hole of [9, 10]) await tapHole(phone, hole, { 'Leila Haddad': 5, 'Sam Whitlock': 4 });
  await see(phone, '10&8');
  await see(page, 'Projected 2½ – 6½');
  await snap(page, 'series-cup');
  await lookAtBoards(page, 'cup', '1 more to win');
  await phone.context().setOffline(false);
  await see(page, 'Won by World');

  await row(page, 'Image and CSV').click();
  assert.equal((await download(page, 'Share image')).toString('latin1', 1, 4), 'PNG');
  assert.match(
    String(await download(page, 'Export CSV')),
    /Leila Haddad,Sam Whitlock,World,10&8,0,1\r\nTotal,+1.5,6.5$/,
  );
  await snap(page, 'series-cup-share');
});

test("a group's season counts the best three of four events, in which members miss days", async () => {
  const organiser = await newOrganiser('Sample Secretary');
  const group = await organiser.post('/groups', { name: 'Sample Society' });
  const page = await openPhone({ golfer: organiser, path: `groups/${group.id}` });
  await radio(page, 'Leaderboard').click();
  await button(page, 'Start a series').click();
  await row(page, 'A season').click();
  await field(page, 'Name').fill('Sample Summer League');
  await field(page, 'Events that count').fill('3');
  await snap(page, 'series-new-season');
  await button(page, 'Create season').click();
  await pasteRoster(
    page,
    EUROPE.map((name) => `${name} 0`),
    6,
  );

  for (const absent of EUROPE.slice(1, 5)) {
    await button(page, 'Add event').click();
    await page.getByRole('switch', { name: 'Everyone plays' }).click();
    for (const name of [absent, EUROPE[5]]) await tick(page, name);
    await button(page, 'Create event').click();
    await button(page, 'Make the flights').waitFor();
    const url = `/tournaments/${(await latestRound(organiser)).id}`;
    const { flights } = await organiser.post(`${url}/draw`, { start: 'interval', time: '09:00' });
    await playFlight(organiser, flights[0], 18, (name, hole) => Number(hole <= [0, 1, 1, 2, 3][EUROPE.indexOf(name)]));
    await organiser.post(`${url}/finish`, {});
    await row(page, 'Overall standings').click();
  }
  await see(page, /^36$/);
  await lookAtBoards(page, 'season', /^51$/);
  const season = await latestSeries(organiser);
  const { rows } = await organiser.get(`/series/${season.id}/standings`);
  assert.deepEqual(
    rows.map(({ position, total }) => `${position} ${total}`),
    ['1 75', 'T2 51', 'T2 51', '4 42', '5 36', 'null null'],
  );
  await page.getByRole('button', { name: /Émile Roux/ }).click();
  await see(page, 'Not counted');
  await snap(page, 'series-season-member');
  await page.keyboard.press('Escape');

  await row(page, 'Share by link').click();
  const link = await page.getByText(/\/app\/pass/).innerText();
  const follower = await openPhone({ path: link.split('/app/')[1] });
  await see(follower, /^75$/);
  await snap(follower, 'series-by-link');
  await row(follower, 'Event 2').click();
  await radio(follower, 'Tee sheet').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Add event').waitFor();
  await button(page, 'Back').click();
  await see(page, '6 players · 4 events');
  await snap(page, 'series-group');
});

test('a championship shows its cut and the round in play, and an eclectic its best holes', async () => {
  const organiser = await newOrganiser('Sample Starter');
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const names = [...EUROPE, ...WORLD].slice(0, 8);
  const venue = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id, date: '2026-06-05', format: 'stroke' };
  async function played(details, holesByRound) {
    const { id: seriesId } = await organiser.post('/series', details);
    await organiser.post(`/series/${seriesId}/members`, { players: names.map((name) => ({ name })) });
    for (const [at, holes] of holesByRound.entries()) {
      const url = `/tournaments/${(await organiser.post('/tournaments', { ...venue, seriesId, name: `Round ${at + 1}` })).id}`;
      const { flights } = await organiser.post(`${url}/draw`, { start: 'interval', time: '09:00', order: 'standing' });
      const overPar = (name, hole) => (hole === 9 + at ? -1 : Number(hole <= names.indexOf(name)));
      for (const flight of flights) await playFlight(organiser, flight, holes, overPar);
      if (holes === 18) await organiser.post(`${url}/finish`, {});
    }
    return openPhone({ golfer: organiser, path: `series/${seriesId}` });
  }

  const open = await played(
    { name: 'Sample Open', scoring: 'total', options: { cut: { afterRound: 2, top: 4 } } },
    [18, 18, 18, 5],
  );
  await see(open, 'Thru 5');
  await snap(open, 'series-championship');
  await lookAtBoards(open, 'championship', 'CUT');

  const winter = await played({ name: 'Sample Winter Eclectic', scoring: 'eclectic' }, [18, 18]);
  await lookAtBoards(winter, 'eclectic', '−2');
  await winter.getByRole('button', { name: /Ingrid Berg/ }).click();
  await see(winter, '1 hole bettered');
  await snap(winter, 'series-eclectic-member');
});
