// A flight is a Round whose set-up belongs to its event. These are the changes that an event makes to one.
import { BrokenRule } from '../common/brokenRule.js';
import { SIDES, sidesAmong } from '../games/sides.js';
import { indexPlayedOff } from '../handicap/handicap.js';
import { buildCard } from '../round/card.js';
import { isOrganiser, lineOf } from '../round/roundRights.js';
import { newLine } from '../round/roundSetup.js';
import { hasScore } from '../round/scoreLog.js';
import { eventSetup, hasTeams, isMatchPlay } from './eventFormat.js';
import { flightSideGames } from './sideGames.js';
import { sideLetters } from './teams.js';
import { eventHoles, eventTee } from './tournament.js';

/** The organiser's handicap comes first, then the account's, then the player's word. */
const entrantHandicap = ({ declaredIndex, accountIndex, typedIndex }) => ({
  index: declaredIndex === null ? accountIndex : null,
  declaredIndex: declaredIndex ?? (accountIndex === null ? typedIndex : null),
});

/** Once an entrant has a `line`, it holds what they play off. */
export const entrantIndex = (entry, line) => indexPlayedOff(line ?? entrantHandicap(entry));

/** What an entry decides of its line. */
export const lineFacts = (event, entry) => ({ tee: eventTee(event, entry.teeSetId), ...entrantHandicap(entry) });

function firstLine(event, entry, id) {
  const { id: entryId, userId, name } = entry;
  const line = newLine({ id, entryId, userId, name, guestName: name, ...lineFacts(event, entry) });
  return { ...line, retired: entry.status !== 'playing' };
}

/** Unless the organiser chose an allowance, a match has the usual one for its own number of players. */
export function withEventTerms(flight, event) {
  const { game, play, options } = eventSetup(event);
  const allowanceFollows = isMatchPlay(event) && event.allowanceFollows;
  const games = { game, play, options, sideGames: flightSideGames(flight, event) };
  return { ...flight, teeSetId: event.teeSetId, ...games, allowance: event.allowance, allowanceFollows };
}

export function withStart(flight, event, { startedAt, startHole }) {
  const numbers = eventHoles(event).map((hole) => hole.number);
  if (startHole && !numbers.includes(startHole)) {
    throw new BrokenRule('invalid', `Hole ${startHole} is not part of this tournament.`);
  }
  return { ...flight, startedAt, startHole: startHole ?? numbers[0] };
}

/** A flight's facts, before it has players. */
export function newFlight(event, { id, ownerId = null, visibility = 'circle', ...start }) {
  const { id: tournamentId, courseId, courseName, layout } = event;
  const flight = { id, ownerId, visibility, mode: 'tournament', tournamentId, courseId, courseName, layout };
  return withStart(withEventTerms(flight, event), event, start);
}

/** Gives the line of each of these entries the fields that `changesFor(cardLine, entry)` answers. */
export function withLinesChanged(flight, entries, changesFor) {
  const card = buildCard(flight);
  const players = flight.players.map((line, position) => {
    const entry = entries.find(({ id }) => id === line.entryId);
    return entry ? { ...line, ...changesFor(card.players[position], entry) } : line;
  });
  return { ...flight, players };
}

/** Makes an entrant's line that of a listed name, and leaves their account no right over the card. */
export function withoutAccount(flight, entry, guestName) {
  const ownerId = flight.ownerId === entry.userId ? null : flight.ownerId;
  return { ...withLinesChanged(flight, [entry], () => ({ userId: null, guestName, submitted: false })), ownerId };
}

/** Lines with their teams' sides, partners together. */
function onTeamSides(lines, field) {
  const entryIds = lines.map((line) => line.entryId);
  const letters = sideLetters(field, entryIds);
  return sidesAmong(lines.map((line, i) => ({ ...line, side: letters[i] }))).flat();
}

/**
 * The flights after each move `{ entry, roundId }`, where no `roundId` takes the entry off. A line takes its scores
 * with it. Flights left empty go, and an owner who was moved off a card stops owning it. A match that is
 * left without two sides is called off, unless it has begun. With teams, the event needs its `entries`.
 */
export function regrouped(event, flights, moves, newId) {
  const lines = new Map(flights.flatMap(({ players }) => players.map((line) => [line.entryId, line])));
  const log = flights.flatMap((flight) => flight.writes);
  const stays = (line) => !moves.some(({ entry }) => entry.id === line.entryId);
  const lineFor = ({ entry }) => lines.get(entry.id) ?? firstLine(event, entry, entry.playerId ?? newId());

  return flights.flatMap((flight) => {
    const arrivals = moves.filter(({ roundId }) => roundId === flight.id).map(lineFor);
    const seated = [...flight.players.filter(stays), ...arrivals];
    if (seated.length === 0) return [];
    const players = hasTeams(event) ? onTeamSides(seated, event.entries) : seated;
    const writes = log.filter(({ playerId }) => players.some(({ id }) => id === playerId));
    if (isMatchPlay(event) && sidesAmong(players).length !== SIDES.length) {
      const hasBegun = flight.players.some(({ id }) => hasScore(flight.writes, id));
      if (!hasBegun && arrivals.every((line) => flight.players.includes(line))) return [];
      throw new BrokenRule('invalid', 'A match is between two sides. Choose players of two teams.');
    }
    const keepsOwner = isOrganiser(event, flight.ownerId) || lineOf({ players }, flight.ownerId);
    return { ...flight, players, writes, ownerId: keepsOwner ? flight.ownerId : null };
  });
}
