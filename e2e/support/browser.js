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

export const launchBrowser = (args) => chromium.launch({ executablePath: findChromium(), args });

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
