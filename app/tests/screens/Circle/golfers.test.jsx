import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillIn, guest, makeFriends, makeGolfer, press, renderApp } from '../../support/app';
import { followLink } from '../../support/device/links';

test('a name in the forum opens a profile, which shows an index only to friends', async () => {
  const [ann, ben] = [await makeGolfer(), await makeGolfer('Sample Ben')];
  const thread = await ben.post('/forum/threads', { title: 'Anyone for Sunday?' });
  await ben.post('/friendships', { toId: ann.id });
  await renderApp({ golfer: ann, path: `forum/${thread.id}` });
  await press(/Sample Ben/, 'link');
  await screen.findByText(/^Wants to be friends/);
  expect(screen.queryByText('Handicap index')).toBeNull();
  await press('Accept Sample Ben');
  await screen.findByText('Handicap index');
});

test('an invitation’s web address opens its sender in the app', async () => {
  const [ann, ben] = [await makeGolfer(), await makeGolfer()];
  await renderApp({ golfer: ann });
  await followLink(`golfers/${ben.id}`, `${process.env.EXPO_PUBLIC_API_URL}/app/`);
  await press('Add friend');
  await screen.findByText(/^You asked to be friends/);
});

test('search tells namesakes apart, friends included', async () => {
  const name = `Sample Twin ${Platform.OS}`;
  const [ann, twin] = [await makeGolfer(), await makeGolfer(name), await makeGolfer(name)];
  const [course] = (await guest.get('/courses?q=Gannet Point')).items;
  await twin.patch('/me', { homeCourseId: course.id });
  await makeFriends(ann, twin);
  await renderApp({ golfer: ann, path: 'friends' });
  await fillIn('Find golfers by name', name);
  expect(await screen.findAllByText(/Joined \d/)).toHaveLength(2);
  expect(screen.getAllByText(new RegExp(`^${course.name} · `))).toHaveLength(1);
});

test.each([
  ['withdrawn', ({ ben, url }) => ben.delete(url)],
  ['declined on another phone', ({ ann, url }) => ann.post(`${url}/decline`)],
])('accepting a request that was %s takes it off the list', async (_how, end) => {
  const [ann, ben] = [await makeGolfer(), await makeGolfer('Sample Ben')];
  const request = await ben.post('/friendships', { toId: ann.id });
  await renderApp({ golfer: ann, path: 'friends' });
  await screen.findByText('Sample Ben');
  await end({ ann, ben, url: `/friendships/${request.id}` });
  await press('Accept Sample Ben');
  await screen.findByText('No friends yet');
});
