import { SCORE_RANGES, scoreProblem } from '@golf-community/rules/holeScore';
import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import { invalid } from '../../http/refusals.js';
import { fullCourseName } from '../../importers/directory/sameCourse.js';
import { decimalIn, ratingAndSlopeIn, wholeNumberIn } from '../../tables/cells.js';
import { clockIn, dateReadings } from '../../tables/dates.js';
import { HOLE_NUMBERS, holeField } from './columns.js';

const PICK_UP = /^(x|0|nr|pu)$/i;
const YES = /^(y|yes|true|1|hit|✓)$/i;
const NO = /^(n|no|false|0|miss|missed|l|left|r|right|short|long)$/i;
const MIDDAY = '12:00';

/** One line with plain spaces, and without the apostrophe that keeps a spreadsheet from running it as a formula. */
const nameIn = (cell) => cell?.replace(/^'(?=[=+\-@])/, '').replace(/[\s\p{Cc}]+/gu, ' ');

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

function holeIn(values, number) {
  const cell = (field) => values[holeField(field, number)];
  const on = (label) => `${label} on hole ${number}`;
  const pickedUp = PICK_UP.test(cell('strokes'));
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
  return {
    number,
    par: countIn(cell('par'), on('Par'), [3, 5]),
    strokeIndex: countIn(cell('strokeIndex'), on('The stroke index'), [1, 18]),
    score: isScored ? score : null,
  };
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

/** A row that speaks of only one nine, and gives its pars, is a nine-hole round. */
function holesPlayed(holes) {
  const [front, back] = [holes.slice(0, 9), holes.slice(9)];
  const standsAlone = (nine, other) => nine.every((hole) => hole.par) && !other.some((hole) => hole.par || hole.score);
  if (standsAlone(front, back)) return front;
  return standsAlone(back, front) ? back.map((hole) => ({ ...hole, number: hole.number - 9 })) : holes;
}

/** What one row says, before any course is looked up. Throws a refusal that names the cell at fault. */
export function readCard(values, dateOrder) {
  const holes = HOLE_NUMBERS.map((number) => holeIn(values, number));
  if (!holes.some((hole) => hole.score)) throw invalid('It has no scores.');
  return {
    ...whenPlayed(values, dateOrder),
    sourceId: values.roundId,
    courseName: nameIn(fullCourseName(values.club, values.course)),
    teeName: nameIn(values.tee),
    courseRating: decimalIn(values.rating),
    slope: wholeNumberIn(values.slope),
    ...ratingAndSlopeIn(values.rating),
    holes: holesPlayed(holes),
    forHandicap: flagIn(values.submitted, 'Submitted') ?? true,
  };
}
