import { isPlaceholder, phoneCheck } from '../../importers/directory/phones.js';

/** Clears the numbers that an import would refuse. What an editor typed stands, unless it is a placeholder. */
export default async function clearBadPhones(tx) {
  const sources = await tx.all(
    `select key, given.* from course_sources,
       jsonb_to_record(facts) as given (phone text, country text, lat float8, lng float8)
     where given.phone is not null`,
  );
  const isReachable = phoneCheck(sources);
  // The source gives up its number too, or the next import would take the blank for an editor's correction.
  await tx.run(
    `with refused as (
       update course_sources set facts = (facts - 'phone') || jsonb_build_object('refusedPhone', facts -> 'phone')
       where key = any($1) returning course_id, facts ->> 'refusedPhone' as phone)
     update courses set phone = (
       select min(facts ->> 'phone') from course_sources where course_id = courses.id and key <> all($1))
     where not sample and (id, phone) in (table refused)`,
    [sources.filter((source) => !isReachable(source)).map(({ key }) => key)],
  );

  const courses = await tx.all('select id, phone from courses where phone is not null and not sample');
  await tx.run('update courses set phone = null where id = any($1)', [
    courses.filter(({ phone }) => isPlaceholder(phone)).map(({ id }) => id),
  ]);
}
