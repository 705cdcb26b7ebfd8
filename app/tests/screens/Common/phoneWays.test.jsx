import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SAMPLE_COURSE_ID, teeOff } from '../../../../e2e/support/cards';
import { Sheet } from '../../../src/components/Common';
import { STACK_ROUTES } from '../../../src/navigation/routes';
import { fillIn, makeGolfer, press, renderApp } from '../../support/app';
import { followLink } from '../../support/device/links';

const GUIDE = `courses/${SAMPLE_COURSE_ID}/guide`;
const onAndroid = Platform.OS === 'android' ? test : () => {};

onAndroid('the back button steps back from resetting a password, and keeps the email', async () => {
  await renderApp({ path: 'sign-in' });
  await fillIn('Email', 'ana@example.com');
  await press('Forgot your password?');
  await screen.findByText('Reset your password');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('a guest’s sheet opens after signing in, with no modal screen closing to make iOS drop it', async () => {
  const ana = await makeGolfer();
  await renderApp({ path: `courses/${SAMPLE_COURSE_ID}/scorecard` });
  await press(/Correct this card/);
  await fillIn('Email', ana.email);
  await fillIn('Password', ana.password);
  await press('Sign in');

  expect(await screen.findByText('Save card')).toBeOnTheScreen();
  expect(STACK_ROUTES.filter(({ options }) => options?.presentation)).toEqual([]);
});

test('on iOS a sheet that takes another’s place waits for it to go', async () => {
  const showing = (title) => (
    <NavigationContainer>
      <Sheet key={title} title={title} />
    </NavigationContainer>
  );
  render(showing('Flights with room'));
  await screen.findByText('Flights with room');

  screen.rerender(showing('New flight'));
  expect(screen.queryAllByText('New flight')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  expect(await screen.findByText('New flight')).toBeOnTheScreen();
});

test('a sheet makes way for a screen that a link opens, and comes back with what was typed', async () => {
  await renderApp({ golfer: await makeGolfer(), path: GUIDE });
  await press(/Add a private note/);
  await fillIn('Your note', 'Aim at the steeple');

  await followLink('inbox');
  await screen.findByText('Nothing new');
  expect(screen.queryByLabelText('Your note', { includeHiddenElements: true })).toBeNull();
  await press('Back');
  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Aim at the steeple');
});

test('started by its bare address, as Expo Go does it, the app returns to the hole', async () => {
  const ana = await makeGolfer();
  const round = await teeOff(ana);
  await renderApp({ golfer: ana, path: round.path });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`pencil:${ana.id}:${round.id}`)).toContain('"isOpen":true'),
  );

  await renderApp({ path: '/' });
  expect(await screen.findByText('Hole 1')).toBeOnTheScreen();
});
