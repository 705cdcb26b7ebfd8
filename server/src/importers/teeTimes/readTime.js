import { invalid } from '../../http/refusals.js';
import { clockIn } from '../../tables/dates.js';

const NAMES_A_ZONE = /[\dm.]\s*(z|[-+]\d\d:?\d\d)$/i;
const SPANS_TWO_TIMES = /\d:\d\d\D+\d\d?:\d\d/;
const HALF_OF_DAY = /[ap]\.?m\.?$/i;

/** "7.30", "7h30", "0730" and "7am" each gain a colon. "0.31" does not, being a spreadsheet's fraction of a day. */
const withColon = (cell) =>
  cell
    .replace(/^([1-9]|[012][1-9]|[12]0)[.h](?=\d\d)/, '$1:')
    .replace(/^(\d\d?)(\d\d)$/, '$1:$2')
    .replace(/^(\d\d?)\s*(?=[ap]\.?m)/i, '$1:00');

const timeIn = (cell) => (NAMES_A_ZONE.test(cell) || SPANS_TWO_TIMES.test(cell) ? null : clockIn(withColon(cell)));

export function readTime(cell) {
  const time = timeIn(cell);
  if (!time) throw invalid(`"${cell}" is not a time on the course's own clock. Write it like 07:30.`);
  return time;
}

function couldBeAfternoon({ cell, hour }, hourBefore, isDayIn24Hours) {
  if (HALF_OF_DAY.test(cell)) return false;
  const runsBack = hourBefore >= hour + 3;
  if (hour >= 1 && hour <= 4) return hourBefore === 12 || (/^[1-4]/.test(cell) && (runsBack || !isDayIn24Hours));
  // From five it may be dawn, unless the day has already passed it.
  return /^[5-8]/.test(cell) && (hourBefore === 12 || (runsBack && !isDayIn24Hours));
}

/**
 * A sheet that runs 12:50, 1:00 means the afternoon, and then nothing tells its morning 6:00 from its evening one. Each
 * day is judged alone, as days may be pasted in from different sheets.
 */
export function refuseUnmarkedAfternoons(rows) {
  const slots = rows
    .filter(({ time }) => time)
    .map(({ date, time }) => ({ date, cell: time, hour: parseInt(timeIn(time), 10) }));
  const daysIn24Hours = new Set(
    slots.filter(({ cell, hour }) => hour > 12 && !HALF_OF_DAY.test(cell)).map(({ date }) => date),
  );
  const lastHours = new Map();
  for (const slot of slots) {
    if (couldBeAfternoon(slot, lastHours.get(slot.date), daysIn24Hours.has(slot.date))) {
      throw invalid(`The time "${slot.cell}" could be AM or PM. Write times like 13:30 or 1:30 PM.`);
    }
    lastHours.set(slot.date, slot.hour);
  }
}
