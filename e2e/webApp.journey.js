import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { test } from 'node:test';
import { eventually } from '../server/tests/support/eventually.js';
import { startOpenIdProvider } from '../server/tests/support/openIdProvider.js';
import { kilobytesFetched, overPlainHttp } from './support/browser.js';
import { teeOff } from './support/cards.js';
import { button, hasKeptApp, see, snap, startJourneys } from './support/journey.js';
import { tapHole } from './support/scoring.js';
import { startServer } from './support/server.js';

const { server, openPhone, openLastingPhone, openTab } = await startJourneys({ DATA_DIR: 'memory' });

const key = (page, strokes, state) =>
  page.getByRole('radio', { name: `Ana, strokes ${strokes}`, exact: true, ...state });
const isTapped = (page, strokes) => key(page, strokes, { checked: true }).waitFor();

/** Ana's strokes on the server, each from a single write. */
const serverHas = (round, strokes) =>
  eventually(async () => {
    const [{ holes }] = (await round.live()).players;
    assert.deepEqual(
      holes.flatMap((hole) => hole.writeIds.map(() => hole.strokes)),
      strokes,
    );
  });

async function playing(...guests) {
  const golfer = await server.makeGolfer('Ana');
  const round = await teeOff(golfer, { players: [golfer, ...guests] });
  return { golfer, round, path: round.path };
}

/** The server behind an address of its own, where `release` puts out another page and the worker that goes with it. */
async function upgradableServer(t) {
  const changed = new Map();
  let behind = server;
  const front = createServer((request, reply) => {
    const { url, method, headers } = request;
    if (changed.has(url)) {
      return reply
        .setHeader('content-type', url.endsWith('.js') ? 'text/javascript' : 'text/html')
        .end(changed.get(url));
    }
    const pass = (answer) => answer.pipe(reply.writeHead(answer.statusCode, answer.headers));
    request.pipe(forward(behind.origin + url, { method, headers }, pass).on('error', () => reply.destroy()));
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  t.after(() => front.close().closeAllConnections());

  async function release(name) {
    const read = async (file) => (await fetch(`${server.origin}/app/${file}`)).text();
    const hashOf = (text) => createHash('sha256').update(text).digest('base64');
    const [page, worker] = await Promise.all([read('index.html'), read('service-worker.js')]);
    const newPage = page.replace('<body', `<body data-release="${name}"`);
    changed.set('/app/index.html', newPage);
    changed.set('/app/service-worker.js', worker.replace(hashOf(page), hashOf(newPage)));
  }

  async function restartWith(settings) {
    behind = await startServer({ DATA_DIR: 'memory', ...settings });
    t.after(behind.close);
  }
  return { origin: `http://127.0.0.1:${front.address().port}`, release, restartWith };
}

async function reconnectAndUpdate(page) {
  await page.evaluate(() => (navigator.serviceWorker.oncontrollerchange = () => (window.hasUpdated = true)));
  await page.context().setOffline(false);
  await page.waitForFunction(() => window.hasUpdated);
}

test('a first visit scores a hole within 900 kB, even gzipped and with names in several scripts', async () => {
  const { golfer, round, path } = await playing('Łukasz Nguyễn', 'Дмитрий Παπάς', '松山 سلمى');
  const origin = overPlainHttp(server.origin);
  const page = await openPhone({ golfer, origin, path: 'manifest.webmanifest' });
  await page.route(/laterScreens/, (request) => request.abort());
  await page.goto(`${origin}/app/${path}`);
  await tapHole(page, 1, { Ana: 5, '松山 سلمى': 3 });
  await serverHas(round, [5]);
  await snap(page, 'web-first-visit');

  const kilobytes = await kilobytesFetched(page);
  assert.ok(kilobytes > 300 && kilobytes <= 900, `${kilobytes} kB`);
  const ranges = await page.evaluate(() =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map((face) => face.unicodeRange),
  );
  assert.match(ranges.join(), /U\+370-52F/);
});

test('the app is installable, reopens with no signal where it was, and keeps only its own files', async () => {
  const { golfer, round, path } = await playing();
  const { page: first, reopen } = await openLastingPhone({ golfer, path });
  await tapHole(first, 1, { Ana: 5 });
  await hasKeptApp(first);
  const devTools = await first.context().newCDPSession(first);
  assert.deepEqual((await devTools.send('Page.getInstallabilityErrors')).installabilityErrors, []);
  await first.context().setOffline(true);
  await tapHole(first, 2, { Ana: 4 });
  await button(first, 'Save hole 3').waitFor();
  await key(first, 3).tap();
  await isTapped(first, 3);

  const second = await reopen({ offline: true });
  await isTapped(second, 3);
  await button(second, 'Save hole 3').tap();
  await see(second, '2 holes waiting to send');
  await snap(second, 'web-reopened');
  await second.goto(`${server.origin}/app/profile`);
  await button(second, 'Sign out').waitFor();
  await serverHas(round, [5]);

  const third = await reopen();
  await serverHas(round, [5, 4, 3]);
  const kept = await third.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  assert.deepEqual(
    kept.filter((file) => !/^\/app\/(_expo|assets)\//.test(file)),
    ['/app/index.html'],
  );
});

test('a new release leaves an open page alone, and shows at the next start with every tap', async (t) => {
  const { golfer, round, path } = await playing();
  const { origin, release } = await upgradableServer(t);
  const page = await openPhone({ golfer, path, origin, serviceWorkers: 'allow' });
  await hasKeptApp(page);
  await page.route(/\/holes\//, (request) => request.fulfill({ status: 503 }));
  await page.context().setOffline(true);
  await tapHole(page, 1, { Ana: 5 });
  await see(page, 'You’re offline. 1 hole');
  await key(page, 6).tap();

  await release('next');
  await reconnectAndUpdate(page);
  assert.equal(await page.getAttribute('body', 'data-release'), null);

  await page.reload();
  assert.equal(await page.getAttribute('body', 'data-release'), 'next');
  await isTapped(page, 6);
  await page.unrouteAll();
  await button(page, 'Save hole 2').tap();
  await serverHas(round, [5, 6]);
});

test('a kept page may call a sign-in provider that the club sets up later', async (t) => {
  const [{ origin, restartWith }, provider] = await Promise.all([upgradableServer(t), startOpenIdProvider('Club')]);
  t.after(() => provider.stop());
  const page = await openPhone({ origin, serviceWorkers: 'allow' });
  await hasKeptApp(page);
  await page.context().setOffline(true);
  await restartWith({ OPENID_PROVIDERS: JSON.stringify([provider.setting]) });
  await reconnectAndUpdate(page);

  const answer = await page.reload();
  assert.ok(answer.fromServiceWorker());
  assert.match(answer.headers()['content-security-policy'], /connect-src[^;]*https:/);
});

test('two tabs share their taps and one outbox, even on plain HTTP, which says that it cannot reopen', async () => {
  const { golfer, round, path } = await playing();
  const one = await openPhone({ golfer, path, origin: overPlainHttp(server.origin) });
  const phone = one.context();
  const two = await openTab(phone, one.url());
  await Promise.all([one, two].map((page) => button(page, 'Save hole 1').waitFor()));
  await phone.setOffline(true);
  await see(one, 'Keep this page open');

  await tapHole(one, 1, { Ana: 5 });
  await tapHole(two, 2, { Ana: 4 });
  await button(one, 'Save hole 3').waitFor();
  await key(one, 3).tap();
  await isTapped(two, 3);
  await button(two, 'Save hole 3').tap();
  await Promise.all([one, two].map((page) => see(page, '3 holes waiting to send')));
  await snap(one, 'web-plain-http');

  const sent = [];
  phone.on('request', (request) => request.method() === 'PUT' && sent.push(request.url().split('/').at(-1)));
  await phone.setOffline(false);
  await serverHas(round, [5, 4, 3]);
  assert.deepEqual(sent, ['1', '2', '3']);

  await phone.setOffline(true);
  await tapHole(two, 4, { Ana: 6 });
  await button(two, 'Save hole 5').waitFor();
  await Promise.all([two.waitForEvent('close'), two.close({ runBeforeUnload: true })]);
  await phone.setOffline(false);
  await serverHas(round, [5, 4, 3, 6]);
});

test('signing out in one tab ends both, and signing in starts both', async () => {
  const { golfer, round, path } = await playing();
  const one = await openPhone({ golfer, path });
  await tapHole(one, 1, { Ana: 5 });
  await serverHas(round, [5]);
  const two = await openTab(one.context(), `${server.origin}/app/profile`);
  await button(two, 'Sign out').click();
  await button(two.getByRole('dialog'), 'Sign out').click();
  await see(one, 'to keep score');
  await one.waitForFunction((id) => !JSON.stringify(localStorage).includes(id), round.id);

  await button(two, 'Sign in').click();
  await two.getByLabel('Email', { exact: true }).fill(golfer.email);
  await two.getByLabel('Password', { exact: true }).fill(golfer.password);
  await two.keyboard.press('Enter');
  await button(one, 'Save hole 2').waitFor();
});
