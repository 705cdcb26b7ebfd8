import { sum } from '../common/arithmetic.js';

/** The holes that can be played from a tee with this many: all, either nine of eighteen, or a nine twice. */
export const layoutsFor = (holeCount) => (holeCount === 18 ? ['all', 'front', 'back'] : ['all', 'twice']);

export const teeTitle = ({ name, gender }) => (gender ? `${name} (${gender})` : name);

export const isRated = (tee) => tee.courseRating != null && tee.slope != null;

/** A rating added to a tournament in play serves the handicap record alone, as strokes are fixed by then. */
export const isRatedForStrokes = (tee) => isRated(tee) && tee.ratingAdded !== 'in_play';

/**
 * Each hole's place from hardest to easiest, or null while stroke indexes are missing. Equal indexes go in playing
 * order, which turns two nines numbered 1–9 into odd on the first and even on the second.
 */
export function rankStrokeIndexes(strokeIndexes) {
  const leftOver = strokeIndexes.map((_, i) => i + 1).filter((index) => !strokeIndexes.includes(index));
  const filled = strokeIndexes.map((index) => index ?? (leftOver.length === 1 ? leftOver[0] : null));
  if (filled.includes(null)) return null;
  const hardestFirst = filled.map((_, hole) => hole).sort((a, b) => filled[a] - filled[b] || a - b);
  return filled.map((_, hole) => hardestFirst.indexOf(hole) + 1);
}

const HOLES_PLAYED = {
  all: (holes) => holes,
  front: (holes) => holes.slice(0, 9),
  back: (holes) => holes.slice(9),
  twice: (holes) => [...holes, ...holes.map((hole) => ({ ...hole, number: hole.number + 9 }))],
};

export const holesPlayed = (tee, layout) => HOLES_PLAYED[layout](tee.holes);

export const NINES = ['front', 'back'];
export const NINE_RATING_FIELDS = ['frontRating', 'frontSlope', 'backRating', 'backSlope'];

/** Whichever of its nines' own ratings and slopes a tee has. */
export const nineRatingsOf = (tee) =>
  Object.fromEntries(NINE_RATING_FIELDS.filter((field) => tee[field] != null).map((field) => [field, tee[field]]));

/** A nine's own rating where the tee has one, and otherwise the holes' share of the whole. */
function ratingOver(tee, layout, holeCount) {
  if (!isRated(tee)) return { courseRating: null, slope: null };
  return {
    courseRating: tee[`${layout}Rating`] ?? tee.courseRating * (holeCount / tee.holes.length),
    slope: tee[`${layout}Slope`] ?? tee.slope,
    ...(layout === 'all' && nineRatingsOf(tee)),
  };
}

/** The tee over just the holes of a layout, with their par and rating, and a `rank` on each hole. */
export function teeAsPlayed(tee, layout = 'all') {
  const holes = holesPlayed(tee, layout);
  const ranks = rankStrokeIndexes(holes.map((hole) => hole.strokeIndex ?? null));
  return {
    id: tee.id,
    name: tee.name,
    gender: tee.gender ?? null,
    ...ratingOver(tee, layout, holes.length),
    ...(tee.ratingAdded && { ratingAdded: tee.ratingAdded }),
    par: sum(holes.map((hole) => hole.par)),
    holes: holes.map((hole, i) => ({
      number: hole.number,
      par: hole.par,
      strokeIndex: (layout === 'twice' ? ranks?.[i] : hole.strokeIndex) ?? null,
      rank: ranks?.[i] ?? null,
      yards: hole.yards ?? null,
      metres: hole.metres ?? null,
    })),
  };
}

export const hasStrokeIndexes = (playedTee) => playedTee.holes[0].rank !== null;

/** Hole numbers in the order played: from any hole, wrapping round. */
export function playingOrder(holes, startHole) {
  const numbers = holes.map((hole) => hole.number);
  const start = Math.max(0, numbers.indexOf(startHole));
  return [...numbers.slice(start), ...numbers.slice(0, start)];
}
