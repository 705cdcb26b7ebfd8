export const REPORT_KINDS = ['post', 'comment', 'review', 'thread', 'reply', 'profile'];

/** Why something is reported: what the editor reads, and what the golfer chooses from. */
export const REPORT_REASONS = {
  spam: 'Spam or a scam',
  abuse: 'Abuse or harassment',
  explicit: 'Sexual or violent content',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};
