const OTHER_GAME =
  /\b(mini(ature)?|crazy|adventure|dis[ck]|swin)[\s-]?golf|м[иі]н[иі][\s-]?гольф|\b(foot|voet|boeren|swing|top)golf|abenteuer|frisbee|fu(ss|ß)ball|fotboll|fodbold|soccer|\bindoor\b|simulator|\bputting\b|\bputt?[\s-]putt?\b/i;
const RANGE = /driving[\s-]?range|\b(golf|practice) range\b/i;
const PRACTICE_OR_SCHOOL =
  /\brange$|practi[cs]e|pratica|prácticas|übungs|kurzspiel|golf ?academy|golfschule|golf école|escuela|škola|school$|learning cent|training cent/i;
const CLOSED = /\([^)]*\b(closed|former|disused)\b|^former\b/i;
const ONE_HOLE = /^(h|hole ?)?\d\d?$/i;

const COURSE_AND = /\b(golf|course|club|links) ?(and\b|und\b|[&+])/i;
const SHORT_COURSE = /\bpar[\s-](3|three)\b|\bpitch\b.*\bputt\b/i;

/** "Oak Golf Course & Driving Range" is a course that has one too. */
function isOnly(kind, name) {
  const at = name.search(kind);
  return at >= 0 && !COURSE_AND.test(name.slice(0, at)) && !SHORT_COURSE.test(name);
}

/** Directories copy a neighbour's pars on to a range, so pars alone vouch only for a place that may well have holes. */
function whatElse({ name, par, holes, pars }) {
  const hasHoles = Boolean(par || holes >= 9 || pars.some(Boolean));
  if (CLOSED.test(name)) return 'closed';
  if (ONE_HOLE.test(name) && !hasHoles) return 'one hole';
  if (isOnly(OTHER_GAME, name)) return 'minigolf or another game';
  if (isOnly(RANGE, name) && !(hasHoles && /\bcourse\b/i.test(name))) return 'a driving range';
  if (isOnly(PRACTICE_OR_SCHOOL, name) && !hasHoles && !/course|club|campo de golf/i.test(name))
    return 'a school or practice ground';
}

/** Why a listing is no place to play a round, or undefined. */
export function whyNotACourse(facts) {
  const what = whatElse(facts);
  return what && `It is not a golf course: its name says that it is ${what}.`;
}
