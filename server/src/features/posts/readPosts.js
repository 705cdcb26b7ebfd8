import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { found } from '../../http/refusals.js';
import { golferJson, noBlockBetween, notHidden } from '../accounts/store.js';
import { CAN_DELETE } from './store.js';

const isWelcome = (column) => `${notHidden(column)} and ${noBlockBetween('p.author_id', column)}`;

/** The posts in `chosen`, as the reader `$1` sees them. A round is read afresh, so it goes when its author leaves it. */
const readingOf = (chosen) =>
  `select p.id, p.author_id, ${golferJson('author')} as author, p.group_id, p.text, p.created_at,
     p.achievement - 'key' as achievement, p.achievement ->> 'key' as achievement_key,
     (select name from groups where id = p.group_id) as group_name,
     array(select jsonb_build_object('url', media_link(name), 'kind', kind, 'width', width, 'height', height)
           from media where post_id = p.id order by position) as media,
     line.round_id, line.round,
     array(select ${golferJson('u')} from post_tags join users u on u.id = user_id
           where post_id = p.id and ${notHidden('u.id')} order by u.display_name, u.id) as tagged,
     (select count(*) from post_likes l where post_id = p.id and ${isWelcome('l.user_id')}) as like_count,
     exists (select from post_likes where post_id = p.id and user_id = $1) as liked,
     (select count(*) from comments c where post_id = p.id and ${isWelcome('c.author_id')}) as comment_count,
     ${CAN_DELETE} as can_delete,
     jsonb_build_array(p.created_at, p.id) as page_key
   from (${chosen}) p
     cross join lateral (select * from users where id = p.author_id limit 1) author
     left join lateral (
       select round_id, jsonb_build_object('courseName', course_name, 'startedAt', started_at, 'game', game, 'play', play,
         'result', brief) as round
       from round_players join rounds on rounds.id = round_id,
         jsonb_to_record(result) as brief ("teeName" text, thru int, gross int, "toPar" int, points int)
       where round_id = p.round_id and user_id = p.author_id and finished limit 1) line on true
   order by p.created_at desc, p.id desc`;

const withIdLists = (post) => ({
  ...post,
  mediaUrls: post.media.map(({ url }) => url),
  taggedUserIds: post.tagged.map(({ id }) => id),
});

const newest = (source) =>
  `select id, created_at from posts
   where ${source} and (created_at, id) < ($2::timestamptz, $3::uuid) and ${notHidden('author_id')}
   order by created_at desc, id desc limit ${PAGE_SIZE + 1}`;

/** The lists below only gather candidates from an index. `can_see_post` has the last word on each. */
async function readPage(db, candidates, userId, [before = 'infinity', beforeId = null], ...values) {
  const rows = await db.all(
    readingOf(
      `select * from posts where id = any(array(
         select id from (${candidates} order by created_at desc, id desc offset 0) candidate
         where can_see_post(id, $1) order by created_at desc, id desc limit ${PAGE_SIZE + 1}))`,
    ),
    [userId, before, beforeId, ...values],
  );
  return pageOf(rows.map(withIdLists));
}

/** One page from each friend and group, merged, so the cost follows the size of the circle and not of the table. */
export const readFeed = (db, userId, cursor) =>
  readPage(
    db,
    `select own.* from (select friend_id from friends where user_id = $1 union all select $1) circle,
       lateral (${newest('author_id = friend_id and group_id is null')}) own
     union all
     select shared.* from group_members member, lateral (${newest('group_id = member.group_id')}) shared
     where member.user_id = $1`,
    userId,
    cursor,
  );

export const readGroupPosts = (db, userId, groupId, cursor) =>
  readPage(db, `select * from (${newest('group_id = $4')}) shared`, userId, cursor, groupId);

export async function readPost(db, userId, postId) {
  const rows = await db.all(readingOf('select * from posts where id = $2 and can_see_post(id, $1)'), [userId, postId]);
  return found(pageOf(rows.map(withIdLists)).items[0], 'post');
}
