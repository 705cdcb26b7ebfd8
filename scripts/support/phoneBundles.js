import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

export const PLATFORMS = ['ios', 'android'];
export const BUNDLED_ADDRESS = 'https://golf.example';

const folderOf = (platform) => join(ROOT, 'app/.expo/phone-bundles', platform);

export const assetFile = (platform, hash) => join(folderOf(platform), 'assets', hash);

export function bundleFile(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(join(folderOf(platform), 'metadata.json'), 'utf8'));
  return join(folderOf(platform), fileMetadata[platform].bundle);
}

/** Exports each release bundle as Xcode and Gradle hand it to the Hermes compiler, which is not minified. */
export function exportPhoneBundles() {
  for (const platform of PLATFORMS) {
    const options = ['--platform', platform, '--no-bytecode', '--no-minify', '--output-dir', folderOf(platform)];
    run('npm', ['exec', '-w', 'app', '--', 'expo', 'export', ...options], {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: BUNDLED_ADDRESS,
    });
  }
}
