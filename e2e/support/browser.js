import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

const SCREENSHOTS = fileURLToPath(new URL('../screenshots/', import.meta.url));

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to it.');
  return found;
}

const CLUB_HOST = 'club.test';
const CLUB_NETWORK = [`--host-resolver-rules=MAP ${CLUB_HOST} 127.0.0.1`, '--no-proxy-server'];

/** A loopback server's address by another name. A browser trusts loopback as it does HTTPS, and this as plain HTTP. */
export const overPlainHttp = (origin) => `http://${CLUB_HOST}:${new URL(origin).port}`;

export const launchBrowser = (args = []) =>
  chromium.launch({ executablePath: findChromium(), args: [...CLUB_NETWORK, ...args] });

/** A browser of its own, whose storage and caches outlast it in `folder`. */
export const launchWithProfile = (folder, options) =>
  chromium.launchPersistentContext(folder, { executablePath: findChromium(), ...options });

/** Saves e2e/screenshots/NAME.png. */
export async function snap(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: join(SCREENSHOTS, `${name}.png`) });
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Waits for text on the screen in front. Screens beneath it are still in the page, hidden. */
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

export const hasWholeApp = (page) =>
  page.waitForFunction(() => performance.getEntriesByType('resource').some(({ name }) => /laterScreens/.test(name)));

/** The kilobytes of every font, and of every request that the page began by `until` and that has ended. */
export const kilobytesFetched = (page, until = Infinity) =>
  page.evaluate(async (latest) => {
    await document.fonts.ready;
    return [...performance.getEntriesByType('navigation'), ...performance.getEntriesByType('resource')]
      .filter(({ name, startTime }) => startTime <= latest || name.endsWith('.woff2'))
      .reduce((sum, { transferSize }) => sum + transferSize / 1000, 0);
  }, until);

export const PHONE = { width: 390, height: 844 };

export const storedSession = (origin, { token, user }) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'session-token', value: token },
        { name: 'session-user', value: JSON.stringify(user) },
      ],
    },
  ],
});
