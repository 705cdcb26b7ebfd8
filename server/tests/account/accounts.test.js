import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueResetCode } from '../../src/features/accounts/resetCodes.js';
import { assertRefused, startApi } from '../support/testApi.js';

const { db, guest, withToken } = await startApi({ RATE_LIMITS: 'on' });
const password = 'long enough to keep';
const signUp = (email) => guest.post('/auth/email', { email, password, create: true });

test('a new golfer signs up, fills in the profile and signs in again, whatever the letter case', async () => {
  const { token, user } = await signUp('First@Example.com ');
  assert.deepEqual([user.displayName, user.handicapIndex], [null, null]);
  await withToken(token).patch('/me', { displayName: 'Sample Ann', country: 'gb' });

  const again = await guest.post('/auth/email', { email: 'first@example.com', password });
  assert.deepEqual([again.user.id, again.user.displayName, again.user.country], [user.id, 'Sample Ann', 'GB']);
});

test('an email has one account, and a short password makes none', async () => {
  await signUp('taken@example.com');
  const create = (email, chosen) => guest.send('POST', '/auth/email', { email, password: chosen, create: true });
  await assertRefused(create('taken@example.com', password), 409, /already has an account/);
  await assertRefused(create('short@example.com', 'short'), 400, /at least 8/);
});

test('neither passwords nor tokens are stored as given', async () => {
  const { token, user } = await signUp('stored@example.com');
  const stored = await db.one(
    'select password_hash, token_hash from users join sessions on user_id = id where id = $1',
    [user.id],
  );
  assert.match(stored.passwordHash, /^\$argon2id\$/);
  assert.notEqual(stored.tokenHash, token);
});

test('signing out ends that session and no other', async () => {
  const phone = withToken((await signUp('two@example.com')).token);
  const laptop = withToken((await guest.post('/auth/email', { email: 'two@example.com', password })).token);
  await phone.post('/auth/sign-out');
  await assertRefused(phone.send('GET', '/me'), 401, /Sign in/);
  assert.equal((await laptop.get('/me')).email, 'two@example.com');
});

test('ten wrong passwords stop the guessing', async () => {
  await signUp('guessed@example.com');
  const guess = () => guest.send('POST', '/auth/email', { email: 'guessed@example.com', password: 'not this one' });
  for (let tries = 0; tries < 10; tries++) await assertRefused(guess(), 401, /do not match/);
  await assertRefused(guess(), 429, /Too many wrong tries/);
});

test('a reset lifts the lock-out', async () => {
  const [email, chosen] = ['locked@example.com', 'a password to remember'];
  await signUp(email);
  const signIn = () => guest.send('POST', '/auth/email', { email, password: chosen });
  await Promise.all(Array.from({ length: 10 }, signIn));
  await assertRefused(signIn(), 429);
  await guest.post('/auth/reset', { email, password: chosen, code: await issueResetCode(db, email) });
  assert.equal((await signIn()).status, 200);
});

test('every kind of error has one shape', async () => {
  const golfer = withToken((await signUp('errors@example.com')).token);
  const refusals = await Promise.all([
    assertRefused(guest.send('GET', '/nowhere'), 404),
    assertRefused(guest.send('GET', '/me'), 401),
    assertRefused(guest.send('POST', '/auth/email', '{', { 'content-type': 'application/json' }), 400),
    assertRefused(golfer.send('PATCH', '/me', { displayName: 'nul\u0000' }), 400),
    assertRefused(golfer.send('PATCH', '/me', { displayName: 'x'.repeat(2_000_000) }), 413),
    assertRefused(golfer.send('POST', '/friendships/not-an-id/accept'), 404),
  ]);
  for (const refusal of refusals) assert.deepEqual(Object.keys(refusal), ['code', 'message']);
});

test('the OpenAPI document says which routes need a session', async () => {
  const { paths } = await guest.get('/openapi.json');
  assert.deepEqual(paths['/auth/email'].post.security, []);
  assert.deepEqual(paths['/me'].get.security, [{ session: [] }]);
});
