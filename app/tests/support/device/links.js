// The scheme comes from the native manifest, which Jest does not have.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
  createURL: (path) => `golfcommunity:/${path}`,
}));
