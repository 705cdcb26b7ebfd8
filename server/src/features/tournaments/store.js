import { playOf } from '@golf-community/rules/games/games';
import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { entrantIndex } from '@golf-community/rules/tournaments/flights';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { conflict, found, notAllowed } from '../../http/refusals.js';

// While its organiser is suspended an event has none, so that an entrant can take it over.
export const EVENT_SUMMARY = `t.id, t.name, t.course_id, t.course_name, t.date, t.format, t.play, t.options, t.team_size,
  (select id from users where id = t.organiser_id and not suspended) as organiser_id, t.second_organiser_id, t.series_id,
  case when t.finished_at is not null then 'finished'
       when exists (select from rounds r, lateral (
         select from round_players p where p.round_id = r.id and has_score(p.id) limit 1) score
         where r.tournament_id = t.id) then 'live'
       else 'open' end as status`;

/** The name of the entry `e`, whose account, if it has one, is `u`. */
export const ENTRY_NAME = `coalesce(u.display_name, e.name, '${ANONYMOUS_NAME}')`;

export const findEvent = (db, eventId) =>
  db.one(
    `select ${EVENT_SUMMARY}, time_zone, tees, tee_set_id, layout, allowance, division_limits, join_code,
       team_size_follows, allowance_follows, walkovers, side_games,
       to_json(array(select json_build_object('gameId', game_id, 'number', number, 'entryId', entry_id, 'distance', distance)
         from side_game_awards where tournament_id = t.id)) as awards
     from tournaments t where id = $1`,
    [eventId],
  );

/** The events that a golfer runs or is entered in, latest date first. */
export async function listEvents(db, userId, [beforeDate = 'infinity', beforeId = null]) {
  const rows = await db.all(
    `select ${EVENT_SUMMARY}, (select count(*) from tournament_entries where tournament_id = t.id and gone is null) as entry_count,
       jsonb_build_array(t.date, t.id) as page_key
     from (select * from tournaments
           where id = any(array(select tournament_id from tournament_entries where user_id = $1
                                union select id from tournaments where organiser_id = $1 or second_organiser_id = $1))
             and (date, id) < ($2::date, $3::uuid) and copying_since is null
           order by date desc, id desc limit $4) t
     order by t.date desc, t.id desc`,
    [userId, beforeDate, beforeId, PAGE_SIZE + 1],
  );
  return pageOf(rows);
}

/**
 * In the order entered. `index` is the handicap played off; `playerId` and `roundId` are null without a flight. Partners
 * who play one ball have `started` together.
 */
export async function listEntries(db, eventId) {
  const rows = await db.all(
    `select e.id, e.user_id, ${ENTRY_NAME} as name, e.status, e.tee_set_id, e.declared_index, e.typed_index,
       e.linked, e.was_unlinked,
       u.playing_index as account_index, p.id as player_id, p.round_id, p.id is not null and has_score(p.id) as started,
       e.team, e.member_id, p.side, (select play from tournaments where id = $1),
       json_build_object('index', p.index, 'declaredIndex', p.declared_index) as line
     from tournament_entries e left join users u on u.id = e.user_id left join round_players p on p.entry_id = e.id
     where e.tournament_id = $1 and e.gone is null order by e.seq`,
    [eventId],
  );
  const ballOf = (row) => (playOf(row).oneBall ? `${row.roundId} ${row.side}` : row.id);
  const struck = new Set(rows.filter((row) => row.started).map(ballOf));
  return rows.map((row) => {
    const { line, side, play, ...entry } = row;
    return { ...entry, started: struck.has(ballOf(row)), index: entrantIndex(entry, entry.playerId && line) };
  });
}

/** In starting order, each with its tee time as the course's clock shows it. */
export const listFlights = (db, eventId, onlyIds = null) =>
  db.all(
    `select r.id, r.start_hole, to_char(r.started_at at time zone t.time_zone, 'HH24:MI') as time,
       array(select entry_id from round_players where round_id = r.id order by position) as entry_ids
     from tournaments t join rounds r on r.tournament_id = t.id
     where t.id = $1 and ($2::uuid[] is null or r.id = any($2)) order by r.started_at, r.start_hole, r.id`,
    [eventId, onlyIds],
  );

/** The field sees the handicap played off, and not an account's index as it goes on changing. */
export const shownEntry = ({ accountIndex, typedIndex, ...entry }) => entry;

export async function describeEvent(db, eventId) {
  const { walkovers, awards, ...event } = found(await findEvent(db, eventId), 'tournament');
  const entries = (await listEntries(db, eventId)).map(shownEntry);
  return { ...event, entries, flights: await listFlights(db, eventId) };
}

/**
 * For each `{ eventId, userId }`, a `version` that changes with the event or any of its cards and whether they see it
 * only `byPass`, or null where it is missing or not theirs to see. Versions only rise, so their sum stands for them all.
 */
export async function visibleVersions(db, views) {
  const rows = await db.all(
    `with events as materialized (
       select id, version || '.' || (select coalesce(sum(version), 0) from rounds where tournament_id = t.id) as version
       from tournaments t where id = any($1))
     select (select version from events where id = event_id), tournament_audience(event_id, user_id) as audience
     from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (event_id, user_id, position) order by position`,
    [views.map((view) => view.eventId), views.map((view) => view.userId)],
  );
  return rows.map(({ version, audience }) => audience && { version, byPass: audience === 'pass' });
}

export async function findVisibleEvent(db, eventId, userId, { orByPass = false } = {}) {
  const [seen] = await visibleVersions(db, [{ eventId, userId }]);
  found(seen && (orByPass || !seen.byPass), 'tournament');
  return found(await findEvent(db, eventId), 'tournament');
}

export const lockFlights = (tx, eventId) =>
  tx.run('select from rounds where tournament_id = $1 order by id for no key update', [eventId]);

/** Locks the event and all its cards, so that no score lands between a check and the change that rests on it. */
export async function lockEvent(tx, eventId, userId, { orByPass = false } = {}) {
  const locked = await tx.run(
    'update tournaments set version = version where id = $1 and tournament_audience($1, $2) = any($3)',
    [eventId, userId, orByPass ? ['field', 'pass'] : ['field']],
  );
  found(locked, 'tournament');
  await lockFlights(tx, eventId);
  return findEvent(tx, eventId);
}

/** Where there are two, the one who is acting is given as the `organiserId`, so that what they do bears their name. */
export function asOrganiser(event, userId) {
  if (!isOrganiser(event, userId)) throw notAllowed('Only the organiser can do that.');
  return event.organiserId === userId ? event : { ...event, organiserId: userId, secondOrganiserId: event.organiserId };
}

export function refuseWhenFinished(event) {
  if (event.status === 'finished') throw conflict('finished', 'This tournament has finished.');
}
