import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { countingRounds } from '@golf-community/rules/series/standings';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { ENTRY_NAME, EVENT_SUMMARY } from '../tournaments/store.js';

const SUMMARY = 's.id, s.name, s.scoring, s.finished';

export const findSeries = (db, seriesId) =>
  db.one(
    `select ${SUMMARY}, s.options, s.group_id, s.second_organiser_id,
       (select id from users where id = s.organiser_id and not suspended) as organiser_id,
       (select display_name from users where id = s.second_organiser_id) as second_organiser_name
     from series s where s.id = $1`,
    [seriesId],
  );

/** The series that a golfer runs or plays in, or else those of one of their groups, newest first. */
export async function listSeries(db, userId, { groupId = null, cursor: [before = 'infinity', beforeId = null] }) {
  const rows = await db.all(
    `select ${SUMMARY}, (select count(*) from series_members where series_id = s.id) as member_count,
       (select count(*) from tournaments where series_id = s.id) as round_count,
       ($1::uuid in (s.organiser_id, s.second_organiser_id)) is true as is_organiser,
       jsonb_build_array(s.created_at, s.id) as page_key
     from series s
     where s.id = any(array(
         select id from series where group_id = $2 and can_see_series(id, $1)
         union select id from series where $2::uuid is null and (organiser_id = $1 or second_organiser_id = $1)
         union select series_id from series_members where $2::uuid is null and user_id = $1))
       and (s.created_at, s.id) < ($3::timestamptz, $4::uuid)
     order by s.created_at desc, s.id desc limit $5`,
    [userId, groupId, before, beforeId, PAGE_SIZE + 1],
  );
  return pageOf(rows);
}

/** In the order added. A member who `hasLeft` deleted their account, and keeps their results under no name. */
export const listMembers = (db, seriesId) =>
  db.all(
    `select e.id, e.user_id, ${ENTRY_NAME} as name, e.declared_index, e.team, e.user_id is null and e.name is null as has_left
     from series_members e left join users u on u.id = e.user_id where e.series_id = $1 order by e.seq`,
    [seriesId],
  );

/** In playing order. */
export const listRounds = (db, seriesId) =>
  db.all(
    `select ${EVENT_SUMMARY}, t.tee_set_id, t.layout, t.series_weight as weight,
       case when not t.allowance_follows then t.allowance end as allowance
     from tournaments t where t.series_id = $1 order by t.date, t.series_position`,
    [seriesId],
  );

/** Only its organisers see the roster's handicaps and accounts. */
export async function describeSeries(db, seriesId, userId) {
  const series = found(await findSeries(db, seriesId), 'series');
  const isKnown = (member) => isOrganiser(series, userId) || (userId && member.userId === userId);
  const members = await listMembers(db, seriesId);
  const rounds = await listRounds(db, seriesId);
  const { openIds } = await db.one(
    'select array(select id from tournaments where series_id = $1 and tournament_audience(id, $2) is not null) as open_ids',
    [seriesId, userId],
  );
  const counting = countingRounds(series.scoring, rounds);
  return {
    ...series,
    members: members.map((member) => (isKnown(member) ? member : { ...member, userId: null, declaredIndex: null })),
    rounds: rounds.map((round) => ({ ...round, counts: counting.includes(round), opens: openIds.includes(round.id) })),
  };
}

/**
 * For each `{ seriesId, userId }`, the series' `{ id, version, rounds: [{ id, weight, version }] }`, or null where it is
 * missing or not theirs to see.
 */
export async function visibleVersions(db, views) {
  const rows = await db.all(
    `select s.id, s.version,
       array(select position::int from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (series_id, user_id, position)
             where series_id = s.id and can_see_series(s.id, user_id)) as seen_by,
       (select coalesce(json_agg(json_build_object('id', t.id, 'weight', t.series_weight, 'version',
           t.version || '.' || (select coalesce(sum(version), 0) from rounds where tournament_id = t.id))
           order by t.date, t.series_position), '[]')
        from tournaments t where t.series_id = s.id) as rounds
     from series s where s.id = any($1)`,
    [views.map((view) => view.seriesId), views.map((view) => view.userId)],
  );
  const seen = views.map(() => null);
  for (const { seenBy, ...versions } of rows) for (const position of seenBy) seen[position - 1] = versions;
  return seen;
}

export const versionsFor = async (db, seriesId, userId) =>
  found((await visibleVersions(db, [{ seriesId, userId }]))[0], 'series');

export async function lockSeries(tx, seriesId, userId) {
  found(
    await tx.run('select from series where id = $1 and can_see_series($1, $2) for no key update', [seriesId, userId]),
    'series',
  );
  return findSeries(tx, seriesId);
}
