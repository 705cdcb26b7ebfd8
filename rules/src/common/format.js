const NO_FIGURE = '—';

/** A plus handicap is stored negative and written with a plus sign. */
export function formatHandicap(index, decimals = 1) {
  if (index == null) return NO_FIGURE;
  return `${index < 0 ? '+' : ''}${Math.abs(index).toFixed(decimals)}`;
}

export const formatStrokes = (handicap) => formatHandicap(handicap, 0);

/** Reads "12.4", "12,4" or "+1.2". Blank is null; anything else is NaN, a minus sign included, as it could mean either. */
export function parseHandicap(text) {
  const typed = text.trim();
  if (typed === '') return null;
  const [, plus, digits] = /^(\+)?\s*(\d{1,2}(?:[.,]\d?)?)$/.exec(typed) ?? [];
  const size = Number(digits?.replace(',', '.'));
  return plus && size !== 0 ? -size : size;
}

export function formatToPar(toPar, decimals = 0) {
  if (toPar == null) return NO_FIGURE;
  if (toPar === 0) return 'E';
  return `${toPar > 0 ? '+' : '−'}${Math.abs(toPar).toFixed(decimals)}`;
}

export const withMinus = (text) => String(text).replace('-', '−');

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

export const counted = (count, noun, plural = `${noun}s`) => `${count} ${count === 1 ? noun : plural}`;

export const namedHoles = (holes) => `${holes.length === 1 ? 'hole' : 'holes'} ${holes.join(', ')}`;

export const dotted = (parts) => parts.filter(Boolean).join(' · ');
