import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { issueResetCode } from '../src/features/accounts/resetCodes.js';
import { startMailServer } from './support/mailServer.js';
import { assertRefused, startApi } from './support/testApi.js';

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

test('only the newest code works, and after three there is none until it has expired', async () => {
  const ann = await signUp();
  const issue = () => issueResetCode(db, ann.email);
  const [first, , , fourth] = [await issue(), await issue(), await issue(), await issue()];
  assert.equal(fourth, null);
  await assertWrongCode(ann, first);
  await expireCode(ann);
  assert.equal((await reset(ann, await issue())).status, 200);
});

test('the app is told that codes come by email, and mail needs a sender', async () => {
  assert.deepEqual(await guest.get('/auth/methods'), { providers: [], passwordReset: 'email' });
  assert.throws(() => readConfig({ SMTP_URL: mail.settings.SMTP_URL }), /MAIL_FROM together/);
});
