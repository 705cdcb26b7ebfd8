import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

const PASSWORD = 'a long walk spoiled';

/** Sets the scene through the API. Shared with the app's Jest tests, where `fetch` does not work. */
export function apiAt(origin) {
  async function call(token, method, path, body) {
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    };
    const sent = request(origin + path, { method, headers, agent: false }).end(body && JSON.stringify(body));
    const [response] = await once(sent, 'response');
    const answer = await text(response);
    if (response.statusCode >= 400) throw new Error(`${method} ${path} answered ${response.statusCode}: ${answer}`);
    return answer ? JSON.parse(answer) : null;
  }

  const callsAs = (token) => ({
    get: (path) => call(token, 'GET', path),
    post: (path, body = {}) => call(token, 'POST', path, body),
    put: (path, body = {}) => call(token, 'PUT', path, body),
    patch: (path, body) => call(token, 'PATCH', path, body),
    delete: (path) => call(token, 'DELETE', path),
  });
  const guest = callsAs(null);

  return {
    guest,

    /** A new account with its profile done, and `get`, `post` and so on to call the API as them. */
    async makeGolfer(displayName = 'Ana Lind', profile = {}) {
      const credentials = { email: `${randomUUID()}@example.com`, password: PASSWORD };
      const { token } = await guest.post('/auth/email', { ...credentials, create: true });
      const calls = callsAs(token);
      const user = await calls.patch('/me', { displayName, country: 'US', ...profile });
      return { id: user.id, displayName, user, token, ...credentials, ...calls };
    },

    async makeFriends(golfer, ...others) {
      for (const other of others) {
        const { id } = await golfer.post('/friendships', { toId: other.id });
        await other.post(`/friendships/${id}/accept`);
      }
    },
  };
}
