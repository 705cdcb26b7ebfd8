const CLUB_WORDS = ['golf', 'club', 'course', 'country'];

/** Words that so many names share that they tell no course from another. */
export const COMMON_WORDS = ['the', 'and', 'at', 'of', 'gc', 'cc', 'golfclub', ...CLUB_WORDS];

const halfTyped = (word) => [...word].map((_, length) => word.slice(0, length)).slice(3);

/** Golfers add or drop these freely when they search, though "Links" may be all that parts two neighbours. */
export const OPTIONAL_IN_SEARCH = [...COMMON_WORDS, 'links', 'county', ...CLUB_WORDS.flatMap(halfTyped)];
