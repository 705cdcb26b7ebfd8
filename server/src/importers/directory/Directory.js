import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import timeZoneAt from '@photostructure/tz-lookup';
import { TOWNS_CREDIT } from '../../features/courses/towns.js';
import { OPENSTREETMAP_CREDIT } from '../credits.js';
import { holeCountOf, listedScorecard } from './listedScorecard.js';
import { whyNotACourse } from './notACourse.js';
import { areTwins, likenessKeys, parsDiffer, plainName } from './sameCourse.js';
import { shownBy, TIDIED_FIELDS, tidyListing } from './tidyListing.js';

export const DETAILS =
  'name country region town address postcode lat lng timeZone phone email website holeCount access architect yearBuilt description'.split(
    ' ',
  );

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const DISPUTED_PARS =
  'Another row gives this course other pars: the later card is kept. If they are two courses, name them apart.';

/** A blank never erases a value, hole by hole as well. */
function overlay(known, facts) {
  const perHole = (field) => facts[field].map((figure, at) => figure ?? known[field][at]);
  return known ? { ...known, ...facts, pars: perHole('pars'), strokeIndexes: perHole('strokeIndexes') } : facts;
}

function lacking({ name, lat, country }) {
  if (!name) return 'It has no name.';
  if (lat === undefined) return 'It has no latitude and longitude.';
  if (!country) return 'It has no country. Add a column, or give --country.';
}

/**
 * The listed courses in memory, while files are laid over them. A course is `{ id, details, credits, sources,
 * scorecard }`, with the holes of the directory's own tee. It `hasOwnScorecard` once an editor or a golfer has a part in
 * its tees.
 */
export class Directory {
  #sources = new Map();
  #candidates = new Map();
  #isReachable;

  /** `isReachable` is a `phoneCheck`. */
  constructor(courses, isReachable) {
    this.#isReachable = isReachable;
    for (const course of courses) {
      if (course.details.lat !== undefined) this.#index(course, course.details);
      for (const source of course.sources) this.#remember(course, source);
    }
  }

  /**
   * Finds or starts the course that a row is about, and answers `{ course, apply, refusesPhone }` or `{ problem }`.
   * `keysInFile` is shared by a file's rows, to catch one id used for several courses.
   */
  place(given, keysInFile, defaults) {
    const key = this.#keyOf(given, keysInFile);
    const known = this.#sources.get(key);
    const facts = { ...defaults, ...overlay(known?.source.facts, given) };
    const problem = lacking(facts) ?? whyNotACourse(facts);
    if (problem) return { problem };
    const refusesPhone = Boolean(given.phone) && !this.#isReachable(facts);
    if (refusesPhone) Object.assign(facts, { phone: known?.source.facts.phone, refusedPhone: given.phone });
    const stated = withWhatFollows(facts, known?.source.facts);
    const course = known?.course ?? this.#twinOf(stated) ?? { id: randomUUID(), details: {}, credits: [], sources: [] };
    return { course, refusesPhone, apply: (credit) => this.#apply(course, known?.source ?? { key }, stated, credit) };
  }

  /** Those that a file has listed. */
  courses() {
    return [...new Set([...this.#sources.values()].map(({ course }) => course))];
  }

  /** Among courses that share their telling words or their outline. A pair that shares both comes twice. */
  pairsWhere(holds) {
    return [...this.#candidates.values()].flatMap(([...alike]) =>
      alike.flatMap((a, at) => alike.slice(at + 1).flatMap((b) => (holds(a, b) ? [[a, b]] : []))),
    );
  }

  #keyOf({ id, osmId, name = '', lat, lng, par }, keysInFile) {
    const words = plainName(name);
    if (UUID.test(id)) return `id:${id.toLowerCase()}`;
    if (!id && !osmId) return `at:${lat?.toFixed(4)},${lng?.toFixed(4)} ${words} ${par ?? ''}`;

    // Two courses can share a club's outline on the map, and two operators' files can both count from 1.
    const key = id ? `id:${id}` : `osm:${osmId}`;
    const held = this.#sources.get(key)?.source.facts;
    const isRenamed = name && held && plainName(held.name) !== words;
    const isElsewhere = lat !== undefined && held && Math.hypot(held.lat - lat, held.lng - lng) > 0.05;
    const isTaken = this.#sources.has(`${key} ${words}`) || (isRenamed && (isElsewhere || keysInFile.has(key)));
    keysInFile.add(key);
    return isTaken ? `${key} ${words}` : key;
  }

  #twinOf(facts) {
    const candidates = likenessKeys(facts).flatMap((key) => [...(this.#candidates.get(key) ?? [])]);
    return candidates.find((course) => areTwins({ sources: [{ facts }] }, course));
  }

  #apply(course, source, facts, credit = facts.osmId && OPENSTREETMAP_CREDIT) {
    for (const field of DETAILS) {
      const value = shownBy(facts, field);
      if (value === undefined || value === course.details[field] || isEdited(course, field)) continue;
      // A course keeps the name that it was listed under until that source renames it, and a known town beats a near one.
      const givesWay = field === 'name' || (field === 'town' && facts.tidied.hasNearestTown);
      const isOwn = [undefined, source.facts && shownBy(source.facts, field)].includes(course.details[field]);
      if (isOwn || !givesWay) course.details[field] = value;
    }

    const { holes, problem } = listedScorecard(facts);
    const rival = course.sources.find((other) => other !== source && parsDiffer(other.facts, facts));
    if (holes && mayReplaceScorecard(course, holes)) course.scorecard = holes;

    if (!isDeepStrictEqual(source.facts, facts)) {
      if (!source.facts) course.sources.push(source);
      Object.assign(source, { facts, isChanged: true });
      this.#remember(course, source);
    }
    giveCredit(course, credit);
    return problem ?? (rival && DISPUTED_PARS);
  }

  #remember(course, source) {
    this.#sources.set(source.key, { course, source });
    this.#index(course, source.facts);
  }

  #index(course, listing) {
    for (const key of likenessKeys(listing)) {
      this.#candidates.set(key, (this.#candidates.get(key) ?? new Set()).add(course));
    }
  }
}

const dropUndefined = (facts) => Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));

const NAME_AND_PLACE = [...TIDIED_FIELDS, 'operator', 'lat', 'lng'];

/** Looking up a place is the slow part of an import, and a new release moves few. */
function withWhatFollows(facts, before) {
  const isAsBefore = NAME_AND_PLACE.every((field) => facts[field] === before?.[field]);
  const placed = isAsBefore ? {} : { timeZone: timeZoneAt(facts.lat, facts.lng), tidied: tidyListing(facts) };
  return dropUndefined({ ...facts, ...placed, holeCount: holeCountOf(facts) });
}

function giveCredit({ credits, details, sources }, credit) {
  const isNearest = ({ facts: { tidied } }) => tidied.hasNearestTown && tidied.town === details.town;
  const due = [credit, sources.some(isNearest) && TOWNS_CREDIT];
  credits.push(...due.filter((text) => text && !credits.includes(text)));
}

/** Tidies a stored course by today's rules, with any further facts for all its sources. */
export function retidy(course, further) {
  const { details, sources } = course;
  const shownFrom = TIDIED_FIELDS.filter((field) => !isEdited(course, field)).map((field) => [
    field,
    sources.find(({ facts }) => shownBy(facts, field) === details[field]),
  ]);
  for (const source of sources) {
    const facts = { ...source.facts, ...further };
    const tidied = tidyListing(facts);
    if (!isDeepStrictEqual(tidied, facts.tidied))
      Object.assign(source, { facts: { ...facts, tidied }, isChanged: true });
  }
  for (const [field, source] of shownFrom) if (source) details[field] = shownBy(source.facts, field);
  giveCredit(course);
}

/** A number that came from an earlier import can be shown up as a filler by a later one. */
export function withdrawPhone({ details, sources }, source) {
  const { phone, ...facts } = source.facts;
  Object.assign(source, { facts: { ...facts, refusedPhone: phone }, isChanged: true });
  if (details.phone === phone) details.phone = sources.find((other) => other.facts.phone)?.facts.phone;
}

/** A value that no file gave, or a blank where a file gave one, is an editor's correction. All that a golfer gave stands too. */
export function isEdited({ details, sources, fromGolfer }, field) {
  if (fromGolfer && details[field] !== undefined) return true;
  const stated = sources.map(({ facts }) => shownBy(facts, field)).filter((value) => value !== undefined);
  return details[field] === undefined ? stated.length > 0 : !stated.includes(details[field]);
}

function mayReplaceScorecard({ scorecard, hasOwnScorecard, sources }, holes) {
  if (hasOwnScorecard) return false;
  if (!scorecard) return true;
  const losesIndexes = scorecard[0].strokeIndex && !holes[0].strokeIndex;
  return !losesIndexes && sources.some(({ facts }) => isDeepStrictEqual(listedScorecard(facts).holes, scorecard));
}
