import { withoutOwnTee, withOwnTee } from '@golf-community/rules/courses/ownTees';
import { totalOf } from '@golf-community/rules/courses/scorecard';

const ownTee = ({ shared, ...tee }) => ({
  ...tee,
  par: totalOf(tee.holes, 'par'),
  own: true,
  private: !shared,
  source: 'golfer',
  confirmations: 0,
});

/** A golfer's new course as the server will answer it. */
function ownCourse(course) {
  const teeSets = course.teeSets.map((tee) => ownTee({ ...tee, shared: course.shared }));
  const [{ holes, par }] = teeSets;
  return { ...course, teeSets, holes: holes.length, par, own: true, listed: false, reviewCount: 0, credits: [] };
}

export const unsentCourses = (entries) =>
  entries.filter(({ type }) => type === 'addCourse').map(({ course }) => ownCourse(course));

const changing = (teeSets, { id }, change) => teeSets.map((tee) => (tee.id === id ? change(tee) : tee));

const TEES_AFTER = {
  addTee: (teeSets, { tee }) =>
    teeSets.some(({ id, own }) => id === tee.id && !own)
      ? changing(teeSets, tee, () => ({ ...ownTee(tee), own: false }))
      : withOwnTee(teeSets, ownTee(tee)),
  removeTee: (teeSets, { tee }) => withoutOwnTee(teeSets, tee.id),
  confirmTee: (teeSets, { tee }) => changing(teeSets, tee, (shown) => ({ ...shown, checked: true, proposals: [] })),
  answerProposal: (teeSets, { tee, proposalId }) =>
    changing(teeSets, tee, (shown) => ({
      ...shown,
      proposals: shown.proposals?.filter(({ id }) => id !== proposalId),
    })),
};

export const withUnsentTees = (course, entries) =>
  entries
    .filter(({ type, courseId }) => courseId === course.id && type in TEES_AFTER)
    .reduce((shown, entry) => ({ ...shown, teeSets: TEES_AFTER[entry.type](shown.teeSets, entry) }), course);

/** A page of the guide with the last note written for it on this phone, if one is unsent. */
export function withUnsentNote(page, courseId, entries) {
  const unsent = entries.findLast(
    (entry) => entry.type === 'noteHole' && entry.courseId === courseId && entry.number === page.number,
  );
  return unsent ? { ...page, note: unsent.text || null } : page;
}

/** Only the server can weigh a mark against other golfers', so until then it moves only a spot that nobody else gave. */
function withMark(page, { spot, mark }) {
  const { ownMarks = [], [`${spot}Marks`]: count = 0 } = page;
  const isAlone = !page.shapes && count <= Number(ownMarks.includes(spot));
  return {
    ...page,
    ...(isAlone && { [`${spot}Centre`]: mark, [`${spot}Marks`]: mark ? 1 : 0 }),
    ownMarks: [...ownMarks.filter((other) => other !== spot), ...(mark ? [spot] : [])],
  };
}

export const withUnsentMarks = (page, courseId, entries) =>
  entries
    .filter((entry) => entry.type === 'markHole' && entry.courseId === courseId && entry.number === page.number)
    .filter(({ refusal }) => !refusal)
    .reduce(withMark, page);
