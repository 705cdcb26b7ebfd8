import { LONGEST_ROUND_HOURS, runningScore } from '@golf-community/rules/round/cardProgress';
import { belongsTo } from '@golf-community/rules/round/roundRights';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { found, notAllowed } from '../../http/refusals.js';
import { friendsAmong } from '../friends/store.js';
import { notify } from '../inbox/store.js';
import { cardFor } from '../rounds/audience.js';
import { loadRounds, lockVisibleRound } from '../rounds/store.js';

/** Lets the golfer's friends among `userIds` open the round, and tells them. Answers their ids. */
export async function tagFriends(tx, roundId, userId, userIds) {
  const round = found(await lockVisibleRound(tx, roundId, userId), 'round');
  if (!belongsTo(round, userId)) throw notAllowed('Only those who played can tag friends in a round.');

  const taggedIds = await friendsAmong(tx, userId, userIds);
  await tx.run(
    `insert into round_tags (round_id, tagger_id, user_id) select $1, $2, unnest($3::uuid[]) on conflict do nothing`,
    [roundId, userId, taggedIds],
  );
  await notify(tx, taggedIds, { kind: 'card_shared', actorId: userId, subjectId: roundId, detail: round.courseName });
  return taggedIds;
}

const IN_PLAY = `started_at > now() - interval '${LONGEST_ROUND_HOURS} hours'
  and (select bool_or(not finished and not retired) and not bool_or(user_id is not distinct from $1)
       from round_players where round_id = rounds.id)
  and can_see_round(id, $1)`;
const SHOWN_TO_FRIENDS = `started_at <= now() and visibility = 'circle' and tournament_id is null`;

export const listPlayingNow = (db, userId, cursor) => listFriendsRounds(db, userId, cursor, IN_PLAY);

export const listCircleRounds = (db, userId, cursor) => listFriendsRounds(db, userId, cursor, SHOWN_TO_FRIENDS);

/** The rounds that the friend `f` started and those that they joined, less any in which they hide their line. */
const FRIENDS_ROUNDS = [
  `select id, started_at, visibility, tournament_id from rounds where owner_id = f.friend_id
     and id <> all(array(select round_id from round_players where user_id = f.friend_id and not shown))`,
  `select round_id as id, round_started_at as started_at, (select visibility from rounds where id = round_id),
     null as tournament_id
   from round_players where user_id = f.friend_id and shown and round_started_at is not null`,
];

/** The friends' rounds that the golfer may see and that meet `condition`, newest first. A block shortens a page. */
async function listFriendsRounds(db, userId, [beforeStart = 'infinity', beforeId = null], condition) {
  const latest = (source) =>
    `(select id, started_at from (${source}) rounds where (started_at, id) < ($2::timestamptz, $3::uuid) and ${condition}
      order by started_at desc, id desc limit $4)`;
  const rows = await db.all(
    `select id, round_audience(id, $1) as audience, jsonb_build_array(started_at, id) as page_key
     from (select distinct r.* from friends f, lateral (${FRIENDS_ROUNDS.map(latest).join(' union all ')}) r
           where f.user_id = $1 and (select shows_rounds from users where id = f.friend_id)
           order by started_at desc, id desc limit $4) page
     order by started_at desc, id desc`,
    [userId, beforeStart, beforeId, PAGE_SIZE + 1],
  );
  const { items, nextCursor } = pageOf(rows);
  const audiences = new Map(items.filter((item) => item.audience).map(({ id, audience }) => [id, audience]));
  const ids = [...audiences.keys()];
  const cards = (await loadRounds(db, ids)).map(({ round }) => cardFor(round, audiences.get(round.id)));
  const briefs = cards.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(inBrief);
  return { items: briefs.filter(({ players }) => players.length > 0), nextCursor };
}

function inBrief({ id, courseId, courseName, mode, game, startedAt, ownerId, players }) {
  const isOwner = (player) => Number(player.userId === ownerId);
  const named = players.filter((player) => !player.strokesOnly);
  const shown = named.sort((a, b) => isOwner(b) - isOwner(a)).slice(0, PLAYERS_ON_A_CARD);
  return {
    id,
    courseId,
    courseName,
    mode,
    game,
    startedAt,
    playerCount: players.length,
    players: shown.map(scoreSoFar),
  };
}

function scoreSoFar(line) {
  const { id, userId, name, thru, toPar, points } = line;
  return { id, userId, name, thru, toPar, points, ...(toPar === null && { running: runningScore(line) }) };
}
