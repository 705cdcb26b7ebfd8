import vm from 'node:vm';

/** Runs inside the new context, whose built-ins are its own. */
function removeWhatHermesLacks() {
  const remove = (owner, names) => names.forEach((name) => delete owner[name]);
  const iterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
  remove(iterator, Object.getOwnPropertyNames(iterator));
  remove(globalThis, ['Iterator', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'FinalizationRegistry', 'console']);
  remove(Array.prototype, ['toSorted']);
  remove(Array, ['fromAsync']);
  remove(Object, ['groupBy']);
  remove(Map, ['groupBy']);
  remove(Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']);
  remove(Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']);
  remove(Intl.DateTimeFormat.prototype, ['formatRange']);
}

/** A JavaScript world with nothing of Node's or a browser's: only what Hermes and React Native's host provide. */
export function createRuntime() {
  const global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  vm.runInContext(`(${removeWhatHermesLacks})()`, global);

  let isStopped = false;
  // A phone's timers are numbers.
  const timer =
    (start) =>
    (work, wait, ...args) =>
      Number(start(() => isStopped || work(...args), Math.min(wait || 0, 2 ** 31 - 1)).unref());
  const later = timer(setTimeout);

  Object.assign(global, {
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativePerformanceNow: () => performance.now(),
    TextEncoder,
    atob,
    btoa,
    setTimeout: later,
    setInterval: timer(setInterval),
    requestAnimationFrame: (draw) => later(() => draw(performance.now())),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  });
  return { global, stop: () => (isStopped = true) };
}
