import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { Script } from 'node:vm';
import { BUNDLED_ADDRESS, bundleFile } from '../../../scripts/support/phoneBundles.js';
import { expoGlobal } from './expoModules.js';
import { createFabric, isInput, isModal, isParagraph, nameOf, roleOf, textOf, within } from './fabric.js';
import { faultsIn } from './faults.js';
import { createRuntime } from './hermes.js';
import { layOut } from './layout.js';
import { connectionOf, inert, metricsOf, safeAreaOf, turboModules } from './turboModules.js';

/** In points, with the heights of the status bar and the home or navigation bar. */
export const SCREENS = {
  ios: {
    usual: { width: 390, height: 844, top: 47, bottom: 34 },
    small: { width: 375, height: 667, top: 20, bottom: 0 },
  },
  android: {
    usual: { width: 412, height: 915, top: 32, bottom: 24 },
    small: { width: 360, height: 640, top: 24, bottom: 48 },
  },
};

const PATIENCE_MS = 30_000;
const WARNING = 2;

const linkTo = (path) => `golfcommunity://${path}`;
const matches = (text, wanted) => (typeof wanted === 'string' ? text.includes(wanted) : wanted.test(text));

/** What outlasts the app on a phone, where this golfer or nobody is signed in. */
export const memoryOf = (golfer) => ({
  keychain: new Map(golfer && [['session-token', golfer.token]]),
  storage: new Map(golfer && [['session-user', JSON.stringify(golfer.user)]]),
});

/**
 * Starts a platform's release bundle on stand-ins for the native side, with its server's address led to `origin`.
 * `edit` may change the bundle's source first.
 */
export async function launch({ platform, origin, memory, path, hasSignal = true, edit = (source) => source }) {
  const { global, stop } = createRuntime();
  const fabric = createFabric(global);
  const complaints = [];
  const toldSizes = new Map();
  let laidOut = { commit: null, root: null };
  let touchedAt = 0;

  const device = {
    ...memory,
    platform,
    global,
    hasSignal,
    link: path ? linkTo(path) : null,
    screen: { ...SCREENS[platform].usual, fontScale: 1 },
    showsSplash: true,
    fonts: new Map(),
    requests: new Map(),
    dialogs: [],
    complain: (message) => complaints.push(message),
    emit: (...event) => global.__rctDeviceEventEmitter.emit(...event),
    boxOf: (handle) => laidOut.root && all().find(({ tag }) => tag === fabric.viewOf(handle).tag),
    async fetch(url, request) {
      const isOurs = url.startsWith(`${BUNDLED_ADDRESS}/`);
      if (!isOurs) complaints.push(`The app asked for ${url}`);
      if (!isOurs || !device.hasSignal) throw new Error('There is no connection.');
      return fetch(url.replace(BUNDLED_ADDRESS, origin), request);
    },
  };

  const all = () => within(laidOut.root);
  const inFront = () => within(all().findLast(isModal) ?? laidOut.root);
  const texts = () => inFront().filter(isParagraph).map(textOf);
  const ofType = (type) => all().find((box) => box.type === type);

  function layOutAndTell() {
    laidOut = { commit: fabric.committed(), root: layOut(fabric.shown(), device) };
    for (const box of all().filter(({ props }) => props.onLayout)) {
      const layout = { x: box.x, y: box.y, width: box.width, height: box.height };
      if (toldSizes.get(box.tag) !== JSON.stringify(layout)) fabric.send(box, 'topLayout', { layout });
      toldSizes.set(box.tag, JSON.stringify(layout));
    }
  }

  /** Until every request is answered, and what the app draws from its own measurements has stopped changing. */
  async function settle() {
    const giveUpAt = Date.now() + PATIENCE_MS;
    for (let quietTurns = 0; quietTurns < 3;) {
      assert.ok(Date.now() < giveUpAt, 'The screen never came to rest.');
      const before = fabric.committed();
      await delay(1);
      const isBusy = device.requests.size > 0 || fabric.committed() !== before;
      quietTurns = isBusy || laidOut.commit !== before ? 0 : quietTurns + 1;
      if (!isBusy && quietTurns === 0) layOutAndTell();
    }
  }

  /** Waits for something to be so. Any warning or error from the app ends the wait, and the test. */
  async function until(what, find) {
    for (const giveUpAt = Date.now() + PATIENCE_MS; ; await delay(20)) {
      await settle();
      assert.ok(complaints.length === 0, complaints.splice(0).join('\n'));
      const found = find();
      if (found) return found;
      assert.ok(Date.now() < giveUpAt, `Waited for ${what}, and saw: ${texts().join(' | ')}`);
    }
  }

  const loaded = () => until('loading to end', () => !all().some((box) => roleOf(box) === 'progressbar'));

  function routeInFront() {
    const [name] = ofType('RNSScreen').props.screenId.split('-');
    const isOpenTab = (box) => roleOf(box) === 'tab' && box.props.accessibilityState?.selected;
    return name === 'Tabs' ? nameOf(all().findLast(isOpenTab)).split(',')[0] : name;
  }

  async function goBackToTabs() {
    device.dialogs.splice(0).forEach((dialog) => dialog.cancel());
    await until('the tabs', () => {
      const [modal, stack] = [all().findLast(isModal), ofType('RNSScreenStack')];
      // A form with something in it asks whether to discard that.
      if (device.dialogs.length > 0) device.dialogs.pop().confirm();
      else if (modal) fabric.send(modal, 'topRequestClose');
      else if (stack.stacked > 1) fabric.send(stack.children[0], 'topDismissed', { dismissCount: stack.stacked - 1 });
      else return true;
    });
  }

  Object.assign(global, {
    nativeLoggingHook: (message, level) => level >= WARNING && complaints.push(message),
    nativeFabricUIManager: inert(fabric.uiManager),
    nativeModuleProxy: turboModules(device),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    expo: expoGlobal(device),
  });
  const filename = bundleFile(platform);
  new Script(edit(readFileSync(filename, 'utf8')), { filename }).runInContext(global);
  global.RN$AppRegistry.runApplication('main', { rootTag: fabric.rootTag, initialProps: {}, fabric: true });
  await until('the splash screen to go', () => !device.showsSplash);

  return {
    loaded,
    texts,
    see: (wanted) => until(wanted, () => texts().some((text) => matches(text, wanted))),

    /** Touches the last control that has this in its name. */
    async press(name) {
      const isIt = (box) => box.props.accessible && roleOf(box) && !isParagraph(box) && matches(nameOf(box), name);
      const box = await until(name, () =>
        inFront().findLast((one) => isIt(one) && !one.props.accessibilityState?.disabled),
      );
      // A second apart, so that no two are taken for a double tap.
      const timestamp = (touchedAt += 1000);
      const [pageX, pageY] = [box.left + box.width / 2, box.top + box.height / 2];
      const touch = { identifier: 0, target: box.tag, timestamp, pageX, pageY };
      fabric.send(box, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      fabric.send(box, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    },

    async fillIn(label, text) {
      const input = await until(label, () => inFront().find((box) => isInput(box) && nameOf(box) === label));
      fabric.send(input, 'topChange', { text, eventCount: input.props.mostRecentEventCount + 1 });
    },

    /** Follows a link from the tabs, and waits until the route of this name has what it asked for. */
    async open(route, path) {
      await goBackToTabs();
      device.emit('url', { url: linkTo(path) });
      await until(route, () => routeInFront() === route);
      await loaded();
    },

    setSignal(hasSignal) {
      device.hasSignal = hasSignal;
      device.emit('netInfo.networkStatusDidChange', connectionOf(device));
    },

    /** Becomes one of `SCREENS` with a `fontScale`, and resolves to what is wrong with the layout there. */
    async faultsOn(screen) {
      device.screen = screen;
      laidOut.commit = null;
      device.emit('didUpdateDimensions', metricsOf(screen));
      fabric.send(ofType('RNCSafeAreaProvider'), 'topInsetsChange', safeAreaOf(screen));
      await loaded();
      return faultsIn(laidOut.root, device);
    },

    quit() {
      device.hasSignal = false;
      stop();
    },
  };
}
