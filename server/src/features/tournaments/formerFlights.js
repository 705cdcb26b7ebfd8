import { playOf } from '@golf-community/rules/games/games';
import { withFormerMarkersCall } from '@golf-community/rules/round/gameActions';
import { isOrganiser, lineOf, markerOf } from '@golf-community/rules/round/roundRights';
import { formerMarkersWrite, loggedWrite } from '@golf-community/rules/round/scoreWrites';
import { saveRound } from '../rounds/saveRound.js';
import { loadRound, lockRound } from '../rounds/store.js';
import { holdStrayScore } from './strayScores.js';

// A phone without signal goes on scoring a flight as it last saw it. These follow its players to where they are now.

const SAME_DAY = '12 hours';

/** Notes where these lines are, before they are moved or taken off. */
export const rememberFlights = (tx, event, lines) =>
  tx.run(
    `insert into former_flights (round_id, player_id, tournament_id, entry_id, left_in_play_at)
     select r.id, p.id, $1, p.entry_id,
       case when r.started_at <= now() or exists (
         select from round_players mate where mate.round_id = r.id and has_score(mate.id))
       then now() end
     from round_players p join rounds r on r.id = p.round_id where p.entry_id = any($2)
     on conflict (round_id, player_id) do update set left_in_play_at = excluded.left_in_play_at`,
    [event.id, lines.map((line) => line.entryId)],
  );

/** Notes the ids that a phone gave to `players`, on a card that the server could not make as it was asked. */
export const rememberPhonesCard = (tx, event, roundId, players) =>
  tx.run(
    `insert into former_flights (round_id, player_id, tournament_id, entry_id)
     select $2, given.id, $1, e.id from jsonb_to_recordset($3) as given (id uuid, "entryId" uuid)
       left join tournament_entries e on e.id = given."entryId" and e.tournament_id = $1
     where given.id is not null on conflict do nothing`,
    [event.id, roundId, JSON.stringify(players.map(({ id, entryId }) => ({ id, entryId })))],
  );

export const isKnownFlight = async (tx, roundId) =>
  (await tx.run('select from rounds where id = $1 union select from former_flights where round_id = $1', [roundId])) >
  0;

/** Everyone who is or was on a flight that has changed, each with the line that is theirs now. */
const pastAndPresent = (db, roundId) =>
  db.all(
    `with former as (select * from former_flights where round_id = $1),
       known as (select player_id, entry_id, tournament_id from former
                 union select p.id, p.entry_id, r.tournament_id from rounds r join round_players p on p.round_id = r.id
                 where r.id = $1 and r.tournament_id in (select tournament_id from former))
     select known.*, e.user_id, e.status, e.tee_set_id, e.team, t.play,
       t.organiser_id, t.second_organiser_id, now.id as line_id,
       now.round_id, former.left_in_play_at
     from known join tournaments t on t.id = known.tournament_id left join tournament_entries e on e.id = known.entry_id
       left join round_players now on now.entry_id = known.entry_id
       left join former on former.player_id = known.player_id`,
    [roundId],
  );

/**
 * For a golfer who has moved from this flight: their `roundId` now, the `playerIds` who went with them, and whether as
 * organiser they `stillRun` the old card.
 */
export async function flightAfterMove(db, roundId, userId) {
  const flight = await pastAndPresent(db, roundId);
  const own = lineOf({ players: flight }, userId);
  if (!own?.roundId || own.roundId === roundId) return null;
  const lineIdsOn = (id) => flight.filter((player) => player.roundId === id).map(({ lineId }) => lineId);
  const stillRun = isOrganiser(own, userId) && lineIdsOn(roundId).length > 0;
  return { roundId: own.roundId, playerIds: lineIdsOn(own.roundId), stillRun };
}

/**
 * Someone who no longer shares a player's card may only fill its gaps: for the rest of the day on which they parted in
 * play, and never over another's score or one that the card had by then.
 */
async function fillsGap(tx, { lineId, number, authorId, leavers }) {
  if (leavers.some((leaver) => !leaver.leftInPlayAt)) return false;
  const partedAt = new Date(Math.min(...leavers.map((leaver) => leaver.leftInPlayAt)));
  const { fills } = await tx.one(
    `select $4 > now() - interval '${SAME_DAY}' and not exists (
       select from score_writes where player_id = $1 and number = $2 and not held
         and (author_id is distinct from $3 or created_at <= $4)) as fills`,
    [lineId, number, authorId, partedAt],
  );
  return fills;
}

/** Taken before any card's lock, so that two markers whose players were swapped never wait for each other. */
const lockEventIfChanged = (tx, roundId) =>
  tx.run(
    'select from tournaments where id = (select tournament_id from former_flights where round_id = $1 limit 1) for no key update',
    [roundId],
  );

/** A scoring pass is for the flight, so its holder counts as one who stayed in it. */
async function markerByPass(tx, roundId, [anyone], holderId) {
  if (!anyone) return undefined;
  const card = await tx.one('select round_markers($1, $2) as markers', [roundId, anyone.tournamentId]);
  return markerOf(card, holderId) && { roundId };
}

/** A score sent for a partner who withdrew from a one-ball side before it began is the side's all the same. */
function onTeamsBall(flight, player) {
  if (player?.status !== 'withdrawn' || player.lineId || !playOf(player).oneBall) return player;
  const partner = flight.find(({ team, lineId }) => lineId && team && team === player.team);
  return partner ? { ...player, lineId: partner.lineId, roundId: partner.roundId } : player;
}

/** Locks a flight, and answers where its marker and these players are now. Null if none of them has moved. */
async function whereabouts(tx, roundId, playerIds, authorId) {
  await lockEventIfChanged(tx, roundId);
  await lockRound(tx, roundId);
  const flight = await pastAndPresent(tx, roundId);
  const players = playerIds
    .map((id) => flight.find(({ playerId }) => playerId === id))
    .map((player) => onTeamsBall(flight, player));
  const author = lineOf({ players: flight }, authorId) ?? (await markerByPass(tx, roundId, flight, authorId));
  const runsEvent = flight.some((player) => isOrganiser(player, authorId));
  const hasMoved = (player) => player && (player.roundId !== roundId || player.lineId !== player.playerId);
  if (!(author || runsEvent) || players.includes(undefined) || ![author, ...players].some(hasMoved)) return null;
  return { players, author, runsEvent, hasMoved };
}

/**
 * Logs a claim in one of the field's games on its player's card now, and answers that Round. Null if nobody has moved,
 * or if its marker could no longer give the player's score on that hole.
 */
export async function claimAcrossFlights(tx, roundId, action, authorId) {
  const { gameId, number, call } = action;
  const now = call.claim && (await whereabouts(tx, roundId, [call.claim], authorId));
  if (!now?.players[0].lineId) return null;
  const [player] = now.players;
  await lockRound(tx, player.roundId);
  const { round } = await loadRound(tx, player.roundId);
  const isFields = round.sideGames.some(({ id, acrossField }) => id === gameId && acrossField);
  if (!isFields || !(await stillMarks(tx, now, { player, number, authorId }))) return null;
  const after = withFormerMarkersCall(round, { ...action, call: { ...call, claim: player.lineId } }, authorId);
  await saveRound(tx, round, after, authorId);
  return after;
}

async function stillMarks(tx, { author, runsEvent, hasMoved }, { player, number, authorId }) {
  if (runsEvent || player === author) return true;
  if (author.status === 'disqualified') return false;
  const leavers = [author, player].filter(hasMoved);
  return author.roundId === player.roundId || fillsGap(tx, { lineId: player.lineId, number, authorId, leavers });
}

/** Logs each score on its player's line now, and answers the players whose score was held. Null if nobody has moved. */
export async function scoreAcrossFlights(tx, roundId, { number, scores }, authorId) {
  const playerIds = scores.map(({ playerId }) => playerId);
  const now = await whereabouts(tx, roundId, playerIds, authorId);
  if (!now) return null;

  async function log(player, score) {
    await lockRound(tx, player.roundId);
    const { round } = await loadRound(tx, player.roundId);
    if (loggedWrite(round, score)) return loggedWrite(round, score);

    const counts = await stillMarks(tx, now, { player, number, authorId });
    const write = formerMarkersWrite(round, { number, score, counts }, authorId);
    await saveRound(tx, round, { ...round, writes: [...round.writes, write] }, authorId);
    return write;
  }

  const held = [];
  for (const [position, player] of now.players.entries()) {
    const score = scores[position];
    if (!player.lineId) await holdStrayScore(tx, player, { roundId, number, score }, authorId);
    const isHeld = !player.lineId || (await log(player, { ...score, playerId: player.lineId })).held;
    if (isHeld) held.push(player.playerId);
  }
  return held;
}
