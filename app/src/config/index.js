import { Platform } from 'react-native';

// `npm run phone` has a setting of its own because, in development, Expo lets app/.env override the shell.
const SERVER_FOR_PHONES = __DEV__
  ? process.env.EXPO_PUBLIC_DEV_API_URL || process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:4000'
  : process.env.EXPO_PUBLIC_API_URL;

/** The web build is served by the API itself; a phone has to be told where the API is. */
export const API_URL = Platform.OS === 'web' ? window.location.origin : SERVER_FOR_PHONES;

export const WEB_BASE_PATH = 'app';
