import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

const mockListeners = new Set();
let mockConnected = true;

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
axios.defaults.adapter = (request) =>
  mockConnected ? send(request) : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, request));

export async function setAirplaneMode(on) {
  mockConnected = !on;
  await act(async () => mockListeners.forEach((listener) => listener({ isConnected: mockConnected })));
}

beforeEach(() => {
  mockConnected = true;
});
