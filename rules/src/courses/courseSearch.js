import { plain } from '../common/names.js';
import { LOOSE_IN_SEARCH, OFTEN_MISSPELT, OPTIONAL_IN_SEARCH, OTHER_SPELLINGS } from './courseNames.js';

const SHORTEST_WITH_TYPO = 4;

const wordsOf = (text) =>
  plain(text)
    .replace(/['’]/g, '')
    .split(/[\s!-/:-@–]+/)
    .filter(Boolean);

const lessOneLetter = (word) => [word, ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1))];

/** A letter added, dropped, changed or swapped, as the directory counts it. */
const isTypoOf = (typed, word) =>
  Math.max(typed.length, word.length) >= SHORTEST_WITH_TYPO &&
  lessOneLetter(typed).some((short) => lessOneLetter(word).includes(short));

const isOptional = (typed) => OPTIONAL_IN_SEARCH.some((common) => common.startsWith(typed));
const isLoose = (typed) => LOOSE_IN_SEARCH.includes(typed) || OFTEN_MISSPELT.some((word) => isTypoOf(typed, word));

/** The directory's search, for a course on the phone: whether what was typed finds the `text` of its name and place. */
export function matchesSearch(text, search) {
  const words = wordsOf(text);
  const starts = (typed) => words.some((_, at) => words.slice(at).join('').startsWith(typed));
  const isThere = (typed) =>
    starts(typed) || words.some((word) => OTHER_SPELLINGS.get(typed)?.includes(word) || isTypoOf(typed, word));

  const all = wordsOf(search);
  const telling = all.filter((typed) => !isOptional(typed));
  if (telling.length === 0) return all.every(starts);
  const missing = telling.filter((typed) => !isThere(typed));
  return missing.length === 0 || (missing.every(isLoose) && !telling.every(isLoose));
}
