const BLANK = /^(|[-–—]+|n\/?a|#n\/a|null|none)$/i;

/** People fill a cell that has no value with a dash or "n/a". */
export const isBlank = (cell) => BLANK.test(cell ?? '');

/** A heading without its case, spacing or punctuation, so that "Stroke Index" and "stroke_index" are one. */
export const headingKey = (heading) => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Reads "71.9" or "71,9". Blank is null and anything else is NaN, a figure with thousands marks included. */
export function decimalIn(cell) {
  if (isBlank(cell)) return null;
  const text = cell.normalize('NFKC').replace(/^[−–]/, '-');
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]\d\d?)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Reads "6522", "6,522", "6.522", "6 522" or "4.0". Blank is null and anything else is NaN. */
export function wholeNumberIn(cell) {
  if (/^[1-9]\d{0,2}([,.'’\s](?!000$)\d{3})+$/.test(cell)) return Number(cell.replace(/\D/g, ''));
  const number = decimalIn(cell);
  return number === null || Number.isInteger(number) ? number : NaN;
}

/** Reads "71.9/128" as `{ courseRating, slope }`, and anything else as undefined. */
export function ratingAndSlopeIn(cell) {
  const [, rating, slope] = /^(\d\d(?:[.,]\d)?)\s*\/\s*(5[5-9]|[6-9]\d|1\d\d)$/.exec(cell) ?? [];
  return rating && { courseRating: decimalIn(rating), slope: Number(slope) };
}
