import { createStore } from '../Common/store.helper';

/** What follows the `#` in the link that was last followed. It is kept out of route params, which a browser would show. */
export const linkFragment = createStore('');

export function withoutFragment(link) {
  const [path, fragment = ''] = link.split('#');
  linkFragment.set(fragment);
  return path;
}
