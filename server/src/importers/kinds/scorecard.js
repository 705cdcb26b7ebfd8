import { isDeepStrictEqual } from 'node:util';
import { sum } from '@golf-community/rules/common/arithmetic';
import { NINE_RATING_FIELDS, teeTitle } from '@golf-community/rules/courses/tees';
import { listTeeSets, rowOf, saveTeeSets, UNNAMED_TEE } from '../../features/courses/teeSets.js';
import { readTable } from '../../tables/readTable.js';
import { addCredit } from '../credits.js';
import { directoryTeeId } from '../directory/store.js';
import { namedCourse, onlyFile } from '../namedCourse.js';
import { readScorecard } from '../scorecard/readScorecard.js';

export const read = async (bytes, options) => readScorecard(await readTable(bytes), options);

const sumOf = (holes, field) => sum(holes.map((hole) => hole[field]));
const unitOf = ({ holes }) => ('metres' in holes[0] ? 'metres' : 'yards');

function describe(tee) {
  const { holes, courseRating, slope } = tee;
  const unit = unitOf(tee);
  const length = sumOf(holes, unit) ? `${sumOf(holes, unit)} ${unit}` : 'no lengths';
  const indexes = holes[0].strokeIndex
    ? `stroke indexes ${holes.map((hole) => hole.strokeIndex).join(' ')}`
    : 'no stroke indexes';
  const rating = courseRating ? `${courseRating.toFixed(1)}/${slope}` : 'unrated';
  return `${teeTitle(tee)}: ${holes.length} holes, par ${sumOf(holes, 'par')}, ${length}, ${rating}, ${indexes}`;
}

const figuresOf = ({ name, gender, courseRating, slope, holes }, unit) =>
  [name, gender, courseRating, slope, ...holes.flatMap((hole) => [hole.par, hole.strokeIndex, hole[unit]])].map(
    (figure) => figure ?? null,
  );

/** A tee that the course already has keeps its id. One first loaded with no gender becomes the men's once women are rated. */
function keptTwinOf(tee, kept, card) {
  const namesakes = kept.filter(({ name }) => name.toLowerCase() === tee.name.toLowerCase());
  const isUnclaimed = ({ gender }) => !card.some((other) => other.name === tee.name && other.gender === gender);
  const isMensOrOpen = ({ gender }) => gender !== 'women';
  return (
    namesakes.find(({ gender }) => gender === tee.gender) ??
    namesakes.find((other) => [tee, other].every(isMensOrOpen) && isUnclaimed(other))
  );
}

/** What a card leaves out stays as it was, unless the tee now has another number of holes. A new rating outdates the nines'. */
function filledFrom(twin, tee) {
  if (twin?.holes.length !== tee.holes.length) return tee;
  const { gender, courseRating, slope, lengthUnit } = twin;
  const [source, unit] = sumOf(tee.holes, unitOf(tee)) ? [tee, unitOf(tee)] : [twin, lengthUnit];
  const holes = tee.holes.map(({ yards, metres, ...hole }, at) => ({
    ...hole,
    strokeIndex: hole.strokeIndex ?? twin.holes[at].strokeIndex,
    [unit]: source.holes[at][unit],
  }));
  const filled = { ...tee, ...(!tee.courseRating && { gender: tee.gender ?? gender, courseRating, slope }), holes };
  if (filled.courseRating !== courseRating || filled.slope !== slope) return filled;
  return { ...filled, ...Object.fromEntries(NINE_RATING_FIELDS.map((field) => [field, twin[field]])) };
}

/** The directory's tee gives way to a card, unless that would lose a name or a rating that it has been given since. */
const givesWayTo = (card, tee) =>
  tee.name === UNNAMED_TEE && (!tee.courseRating || card.some(({ courseRating }) => courseRating));

/** Of a tee that golfers had a part in, the editor vouches only for the figures that the card prints. */
const takeOverPrinted = (tx, courseId, teeId, printed) =>
  tx.run(
    `insert into course_changes (course_id, subject, subject_id, source, action, figures)
     select $1, 'tee', $2, 'editor', 'gave', jsonb_object_agg(figure, value) from tee_figures
     where tee_id = $2 and source <> 'editor' and figures_of(jsonb_populate_record(null::tee_sets, $3)) ? figure
     having count(*) > 0`,
    [courseId, teeId, JSON.stringify(rowOf(printed))],
  );

export async function plan(db, files, { course: wanted, credit }) {
  const { teeSets: printed, leftOut } = onlyFile(files);
  const course = await namedCourse(db, wanted);
  const kept = await listTeeSets(db, { id: course.id, own: false }, null);
  const twins = printed.map((tee) => keptTwinOf(tee, kept, printed));
  const teeSets = printed.map((tee, at) => filledFrom(twins[at], tee));
  const isSame = (tee, at) =>
    twins[at] && isDeepStrictEqual(figuresOf(tee, unitOf(tee)), figuresOf(twins[at], unitOf(tee)));
  const [added, unchanged] = [twins.filter((twin) => !twin).length, teeSets.filter(isSame).length];
  const others = kept.filter((tee) => !twins.includes(tee));
  const parsOnly = others.find((tee) => tee.id === directoryTeeId(course.id) && givesWayTo(teeSets, tee));
  const sources = twins.map((twin) => (twin?.source === 'golfer' ? 'golfer' : 'editor'));

  const understood = [
    `Course: ${course.name}`,
    ...teeSets.map(describe),
    ...others.map(
      (tee) => `${teeTitle(tee)} is not on this card, and ${tee === parsOnly ? 'is replaced by it' : 'stays'}`,
    ),
  ];
  const write = () =>
    db.transaction(async (tx) => {
      await tx.run('delete from tee_sets where id = $1', [parsOnly?.id]);
      await saveTeeSets(
        tx,
        teeSets.map((tee, at) => ({
          ...tee,
          id: twins[at]?.id,
          courseId: course.id,
          position: at,
          source: sources[at],
        })),
      );
      for (const [at, tee] of printed.entries()) {
        if (sources[at] === 'golfer') await takeOverPrinted(tx, course.id, twins[at].id, tee);
      }
      await addCredit(tx, course.id, credit);
    });
  return { reports: [{ understood, added, updated: teeSets.length - added - unchanged, unchanged, leftOut }], write };
}
