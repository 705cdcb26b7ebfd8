export const linkFragment = {
  get: () => location.hash.slice(1),
  subscribe(listener) {
    window.addEventListener('hashchange', listener);
    return () => window.removeEventListener('hashchange', listener);
  },
};

/** The navigator is never given a browser's fragment. */
export const withoutFragment = (path) => path;
