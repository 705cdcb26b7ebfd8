/** For one event or round, until some are ended. A field of 288 can print its 72 cards more than 25 times. */
export const MAX_PASSES = 2000;

/** How many phones can open one pass, by its role. */
export const MAX_HOLDERS = { watch: 10_000, score: 100 };

/** The secret is in the fragment, which a browser never sends, so no log holds it. */
export const passLink = (origin, secret, { tv = false } = {}) => `${origin}/app/pass${tv ? '?tv=1' : ''}#${secret}`;
