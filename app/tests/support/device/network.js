import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

const mockListeners = new Set();
let mockConnected = true;
let doomed = null;

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    mockListeners.add(listener);
    listener({ isConnected: mockConnected });
    return () => mockListeners.delete(listener);
  },
}));

const send = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = async (request) => {
  if (request.method === 'post' && request.url === doomed?.url) {
    const { until } = doomed;
    doomed = null;
    await Promise.all([send(request), until]);
  } else if (mockConnected) return send(request);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};

/** The next POST to `url` reaches the server and then fails on the phone, not before the promise `until` resolves. */
export function loseNextAnswer(url, until) {
  doomed = { url, until };
}

export async function setAirplaneMode(on) {
  mockConnected = !on;
  await act(async () => mockListeners.forEach((listener) => listener({ isConnected: mockConnected })));
}

beforeEach(() => {
  mockConnected = true;
  doomed = null;
});
