import { screen, waitFor } from '@testing-library/react-native';
import { teeOff } from '../../../../e2e/support/cards';
import { answerDialog, fillIn, makeFriends, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

const holes = Array.from({ length: 18 }, (_, at) => ({ number: at + 1, par: 4, strokeIndex: at + 1 }));
const WHITE = { name: 'White', courseRating: 71.2, slope: 128, holes };
const YELLOW = { name: 'Yellow', courseRating: 69.5, slope: 122, holes };

async function openOnCourse(golfer, teeSets) {
  const course = await golfer.post('/courses', { name: 'Sample Heath', country: 'GB', teeSets });
  await renderApp({ golfer, path: `new-round?courseId=${course.id}` });
  await screen.findByRole('button', { name: 'Sample Heath' });
}

async function addGuest(button, name, handicap = '') {
  await press(button);
  await press('Guest', 'radio');
  await fillIn('Guest’s name', name);
  await fillIn('Handicap index', handicap);
  await press('Add guest');
  await screen.findByText(name);
}

async function startedCard(golfer) {
  await press('Start round');
  await waitFor(async () => expect((await golfer.get('/rounds')).items).toHaveLength(1));
  const { items } = await golfer.get('/rounds');
  return golfer.get(`/rounds/${items[0].id}/live`);
}

test('a four-ball off mixed tees shows each player’s strokes with the working, and a full side swaps', async () => {
  const ana = await makeGolfer('Ana');
  await openOnCourse(ana, [WHITE, YELLOW]);
  await press('Four-ball', 'radio');
  await screen.findByText('A match needs a player on each side.');
  await press('Stableford', 'radio');
  await addGuest('Add players', 'Ben', '12,4');
  await addGuest('Add players', 'Cho', '+1.6');
  await addGuest('Add players', 'Dev', '28');

  await press('Dev');
  await press('Yellow', 'radio');
  await press('Side A', 'radio');
  await screen.findByText('Index × slope 122 ÷ 113 + rating 69.5 − par 72');
  await screen.findByText('Gets 2 on holes 1, 2, 3, 4, 5, 6, and 1 on the rest');
  await press('Done');
  expect(await screen.findByRole('button', { name: '+2' })).toHaveTextContent(/Cho/);

  const { players } = await startedCard(ana);
  expect(players.map(({ name, side, playingHandicap }) => [name, side, playingHandicap])).toEqual([
    ['Ana', 'A', 0],
    ['Ben', 'B', 11],
    ['Cho', 'B', -2],
    ['Dev', 'A', 24],
  ]);
});

test('a group of two cards is set up for the back nine with no signal, and reaches the server afterwards', async () => {
  const [ana, ben] = await Promise.all([makeGolfer('Ana'), makeGolfer('Ben')]);
  await makeFriends(ana, ben);
  await openOnCourse(ana, [WHITE]);
  await press('Group', 'radio');
  await press('Add another card');
  await press('Friends', 'radio');
  await press('Ben', 'checkbox');
  await setAirplaneMode(true);
  await press('Add to the card');
  await press('All 18');
  await press('Back nine', 'radio');
  await press('Start round');
  await screen.findByRole('heading', { name: 'Hole 10' });

  await setAirplaneMode(false);
  await waitFor(async () => expect((await ben.get('/rounds')).items).toHaveLength(1));
  const card = await ben.get(`/rounds/${(await ben.get('/rounds')).items[0].id}/live`);
  expect(card.players.map((player) => [player.name, player.card])).toEqual([
    ['Ana', 1],
    ['Ben', 2],
  ]);
});

test('a tee with no rating is rated in place, and the round starts from it', async () => {
  const ana = await makeGolfer('Ana');
  await openOnCourse(ana, [{ name: 'White', holes }]);
  await press('Add rating and slope');
  await fillIn('Course rating', '70.1');
  await fillIn('Slope', '121');
  await press('Save rating');
  await screen.findByText('70.1 / 121');
  expect((await startedCard(ana)).players[0].tee).toMatchObject({ courseRating: 70.1, slope: 121 });
});

test('a typed +2.1 is still +2.1 after a restart with no signal, and signing out warns of the unsent hole', async () => {
  const ana = await makeGolfer('Ana');
  await openOnCourse(ana, [{ name: 'White', courseRating: 72, slope: 113, holes }]);
  await setAirplaneMode(true);
  await press('Ana');
  await fillIn('Handicap index', '+2.1');
  await press('Done');
  await press('Start round');
  await press('Ana, strokes 4', 'radio');
  await press('Save hole 1');
  await screen.findByRole('button', { name: 'Save hole 2' });

  await renderApp({ path: 'new-round' });
  expect(await screen.findByRole('button', { name: '+2' })).toHaveTextContent(/Ana/);
  expect(screen.getByText(/Index \+2\.1/)).toBeOnTheScreen();

  await renderApp({ path: 'profile' });
  await screen.findByText('Ana');
  await press('Sign out');
  expect((await answerDialog('Cancel')).message).toMatch(/^1 hole has not been sent yet/);
});

describe('setting up keeps only what the golfer chose', () => {
  async function takeOff(name) {
    await press(name);
    await press('Take off the card');
  }

  test.each([
    [undefined, '100%'],
    [90, '90%'],
  ])('a four-ball with an allowance of %s is played again as singles at %s', async (allowance, shown) => {
    const ana = await makeGolfer('Ana');
    const round = await teeOff(ana, { mode: 'fourball', allowance, players: [ana, 'Ben', 'Cho', 'Dev'] });
    await renderApp({ golfer: ana, path: `new-round?repeatId=${round.id}` });
    await takeOff('Cho');
    await takeOff('Dev');
    expect(screen.getByText(shown)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start round' })).toBeEnabled();
  });

  test('taking one player off a four-ball leaves the others on their sides', async () => {
    const ana = await makeGolfer('Ana');
    await openOnCourse(ana, [WHITE]);
    await press('Four-ball', 'radio');
    for (const name of ['Ben', 'Cho', 'Dev']) await addGuest('Add players', name);
    await takeOff('Ben');
    const card = await startedCard(ana);
    expect(card.players.map(({ side }) => side)).toEqual(['A', 'B', 'B']);
    expect(card).toMatchObject({ allowance: 90, allowanceFollows: true });
  });

  test('a handicap of 124 keeps its sheet open, and closing it keeps the old one', async () => {
    await openOnCourse(await makeGolfer('Ana'), [WHITE]);
    await addGuest('Add players', 'Ben', '18');
    await press('Ben');
    await fillIn('Handicap index', '124');
    await press('Done');
    expect(screen.getByText(/^A handicap runs from/)).toBeVisible();
    await press('Close');
    expect(screen.getByText(/^Index 18.0/)).toBeVisible();
  });

  test('a friend’s typed handicap is there for the next round', async () => {
    const [ana, ben] = await Promise.all([makeGolfer('Ana'), makeGolfer('Ben')]);
    await makeFriends(ana, ben);
    async function addBen() {
      await press('Add players');
      await press('Friends', 'radio');
      await press('Ben', 'checkbox');
      await press('Add to the card');
    }
    await openOnCourse(ana, [WHITE]);
    await addBen();
    await press('Ben');
    await fillIn('Handicap index', '21.3');
    await press('Done');
    const { courseId } = await startedCard(ana);

    await renderApp({ golfer: ana, path: `new-round?courseId=${courseId}` });
    await addBen();
    expect(screen.getByText(/^Index 21.3/)).toBeVisible();
  });

  test('a round starts from the tee that was opened on the course page', async () => {
    const ana = await makeGolfer('Ana');
    const teeSets = [WHITE, { ...YELLOW, name: 'Gold', gender: 'women' }];
    const course = await ana.post('/courses', { name: 'Sample Heath', country: 'GB', teeSets });
    await renderApp({ golfer: ana, path: `courses/${course.id}` });
    await press('Gold (women)');
    await screen.findByText('Slope');
    await press('Back');
    await press('Start a round');
    expect((await startedCard(ana)).players[0].tee.name).toBe('Gold');
  });
});
