import { PAGE_SIZE } from '../http/paging.js';

// The trigram index cannot find fewer than three letters inside a word, but it can at the start of one.
const isTooShort = (word) => /^[a-z\d]{1,2}$/i.test(word);

/**
 * A page of the rows of `table` whose `column` has every word typed, whatever the accents or order. Those that start
 * with what was typed come first. Each half stops when the page is full, so a common name costs no more than a rare one.
 * `columns` and `allowed` are SQL on the row as `alias`, where `$1` is the caller.
 */
export function namedLike(db, userId, typed, { table, alias, column, columns, allowed = 'true' }) {
  const words = typed.split(/\s+/).sort((a, b) => b.length - a.length);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  const indexed = isTooShort(words[0]) ? [`% ${words[0]}%`, '%'] : [patterns[0], patterns[1] ?? '%'];
  const name = `folded(${column})`;
  const starts = `starts_with(${name}, folded($2))`;

  return db.all(
    `with within as materialized (
       select id from ${table} ${alias}
       where ${name} like folded($3) and ${name} like folded($4) and ${name} like all (select folded(unnest($5::text[])))
         and not ${starts} and ${allowed})
     select ${columns} from ${table} ${alias}
     where id = any(array(
       (select id from ${table} ${alias}
        where ${name} collate "C" between folded($2) and folded($2) || chr(1114111) and ${allowed}
        order by ${name} collate "C" limit ${PAGE_SIZE})
       union all table within limit ${PAGE_SIZE}))
     order by ${starts} desc, ${name}, id`,
    [userId, typed, ...indexed, patterns],
  );
}
