import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, startApi } from '../support/testApi.js';
import { listCourse } from '../support/testCourses.js';
import { blankImage, clip, sendUpload } from '../support/testMedia.js';
import { startTestRound } from '../support/testRounds.js';
import { watchTables } from './tableWatch.js';

const { app, db, golfer, guest } = await startApi({ RATE_LIMITS: 'on', LOG_LEVEL: 'silent' });
const ann = await golfer();
const changedTables = await watchTables(db);
const jpeg = await blankImage(400, 300).jpeg().toBuffer();

async function assertAllRefused(sendings, status) {
  await changedTables();
  for (const send of sendings) await assertRefused(send(), status);
  assert.deepEqual((await changedTables()).data, []);
}

test('a body that is not sound JSON is refused', async () => {
  const bodies = ['{', '{"name":"A",}', '\0', '{"name":"A","__proto__":{}}', Buffer.from([0xff, 0xfe, 0x7b, 0])];
  const headers = { 'content-type': 'application/json' };
  await assertAllRefused(
    bodies.map((body) => () => ann.send('POST', '/groups', body, headers)),
    400,
  );
  await assertRefused(ann.send('POST', '/groups', '<name/>', { 'content-type': 'text/xml' }), 415);
});

test('a garbled address is refused', async () => {
  const addresses = ['/courses/%E0%A4%A', '/courses?q=a&q=b', '/courses?q=%00', '/media/%00'];
  await assertAllRefused(
    addresses.map((address) => () => ann.send('GET', address)),
    400,
  );
});

test('a name cut in the middle of an emoji does not cost the round, and a NUL is refused in words', async () => {
  const setup = (guestName) => ({ mode: 'fourball', players: [{ userId: ann.id }, { guestName }] });
  const card = await startTestRound(ann, await listCourse(db), setup('Sam 🏌'.slice(0, 5)));
  assert.equal(card.players[1].guestName, 'Sam \ufffd');
  await assertRefused(ann.send('POST', '/groups', { name: 'a\0b' }), 400, /hidden character/);
});

test('a broken multipart upload is refused and leaves no file', async () => {
  const part = (name) => `--edge\r\nContent-Disposition: form-data; name="${name}"; filename="a.jpg"\r\n\r\n`;
  const end = '\r\n--edge--\r\n';
  const broken = [
    [''],
    ['no parts'],
    [end],
    ['--edge\r\nContent-Dispo'],
    [part('file'), jpeg],
    [part('file'), end],
    [part('__proto__'), jpeg, end],
    [part('file'), jpeg, '\r\n', part('file'), jpeg, end],
  ].map((pieces) => [Buffer.concat(pieces.map((piece) => Buffer.from(piece))), 'multipart/form-data; boundary=edge']);
  const sendings = [...broken, [part('file'), 'multipart/form-data']].map(
    ([body, type]) =>
      () =>
        ann.send('POST', '/media', body, { 'content-type': type }),
  );
  const cutShort = [jpeg, clip('portrait-with-location.mov')].map(
    (file) => () => sendUpload(ann, file.subarray(0, 300)),
  );

  await assertAllRefused([...sendings, ...cutShort], 400);
  for await (const key of app.files.list()) assert.fail(`${key} was stored`);
});

test('every kind of answer carries the security headers', async () => {
  const answers = [
    await ann.send('GET', '/me'),
    await ann.send('GET', '/me/rounds.csv'),
    ...(await Promise.all(['/me', '/', '/app/', '/nowhere', '/%E0%A4%A'].map((path) => guest.send('GET', path)))),
  ];
  for (const { status, headers } of answers) {
    assert.match(headers['content-security-policy'] ?? '', /script-src 'self'/, `on a ${status}`);
    assert.match(headers['strict-transport-security'], /max-age/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['x-frame-options'], 'SAMEORIGIN');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['access-control-allow-origin'], undefined);
  }
});

test('a whole field can reach sign-in from the clubhouse, and a flood is told when to come back', async () => {
  const trySigningIn = () => guest.send('POST', '/auth/email', {});
  for (let tries = 0; tries < 600; tries++) await assertRefused(trySigningIn(), 400);
  const { status, headers } = await trySigningIn();
  assert.deepEqual([status, headers['retry-after'] <= 60], [429, true]);
  assert.equal((await ann.get('/me')).id, ann.id);
});

test('a golfer’s answers and photos stay out of the phone’s HTTP cache', async () => {
  const { headers } = await ann.send('GET', '/me');
  assert.equal(headers['cache-control'], 'no-store');

  const { body } = await sendUpload(ann, jpeg);
  assert.equal((await ann.send('GET', body.url)).headers['cache-control'], 'no-store');
});
