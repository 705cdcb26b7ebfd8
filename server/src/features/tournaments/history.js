import { isDeepStrictEqual } from 'node:util';
import { settleHole } from '@golf-community/rules/scoreLog';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { ENTRY_NAME } from './store.js';

/** The log of each hole that was corrected or given more than one value, with its player's name. */
const rewrittenHoles = (db, eventId, beforeSeq) =>
  db.all(
    `select ${ENTRY_NAME} as name, hole.writes
     from tournament_entries e left join users u on u.id = e.user_id join round_players p on p.entry_id = e.id,
       lateral (select number from score_writes where player_id = p.id and seq < $2 group by number
                having bool_or(correction) or count(distinct (strokes, cleared, held)) > 1) rewritten,
       lateral (select json_agg(json_build_object('seq', seq, 'writeId', write_id, 'number', number, 'strokes', strokes,
                  'cleared', cleared, 'replaces', replaces, 'correction', correction, 'held', held,
                  'createdAt', created_at, 'authorId', author_id,
                  'author', (select coalesce(display_name, 'Golfer') from users where id = w.author_id)) order by seq) as writes
                from score_writes w where player_id = p.id and number = rewritten.number and seq < $2) hole
     where e.tournament_id = $1`,
    [eventId, beforeSeq],
  );

function valueAfter(writes) {
  const { score } = settleHole(writes, null);
  return { strokes: score?.strokes ?? null, cleared: !score };
}

/** Newest first: the organiser's corrections, and anyone's write that changed what a hole counts once it had a score. */
export async function listCorrections(db, eventId, [beforeSeq = Number.MAX_SAFE_INTEGER]) {
  const newestFirst = (await rewrittenHoles(db, eventId, beforeSeq))
    .flatMap((hole) => hole.writes.map((write, at) => ({ ...write, ...hole, at })))
    .sort((a, b) => b.seq - a.seq);

  const changes = [];
  for (const { seq, name, number, author, createdAt, correction, writes, at } of newestFirst) {
    if (changes.length > PAGE_SIZE) break;
    const [from, to] = [at, at + 1].map((count) => valueAfter(writes.slice(0, count)));
    if (correction || (at > 0 && !isDeepStrictEqual(from, to))) {
      changes.push({ id: String(seq), name, number, from, to, author, createdAt: new Date(createdAt), pageKey: [seq] });
    }
  }
  return pageOf(changes);
}
