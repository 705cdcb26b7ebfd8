import { inBothUnits } from './lengths.js';

const asText = (figure) => String(figure ?? '');

/** Blank is null. Anything but digits with one point or comma is NaN, for the schema to refuse. */
function figureIn(text) {
  const typed = text.trim().replace(',', '.');
  if (typed === '') return null;
  return /^\d+\.?\d*$/.test(typed) ? Number(typed) : NaN;
}

/**
 * A tee as the text of a form, with eighteen rows so that choosing nine holes by mistake loses nothing. Lengths stay in
 * the unit that they were given in, as converting there and back can move one by a yard.
 */
export function draftOfTee(tee, usualUnit) {
  const { holes = [] } = tee;
  const unit = holes.some((hole) => hole.yards) ? (tee.lengthUnit ?? 'yards') : usualUnit;
  return {
    id: tee.id,
    name: tee.name ?? '',
    gender: tee.gender ?? null,
    courseRating: tee.courseRating?.toFixed(1) ?? '',
    slope: asText(tee.slope),
    holeCount: holes.length || tee.holeCount || 18,
    unit,
    holes: Array.from({ length: 18 }, (_, at) => ({
      par: asText(holes[at]?.par),
      strokeIndex: asText(holes[at]?.strokeIndex),
      length: asText(holes[at]?.[unit]),
    })),
  };
}

/**
 * The pars and stroke indexes that a new tee starts from. A course's tees mostly share their pars, but men and women each
 * have their own stroke indexes, so the other's are never offered. A tee for everyone goes by the men's.
 */
export function holesForNewTee({ teeSets, knownHoles }, gender) {
  const ratedFor = (wanted) => teeSets.find((tee) => (tee.gender ?? null) === wanted);
  const alike = ratedFor(gender) ?? ratedFor(gender ? null : 'men');
  const holes = (alike ?? teeSets[0])?.holes.map(({ par, strokeIndex }) => (alike ? { par, strokeIndex } : { par }));
  return holes ?? knownHoles;
}

/** What `teeSetSchema` checks. */
export const teeOfDraft = ({ courseRating, slope, holeCount, unit, holes, ...tee }) => ({
  ...tee,
  courseRating: figureIn(courseRating),
  slope: figureIn(slope),
  holes: holes.slice(0, holeCount).map((hole, at) => ({
    number: at + 1,
    par: figureIn(hole.par),
    strokeIndex: figureIn(hole.strokeIndex),
    ...inBothUnits(figureIn(hole.length), unit),
  })),
});

// From here up, a third digit would make the hole too long for its par. No par 5 is as short as two digits.
const WHOLE_AT_TWO_DIGITS = { 3: 60, 4: 70, 5: Infinity, unknown: 80 };

/** Whether the digits typed into a box can go no further. A stroke index of 1 may yet become 10 to 18. */
const IS_WHOLE_FIGURE = {
  par: (digits) => digits.length >= 1,
  strokeIndex: (digits) => digits.length >= 2 || Number(digits) > 1,
  length: (digits, par) =>
    digits.length >= 3 || Number(digits) >= (WHOLE_AT_TWO_DIGITS[par] ?? WHOLE_AT_TWO_DIGITS.unknown),
};

/** The grid's boxes in typing order: down the pars, then the stroke indexes, then the lengths. */
export const boxesOf = (holeCount) =>
  Object.keys(IS_WHOLE_FIGURE).flatMap((figure) => Array.from({ length: holeCount }, (_, at) => ({ figure, at })));

/**
 * Deals text typed into the first of `boxes` out over them, as fast fingers and pasting both outrun the cursor. Anything
 * but a digit ends a figure. `holes` are the draft's. Gives the `figures`, and how many of them are `finished`.
 */
export function dealFigures(text, boxes, holes = []) {
  const figures = [''];
  let finished = 0;
  for (const character of text) {
    if (finished === boxes.length) break;
    const { figure, at } = boxes[finished];
    const isDigit = /\d/.test(character);
    if (isDigit) figures[finished] = (figures[finished] ?? '') + character;
    if (figures[finished] && (!isDigit || IS_WHOLE_FIGURE[figure](figures[finished], holes[at]?.par))) finished++;
  }
  return { figures, finished };
}
