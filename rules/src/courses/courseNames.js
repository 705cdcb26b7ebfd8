const CLUB_WORDS = ['golf', 'club', 'course', 'country'];

/** Words that so many names share that they tell no course from another. */
export const COMMON_WORDS = ['the', 'and', 'at', 'of', 'gc', 'cc', 'golfclub', ...CLUB_WORDS];

const halfTyped = (word) => [...word].map((_, length) => word.slice(0, length)).slice(3);

/** Golfers add or drop these freely when they search, though "Links" may be all that parts two neighbours. */
export const OPTIONAL_IN_SEARCH = [...COMMON_WORDS, 'links', 'county', ...CLUB_WORDS.flatMap(halfTyped)];

/** "Golf club" and "golf course" in languages that write them as one word, and a few that do not. */
export const CLUB_WORDS_ABROAD =
  'golfklubb golfklub golfbana golfbane golfbaan golfplatz golfanlage golfkentta golfe klubb klub clube gk'.split(' ');

/** Golfers remember these into names that lack them. A search that finds nothing tries again without. */
export const LOOSE_IN_SEARCH = [
  ...'royal real le la les el los il de del du des da di der campo circolo'.split(' '),
  ...'resort hotel spa park centre center municipal championship old society ltd'.split(' '),
  ...CLUB_WORDS_ABROAD,
];

/** A word one typo from these may be meant for it, and so be optional too. */
export const OFTEN_MISSPELT = [...CLUB_WORDS, 'links', 'resort'];

export const OTHER_SPELLINGS = new Map([
  ['st', ['saint']],
  ['saint', ['st']],
  ['ste', ['sainte']],
  ['sainte', ['ste']],
  ['ft', ['fort']],
  ['fort', ['ft']],
  ['mt', ['mount', 'mountain']],
  ['mount', ['mt']],
  ['mtn', ['mountain']],
  ['mountain', ['mtn']],
  ['pt', ['point', 'port']],
  ['point', ['pt']],
  ['port', ['pt']],
]);
