export const SCORE_NAMES = ['eagle', 'birdie', 'par', 'bogey', 'double'];

/** Eagles take in anything better, and doubles anything worse. */
export const scoreName = (toPar) => SCORE_NAMES[Math.max(-2, Math.min(2, toPar)) + 2];

// Progress runs this over every hole that a golfer has played, so it makes no lists on the way.
function tally(holes, figure) {
  let [total, recorded] = [0, 0];
  for (const hole of holes) {
    const value = figure(hole);
    if (value == null) continue;
    total += value;
    recorded += 1;
  }
  return { total: recorded > 0 ? total : null, holes: recorded };
}

/**
 * A round's holes with their penalties filled in. Golfers mark a penalty and never the lack of one, so a blank is none
 * on any hole that has other stats, and on every hole of a round in which one was marked.
 */
function withCleanHoles(holes) {
  const isMarked = holes.some((hole) => hole.penalties != null);
  const hasStats = ({ putts, fairway, gir }) => putts != null || gir != null || fairway === 'hit' || fairway === 'miss';
  return holes.map((hole) =>
    hole.penalties == null && (isMarked || hasStats(hole)) ? { ...hole, penalties: 0 } : hole,
  );
}

/** The holes of some rounds, for `holeStats`. Where no penalty is marked at all they may not be kept, so stay blank. */
export function holesToAverage(rounds) {
  const keepsPenalties = rounds.some((holes) => holes.some((hole) => hole.penalties != null));
  // Node's `flat` takes several times as long over a long record.
  const holes = [];
  for (const round of rounds) holes.push(...(keepsPenalties ? withCleanHoles(round) : round));
  return holes;
}

/**
 * Stats over any scored holes `{ par, strokes, putts, fairway, gir, penalties }`. Each is `{ total, holes }`, where
 * `holes` counts only those on which it was recorded, so a skipped stat never drags an average down.
 */
export function holeStats(holes) {
  const holed = holes.filter((hole) => hole.strokes != null && hole.par != null);
  const spread = Object.fromEntries(SCORE_NAMES.map((name) => [name, 0]));
  for (const { strokes, par } of holed) spread[scoreName(strokes - par)] += 1;
  const missed = (side) => holes.filter((hole) => hole.fairwaySide === side).length;
  return {
    putts: tally(holes, (hole) => hole.putts),
    fairways: tally(holes, ({ fairway }) => (fairway === 'hit' || fairway === 'miss' ? fairway === 'hit' : null)),
    fairwaySides: { left: missed('left'), right: missed('right') },
    greens: tally(holes, (hole) => hole.gir),
    penalties: tally(holes, (hole) => hole.penalties),
    scrambling: tally(holes, (hole) =>
      hole.par && hole.gir === false ? hole.strokes != null && hole.strokes <= hole.par : null,
    ),
    strokesByPar: Object.fromEntries(
      [3, 4, 5].map((par) => [par, tally(holed, (hole) => (hole.par === par ? hole.strokes : null))]),
    ),
    spread,
  };
}
