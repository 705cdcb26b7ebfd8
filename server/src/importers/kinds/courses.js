import { findUsedCourses, mergeCourses, removeUnusedCourses } from '../../features/courses/merging.js';
import { invalid } from '../../http/refusals.js';
import { countryCode } from '../directory/countries.js';
import { DETAILS, Directory, retidy, withdrawPhone } from '../directory/Directory.js';
import { phoneCheck } from '../directory/phones.js';
import { readListings } from '../directory/readListings.js';
import { loadCourses, saveCourses } from '../directory/store.js';
import { findSuspects, sweep } from '../directory/sweep.js';

const COURSES_SHOWN = 10;

export const read = readListings;

const idsOf = (courses) => courses.map(({ id }) => id);

const snapshot = ({ details, credits, scorecard }) => ({
  details: JSON.stringify([DETAILS.map((field) => details[field]), credits]),
  scorecard: JSON.stringify(scorecard),
});

function changesSince(before, course) {
  const now = snapshot(course);
  return { course, details: now.details !== before.details, scorecard: now.scorecard !== before.scorecard };
}

function describe({
  details: { name, address, town, region, postcode, country, lat, lng, timeZone, phone, website },
  scorecard,
}) {
  const place = [address, town, region, postcode, country].filter(Boolean).join(', ');
  return [name, place, `${lat} ${lng}`, timeZone, phone, website, scorecard && `card of ${scorecard.length} holes`]
    .filter(Boolean)
    .join(' | ');
}

/** Lays one file over the directory. `touch` hears of a course before it changes, and `places` gathers where rows went. */
function layOver(directory, listings, { credit, defaults, dryRun, touch, places }) {
  const [before, keysInFile, leftOut] = [new Map(), new Set(), []];
  let [added, refusedPhones] = [0, 0];
  for (const listing of listings) {
    const { where, facts, problem: unreadable } = listing;
    const { course, apply, problem, refusesPhone } = unreadable
      ? { problem: unreadable }
      : directory.place(facts, keysInFile, defaults);
    places.set(listing, course ? { course, isNew: !course.details.name } : { problem });
    if (course && !before.has(course)) {
      before.set(course, course.details.name ? snapshot(course) : null);
      touch(course);
      if (!course.details.name) added += 1;
    }
    if (refusesPhone) refusedPhones += 1;
    const reason = problem ?? apply(credit);
    if (reason) leftOut.push({ where: facts?.name ? `${where} (${facts.name})` : where, reason });
  }

  const changes = [...before].filter(([, was]) => was).map(([course, was]) => changesSince(was, course));
  const updated = changes.filter(({ details, scorecard }) => details || scorecard).length;
  const courses = [...before.keys()];
  const understood = [
    `${listings.length} rows, about ${courses.length} courses, ${courses.filter(({ scorecard }) => scorecard).length} with a card`,
    ...(dryRun ? courses.slice(0, COURSES_SHOWN).map(describe) : []),
    ...(refusedPhones ? [`Phone numbers left out as placeholders or not valid: ${refusedPhones}`] : []),
  ];
  return { understood, added, updated, unchanged: changes.length - updated, leftOut };
}

/** Judges phone numbers by the listed courses and all the files together, and withdraws stored ones that fail. */
function vetPhones(courses, files, defaults) {
  const isReachable = phoneCheck([
    ...courses.flatMap(({ sources }) => sources.map(({ facts }) => facts)),
    ...files.flatMap(({ content }) => content.map(({ facts }) => ({ ...defaults, ...facts }))),
  ]);
  for (const course of courses) {
    const failing = course.sources.filter(({ facts }) => facts.phone && !isReachable(facts));
    for (const source of failing) withdrawPhone(course, source);
  }
  return isReachable;
}

/** Adds and updates courses, and takes none away. `placeOf(listing)` is `{ course, isNew }` or `{ problem }`. */
export async function planListings(db, files, { credit, country, dryRun, progress }) {
  const defaults = country ? { country: countryCode(country) } : {};
  if (country && !defaults.country) throw invalid(`"${country}" is not a country's code or English name.`);

  progress?.('Comparing with the directory');
  const courses = await loadCourses(db);
  const [firstSeen, places] = [new Map(), new Map()];
  const touch = (course) => firstSeen.has(course) || firstSeen.set(course, snapshot(course));
  for (const course of courses) {
    touch(course);
    retidy(course);
  }
  const directory = new Directory(courses, vetPhones(courses, files, defaults));
  const reports = files.map((file) =>
    layOver(directory, file.content, { credit: file.credit ?? credit, defaults, dryRun, touch, places }),
  );
  const changes = () =>
    [...firstSeen]
      .map(([course, was]) => changesSince(was, course))
      .filter(
        ({ course, details, scorecard }) => details || scorecard || course.sources.some(({ isChanged }) => isChanged),
      );
  const write = () => saveCourses(db, changes(), progress);
  return { reports, write, placeOf: (listing) => places.get(listing), directory, touch };
}

export async function plan(db, files, options) {
  const { reports, write: saveListings, directory, touch } = await planListings(db, files, options);
  const suspects = findSuspects(directory);
  const used = await findUsedCourses(db, idsOf([...suspects.strays, ...suspects.pairs.flat()]));
  const { merges, removals } = sweep(suspects, used, touch);

  const { understood } = reports.at(-1);
  if (merges.length) understood.push(`Duplicates merged in the whole directory: ${merges.length}`);
  if (removals.length) understood.push(`Earlier listings removed as not golf courses: ${removals.length}`);

  async function write() {
    await saveListings();
    await removeUnusedCourses(db, idsOf(removals));
    for (const { duplicate, kept } of merges) {
      if (await mergeCourses(db, duplicate.id, kept.id)) continue;
      understood.push(
        `${kept.details.name} stays listed twice (${kept.id}, ${duplicate.id}): merging would lose a review, note or guide.`,
      );
    }
  }
  return { reports, write };
}
