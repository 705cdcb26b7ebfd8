import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach } from 'node:test';
import '../../server/tests/support/quickEngine.js';
import { hasWholeApp, launchBrowser, launchWithProfile, PHONE, storedSession } from './browser.js';
import { startServer } from './server.js';

export { button, field, see, snap, tab } from './browser.js';

const PATIENCE_MS = 20_000;

// Chromium spends about a second on these for each phone that is opened, even with no address bar to show.
const ADDRESS_BAR_PAGES =
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PreloadTopChromeWebUI,InitialWebUI';
// Our flag replaces Playwright's own, so its features are named again.
const OFF_IN_PLAYWRIGHT = [
  'AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect,DestroyProfileOnBrowserClose',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,ThirdPartyStoragePartitioning,SuppressFullscreenFromUnfocusedView',
  'PaintHolding,AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
];
const BROWSER_FLAGS = [`--disable-features=${[ADDRESS_BAR_PAGES, ...OFF_IN_PLAYWRIGHT].join()}`];

// Playwright's `offline` does not reach all that a browser asks for by itself.
const NO_NETWORK = '--host-resolver-rules=MAP * ~NOTFOUND';
const AS_A_PHONE = { viewport: PHONE, hasTouch: true, reducedMotion: 'reduce' };

/** Waits until the browser has kept the app, and so could open it with no signal. */
export const hasKeptApp = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** One server and browser for a file of journeys. Phones are closed after each test, which fails if one of them threw. */
export async function startJourneys(settings, command) {
  const [server, browser] = await Promise.all([startServer(settings, command), launchBrowser(BROWSER_FLAGS)]);
  const pageErrors = [];
  const profiles = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    for (const { context, folder } of profiles.splice(0)) {
      await context?.close();
      await rm(folder, { recursive: true, maxRetries: 3 });
    }
    assert.deepEqual(pageErrors.splice(0), []);
  });
  after(async () => {
    await browser.close();
    await server.close();
  });

  const addressOf = (path, origin = server.origin) => `${origin}/app/${path.replace(/^\//, '')}`;

  async function openTab(context, address) {
    context.setDefaultTimeout(PATIENCE_MS);
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    // An error that the app's own boundary catches reaches only the console.
    page.on(
      'console',
      (line) => line.type() === 'error' && /^\w*Error\b/.test(line.text()) && pageErrors.push(line.text()),
    );
    await page.goto(address);
    return page;
  }

  /** `geolocation` is `{ latitude, longitude }`; without it, location is denied. Other options are Playwright's. */
  async function openPhone({ golfer, path = '', origin = server.origin, geolocation, ...options } = {}) {
    const context = await browser.newContext({
      ...AS_A_PHONE,
      geolocation,
      permissions: geolocation ? ['geolocation'] : [],
      storageState: golfer && storedSession(origin, golfer),
      // It would hide requests from `page.route`.
      serviceWorkers: 'block',
      ...options,
      viewport: options.viewport ?? PHONE,
    });
    const page = await openTab(context, addressOf(path, origin));

    // No golfer loses the signal as quickly as a test does.
    const setOffline = context.setOffline.bind(context);
    context.setOffline = async (offline) => {
      if (offline) await hasWholeApp(page);
      return setOffline(offline);
    };
    return page;
  }

  /** A phone that keeps the app. `reopen` quits its browser, starts it again at the same address, and answers the page. */
  async function openLastingPhone({ golfer, path = '' } = {}) {
    const profile = { folder: await mkdtemp(join(tmpdir(), 'golf-browser-')) };
    profiles.push(profile);
    async function launch(offline) {
      const args = [...BROWSER_FLAGS, ...(offline ? [NO_NETWORK] : [])];
      profile.context = await launchWithProfile(profile.folder, { ...AS_A_PHONE, args, offline });
    }

    await launch(false);
    if (golfer) await profile.context.setStorageState(storedSession(server.origin, golfer));
    let page = await openTab(profile.context, addressOf(path));

    async function reopen({ offline = false, address = page.url() } = {}) {
      await profile.context.close();
      await launch(offline);
      page = await openTab(profile.context, address);
      return page;
    }
    return { page, reopen };
  }

  return { server, openPhone, openLastingPhone, openTab };
}
