import { CLUB_WORDS_ABROAD, COMMON_WORDS } from '@golf-community/rules/courses/courseNames';
import { metresBetween } from '@golf-community/rules/geometry/projection';

// Sources pin one course at its clubhouse or its middle. A different wording may be a neighbour, so must be nearer.
const REACH_METRES = { sameId: 5000, sameName: 2000, sameWords: 1000, otherPars: 600 };
// Two cards of one course can be a few strokes apart, as holes are rebuilt or mistyped.
const MOST_PAR_DRIFT = 5;
const UNTELLING_WORDS = new Set([...COMMON_WORDS, ...CLUB_WORDS_ABROAD]);
const DISTINCTION = / \((9 holes|par \d+)\)$/;

export const wordsOf = (name) =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const plainName = (name) => wordsOf(name).join(' ');

/** The words that tell a course apart, in order: "Lakes/Oaks" and "Oaks/Lakes" are different rounds. */
export const tellingWords = (name) =>
  wordsOf(name)
    .filter((word) => !UNTELLING_WORDS.has(word))
    .join(' ') || plainName(name);

/** Many files give "Wentworth Club" and "West" a column each, and "West" alone would name nothing. */
export function fullCourseName(club, course) {
  if (!club || !course) return course ?? club;
  if (` ${tellingWords(course)} `.includes(` ${tellingWords(club)} `)) return course;
  return /^18[\s-]*holes?( course)?$/i.test(course) ? club : `${club} – ${course}`;
}

const nameOf = ({ name, tidied }) => tidied?.name?.replace(DISTINCTION, '') ?? name;

/** Only listings that share one of these can be of one course. */
export const likenessKeys = (listing) =>
  [listing.osmId && `osm:${listing.osmId}`, tellingWords(nameOf(listing))].filter(Boolean);

const differ = (a, b) => a != null && b != null && a !== b;
export const parsDiffer = (a, b) =>
  differ(a.par, b.par) || Boolean(a.pars?.some((par, at) => differ(par, b.pars?.[at])));
const sameWords = (a, b) => tellingWords(nameOf(a)) === tellingWords(nameOf(b));

/** A club's several courses may share a name, a place and an outline, but their lengths differ or one list names each. */
function areSiblings(a, b) {
  if (differ(a.holeCount, b.holeCount) || Math.abs(a.par - b.par) > MOST_PAR_DRIFT) return true;
  const isOneList = a.osmId && a.osmId === b.osmId && !a.id === !b.id;
  return (isOneList || parsDiffer(a, b)) && !sameWords(a, b);
}

function reachOf(a, b) {
  if (a.osmId && a.osmId === b.osmId) return REACH_METRES.sameId;
  if (!sameWords(a, b)) return -1;
  const sameName = plainName(nameOf(a)) === plainName(nameOf(b));
  if (parsDiffer(a, b)) return sameName ? REACH_METRES.sameName : REACH_METRES.otherPars;
  const sameCard = a.pars?.filter((par, at) => par && par === b.pars?.[at]).length >= 9;
  if (sameName && sameCard) return REACH_METRES.sameId;
  return sameName || sameCard ? REACH_METRES.sameName : REACH_METRES.sameWords;
}

function isSameCourse(a, b) {
  const metres = metresBetween(a, b);
  return metres <= REACH_METRES.sameId && metres <= reachOf(a, b);
}

const listingsOf = ({ sources, details }) => (sources.length ? sources.map(({ facts }) => facts) : [details]);

/** Whether two courses, each `{ sources, details }`, are one. */
export function areTwins(one, other) {
  const [ours, theirs] = [one, other].map(listingsOf);
  const any = (holds) => ours.some((a) => theirs.some((b) => holds(a, b)));
  return any(isSameCourse) && !any(areSiblings);
}

/** Whether a golfer would take them for one, whatever they are. */
export const areNamesakes = ({ details: a }, { details: b }) =>
  metresBetween(a, b) <= REACH_METRES.sameName && plainName(a.name) === plainName(b.name);
