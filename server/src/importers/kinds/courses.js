import { invalid } from '../../http/refusals.js';
import { countryCode } from '../directory/countries.js';
import { DETAILS, Directory, withdrawPhone } from '../directory/Directory.js';
import { phoneCheck } from '../directory/phones.js';
import { readListings } from '../directory/readListings.js';
import { loadCourses, saveCourses } from '../directory/store.js';

const COURSES_SHOWN = 10;

export const read = readListings;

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

/** Lays one file over the directory. `firstSeen` gathers each course as it was before any file touched it. */
function layOver(directory, listings, firstSeen, { credit, defaults, dryRun }) {
  const [before, keysInFile, leftOut] = [new Map(), new Set(), []];
  let [added, refusedPhones] = [0, 0];
  for (const { where, facts, problem: unreadable } of listings) {
    const { course, apply, problem, refusesPhone } = unreadable
      ? { problem: unreadable }
      : directory.place(facts, keysInFile, defaults);
    if (course && !before.has(course)) {
      before.set(course, course.details.name ? snapshot(course) : null);
      if (!firstSeen.has(course)) firstSeen.set(course, snapshot(course));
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
  const firstSeen = new Map();
  for (const course of courses) {
    const failing = course.sources.filter(({ facts }) => facts.phone && !isReachable(facts));
    if (failing.length > 0) firstSeen.set(course, snapshot(course));
    for (const source of failing) withdrawPhone(course, source);
  }
  return { isReachable, firstSeen };
}

export async function plan(db, files, { credit, country, dryRun, progress }) {
  const defaults = country ? { country: countryCode(country) } : {};
  if (country && !defaults.country) throw invalid(`"${country}" is not a country's code or English name.`);

  const courses = await loadCourses(db);
  const { isReachable, firstSeen } = vetPhones(courses, files, defaults);
  const directory = new Directory(courses, isReachable);
  const reports = files.map((file) =>
    layOver(directory, file.content, firstSeen, { credit: file.credit ?? credit, defaults, dryRun }),
  );
  const changes = [...firstSeen]
    .map(([course, was]) => changesSince(was, course))
    .filter(
      ({ course, details, scorecard }) => details || scorecard || course.sources.some(({ isChanged }) => isChanged),
    );
  return { reports, write: () => saveCourses(db, changes, progress) };
}
