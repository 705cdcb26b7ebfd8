import { screen } from '@testing-library/react-native';
import { SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { fillIn, makeFriends, makeGolfer, press, renderApp } from '../../support/app';

test('a player is given a team, and a session is paired by tapping names', async () => {
  const golfer = await makeGolfer('Olga Berg', { homeCourseId: SAMPLE_COURSE_ID });
  const teams = [
    { name: 'Owls', colour: 'blue' },
    { name: 'Larks', colour: 'red' },
  ];
  const { id } = await golfer.post('/series', { name: 'Sample Cup', scoring: 'cup', options: { teams } });
  await golfer.post(`/series/${id}/members`, { players: [{ name: 'Ann', team: 'Owls' }, { name: 'Bob' }] });
  await renderApp({ golfer, path: `series/${id}` });
  await press('Pick the teams');
  await press('Larks');
  await screen.findByText('Owls 1 · Larks 1');
  await press('Back');
  await press('Add session');
  await screen.findByRole('button', { name: /^Holes/ });
  await press('Create session');
  await press('Ann', 'checkbox');
  await press('Bob', 'checkbox');
  await screen.findByText('Everyone has a match.');

  const [{ sides }] = (await golfer.get(`/series/${id}/standings`)).matches;
  expect(sides.map(({ team, name }) => `${team} ${name}`)).toEqual(['Owls Ann', 'Larks Bob']);
});

test('a cut and a second organiser are saved, and a blank figure is refused beside its field', async () => {
  const [golfer, friend] = [await makeGolfer('Olga Berg'), await makeGolfer('Sam Second')];
  await makeFriends(golfer, friend);
  const { id } = await golfer.post('/series', {
    name: 'Sample Open',
    scoring: 'total',
    options: { cut: { afterRound: 2, top: 20 } },
  });
  await renderApp({ golfer, path: `series/${id}` });
  await press('Edit series');
  await fillIn('Players who go on', '');
  await press('Save');
  await screen.findByText(/The number who make the cut/);
  await fillIn('Players who go on', '8');
  await press('Second organiser: Nobody');
  await press('Sam Second', 'radio');
  await press('Save');
  await screen.findByText(/Top 8 and ties after round 2/);
  expect((await friend.get(`/series/${id}`)).secondOrganiserId).toBe(friend.id);
});
