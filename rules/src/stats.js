import { sum } from './arithmetic.js';

export const SCORE_NAMES = ['eagle', 'birdie', 'par', 'bogey', 'double'];

/** Eagles take in anything better, and doubles anything worse. */
const scoreName = (toPar) => SCORE_NAMES[Math.max(-2, Math.min(2, toPar)) + 2];

function tally(holes, figure) {
  const figures = holes.map(figure).filter((value) => value != null);
  return { total: figures.length > 0 ? sum(figures.map(Number)) : null, holes: figures.length };
}

/**
 * Stats over any scored holes `{ par, strokes, putts, fairway, gir, penalties }`. Each is `{ total, holes }`, where
 * `holes` counts only those on which it was recorded, so a skipped stat never drags an average down.
 */
export function holeStats(holes) {
  const holed = holes.filter((hole) => hole.strokes != null);
  const names = holed.map((hole) => scoreName(hole.strokes - hole.par));
  return {
    putts: tally(holes, (hole) => hole.putts),
    fairways: tally(holes, (hole) => ({ hit: true, miss: false })[hole.fairway]),
    greens: tally(holes, (hole) => hole.gir),
    penalties: tally(holes, (hole) => hole.penalties),
    scrambling: tally(holes, (hole) => (hole.gir === false ? hole.strokes != null && hole.strokes <= hole.par : null)),
    strokesByPar: Object.fromEntries(
      [3, 4, 5].map((par) => [par, tally(holed, (hole) => (hole.par === par ? hole.strokes : null))]),
    ),
    spread: Object.fromEntries(SCORE_NAMES.map((name) => [name, names.filter((scored) => scored === name).length])),
  };
}
