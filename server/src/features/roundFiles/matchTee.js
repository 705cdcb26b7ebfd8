import { randomUUID } from 'node:crypto';
import { toTenths } from '@golf-community/rules/common/arithmetic';
import { holesPlayed, isRated, nineRatingsOf, teeAsPlayed } from '@golf-community/rules/courses/tees';
import { teesNamed } from '@golf-community/rules/handicap/roundFiles';
import { isForNine, spellingKey } from './cards.js';

const UNRATED = { courseRating: null, slope: null };

const toOneDecimal = (rating) => rating && toTenths(rating) / 10;
const ratingOver18 = (rating) => rating && toOneDecimal(isForNine(rating) ? 2 * rating : rating);
const over18Holes = (tee) => ({
  ...teeAsPlayed(tee, tee.holes.length === 9 ? 'twice' : 'all'),
  isNine: tee.holes.length === 9,
});

function answerFor({ teeName }, answers = []) {
  const isForIt = ({ name }) => name !== undefined && spellingKey(name) === spellingKey(teeName);
  return answers.find(isForIt) ?? answers.find(({ name }) => name === undefined) ?? {};
}

/** What all of these tees print for each hole, leaving out the pars or the stroke indexes where they differ. */
function sharedCard([tee, ...others]) {
  const isShared = (field) =>
    others.every(({ holes }) => holes.every((hole, at) => hole[field] === tee.holes[at][field]));
  const fields = ['par', 'strokeIndex'].filter(isShared);
  const holes = tee.holes.map((hole) => Object.fromEntries(fields.map((field) => [field, hole[field]])));
  return { holes, isNine: tee.isNine };
}

/** The course's tee that a card was played from, or else what its likely tees share. It is never a guess. */
function listedTee(card, teeSets, { teeSetId }) {
  if (teeSets.length === 0) return {};
  const chosen = teeSets.filter(({ id }) => id === teeSetId);
  const named = (chosen.length > 0 ? chosen : teesNamed(teeSets, card.teeName)).map(over18Holes);
  const possible = named.length > 0 ? named : teeSets.map(over18Holes);
  const ratedAlike = possible.filter(
    (tee) =>
      isRated(tee) && tee.courseRating === ratingOver18(card.courseRating) && tee.slope === (card.slope ?? tee.slope),
  );
  const likely = ratedAlike.length > 0 ? ratedAlike : possible;
  return likely.length === 1 && named.length > 0 ? likely[0] : sharedCard(likely);
}

/** Over eighteen holes. Each figure is the file's, or else the golfer's answer, or else the tee's. */
function ratingFor(card, answer, listed) {
  const given = card.courseRating ?? answer.courseRating;
  const rating = {
    courseRating: ratingOver18(given) ?? listed.courseRating,
    slope: card.slope ?? answer.slope ?? listed.slope,
  };
  if (!isRated(rating)) return UNRATED;
  const isTheTees = rating.courseRating === listed.courseRating && rating.slope === listed.slope;
  return isTheTees && !(given && isForNine(given)) ? { ...rating, ...nineRatingsOf(listed) } : rating;
}

/**
 * The `tee` and `layout` that a card was played on: what its row says, with the course's card filling what that leaves
 * out. Pars may still be null. `played` is that tee over just the holes played.
 */
export function teeFor(card, { course, answer: courseAnswer }) {
  const answer = answerFor(card, courseAnswer?.tees);
  const listed = listedTee(card, course?.teeSets ?? [], answer);
  const givesIndexes = card.holes?.some((hole) => hole.strokeIndex);
  const tee = {
    id: listed.id ?? randomUUID(),
    name: listed.name ?? card.teeName,
    gender: listed.gender,
    ...ratingFor(card, answer, listed),
    holes: Array.from({ length: 18 }, (_, at) => {
      const [own, printed] = [card.holes?.[at], listed.holes?.[at]];
      const { strokeIndex = null } = (givesIndexes ? own : printed) ?? {};
      return { ...printed, number: at + 1, par: own?.par ?? printed?.par ?? null, strokeIndex };
    }),
  };
  const played = teeAsPlayed(tee, card.layout);
  const isWhole = (field) => tee.holes.every((hole) => hole[field]) || !played.holes.some((hole) => hole[field]);
  if (card.layout === 'all' || (!listed.isNine && isWhole('par') && isWhole('strokeIndex'))) {
    return { tee, layout: card.layout, played };
  }

  // Only this nine is known, so it is a card of its own.
  const holes = holesPlayed(tee, card.layout).map((hole, at) => ({ ...hole, number: at + 1 }));
  const id = listed.isNine ? tee.id : randomUUID();
  return { tee: { ...played, id, courseRating: toOneDecimal(played.courseRating), holes }, layout: 'all', played };
}
