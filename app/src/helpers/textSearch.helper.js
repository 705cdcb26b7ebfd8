const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** True when `text` holds what was typed, whatever the case or accents. */
export const matchesTyped = (text, typed) => plain(text).includes(plain(typed));
