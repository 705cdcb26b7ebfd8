import { BrokenRule } from './brokenRule.js';

/** Every total that can be added to: the most allowed, and the code and the words of its refusal. */
// prettier-ignore
const TABLE = {
  bookingsOnOneDay: [12, 'too_many_bookings', 'You can hold up to %s tee times on one day. Ask the course for more.'],
  upcomingBookings: [60, 'too_many_bookings', 'You can hold up to %s upcoming tee times. Cancel one to book another.'],
  bookings: [10_000, 'too_many_bookings', 'An account can make up to %s bookings, counting cancelled ones.'],

  rounds: [10_000, 'too_many_rounds', 'You can keep up to %s rounds. Delete some to add more.'],
  pastScores: [10_000, 'too_many_scores', 'You can keep up to %s past scores. Delete some to add more.'],
  imports: [1000, 'too_many_imports', 'You can keep up to %s imports. Undo one to make another.'],
  writesOnALine: [4000, 'too_many_changes', 'This player’s scores have been saved %s times, which is the most that a round takes.'],
  callsInARound: [4000, 'too_many_changes', 'This round’s games have had %s calls, so this hole takes no more.'],
  merges: [100, 'too_many_changes', 'Up to %s guests can be merged in one round.'],
  sideGames: [24, 'too_many_games', 'A round takes up to %s side games.'],
  payments: [200, 'too_many_payments', 'A round takes up to %s payments.'],

  unfinishedTournaments: [200, 'too_many_tournaments', 'You can run up to %s tournaments at once. Finish or delete one first.'],
  tournaments: [2000, 'too_many_tournaments', 'You can keep up to %s tournaments. Delete an old one first.'],
  entrants: [288, 'tournament_full', 'A tournament takes up to %s players.'],
  entries: [3000, 'tournament_full', 'A tournament takes up to %s entries, counting those removed.'],
  flightChanges: [50_000, 'too_many_changes', 'A tournament’s players can change flights up to %s times in all.'],
  entryCorrections: [200, 'too_many_changes', 'A player’s handicap and tee can be corrected up to %s times.'],
  heldScores: [1000, 'too_many_changes', 'Up to %s scores can be held for a player who has no flight.'],
  series: [200, 'too_many_series', 'You can keep up to %s series. Delete an old one first.'],
  seriesPlayers: [288, 'series_full', 'A series takes up to %s players.'],
  seriesRounds: [60, 'series_full', 'A series takes up to %s rounds.'],

  passes: [2000, 'too_many_passes', 'You can make up to %s links for this. End the earlier ones to make more.'],
  watchingPhones: [10_000, 'pass_full', 'This link has been opened on too many phones: it takes %s. Ask for a new one.'],
  scoringPhones: [100, 'pass_full', 'This link has been opened on too many phones: it takes %s. Ask for a new one.'],
  claims: [500, 'too_many_claims', '%s requests are already waiting. Try again later.'],

  ownCourses: [500, 'too_many_courses', 'You can add up to %s courses.'],
  ownTees: [2000, 'too_many_tees', 'You can keep up to %s tees of your own. Remove one first.'],
  teesOfACourse: [24, 'too_many_tees', 'A course holds up to %s tees.'],
  sharedTeesOfACourse: [12, 'too_many_tees', 'You can share up to %s tees of a course.'],
  coursesSharedADay: [5, 'sharing_limit', 'You can share up to %s new courses in a day. Try again tomorrow.'],
  coursesChangedADay: [30, 'sharing_limit', 'You can share or confirm figures at up to %s courses in a day. Try again tomorrow.'],
  changesSharedADay: [200, 'sharing_limit', 'You can share or confirm up to %s changes in a day. Try again tomorrow.'],
  holeNotes: [10_000, 'too_many_notes', 'You can keep notes on up to %s holes. Clear one to add another.'],
  reviews: [2000, 'too_many_reviews', 'You can review up to %s courses.'],
  tipsOnAHole: [3, 'too_many_tips', 'You have %s tips on this hole. Delete one to add another.'],
  tips: [5000, 'too_many_tips', 'You can keep up to %s tips. Delete one to add another.'],

  mediaMegabytes: [1000, 'storage_full', 'You can keep up to %s MB of photos and videos. Delete some to make room.'],
  mediaFiles: [10_000, 'storage_full', 'You can keep up to %s photos and videos. Delete some to make room.'],
  waitingUploads: [50, 'too_many_uploads', 'You have %s uploads that were never posted. Try again tomorrow.'],
  posts: [10_000, 'too_many_posts', 'You can keep up to %s posts. Delete one to add another.'],
  commentsOnAPost: [500, 'too_many_comments', 'You can leave up to %s comments on one post.'],
  comments: [20_000, 'too_many_comments', 'You can keep up to %s comments. Delete one to add another.'],
  threads: [200, 'too_many_threads', 'You can start up to %s threads. Delete one to start another.'],
  repliesInAThread: [500, 'too_many_replies', 'You can leave up to %s replies in one thread.'],
  replies: [10_000, 'too_many_replies', 'You can keep up to %s replies. Delete one to add another.'],
  friends: [1000, 'circle_full', 'A circle holds up to %s friends and requests.'],
  blocks: [1000, 'too_many_blocks', 'You can block up to %s golfers.'],
  groups: [50, 'too_many_groups', 'You can be in, or ask to join, up to %s groups. Leave one first.'],
  groupMembers: [500, 'group_full', 'This group is full, with %s members.'],
  openReports: [500, 'too_many_reports', 'You have %s reports waiting for the editor. Try again later.'],
};

export const LIMITS = Object.fromEntries(
  Object.entries(TABLE).map(([name, [most, code, wording]]) => {
    const message = wording.replace('%s', most.toLocaleString('en'));
    return [name, { most, code, wording, message }];
  }),
);

/** These add up by themselves, so nothing is refused: past this many for an account, each new one displaces the oldest. */
export const LATEST_KEPT = { sessions: 1000, notifications: 1000, handicapRecords: 20_000 };

/** A conflict and never a 429, at which the outbox would wait and hold up the scores behind it. */
export const pastLimit = ({ code, message }, advice) =>
  new BrokenRule('conflict', advice ? `${message} ${advice}` : message, code);

/** `total` includes what is being added. */
export function holdTo(limit, total, advice) {
  if (total > limit.most) throw pastLimit(limit, advice);
}
