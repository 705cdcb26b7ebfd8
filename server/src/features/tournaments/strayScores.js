import { newRound } from '@golf-community/rules/round/roundSetup';
import { settleHole } from '@golf-community/rules/round/scoreLog';
import { formerMarkersWrite } from '@golf-community/rules/round/scoreWrites';
import { eventTee } from '@golf-community/rules/tournaments/tournament';
import { conflict } from '../../http/refusals.js';
import { saveRound } from '../rounds/saveRound.js';
import { loadRounds } from '../rounds/store.js';
import { ENTRY_NAME, findEvent } from './store.js';

// A phone without signal may score for a player who has since been removed, or left out of a new draw. Those scores are
// held here, for the organiser to see, until the player has a line again.

/** Checks a score as the card that the phone had would, and keeps it. */
export async function holdStrayScore(tx, { tournamentId, entryId, teeSetId }, { roundId, number, score }, authorId) {
  if (!entryId) throw conflict('not_entered', 'That player is no longer in this tournament.');
  const event = await findEvent(tx, tournamentId);
  const players = [{ id: score.playerId, tee: event.tees.find(({ id }) => id === teeSetId) ?? eventTee(event) }];
  const card = newRound({ mode: 'tournament', tournamentId, layout: event.layout, players }, null);
  const write = formerMarkersWrite(card, { number, score, counts: false }, authorId);
  await tx.run(
    `insert into stray_scores (entry_id, write_id, round_id, player_id, author_id, score)
     values ($1, $2, $3, $4, $5, $6::jsonb - 'authorId') on conflict do nothing`,
    [entryId, write.writeId, roundId, write.playerId, authorId, JSON.stringify(write)],
  );
  await tx.run('update tournaments set version = version where id = $1', [tournamentId]);
}

/** Each hole that has some, as `{ entryId, name, roundId, playerId, number, held }`. A write has its `author`'s name. */
export async function listStrayScores(db, eventId) {
  const holes = await db.all(
    `select s.entry_id, ${ENTRY_NAME} as name, s.round_id, s.player_id, s.score -> 'number' as number,
       jsonb_agg(s.score || jsonb_build_object('authorId', s.author_id,
         'author', coalesce(author.display_name, visitor_name('tournament', $1, s.author_id))) order by s.seq) as writes
     from tournament_entries e join stray_scores s on s.entry_id = e.id
       left join users u on u.id = coalesce(e.user_id, e.former_user_id) left join users author on author.id = s.author_id
     where e.tournament_id = $1 group by 1, 2, 3, 4, 5 order by 2, 1, 5`,
    [eventId],
  );
  return holes
    .map(({ writes, ...hole }) => ({ ...hole, held: settleHole(writes, null).held }))
    .filter(({ held }) => held.length > 0);
}

/** Moves them, still held, to the lines that these entries have now. */
export async function logStrayScores(tx, event, entryIds) {
  const scores = await tx.all(
    `with taken as (
       delete from stray_scores s using round_players p where s.entry_id = any($1) and p.entry_id = s.entry_id
       returning s.seq, p.round_id, s.score || jsonb_build_object('playerId', p.id, 'authorId', s.author_id) as write)
     select round_id, write from taken order by seq`,
    [entryIds],
  );
  if (scores.length === 0) return;
  for (const { round } of await loadRounds(
    tx,
    scores.map(({ roundId }) => roundId),
  )) {
    const writes = scores.filter(({ roundId }) => roundId === round.id).map(({ write }) => write);
    await saveRound(tx, round, { ...round, writes: [...round.writes, ...writes] }, event.organiserId);
  }
}

export async function turnDownStrayScores(tx, event, entryId) {
  await tx.run(
    'delete from stray_scores s using tournament_entries e where e.id = $2 and e.tournament_id = $1 and s.entry_id = e.id',
    [event.id, entryId],
  );
}
