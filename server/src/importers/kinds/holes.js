import { sum } from '@golf-community/rules/common/arithmetic';
import { mapPaced } from '../../longWork/pacing.js';
import { OPENSTREETMAP_CREDIT } from '../credits.js';
import { planOneCourse } from '../holes/oneCourse.js';
import { readFeatures } from '../holes/readFeatures.js';
import { planRegion } from '../holes/region.js';
import { findSites } from '../holes/sites.js';
import { saveSite } from '../holes/store.js';
import { onlyFile } from '../namedCourse.js';

const SITES_BETWEEN_REPORTS = 250;

export async function readPath(path) {
  const features = await readFeatures(path);
  return { ...features, sites: findSites(features) };
}

const guidesOf = ({ club, courses }) =>
  courses.flatMap(({ name, guide, nines }) =>
    nines
      ? nines.map((nine) => ({ ...nine, title: `Nine: ${club.name} – ${nine.label}` }))
      : { ...guide, title: `Course: ${name}` },
  );

/** Counts holes. A file of one club is described hole by hole and shape by shape, and a region course by course. */
function reportOn({ areas, leftOut }, outcomes) {
  const plans = outcomes.flatMap(({ plan }) => plan ?? []);
  const guides = plans.flatMap(guidesOf);
  const isOneClub = plans.length === 1 && outcomes.length === 1;
  const total = (count) => sum(guides.map(({ counts }) => counts[count]));
  const strays = isOneClub ? areas.filter(({ where }) => !plans[0].used.has(where)) : [];
  const newClubs = outcomes.filter(({ isNew }) => isNew).length;
  return {
    understood: [
      ...(newClubs ? [`Clubs that are new to the directory: ${newClubs}`] : []),
      ...guides.flatMap(({ title, summary, details }) => [`${title} (${summary})`, ...(isOneClub ? details : [])]),
    ],
    added: total('added'),
    updated: total('updated'),
    unchanged: total('unchanged'),
    leftOut: [
      ...outcomes.flatMap(({ site: { where, name }, problems }) =>
        problems.map((reason) => ({ where: name ? `${where} (${name})` : where, reason })),
      ),
      ...guides.flatMap(({ title, problem }) => (problem ? { where: title, reason: problem } : [])),
      ...leftOut,
      ...strays.map(({ where }) => ({ where, reason: 'It is not part of any numbered hole.' })),
    ],
  };
}

export async function plan(db, files, { credit = OPENSTREETMAP_CREDIT, ...options }) {
  const { outcomes, addCourses } = options.course
    ? { outcomes: [await planOneCourse(db, onlyFile(files).sites, options)] }
    : await planRegion(
        db,
        files.flatMap(({ content }) => content.sites),
        { ...options, credit },
      );

  /** A club is saved whole, and a running server answers its requests between one club and the next. */
  async function write() {
    await addCourses?.();
    const plans = outcomes.flatMap((outcome) => outcome.plan ?? []);
    await mapPaced(plans, (site, saved) => {
      if (saved > 0 && saved % SITES_BETWEEN_REPORTS === 0)
        options.progress?.(`Saved ${saved} of ${plans.length} clubs`);
      return db.transaction((tx) => saveSite(tx, site, credit));
    });
    if (plans.length > SITES_BETWEEN_REPORTS) await db.script('analyze holes (course_id, number), tee_sets, clubs');
  }

  const reports = files.map(({ content }) => {
    const own = new Set(content.sites);
    return reportOn(
      content,
      outcomes.filter(({ site }) => options.course || own.has(site)),
    );
  });
  return { reports, write };
}
