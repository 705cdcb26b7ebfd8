import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assetFile } from '../../../scripts/support/phoneBundles.js';
import { ROOT } from '../../../scripts/support/run.js';
import { inert } from './turboModules.js';

const { expo: manifest } = JSON.parse(readFileSync(join(ROOT, 'app/app.json'), 'utf8'));
const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const REFUSED = { status: 'denied', granted: false, canAskAgain: false };

// Functions, not classes, since the bundle may extend them either way.
function EventEmitter() {}
Object.assign(EventEmitter.prototype, { addListener: () => ({ remove() {} }), release() {} });
const nativeClasses = (...names) =>
  Object.fromEntries(
    names.map((name) => [name, Object.assign(function () {}, { prototype: Object.create(EventEmitter.prototype) })]),
  );

function Entry(uri) {
  this.uri = uri;
}
Object.assign(Entry.prototype, { exists: false, validatePath() {}, create() {}, write() {} });

const modulesOf = (device) => ({
  ExponentConstants: { manifest, executionEnvironment: 'bare' },
  ExpoAsset: { downloadAsync: async (url, hash) => assetFile(device.platform, hash) },
  ExpoFontLoader: {
    getLoadedFonts: () => [...device.fonts.keys()],
    loadAsync: async (family, file) => device.fonts.set(family, file),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => device.keychain.delete(key),
  },
  ExpoSplashScreen: { hide: () => (device.showsSplash = false) },
  ExpoCrypto: { randomUUID },
  ExpoLocation: {
    getForegroundPermissionsAsync: async () => NOT_ASKED,
    requestForegroundPermissionsAsync: async () => REFUSED,
  },
  FileSystem: { FileSystemDirectory: Entry, FileSystemFile: Entry, cacheDirectory: 'file:///cache/' },
  ExpoContactsNext: nativeClasses('Contact', 'ContactNext', 'Group', 'Container'),
  ExpoCryptoAES: nativeClasses('EncryptionKey', 'SealedData'),
  ExpoFetchModule: nativeClasses('NativeRequest', 'NativeResponse'),
  ExpoImage: nativeClasses('Image'),
  ExpoVideo: nativeClasses('VideoPlayer', 'VideoThumbnail'),
  ExpoApplication: {},
  ExpoContacts: {},
  ExpoDocumentPicker: {},
  ExpoDomWebViewModule: { ViewPrototypes: { ExpoDomWebViewModule: { injectJavaScript() {} } } },
  ExpoHaptics: {},
  ExpoImageManipulator: {},
  ExpoKeepAwake: {},
  ExpoLinking: {},
  ExpoSMS: {},
  ExpoSharing: {},
  ExpoWebBrowser: {},
  ExponentImagePicker: {},
});

/** The `expo` global, which Expo's native side installs before the bundle runs. */
export function expoGlobal(device) {
  const asModule = ([name, known]) => [name, inert(Object.assign(new EventEmitter(), known), async () => {})];
  return {
    ...nativeClasses('EventEmitter', 'NativeModule', 'SharedObject', 'SharedRef'),
    modules: Object.fromEntries(Object.entries(modulesOf(device)).map(asModule)),
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
