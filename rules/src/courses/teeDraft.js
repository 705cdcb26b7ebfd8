import { sum } from '../common/arithmetic.js';
import { inBothUnits } from './lengths.js';
import { scorecardLines } from './scorecard.js';
import { NINE_RATING_FIELDS } from './tees.js';

const asText = (figure) => String(figure ?? '');

const eachNineFigure = (valueOf) => Object.fromEntries(NINE_RATING_FIELDS.map((field) => [field, valueOf(field)]));

/** Blank is null. Anything but digits with one point or comma is NaN, for the schema to refuse. */
export function figureIn(text) {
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
    ...eachNineFigure((field) => asText(tee[field])),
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
  ...eachNineFigure((field) => (holeCount === 18 ? figureIn(tee[field]) : null)),
  holes: holes.slice(0, holeCount).map((hole, at) => ({
    number: at + 1,
    par: figureIn(hole.par),
    strokeIndex: figureIn(hole.strokeIndex),
    ...inBothUnits(figureIn(hole.length), unit),
  })),
});

/** A draft's lengths in the other unit. Those unchanged since they were `earlier` in it go back exactly as they were. */
export function convertedLengths(lengths, { from, to, earlier = [] }) {
  const converted = (text, unit, other) => (figureIn(text) ? asText(inBothUnits(figureIn(text), unit)[other]) : text);
  return lengths.map((text, at) =>
    earlier[at] && converted(earlier[at], to, from) === text ? earlier[at] : converted(text, from, to),
  );
}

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

function dealDigits(text, boxes, holes) {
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

const MOST_DIGITS = { par: 1, strokeIndex: 2, length: 4 };
const HIGHEST_STROKE_INDEX = 18;
// A total length may be printed as 3,107 or 3.107.
const PRINTED_FIGURE = /\d[,.'\u00a0\u202f]\d{3}(?!\d)|\d+/g;

/** After a nine, a figure nearer to the size of nine holes than of one. `column` has 0 for a hole not yet typed. */
function isTotal(figure, column) {
  const known = column.filter(Boolean);
  return column.length % 9 === 0 && figure > Math.max(HIGHEST_STROKE_INDEX, (5 * sum(known)) / known.length);
}

/** Why a figure is none of Out, In and Total, or null. One that takes in holes not yet typed cannot be checked. */
function totalProblem(total, column) {
  if (column.includes(0)) return null;
  const lines = scorecardLines(column.length).filter((line) => line.isTotal);
  const gap = ({ from, to }) => Math.abs(sum(column.slice(from, to)) - total);
  const [nearest] = lines.reverse().sort((a, b) => gap(a) - gap(b));
  if (gap(nearest) === 0) return null;
  const { from, to } = nearest;
  return `Holes ${from + 1} to ${to} add up to ${sum(column.slice(from, to))}, but the pasted total is ${total}.`;
}

function dealRow(row, boxes, holes) {
  const figures = [];
  const refusal = (problem) => ({ figures: [], finished: 0, problem });
  const columnTo = ({ figure, at: last }) =>
    Array.from({ length: last + 1 }, (_, at) =>
      Number(figures[figures.length - 1 - last + at] ?? holes[at]?.[figure] ?? 0),
    );

  for (const digits of row) {
    const [previous, box] = [boxes[figures.length - 1], boxes[figures.length]];
    if (previous && previous.figure !== 'strokeIndex' && isTotal(Number(digits), columnTo(previous))) {
      const problem = totalProblem(Number(digits), columnTo(previous));
      if (problem) return refusal(problem);
    } else if (box && digits.length > MOST_DIGITS[box.figure]) {
      return refusal(`${digits} does not fit hole ${box.at + 1}. Is a figure missing from the pasted row?`);
    } else if (box) {
      figures.push(digits);
    }
  }
  const { figure, at } = boxes[figures.length - 1];
  const isLastWhole = IS_WHOLE_FIGURE[figure](figures.at(-1), holes[at]?.par);
  return { figures, finished: figures.length - (isLastWhole ? 0 : 1) };
}

/**
 * Deals text typed into the first of `boxes` out over them, as fast fingers and pasting both outrun the cursor. Anything
 * but a digit ends a figure, and a pasted row's totals are checked and left out. `holes` are the draft's. Gives the
 * `figures` and how many of them are `finished`, or none and the `problem`.
 */
export function dealFigures(text, boxes, holes = []) {
  const row = (text.match(PRINTED_FIGURE) ?? []).map((figure) => figure.replace(/\D/g, ''));
  return row.length > 1 ? dealRow(row, boxes, holes) : dealDigits(text, boxes, holes);
}
