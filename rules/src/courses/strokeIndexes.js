const upTo = (count, step = 1, first = 1) => Array.from({ length: count }, (_, at) => first + at * step);
const isOneToNine = (nine) => upTo(9).every((index) => nine.includes(index));

/** A nine is printed 1 to 9, or with the odd or the even indexes of eighteen. */
const numberingsFor = (holeCount) => (holeCount === 9 ? [upTo(9), upTo(9, 2), upTo(9, 2, 2)] : [upTo(holeCount)]);

function withLeftOver(indexes) {
  if (indexes.filter((index) => index == null).length !== 1) return indexes;
  const unused = numberingsFor(indexes.length)
    .map((numbering) => numbering.filter((index) => !indexes.includes(index)))
    .find((left) => left.length === 1);
  return indexes.map((index) => index ?? unused?.[0] ?? null);
}

/**
 * Stroke indexes in hole order, as a paper card means them: a single blank is the number left over, and two nines each
 * numbered 1 to 9 become odd on the front and even on the back.
 */
export function settleStrokeIndexes(indexes) {
  const nines = [indexes.slice(0, 9), indexes.slice(9)].map(withLeftOver);
  if (indexes.length !== 18 || !nines.every(isOneToNine)) return withLeftOver(indexes);
  return nines.flatMap((nine, back) => nine.map((index) => 2 * index - 1 + back));
}

/** The place of the first stroke index that is missing, out of range or a repeat, or -1. */
export const faultyIndexAt = (indexes) =>
  indexes.findIndex((index, at) => index < 1 || index > 18 || indexes.indexOf(index) < at);
