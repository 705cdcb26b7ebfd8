import { historyStatus, LONGEST_ROUND_HOURS, scoreOn } from '@golf-community/rules/round/cardProgress';
import { lineOf } from '@golf-community/rules/round/roundRights';
import dayjs from 'dayjs';

const RESUME_HOURS = { before: 12, after: 72 };

/** A Card as a row of `GET /rounds`, which tells of the golfer's own line. */
function asHistoryItem(card, userId) {
  const line = lineOf(card, userId);
  const { id, courseId, courseName, mode, game, play, startedAt } = card;
  const [status, result] = [historyStatus(card, userId), line?.finished ? line : null];
  return {
    id,
    courseId,
    courseName,
    mode,
    game,
    play,
    startedAt,
    status,
    result,
    playerCount: card.players.length,
    card,
  };
}

/** A flight that the golfer only marked for a tournament is theirs until it is finished. */
const belongsInHistory = (card, userId) =>
  lineOf(card, userId) || (card.ownerId === userId && (!card.tournamentId || card.status === 'in_progress'));

/**
 * The server's rows so far with this phone's Cards laid over them: each round once, newest first, and none that is
 * waiting to be deleted. A round that is on the phone has its `card`.
 */
export function mergeHistory({ served, hasMore, cards, entries, userId }) {
  const hasEntry = (id, type) => entries.some((entry) => entry.roundId === id && (!type || entry.type === type));
  const isInReach = (card) => !hasMore || card.startedAt >= served.at(-1).startedAt || hasEntry(card.id);
  const kept = cards
    .filter((card) => belongsInHistory(card, userId) && isInReach(card))
    .map((card) => ({ ...asHistoryItem(card, userId), isUnsent: hasEntry(card.id) }));

  return [...new Map([...served, ...kept].map((item) => [item.id, item])).values()]
    .filter((item) => !hasEntry(item.id, 'leave'))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
}

/** The round to offer back: not a flight drawn for another day, nor a card abandoned last week. */
export const roundToResume = (items) =>
  items.find(({ status, startedAt }) => {
    const hoursAgo = dayjs().diff(startedAt, 'hour');
    return status === 'in_progress' && hoursAgo > -RESUME_HOURS.before && hoursAgo < RESUME_HOURS.after;
  });

export const isLongOver = ({ startedAt }) => dayjs().diff(startedAt, 'hour') >= LONGEST_ROUND_HOURS;

/** Today's round in which the golfer's line was finished with holes left, as a partner's "Everyone" does. */
export const roundCutShort = (items, userId) =>
  items.find(({ card, status }) => {
    const line = card && status === 'completed' && !isLongOver(card) && !card.eventFinished && lineOf(card, userId);
    if (!line || line.retired || scoreOn(line, card.order.at(-1))) return false;
    return card.ownerId !== userId || card.players.some((player) => player.userId && player !== line);
  });

/** The different courses among history rows, as `{ id, name }`, latest first. */
export function recentCourses(items, count) {
  const courses = new Map(items.filter((item) => item.courseId).map((item) => [item.courseId, item.courseName]));
  return [...courses].slice(0, count).map(([id, name]) => ({ id, name }));
}
