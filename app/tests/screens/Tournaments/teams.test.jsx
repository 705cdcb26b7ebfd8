import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { answerDialog, fillIn, makeFriends, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

/** A pairs event, in which Ana plays for the Owls with Bob. */
async function pairsDay(format) {
  const [organiser, ana] = [await makeGolfer('Olga Berg'), await makeGolfer('Ana Lind')];
  await makeFriends(organiser, ana);
  const { teeSets } = await ana.get(`/courses/${SAMPLE_COURSE_ID}`);
  const venue = { courseId: SAMPLE_COURSE_ID, teeSetId: teeSets[0].id, date: '2020-06-05' };
  const { id } = await organiser.post('/tournaments', { ...venue, name: 'Sample Pairs', format, play: 'greensomes' });
  const url = `/tournaments/${id}`;
  const players = [
    { userId: ana.id, team: 'Owls' },
    { name: 'Bob Roy', team: 'Owls' },
    { name: 'Cat Diaz', team: 'Larks' },
    { name: 'Dee Fox', team: 'Larks' },
  ];
  await organiser.post(`${url}/entries`, { players });
  return { organiser, ana, url };
}

test.each([
  [
    'stableford',
    ['Larks'],
    {
      rows: [
        { name: 'Larks', thru: 1 },
        { name: 'Owls', thru: 1 },
      ],
    },
  ],
  ['match', ['Bob Roy', 'Cat Diaz', 'Dee Fox'], { matches: [{ leader: 'B', thru: 1 }] }],
])('a %s flight of two pairs starts with no signal, and takes one score a side', async (format, ticked, board) => {
  const { ana, url } = await pairsDay(format);
  await renderApp({ golfer: ana, path: url });
  await press('Start my flight');
  await setAirplaneMode(true);
  for (const name of ticked) await press(name, 'checkbox');
  await press('Start scoring');
  await press('Ana & Bob, strokes 5', 'radio');
  await press('Cat & Dee, strokes 4', 'radio');
  await press('Save hole 1');
  await screen.findByRole('button', { name: 'Save hole 2' });
  await setAirplaneMode(false);
  await waitFor(async () => expect(await ana.get(`${url}/leaderboard`)).toMatchObject(board));
});

test('the organiser renames a team and changes a player, and is asked before a new format undoes the draw', async () => {
  const { organiser, url } = await pairsDay('stableford');
  await organiser.post(`${url}/draw`, { start: 'interval', time: '08:00' });
  await renderApp({ golfer: organiser, path: `${url}/teams` });
  await press(/^Owls/);
  await press('Edit the team');
  await fillIn('Team name', 'Wrens');
  for (const name of ['Ana Lind', 'Dee Fox']) await press(name, 'checkbox');
  await press('Save the team');
  await screen.findByRole('button', { name: /^Dee Fox/ });
  expect((await organiser.get(url)).entries.map(({ team }) => team)).toEqual([null, 'Wrens', 'Larks', 'Wrens']);

  await renderApp({ golfer: organiser, path: `${url}/edit` });
  await press(/^Played as/);
  await press(/^Individuals/, 'radio');
  await press('Save');
  await answerDialog('Change it');
  await waitFor(async () => expect(await organiser.get(url)).toMatchObject({ play: null, allowance: 95, flights: [] }));
});
