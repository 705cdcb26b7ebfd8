import { buildCard } from '@golf-community/rules/card';
import { takesPart } from '@golf-community/rules/roundRights';
import { PLAYERS_ON_A_CARD } from '@golf-community/rules/roundSetup';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { found, notAllowed } from '../../http/refusals.js';
import { friendsAmong } from '../friends/store.js';
import { notify } from '../inbox/store.js';
import { loadRounds, lockVisibleRound } from '../rounds/store.js';

// A card that nobody finished must not look live for ever.
const LONGEST_ROUND = '12 hours';

/** Lets the golfer's friends among `userIds` open the round, and tells them. Answers their ids. */
export async function tagFriends(tx, roundId, userId, userIds) {
  const round = found(await lockVisibleRound(tx, roundId, userId), 'round');
  if (!takesPart(round, userId)) throw notAllowed('Only those who played can tag friends in a round.');

  const taggedIds = await friendsAmong(tx, userId, userIds);
  await tx.run(
    `insert into round_tags (round_id, tagger_id, user_id) select $1, $2, unnest($3::uuid[]) on conflict do nothing`,
    [roundId, userId, taggedIds],
  );
  await notify(tx, taggedIds, { kind: 'card_shared', actorId: userId, subjectId: roundId, detail: round.courseName });
  return taggedIds;
}

const IN_PLAY = `started_at > now() - interval '${LONGEST_ROUND}'
  and (select bool_or(not finished and not retired) and not bool_or(user_id is not distinct from $1)
       from round_players where round_id = rounds.id)
  and can_see_round(id, $1)`;
const SHOWN_TO_FRIENDS = `started_at <= now() and visibility = 'circle' and tournament_id is null`;

export const listPlayingNow = (db, userId, cursor) => listFriendsRounds(db, userId, cursor, IN_PLAY);

export const listCircleRounds = (db, userId, cursor) => listFriendsRounds(db, userId, cursor, SHOWN_TO_FRIENDS);

/** The friends' rounds that the golfer may see and that meet `condition`, newest first. A block shortens a page. */
async function listFriendsRounds(db, userId, [beforeStart = 'infinity', beforeId = null], condition) {
  const rows = await db.all(
    `select id, can_see_round(id, $1) as visible, jsonb_build_array(started_at, id) as page_key
     from (select r.* from friends f, lateral (
             select id, started_at from rounds
             where owner_id = f.friend_id and (started_at, id) < ($2::timestamptz, $3::uuid) and ${condition}
             order by started_at desc, id desc limit $4) r
           where f.user_id = $1 order by started_at desc, id desc limit $4) page
     order by started_at desc, id desc`,
    [userId, beforeStart, beforeId, PAGE_SIZE + 1],
  );
  const { items, nextCursor } = pageOf(rows);
  const ids = items.filter(({ visible }) => visible).map(({ id }) => id);
  const rounds = (await loadRounds(db, ids)).map(({ round }) => round);
  return { items: rounds.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(inBrief), nextCursor };
}

function inBrief(round) {
  const { id, courseId, courseName, mode, game, startedAt, ownerId, players } = buildCard(round);
  const isOwner = (player) => Number(player.userId === ownerId);
  const shown = [...players].sort((a, b) => isOwner(b) - isOwner(a)).slice(0, PLAYERS_ON_A_CARD);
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

const scoreSoFar = ({ id, userId, name, thru, toPar, points }) => ({ id, userId, name, thru, toPar, points });
