import { id } from '@golf-community/rules/schemas/fields';
import { matchesText } from '../features/courses/search.js';
import { invalid } from '../http/refusals.js';

const MAX_SUGGESTIONS = 10;
const COLUMNS = 'id, name, town, country, lat, lng, time_zone, listed';

const byId = (db, wanted) =>
  db.all(
    `select ${COLUMNS} from courses where id = $1 or id = (select course_id from course_sources where key = 'id:' || $2)`,
    [id.safeParse(wanted).data, wanted],
  );

/** A course also answers to the name that its directory file gives it. */
async function byName(db, wanted) {
  const similar = await db.all(
    `select ${COLUMNS}, sort_name = sort_words($1) or search_words($1) = any (names_in_files) as is_exact,
       search || to_tsvector('simple', array_to_string(names_in_files, ' '))
         @@ plainto_tsquery('simple', search_words($1)) as has_every_word
     from courses c, lateral (
       select array(select search_words(facts ->> 'name') from course_sources where course_id = c.id) as names_in_files
     ) sources
     where ${matchesText('c', '$1')}
     order by is_exact desc, has_every_word desc, sort_name <-> search_words($1), id limit ${MAX_SUGGESTIONS}`,
    [wanted],
  );
  const exact = similar.filter((course) => course.isExact);
  return { similar, matches: exact.length ? exact : similar.filter((course) => course.hasEveryWord) };
}

/** The one course that `--course` means. A near miss is listed, never guessed at, since the import would overwrite it. */
export async function namedCourse(db, wanted) {
  if (!wanted) throw invalid('Say which course the file is about, with --course and its id or name.');
  const [identified] = await byId(db, wanted);
  if (identified) return identified;

  const { matches, similar } = await byName(db, wanted);
  if (matches.length === 1) return matches[0];
  const problem = matches.length ? `Several courses match "${wanted}".` : `No course is called "${wanted}".`;
  const choices = (matches.length ? matches : similar).map(
    (course) => `\n  ${course.id}  ${[course.name, course.town, course.country].filter(Boolean).join(', ')}`,
  );
  throw invalid(choices.length ? `${problem} Give one of these ids:${choices.join('')}` : problem);
}

export function onlyFile(files) {
  if (files.length > 1) throw invalid('Give one file for a course.');
  return files[0].content;
}
