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
const nativeClass = () => Object.assign(function () {}, { prototype: Object.create(EventEmitter.prototype) });

/** A module's capitalised members are its native classes, and each is made when a library first asks for it. */
const withNativeClasses = (module) =>
  new Proxy(module, {
    get(_, name) {
      if (/^[A-Z]\w+$/.test(String(name)) && !(name in module)) module[name] = nativeClass();
      return module[name];
    },
  });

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
  ExpoApplication: {},
  ExpoContacts: {},
  ExpoContactsNext: {},
  ExpoCryptoAES: {},
  ExpoDocumentPicker: {},
  ExpoDomWebViewModule: { ViewPrototypes: { ExpoDomWebViewModule: { injectJavaScript() {} } } },
  ExpoFetchModule: {},
  ExpoHaptics: {},
  ExpoImage: {},
  ExpoImageManipulator: {},
  ExpoKeepAwake: {},
  ExpoLinking: {},
  ExpoSMS: {},
  ExpoSharing: {},
  ExpoVideo: {},
  ExpoWebBrowser: {},
  ExponentImagePicker: {},
});

/** The `expo` global, which Expo's native side installs before the bundle runs. */
export function expoGlobal(device) {
  const asModule = ([name, known]) => [
    name,
    withNativeClasses(inert(Object.assign(new EventEmitter(), known), async () => {})),
  ];
  return {
    EventEmitter: nativeClass(),
    NativeModule: nativeClass(),
    SharedObject: nativeClass(),
    SharedRef: nativeClass(),
    modules: Object.fromEntries(Object.entries(modulesOf(device)).map(asModule)),
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
