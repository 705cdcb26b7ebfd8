import { httpCaller, signUp } from '../../scripts/support/httpCaller.js';

// Journeys restart the server, which would break a connection kept open.
const requestOptions = { agent: false };

/** Sets the scene through the API. Shared with the app's Jest tests. */
export function apiAt(origin) {
  function withEmptyBodies(calls) {
    return {
      ...calls,
      post: (path, body = {}) => calls.post(path, body),
      put: (path, body = {}) => calls.put(path, body),
    };
  }

  return {
    guest: withEmptyBodies(httpCaller(origin, null, requestOptions)),

    makeGolfer: (displayName = 'Ana Lind', profile) =>
      signUp(origin, displayName, { profile: { country: 'US', ...profile }, requestOptions }).then(withEmptyBodies),

    async makeFriends(golfer, ...others) {
      for (const other of others) {
        const { id } = await golfer.post('/friendships', { toId: other.id });
        await other.post(`/friendships/${id}/accept`);
      }
    },
  };
}
