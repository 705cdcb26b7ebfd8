import { sum } from '@golf-community/rules/common/arithmetic';
import { PLAYS } from '@golf-community/rules/games/games';
import { SCORE_RANGES } from '@golf-community/rules/round/holeScore';
import { FIRST_DAY } from '@golf-community/rules/schemas/round';
import { invalid } from '../../../http/refusals.js';
import { fullCourseName } from '../../../importers/directory/sameCourse.js';
import { decimalIn, ratingAndSlopeIn, wholeNumberIn } from '../../../tables/cells.js';
import { clockIn, dateReadings } from '../../../tables/dates.js';
import { isForNine, nameIn, strokesOn } from '../cards.js';
import { HOLE_NUMBERS, holeField } from '../columns.js';

const PICK_UP = /^(x|p\/?u|pick(ed)?[ -]?up)$/i;
const NO_RETURN = /^(0+([.,]0+)?|n\/?r)$/i;
const YES = /^(y|yes|true|1(\.0)?|h|hit|c|cent(er|re)|target|fairway|[fg]ir|[✓✔✅])$/i;
const NO = /^(n|no|false|0(\.0)?|m|miss(ed)?|(miss(ed)? )?(l|left|r|right|short|long)|rough|bunker|[✗❌])$/i;
const BOTH_NINES = /front.*back|back.*front|\bout\b.*\bin\b|\bin\b.*\bout\b|1-9.*10-18|10-18.*1-9/i;
const MIDDAY = '12:00';
const MAX_TEE_NAME_LENGTH = 60;
const USUAL_PAR = 72;
const FEWEST_OVER_18 = 50;

const SHARED_PLAYS = Object.values(PLAYS).filter((play) => play.sharesShots);

export const holeCells = (values) => HOLE_NUMBERS.flatMap((number) => values[holeField('strokes', number)] ?? []);

/** Handicap services mark a total with its kind, as in "90A". */
const strokesIn = (cell) => wholeNumberIn(cell?.replace(/(?<=\d) ?([a-z]{1,2}|\*)$/i, '')) || null;

/** The row's own total, or else its nines'. */
export const totalIn = (values) =>
  strokesIn(values.grossScore) ??
  strokesIn(values.adjustedScore) ??
  (sum([values.out, values.in].map(strokesIn)) || null);

export const givesScores = ({ values = {} }) => totalIn(values) !== null || holeCells(values).length > 0;

export const courseIn = ({ facility, course }) => nameIn(fullCourseName(facility, course));

export function dateIn({ date = '' }, dateOrder) {
  const readings = dateReadings(date);
  return readings[dateOrder] ?? readings.dayFirst ?? readings.monthFirst;
}

const flagIn = (cell = '') => (YES.test(cell) || NO.test(cell) ? YES.test(cell) : null);

function within(figure, [min, max]) {
  return figure !== null && figure >= min && figure <= max ? figure : null;
}

/**
 * 0 and NR mark a pick-up among scored holes. Spreadsheets and other apps also fill unplayed holes with them, which
 * shows as three in a row or the last two.
 */
function unplayedHoles(values) {
  const runs = [...HOLE_NUMBERS.slice(2).map((last) => [last - 2, last - 1, last]), HOLE_NUMBERS.slice(-2)];
  return runs.filter((run) => run.every((number) => NO_RETURN.test(values[holeField('strokes', number)]))).flat();
}

function scoreIn(cell, number, optional) {
  const typed = cell('strokes');
  if (typed === undefined) return null;
  const pickedUp = PICK_UP.test(typed) || NO_RETURN.test(typed);
  const strokes = pickedUp ? null : within(wholeNumberIn(typed.replace(/\*$/, '')), SCORE_RANGES.strokes);
  if (!pickedUp && !strokes) {
    throw invalid(
      `The score on hole ${number} should be from ${SCORE_RANGES.strokes.join(' to ')}, not "${nameIn(typed)}".`,
    );
  }
  const counted = (range) => (text) => within(wholeNumberIn(text), range);
  const stat = (field, label, read) => optional(cell(field), `${label} on hole ${number}`, read);
  const fairway = { true: 'hit', false: 'miss' }[stat('fairway', 'the fairway', flagIn)] ?? null;
  const side = /\b(?:(l)(?:eft)?|(r)(?:ight)?)$/i.exec(fairway === 'miss' ? cell('fairway') : '');
  return {
    strokes,
    pickedUp,
    putts: stat('putts', 'putts', counted([0, Math.min(strokes ?? Infinity, SCORE_RANGES.putts[1])])),
    fairway,
    ...(side && { fairwaySide: side[1] ? 'left' : 'right' }),
    gir: stat('gir', 'the green', flagIn),
    penalties: stat('penalties', 'penalties', counted(SCORE_RANGES.penalties)),
  };
}

/** Apps write 0 putts, and greens and fairways missed, where no stats were kept. Nobody chips in on three holes running. */
function withoutUnkeptPutts(holes) {
  const holed = holes.filter(({ score }) => score?.strokes);
  const runs = holed.slice(2).map((_, at) => holed.slice(at, at + 3));
  const zeroed = runs.filter((run) => run.every(({ score }) => score.putts === 0)).flat();
  // A pick-up goes by the last hole that was holed out.
  const lastHoled = (number) => holed.findLast((hole) => hole.number <= number) ?? holed[0];
  const unkept = holes.filter(({ number, score }) => score?.putts === 0 && zeroed.includes(lastHoled(number)));
  const keepsGreens = unkept.some(({ score }) => score.gir);
  const keepsFairways = unkept.some(({ score }) => score.fairway === 'hit' || score.fairwaySide);
  const blanks = { putts: null, ...(!keepsGreens && { gir: null }), ...(!keepsFairways && { fairway: null }) };
  return holes.map((hole) => (unkept.includes(hole) ? { ...hole, score: { ...hole.score, ...blanks } } : hole));
}

function holesIn(values, optional) {
  const unplayed = unplayedHoles(values);
  return HOLE_NUMBERS.map((number) => {
    const cell = (field) => values[holeField(field, number)];
    const printed = (field, label, range) =>
      optional(cell(field), `${label} on hole ${number}`, (text) => within(wholeNumberIn(text), range));
    return {
      number,
      par: printed('par', 'par', [3, 5]),
      strokeIndex: printed('strokeIndex', 'the stroke index', [1, 18]),
      score: unplayed.includes(number) ? null : scoreIn(cell, number, optional),
    };
  });
}

function whenPlayed(values, dateOrder) {
  if (!values.date) throw invalid('It has no date.');
  const date = dateIn(values, dateOrder);
  if (!date || date < FIRST_DAY) throw invalid(`"${nameIn(values.date)}" is not a date. Write it like 2026-05-31.`);
  return { date, localTime: `${date} ${clockIn(values.time ?? '') ?? clockIn(values.date) ?? MIDDAY}` };
}

/** A row is a nine when it has scores on just one, and either fills that nine or gives pars for it alone. */
function layoutOf(holes) {
  const nines = { front: holes.slice(0, 9), back: holes.slice(9) };
  const [layout, alsoPlayed] = Object.keys(nines).filter((nine) => nines[nine].some((hole) => hole.score));
  const nine = nines[layout];
  const isNine = nine.every((hole) => hole.score) || holes.every((hole) => Boolean(hole.par) === nine.includes(hole));
  return isNine && !alsoPlayed ? layout : 'all';
}

/** The row's total is kept only where it takes in holes that have no strokes of their own. */
function withHoles(holes, typedTotal, doubts) {
  const layout = layoutOf(holes);
  const holeCount = layout === 'all' ? 18 : 9;
  const holedOut = strokesOn({ holes }).filter(Boolean);
  const [gaps, beyond] = [holeCount - holedOut.length, typedTotal - sum(holedOut)];
  if (gaps === 0 && typedTotal > 2 * holeCount && beyond !== 0) {
    doubts.unshift(`Its holes add up to ${sum(holedOut)}, though its total says ${typedTotal}.`);
  }
  const coversGaps = gaps > 0 && within(beyond / gaps, [2, SCORE_RANGES.strokes[1]]);
  return { holes, layout, holeCount, total: coversGaps ? typedTotal : null };
}

/** Where a file does not say, a total far below the golfer's `usualTotal` for a course of that size is a nine's. */
function likelyHoleCount(total, { courseRating, par }, usualTotal) {
  const size = courseRating ?? par ?? USUAL_PAR;
  const over18 = isForNine(size) ? 2 * size : size;
  const fewest = isForNine(size) ? over18 + 9 : over18 * Math.min(1, (0.75 * usualTotal) / USUAL_PAR);
  return total < Math.max(fewest, FEWEST_OVER_18) ? 9 : 18;
}

function totalOnly(values, facts, usualTotal, doubts) {
  const total = strokesIn(values.adjustedScore) ?? totalIn(values);
  if (total === null) throw invalid('It has no scores.');
  const [out, back] = [values.out, values.in].map(strokesIn);
  const typed = nameIn(values.holesPlayed) ?? '';
  const said = BOTH_NINES.test(typed) ? '18' : typed;
  const isFront = /^(f(ront|9|$)|out|1-9)/i.test(said) || (out === totalIn(values) && !back);
  const isBack = /^(b(ack|9|$)|in|10-18)/i.test(said) || (back === totalIn(values) && !out);
  const stated = isFront || isBack ? 9 : Number(/^(?:1-)?(\d+)/.exec(said)?.[1]);
  const holeCount = stated || likelyHoleCount(total, facts, usualTotal);

  if (![9, 18].includes(holeCount)) throw invalid(`A total counts over 9 or 18 holes, and this is over ${holeCount}.`);
  if (holeCount === 18 && total < FEWEST_OVER_18) throw invalid(`A total of ${total} does not fit 18 holes.`);
  if (!stated && holeCount === 9) doubts.push('Taken as nine holes.');
  return { holes: null, layout: (isFront && 'front') || (isBack && 'back') || 'all', holeCount, total };
}

/**
 * What one record says, before any course is looked up. A bad date or score throws a refusal that names the cell. Any
 * other cell that cannot be read is passed over, and named in `doubts`.
 */
export function readCard(values, { dateOrder, usualTotal }) {
  const shared = SHARED_PLAYS.find(({ name }) => values.format?.toLowerCase().includes(name.toLowerCase()));
  if (shared) throw invalid(`It is marked ${shared.name}, where partners share shots, so the score is not your own.`);

  const doubts = [];
  function optional(cell, label, read) {
    const value = cell === undefined ? null : read(cell);
    if (value === null && cell !== undefined && !NO_RETURN.test(cell))
      doubts.push(`"${nameIn(cell)}" was not read as ${label}.`);
    return value;
  }

  const [, teeName = values.tee, teeRating] = /^(.+) \((\d\d[.,]\d ?\/ ?\d+)\)$/.exec(nameIn(values.tee) ?? '') ?? [];
  const facts = {
    ...(ratingAndSlopeIn(values.rating ?? teeRating) ?? {
      courseRating: optional(values.rating, 'a course rating', (cell) => within(decimalIn(cell), [20, 90])),
      slope: optional(values.slope, 'a slope', (cell) => within(wholeNumberIn(cell), [55, 155])),
    }),
    par: within(wholeNumberIn(values.coursePar), [27, 75]),
  };
  const holes = withoutUnkeptPutts(holesIn(values, optional));
  const played = holes.some((hole) => hole.score?.strokes)
    ? withHoles(holes, totalIn(values), doubts)
    : totalOnly(values, facts, usualTotal, doubts);
  return {
    ...whenPlayed(values, dateOrder),
    ...facts,
    ...played,
    sourceId: nameIn(values.roundId),
    courseName: courseIn(values),
    teeName: nameIn(teeName?.slice(0, MAX_TEE_NAME_LENGTH)),
    forHandicap: optional(values.submitted, 'yes or no', flagIn) ?? values.submitted === undefined,
    doubts: doubts.slice(0, 2),
  };
}
