import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { holesFrom, SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { answerDialog, fillIn, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

/** A stroke-play day with two listed players, and Ana joined by code. */
async function societyDay(setup) {
  const [organiser, ana] = [await makeGolfer('Olga Berg'), await makeGolfer('Ana Lind')];
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const details = { name: 'Sample Cup', date: '2020-06-05', format: 'stroke', divisionLimits: [12] };
  const event = await organiser.post('/tournaments', {
    ...details,
    courseId: SAMPLE_COURSE_ID,
    teeSetId: teeSets[0].id,
    ...setup,
  });
  const url = `/tournaments/${event.id}`;
  const players = [
    { name: 'Bob Roy', declaredIndex: 28 },
    { name: 'Cat Diaz', declaredIndex: 2 },
  ];
  await organiser.post(`${url}/entries`, { players });
  await ana.post('/tournaments/join', { joinCode: event.joinCode });

  async function draw() {
    const { flights } = await organiser.post(`${url}/draw`, { start: 'interval', time: '08:00' });
    const card = await organiser.get(`/rounds/${flights[0].id}/live`);
    const score = (marker, number, ...strokes) =>
      marker.put(`/rounds/${card.id}/holes/${number}`, {
        scores: strokes.map((each, at) => ({ playerId: card.players[at].id, strokes: each })),
      });
    return { score, par: card.players[0].tee.holes[0].par };
  }
  return { organiser, ana, event, url, draw, read: () => organiser.get(url) };
}

const row = (name) => screen.findByRole('button', { name });

test('New round’s tournament mode refuses a wrong code, and opens the flight for the right one', async () => {
  const day = await societyDay();
  await day.draw();
  await renderApp({ golfer: day.ana, path: 'new-round' });
  await press(/^Tournament/, 'radio');
  await fillIn('Join code', '000000');
  await press('Join');
  await screen.findByText(/No tournament has that code/);

  await fillIn('Join code', day.event.joinCode.toLowerCase());
  await press('Join');
  expect(await row('Save hole 1')).toBeOnTheScreen();
});

test('a player with no flight and no signal picks a partner and scores, and it reaches the board later', async () => {
  const day = await societyDay();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp({ golfer: day.ana, path: day.url });
  await press('Invite');
  expect(share.mock.calls[0][0].message).toContain(`/app/join/${day.event.joinCode}`);

  await setAirplaneMode(true);
  await press('Start my flight');
  await press('Cat Diaz', 'checkbox');
  await press('Start scoring');
  await press('Ana Lind, strokes 5', 'radio');
  await press('Cat Diaz, strokes 4', 'radio');
  await press('Save hole 1');
  await row('Save hole 2');

  // Meanwhile the organiser has drawn them into a flight with Bob.
  await day.draw();
  await setAirplaneMode(false);
  await screen.findByText(/Your flight has changed/);
  await screen.findByRole('radio', { name: 'Bob Roy, strokes 4' });
  await waitFor(async () =>
    expect((await day.ana.get(`${day.url}/leaderboard`)).rows).toMatchObject([
      { name: 'Cat Diaz', gross: 4 },
      { name: 'Ana Lind', gross: 5 },
      { name: 'Bob Roy', thru: 0 },
    ]),
  );
});

test('the preview of a list and the draw count the players with no handicap', async () => {
  const day = await societyDay();
  await renderApp({ golfer: day.organiser, path: `${day.url}/flights` });
  await press('Draw flights');
  await screen.findByText(/^1 player has no handicap/);

  await renderApp({ golfer: day.organiser, path: `${day.url}/players` });
  await press('Add a list');
  await fillIn('Names and handicaps', 'Group 1\nDan Ito\nEve Ng\nFay May 12');
  await press('Preview');
  expect(await screen.findByText(/^2 players have no handicap/)).toBeOnTheScreen();
});

test('a player takes over from an organiser who has deleted their account', async () => {
  const day = await societyDay();
  await day.organiser.delete('/me');
  await renderApp({ golfer: day.ana, path: day.url });
  await press('Become the organiser');
  await answerDialog('Take over');
  expect(await row('Edit tournament')).toBeOnTheScreen();
});

test('the board turns to net and to a division, and stays when the signal goes', async () => {
  const day = await societyDay();
  const { score, par } = await day.draw();
  await score(day.ana, 1, par, par - 1, par + 2);
  await renderApp({ golfer: day.ana, path: `${day.url}/leaderboard` });
  expect(await row('Cat Diaz')).toHaveTextContent(/^1Cat DiazHcp \+?\d+1−1$/);
  expect(await row('Find my row. 3')).toHaveTextContent(/^3Ana LindHcp \+?\d+1\+2$/);

  await press('Net', 'radio');
  await press('B: 12.1 and over', 'radio');
  expect(await row('Bob Roy')).toHaveTextContent(/^1Bob RoyHcp \d+1−/);
  expect(screen.queryByText('Cat Diaz')).toBeNull();

  await setAirplaneMode(true);
  await screen.findByText(/^Standings as of \d\d:\d\d$/);
  expect(screen.getByText('Bob Roy')).toBeOnTheScreen();
});

test('the organiser sets a handicap, moves a player and links a listed name to an account', async () => {
  const day = await societyDay();
  await day.draw();
  await renderApp({ golfer: day.organiser, path: `${day.url}/players` });
  await press(/Bob Roy/);
  await press(/Tee and handicap/);
  await fillIn('Handicap index', '+1.2');
  await press('Save');
  await screen.findByText(/Handicap \+1\.2$/);

  await press(/Move to another flight/);
  await press(/A new flight/, 'radio');
  await press('Save');
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'New flight' })).toBeNull());
  expect((await day.read()).flights).toHaveLength(2);

  await press('Link to an account');
  await press(/Ana Lind/, 'radio');
  await answerDialog('Link them');
  await screen.findByRole('heading', { name: 'Ana Lind' });
  expect((await day.read()).entries.map(({ name, index }) => [name, index])).toEqual([
    ['Ana Lind', -1.2],
    ['Cat Diaz', 2],
  ]);
});

test('a hole that arrives after the finish is shown to the organiser, who takes it', async () => {
  const day = await societyDay();
  const { score } = await day.draw();
  await score(day.ana, 1, 5, 5, 5);
  await day.organiser.post(`${day.url}/finish`);
  await score(day.ana, 2, 6);

  await renderApp({ golfer: day.organiser, path: day.url });
  await press('Look at them');
  await screen.findByText('3 unfinished cards');
  await press(/Bob Roy, hole 2/);
  await press('Use 6');
  await waitFor(async () =>
    expect((await day.organiser.get(`${day.url}/corrections`)).items).toMatchObject([
      { number: 2, to: { strokes: 6 } },
    ]),
  );
});

test('correcting a hole on the paper grid keeps the putts and fairway that were marked with it', async () => {
  const day = await societyDay();
  await day.draw();
  const { roundId, playerId, id } = (await day.read()).entries[0];
  await day.ana.put(`/rounds/${roundId}/holes/1`, { scores: [{ playerId, strokes: 4, putts: 2, fairway: 'hit' }] });

  await renderApp({ golfer: day.organiser, path: `${day.url}/players/${id}` });
  await press(/Enter a paper card/);
  await fillIn(/^Hole 1,/, '5');
  await press('Save card');
  await waitFor(async () =>
    expect((await day.ana.get(`/rounds/${roundId}/live`)).players[0].holes).toMatchObject([
      { strokes: 5, putts: 2, fairway: 'hit', corrected: true },
    ]),
  );
});

test('ahead of the day a player is not offered their card, and the organiser is asked first', async () => {
  const day = await societyDay({ date: '2099-06-05' });
  await day.draw();
  await renderApp({ golfer: day.ana, path: day.url });
  await row('See the flights');
  expect(screen.queryByRole('button', { name: 'Score my flight' })).toBeNull();

  await renderApp({ golfer: day.organiser, path: `${day.url}/flights` });
  await press(/^Score 08:00/);
  await answerDialog('Start now');
  expect(await row('Save hole 1')).toBeOnTheScreen();
});

test('the organiser is shown a listed name that has joined and scored, and links the two', async () => {
  const day = await societyDay();
  await (await day.draw()).score(day.ana, 1, 5, 5, 5);
  await day.organiser.post(`${day.url}/entries`, { players: [{ name: 'LIND, Ána' }] });
  await renderApp({ golfer: day.organiser, path: day.url });
  await press('Check and link');
  await press('Link to an account');
  await screen.findByText('Same name');
  await press(/Ana Lind/, 'radio');
  await answerDialog('Link them');
  await screen.findByRole('heading', { name: 'Ana Lind' });
  expect((await day.read()).entries.map(({ started }) => started)).toEqual([true, true, true]);
});

test('a player on an unrated tee is told to ask the organiser, who adds the rating', async () => {
  const [organiser, ana] = [await makeGolfer('Olga Berg'), await makeGolfer('Ana Lind')];
  const holes = holesFrom(1, 18).map((number) => ({ number, par: 4, strokeIndex: number }));
  const course = await organiser.post('/courses', {
    name: 'Paddock',
    country: 'GB',
    teeSets: [{ name: 'Only', holes }],
  });
  const details = { name: 'Cup', date: '2020-06-05', format: 'stroke', teeSetId: course.teeSets[0].id };
  const { id: tournamentId, joinCode } = await organiser.post('/tournaments', { ...details, courseId: course.id });
  const { entryId } = await ana.post('/tournaments/join', { joinCode });
  const card = await ana.post('/rounds', { mode: 'tournament', tournamentId, players: [{ entryId }] });
  const scores = [{ playerId: card.players[0].id, strokes: 5 }];
  for (const { number } of holes) await ana.put(`/rounds/${card.id}/holes/${number}`, { scores });
  await organiser.post(`/tournaments/${tournamentId}/finish`);

  await renderApp({ golfer: ana, path: `/tournaments/${tournamentId}` });
  await press('My card');
  await screen.findByText(/Ask the organiser to add the rating and slope/);

  await renderApp({ golfer: organiser, path: `/tournaments/${tournamentId}` });
  await press(/Add the rating/);
  await fillIn('Course rating', '70');
  await fillIn('Slope', '113');
  await press('Save rating');
  await screen.findByText('Rated 70.0 / 113');
  expect((await ana.post(`/rounds/${card.id}/submit`)).differential).toBe(20);
});

test('after the finish, a player is told once that the organiser has their late hole', async () => {
  const day = await societyDay();
  const { score } = await day.draw();
  for (const number of holesFrom(1, 16)) await score(day.ana, number, 5, 5, 5);
  await day.organiser.post(`${day.url}/finish`);
  await score(day.ana, 18, 5, 5, 5);

  await renderApp({ golfer: day.ana, path: day.url });
  await press('My card');
  await screen.findByText(/^Scores for hole 18 came late.* can accept them\.$/);
  expect(screen.getByText(/Ask the organiser to settle hole 17\.$/)).toBeOnTheScreen();
  expect(screen.queryByText(/came too late|Score hole/)).toBeNull();
});
