import parsePhoneNumber from 'libphonenumber-js/max';

// One digit over and over, a fraction, the largest 32-bit integer, and the filler that OpenGolfAPI uses most.
const PLACEHOLDER = /(\d)\1{7}|^\d+\.\d{8,}$|^1?(2147483647|2545352419)$/;
const US_TERRITORIES = ['PR', 'VI', 'GU', 'MP', 'AS'];
const DEGREES_BETWEEN_PLACES = 1;
const MOST_PLACES = 2;

const isPlaceholder = (phone) => PLACEHOLDER.test(phone.replace(/[^\d.]/g, ''));

/** The number in its international form, or undefined when it cannot be a course's in that country. */
function dialled(phone, country) {
  const number = !isPlaceholder(phone) && parsePhoneNumber(phone, country);
  if (!number || !number.isValid()) return undefined;
  // Canada and the Caribbean share the +1, so many random digits pass for one of their numbers.
  const isNeighbours = number.countryCallingCode === '1' && !['US', ...US_TERRITORIES].includes(number.country);
  return country === 'US' && isNeighbours ? undefined : number.number;
}

/**
 * Given the facts of every listing, answers a test of whether one's `phone` would reach its course. A club's courses
 * share a number, but one that is given to places far apart is a filler. A `refusedPhone` still counts as evidence.
 */
export function phoneCheck(listings) {
  const readings = new Map();
  function read(phone, country) {
    const key = `${country} ${phone}`;
    if (!readings.has(key)) readings.set(key, dialled(phone, country));
    return readings.get(key);
  }

  const placesOf = new Map();
  for (const { phone, refusedPhone, country, lat, lng } of listings.filter((facts) => facts.lat != null)) {
    for (const number of [phone, refusedPhone].map((text) => text && read(text, country)).filter(Boolean)) {
      const places = placesOf.get(number) ?? [];
      const isNew = places.every((place) => Math.hypot(place.lat - lat, place.lng - lng) > DEGREES_BETWEEN_PLACES);
      if (isNew && places.length <= MOST_PLACES) placesOf.set(number, [...places, { lat, lng }]);
    }
  }

  return ({ phone, country }) => {
    const number = read(phone, country);
    return Boolean(number) && (placesOf.get(number) ?? []).length <= MOST_PLACES;
  };
}
