import { plain } from '@golf-community/rules/names';

/** True when `text` holds what was typed, whatever the case or accents. */
export const matchesTyped = (text, typed) => plain(text).includes(plain(typed));
