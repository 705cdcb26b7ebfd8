import { historyStatus } from '@golf-community/rules/round/cardProgress';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { etagOf } from '../../http/versionedReplies.js';
import { versionFor } from './audience.js';

/** The rounds that a golfer played or marked, newest first, each with their own line once it is finished. */
export async function listHistory(db, userId, [beforeStart = 'infinity', beforeId = null]) {
  const rows = await db.all(
    `with page as (
       select * from rounds
       where id = any(array(select round_id from round_players where user_id = $1
                            union select id from rounds where owner_id = $1 and tournament_id is null))
         and (started_at, id) < ($2::timestamptz, $3::uuid)
       order by started_at desc, id desc limit $4)
     select r.id, course_id, course_name, mode, game, play, started_at, tournament_id,
       (select coalesce(json_agg(json_build_object(
          'userId', user_id, 'retired', retired, 'finished', finished, 'submitted', submitted)), '[]')
        from round_players where round_id = r.id) as players,
       (select to_jsonb(brief) from jsonb_to_record(own.result)
          as brief ("teeName" text, thru int, gross int, "toPar" int, net int, points int)
        where own.finished) as result,
       version, round_audience(r.id, $1) as audience, jsonb_build_array(started_at, r.id) as page_key
     from page r left join round_players own on own.round_id = r.id and own.user_id = $1
     order by started_at desc, r.id desc`,
    [userId, beforeStart, beforeId, PAGE_SIZE + 1],
  );
  const asItem = ({ players, version, audience, ...row }) => ({
    ...row,
    status: historyStatus({ players }, userId),
    playerCount: players.length,
    etag: etagOf(versionFor(version, audience)),
  });
  return pageOf(rows.map(asItem));
}
