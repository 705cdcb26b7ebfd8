import { BrokenRule } from '../common/brokenRule.js';
import { hasStrokeIndexes, isRated, isRatedForStrokes, teeAsPlayed } from '../courses/tees.js';

export const lacksStrokeIndexes = (tee) => !hasStrokeIndexes(teeAsPlayed(tee));

export const teesInUse = ({ tees, teeSetId, entries }) =>
  tees.filter(({ id }) => id === teeSetId || entries.some((entry) => entry.teeSetId === id));

/** The organiser gives a rating that the course lacks, and can correct it unless strokes in play rest on it. */
export const mayRate = (event, tee) => !isRatedForStrokes(tee) || (Boolean(tee.ratingAdded) && event.status === 'open');

/** `tee` with the rating and stroke indexes of `source`, where it has none of its own. */
function withGapsFilled(tee, source, ratingAdded) {
  const { courseRating, slope } = source;
  const withIndex = (hole, at) => ({ ...hole, strokeIndex: source.holes[at].strokeIndex ?? null });
  return {
    ...tee,
    ...(!isRated(tee) && isRated(source) && { courseRating, slope, ratingAdded }),
    ...(lacksStrokeIndexes(tee) && !lacksStrokeIndexes(source) && { holes: tee.holes.map(withIndex) }),
  };
}

/** The event's `tee` as the organiser has `given` it. Throws if a par, or a rating or index that stands, would change. */
export function completedTee(event, tee, given) {
  const refusal = new BrokenRule('conflict', 'Only a missing rating or stroke indexes can be added.', 'tee_fixed');
  if (given.holes.length !== tee.holes.length) throw refusal;
  const base = mayRate(event, tee) && isRated(given) ? { ...tee, courseRating: null } : tee;
  const completed = withGapsFilled(base, given, event.status === 'open' ? 'before_play' : 'in_play');
  const figures = ({ courseRating, slope, holes }) =>
    [courseRating, slope, ...holes.flatMap((hole) => [hole.par, hole.strokeIndex])].join();
  if (figures(completed) !== figures(given)) throw refusal;
  return { ...completed, ...given, id: tee.id };
}

/** The organiser's own copy of a listed tee that the event has fills that tee's gaps, rather than standing beside it. */
function asInEvent(event, { listedTee, ...tee }) {
  return event.tees.some(({ id }) => id === listedTee?.id) ? withGapsFilled(listedTee, tee, 'before_play') : tee;
}

/** The tees of an event yet to start, as its course has them now. What the organiser added, and any tee in use, stay. */
export function refreshedTees(event, courseTees) {
  const current = courseTees
    .filter((tee) => tee.holes.length === event.tees[0].holes.length)
    .map((tee) => asInEvent(event, tee))
    .map((tee) => withGapsFilled(tee, event.tees.find(({ id }) => id === tee.id) ?? tee, 'before_play'));
  const gone = teesInUse(event).filter((tee) => !current.some(({ id }) => id === tee.id));
  return [...current, ...gone];
}
