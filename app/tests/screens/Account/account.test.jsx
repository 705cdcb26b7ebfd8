import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Contact } from 'expo-contacts';
import { sendSMSAsync } from 'expo-sms';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { api } from '../../../src/services/Common/http.service';
import { fillIn, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';
import { chooseContact } from '../../support/device/contacts';

beforeEach(() => jest.clearAllMocks());

test('acceptance check 12: with contacts denied, Invite shows an explanation with a settings link', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ golfer: await makeGolfer(), path: 'friends' });
  await press('Invite from contacts');

  await screen.findByText(/Contacts access is off.*never leave this phone/);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(Contact.presentPicker).not.toHaveBeenCalled();
});

test('an invitation is drafted in the phone’s messages, to the number that the golfer chooses', async () => {
  await renderApp({ golfer: await makeGolfer('Sample Ann'), path: 'friends' });
  chooseContact();
  await press('Invite from contacts');
  await screen.findByText(/has no phone number/);

  chooseContact('01632 960002', '07700 900002', '07700 900002');
  await press('Invite from contacts');
  await press('Text 07700 900002');
  await waitFor(() => expect(sendSMSAsync).toHaveBeenCalledWith('07700 900002', expect.stringContaining('Sample Ann')));
});

test('a golfer backs out of the provider, then signs in through it with PKCE and is asked for a profile', async () => {
  // jest-expo's own fetch goes nowhere.
  jest.spyOn(global, 'fetch').mockImplementation(async (url, { method, headers, body }) => {
    const { data } = await axios({ url, method, headers, data: body });
    return { headers: new Map(), json: async () => data };
  });
  await renderApp({ path: 'sign-in' });
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  await press('Continue with Sample ID');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Continue with Sample ID', busy: false });
  expect(screen.queryByText(/did not finish/)).toBeNull();

  await press('Continue with Sample ID');
  await screen.findByText('Who’s on the tee?');
  expect(openAuthSessionAsync.mock.lastCall[0]).toContain('code_challenge_method=S256');
});

test('a notification switch is saved, and with no signal moves back and offers Retry', async () => {
  const golfer = await makeGolfer();
  const turnOff = async (name) => fireEvent(await screen.findByLabelText(name), 'valueChange', false);
  await renderApp({ golfer, path: 'profile/notifications' });
  await turnOff('Tags');
  await waitFor(async () => expect(await golfer.get('/me/notifications')).toEqual({ muted: ['tags'] }));

  await setAirplaneMode(true);
  await turnOff('Comments');
  await screen.findByRole('button', { name: 'Retry' });
  await waitFor(() =>
    expect(screen.getByLabelText('Comments')).toHaveProp(Platform.select({ ios: 'value', android: 'on' }), true),
  );
});

test('signing up shows and accepts the terms, and Profile links the operator’s pages', async () => {
  const expectOpened = (page) =>
    expect(openBrowserAsync).toHaveBeenLastCalledWith(`${process.env.EXPO_PUBLIC_API_URL}/${page}`);
  const post = jest.spyOn(api, 'post');
  await renderApp({ path: 'sign-in?mode=create' });
  await fillIn('Email', `terms-${Platform.OS}@example.com`);
  await fillIn('Password', 'a sample phrase');
  await press('Terms of use', 'link');
  expectOpened('terms');
  await press('Create account');
  await screen.findByText('Who’s on the tee?');
  expect(post).toHaveBeenCalledWith('/auth/email', expect.objectContaining({ acceptsTerms: true }));

  await renderApp({ golfer: await makeGolfer(), path: 'profile' });
  for (const [title, page] of Object.entries({ Support: 'support', 'Privacy policy': 'privacy' })) {
    await press(title, 'link');
    expectOpened(page);
  }
});
