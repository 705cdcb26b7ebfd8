import { act, screen, waitFor } from '@testing-library/react-native';
import { holesFrom, SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { KEPT_ROUND_KEYS } from '../../../src/hooks/Scoring/useKeptRounds';
import { latestInboxQuery } from '../../../src/services/Account/inbox.api';
import { queryClient } from '../../../src/services/Common/cache.service';
import { answerDialog, fillIn, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

/** A stroke-play day with one flight drawn: Bob Roy from the list, and Ana, who joined by code. */
async function drawnDay(date = '2020-06-05') {
  const [organiser, ana] = [await makeGolfer('Olga Berg'), await makeGolfer('Ana Lind')];
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const course = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id };
  const { id, joinCode } = await organiser.post('/tournaments', {
    ...course,
    name: 'Sample Cup',
    date,
    format: 'stroke',
  });
  const url = `/tournaments/${id}`;
  await organiser.post(`${url}/entries`, { players: [{ name: 'Bob Roy', declaredIndex: 21 }] });
  await ana.post('/tournaments/join', { joinCode });
  const { entries, flights } = await organiser.post(`${url}/draw`, { start: 'interval', time: '08:00' });
  const [bobUrl, anaUrl] = entries.map((entry) => `${url}/entries/${entry.id}`);
  const score = (number, ...strokes) =>
    ana.put(`/rounds/${flights[0].id}/holes/${number}`, {
      scores: strokes.map((each, at) => ({ playerId: entries[at].playerId, strokes: each })),
    });
  const grossByName = async () =>
    Object.fromEntries((await organiser.get(`${url}/leaderboard`)).rows.map(({ name, gross }) => [name, gross]));
  return { organiser, ana, url, joinCode, bobUrl, anaUrl, roundId: flights[0].id, score, grossByName };
}

const nextPoll = (queryKey) => act(() => queryClient.refetchQueries({ queryKey }));

async function tapFirstHole({ ana, url, taps = ['Bob Roy, strokes 6', 'Ana Lind, strokes 5'] }) {
  await renderApp({ golfer: ana, path: url });
  await press('Score my flight');
  for (const name of taps) await press(name, 'radio');
}

test('the final board and the clubhouse screen put a whole card above a better nine, gross and net', async () => {
  const day = await drawnDay();
  for (const number of holesFrom(1, 18)) await day.score(number, ...(number <= 9 ? [6, 3] : [6]));
  await day.organiser.post(`${day.url}/finish`);
  for (const view of ['leaderboard', 'screen', 'screen?net=true']) {
    await renderApp({ golfer: day.organiser, path: `${day.url}/${view}` });
    expect((await screen.findAllByText(/^(Bob Roy|Ana Lind)$/))[0]).toHaveTextContent('Bob Roy');
  }
});

test('a listed player who joins by link is asked, and takes the handicap and flight that were theirs', async () => {
  const day = await drawnDay();
  await renderApp({ golfer: await makeGolfer('Bob Roy'), path: `join/${day.joinCode}` });
  await press('Join');
  await answerDialog('That’s me');
  await screen.findByRole('radio', { name: 'Ana Lind, strokes 5' });
  expect((await day.organiser.get(day.url)).entries).toMatchObject([
    { name: 'Bob Roy', index: 21 },
    { name: 'Ana Lind' },
  ]);
});

test('the organiser corrects the handicap of a player who has started, and Corrections lists it', async () => {
  const day = await drawnDay();
  await day.score(1, 5, 5);
  await renderApp({ golfer: day.organiser, path: `${day.url}/players` });
  await press(/Bob Roy/);
  await press(/Tee and handicap/);
  await fillIn('Handicap index', '12');
  await press('Save');
  await screen.findByText(/Handicap 12\.0$/);

  await renderApp({ golfer: day.ana, path: day.url });
  await press('Corrections');
  expect(await screen.findByText('21.0 → 12.0')).toBeOnTheScreen();
});

test('a withdrawn player who taps Finish is offered their own card alone', async () => {
  const day = await drawnDay();
  await day.score(1, 5, 5);
  await day.organiser.patch(day.anaUrl, { status: 'withdrawn' });
  await renderApp({ golfer: day.ana, path: day.url });
  await press('Score my flight');
  await press('Round menu');
  await press(/Finish round/);
  await answerDialog('Finish my card');
  const lines = async () => (await day.ana.get(`/rounds/${day.roundId}/live`)).players;
  await waitFor(async () => expect(await lines()).toMatchObject([{ finished: false }, { finished: true }]));
});

test.each([
  ['a partner', 'bobUrl'],
  ['the marker', 'anaUrl'],
])('taps survive when %s is moved before Save', async (_who, moved) => {
  const day = await drawnDay();
  await tapFirstHole(day);
  await day.organiser.post(`${day[moved]}/move`, { time: '09:00', startHole: 1 });
  await nextPoll(KEPT_ROUND_KEYS.all);
  await waitFor(() => expect(screen.queryByRole('radio', { name: 'Bob Roy, strokes 6' })).toBeNull());
  if (moved === 'bobUrl') await press('Save hole 1');
  await waitFor(async () => expect(await day.grossByName()).toEqual({ 'Ana Lind': 5, 'Bob Roy': 6 }));
});

/** Answers a function that reads the lines of the round that Ana keeps. */
async function keepHoleOfDeletedEvent(day, meanwhile) {
  await tapFirstHole(day);
  await setAirplaneMode(true);
  await press('Save hole 1');
  await screen.findByRole('button', { name: 'Save hole 2' });
  await day.organiser.delete(day.url);
  await meanwhile?.();
  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save hole 2' })).toBeNull());

  await press('See what is unsent');
  await press('Keep as my own round');
  await screen.findByRole('button', { name: 'Save hole 2' });
  return async () => {
    const [{ id }] = (await day.ana.get('/rounds')).items;
    return (await day.ana.get(`/rounds/${id}/live`)).players;
  };
}

test('holes scored with no signal in an event since deleted can be kept as a round of one’s own', async () => {
  const keptLines = await keepHoleOfDeletedEvent(await drawnDay());
  await waitFor(async () => {
    expect(await keptLines()).toMatchObject([
      { name: 'Bob Roy', gross: 6, declaredIndex: 21 },
      { name: 'Ana Lind', gross: 5 },
    ]);
  });
});

test('a kept scramble flight is still one side with one ball', async () => {
  const day = await drawnDay();
  await day.organiser.patch(day.url, { play: 'scramble' });
  await day.organiser.post(`${day.url}/teams/draw`, {});
  await day.organiser.post(`${day.url}/draw`, { start: 'interval', time: '08:00' });
  const keptLines = await keepHoleOfDeletedEvent({ ...day, taps: [/strokes 4$/] });
  const line = { side: 'A', gross: 4, holes: [{ clash: null }] };
  await waitFor(async () => expect(await keptLines()).toMatchObject([line, line]));
});

test('a kept flight leaves out a withdrawn fifth player, and the name of a partner who has deleted their account', async () => {
  const day = await drawnDay();
  const eve = await makeGolfer('Eve Gone');
  const { entryId } = await eve.post('/tournaments/join', { joinCode: day.joinCode });
  const { items } = await day.organiser.post(`${day.url}/entries`, { players: [{ name: 'Cat' }, { name: 'Dan' }] });
  await day.organiser.patch(`${day.url}/entries/${items[0].id}`, { status: 'withdrawn' });
  for (const { id } of [{ id: entryId }, ...items]) {
    await day.organiser.post(`${day.url}/entries/${id}/move`, { flightId: day.roundId });
  }
  const keptLines = await keepHoleOfDeletedEvent(day, () => eve.delete('/me'));
  await waitFor(async () =>
    expect((await keptLines()).map(({ name }) => name)).toEqual(['Bob Roy', 'Ana Lind', 'Guest', 'Dan']),
  );
});

test('the organiser is shown the scores of a removed player, and puts the player back', async () => {
  const day = await drawnDay();
  await day.organiser.delete(day.bobUrl);
  await day.score(1, 6, 5);
  await renderApp({ golfer: day.organiser, path: day.url });
  await press('Look at them');
  await press(/Bob Roy, hole 1/);
  await press('Put back in the tournament');
  await press(/Put in a flight/);
  await press(/08:00/, 'radio');
  await press('Use 6');
  await waitFor(async () => expect(await day.grossByName()).toEqual({ 'Ana Lind': 5, 'Bob Roy': 6 }));
});

test('the organiser changes the join code', async () => {
  const day = await drawnDay();
  await renderApp({ golfer: day.organiser, path: day.url });
  await press('Edit tournament');
  await press(/Change the join code/);
  await answerDialog('Change it');
  await screen.findByText(/^The new code is/);
  expect((await day.organiser.get(day.url)).joinCode).not.toBe(day.joinCode);
});

test('an entrant is told that the event is deleted, and it is no longer upcoming', async () => {
  const day = await drawnDay('2099-06-05');
  await renderApp({ golfer: day.ana, path: 'score' });
  await screen.findByText('Upcoming');
  await waitFor(() => expect(queryClient.getQueryData(latestInboxQuery.queryKey)).toBeDefined());
  await day.organiser.delete(day.url);
  await nextPoll(latestInboxQuery.queryKey);
  await screen.findByText('Olga Berg cancelled Sample Cup');
  await waitFor(() => expect(screen.queryByText('Upcoming')).toBeNull());
});

test('a listed name with scores waits for the organiser, who approves it and can unlink it', async () => {
  const [day, bob] = [await drawnDay(), await makeGolfer('Bob Roy')];
  const accountOfBob = async () => (await day.organiser.get(day.url)).entries[0].userId;
  await day.score(1, 6, 5);
  await bob.post('/tournaments/join', { joinCode: day.joinCode });
  await renderApp({ golfer: bob, path: day.url });
  await press('Check that entry');
  await answerDialog('That’s me');
  await screen.findByText('You take the place of Bob Roy once the organiser approves.');

  await renderApp({ golfer: day.organiser, path: day.url });
  await press('Approve: Bob Roy as Bob Roy');
  await waitFor(async () => expect(await accountOfBob()).toBe(bob.id));
  await renderApp({ golfer: day.organiser, path: day.bobUrl.replace('entries', 'players') });
  await press(/^Unlink from this account/);
  await answerDialog('Unlink');
  await waitFor(async () => expect(await accountOfBob()).toBeNull());
});
