const RATING_FIGURES = ['courseRating', 'slope', 'frontRating', 'frontSlope', 'backRating', 'backSlope'];
const HOLE_FIGURES = ['par', 'strokeIndex', 'yards', 'metres'];

const between = (listed, proposed, figures, number = null) =>
  figures
    .map((figure) => ({ figure, number, listed: listed[figure] ?? null, proposed: proposed[figure] ?? null }))
    .filter((each) => each.listed !== each.proposed);

/** Each figure in which two versions of a tee differ, as `{ figure, number, listed, proposed }`. */
export function teeDifferences(listed, proposed) {
  const counts = [listed, proposed].map(({ holes }) => ({ holeCount: holes.length }));
  if (listed.holes.length !== proposed.holes.length) return between(...counts, ['holeCount']);
  return [
    ...between(listed, proposed, RATING_FIGURES),
    ...listed.holes.flatMap((hole, at) => between(hole, proposed.holes[at], HOLE_FIGURES, hole.number)),
  ];
}

/** A card typed in yards says the same as one typed in metres, if every hole converts. */
export const hasSameLengths = (listed, { holes }) =>
  listed.holes.length === holes.length &&
  ['yards', 'metres'].some((unit) => holes.every((hole, at) => hole[unit] && hole[unit] === listed.holes[at][unit]));
