import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { holesFrom, teeOff } from '../../../../e2e/support/cards';
import { fillIn, makeFriends, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

test('a hole is conceded where it is played, or later from the reminder of a blank', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { mode: 'fourball', players: [ana, 'Ben'] });
  await round.score([1], [0, null]);
  await round.score([2]);
  await renderApp({ golfer: ana, path: round.path });
  await press('Concede hole 1');
  await screen.findByText('Ana 1 up');

  await press('Concede, or make a call');
  await press('Who concedes the hole? Ben', 'checkbox');
  await screen.findByText('Ana 2 up');
  await press('Go to hole 4');
  await screen.findByRole('heading', { name: 'Hole 4' });
});

test('a Wolf’s pick that two phones made differently is shown with its authors, and a tap settles it', async () => {
  const [ana, ben] = await Promise.all([makeGolfer('Ana'), makeGolfer('Ben')]);
  await makeFriends(ana, ben);
  const round = await teeOff(ana, { mode: 'group', game: 'wolf', players: [ana, ben, 'Cho'] });
  await renderApp({ golfer: ana, path: round.path });
  await screen.findByText('Ana is the Wolf');
  await setAirplaneMode(true);
  await press(/With Cho/, 'checkbox');
  await ben.put(`/rounds/${round.id}/games/${round.id}/holes/1`, {
    call: { wolf: round.players[0].id, partner: null },
  });
  await setAirplaneMode(false);

  await screen.findByText('Ana took Cho, entered by you');
  await press('Ana went alone, entered by Ben');
  await waitFor(async () =>
    expect((await round.live()).games[0].calls).toMatchObject([{ clash: null, call: { partner: null } }]),
  );
});

test('nearest the pin is added in play for points on a chosen hole, and the shorter measurement holds it', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { players: [ana, 'Ben'] });
  await renderApp({ golfer: ana, path: round.path });
  await press('Round menu');
  await press('Games and stakes');
  await press('Add a side game');
  await press('Nearest the pin');
  await fillIn('Stake a hole', '2.5');
  await press('Paid in: USD');
  await press('Points', 'radio');
  await screen.findByText('Type a whole number.');
  await fillIn('Stake a hole', '3');
  await press('Options');
  await press('Hole 1', 'checkbox');
  await press('Add game');
  await screen.findByText('Nobody owes anything yet');

  await renderApp({ path: round.path });
  for (const [name, feet] of Object.entries({ Ana: '6,5', Ben: '12' })) {
    await press(`Nearest the pin ${name}`, 'checkbox');
    await press('Add distance');
    await fillIn('Distance in feet', feet);
    await press('Save distance');
    await screen.findByText('6.5 ft');
  }
  await round.score([1]);
  await renderApp({ path: `rounds/${round.id}/games` });
  await screen.findByText('Ben pays Ana 3 pts');
});

test('the snake opens the putts, and asks who holed out last before the hole is saved', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { players: [ana, 'Ben'], sideGames: [{ game: 'snake' }] });
  await renderApp({ golfer: ana, path: round.path });
  for (const key of ['Ana, strokes 5', 'Ana, putts 3', 'Ben, strokes 6', 'Ben, putts 3']) await press(key, 'radio');
  await press(/holed out last\? Ana/, 'checkbox');
  await press('Save hole 1');
  await press(/^Thru 1.*\+1 game$/);
  await screen.findByText('Ana holds the snake');
});

test('a pot paid on net scores is led by the best net', async () => {
  const ana = await makeGolfer('Ana');
  const players = [ana, { guestName: 'Ben', declaredIndex: 40 }];
  const round = await teeOff(ana, { players, stake: 5, options: { netPot: true } });
  await round.score([1], [0, 1]);
  await renderApp({ golfer: ana, path: round.path });
  await screen.findByText(/^Ben leads, −\d net$/);
});

test('a concession held by a submitted card is counted or turned down once the card is withdrawn', async () => {
  const [ana, ben] = await Promise.all([makeGolfer('Ana'), makeGolfer('Ben')]);
  await makeFriends(ana, ben);
  const round = await teeOff(ana, { mode: 'fourball', players: [ana, ben] });
  const url = `/rounds/${round.id}`;
  await round.score(holesFrom(1, 18));
  await ana.post(`${url}/finish`);
  await ana.post(`${url}/submit`);
  const call = { concede: round.players[0].id };
  for (const number of [1, 2]) await ben.put(`${url}/games/${round.id}/holes/${number}`, { call });
  await renderApp({ golfer: ana, path: `rounds/${round.id}/games` });
  await screen.findAllByText(/To count it, first withdraw/);
  expect(screen.queryByText('Count it')).toBeNull();

  await ana.post(`${url}/withdraw`);
  await renderApp({ path: `rounds/${round.id}/games` });
  await fireEvent.press((await screen.findAllByText('Turn it down'))[0]);
  await waitFor(() => expect(screen.getAllByText('Count it')).toHaveLength(1));
  await press('Count it');
  const settled = [
    { call: null, held: [] },
    { call, held: [] },
  ];
  await waitFor(async () => expect((await round.live()).games[0].calls).toMatchObject(settled));
});

test('a payment is owed back once no game has a stake, and a net game added in play names who has no handicap', async () => {
  const ana = await makeGolfer('Ana');
  const round = await teeOff(ana, { players: [ana, { guestName: 'Ben', declaredIndex: 9 }] });
  const [toId, fromId] = round.players.map(({ id }) => id);
  await ana.put(`/rounds/${round.id}/payments/${toId}`, { fromId, toId, amount: 3 });
  await renderApp({ golfer: ana, path: `rounds/${round.id}/games` });
  await screen.findByText('Ana pays Ben 3 pts');
  await press('Add a side game');
  await press('Skins');
  await screen.findByText(/there is none for Ana\./);
});
