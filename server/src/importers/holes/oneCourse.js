import { metresBetween } from '@golf-community/rules/geometry/projection';
import { invalid } from '../../http/refusals.js';
import { plainName } from '../directory/sameCourse.js';
import { namedCourse } from '../namedCourse.js';
import { claimOn, routingOf } from './matchCourses.js';
import { planSite, surveyed } from './planSite.js';
import { planClub } from './region.js';
import { areNumberedOnce } from './routings.js';
import { loadMapped } from './store.js';

const FARTHEST_METRES = 5000;

/** The surveyed sites that may hold a course: its own if it has one, and otherwise all those near it. */
function sitesAround(course, sites) {
  const isNear = ({ line }) => course.lat === null || metresBetween(course, line[0]) <= FARTHEST_METRES;
  const near = sites.filter(({ holes }) => holes.some(isNear));
  if (!sites.some(({ holes }) => holes.length))
    throw invalid('The file has no line tagged golf=hole with its number in "ref".');
  if (!near.length)
    throw invalid(`These holes are more than ${FARTHEST_METRES / 1000} km from ${course.name}. Check --course.`);

  const holes = near.flatMap((site) => site.holes);
  if (areNumberedOnce(holes)) return [surveyed({ ...near[0], holes })];
  const own = near.filter((site) => course.lat !== null && claimOn(site, course) !== undefined);
  return (own.length ? own : near).map(surveyed);
}

/** Plans just the holes of the course that `--course` names, as `{ site, plan, problems }`. */
export async function planOneCourse(db, allSites, { course: wanted, mappedAs }) {
  const named = await namedCourse(db, wanted);
  const listed = await loadMapped(db, [named.id]);
  const course = listed.find(({ id }) => id === named.id);
  const sites = sitesAround({ ...named, ...course }, allSites);

  const choices = sites.flatMap((site) => site.routings.map((routing) => ({ site, routing })));
  const titleOf = ({ site, routing }) =>
    sites.length > 1 ? `${site.name ?? site.where}: ${routing.label}` : routing.label;
  const chosen = mappedAs
    ? choices.filter((choice) => plainName(titleOf(choice)) === plainName(mappedAs))
    : choices.filter(({ site, routing }) => routing === routingOf(course, site) && !routing.isNine);
  if (chosen.length === 1) {
    const [{ site, routing }] = chosen;
    return { site, plan: planSite(site, [course], { matches: [{ routing, course }] }), problems: site.problems };
  }

  const [site] = sites;
  const nines = site.routings.filter(({ isNine }) => isNine);
  const club = !mappedAs && sites.length === 1 && planClub({ ...site, routings: nines }, listed);
  if (club.plan) return { site, ...club };
  if (choices.length === 0) throw invalid(sites.flatMap(({ problems }) => problems).join('\n'));
  const titles = choices.map((choice) => `\n  ${titleOf(choice)}`).join('');
  throw invalid(`Say which of the file's courses is ${course.name}, with --mapped-as and one of:${titles}`);
}
