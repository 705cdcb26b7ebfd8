import dayjs from 'dayjs';

const DAY_KEY = 'YYYY-MM-DD';

/** The calendar day on this phone, as the API writes it. Today by default. */
export const dayKey = (moment) => dayjs(moment).format(DAY_KEY);

export const addDays = (day, count) => dayjs(day).add(count, 'day').format(DAY_KEY);

/** "6 Jan 2027", from a day key or an instant. */
export const formatDate = (moment) => dayjs(moment).format('D MMM YYYY');

/** "Wed 6 Jan", with the year when it is not this one. */
export const formatDay = (moment) =>
  dayjs(moment).format(dayjs().isSame(moment, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');

/** "14:05" on this phone's clock. */
export const formatClock = (moment) => dayjs(moment).format('HH:mm');

export function formatAgo(moment) {
  const minutes = dayjs().diff(moment, 'minute');
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'Just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < 24) return `${hours} h ago`;
  return hours < 7 * 24 ? `${Math.floor(hours / 24)} d ago` : formatDate(moment);
}
