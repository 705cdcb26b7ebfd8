import { sum } from '../common/arithmetic.js';
import { courseHandicap, strokesReceived } from '../handicap/strokes.js';
import { hasStrokeIndexes, teeAsPlayed } from './tees.js';

/** The total of `par`, `yards` or `metres`, or null where a hole lacks it: part of a total would mislead. */
export function totalOf(holes, figure) {
  const figures = holes.map((hole) => hole[figure]);
  return figures.some((each) => each == null) ? null : sum(figures);
}

/** A card's lines in printed order. Each covers the holes `from` one place up `to` another, as `slice` takes them. */
export function scorecardLines(holeCount) {
  const nine = (start) =>
    Array.from({ length: 9 }, (_, i) => ({ label: String(start + i + 1), from: start + i, to: start + i + 1 }));
  const total = (label, from, to) => ({ label, from, to, isTotal: true });
  if (holeCount === 9) return [...nine(0), total('Total', 0, 9)];
  return [...nine(0), total('Out', 0, 9), ...nine(9), total('In', 9, 18), total('Total', 0, 18)];
}

/** A golfer's course handicap from a tee, and their strokes on each hole where the card has stroke indexes. */
export function strokesFromTee(index, tee) {
  if (index == null) return { handicap: null, byHole: null };
  const played = teeAsPlayed(tee);
  const holeCount = played.holes.length;
  const handicap = courseHandicap(index, played, holeCount);
  const onHole = ({ rank }) => strokesReceived(handicap, rank, holeCount);
  return { handicap, byHole: hasStrokeIndexes(played) ? played.holes.map(onHole) : null };
}

/** The tees open to men or to women. One with no gender is open to all. */
export const teesFor = (teeSets, gender) => teeSets.filter((tee) => !tee.gender || !gender || tee.gender === gender);
