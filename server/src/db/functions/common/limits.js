// Only rows that are really added set these off. So a retry is never refused, and nor is a change to what is there.
import { LATEST_KEPT, LIMITS } from '@golf-community/rules/common/limits';
import pg from 'pg';

const HELD = `status <> 'cancelled'`;

/**
 * The limits that are a `total` of a `table`'s rows, among those `where` it says, for each value of `per`. Racing requests
 * can pass one by a few rows, unless they `takeTurns` on the account that `per` names first.
 */
// prettier-ignore
export const TOTALS = {
  bookingsOnOneDay: { table: 'bookings', per: ['user_id', 'tee_date(slot_id)'], where: `${HELD} and start_at > now() - interval '1 day'`, takeTurns: true },
  upcomingBookings: { table: 'bookings', per: ['user_id'], where: `${HELD} and start_at > now()`, takeTurns: true },
  bookings: { table: 'bookings', per: ['user_id'] },
  rounds: { table: 'rounds', per: ['owner_id'], where: 'tournament_id is null' },
  pastScores: { table: 'past_scores', per: ['user_id'] },
  imports: { table: 'round_imports', per: ['user_id'] },
  unfinishedTournaments: { table: 'tournaments', per: ['organiser_id'], where: 'finished_at is null' },
  tournaments: { table: 'tournaments', per: ['organiser_id'] },
  entries: { table: 'tournament_entries', per: ['tournament_id'] },
  flightChanges: { table: 'former_flights', per: ['tournament_id'] },
  entryCorrections: { table: 'entry_corrections', per: ['entry_id'] },
  heldScores: { table: 'stray_scores', per: ['entry_id'] },
  series: { table: 'series', per: ['organiser_id'] },
  passes: { table: 'passes', per: ['subject_id', 'subject'] },
  claims: { table: 'claims', per: ['subject', 'subject_id'] },
  ownCourses: { table: 'courses', per: ['owner_id'] },
  ownTees: { table: 'tee_sets', per: ['owner_id'] },
  holeNotes: { table: 'hole_notes', per: ['user_id'] },
  reviews: { table: 'reviews', per: ['user_id'] },
  tips: { table: 'hole_tips', per: ['author_id'] },
  mediaMegabytes: { table: 'media', per: ['uploader_id'], total: 'sum(bytes) / 2 ^ 20', takeTurns: true },
  mediaFiles: { table: 'media', per: ['uploader_id'] },
  posts: { table: 'posts', per: ['author_id'] },
  commentsOnAPost: { table: 'comments', per: ['author_id', 'post_id'] },
  comments: { table: 'comments', per: ['author_id'] },
  threads: { table: 'forum_threads', per: ['author_id'] },
  repliesInAThread: { table: 'forum_replies', per: ['author_id', 'thread_id'] },
  replies: { table: 'forum_replies', per: ['author_id'] },
  blocks: { table: 'blocks', per: ['blocker_id'] },
  groupMembers: { table: 'group_members', per: ['group_id'] },
  openReports: { table: 'reports', per: ['reporter_id'], where: 'closed_at is null' },
};

const HISTORIES = {
  sessions: { table: 'sessions', key: 'token_hash', age: 'created_at' },
  notifications: { table: 'notifications', key: 'id', age: 'id' },
  handicapRecords: { table: 'handicap_records', key: 'id', age: 'id' },
};

/** As SQL, how much of a limit is used by the `keys` of its `per`. */
export function totalOf(name, ...keys) {
  const { table, per, where = 'true', total = 'count(*)' } = TOTALS[name];
  return `(select coalesce(${total}, 0) from ${table} where (${per}) = (${keys}) and ${where})`;
}

function refusing([name, { table, per, where = 'true', takeTurns }]) {
  const keys = per.map((_, at) => `key_${at}`);
  const trigger = `limit_${name.toLowerCase()}`;
  const lock = `perform from users where id = any(array(select ${per[0]} from added)) order by id for no key update;`;
  return `
create or replace function ${trigger}() returns trigger language plpgsql as $$
begin
  ${takeTurns ? lock : ''}
  perform hold_to_limit('${name}', ${totalOf(name, ...keys)})
  from (select distinct ${per} from added where ${per[0]} is not null and ${where}) grown (${keys});
  return null;
end $$;
create trigger ${trigger} after insert on ${table} referencing new table as added execute function ${trigger}();`;
}

const displacing = ([name, { table, key, age }]) => `
create or replace function keep_latest_${table}() returns trigger language plpgsql as $$
begin
  if (select count(*) from ${table} where user_id = new.user_id) > ${LATEST_KEPT[name]} then
    delete from ${table} where ${key} = (
      select ${key} from ${table} where user_id = new.user_id order by ${age} limit 1 for update skip locked);
  end if;
  return null;
end $$;
create trigger keep_latest_${table} after insert on ${table} for each row execute function keep_latest_${table}();`;

const usual = Object.keys(TOTALS).map(
  (name) => `('${name}', ${LIMITS[name].most}, ${pg.escapeLiteral(LIMITS[name].wording)})`,
);

export default `
create or replace view limits as
  select name, coalesce(most, usual) as most, usual, wording
  from (values ${usual}) given (name, usual, wording) left join limit_settings using (name);

create or replace function set_limit(named text, allowed int) returns void language plpgsql as $$
begin
  if not exists (select from limits where name = named) then
    raise 'There is no limit named %. "select name, most from limits" lists them.', named;
  end if;
  delete from limit_settings where name = named;
  insert into limit_settings select named, allowed where allowed is not null;
end $$;

create or replace function hold_to_limit(named text, total float8) returns void language plpgsql as $$
declare
  passed record;
begin
  select most, wording into passed from limits where name = named and total > most;
  if found then
    raise check_violation using constraint = named, message = format(passed.wording, to_char(passed.most, 'FM9,999,999,990'));
  end if;
end $$;
${Object.entries(TOTALS).map(refusing).join('\n')}
${Object.entries(HISTORIES).map(displacing).join('\n')}`;
