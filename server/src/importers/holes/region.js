import { iso1A2Code } from '@rapideditor/country-coder';
import { mapPaced } from '../../longWork/pacing.js';
import { listingsOfJson } from '../directory/readListings.js';
import { planListings } from '../kinds/courses.js';
import { claimOn, matchRoutings } from './matchCourses.js';
import { boxOf, middleOf } from './places.js';
import { planSite, surveyed } from './planSite.js';
import { listPins, loadMapped } from './store.js';

const PIN_SEARCH_METRES = 2000;

/** Each site's listed courses, by id. A course between two sites goes to the one with the better claim. */
async function courseIdsBySite(db, sites) {
  const best = new Map();
  for (const site of sites) {
    for (const pin of await listPins(db, boxOf(site.ground.flat(), PIN_SEARCH_METRES))) {
      const claim = claimOn(site, pin);
      if (claim < (best.get(pin.id)?.claim ?? Infinity)) best.set(pin.id, { site, claim });
    }
  }
  const ids = new Map(sites.map((site) => [site, []]));
  for (const [id, { site }] of best) ids.get(site).push(id);
  return ids;
}

/** A site as a directory would list it. With no outline, only its holes can name it. */
function asFeature({ outlines: [outline], holes, ground }) {
  const { lat, lng } = middleOf(boxOf(ground.flat()));
  const { id, country, 'addr:country': _, ...tags } = outline?.tags ?? {};
  const properties = {
    holes: /^(9|18)_hole$/.exec(tags['golf:course'])?.[1],
    ...tags,
    name: outline?.name ?? [...new Set(holes.flatMap(({ courseName }) => courseName ?? []))].sort().join(' and '),
    country: iso1A2Code([lng, lat], { level: 'territory' }),
  };
  return { id: outline?.where.match(/^\w+\/\d+$/)?.[0], properties, geometry: { coordinates: [lng, lat] } };
}

/** Sends sites through the directory's own import, which tidies them, finds their towns and knows their twins. */
async function planUnlisted(db, sites, options) {
  if (sites.length === 0) return { placed: new Map(), write: () => {} };
  const content = listingsOfJson({ features: sites.map(asFeature) });
  const { placeOf, write } = await planListings(db, [{ content }], options);
  return { placed: new Map(sites.map((site, at) => [site, placeOf(content[at])])), write };
}

const doubtAbout = ({ label }, leftOver) =>
  `The holes of "${label}" may or may not be ${leftOver.map(({ name }) => name).join(' or ')}. Import them with --course.`;

/** Matches a surveyed site's routings with its listed courses, as `{ plan, problems }`. */
export function planClub(site, listed) {
  if (site.routings.length === 0) return { problems: site.problems };
  const { doubtful, leftOver, ...matched } = matchRoutings(site, listed);
  return {
    plan: matched.matches.length > 0 ? planSite(site, listed, matched) : undefined,
    problems: [...site.problems, ...doubtful.map((routing) => doubtAbout(routing, leftOver))],
  };
}

/**
 * Plans every site, as `outcomes` of `{ site, plan?, problems, isNew? }`. `addCourses` lists those that the directory
 * lacks, and must run before their plans are saved.
 */
export async function planRegion(db, sites, options) {
  const courseIds = await courseIdsBySite(db, sites);
  const unlisted = sites.filter((site) => courseIds.get(site).length === 0);
  const { placed, write } = await planUnlisted(db, unlisted, options);
  const taken = new Set(sites.filter(({ holes }) => holes.length).flatMap((site) => courseIds.get(site)));

  async function outcomeOf(site) {
    const { course, problem, isNew } = placed.get(site) ?? {};
    if (problem)
      return { problems: [site.name ? problem : `No course is listed or outlined round these holes. ${problem}`] };
    if (site.holes.length === 0 || course?.isHidden) return { problems: [], isNew };
    if (taken.has(course?.id)) return { problems: [`${course.details.name} is also mapped elsewhere.`] };
    if (course) taken.add(course.id);

    const stored = await loadMapped(db, course ? [course.id] : courseIds.get(site));
    const listed = stored.length
      ? stored
      : [{ id: course.id, ...course.details, isNew, osmIds: [], tees: [], drawn: [] }];
    return { ...planClub(surveyed(site), listed), isNew };
  }

  const outcomes = await mapPaced(sites, async (site, drawn) => {
    if (drawn > 0 && drawn % 250 === 0) options.progress?.(`Drew ${drawn} of ${sites.length} clubs`);
    return { site, ...(await outcomeOf(site)) };
  });
  return { outcomes, addCourses: write };
}
