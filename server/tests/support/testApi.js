import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { buildApp } from '../../src/app.js';
import { readConfig } from '../../src/config.js';
import { startSession } from '../../src/features/accounts/sessions.js';
import './quickEngine.js';
import { openTestDatabase } from './testDatabase.js';

/**
 * The real app on an empty database, closed after the file's tests. `guest` and each `golfer()` have `get`, `post`,
 * `put`, `patch` and `delete`, which answer the body and fail on a refusal, and `send`, which answers any response.
 */
export async function startApi(env = {}) {
  const db = await openTestDatabase();
  const app = await buildApp({
    db,
    config: readConfig({ DATA_DIR: 'memory', RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...env }),
  });
  app.addHook('onSend', holdToDocumentedShape);
  await app.ready();
  after(() => app.close().then(db.close));

  async function golfer(displayName = 'Sample Golfer') {
    const { id } = await db.one(`insert into users (email, display_name, country) values ($1, $2, 'GB') returning id`, [
      `${randomUUID()}@example.com`,
      displayName,
    ]);
    const token = await startSession(db, id);
    return { id, displayName, token, ...clientFor(app, token) };
  }

  return { app, db, golfer, guest: clientFor(app), withToken: (token) => clientFor(app, token) };
}

export async function befriend(asker, asked) {
  const request = await asker.post('/friendships', { toId: asked.id });
  return asked.post(`/friendships/${request.id}/accept`);
}

/** Checks a refusal's status and wording, and answers its body. */
export async function assertRefused(sending, status, message = /./) {
  const response = await sending;
  assert.equal(response.status, status, JSON.stringify(response.body));
  assert.match(response.body.message, message);
  return response.body;
}

function clientFor(app, token) {
  async function send(method, url, payload, headers) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const response = await app.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = response.headers['content-type']?.includes('json') && response.body;
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  const succeed = (method) => async (url, payload) => {
    const { status, body } = await send(method, url, payload);
    assert.equal(status, 200, `${method} ${url}: ${JSON.stringify(body)}`);
    return body;
  };

  const verbs = ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, succeed(verb.toUpperCase())]);
  return { send, ...Object.fromEntries(verbs) };
}

async function holdToDocumentedShape(request, reply, payload) {
  const shape = request.routeOptions.schema?.response?.[reply.statusCode];
  if (shape?.parse && !reply.hasHeader('content-encoding')) {
    const answer = JSON.parse(payload);
    assert.deepEqual(
      answer,
      shape.parse(answer),
      `${request.routeOptions.url} answers fields that it does not document`,
    );
  }
  return payload;
}
