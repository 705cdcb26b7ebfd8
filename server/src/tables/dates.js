const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const WEEKDAY = /\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b\)?/;
const CLOCK =
  /(?:^|[\st,]+)(\d{1,2}):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(?:z|utc|gmt|[-+]\d\d:?\d\d)?$/i;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 24 * 60 * 60 * 1000;

const dayKey = (milliseconds) => new Date(milliseconds).toISOString().slice(0, 10);

/** Null for a day that the calendar lacks. Two digits are a year of this century unless that is yet to come. */
function calendarDay(yearText, month, day) {
  if (!/^(\d\d){1,2}$/.test(yearText) || !/^\d\d?$/.test(day)) return null;
  const thisCentury = 2000 + Number(yearText);
  const year = yearText.length === 4 ? yearText : thisCentury - (thisCentury > new Date().getFullYear() ? 100 : 0);
  const moment = new Date(Date.UTC(year, month - 1, day));
  return moment.getUTCMonth() === month - 1 && moment.getUTCDate() === Number(day) ? dayKey(moment) : null;
}

function dayWithNamedMonth(parts) {
  const at = parts.findIndex((part) => /^[a-z]{3,}$/.test(part));
  const month = MONTHS.findIndex((name) => name.startsWith(parts[at])) + 1;
  const [first, second] = parts.filter((_, i) => i !== at);
  return first.length === 4 ? calendarDay(first, month, second) : calendarDay(second, month, first);
}

/** The day, as YYYY-MM-DD or null, that a cell means read `dayFirst` and `monthFirst`. Most spellings mean just one. */
export function dateReadings(cell) {
  const text = cell.toLowerCase().replace(CLOCK, '').replace(WEEKDAY, '');
  const only = (day) => ({ dayFirst: day, monthFirst: day });
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return only(dayKey(EXCEL_DAY_ZERO + parseInt(text) * DAY_MS));

  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d\d?)([a-z]{3,})(\d+)$/, '$1 $2 $3')
    .split(/[\s,./'’_–年月日-]+/)
    .filter((part) => !['', 'of', 'at'].includes(part));
  if (parts.length !== 3) return only(null);
  if (/[a-z]/.test(parts.join(''))) return only(dayWithNamedMonth(parts));
  const [first, second, third] = parts;
  if (first.length === 4) return only(calendarDay(first, second, third));
  return { dayFirst: calendarDay(third, second, first), monthFirst: calendarDay(third, first, second) };
}

/**
 * How a column of dates is written: `{ order }` when its own dates show it, as 25/03/2026 does, and otherwise a
 * `question` that gives an `example` with both of its readings.
 */
export function settleDateOrder(cells) {
  const readings = cells.map((example) => ({ example, ...dateReadings(example) }));
  const shown = ['dayFirst', 'monthFirst'].filter((order) =>
    readings.some((reading) => reading[order] && !(reading.dayFirst && reading.monthFirst)),
  );
  const question = readings.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst);
  return shown.length === 1 || !question ? { order: shown[0] ?? 'dayFirst' } : { question };
}

/** The time of day that ends a cell, as HH:mm, or null. */
export function clockIn(cell) {
  const [, hours, minutes, half] = CLOCK.exec(cell) ?? [];
  if (half && hours > 12 && half.toLowerCase() === 'a') return null;
  const hour = half ? (hours % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  return hour < 24 && minutes < 60 ? `${String(hour).padStart(2, '0')}:${minutes}` : null;
}
