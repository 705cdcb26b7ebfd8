import parsePhoneNumber from 'libphonenumber-js/max';

// The importer's checks are repeated here, since they may change and a migration may not.
const isPlaceholder = (phone) =>
  /(\d)\1{7}|^\d+\.\d{8,}$|^1?(2147483647|2545352419)$/.test(phone.replace(/[^\d.]/g, ''));

function dialled({ phone, country }) {
  const number = !isPlaceholder(phone) && parsePhoneNumber(phone, country);
  if (!number || !number.isValid()) return null;
  const isAbroad = number.countryCallingCode === '1' && !['US', 'PR', 'VI', 'GU', 'MP', 'AS'].includes(number.country);
  return country === 'US' && isAbroad ? null : number.number;
}

/** Those whose number cannot be dialled, or is given to three places more than a degree apart. */
function unreachable(sources) {
  const numbers = sources.map(dialled);
  const placesOf = new Map(numbers.map((number) => [number, []]));
  sources.forEach(({ lat, lng }, at) => {
    const places = placesOf.get(numbers[at]);
    const isFar = (place) => Math.hypot(place.lat - lat, place.lng - lng) > 1;
    if (lat !== null && places.length < 3 && places.every(isFar)) places.push({ lat, lng });
  });
  return sources.filter((_, at) => !numbers[at] || placesOf.get(numbers[at]).length === 3);
}

/** Clears the numbers that an import would refuse. What an editor typed stands, unless it is a placeholder. */
export default async function clearBadPhones(tx) {
  const sources = await tx.all(
    `select key, given.* from course_sources,
       jsonb_to_record(facts) as given (phone text, country text, lat float8, lng float8)
     where given.phone is not null`,
  );
  // The source gives up its number too, or the next import would take the blank for an editor's correction.
  await tx.run(
    `with refused as (
       update course_sources set facts = (facts - 'phone') || jsonb_build_object('refusedPhone', facts -> 'phone')
       where key = any($1) returning course_id, facts ->> 'refusedPhone' as phone)
     update courses set phone = (
       select min(facts ->> 'phone') from course_sources where course_id = courses.id and key <> all($1))
     where not sample and (id, phone) in (table refused)`,
    [unreachable(sources).map(({ key }) => key)],
  );

  const courses = await tx.all('select id, phone from courses where phone is not null and not sample');
  await tx.run('update courses set phone = null where id = any($1)', [
    courses.filter(({ phone }) => isPlaceholder(phone)).map(({ id }) => id),
  ]);
}
