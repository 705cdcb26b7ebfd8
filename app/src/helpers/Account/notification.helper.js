import { NOTIFICATION_KINDS } from '@golf-community/rules/common/notifications';

const SCREENS = {
  booking: (bookingId) => ['Booking', { bookingId }],
  friendship: () => ['Friends'],
  lostTournament: () => ['Tournaments'],
  round: (roundId) => ['RoundSummary', { roundId }],
  tournament: (tournamentId) => ['Tournament', { tournamentId }],
  group: (groupId) => ['Group', { groupId }],
  post: (postId) => ['Post', { postId }],
};

/** Does nothing for a kind that is newer than this version of the app. */
export function openSubject(navigation, { kind, subjectId }) {
  const screenOf = SCREENS[NOTIFICATION_KINDS[kind]?.subject];
  if (screenOf) navigation.navigate(...screenOf(subjectId));
}
