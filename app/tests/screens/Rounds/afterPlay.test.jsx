import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { holesFrom, teeOff } from '../../../../e2e/support/cards';
import { answerDialog, fillIn, makeFriends, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

async function finishedRound(golfer, { holes = 18, ...setup } = {}) {
  const round = await teeOff(golfer, setup);
  await round.score(holesFrom(1, holes));
  await golfer.post(`/rounds/${round.id}/finish`);
  return round;
}

const statuses = async (golfer) => (await golfer.get('/rounds')).items.map((round) => round.status);

test('acceptance check 11: the card goes to the share sheet as an image, and the tagged friend opens it from the inbox', async () => {
  const [ana, ben] = await Promise.all([makeGolfer('Ana Lind'), makeGolfer('Ben Okafor')]);
  await makeFriends(ana, ben);
  const round = await finishedRound(ana, { holes: 3, visibility: 'private' });
  await renderApp({ golfer: ana, path: `rounds/${round.id}` });
  await screen.findByRole('button', { name: 'Score hole 4' });
  await press('Share');
  await press(/Tag friends/);
  await press('Ben Okafor', 'checkbox');
  await press('Done');
  await press('Share and tag 1');
  await screen.findByText('Tagged 1 friend');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/view.png', expect.objectContaining({ mimeType: 'image/png' }));

  await renderApp({ golfer: ben, path: 'score' });
  await press(/^Inbox, \d unread/);
  await press(/Ana Lind tagged you in a round/);
  await screen.findByText('Ana’s stats');
  expect(screen.queryByText('Delete round')).toBeNull();
  await waitFor(async () => expect((await ben.get('/notifications')).unread).toBe(0));
});

test('a round is submitted and withdrawn, and one deleted with no signal stays out of the history', async () => {
  const ana = await makeGolfer('Ana Lind');
  await finishedRound(ana);
  await renderApp({ golfer: ana, path: 'score' });
  await press(/Finished/);
  await press('Submit for handicap');
  await screen.findByText(/Your index appears after 3 rounds/);
  expect(await statuses(ana)).toEqual(['submitted']);

  await press(/Submitted for handicap/);
  await screen.findByText('This round is in your record. Your index appears after 3 rounds.');
  await press('Back');

  await press('Withdraw from handicap');
  await answerDialog('Withdraw');
  await waitFor(async () => expect(await statuses(ana)).toEqual(['completed']));

  await setAirplaneMode(true);
  await press('Delete round');
  await answerDialog('Delete round');
  await screen.findByRole('button', { name: 'New round' });
  expect(screen.queryByText('Recent rounds')).toBeNull();
  await setAirplaneMode(false);
  await waitFor(async () => expect(await statuses(ana)).toEqual([]));
});

test('a course’s stars are asked for after one round there, and given in one tap', async () => {
  const ana = await makeGolfer('Ana Lind');
  const [first, second] = [await finishedRound(ana, { holes: 1 }), await finishedRound(ana, { holes: 2 })];
  await renderApp({ golfer: ana, path: 'rounds' });
  const open = async (place) => {
    fireEvent.press((await screen.findAllByRole('button', { name: /Gannet Point/ }))[place]);
    await screen.findByText('Your stats');
  };
  await open(1);
  await screen.findByText(`How was ${first.courseName}?`);
  await press('Back');
  await open(0);
  expect(screen.queryByText(`How was ${second.courseName}?`)).toBeNull();

  await press('Back');
  await open(1);
  await press('4 stars', 'radio');
  await screen.findByRole('button', { name: 'Add words or photos' });
  expect((await ana.get(`/courses/${first.courseId}/reviews`)).mine.stars).toBe(4);
  await ana.delete(`/courses/${first.courseId}/review`);
});

test('two friends’ separate rounds are compared, and a round’s putts are read back hole by hole', async () => {
  const [ana, ben, cho] = await Promise.all(['Ana Lind', 'Ben Okafor', 'Cho Park'].map((name) => makeGolfer(name)));
  await makeFriends(ana, ben, cho);
  const bens = await teeOff(ben);
  const par = bens.parOf(1);
  const scores = [{ playerId: bens.players[0].id, strokes: par + 1, putts: 3, fairway: 'hit', gir: true }];
  await ben.put(`/rounds/${bens.id}/holes/1`, { scores });
  await finishedRound(cho, { holes: 2 });

  await renderApp({ golfer: ana, path: 'rounds' });
  await press('Friends’', 'radio');
  await press(/Ben Okafor/);
  await press('Hole by hole', 'radio');
  await screen.findByLabelText(/^Hole 1, yards \d+, par \d, \d, bogey, putts 3, fairway hit, green hit$/);
  await press('Compare');
  await screen.findByRole('button', { name: 'Against: Cho Park' });
  expect(await screen.findByLabelText(`Hole 1: ${par + 1} against ${par}`)).toBeOnTheScreen();
});

test('a golfer is found by name and asked, a request is accepted, and a friend is removed', async () => {
  const [ana, ben, cho] = await Promise.all([makeGolfer('Ana Lind'), makeGolfer('Ben Okafor'), makeGolfer()]);
  const name = `Cho ${cho.id.slice(0, 8)}`;
  await cho.patch('/me', { displayName: name });
  await ben.post('/friendships', { toId: ana.id });
  const circle = async () => (await ana.get('/friendships')).items.map(({ golfer, status }) => [golfer.id, status]);

  await renderApp({ golfer: ana, path: 'friends' });
  await press('Accept Ben Okafor');
  await press('Remove Ben Okafor');
  await answerDialog('Remove');
  await screen.findByText('No friends yet');
  await fillIn('Find golfers by name', name);
  await press(`Add ${name}`);
  await screen.findByRole('button', { name: `Cancel request to ${name}` });
  expect(await circle()).toEqual([[cho.id, 'requested']]);
});

test('a double tap on Submit does not go on to press Share, which takes its place', async () => {
  const ana = await makeGolfer('Ana Lind');
  const round = await finishedRound(ana);
  await renderApp({ golfer: ana, path: `rounds/${round.id}` });
  const tapAt = async (timestamp, name) =>
    fireEvent.press(await screen.findByRole('button', { name }), {
      nativeEvent: { timestamp, pageX: 150, pageY: 800 },
    });

  await tapAt(1000, 'Submit for handicap');
  await screen.findByText('Submitted for handicap');
  await tapAt(1200, 'Share');
  await expect(screen.findByText('Tag friends', {}, { timeout: 300 })).rejects.toThrow();
  await tapAt(2000, 'Share');
  await screen.findByText('Tag friends');
});

test('correcting a submitted round withdraws it first, so that the keys are not locked', async () => {
  const ana = await makeGolfer('Ana Lind');
  const round = await finishedRound(ana);
  await ana.post(`/rounds/${round.id}/submit`);
  await renderApp({ golfer: ana, path: `rounds/${round.id}` });
  await press('Correct a score');
  await answerDialog('Withdraw');
  await screen.findByText('Tap a hole to change it.');
  await waitFor(async () => expect(await statuses(ana)).toEqual(['completed']));
});

test('putts kept on only some holes say so, in the summary and on the shared picture', async () => {
  const ana = await makeGolfer('Ana Lind');
  const round = await teeOff(ana);
  await round.score(holesFrom(3, 18));
  for (const number of [1, 2]) {
    const scores = [{ playerId: round.players[0].id, strokes: 5, putts: 2 }];
    await ana.put(`/rounds/${round.id}/holes/${number}`, { scores });
  }
  await ana.post(`/rounds/${round.id}/finish`);
  await renderApp({ golfer: ana, path: `rounds/${round.id}` });
  await screen.findByText('on 2 holes');
  await press('Share');
  await screen.findByText(/Putts\s4 on 2 holes/);
});

test('playing again after a substitution starts with the four who finished', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { mode: 'fourball', players: [ana, 'Ben', 'Cy', 'Dee'] });
  await ana.patch(`/rounds/${round.id}/players/${round.players[3].id}`, { retired: true });
  await ana.post(`/rounds/${round.id}/players`, { guestName: 'Gus', side: 'B', joinHole: 10 });
  await ana.post(`/rounds/${round.id}/finish`);
  await renderApp({ golfer: ana, path: `rounds/${round.id}` });
  await press(/^Play again/);
  await press('Start round');
  await screen.findByRole('radio', { name: 'Gus, strokes 4' });
  expect(screen.queryByRole('radio', { name: 'Dee, strokes 4' })).toBeNull();
});
