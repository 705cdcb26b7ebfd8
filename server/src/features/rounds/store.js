import { ANONYMOUS_NAME } from '@golf-community/rules/round/roundActions';
import { withAllowance } from '@golf-community/rules/round/roundSetup';
import { listOfAnyLength } from '../../db/batched.js';
import { digest, ownerOfSession } from '../accounts/sessions.js';

const BLOCKED_PARTNERS = `
  select distinct hidden_id from hidden_users where user_id = u.id
    and (hidden_id = r.owner_id or hidden_id in (select user_id from round_players where round_id = r.id)
         or r.tournament_id is not null or r.has_passes)`;

const PLAYERS = `
  select json_agg(json_build_object(
    'id', p.id, 'userId', p.user_id, 'guestName', p.guest_name, 'entryId', p.entry_id,
    'team', case when p.side is not null then e.team end,
    'name', coalesce(u.display_name, e.name, p.guest_name, '${ANONYMOUS_NAME}'), 'tee', p.tee, 'index', p.index,
    'declaredIndex', p.declared_index, 'side', p.side, 'card', p.card, 'joinHole', p.join_hole, 'retired', p.retired,
    'finished', p.finished, 'submitted', p.submitted, 'nineCounts', p.nine_counts, 'shown', p.shown,
    'sealed', p.finished and u.id is not null and least(r.started_at, p.finished_at) < now() - interval '1 day',
    'formerIds', p.former_ids, 'blockedIds', array(${BLOCKED_PARTNERS})) order by p.position)
  from round_players p left join tournament_entries e on e.id = p.entry_id
    left join users u on u.id = coalesce(p.user_id, e.user_id)
  where p.round_id = r.id`;

// A list for each field, which takes PostgreSQL a third as long as an object for each write. No aggregate here may
// have its own `distinct` or `order by`: PostgreSQL would sort the rows for it, and the log would lose its order.
const LOG = `
  select json_build_object(
      'writeId', json_agg(write_id), 'playerId', json_agg(player_id), 'number', json_agg(number),
      'strokes', json_agg(strokes), 'pickedUp', json_agg(picked_up), 'cleared', json_agg(cleared),
      'putts', json_agg(putts), 'fairway', json_agg(fairway), 'gir', json_agg(gir), 'penalties', json_agg(penalties),
      'replaces', json_agg(replaces), 'girFollows', json_agg(gir_follows), 'fairwaySide', json_agg(fairway_side),
      'authorId', json_agg(author_id), 'correction', json_agg(correction), 'held', json_agg(held)) as writes,
    array_agg(author_id) as author_ids
  from (select * from score_writes where player_id = any(array(select id from round_players where round_id = r.id))
        order by seq) logged`;

function writesFrom(lists) {
  const writes = (lists.writeId ?? []).map(() => ({ ...lists }));
  for (const [field, values] of Object.entries(lists)) writes.forEach((write, at) => (write[field] = values[at]));
  return writes;
}

const CALLS = `
  select coalesce(json_agg(json_build_object(
      'writeId', write_id, 'gameId', game_id, 'number', number, 'call', call, 'cleared', cleared, 'replaces', replaces,
      'authorId', author_id, 'correction', correction, 'held', held) order by seq), '[]') as calls,
    array_agg(distinct author_id) as author_ids
  from call_writes where round_id = r.id`;

const AUTHORS = `
  select coalesce(jsonb_object_agg(author_id, coalesce(
      (select coalesce(display_name, 'Golfer') from users where id = author_id),
      visitor_name(case when t.id is null then 'round' else 'tournament' end, coalesce(t.id, r.id), author_id))), '{}')
  from (select distinct unnest(log.author_ids || called.author_ids) as author_id) authors where author_id is not null`;

// One statement, so a round and its log are from one moment.
const ROUNDS = `
  select r.id, r.owner_id, r.course_id, r.course_name, r.tee_set_id, r.mode, r.game, r.allowance, r.started_at,
    r.allowance is null as allowance_follows, r.layout, r.start_hole, r.visibility, r.tournament_id, t.organiser_id,
    t.second_organiser_id, t.finished_at is not null as event_finished,
    coalesce((${PLAYERS}), '[]') as players, log.writes,
    r.play, r.options, r.stake, r.currency, r.side_games, r.payments, called.calls,
    (${AUTHORS}) as authors,
    case when r.has_passes then round_markers(r.id, coalesce(t.id, r.id)) else '[]' end as markers,
    to_json(array(select p.id from round_players p join tournament_entries e on e.id = p.entry_id
      where t.id is not null and p.round_id = r.id and e.status = 'disqualified' order by p.position)) as disqualified_ids,
    r.version, r.setup_version
  from rounds r left join tournaments t on t.id = r.tournament_id, lateral (${LOG}) log,
    lateral (${CALLS}) called`;

function loadedFrom({ version, setupVersion, ...row }) {
  const round = withAllowance({ ...row, startedAt: row.startedAt.toISOString(), writes: writesFrom(row.writes) });
  return { round, version, setupVersion };
}

/** Each as `{ round, version, setupVersion }`, in no order. */
export const loadRounds = async (db, roundIds) =>
  (await db.all(`${ROUNDS} where r.id = any(${listOfAnyLength('$1', 'uuid')})`, [roundIds])).map(loadedFrom);

export const loadRound = async (db, roundId) => (await loadRounds(db, [roundId]))[0];

export const lockRound = (tx, roundId) => tx.run('select from rounds where id = $1 for no key update', [roundId]);

/** Locks first and reads second: only a statement begun after the wait sees what the lock's last holder wrote. */
export async function lockVisibleRound(tx, roundId, userId) {
  const locked = await tx.run('select from rounds where id = $1 and can_see_round($1, $2) for no key update', [
    roundId,
    userId,
  ]);
  return locked ? (await loadRound(tx, roundId)).round : undefined;
}

/**
 * The `{ userId, version, audience }` for each `{ roundId }` polled with a session's `token` or by a `visitorId`. There is
 * no `userId` once the session has ended, and no `audience` where the round is missing or not theirs to see.
 */
export const checkPolls = (db, polls) =>
  db.all(
    `with asked as materialized (
       select position, round_id, coalesce(visitor_id, ${ownerOfSession('hash')}) as user_id
       from unnest(${listOfAnyLength('$1', 'uuid')}, ${listOfAnyLength('$2', 'text')}, ${listOfAnyLength('$3', 'uuid')})
         with ordinality as given (round_id, hash, visitor_id, position))
     select user_id, (select version from rounds where id = round_id),
       case when user_id is not null then (select * from round_audience_row(round_id, user_id)) end as audience
     from asked order by position`,
    [
      polls.map((poll) => poll.roundId),
      polls.map((poll) => poll.token && digest(poll.token)),
      polls.map((poll) => poll.visitorId),
    ],
  );
