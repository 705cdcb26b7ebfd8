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

/** A sheet that runs 12:50, 1:00 means the afternoon, and then nothing tells its morning 6:00 from its evening one. */
export function refuseUnmarkedAfternoons(cells) {
  const unmarked = cells.filter((cell) => !HALF_OF_DAY.test(cell));
  const times = unmarked.map((cell) => timeIn(cell) ?? '');
  if (times.some((time) => time >= '13:00')) return;
  const doubtful = unmarked.find(
    (cell, at) => /^0[1-4]/.test(times[at]) && (/^[1-4]/.test(cell) || times[at - 1]?.startsWith('12')),
  );
  if (doubtful) throw invalid(`The time "${doubtful}" could be night or afternoon. Write times like 13:30 or 1:30 PM.`);
}
