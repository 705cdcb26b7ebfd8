import { applyAction } from '@golf-community/rules/roundActions';
import { loggedWrite } from '@golf-community/rules/scoreWrites';
import { saveRound } from '../rounds/saveRound.js';
import { loadRound } from '../rounds/store.js';

/** Everyone who is or was on a flight that has changed, each with the line that is theirs now. */
const pastAndPresent = (tx, roundId) =>
  tx.all(
    `with former as (select * from former_flights where round_id = $1),
       known as (select player_id, entry_id, tournament_id from former
                 union select p.id, p.entry_id, r.tournament_id from rounds r join round_players p on p.round_id = r.id
                 where r.id = $1 and r.tournament_id in (select tournament_id from former))
     select known.player_id, e.user_id, t.organiser_id, now.id as line_id, now.round_id
     from known join tournaments t on t.id = known.tournament_id left join tournament_entries e on e.id = known.entry_id
       left join round_players now on now.entry_id = known.entry_id`,
    [roundId],
  );

const lockRound = (tx, roundId) => tx.run('select from rounds where id = $1 for no key update', [roundId]);

/**
 * A phone without signal goes on scoring the flight as it last saw it. When the organiser has changed that flight,
 * this sends each score to where its player is now, and answers the players whose score was held. Otherwise null.
 */
export async function scoreAcrossFlights(tx, roundId, { number, scores }, userId) {
  await lockRound(tx, roundId);
  const flight = await pastAndPresent(tx, roundId);
  const players = scores.map((score) => flight.find(({ playerId }) => playerId === score.playerId));
  const author = flight.find((player) => player.userId === userId);
  const mayScore = author || flight[0]?.organiserId === userId;
  const hasMoved = (player) => player && player.roundId !== roundId;
  if (!mayScore || players.includes(undefined) || ![author, ...players].some(hasMoved)) return null;

  const held = [];
  for (const [position, player] of players.entries()) {
    // The organiser took this player out of the event before play began.
    if (!player.lineId) continue;
    await lockRound(tx, player.roundId);
    const { round } = await loadRound(tx, player.roundId);
    const score = { ...scores[position], playerId: player.lineId };
    const { writes } = applyAction({ ...round, ownerId: userId }, { type: 'score', number, scores: [score] }, userId);
    await saveRound(tx, round, { ...round, writes }, userId);
    if (loggedWrite({ writes }, score).held) held.push(player.playerId);
  }
  return held;
}
