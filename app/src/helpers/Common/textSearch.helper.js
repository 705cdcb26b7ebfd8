import { plain } from '@golf-community/rules/common/names';

/** True when `text` holds what was typed, whatever the case or accents. */
export const matchesTyped = (text, typed) => plain(text).includes(plain(typed));
