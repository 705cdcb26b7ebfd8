import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { readConfig } from '../../src/config.js';
import { startOpenIdProvider } from '../support/openIdProvider.js';
import { assertRefused, startApi } from '../support/testApi.js';

const [club, league, closed] = await Promise.all(['Club', 'League', 'Closed'].map((name) => startOpenIdProvider(name)));
after(() => Promise.all([club.stop(), league.stop()]));
const { db, guest, withToken } = await startApi({
  OPENID_PROVIDERS: JSON.stringify([club, league, closed].map(({ setting }) => setting)),
});

async function proof(claims, provider = club) {
  const nonce = randomUUID();
  return { nonce, idToken: await provider.signToken({ sub: 'ann', nonce, ...claims }) };
}

const signIn = async (claims, provider) => guest.post('/auth/social', await proof(claims, provider));
const assertTurnedAway = (body) => assertRefused(guest.send('POST', '/auth/social', body), 401, /not be confirmed/);
const minutesFromNow = (minutes) => Math.floor(Date.now() / 1000) + minutes * 60;

const fromClosed = await proof({}, closed);
await closed.stop();

test('the app is offered the providers that answer, and one that does not is named on signing in', async () => {
  const { providers } = await guest.get('/auth/methods');
  assert.deepEqual(
    providers.map(({ name, tokenEndpoint }) => [name, tokenEndpoint]),
    [club, league].map(({ setting }) => [setting.name, `${setting.issuer}/token`]),
  );
  await assertRefused(guest.send('POST', '/auth/social', fromClosed), 409, /Closed is not answering/);
});

test('the first visit makes an account, and later ones come back to it', async () => {
  const [first, racing] = await Promise.all([signIn({ sub: 'ben' }), signIn({ sub: 'ben' })]);
  assert.equal(racing.user.id, first.user.id);
  await withToken(first.token).patch('/me', { displayName: 'Sample Ben' });
  assert.equal((await signIn({ sub: 'ben' })).user.displayName, 'Sample Ben');
  assert.notEqual((await signIn({ sub: 'ben' }, league)).user.id, first.user.id);
});

test('a matching address never opens an email account', async () => {
  const credentials = { email: 'cleo@example.com', password: 'long enough to keep' };
  const owner = await guest.post('/auth/email', { ...credentials, create: true });
  const { user } = await signIn({ sub: 'cleo', email: credentials.email, email_verified: true });
  assert.notEqual(user.id, owner.user.id);
  assert.equal(user.email, null);
});

test('a token works once, however its signature is spelt', async () => {
  const body = await proof();
  await guest.post('/auth/social', body);
  await assertTurnedAway(body);
  await assertTurnedAway({ ...body, idToken: `${body.idToken}==` });
});

for (const [fault, claims] of Object.entries({
  'from an issuer that is not set up': { iss: `${club.setting.issuer}/other` },
  "signed with another provider's key": { iss: league.setting.issuer },
  'meant for another app': { aud: 'another-app' },
  'asked for by another app': { aud: [club.setting.clientId, 'another-app'], azp: 'another-app' },
  'that has expired': { exp: minutesFromNow(-2) },
  'that never expires': { exp: undefined },
  'issued a quarter of an hour ago': { iat: minutesFromNow(-15) },
  'with another nonce': { nonce: 'another' },
  'with no nonce': { nonce: undefined },
  'that names nobody': { sub: undefined },
})) {
  test(`a token ${fault} is refused`, async () => assertTurnedAway(await proof(claims)));
}

test('an unsigned token, and text that is no token, are refused', async () => {
  const { idToken, nonce } = await proof();
  await assertTurnedAway({ nonce, idToken: new UnsecuredJWT(decodeJwt(idToken)).encode() });
  await assertTurnedAway({ nonce, idToken: 'not a token' });
});

test('after deleting the account, the same person starts afresh', async () => {
  const { token, user } = await signIn({ sub: 'dev' });
  await withToken(token).delete('/me');
  assert.notEqual((await signIn({ sub: 'dev' })).user.id, user.id);
});

test('a session over a day old deletes the account only after signing in again as the same person', async () => {
  const { token, user } = await signIn({ sub: 'eve' });
  await db.run(`update sessions set created_at = now() - interval '25 hours' where user_id = $1`, [user.id]);
  const spent = await proof({ sub: 'eve' });
  await guest.post('/auth/social', spent);

  for (const weak of [
    undefined,
    spent,
    { password: 'there is none' },
    await proof({ sub: 'ann' }),
    await proof({ sub: 'eve' }, league),
    await proof({ sub: 'eve', nonce: 'another' }),
    await proof({ sub: 'eve', auth_time: minutesFromNow(-60) }),
  ]) {
    await assertRefused(withToken(token).send('DELETE', '/me', weak), 403);
  }
  await withToken(token).delete('/me', await proof({ sub: 'eve', auth_time: minutesFromNow(0) }));
  await assertRefused(withToken(token).send('GET', '/me'), 401);
});

test('a mistaken provider stops the start', () => {
  const issuedBy = (issuer) => ({ OPENID_PROVIDERS: JSON.stringify([{ ...club.setting, issuer }]) });
  assert.throws(() => readConfig({ OPENID_PROVIDERS: 'google' }), /JSON[^]*OPENID_PROVIDERS/);
  assert.throws(() => readConfig(issuedBy('http://id.example.com')), /must use https/);
  assert.throws(() => readConfig(issuedBy('id.example.com')), /issuer/);
});
