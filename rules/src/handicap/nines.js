import { divideRounded, sum } from '../common/arithmetic.js';
import { hasStrokeIndexes, isRated, NINES, rankStrokeIndexes, teeAsPlayed } from '../courses/tees.js';
import { STANDARD_SLOPE } from './strokes.js';

/** WHS does not publish its expected nine. Clubs publish this line, and it matches official records. */
export const EXPECTED_NINE = { share: 0.52, plus: 1.2 };

const expectedThousandths = (index) => Math.round(1000 * (EXPECTED_NINE.share * index + EXPECTED_NINE.plus));

/** The differential that a golfer of this index is expected to have over the nine that they did not play. */
export const expectedNine = (index) => expectedThousandths(index) / 1000;

function differentialPlus(thousandths, adjustedGross, { courseRating, slope }) {
  const overRating = 1000 * adjustedGross - Math.round(1000 * courseRating);
  return divideRounded(STANDARD_SLOPE * overRating + slope * thousandths, 100 * slope) / 10;
}

/** Over the nine alone, whose `courseRating` and `slope` are given. */
export const nineDifferential = (adjustedGross, nine) => differentialPlus(0, adjustedGross, nine);

/** The nine played and the nine expected make an 18-hole differential, which is rounded once. */
export const differentialFromNine = (adjustedGross, nine, index) =>
  differentialPlus(expectedThousandths(index), adjustedGross, nine);

/**
 * The rated nine that a Card's player completed, on a line short of 18 holes, as `{ from, courseRating, slope }`, or
 * null. `from` is the position of its first hole on their tee.
 */
export function wholeNine({ tee, holes, sharedPlay }) {
  if (sharedPlay || holes.length === 18 || !isRated(tee) || !hasStrokeIndexes(tee)) return null;
  const isSettled = ({ number }) => holes.some((hole) => hole.number === number && !hole.clash);
  const nines = tee.holes.length === 9 ? [tee] : NINES.map((layout) => teeAsPlayed(tee, layout));
  const at = nines.findIndex((nine) => nine.holes.every(isSettled));
  return at < 0 ? null : { from: 9 * at, courseRating: nines[at].courseRating, slope: nines[at].slope };
}

/** A finished line's whole nine, as a card of its own. */
export function nineAsCard({ roundId, courseName, playedAt, teeName, nine: { from, ...rating }, ...line }) {
  const [pars, ranks, strokes] = [line.pars, line.ranks, line.strokes].map((column) => column.slice(from, from + 9));
  return {
    roundId,
    courseName,
    playedAt,
    teeName,
    ...rating,
    holes: 9,
    firstHole: line.numbers[from],
    par: sum(pars),
    gross: strokes.includes(null) ? null : sum(strokes),
    pars,
    ranks: rankStrokeIndexes(ranks),
    strokes,
  };
}
