// Draws the README's picture from the demo. It needs a web build.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { launchBrowser, PHONE, storedSession } from '../e2e/support/browser.js';
import { startServer } from '../e2e/support/server.js';
import { DEMO, demoGolfer, tourOf } from '../e2e/support/tour.js';

const SCREENS = ['Course', 'HoleGuide', 'HoleEntry', 'ShareRound', 'Handicap'];
const PICTURE = fileURLToPath(new URL('../docs/images/screens.webp', import.meta.url));
const SCALE = 2;
const GAP = 32;

const [server, browser] = await Promise.all([startServer({}, DEMO), launchBrowser()]);
try {
  const golfer = await demoGolfer(server);
  const paths = new Map(await tourOf(golfer));
  const storageState = storedSession(server.origin, golfer);
  const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: SCALE, storageState });
  const shots = [];
  for (const name of SCREENS) {
    await page.goto(`${server.origin}/app/${paths.get(name)}`, { waitUntil: 'networkidle' });
    shots.push(await page.screenshot());
  }
  const step = PHONE.width * SCALE + GAP;
  const size = { width: step * shots.length + GAP, height: PHONE.height * SCALE + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#DDE2E6' } })
    .composite(shots.map((input, at) => ({ input, left: GAP + at * step, top: GAP })))
    .webp()
    .toFile(PICTURE);
} finally {
  await browser.close();
  await server.close();
}
