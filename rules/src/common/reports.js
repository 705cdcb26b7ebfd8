export const REPORT_KINDS = ['post', 'comment', 'review', 'tip', 'thread', 'reply', 'profile', 'course', 'tee'];

/** Why something is reported: what the editor reads, and what the golfer chooses from. */
export const REPORT_REASONS = {
  spam: 'Spam or a scam',
  abuse: 'Abuse or harassment',
  explicit: 'Sexual or violent content',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};

export const COURSE_REPORT_REASONS = {
  wrong: 'The name, place or figures are wrong',
  duplicate: 'It is listed twice',
  gone: 'It has closed, or never existed',
  abuse: 'It is offensive',
  other: REPORT_REASONS.other,
};
