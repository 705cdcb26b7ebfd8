/** The secret is in the fragment, which a browser never sends, so no log holds it. */
export const passLink = (origin, secret, { tv = false } = {}) => `${origin}/app/pass${tv ? '?tv=1' : ''}#${secret}`;
