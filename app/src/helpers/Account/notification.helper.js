import { NOTIFICATION_KINDS } from '@golf-community/rules/common/notifications';
import { ROUTES } from '../../constants/routes.constants';

const SCREENS = {
  booking: (bookingId) => [ROUTES.BOOKING, { bookingId }],
  friendship: () => [ROUTES.FRIENDS],
  lostTournament: () => [ROUTES.TOURNAMENTS],
  round: (roundId) => [ROUTES.ROUND_SUMMARY, { roundId }],
  tournament: (tournamentId) => [ROUTES.TOURNAMENT, { tournamentId }],
  group: (groupId) => [ROUTES.GROUP, { groupId }],
  thread: (threadId) => [ROUTES.THREAD, { threadId }],
  post: (postId) => [ROUTES.POST, { postId }],
};

/** Does nothing for a kind that is newer than this version of the app. */
export function openSubject(navigation, { kind, subjectId }) {
  const screenOf = SCREENS[NOTIFICATION_KINDS[kind]?.subject];
  if (screenOf) navigation.navigate(...screenOf(subjectId));
}
