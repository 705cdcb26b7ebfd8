// What each release bundle draws for every route, laid out by Yoga as React Native sets it.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { PLATFORMS } from '../../scripts/support/phoneBundles.js';
import { DETOURS } from '../support/detours.js';
import { startServer } from '../support/server.js';
import { DEMO, demoGolfer, tourOf } from '../support/tour.js';
import { launch, memoryOf, SCREENS } from './support/phone.js';

// Ending where each screen is opened: on the usual phone, with ordinary text.
const SIZES = ['small', 'usual'];
const FONT_SCALES = [2, 1.35, 1];
const FAILURE = /^(Something went wrong|Couldn’t load this|Not available|No connection)$/;

const server = await startServer({}, DEMO);
after(server.close);
const golfer = await demoGolfer(server);
const stops = new Map(await tourOf(golfer));

const openStop = (phone, stop) => phone.open(stop.split('-')[0], stops.get(stop));

async function assertFitsEveryPhone(phone, platform) {
  const faults = [];
  for (const size of SIZES) {
    for (const fontScale of FONT_SCALES) {
      const found = await phone.faultsOn({ ...SCREENS[platform][size], fontScale });
      faults.push(...found.map((fault) => `${size} phone, text at ${fontScale}: ${fault}`));
    }
  }
  assert.ok(faults.length === 0, faults.join('\n'));
}

for (const platform of PLATFORMS) {
  describe(`on ${platform}`, () => {
    let phone;
    after(() => phone?.quit());

    async function reach(stop, taps) {
      phone ??= await launch({ platform, origin: server.origin, memory: memoryOf(golfer) });
      try {
        await openStop(phone, stop);
        for (const name of taps) await phone.press(name).then(phone.loaded);
      } catch (error) {
        // So that a crash fails only its own screen.
        phone.quit();
        phone = null;
        throw error;
      }
    }

    for (const [stop, ...taps] of [...[...stops.keys()].map((stop) => [stop]), ...DETOURS]) {
      test(`${[stop, ...taps].join(' > ')} opens on ${platform} and fits`, async () => {
        await reach(stop, taps);
        assert.deepEqual(
          phone.texts().filter((text) => FAILURE.test(text)),
          [],
        );
        await assertFitsEveryPhone(phone, platform);
      });
    }

    test(`what only a guest or a newcomer sees opens on ${platform} and fits`, async (t) => {
      const guest = await launch({ platform, origin: server.origin, memory: memoryOf(), path: 'score' });
      t.after(guest.quit);
      for (const next of ['Sign in to your account', 'New here? Create an account']) {
        await assertFitsEveryPhone(guest, platform);
        await guest.press(next);
      }
      await guest.fillIn('Email', `${platform}@example.com`);
      await guest.fillIn('Password', 'fairways and greens');
      await assertFitsEveryPhone(guest, platform);
      await guest.press('Create account');
      await guest.fillIn('Name', 'Mei Tanaka');
      await assertFitsEveryPhone(guest, platform);
    });
  });
}

describe('the layout check notices', () => {
  /** New round's faults, when the bundle's `Tiles` is always a wrapping row and gives each tile this style. */
  async function faultsWithTiles(style, fontScale) {
    const edit = (source) =>
      source.replaceAll(/LARGE_TEXT = [\d.]+/g, 'LARGE_TEXT = 9').replace(/halfLine: \{.*?\}/s, `halfLine: ${style}`);
    const phone = await launch({ platform: 'ios', origin: server.origin, memory: memoryOf(golfer), edit });
    await openStop(phone, 'NewRound');
    return (await phone.faultsOn({ ...SCREENS.ios.usual, fontScale }).finally(phone.quit)).join('\n');
  }

  test('tiles, one to a line of a wrapping row, that each grow to the height of them all', async () => {
    assert.match(await faultsWithTiles(`{ width: '100%' }`, 1.35), /"Individual.*" grows to \d+ points/);
  });

  test('tiles that overflow the screen, and so cannot be reached', async () => {
    const faults = await faultsWithTiles('{ left: 400, width: 150 }', 1);
    assert.match(faults, /"Individual.*" overflows its box’s width/);
    assert.match(faults, /"Individual.*" is out of reach/);
  });

  test('tiles that collapse', async () => {
    const faults = await faultsWithTiles('{ width: 50 }', 1);
    assert.match(faults, /"Individual" is cut off/);
    assert.match(faults, /breaks "\w+" across lines/);
  });
});
