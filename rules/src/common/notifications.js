/** The toggles in settings. */
export const NOTIFICATION_TOPICS = {
  bookings: { label: 'Bookings', hint: 'The course cancels or moves your tee time' },
  friends: { label: 'Friends', hint: 'Requests, and answers to yours' },
  rounds: { label: 'Rounds', hint: 'A card of yours is started, finished or changed' },
  tournaments: { label: 'Tournaments', hint: 'Entries, tee times, corrections and results' },
  tags: { label: 'Tags', hint: 'A friend tags you in a round or a post' },
  comments: { label: 'Comments', hint: 'Someone comments on your post, or replies to your thread' },
  groups: { label: 'Groups', hint: 'Invitations, and requests to join' },
};

const ORGANISER = 'The organiser';
const VISITOR = 'Someone with the scoring link';

/**
 * Every kind of notification: the settings toggle that mutes it, what its `subjectId` names, and its sentence. It shows
 * only while its reader can open that subject, or always for a `lostTournament`. It goes with its sender's account,
 * unless it has `outlivesSender`.
 */
export const NOTIFICATION_KINDS = {
  booking_cancelled: {
    topic: 'bookings',
    subject: 'booking',
    says: (_who, teeTime) => `The course cancelled your booking at ${teeTime}`,
  },
  booking_moved: {
    topic: 'bookings',
    subject: 'booking',
    says: (_who, teeTime) => `Your booking has moved. It is now at ${teeTime}`,
  },
  booking_restored: {
    topic: 'bookings',
    subject: 'booking',
    says: (_who, teeTime) => `Your booking at ${teeTime} is back on`,
  },
  friend_request: { topic: 'friends', subject: 'friendship', says: (who) => `${who} wants to be friends` },
  friend_accepted: { topic: 'friends', subject: 'friendship', says: (who) => `${who} accepted your friend request` },
  put_on_card: { topic: 'rounds', subject: 'round', says: (who, course) => `${who} put you on a card at ${course}` },
  card_finished: {
    topic: 'rounds',
    subject: 'round',
    says: (who, course) => `${who ?? VISITOR} finished your card at ${course}`,
  },
  card_changed: {
    topic: 'rounds',
    subject: 'round',
    says: (who, course) => `${who ?? VISITOR} changed your finished card at ${course}`,
  },
  score_changed: { topic: 'rounds', subject: 'round', says: (who, hole) => `${who ?? VISITOR} changed your ${hole}` },
  score_proposed: {
    topic: 'rounds',
    subject: 'round',
    says: (who, hole) => `${who ?? VISITOR} asks to change your ${hole}`,
  },
  line_asked: { topic: 'rounds', subject: 'round', says: (who, line) => `${who} asks for the scores of ${line}` },
  line_given: { topic: 'rounds', subject: 'round', says: (who, course) => `${who} gave you your card at ${course}` },
  line_refused: {
    topic: 'rounds',
    subject: 'round',
    says: (who, course) => `${who} turned down your claim at ${course}`,
  },
  card_shared: { topic: 'tags', subject: 'round', says: (who, course) => `${who} tagged you in a round at ${course}` },
  score_corrected: {
    topic: 'tournaments',
    subject: 'round',
    says: (who, hole) => `${who ?? ORGANISER} corrected your ${hole}`,
  },
  entered_in_tournament: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, event) => `${who ?? ORGANISER} entered you in ${event}`,
  },
  paper_card_entered: {
    topic: 'tournaments',
    subject: 'round',
    says: (who, course) => `${who} entered your paper card at ${course}`,
  },
  entry_corrected: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, event) => `${who ?? ORGANISER} corrected your handicap or tee in ${event}`,
  },
  entry_claimed: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, entry) => `${who} took the place of ${entry}`,
  },
  entry_asked: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, entry) => `${who} asks for the place of ${entry}`,
  },
  entry_given: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, event) => `${who} gave you your place in ${event}`,
  },
  entry_refused: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, event) => `${who} turned down your claim in ${event}`,
  },
  entry_status: { topic: 'tournaments', subject: 'tournament', says: (_who, status) => `Your status in ${status}` },
  entry_removed: {
    topic: 'tournaments',
    subject: 'lostTournament',
    outlivesSender: true,
    says: (who, event) => `${who ?? ORGANISER} removed you from ${event}`,
  },
  flight_start: {
    topic: 'tournaments',
    subject: 'tournament',
    outlivesSender: true,
    says: (_who, start) => `Your start in ${start}`,
  },
  tournament_date: {
    topic: 'tournaments',
    subject: 'tournament',
    outlivesSender: true,
    says: (_who, date) => `New date for ${date}`,
  },
  tournament_deleted: {
    topic: 'tournaments',
    subject: 'lostTournament',
    outlivesSender: true,
    says: (who, event) => `${who ?? ORGANISER} cancelled ${event}`,
  },
  tournament_finished: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (_who, event) => `${event} has finished`,
  },
  tournament_taken_over: {
    topic: 'tournaments',
    subject: 'tournament',
    says: (who, event) => `${who ?? 'Another entrant'} now runs ${event}`,
  },
  post_tag: { topic: 'tags', subject: 'post', says: (who) => `${who} tagged you in a post` },
  post_comment: { topic: 'comments', subject: 'post', says: (who) => `${who} commented on your post` },
  thread_reply: { topic: 'comments', subject: 'thread', says: (who, topic) => `${who} replied to “${topic}”` },
  group_request: { topic: 'groups', subject: 'group', says: (who, group) => `${who} asks to join ${group}` },
  group_invitation: { topic: 'groups', subject: 'group', says: (who, group) => `${who} invites you to join ${group}` },
  group_approval: { topic: 'groups', subject: 'group', says: (who, group) => `${who} let you into ${group}` },
};

/** The most friends who can be tagged at once. */
export const MAX_TAGS = 20;
