import { isRated } from '../courses/tees.js';

export const MAX_IMPORTED_ROUNDS = 2000;
export const MAX_NAME_LENGTH = 200;
export const MAX_ROUND_FILE_MB = 8;
export const MAX_ROUND_FILE_BYTES = MAX_ROUND_FILE_MB * 1024 * 1024;

const GENDER_WORDS = { men: /^(m|men|male|gent)$/, women: /^(w|l|f|women|female|ladie|lady)$/ };

/** "Whites", "White tees" and "White (6,410 yds)" are all just "white". */
const teeWords = (name) =>
  (
    name
      .toLowerCase()
      .replace(/['’]|\d[\d,./]{3,}/g, '')
      .match(/[^\s()/,.\-–]+/g) ?? []
  )
    .map((word) => word.replace(/(.)s$/, '$1'))
    .filter((word) => !/^(tee|yd|yard)$/.test(word));

/** The tees that a file's name for one could mean: "White (men)" is the men's White. No name could mean any. */
export function teesNamed(tees, name) {
  if (!name) return tees;
  const words = teeWords(name);
  const called = (wanted) => tees.filter((tee) => teeWords(tee.name).join('') === wanted.join(''));
  const gender = Object.keys(GENDER_WORDS).find((each) => words.some((word) => GENDER_WORDS[each].test(word)));
  if (!gender || called(words).length > 0) return called(words);
  const named = called(words.filter((word) => !GENDER_WORDS[gender].test(word)));
  const theirs = named.filter((tee) => tee.gender === gender);
  return theirs.length > 0 ? theirs : named.filter((tee) => !tee.gender);
}

/** Whether a name from a file picks out one of these tees, and with it a rating. */
export function namesRatedTee(tees, name) {
  const named = teesNamed(tees, name);
  return named.length === 1 && isRated(named[0]);
}
