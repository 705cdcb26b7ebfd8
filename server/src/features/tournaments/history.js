import { settleHole } from '@golf-community/rules/scoreLog';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { ENTRY_NAME } from './store.js';

/** The organiser's corrections, newest first, each with the score that it replaced. */
export async function listCorrections(db, eventId, [beforeSeq = Number.MAX_SAFE_INTEGER]) {
  const rows = await db.all(
    `select w.seq::text as id, ${ENTRY_NAME} as name, w.number, w.strokes, w.cleared, w.created_at,
       (select display_name from users where id = w.author_id) as author,
       (select coalesce(json_agg(json_build_object('writeId', write_id, 'strokes', strokes, 'cleared', cleared,
            'replaces', replaces, 'authorId', author_id, 'correction', correction, 'held', held) order by seq), '[]')
        from score_writes where player_id = w.player_id and number = w.number and seq < w.seq) as earlier,
       jsonb_build_array(w.seq) as page_key
     from tournament_entries e left join users u on u.id = e.user_id join round_players p on p.entry_id = e.id
       join score_writes w on w.player_id = p.id
     where e.tournament_id = $1 and w.correction and w.seq < $2 order by w.seq desc limit $3`,
    [eventId, beforeSeq, PAGE_SIZE + 1],
  );
  return pageOf(
    rows.map(({ earlier, strokes, cleared, ...correction }) => {
      const { score } = settleHole(earlier, null);
      return { ...correction, from: { strokes: score?.strokes ?? null, cleared: !score }, to: { strokes, cleared } };
    }),
  );
}
