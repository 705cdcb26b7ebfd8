// Tabs agree through storage, since plain HTTP has no Web Locks and a frozen tab would never give one up.
import { newId } from './id.helper';

const IN_USE_KEY = 'tab-in-use';
const thisTab = newId();
const watchers = new Set();

/** True in one tab at a time: the one that was last opened, shown or touched. */
export const isTabInUse = () => localStorage.getItem(IN_USE_KEY) === thisTab;

/** Calls `onChange` when another tab may have changed a row whose key has this prefix. Returns how to stop. */
export function watchOtherTabs(prefix, onChange) {
  const watcher = { prefix, onChange };
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

function takeOver() {
  if (isTabInUse()) return;
  localStorage.setItem(IN_USE_KEY, thisTab);
  // A tab that was frozen has missed what the others did.
  [...watchers].forEach(({ onChange }) => onChange());
}

takeOver();
for (const use of ['pageshow', 'focus', 'pointerdown', 'keydown']) window.addEventListener(use, takeOver, true);
document.addEventListener('visibilitychange', () => document.hidden || takeOver());
window.addEventListener('pagehide', () => isTabInUse() && localStorage.removeItem(IN_USE_KEY));

window.addEventListener('storage', ({ key }) => {
  if (localStorage.getItem(IN_USE_KEY) === null) takeOver();
  else [...watchers].forEach(({ prefix, onChange }) => key?.startsWith(prefix) && onChange());
});
