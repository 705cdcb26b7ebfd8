import { randomUUID } from 'node:crypto';

/** Calls a running server. Each verb answers the body, and throws a refusal with its `status`. */
export function httpCaller(url, token) {
  const call = (method) => async (path, payload) => {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(payload),
    });
    const body = await response.json();
    if (response.ok) return body;
    throw Object.assign(new Error(`${method} ${path}: ${response.status} ${body.message}`), {
      status: response.status,
    });
  };
  return Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, call(verb.toUpperCase())]));
}

export async function signUp(url, displayName = 'Sample Golfer') {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID(), create: true };
  const { token, user } = await httpCaller(url).post('/auth/email', credentials);
  const client = httpCaller(url, token);
  await client.patch('/me', { displayName, country: 'GB' });
  return { id: user.id, token, ...client };
}
