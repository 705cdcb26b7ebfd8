import { screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { answerDialog, fillIn, guest, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';
import { followLink } from '../../support/device/links';

const sample = async (type) => (await guest.get(`/news?type=${type}`)).items[0];

test('a guest reads an article, and pages through an album', async () => {
  await renderApp({ path: 'news' });
  await press('Events', 'radio');
  await press('Run a Stableford for your friends');
  await screen.findByText(/two points for a net par/);
  await press('Back');

  await press('From first light to last putt');
  await press('Open photo 3 of 3');
  await press('Next photo');
  expect(await screen.findByText('Photo 1 of 3')).toBeOnTheScreen();
});

test('an article in the list opens with no signal', async () => {
  await renderApp({ path: 'news' });
  await screen.findByText('Run a Stableford for your friends');
  await setAirplaneMode(true);
  await press('Run a Stableford for your friends');
  expect(await screen.findByText(/two points for a net par/)).toBeOnTheScreen();
});

test('a video is not fetched until it is pressed', async () => {
  const video = await sample('video');
  await renderApp({ path: `news/${video.id}` });
  await screen.findByRole('button', { name: 'Play video' });
  expect(useVideoPlayer).not.toHaveBeenCalled();
  await press('Play video');
  expect(useVideoPlayer).toHaveBeenCalledWith(`${process.env.EXPO_PUBLIC_API_URL}/samples/long-putt.mp4`);
});

test('acceptance check 10: a second vote is rejected and the results are shown', async () => {
  const [golfer, poll] = [await makeGolfer(), await sample('poll')];
  await renderApp({ golfer, path: `news/${poll.id}` });
  await press('Driving', 'radio');
  await golfer.post(`/polls/${poll.id}/vote`, { choice: 3 });
  await press('Vote');
  await screen.findByText('You have already voted in this poll.');
  expect(await screen.findByText(/^Results: /)).toBeOnTheScreen();
});

test('a guest who signs in to vote does not have to choose again', async () => {
  const [golfer, poll] = [await makeGolfer(), await sample('poll')];
  await renderApp({ path: `news/${poll.id}` });
  await press('Driving', 'radio');
  await press('Vote');
  await fillIn('Email', golfer.email);
  await fillIn('Password', golfer.password);
  await press('Sign in');
  await screen.findByText('Your vote');
  const { myChoice, options } = await golfer.get(`/news/${poll.id}`);
  expect(myChoice).toBe(options.indexOf('Driving'));
});

test('a reply written with no signal is kept for Retry, and its author can delete it', async () => {
  const golfer = await makeGolfer();
  const thread = await golfer.post('/forum/threads', { title: 'Best ball for winter?' });
  await renderApp({ golfer, path: `forum/${thread.id}` });
  await fillIn('Add a reply', 'A yellow one');
  await setAirplaneMode(true);
  await press('Send');
  await screen.findByRole('button', { name: 'Retry' });
  await setAirplaneMode(false);
  await press('Retry');

  await press('Delete reply');
  expect(screen.getByText('A yellow one')).toBeOnTheScreen();
  await answerDialog('Delete');
  await screen.findByText('No replies yet');
});

test('a thread’s author follows a notice to its replies, which read in order and are counted', async () => {
  const [ann, ben] = [await makeGolfer(), await makeGolfer('Sample Ben')];
  const thread = await ann.post('/forum/threads', { title: 'Rake in or out?' });
  for (let n = 1; n <= 26; n++) await ben.post(`/forum/threads/${thread.id}/replies`, { text: `Point ${n}` });
  const points = () => screen.getAllByText(/^Point/).map(({ props }) => Number(props.children.slice(6)));

  await renderApp({ golfer: ann, path: 'inbox' });
  await press(/Sample Ben replied to “Rake in or out\?”/);
  await press('Show earlier replies');
  await screen.findByText('Point 1');
  expect(points()).toEqual(Array.from({ length: 26 }, (_, at) => at + 1));
  expect(screen.getByLabelText('Add a reply')).toHaveProp('multiline', true);

  await renderApp({ path: 'forum' });
  await screen.findByText('26 replies');
});

test('replying to a thread that was deleted meanwhile takes it off the screen and the list', async () => {
  const [ann, ben] = [await makeGolfer(), await makeGolfer()];
  const { id, title } = await ann.post('/forum/threads', { title: `Second thoughts ${ann.id}` });
  await renderApp({ golfer: ben, path: 'forum' });
  await press(new RegExp(title));
  await screen.findByText('No replies yet');
  await fillIn('Add a reply', 'Too late');
  await ann.delete(`/forum/threads/${id}`);
  await press('Send');
  await waitFor(() => expect(screen.queryAllByText(title, { includeHiddenElements: true }).length).toBe(0));
  expect(screen.queryByLabelText('Add a reply')).toBeNull();
});

test('a half-written reply stays with its thread when another is opened over it', async () => {
  const golfer = await makeGolfer();
  const first = await golfer.post('/forum/threads', { title: 'Spikes' });
  const second = await golfer.post('/forum/threads', { title: 'Trolleys' });
  await renderApp({ golfer, path: `forum/${first.id}` });
  await fillIn('Add a reply', 'Soft ones');
  await followLink(`forum/${second.id}`);
  await screen.findByText('Trolleys');
  expect(screen.getByLabelText('Add a reply')).toHaveDisplayValue('');
  await press('Back');
  expect(await screen.findByLabelText('Add a reply')).toHaveDisplayValue('Soft ones');
});
