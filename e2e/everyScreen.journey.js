import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { PHONE } from './support/browser.js';
import { button, field, see, snap, startJourneys } from './support/journey.js';
import { enlargeText, illegibleWords, restoreText } from './support/legibility.js';
import { DETOURS } from './support/detours.js';
import { DEMO, demoGolfer, tourOf, visit } from './support/tour.js';

const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_TEXT = 2;
const FAILED = /Something went wrong|Try again|Not available/;

const { server, openPhone } = await startJourneys({}, DEMO);
const golfer = await demoGolfer(server);
const stops = await tourOf(golfer);

async function axeFaults(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} at ${nodes.map(({ html }) => html.replace(/ (class|style)=".*?"/g, '')).join(' ')}`);
}

async function become(page, viewport, fontScale = 1) {
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => {
    window.fontScale = scale;
    window.visualViewport.dispatchEvent(new Event('resize'));
  }, fontScale);
  // Layouts that measure themselves settle over a few frames.
  for (let frame = 0; frame < 4; frame++) await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function inspect(page, name) {
  const faults = [];
  const look = async (how, find) => {
    if (process.env.TOUR_PICTURES) await snap(page, `tour/${name}-${how}`);
    faults.push(...(await find()).map((fault) => `${name}, ${how}: ${fault}`));
  };
  await look('usual', () => axeFaults(page));
  await become(page, PHONE, LARGE_TEXT);
  await page.evaluate(enlargeText, LARGE_TEXT);
  await look('large', () => page.evaluate(illegibleWords));
  await page.evaluate(restoreText);
  await become(page, SMALL_PHONE);
  await look('small', () => page.evaluate(illegibleWords));
  await become(page, PHONE);
  return faults;
}

async function openForInspection(options) {
  const page = await openPhone(options);
  // React Native for the web always reports a font scale of 1.
  await page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', 'fontScale:window.fontScale??1,'),
    });
  });
  await page.reload();
  await page.evaluate(axe.source);
  return page;
}

test('every screen passes axe, and can be read at 320 px and at double text size', async () => {
  const page = await openForInspection({ golfer, path: 'news' });
  await see(page, 'Breaking');
  const faults = [];
  for (const [name, path] of stops) {
    await visit(page, path);
    assert.equal(await page.getByText(FAILED).filter({ visible: true }).count(), 0, `${name} did not open`);
    faults.push(...(await inspect(page, name)));
  }
  assert.deepEqual(faults, []);
});

test('so can the sheets, dialogs and other views that a tap brings up', async () => {
  const page = await openForInspection({ golfer, path: 'news' });
  await see(page, 'Breaking');
  const paths = new Map(stops);
  const faults = [];
  for (const [screen, ...taps] of DETOURS) {
    // By way of another screen, so that this one opens afresh.
    await visit(page, 'blocked');
    await visit(page, paths.get(screen));
    for (const name of taps) {
      const named = (role) => page.getByRole(role, { name });
      await named('button').or(named('radio')).last().click();
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
      // A modal gets its role a moment after it is drawn.
      await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
    }
    faults.push(...(await inspect(page, `${screen}-${taps.join('-').replace(/[^\w-]+/g, '_')}`)));
    await page.keyboard.press('Escape');
  }
  assert.deepEqual(faults, []);
});

test('so can the screens that only a guest or a newcomer sees', async () => {
  const page = await openForInspection({ path: 'score' });
  await button(page, 'Sign in to your account').waitFor();
  const faults = await inspect(page, 'SignInPrompt');
  await button(page, 'Sign in to your account').click();
  await see(page, 'Password');
  faults.push(...(await inspect(page, 'SignIn')));
  await button(page, 'New here? Create an account').click();
  await field(page, 'Email').fill('newcomer@example.com');
  await field(page, 'Password').fill('fairways and greens');
  faults.push(...(await inspect(page, 'SignUp')));
  await button(page, 'Create account').click();
  await field(page, 'Name').waitFor();
  assert.deepEqual([...faults, ...(await inspect(page, 'FirstProfile'))], []);
});

test('the legibility check notices words that are cut off or printed over others', async () => {
  const page = await openPhone();
  await page.goto('about:blank');
  await page.setContent(`<p style="width: 20px; overflow: hidden">Stableford</p>
    <p style="position: absolute; top: 99px">Birdie</p><p style="position: absolute; top: 99px">Bogey</p>`);
  assert.deepEqual(await page.evaluate(illegibleWords), ['"Stableford" is cut off', '"Birdie" runs into "Bogey"']);
});
