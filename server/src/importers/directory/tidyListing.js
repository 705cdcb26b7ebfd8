import { nearestTown, townsAround } from '../../features/courses/towns.js';
import { plainName } from './sameCourse.js';
import { inMixedCase, tidyName } from './tidyName.js';

export const MAX_NAME_LENGTH = 200;
export const TIDIED_FIELDS = ['name', 'town', 'region', 'country'];

// An American or British postcode, or the map's second value.
const NOT_THE_TOWN = /^[A-Z]{2} \d{5}.*|^[\d -]+$| [A-Z]{1,2}\d\w? \d[A-Z]{2}$|;.*/;
// A course is never this much farther from its own state's towns than from another's.
const ACROSS_A_BORDER_KM = 25;

/** Some American rows have another course's state, and a few are not in the US at all. */
function stateAndCountry({ country, region, lat, lng }, town) {
  if (country !== 'US' || !/^[A-Z]{2}$/.test(region)) return { country, region };
  const towns = townsAround({ lat, lng });
  const isInState = (other) => other.region === region;
  if (towns.some(isInState)) return { country, region };

  // The coordinates may be what is wrong, so the row's own town must bear them out.
  const placedBy = towns.find((near, at) =>
    town ? plainName(near.name) === plainName(town) : at === 0 && near.region,
  );
  const isSound = !placedBy || townsAround({ lat, lng }, Infinity, placedBy.km + ACROSS_A_BORDER_KM).some(isInState);
  return isSound ? { country, region } : { country: placedBy.country, region: placedBy.region ?? null };
}

/**
 * What a course shows in place of its listing's own words, where null is a blank. The listing keeps both, so that a
 * later file still matches it, and a change that the import made is never taken for the editor's.
 */
export function tidyListing(facts) {
  const givenTown = inMixedCase(facts.town?.replace(NOT_THE_TOWN, '') ?? '') || undefined;
  const place = stateAndCountry(facts, givenTown);
  const nearest = givenTown ? undefined : nearestTown({ ...facts, ...place })?.name;
  const town = givenTown ?? nearest;
  const name = tidyName({ ...facts, town }) + (facts.distinction ? ` (${facts.distinction})` : '');
  const shown = { name: name.length > MAX_NAME_LENGTH ? facts.name : name, town, ...place };
  const changes = Object.entries(shown).filter(([field, value]) => value !== undefined && value !== facts[field]);
  return { ...Object.fromEntries(changes), ...(nearest && { hasNearestTown: true }) };
}

export function shownBy(facts, field) {
  const tidied = facts.tidied?.[field];
  return tidied === undefined ? facts[field] : (tidied ?? undefined);
}
