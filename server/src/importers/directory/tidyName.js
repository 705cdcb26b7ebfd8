import { capitalised } from '@golf-community/rules/common/format';
import { fullCourseName, tellingWords, wordsOf } from './sameCourse.js';

const SIDES = 'north south east west red white blue green gold black silver yellow orange'.split(' ');

// A name made only of these says which of a club's courses it is, but not whose.
const LAYOUT_WORDS = new Set([
  ...SIDES,
  ...`the and de golf course courses old new main short championship medal executive regulation academy public par three
    nine eighteen third hole holes pitch putt platz golfplatz kurzplatz meisterschaftsplatz offentlicher loch parcours
    trous compact rouge bleu campo golfbaan golfbana banen`.split(/\s+/),
]);

const FACILITY = /golf|club|resort|links|\bgc\b/i;
const LEGAL_FORM = /,? (e\.? ?V|GmbH( & Co\.? KG)?|Ltd|Limited|Inc|LLC|Llc|S\.A(\.U)?|ry|(?<=Links )Trust)\.?$/;
const INITIALS = /\b(Tpc|L?[Pp]ga|Usa|Afb|Rv|Gc|Cc|Jw|Img|Vfw|Ymca|Iii?|Iv)\b(?!\p{L})/gu;

/** For text typed all in capitals or all in small letters. A short word of capitals alone may be initials. */
export function inMixedCase(text) {
  const isOneCase = text === text.toLowerCase() || (text === text.toUpperCase() && /\p{L}{5}/u.test(text));
  return isOneCase ? text.toLowerCase().replace(/[\p{L}\p{M}\d'’]+/gu, capitalised) : text;
}

/** Some directories made their names from web addresses, and so lost every mark and inner capital. */
const MENDS = [
  [/(?<=\p{L}{3})tm\b|[™®©]/gu, ''],
  [/(?<=\p{Ll}) S(?= |$)/gu, "'s"],
  [/\bGolf (?=(Country|Tennis|Racquet|Athletic|Beach|Yacht|Swim) Club\b)/g, 'Golf & '],
  [/\bGolf Golf\b/g, 'Golf'],
  [/\bPitch Putt\b/g, 'Pitch & Putt'],
  [/\b(Course|Par 3) Driving Range\b/g, '$1 & Driving Range'],
  [INITIALS, (word) => word.toUpperCase()],
  [/(?<=\bMc)[a-z]/g, (letter) => letter.toUpperCase()],
  [/(?<= )(At|Of|And|On|By|In(?= The ))( The)?(?= )/g, (words) => words.toLowerCase()],
  [/\b[Gg]olf (course|club)$/, (_, word) => `Golf ${capitalised(word)}`],
];

const isLayoutAlone = (name) => wordsOf(name).every((word) => LAYOUT_WORDS.has(word) || /^\d\d?$/.test(word));

const withArticleFirst = (name) => name.replace(/^(?:The )?(.+?),? The$/, 'The $1');

/** "South At Oak Golf Club" is a course of a club, where "The Links At Oak Bay" is one name. */
function withClubFirst(name) {
  const [, course, club] = /^(.+?) At (.+)$/.exec(name) ?? [];
  const isOneName =
    !course || /\b(Club|Resort|Courses)\b|^(The )?(Golf )?(Links|Course)$|^Golf$|^The (?!.*Course$)/.test(course);
  if (isOneName || !(isLayoutAlone(course) || FACILITY.test(club))) return withArticleFirst(name);
  const isTwoNines = wordsOf(course).every((word) => SIDES.includes(word));
  return `${withArticleFirst(club)} – ${isTwoNines ? course.replace(' ', '/') : course}`;
}

/** The map calls Royal Troon's "Old Course" just that, and names the club as its operator. */
function withOwner(name, operator, town) {
  const club = operator && !operator.includes('@') && operator.split(';')[0].replace(LEGAL_FORM, '');
  const isClubsCourse = club && FACILITY.test(club) && !FACILITY.test(name);
  const repeatsClub = club && tellingWords(club).includes(tellingWords(name));
  if (club && !repeatsClub && (isClubsCourse || isLayoutAlone(name))) return fullCourseName(club, name);
  return town && !name.includes(town) && isLayoutAlone(name) ? `${name}, ${town}` : name;
}

/** A listing's name as its club would print it. */
export function tidyName({ name, operator, town }) {
  const reordered = withClubFirst(inMixedCase(name).replace(LEGAL_FORM, ''));
  const mended = MENDS.reduce((text, mend) => text.replace(...mend), reordered).trim();
  return mended ? withOwner(mended, operator, town) : name;
}
