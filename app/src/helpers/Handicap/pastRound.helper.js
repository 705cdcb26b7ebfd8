import { dayKey, formatDate } from '../Common/calendar.helper';
import { confirm } from '../Device/confirm.helper';

const EIGHTEEN = { value: 'all', label: '18 holes' };

/** The parts of a course that a past round can have been played over. */
export const partsOf = (tee) =>
  tee?.holes.length === 18
    ? [EIGHTEEN, { value: 'front', label: 'Front 9' }, { value: 'back', label: 'Back 9' }]
    : [EIGHTEEN, { value: 'front', label: '9 holes' }];

/** A course of nine holes has no back nine to choose. */
export const partOn = (tee, part) => (part === 'back' && tee?.holes.length !== 18 ? 'front' : part);

/** Eighteen holes on a nine-hole course are its nine twice. */
export function layoutOn(tee, part) {
  if (tee.holes.length === 18) return part;
  return part === 'all' ? 'twice' : 'all';
}

/** Asks first if one of `others` has this day and total. The course is no guide, since it can be spelt another way. */
export function confirmIfRepeated({ date, gross, courseName }, others) {
  const earlier = others.find((other) => other.gross === gross && (other.date ?? dayKey(other.playedAt)) === date);
  if (!earlier) return true;
  const place = earlier.courseName === courseName ? 'here' : `at ${earlier.courseName}`;
  return confirm({
    title: 'Add this round again?',
    message: `You already have a round${gross ? ` of ${gross}` : ''} ${place} on ${formatDate(date)}. You would have both.`,
    confirmLabel: 'Add it again',
  });
}
