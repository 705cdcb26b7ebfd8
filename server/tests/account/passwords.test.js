import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readConfig } from '../../src/config.js';
import { issueResetCode } from '../../src/features/accounts/resetCodes.js';
import { startMailServer } from '../support/mailServer.js';
import { assertRefused, startApi } from '../support/testApi.js';

const mail = await startMailServer();
const { db, guest, withToken } = await startApi(mail.settings);
const [OLD, NEW] = ['the old password', 'the new password'];

async function signUp() {
  const email = `${randomUUID()}@example.com`;
  const { token, user } = await guest.post('/auth/email', { email, password: OLD, create: true });
  return { email, id: user.id, ...withToken(token) };
}

const signIn = ({ email }, password) => guest.send('POST', '/auth/email', { email, password });
const reset = ({ email }, code, password = NEW) => guest.send('POST', '/auth/reset', { email, code, password });
const assertWrongCode = (golfer, code) => assertRefused(reset(golfer, code), 403, /wrong or has expired/);
const expireCode = ({ id }) =>
  db.run(`update password_resets set expires_at = now() - interval '1 second' where user_id = $1`, [id]);

test('changing the password keeps this session, and ends the others and any reset code', async () => {
  const ann = await signUp();
  const laptop = withToken((await signIn(ann, OLD)).body.token);
  const code = await issueResetCode(db, ann.email);
  await ann.put('/me/password', { currentPassword: OLD, password: NEW });

  assert.equal((await ann.get('/me')).id, ann.id);
  await assertRefused(laptop.send('GET', '/me'), 401);
  await assertRefused(signIn(ann, OLD), 401);
  await assertWrongCode(ann, code);
  assert.equal((await signIn(ann, NEW)).status, 200);
});

test('a wrong current password or a short new one changes nothing', async () => {
  const ann = await signUp();
  const change = (currentPassword, password) => ann.send('PUT', '/me/password', { currentPassword, password });
  await assertRefused(change('a guess', NEW), 403, /not your current password/);
  await assertRefused(change(OLD, 'short'), 400, /at least 8/);
  assert.equal((await signIn(ann, OLD)).status, 200);
});

test('a mailed code, however it is typed, sets a new password once and ends every session', async () => {
  const ann = await signUp();
  await mail.confirmAddressOf(ann);
  await guest.post('/auth/reset-code', { email: ann.email.toUpperCase() });
  const code = await mail.codeSentTo(ann.email);
  const { codeHash } = await db.one('select code_hash from password_resets where user_id = $1', [ann.id]);
  assert.match(codeHash, /^\$argon2id\$/);

  await assertRefused(reset(ann, code, 'short'), 400, /at least 8/);
  const typed = ` ${code.slice(0, 4)}-${code.slice(4).toLowerCase()}\n`;
  const answers = await Promise.all([reset(ann, typed), reset(ann, typed)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
  await assertRefused(ann.send('GET', '/me'), 401);
  await assertRefused(signIn(ann, OLD), 401);
  assert.equal((await signIn(ann, NEW)).status, 200);
});

test('an address with no account gets the same answers, and no mail', async () => {
  const [nobody, ann] = [{ email: 'nobody@example.com' }, await signUp()];
  await mail.confirmAddressOf(ann);
  const ask = ({ email }) => guest.post('/auth/reset-code', { email });
  assert.deepEqual(await ask(nobody), await ask(ann));
  await mail.codeSentTo(ann.email);
  assert.deepEqual(mail.lettersTo(nobody.email), []);
  assert.deepEqual(await assertWrongCode(nobody, 'AAAAAAAA'), await assertWrongCode(ann, 'AAAAAAAA'));
});

test('a code dies after five wrong guesses or its half hour, and opens no other account', async () => {
  const [ann, ben] = [await signUp(), await signUp()];
  const [anns, bens] = [await issueResetCode(db, ann.email), await issueResetCode(db, ben.email)];
  await Promise.all(Array.from({ length: 5 }, () => assertWrongCode(ann, bens)));
  await assertWrongCode(ann, anns);
  await expireCode(ben);
  await assertWrongCode(ben, bens);
});

test('only the newest code works', async () => {
  const ann = await signUp();
  const [first, second] = [await issueResetCode(db, ann.email), await issueResetCode(db, ann.email)];
  await assertWrongCode(ann, first);
  assert.equal((await reset(ann, second)).status, 200);
});

test('a fourth request for a code is told to wait, whether or not the address has an account', async () => {
  for (const { email } of [await signUp(), { email: 'unknown@example.com' }]) {
    for (let asked = 0; asked < 3; asked++) await guest.post('/auth/reset-code', { email });
    await assertRefused(guest.send('POST', '/auth/reset-code', { email }), 429, /Use the newest/);
  }
});

test("the owner of a mistyped address is mailed no way in, and the operator's code still opens the account", async () => {
  const [mistyped, ann] = [await signUp(), await signUp()];
  await guest.post('/auth/reset-code', { email: mistyped.email });
  // A code is made after the answer, and takes less work than these sign-ins do.
  for (let turn = 0; turn < 5; turn++) await signIn(ann, OLD);
  assert.equal(await db.run('select from password_resets where user_id = $1', [mistyped.id]), 0);
  assert.deepEqual(mail.lettersTo(mistyped.email), []);

  await mistyped.post('/me/email/code');
  const code = await mail.codeSentTo(mistyped.email);
  await assertWrongCode(mistyped, code);
  await assertRefused(guest.send('POST', '/me/email/confirm', { code }), 401);
  await assertRefused(ann.send('POST', '/me/email/confirm', { code }), 403);
  const { body } = await reset(mistyped, await issueResetCode(db, mistyped.email));
  assert.deepEqual([body.user.id, body.user.emailConfirmed], [mistyped.id, false]);
});

test('changing the address takes the password, and the new one has to be confirmed afresh', async () => {
  const [ann, ben, email] = [await signUp(), await signUp(), `${randomUUID()}@example.com`];
  await assertRefused(ann.send('PUT', '/me/email', { email, password: 'a guess' }), 403, /not your current password/);
  await assertRefused(ann.send('PUT', '/me/email', { email: ben.email, password: OLD }), 409, /another account/);
  await mail.confirmAddressOf(ann);
  assert.equal((await ann.put('/me/email', { email: ann.email, password: OLD })).emailConfirmed, true);

  const changed = await ann.put('/me/email', { email: email.toUpperCase(), password: OLD });
  assert.deepEqual([changed.email, changed.emailConfirmed], [email, false]);
  await assertRefused(signIn(ann, OLD), 401);
  assert.equal((await signIn({ email }, OLD)).body.user.id, ann.id);
  assert.equal((await mail.confirmAddressOf({ ...ann, email })).emailConfirmed, true);
});

test('codes sent to an earlier address neither confirm the new one nor reset its password', async () => {
  const [ann, email] = [await signUp(), `${randomUUID()}@example.com`];
  await ann.post('/me/email/code');
  const [code, resetCode] = [await mail.codeSentTo(ann.email), await issueResetCode(db, ann.email)];
  await ann.put('/me/email', { email, password: OLD });
  await assertRefused(ann.send('POST', '/me/email/confirm', { code }), 403, /wrong or has expired/);
  for (const address of [ann, { email }]) await assertWrongCode(address, resetCode);
});

test('a session over a day old deletes the account only with the password', async () => {
  const ann = await signUp();
  await db.run(`update sessions set created_at = now() - interval '25 hours' where user_id = $1`, [ann.id]);
  await signIn(ann, OLD);
  assert.equal((await assertRefused(ann.send('DELETE', '/me'), 403)).code, 'proof_needed');
  await assertRefused(ann.send('DELETE', '/me', { password: 'a guess' }), 403, /not your current password/);
  await ann.delete('/me', { password: OLD });
  await assertRefused(signIn(ann, OLD), 401);
});

test('the app is told that codes come by email, and mail needs a sender', async () => {
  assert.deepEqual(await guest.get('/auth/methods'), { providers: [], passwordReset: 'email' });
  assert.throws(() => readConfig({ SMTP_URL: mail.settings.SMTP_URL }), /MAIL_FROM together/);
});
