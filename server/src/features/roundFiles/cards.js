import { sum } from '@golf-community/rules/common/arithmetic';
import { MAX_NAME_LENGTH } from '@golf-community/rules/handicap/roundFiles';

// A card is what a file says of one round. It has eighteen `holes`, played or not, or a `total`, or both.

/** One line with plain spaces, and without the apostrophe that keeps a spreadsheet from running it as a formula. */
export const nameIn = (cell) =>
  cell
    ?.slice(0, MAX_NAME_LENGTH)
    .toWellFormed()
    .replace(/^'(?=[=+\-@])/, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim() || undefined;

/** One key for a name, however it is spaced or capitalised. */
export const spellingKey = (name) => nameIn(name)?.normalize().toLowerCase() ?? '';

/** No nine has a rating or a par this high, and no eighteen this low. */
export const isForNine = (ratingOrPar) => ratingOrPar < 45;

export const strokesOn = (card) => card.holes?.map(({ score }) => score?.strokes ?? null) ?? [];

export const grossOf = (card) =>
  card.total ?? (card.holes.some(({ score }) => score?.pickedUp) ? null : sum(strokesOn(card)));
