/** A native module whose other methods are called only for their effect on the phone, and here do nothing. */
export const inert = (known = {}, answer = () => {}) =>
  new Proxy(known, { get: (_, name) => (name in known || name === 'then' ? known[name] : answer) });

const withConstants = (constants, methods) => inert({ getConstants: () => constants, ...methods });

const EFFECTS_ONLY = [
  'DeviceEventManager',
  'ImageLoader',
  'KeyboardObserver',
  'ModalManager',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNGestureHandlerModule',
  'RNMapsAirModule',
  'RNSModule',
  'SoundManager',
  'WebSocketModule',
];

export const metricsOf = ({ width, height, fontScale }) => {
  const size = { width, height, fontScale, scale: 3 };
  return { window: size, screen: size };
};

export const safeAreaOf = ({ width, height, top, bottom }) => ({
  frame: { x: 0, y: 0, width, height },
  insets: { top, bottom, left: 0, right: 0 },
});

export const connectionOf = ({ hasSignal }) => ({
  type: hasSignal ? 'cellular' : 'none',
  isConnected: hasSignal,
  details: {},
});

function networking(device) {
  const { emit, requests } = device;
  let lastId = 0;

  async function send(id, { method, url, headers, data }) {
    const request = new AbortController();
    requests.set(id, request);
    try {
      const response = await device.fetch(url, { method, headers, body: data.string, signal: request.signal });
      const text = await response.text();
      emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
      emit('didReceiveNetworkData', [id, text]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
    requests.delete(id);
  }

  const sendRequest = {
    ios(request, tellId) {
      tellId(++lastId);
      send(lastId, request);
    },
    android: (method, url, id, headers, data) => send(id, { method, url, headers, data }),
  };
  return inert({ sendRequest: sendRequest[device.platform], abortRequest: (id) => requests.get(id)?.abort() });
}

function asyncStorage(stored) {
  const answering =
    (work) =>
    (...args) =>
      setImmediate(args.pop(), null, work(...args));
  return {
    getAllKeys: answering(() => [...stored.keys()]),
    multiGet: answering((keys) => keys.map((key) => [key, stored.get(key) ?? null])),
    multiSet: answering((pairs) => pairs.forEach(([key, value]) => stored.set(key, value))),
    multiRemove: answering((keys) => keys.forEach((key) => stored.delete(key))),
  };
}

/** Worklets are copied for the UI thread, but nothing runs them, so a shared value stays as it began. */
function uiThread(global) {
  const worklets = inert({ synchronizableGetBlocking: () => false }, () => new global.Object());
  const reanimated = inert({
    getStaticFeatureFlag: (name) => name === 'USE_SYNCHRONIZABLE_FOR_MUTABLES',
    getSettledUpdates: () => [],
  });
  return {
    WorkletsModule: inert({ installTurboModule: () => (global.__workletsModuleProxy = worklets) }),
    ReanimatedModule: { installTurboModule: () => (global.__reanimatedModuleProxy = reanimated) },
  };
}

const VERSION = { reactNativeVersion: { major: 0, minor: 86, patch: 3 } };
const answerNo = (answer) => answer(false);

const OF_ONE_PLATFORM = {
  ios: (device) => ({
    PlatformConstants: withConstants({ osVersion: '16.4', systemName: 'iOS', interfaceIdiom: 'phone', ...VERSION }),
    LinkingManager: inert({ getInitialURL: async () => device.link }),
    SettingsManager: withConstants({ settings: {} }),
    AccessibilityManager: inert({ getCurrentReduceMotionState: answerNo, getCurrentVoiceOverState: answerNo }),
    AlertManager: {
      alertWithArgs({ buttons }, answer) {
        device.dialogs.push({ cancel: () => answer(0), confirm: () => answer(buttons.length - 1) });
      },
    },
  }),
  android: (device) => ({
    PlatformConstants: withConstants({ Version: 36, Release: '16', uiMode: 'normal', ...VERSION }),
    IntentAndroid: inert({ getInitialURL: async () => device.link }),
    AccessibilityInfo: inert({ isReduceMotionEnabled: answerNo, isTouchExplorationEnabled: answerNo }),
    DialogManagerAndroid: withConstants(
      { buttonClicked: 'buttonClicked', dismissed: 'dismissed', buttonPositive: -1 },
      {
        showAlert(question, onError, answer) {
          device.dialogs.push({ cancel: () => answer('dismissed'), confirm: () => answer('buttonClicked', -1) });
        },
      },
    ),
  }),
};

/** React Native's own native modules, and those of libraries that are not Expo's. */
export function turboModules(device) {
  const measured = (view) => {
    const { left = 0, top = 0, width = 0, height = 0 } = device.boxOf(view) ?? {};
    return [left, top, width, height];
  };
  return {
    ...Object.fromEntries(EFFECTS_ONLY.map((name) => [name, inert()])),
    ...OF_ONE_PLATFORM[device.platform](device),
    AppState: withConstants({ initialAppState: 'active' }),
    Appearance: inert({ getColorScheme: () => 'light' }),
    DeviceInfo: withConstants({ Dimensions: metricsOf(device.screen) }),
    ExceptionsManager: inert({ reportException: ({ message }) => device.complain(message) }),
    I18nManager: withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    NativeDOMCxx: inert({
      getBoundingClientRect: measured,
      measure(view, answer) {
        const [left, top, width, height] = measured(view);
        answer(0, 0, width, height, left, top);
      },
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativeReactNativeFeatureFlagsCxx: inert(),
    SourceCode: withConstants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: withConstants({ HEIGHT: device.screen.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    Networking: networking(device),
    RNCAsyncStorage: asyncStorage(device.storage),
    RNCNetInfo: inert({ getCurrentState: async () => connectionOf(device) }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: safeAreaOf(device.screen) }),
    ...uiThread(device.global),
  };
}
