import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { api } from '../../../src/services/Common/http.service';

/** How Android reports both a lost signal and a request that ran out of time. */
const networkErrorAfter = (ms) => async (request) => {
  jest.advanceTimersByTime(ms);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

test('a slow answer is a timeout and leaves the app online, though Android calls it a network error', async () => {
  await expect(api.get('/feed', {}, { adapter: networkErrorAfter(10_000) })).rejects.toMatchObject({ kind: 'timeout' });
  expect(onlineManager.isOnline()).toBe(true);
});

test('a signal lost before an upload’s own time is up puts the app offline', async () => {
  const upload = api.post('/media', {}, { timeout: 60_000, adapter: networkErrorAfter(30_000) });
  await expect(upload).rejects.toMatchObject({ kind: 'offline' });
  expect(onlineManager.isOnline()).toBe(false);
});

test('`npm run phone` points the app at its own server, whatever address app/.env has for a release', () => {
  process.env.EXPO_PUBLIC_DEV_API_URL = 'http://laptop.example:4000';
  jest.isolateModules(() => expect(require('../../../src/config').API_URL).toBe('http://laptop.example:4000'));
  delete process.env.EXPO_PUBLIC_DEV_API_URL;
});
