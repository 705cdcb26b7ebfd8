import { namedHoles } from '../common/format.js';
import { hasStrokeIndexes, isRated } from '../courses/tees.js';
import { PLAYS } from '../games/games.js';
import { wholeNine } from './nines.js';

/** What a Card's player's line lacks before it can count, as `{ code, message, holes? }`, or null. */
export function lineProblem(player) {
  const { tee } = player;
  const missing = tee.holes.map((hole) => hole.number).filter((n) => !player.holes.some((hole) => hole.number === n));
  const clashing = player.holes.filter((hole) => hole.clash).map((hole) => hole.number);

  if (player.sharedPlay) {
    const message = `${PLAYS[player.sharedPlay].name} does not count for a handicap, as partners share shots.`;
    return { code: 'shared_play', message };
  }
  if (missing.length > 0)
    return { code: 'missing_holes', message: `Score ${namedHoles(missing)} first.`, holes: missing };
  if (clashing.length > 0) {
    return { code: 'open_clash', message: `Settle the clash on ${namedHoles(clashing)} first.`, holes: clashing };
  }
  if (!isRated(tee)) return { code: 'unrated_tee', message: 'Add the course rating and slope for this tee first.' };
  if (!hasStrokeIndexes(tee))
    return { code: 'no_stroke_indexes', message: 'Add the stroke indexes for this tee first.' };
  return player.finished ? null : { code: 'not_finished', message: 'Finish the round first.' };
}

/** Why a Card's player cannot submit for handicap, or null when they can. */
export function submitProblem(player) {
  if (player.sharedPlay || player.tee.holes.length === 18) return lineProblem(player);
  return {
    code: 'nine_holes',
    message: 'Only 18-hole rounds are submitted. A rated nine counts for the WHS estimate.',
  };
}

/** What a Card's player's line will count towards if it is played out. */
export function countsTowards({ tee, sharedPlay }) {
  if (sharedPlay) return 'nothing';
  if (!isRated(tee) || !hasStrokeIndexes(tee)) return 'tee_lacking';
  return tee.holes.length === 18 ? 'index' : 'whs';
}

/**
 * A finished line in brief, so that handicaps, histories and progress need not replay logs. Each list runs by hole
 * number, with null where nothing was recorded; a pick-up has null strokes, so a line with unplayed holes names its
 * `pickUps`. Where partners shared shots, the totals are for the history alone, and no hole is the golfer's own.
 */
export function lineResult(player) {
  const { tee, holes, thru, gross, toPar, net, points, sharedPlay } = player;
  const scores = tee.holes.map(({ number }) => holes.find((hole) => hole.number === number && !sharedPlay));
  const column = (field) => scores.map((score) => score?.[field] ?? null);
  return {
    ...(sharedPlay && { sharedPlay }),
    teeName: tee.name,
    courseRating: tee.courseRating,
    slope: tee.slope,
    par: tee.par,
    thru,
    gross,
    toPar,
    net,
    points,
    nine: player.nineCounts ? wholeNine(player) : null,
    numbers: tee.holes.map((hole) => hole.number),
    pars: tee.holes.map((hole) => hole.par),
    ranks: tee.holes.map((hole) => hole.rank),
    strokes: column('strokes'),
    ...(thru < tee.holes.length && { pickUps: scores.flatMap((score) => (score?.pickedUp ? score.number : [])) }),
    putts: column('putts'),
    fairways: column('fairway'),
    ...(scores.some((score) => score?.fairwaySide) && { fairwaySides: column('fairwaySide') }),
    girs: column('gir'),
    penalties: column('penalties'),
  };
}
