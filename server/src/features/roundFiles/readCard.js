import { SCORE_RANGES, scoreProblem } from '@golf-community/rules/round/holeScore';
import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import { invalid } from '../../http/refusals.js';
import { fullCourseName } from '../../importers/directory/sameCourse.js';
import { decimalIn, ratingAndSlopeIn, wholeNumberIn } from '../../tables/cells.js';
import { clockIn, dateReadings } from '../../tables/dates.js';
import { HOLE_NUMBERS, holeField } from './columns.js';

export const MAX_NAME_LENGTH = 200;

const PICK_UP = /^(x|pu)$/i;
const NO_RETURN = /^(0+([.,]0+)?|nr)$/i;
const YES = /^(y|yes|true|1|hit|✓)$/i;
const NO = /^(n|no|false|0|miss|missed|l|left|r|right|short|long)$/i;
const MIDDAY = '12:00';

/** One line with plain spaces, and without the apostrophe that keeps a spreadsheet from running it as a formula. */
export const nameIn = (cell) => cell?.replace(/^'(?=[=+\-@])/, '').replace(/[\s\p{Cc}]+/gu, ' ');

/** One key for a name, however it is spaced or capitalised. */
export const nameKey = (name = '') => nameIn(name).normalize().trim().toLowerCase();

export const givesScores = ({ values = {} }) => Object.keys(values).some((field) => field.startsWith('strokes'));

export const strokesOn = (card) => card.holes.map(({ score }) => score?.strokes ?? null);

function flagIn(cell, label) {
  if (cell === undefined) return null;
  if (!YES.test(cell) && !NO.test(cell)) throw invalid(`${label} should be yes or no, not "${cell}".`);
  return YES.test(cell);
}

function countIn(cell, label, [min, max]) {
  const count = wholeNumberIn(cell);
  if (count === null || (count >= min && count <= max)) return count;
  throw invalid(`${label} should be from ${min} to ${max}, not "${cell}".`);
}

/**
 * 0 and NR mark a pick-up among scored holes. Spreadsheets and other apps also fill unplayed holes with them, which
 * shows as three in a row or the last two.
 */
function unplayedHoles(values) {
  const runs = [...HOLE_NUMBERS.slice(2).map((last) => [last - 2, last - 1, last]), HOLE_NUMBERS.slice(-2)];
  return runs.filter((run) => run.every((number) => NO_RETURN.test(values[holeField('strokes', number)]))).flat();
}

function holeIn(values, number, isUnplayed) {
  const cell = (field) => values[holeField(field, number)];
  const on = (label) => `${label} on hole ${number}`;
  const printed = (field) => (isUnplayed && NO_RETURN.test(cell(field)) ? undefined : cell(field));
  const hole = {
    number,
    par: countIn(printed('par'), on('Par'), [3, 5]),
    strokeIndex: countIn(printed('strokeIndex'), on('The stroke index'), [1, 18]),
    score: null,
  };
  if (isUnplayed) return hole;

  const pickedUp = PICK_UP.test(cell('strokes')) || NO_RETURN.test(cell('strokes'));
  const score = {
    strokes: pickedUp ? null : countIn(cell('strokes'), on('The score'), SCORE_RANGES.strokes),
    pickedUp,
    putts: countIn(cell('putts'), on('Putts'), SCORE_RANGES.putts),
    fairway: { true: 'hit', false: 'miss' }[flagIn(cell('fairway'), on('The fairway'))],
    gir: flagIn(cell('gir'), on('The green in regulation')),
    penalties: countIn(cell('penalties'), on('Penalties'), SCORE_RANGES.penalties),
  };
  const isScored = pickedUp || score.strokes !== null;
  const problem = isScored && scoreProblem(score);
  if (problem) throw invalid(`Hole ${number}: ${problem.message}`);
  return isScored ? { ...hole, score } : hole;
}

function whenPlayed({ date: dateCell, time: timeCell }, dateOrder) {
  if (!dateCell) throw invalid('It has no date.');
  const readings = dateReadings(dateCell);
  const date = readings[dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
  if (!date || date < FIRST_DAY) throw invalid(`"${dateCell}" is not a date. Write it like 2026-05-31.`);
  const time = clockIn(timeCell ?? dateCell);
  if (timeCell && !time) throw invalid(`"${timeCell}" is not a time. Write it like 09:30.`);
  return { date, localTime: `${date} ${time ?? MIDDAY}` };
}

/** A row with scores on only one nine is a nine-hole round: on a card of its own, if it gives just that nine's pars. */
function holesPlayed(holes) {
  const nines = { front: holes.slice(0, 9), back: holes.slice(9) };
  const [layout, alsoPlayed] = Object.keys(nines).filter((nine) => nines[nine].some((hole) => hole.score));
  if (alsoPlayed) return { holes, layout: 'all' };
  const nine = nines[layout];
  if (holes.every((hole) => Boolean(hole.par) === nine.includes(hole))) {
    return { holes: nine.map((hole, at) => ({ ...hole, number: at + 1 })), layout: 'all' };
  }
  return { holes, layout: nine.every((hole) => hole.score) ? layout : 'all' };
}

/** What one row says, before any course is looked up. Throws a refusal that names the cell at fault. */
export function readCard(values, dateOrder) {
  const unplayed = unplayedHoles(values);
  const holes = HOLE_NUMBERS.map((number) => holeIn(values, number, unplayed.includes(number)));
  if (!holes.some((hole) => hole.score?.strokes)) throw invalid('It has no scores.');
  return {
    ...whenPlayed(values, dateOrder),
    sourceId: nameIn(values.roundId)?.slice(0, MAX_NAME_LENGTH),
    courseName: nameIn(fullCourseName(values.club, values.course)),
    teeName: nameIn(values.tee),
    courseRating: decimalIn(values.rating),
    slope: wholeNumberIn(values.slope),
    ...ratingAndSlopeIn(values.rating),
    ...holesPlayed(holes),
    forHandicap: flagIn(values.submitted, 'Submitted') ?? true,
  };
}
