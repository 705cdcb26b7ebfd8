import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { newId } from '../../../src/helpers/Device/id.helper';
import { answerDialog, fillIn, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';

const currentTab = (name) => screen.findByRole('tab', { name, selected: true });

test('acceptance check 1: a guest who opens Score is asked to sign in, and is back on Score after signing up', async () => {
  await renderApp();
  await currentTab('Courses');
  await press('Score', 'tab');
  expect(await screen.findByText('Sign in to keep score')).toBeOnTheScreen();

  await press('Create an account');
  await fillIn('Email', `${newId()}@example.com`);
  await fillIn('Password', 'short');
  await press('Create account');
  await screen.findByText('Choose a password of at least 8 characters.');
  await fillIn('Password', 'fairways and greens');
  await press('Create account');

  await fillIn('Name', 'Mei Tanaka');
  await press('Continue');
  await screen.findByText('Choose a country.');
  await press(/^Home country/);
  await fillIn('Search', 'jap');
  await press('Japan', 'radio');
  await press('Continue');

  await currentTab('Score');
  expect(screen.getByRole('button', { name: 'HCP: no handicap index yet' })).toHaveTextContent(/—/);
});

test('a refused sign-in keeps what was typed, and the linked screen opens after the right password', async () => {
  const golfer = await makeGolfer('Ana Lind');
  await renderApp({ path: 'profile' });
  await press('Sign in to your account');
  await fillIn('Email', golfer.email);
  await fillIn('Password', 'not my password');
  await press('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);

  await fillIn('Password', golfer.password);
  await press('Sign in');
  expect(await screen.findByText('Ana Lind')).toBeOnTheScreen();
});

test('opening with no signal keeps the golfer signed in, and a failed save can be retried', async () => {
  const golfer = await makeGolfer('Ana Lind');
  await setAirplaneMode(true);
  await renderApp({ golfer, path: 'profile/edit' });
  await screen.findByText('You’re offline');
  await fillIn('Name', 'Ana Berg');
  await press('Save');
  await screen.findByRole('button', { name: 'Retry' });

  await setAirplaneMode(false);
  await press('Retry');
  await currentTab('Score');
  expect((await golfer.get('/me')).displayName).toBe('Ana Berg');
});

test('leaving a changed profile asks first', async () => {
  await renderApp({ golfer: await makeGolfer(), path: 'profile/edit' });
  await fillIn('Name', 'Ana Berg');
  await press('Back');
  await answerDialog('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana Berg');
  await press('Back');
  await answerDialog('Discard');
  await currentTab('Score');
});

test('a session that the server has ended asks for sign-in and leaves the rest of the phone alone', async () => {
  const golfer = await makeGolfer();
  await golfer.post('/auth/sign-out');
  await AsyncStorage.setItem('unsent', 'three holes');
  await renderApp({ golfer, path: 'score' });
  await screen.findByText('Sign in to keep score');
  expect(await AsyncStorage.getItem('unsent')).toBe('three holes');
});

test('signing out ends the session on the server and on the phone', async () => {
  const golfer = await makeGolfer();
  await renderApp({ golfer });
  await press('Profile');
  await press('Sign out');
  await answerDialog('Sign out');
  await currentTab('Courses');
  await waitFor(() => expect(golfer.get('/me')).rejects.toThrow('401'));

  await renderApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
