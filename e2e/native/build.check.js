// What Xcode and Android Studio would be given. Neither is needed.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/support/run.js';
import { scratchFolder } from '../../server/tests/support/scratchFolder.js';

const APP = join(ROOT, 'app');
const { resolve } = createRequire(join(APP, 'package.json'));
const read = (...path) => readFileSync(join(...path), 'utf8');

const expo = (cwd, args, settings) =>
  promisify(execFile)(process.execPath, [resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: undefined, ...settings },
  });

/** Prebuilds a copy of the app whose `.env` has this address. */
async function prebuild(address) {
  const root = scratchFolder();
  const app = join(root, 'app');
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    cpSync(join(APP, name), join(app, name), { recursive: true });
  }
  for (const modules of ['node_modules', 'app/node_modules']) {
    if (existsSync(join(ROOT, modules))) symlinkSync(join(ROOT, modules), join(root, modules));
  }
  writeFileSync(join(app, '.env'), `EXPO_PUBLIC_API_URL=${address}\n`);
  await expo(app, ['prebuild', '--no-install']);
  return {
    infoPlist: read(app, 'ios/GolfCommunity/Info.plist'),
    appDelegate: read(app, 'ios/GolfCommunity/AppDelegate.swift'),
    entitlements: read(app, 'ios/GolfCommunity/GolfCommunity.entitlements'),
    manifest: read(app, 'android/app/src/main/AndroidManifest.xml'),
  };
}

for (const address of ['https://golf.example', 'http://golf.example:4000']) {
  describe(`the native projects for ${address}`, () => {
    let built;
    before(async () => void (built = await prebuild(address)));

    test('start through a scene, without which iOS 27 stops the app at launch', () => {
      assert.match(built.infoPlist, /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
      assert.match(built.appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
      assert.doesNotMatch(built.appDelegate, /UIWindow\(frame/);
    });

    test('give a purpose for saving a card to Photos, and for the camera that the picker links', () => {
      const lacking = ['PhotoLibraryAdd', 'PhotoLibrary', 'Camera', 'Contacts', 'LocationWhenInUse', 'Motion'].filter(
        (use) => !new RegExp(`<key>NS${use}UsageDescription</key>\\s*<string>(?!Allow \\$)\\w`).test(built.infoPlist),
      );
      assert.deepEqual(lacking, []);
    });

    test('ask Android for neither the camera nor the microphone', () => {
      for (const name of ['CAMERA', 'RECORD_AUDIO']) {
        assert.match(built.manifest, new RegExp(`"android.permission.${name}" tools:node="remove"`));
      }
    });

    test('claim invitation, pass and course links, if the server has HTTPS', () => {
      const isSecure = address.startsWith('https:');
      const domain = /associated-domains<\/key>\s*<array>\s*<string>applinks:golf\.example</;
      assert.equal(domain.test(built.entitlements), isSecure);

      const [filter = ''] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/s.exec(built.manifest) ?? [];
      const claimed = filter.matchAll(/scheme="https" android:host="golf\.example" android:pathPrefix="(.+?)"/g);
      assert.deepEqual(
        [...claimed].map(([, prefix]) => prefix),
        isSecure ? ['/app/join/', '/app/golfers/', '/app/pass', '/app/courses/'] : [],
      );
      assert.equal(/action\.VIEW.*category\.BROWSABLE.*category\.DEFAULT/s.test(filter), isSecure);
      assert.match(built.manifest, /android:scheme="golfcommunity"/);
    });

    test('allow plain HTTP only if the server needs it', () => {
      const isPlain = address.startsWith('http:');
      assert.equal(built.infoPlist.includes('<key>golf.example</key>'), isPlain);
      assert.equal(built.manifest.includes('android:usesCleartextTraffic="true"'), isPlain);
    });
  });
}

for (const [platform, address] of [
  ['ios'],
  ['android'],
  ['ios', 'golf.example'],
  ['android', 'https://golf.example/app'],
]) {
  test(`a release bundle for ${platform} is refused with ${address ?? 'nothing'} as the server's address`, async () => {
    const output = join(scratchFolder(), 'main.jsbundle');
    const options = ['--platform', platform, '--dev', 'false', '--bundle-output', output];
    await assert.rejects(
      expo(APP, ['export:embed', ...options, '--entry-file', join(APP, 'src/config/index.js')], {
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_URL: address,
      }),
      /EXPO_PUBLIC_API_URL in app\/\.env/,
    );
    assert.equal(existsSync(output), false);
  });
}

test('the iOS map checks a marker before inserting it, since ours come and go during a zoom', () => {
  const source = read(dirname(resolve('react-native-maps/package.json')), 'ios/AirMaps/AIRMap.mm');
  const guarded = /if \(subview != nil\) \{[^}]*MIN\([^}]*_reactSubviews\.count[^}]*\[_reactSubviews insertObject/;
  assert.ok(guarded.test(source), 'react-native-maps inserts a marker unchecked');
});
