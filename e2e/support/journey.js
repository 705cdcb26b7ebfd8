import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import '../../server/tests/support/quickEngine.js';
import { launchBrowser, PHONE, storedSession } from './browser.js';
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

/** One server and browser for a file of journeys. Phones are closed after each test, which fails if one of them threw. */
export async function startJourneys(settings, command) {
  const [server, browser] = await Promise.all([startServer(settings, command), launchBrowser(BROWSER_FLAGS)]);
  const pageErrors = [];

  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(pageErrors.splice(0), []);
  });
  after(async () => {
    await browser.close();
    await server.close();
  });

  /** `geolocation` is `{ latitude, longitude }`; without it, location is denied. Other options are Playwright's. */
  async function openPhone({ golfer, path = '', viewport = PHONE, geolocation, ...options } = {}) {
    const context = await browser.newContext({
      viewport,
      geolocation,
      permissions: geolocation ? ['geolocation'] : [],
      hasTouch: true,
      reducedMotion: 'reduce',
      storageState: golfer && storedSession(server.origin, golfer),
      ...options,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    const page = await context.newPage();
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    // An error that the app's own boundary catches reaches only the console.
    page.on(
      'console',
      (line) => line.type() === 'error' && /^\w*Error\b/.test(line.text()) && pageErrors.push(line.text()),
    );
    await page.goto(`${server.origin}/app/${path.replace(/^\//, '')}`);
    return page;
  }

  return { server, openPhone };
}
