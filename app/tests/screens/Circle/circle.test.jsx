import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { pickMedia } from '../../../src/helpers/Device/mediaPicker.helper';
import {
  answerDialog,
  chooseFromLibrary,
  denyPhotos,
  fillIn,
  loseNextAnswer,
  makeFriends,
  makeGolfer,
  press,
  renderApp,
  setAirplaneMode,
} from '../../support/app';

test('with photo access denied, attaching is blocked with a way to the settings', async () => {
  denyPhotos();
  await renderApp({ golfer: await makeGolfer(), path: 'new-post' });
  await press('Add photos');

  expect((await answerDialog('Open settings')).title).toBe('Photo access is off');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test("a phone's video is measured in milliseconds, and one over a minute is not attached", async () => {
  await renderApp({ golfer: await makeGolfer(), path: 'new-post' });
  chooseFromLibrary({ uri: 'file:///long.mov', duration: 75_000, fileSize: 9_000_000 });
  await press('Add video');
  await screen.findByText('That video is 75 seconds long. Trim it to 60 seconds.');

  chooseFromLibrary({ uri: 'file:///swing.mov', duration: 8000, fileSize: 9_000_000 });
  await press('Add video');
  expect(await screen.findByText('Video attached')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('a HEIC photo leaves the phone as a JPEG', async () => {
  chooseFromLibrary({ uri: 'file:///green.heic', width: 4032, height: 3024, fileSize: 12_000_000 });
  const [{ part }] = await pickMedia('image');
  expect(part).toEqual({ uri: 'file:///green.heic.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
});

test('a video takes its first frame as a poster, and one with no frame to give is still attached', async () => {
  chooseFromLibrary({ uri: 'file:///swing.mov', duration: 8000, fileSize: 9_000_000 });
  expect((await pickMedia('video'))[0].poster.uri).toBe('file:///swing.mov@0.jpeg');
  chooseFromLibrary({ uri: 'file:///broken.mov', duration: 8000, fileSize: 9_000_000 });
  expect(await pickMedia('video')).toMatchObject([{ uri: 'file:///broken.mov', poster: null }]);
});

test("a golfer reports a friend's post, blocks them, and unblocks them from the profile", async () => {
  const [ana, ben] = [await makeGolfer('Ana Lind'), await makeGolfer('Ben Okafor')];
  await makeFriends(ana, ben);
  await ben.post('/posts', { text: 'Cheap clubs here' });
  await renderApp({ golfer: ana, path: 'circle' });
  await press("More about Ben Okafor's post");
  await press('Report this post');
  await press('Spam or a scam', 'radio');
  await press('Send report');
  await screen.findByText('Reported. The editor will look at it.');

  await press("More about Ben Okafor's post");
  await press('Block Ben Okafor');
  await press('Block');
  await screen.findByText('No posts yet');
  expect((await ben.get('/friendships')).items).toEqual([]);

  await renderApp({ golfer: ana, path: 'profile' });
  await press('Blocked golfers');
  await press('Unblock Ben Okafor');
  await screen.findByText('Nobody is blocked');
});

test('posting with no signal keeps the text, and Retry sends it', async () => {
  const ana = await makeGolfer('Ana Lind');
  await renderApp({ golfer: ana, path: 'circle' });
  await press('Write a post');
  await fillIn('Your post', 'Birdie on the last');
  await setAirplaneMode(true);
  await press('Post');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Birdie on the last');

  await setAirplaneMode(false);
  await press('Retry');
  await screen.findByRole('button', { name: 'Delete post' });
  expect((await ana.get('/feed')).items.map(({ text }) => text)).toEqual(['Birdie on the last']);
});

async function postAndLoseAnswer(until) {
  const ana = await makeGolfer('Ana Lind');
  await renderApp({ golfer: ana, path: 'circle' });
  await press('Write a post');
  await fillIn('Your post', 'Birdy');
  loseNextAnswer('/posts', until);
  await press('Post');
  return ana;
}

async function discardPost() {
  await press('Close');
  await answerDialog('Discard');
  await screen.findByRole('button', { name: 'Groups' });
}

test('Retry goes with a discarded post', async () => {
  await postAndLoseAnswer();
  await screen.findByRole('button', { name: 'Retry' });
  await discardPost();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a failure that comes after the post was discarded is told, with no Retry', async () => {
  let fail;
  await postAndLoseAnswer(new Promise((resolve) => (fail = resolve)));
  await discardPost();
  fail();
  await screen.findByText('You’re offline. Check your connection and try again.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test.each([
  ['Replace', 'Birdie'],
  ['Keep the first', 'Birdy'],
])('a post edited after its answer was lost asks, and "%s" leaves one post', async (choice, kept) => {
  const ana = await postAndLoseAnswer();
  await screen.findByRole('button', { name: 'Retry' });
  await fillIn('Your post', 'Birdie');
  await press('Retry');
  await answerDialog(choice);
  await screen.findByText('Posted');
  expect((await ana.get('/feed')).items.map(({ text }) => text)).toEqual([kept]);
});

test('a comment edited after its answer was lost is made once, and the edit stays in the box', async () => {
  const ana = await makeGolfer();
  const path = `/posts/${(await ana.post('/posts', { text: 'Nine?' })).id}`;
  await renderApp({ golfer: ana, path });
  await fillIn('Add a comment', 'At tne');
  loseNextAnswer(`${path}/comments`);
  await press('Send');
  await screen.findByRole('button', { name: 'Retry' });
  await fillIn('Add a comment', 'At ten');
  await press('Retry');
  await screen.findByText(/Your first try had gone through/);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('At ten');
  expect((await ana.get(`${path}/comments`)).items.map(({ text }) => text)).toEqual(['At tne']);
});

test('a group renamed after its answer was lost is made once, and the golfer is told', async () => {
  const ana = await makeGolfer();
  await renderApp({ golfer: ana, path: 'groups' });
  await press('Start a group');
  await fillIn('Group name', 'Dawn Patorl');
  loseNextAnswer('/groups');
  await press('Create group');
  await screen.findByRole('button', { name: 'Retry' });
  await fillIn('Group name', 'Dawn Patrol');
  await press('Retry');
  await screen.findByText(/Your first try had gone through/);
  expect((await ana.get('/me/groups')).items).toHaveLength(1);
});

test("a like and a comment on a friend's post are in the feed on going back", async () => {
  const [ana, ben] = [await makeGolfer('Ana Lind'), await makeGolfer('Ben Okafor')];
  await makeFriends(ana, ben);
  await ben.post('/posts', { text: 'Anyone for nine?' });
  await renderApp({ golfer: ana, path: 'circle' });
  await press('Comment');
  await fillIn('Add a comment', 'Count me in');
  await press('Send');
  await screen.findByRole('button', { name: 'Delete comment' });
  await press('Like, 0 likes', 'checkbox');

  await press('Back');
  expect(await screen.findByRole('checkbox', { name: 'Like, 1 like', checked: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
});
