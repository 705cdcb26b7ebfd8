import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import timeZoneAt from '@photostructure/tz-lookup';
import { OPENSTREETMAP_CREDIT } from '../credits.js';
import { holeCountOf, listedScorecard } from './listedScorecard.js';
import { areSiblings, isSameCourse, plainName, tellingWords } from './sameCourse.js';

export const DETAILS =
  'name country region town address postcode lat lng timeZone phone email website holeCount access architect yearBuilt description'.split(
    ' ',
  );

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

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
 * The listed courses in memory, while files are laid over them. A course is `{ id, details, credits, sources, card }`,
 * where `scorecard` is the holes of the directory's own tee, and `hasOwnScorecard` says that an editor's tees have replaced it.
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
    const problem = lacking(facts);
    if (problem) return { problem };
    const refusesPhone = Boolean(given.phone) && !this.#isReachable(facts);
    if (refusesPhone) Object.assign(facts, { phone: known?.source.facts.phone, refusedPhone: given.phone });
    const course = known?.course ?? this.#twinOf(facts) ?? { id: randomUUID(), details: {}, credits: [], sources: [] };
    return { course, refusesPhone, apply: (credit) => this.#apply(course, known?.source ?? { key }, facts, credit) };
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
    const candidates = [`osm:${facts.osmId}`, tellingWords(facts.name)].flatMap((key) => [
      ...(this.#candidates.get(key) ?? []),
    ]);
    return candidates.find(({ sources, details }) => {
      const listings = sources.map((source) => source.facts);
      const isTwin = (listings.length ? listings : [details]).some((listing) => isSameCourse(facts, listing));
      return isTwin && !listings.some((listing) => areSiblings(facts, listing));
    });
  }

  #apply(course, source, facts, credit = facts.osmId && OPENSTREETMAP_CREDIT) {
    const stated = dropUndefined({
      ...facts,
      timeZone: timeZoneAt(facts.lat, facts.lng),
      holeCount: holeCountOf(facts),
    });
    // A course keeps the name that it was listed under, until that source renames it.
    const mayName = !course.details.name || course.details.name === source.facts?.name;
    for (const field of DETAILS) {
      if (stated[field] === undefined || (field === 'name' && !mayName) || isEdited(course, field)) continue;
      course.details[field] = stated[field];
    }
    if (credit && !course.credits.includes(credit)) course.credits.push(credit);

    const { holes, problem } = listedScorecard(facts);
    if (holes && mayReplaceScorecard(course, holes)) course.scorecard = holes;

    if (!isDeepStrictEqual(source.facts, stated)) {
      if (!source.facts) course.sources.push(source);
      Object.assign(source, { facts: stated, isChanged: true });
      this.#remember(course, source);
    }
    return problem;
  }

  #remember(course, source) {
    this.#sources.set(source.key, { course, source });
    this.#index(course, source.facts);
  }

  #index(course, { name, osmId }) {
    for (const key of [tellingWords(name), osmId && `osm:${osmId}`].filter(Boolean)) {
      this.#candidates.set(key, (this.#candidates.get(key) ?? new Set()).add(course));
    }
  }
}

const dropUndefined = (facts) => Object.fromEntries(Object.entries(facts).filter(([, value]) => value !== undefined));

/** A number that came from an earlier import can be shown up as a filler by a later one. */
export function withdrawPhone({ details, sources }, source) {
  const { phone, ...facts } = source.facts;
  Object.assign(source, { facts: { ...facts, refusedPhone: phone }, isChanged: true });
  if (details.phone === phone) details.phone = sources.find((other) => other.facts.phone)?.facts.phone;
}

/** A value that no file gave, or a blank where a file gave one, is an editor's correction. */
function isEdited({ details, sources }, field) {
  const stated = sources.map(({ facts }) => facts[field]).filter((value) => value !== undefined);
  return details[field] === undefined ? stated.length > 0 : !stated.includes(details[field]);
}

function mayReplaceScorecard({ scorecard, hasOwnScorecard, sources }, holes) {
  if (hasOwnScorecard) return false;
  if (!scorecard) return true;
  const losesIndexes = scorecard[0].strokeIndex && !holes[0].strokeIndex;
  return !losesIndexes && sources.some(({ facts }) => isDeepStrictEqual(listedScorecard(facts).holes, scorecard));
}
