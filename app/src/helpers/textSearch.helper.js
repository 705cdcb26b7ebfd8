export const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** The same for two spellings of a name that differ only in case, accents, punctuation or word order. */
export const nameKey = (name) =>
  plain(name)
    .split(/[\s,.'’-]+/)
    .sort()
    .join(' ')
    .trim();

/** True when `text` holds what was typed, whatever the case or accents. */
export const matchesTyped = (text, typed) => plain(text).includes(plain(typed));
