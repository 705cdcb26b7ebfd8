import { isDeepStrictEqual } from 'node:util';
import { countedAfterEach } from '@golf-community/rules/round/scoreLog';
import { eventTee } from '@golf-community/rules/tournaments/tournament';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { ENTRY_NAME } from './store.js';

const IS_LATE = 'w.created_at > t.finished_at or w.created_at <@ any(t.earlier_finishes)';

/**
 * The log of each hole that was given more than one value or corrected, with the name of whoever plays its ball. The
 * event's lines are found first, or the planner may work out the ball of every line on the server.
 */
const rewrittenHoles = (db, eventId, beforeSeq) =>
  db.all(
    `with line as materialized (
       select p.id, e.team, ${ENTRY_NAME} as player, lines_on_ball(p.id) as ball
       from tournament_entries e left join users u on u.id = e.user_id join round_players p on p.entry_id = e.id
       where e.tournament_id = $1)
     select case when cardinality(ball) > 1 then line.team || ' (' || player || ')' else player end as name, hole.writes
     from tournaments t join line on ball[1] = line.id,
       lateral (select number from score_writes w where player_id = any(ball) and seq < $2 group by number
                having bool_or(correction) and (count(*) > 1 or bool_or(${IS_LATE}))
                  or count(distinct (strokes, cleared, held)) > 1) rewritten,
       lateral (select json_agg(json_build_object('seq', seq, 'writeId', write_id, 'number', number, 'strokes', strokes,
                  'cleared', cleared, 'replaces', replaces, 'correction', correction, 'held', held,
                  'createdAt', w.created_at, 'isLate', ${IS_LATE}, 'authorId', author_id,
                  'author', coalesce((select coalesce(display_name, 'Golfer') from users where id = w.author_id),
                                     visitor_name('tournament', t.id, w.author_id))) order by seq) as writes
                from score_writes w where player_id = any(ball) and number = rewritten.number and seq < $2) hole
     where t.id = $1`,
    [eventId, beforeSeq],
  );

const valueOf = (write) => ({ strokes: write?.strokes ?? null, cleared: !write });

/**
 * The organiser's corrections, and anyone's write that changed what a hole counts once it had a score. A paper card's
 * first entry corrects nothing, unless it comes after the finish.
 */
function holeChanges({ name, writes }) {
  const counted = countedAfterEach(writes);
  return writes.flatMap(({ seq, number, author, createdAt, correction, isLate }, at) => {
    const [from, to] = [valueOf(counted[at - 1]), valueOf(counted[at])];
    const isChange = at === 0 ? correction && isLate : correction || !isDeepStrictEqual(from, to);
    return isChange ? { seq, name, number, from, to, author, createdAt: new Date(createdAt) } : [];
  });
}

export function logEntryCorrection(tx, event, { before, after }, authorId) {
  const figures = ({ index, teeSetId }) => JSON.stringify({ index, tee: eventTee(event, teeSetId).name });
  return tx.run('insert into entry_corrections (entry_id, was, became, author_id) values ($1, $2, $3, $4)', [
    after.id,
    figures(before),
    figures(after),
    authorId,
  ]);
}

const entryChanges = (db, eventId, beforeSeq) =>
  db.all(
    `select c.seq, ${ENTRY_NAME} as name, null as number, was as "from", became as "to", c.created_at,
       (select coalesce(display_name, 'Golfer') from users where id = c.author_id) as author
     from tournament_entries e left join users u on u.id = e.user_id join entry_corrections c on c.entry_id = e.id
     where e.tournament_id = $1 and e.gone is null and c.seq < $2 order by c.seq desc limit $3`,
    [eventId, beforeSeq, PAGE_SIZE + 1],
  );

/** Changes to scores, handicaps and tees, newest first. */
export async function listCorrections(db, eventId, [beforeSeq = Number.MAX_SAFE_INTEGER]) {
  const holes = await rewrittenHoles(db, eventId, beforeSeq);
  const changes = [...holes.flatMap(holeChanges), ...(await entryChanges(db, eventId, beforeSeq))];
  const newest = changes.sort((a, b) => b.seq - a.seq).slice(0, PAGE_SIZE + 1);
  return pageOf(newest.map(({ seq, ...change }) => ({ id: String(seq), ...change, pageKey: [seq] })));
}

/** By holder of a scoring pass, the line that they said is theirs. It outlives the pass. */
export async function readMarkerLines(db, eventId) {
  const rows = await db.all(
    `select holder_id, player_id from rounds r join round_players p on p.round_id = r.id join marker_lines on player_id = p.id
     where r.tournament_id = $1`,
    [eventId],
  );
  return new Map(rows.map(({ holderId, playerId }) => [holderId, playerId]));
}
