/** One value that code outside React can set, and that `useSyncExternalStore` can watch. */
export function createStore(initial) {
  let value = initial;
  const listeners = new Set();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const sameItems = (a, b) => a.length === b.length && a.every((item, at) => item === b[at]);
