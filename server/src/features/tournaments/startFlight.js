import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { hasRepeats, PLAYERS_ON_A_CARD } from '@golf-community/rules/round/roundSetup';
import { isMatchPlay } from '@golf-community/rules/tournaments/eventFormat';
import { withTeammates } from '@golf-community/rules/tournaments/teams';
import { conflict, invalid, notAllowed } from '../../http/refusals.js';
import { notify } from '../inbox/store.js';
import { loadRound } from '../rounds/store.js';
import { refuseEarlyPlay } from './earlyPlay.js';
import { FLIGHT_IS_FULL, insertFlight, regroup } from './flights.js';
import { isKnownFlight, rememberPhonesCard } from './formerFlights.js';
import { listFormerEntries } from './removals.js';
import { listEntries, lockEvent, refuseWhenFinished } from './store.js';

/** `POST /rounds` in tournament mode. Players who already share a flight get its card, so two phones end on one. */
export async function startFlight(tx, request, userId) {
  const { tournamentId, players } = request;
  if (!tournamentId) throw invalid('Join a tournament with its code first.');
  if (players.length > PLAYERS_ON_A_CARD) throw invalid(FLIGHT_IS_FULL);
  if (['id', 'entryId'].some((key) => hasRepeats(players.map((player) => player[key]).filter(Boolean)))) {
    throw invalid('A player can be in a flight only once.');
  }
  const event = await lockEvent(tx, tournamentId, userId);
  const field = await listEntries(tx, event.id);
  const known = [...field, ...(await listFormerEntries(tx, event.id))];
  // An account's entry has a new id once it is linked to a listed name, and the two may both be on this card.
  const entryOf = ({ entryId, userId: accountId }) =>
    known.find(({ id }) => id === entryId) ?? known.find((entry) => accountId && entry.userId === accountId);
  const asked = players.map((player) => ({ ...player, entryId: entryOf(player)?.id ?? player.entryId }));
  const stillIn = [...new Set(players.map(entryOf))].filter((entry) => field.includes(entry));
  const entries = stillIn.map((entry) => ({
    ...entry,
    playerId: entry.playerId ?? asked.find(({ entryId }) => entryId === entry.id).id,
  }));

  const own = entries.find((entry) => entry.userId === userId);
  const wasStartedOnPhone = own && players.every((player) => player.id && player.tee);
  const start = { request: { ...request, players: asked }, entries, field, userId };
  const roundId = wasStartedOnPhone
    ? await fitIntoDraw(tx, event, { ...start, own })
    : await startAsAsked(tx, event, start);
  return (await loadRound(tx, roundId)).round;
}

async function startAsAsked(tx, event, { request, entries, field, userId }) {
  if (entries.length < request.players.length) throw invalid('Choose players who are entered in this tournament.');
  if (!isOrganiser(event, userId) && !entries.some((entry) => entry.userId === userId)) {
    throw notAllowed('Only the organiser or one of its players can start a flight.');
  }
  const placed = entries.find((entry) => entry.roundId);
  if (placed && entries.every((entry) => entry.roundId === placed.roundId)) return placed.roundId;
  if (placed) throw conflict('in_another_flight', `${placed.name} is already in another flight.`);
  refuseWhenFinished(event);
  const everyone = withTeammates(event, field, entries);
  if (everyone.length > PLAYERS_ON_A_CARD) throw invalid(`A team plays together. ${FLIGHT_IS_FULL}`);
  await seat(tx, event, await newFlight(tx, event, request, userId), everyone, userId);
  return request.id;
}

/**
 * A card begun with no signal has scores behind it, so it is never refused for what changed meanwhile. Players who have
 * a flight by now stay in it, the rest join the sender's if there is room, and the card's ids lead to them all.
 */
async function fitIntoDraw(tx, event, { request, entries, userId, own, field }) {
  if (await isKnownFlight(tx, request.id)) {
    if (own.roundId) return own.roundId;
    throw conflict('in_another_flight', 'The organiser has taken you off this flight.');
  }
  const hasOpponents = isMatchPlay(event) && own.roundId;
  const waiting = hasOpponents ? [] : withTeammates(event, field, entries).filter((entry) => !entry.roundId);
  const mates = field.filter(({ roundId, status }) => roundId === own.roundId && status === 'playing');
  const joinsOwn = own.roundId && (waiting.length === 0 || mates.length + waiting.length <= PLAYERS_ON_A_CARD);
  const roundId = joinsOwn ? own.roundId : await newFlight(tx, event, request, userId);
  await seat(tx, event, roundId, waiting, userId);

  const isAsAsked = (player) => !joinsOwn && waiting.some(({ playerId }) => playerId === player.id);
  await rememberPhonesCard(
    tx,
    event,
    request.id,
    request.players.filter((player) => !isAsAsked(player)),
  );
  return own.roundId ?? roundId;
}

const newFlight = (tx, event, { id, startHole, visibility, startedAt = new Date() }, ownerId) =>
  insertFlight(tx, event, { id, ownerId, visibility, startHole, startedAt });

async function seat(tx, event, roundId, entries, actorId) {
  await refuseEarlyPlay(tx, { eventId: event.id }, actorId);
  const moves = entries.map((entry) => ({ entry, roundId }));
  await regroup(tx, event, moves);
  const userIds = entries.map((entry) => entry.userId);
  await notify(tx, userIds, { kind: 'put_on_card', actorId, subjectId: roundId, detail: event.courseName });
}
