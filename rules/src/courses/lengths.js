const METRES_PER_YARD = 0.9144;

const toYards = (metres) => Math.round(metres / METRES_PER_YARD);
export const toMetres = (yards) => Math.round(yards * METRES_PER_YARD);

export const metresIn = (unit) => (unit === 'yards' ? METRES_PER_YARD : 1);

/** A measured distance, to the nearest yard or metre. */
export const measuredIn = (unit, metres) => Math.round(metres / metresIn(unit));

/** A length in both units, keeping the figure that was given. */
export function inBothUnits(length, unit) {
  if (length == null) return { yards: null, metres: null };
  return unit === 'metres' ? { yards: toYards(length), metres: length } : { yards: length, metres: toMetres(length) };
}
