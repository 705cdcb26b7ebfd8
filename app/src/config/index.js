import { Platform } from 'react-native';

/** The web build is served by the API itself; a phone has to be told where the API is. */
export const API_URL =
  Platform.OS === 'web' ? window.location.origin : (process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000');

export const WEB_BASE_PATH = 'app';
