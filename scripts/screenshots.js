// Draws the manual's pictures from the demo: those named on the command line, or else all of them.
import { join } from 'node:path';
import sharp from 'sharp';
import { launchBrowser, PHONE, storedSession } from '../e2e/support/browser.js';
import { startServer } from '../e2e/support/server.js';
import { DEMO, demoGolfer, tourOf } from '../e2e/support/tour.js';
import { ROOT } from './support/run.js';
import { buildWebAppIfStale } from './support/webBuild.js';

/** Each line is docs/images/NAME.webp, with these screens of the tour side by side. */
const PICTURES = {
  booking: ['Slots', 'ConfirmSlot'],
  courses: ['Courses', 'Course', 'Scorecard'],
  games: ['RoundGames', 'LiveRound'],
  handicap: ['Handicap', 'RoundWorking', 'Progress'],
  'hole-guide': ['HoleGuide'],
  organising: ['Tournament', 'Flights', 'Leaderboard'],
  rounds: ['Score', 'NewRound', 'RoundSummary'],
  scoring: ['HoleEntry', 'FullCard'],
  screens: ['Course', 'HoleGuide', 'HoleEntry', 'ShareRound', 'Handicap'],
  series: ['Series-cup', 'Standings-cup', 'Standings-merit'],
};
const PARTNERS = ['Kit Sample', 'Lee Sample', 'Max Sample'];
const SCREEN_WIDTH = 320;
const GAP = 12;

async function saveSideBySide(shots, name) {
  const { height } = await sharp(shots[0]).metadata();
  const step = SCREEN_WIDTH + GAP;
  const size = { width: step * shots.length + GAP, height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#DDE2E6' } })
    .composite(shots.map((input, at) => ({ input, left: GAP + at * step, top: GAP })))
    .webp()
    .toFile(join(ROOT, 'docs/images', `${name}.webp`));
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PICTURES);
const unknown = names.find((name) => !Object.hasOwn(PICTURES, name));
if (unknown) throw new Error(`There is no picture "${unknown}". Choose from ${Object.keys(PICTURES).join(', ')}.`);

buildWebAppIfStale();
const [server, browser] = await Promise.all([startServer({}, DEMO), launchBrowser()]);
try {
  const golfer = await demoGolfer(server);
  const paths = new Map(await tourOf(golfer, PARTNERS));
  const storageState = storedSession(server.origin, golfer);
  const page = await browser.newPage({ viewport: PHONE, deviceScaleFactor: 2, storageState });
  for (const name of names) {
    const shots = [];
    for (const screen of PICTURES[name]) {
      if (!paths.has(screen)) throw new Error(`The tour has no screen "${screen}".`);
      await page.goto(`${server.origin}/app/${paths.get(screen)}`, { waitUntil: 'networkidle' });
      const shot = await page.screenshot();
      shots.push(await sharp(shot).resize(SCREEN_WIDTH).toBuffer());
    }
    await saveSideBySide(shots, name);
  }
} finally {
  await browser.close();
  await server.close();
}
