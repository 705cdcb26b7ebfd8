export const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

const wordsOf = (name) =>
  plain(name)
    .split(/[\s,.'’-]+/)
    .filter(Boolean);

/** The same for two spellings of a name that differ only in case, accents, punctuation or word order. */
export const nameKey = (name) => wordsOf(name).sort().join(' ');

/** True for "A. Lee" or "Ann" beside "Ann Lee": they share a word, and the rest of one is short for the other's. */
export function mayBeSamePlayer(...names) {
  const [fewer, more] = names.map(wordsOf).sort((a, b) => a.length - b.length);
  const differing = fewer.filter((word) => !more.includes(word));
  const left = more.filter((word) => !fewer.includes(word));
  const isShortened = (word) => left.some((other) => other.startsWith(word) || word.startsWith(other));
  return differing.length < fewer.length && differing.every(isShortened);
}
