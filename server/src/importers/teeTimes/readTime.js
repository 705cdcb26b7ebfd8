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

function couldBeAfternoon({ date, cell, hour }, before) {
  if (hour >= 1 && hour <= 4) return /^[1-4]/.test(cell) || before?.hour === 12;
  // From five it may be dawn, unless the day has already passed it.
  return /^[5-8]/.test(cell) && before?.hour >= hour + 3 && before.date === date;
}

/** A sheet that runs 12:50, 1:00 means the afternoon, and then nothing tells its morning 6:00 from its evening one. */
export function refuseUnmarkedAfternoons(rows) {
  const unmarked = rows
    .filter(({ time }) => time && !HALF_OF_DAY.test(time))
    .map(({ date, time }) => ({ date, cell: time, hour: parseInt(timeIn(time), 10) }));
  if (unmarked.some(({ hour }) => hour > 12)) return;
  const doubtful = unmarked.find((slot, at) => couldBeAfternoon(slot, unmarked[at - 1]));
  if (doubtful) throw invalid(`The time "${doubtful.cell}" could be AM or PM. Write times like 13:30 or 1:30 PM.`);
}
