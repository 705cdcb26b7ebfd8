import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Calls a running server. Each verb answers the body, and throws a refusal with its `status`. The app's Jest tests use
 * it too, and `fetch` does not work there.
 */
export function httpCaller(url, token, requestOptions) {
  const call = (method) => async (path, payload) => {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(payload && { 'content-type': 'application/json' }),
    };
    const sent = request(url + path, { method, headers, ...requestOptions }).end(payload && JSON.stringify(payload));
    // A connection that breaks mid-answer fails the reading below, and need not be raised twice.
    const [response] = await once(
      sent.on('error', () => {}),
      'response',
    );
    const [status, body] = [response.statusCode, await text(response)];
    if (status >= 400) throw Object.assign(new Error(`${method} ${path} answered ${status}: ${body}`), { status });
    return body ? JSON.parse(body) : null;
  };
  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, call(verb.toUpperCase())]));
}

/** A new account with its profile done, and `get`, `post` and so on to call the API as them. */
export async function signUp(
  url,
  displayName = 'Sample Golfer',
  { email = `${randomUUID()}@example.com`, profile, requestOptions } = {},
) {
  const credentials = { email, password: 'a long walk spoiled' };
  const { token } = await httpCaller(url, null, requestOptions).post('/auth/email', { ...credentials, create: true });
  const calls = httpCaller(url, token, requestOptions);
  const user = await calls.patch('/me', { displayName, country: 'GB', ...profile });
  return { id: user.id, displayName, user, token, ...credentials, ...calls };
}
