// The phone's sign-in browser: it visits the provider, and hands back the link that it is sent on to.
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession() {},
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
  openAuthSessionAsync: jest.fn(async (url) => {
    const { headers } = await require('axios').get(url, { maxRedirects: 0, validateStatus: null });
    return { type: 'success', url: headers.location };
  }),
}));
