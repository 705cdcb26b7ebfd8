import { isRated } from '../courses/tees.js';

// A past score is a round with no full card: a total, perhaps with `holeScores` that have no pars to go by.

/** Why a past score is left out of the WHS estimate, or null when it counts. */
export function pastScoreGap(score) {
  if (!score.forHandicap) return 'not_for_handicap';
  if (score.gross === null) return 'no_total';
  return isRated(score) ? null : 'unrated';
}

/** In the shape of a finished line, for Progress. */
function asLine({ id, courseName, playedAt, holes, gross, par, courseRating, holeScores }) {
  const column = (field) => (holeScores ?? []).map((hole) => hole[field] ?? null);
  return {
    roundId: null,
    scoreId: id,
    courseName,
    playedAt,
    courseRating,
    par,
    thru: gross === null ? holeScores.length : holes,
    gross,
    toPar: gross === null || par === null ? null : gross - par,
    numbers: column('number'),
    pars: column('par'),
    strokes: column('strokes'),
    putts: column('putts'),
    fairways: column('fairway'),
    fairwaySides: column('fairwaySide'),
    girs: column('gir'),
    penalties: column('penalties'),
  };
}

/** Joins lists that are each oldest first. Those of one moment keep their order. */
export const oldestFirst = (...lists) => lists.flat().sort((a, b) => a.playedAt - b.playedAt);

export const withPastScores = (lines, pastScores) => oldestFirst(lines, pastScores.map(asLine));
