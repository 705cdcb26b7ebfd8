import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { createURL } from 'expo-linking';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { WEB_BASE_PATH } from '../../config';
import { newId } from './id.helper';

// The provider returns to the sign-in screen, since Android also follows that link. In a browser it returns in a
// pop-up, which hands its answer to the page that opened it.
const RETURN_PATH = Platform.OS === 'web' ? `${WEB_BASE_PATH}/sign-in` : 'sign-in';
maybeCompleteAuthSession();

// Otherwise a provider that remembers this phone would let through whoever is holding it.
const ASK_AGAIN = { prompt: 'login', max_age: '0' };

async function authorise({ clientId, ...endpoints }, demands) {
  const [nonce, redirectUri] = [newId(), createURL(RETURN_PATH)];
  const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid'], extraParams: { nonce, ...demands } });
  const { type, error, params } = await request.promptAsync(endpoints);
  if (error && error.code !== 'access_denied') throw error;
  if (type !== 'success') return null;

  const proof = { code: params.code, extraParams: { code_verifier: request.codeVerifier } };
  const { idToken } = await exchangeCodeAsync({ clientId, redirectUri, ...proof }, endpoints);
  if (!idToken) throw new Error('The provider sent no ID token.');
  return { idToken, nonce };
}

/** Sends the golfer to the provider, with PKCE. Resolves to `{ idToken, nonce }`, or null if they back out. */
export const askProvider = (provider, { afresh = false } = {}) =>
  authorise(provider, afresh && ASK_AGAIN).catch((cause) => {
    throw new Error(`Signing in with ${provider.name} did not finish.`, { cause });
  });
