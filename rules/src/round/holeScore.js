export const SCORE_RANGES = { strokes: [1, 15], putts: [0, 10], penalties: [0, 5] };

export const STAT_FIELDS = ['putts', 'fairway', 'fairwaySide', 'gir', 'penalties'];

export const FAIRWAY_SIDES = ['left', 'right'];

/** Why a score cannot be saved, as `{ field, message }`, or null. */
export function scoreProblem({ strokes, pickedUp, cleared, putts, fairway, fairwaySide }, par) {
  const problem = (field, message) => ({ field, message });
  if (strokes == null && !pickedUp && !cleared) return problem('strokes', 'Enter the strokes, or pick up.');
  if (strokes != null && (pickedUp || cleared))
    return problem('strokes', 'A hole picked up or cleared has no strokes.');
  if (strokes != null && putts > strokes) return problem('putts', 'Putts cannot be more than strokes.');
  if (par === 3 && fairway != null && fairway !== 'na') return problem('fairway', 'A par 3 has no fairway to hit.');
  if (fairwaySide && fairway !== 'miss') return problem('fairwaySide', 'Only a missed fairway has a side.');
  return null;
}

/** A score that leaves no stroke for the tee shot is probably a slip, but it is the golfer's to keep. */
export function scoreWarning({ strokes, putts, penalties }) {
  const isSuspect = strokes != null && (putts ?? 0) + (penalties ?? 0) >= strokes;
  return isSuspect ? 'Strokes should include the putts and penalties.' : null;
}

export const suggestedGir = ({ strokes, putts }, par) =>
  strokes == null || putts == null ? null : strokes - putts <= par - 2;

/** A score's green in regulation on the hole's par as it is now. */
export const girOf = (score, par) => (score.girFollows ? suggestedGir(score, par) : score.gir);

/** The side on which the fairway was missed, which goes when the miss does. */
export const sideMissed = ({ fairway, fairwaySide }) => (fairway === 'miss' && fairwaySide) || null;

const NO_SCORE = {
  strokes: null,
  pickedUp: false,
  putts: null,
  fairway: null,
  fairwaySide: null,
  gir: null,
  penalties: null,
};
const FIELDS = Object.keys(NO_SCORE);

/** Just what a golfer enters for a hole, from a Card's score, a write, or nothing. */
export function enteredScore(score, par) {
  const entered = Object.fromEntries(FIELDS.map((field) => [field, score?.[field] ?? NO_SCORE[field]]));
  entered.girFollows = score?.girFollows ?? null;
  entered.gir = girOf(entered, par);
  return par === 3
    ? { ...entered, fairway: 'na', fairwaySide: null }
    : { ...entered, fairway: entered.fairway === 'na' ? null : entered.fairway };
}

export const isBlank = (score) => score.strokes === null && !score.pickedUp;

export const isSameScore = (a, b) => FIELDS.every((field) => (a[field] ?? null) === (b[field] ?? null));

/**
 * The green follows the strokes and putts, until the golfer says otherwise. Where a score does not say who set its
 * green, one that agrees with them goes on following.
 */
export function editedScore(score, changes, par) {
  const wasFollowing = score.gir === null || (score.girFollows ?? score.gir === suggestedGir(score, par));
  const edited = { ...score, girFollows: wasFollowing && !('gir' in changes), ...changes };
  return { ...edited, fairwaySide: sideMissed(edited), gir: girOf(edited, par) };
}
