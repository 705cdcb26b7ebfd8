import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

// The scheme comes from the native manifest, which Jest does not have.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
  createURL: (path) => `golfcommunity://${path}`,
}));

/** Taps a link while the app is open. */
export function followLink(path, prefix = 'golfcommunity://') {
  const [, listener] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
  return act(async () => listener({ url: prefix + path }));
}
