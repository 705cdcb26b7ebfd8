import { playOf } from '@golf-community/rules/games/games';
import { byTeam, isPlaying } from '@golf-community/rules/tournaments/teams';
import { entriesOn, namesOf, startText } from '../../helpers/Tournaments/tournament.helper';
import { useTournamentView } from './useTournaments';

function playedOutIds({ rows, matches, holeCount }) {
  if (matches)
    return matches.filter(({ result }) => result).flatMap(({ sides }) => sides.flatMap((side) => side.entryIds));
  return rows
    .filter(({ thru }) => thru === holeCount)
    .flatMap((row) => (row.members ?? [row]).map(({ entryId }) => entryId));
}

/** A `{ roundId, playerId, playerIds, name, start, isIn }` for each ball, in the order that the cards are printed. */
export default function useCardsToEnter(tournamentId) {
  const event = useTournamentView('event', tournamentId).data;
  const board = useTournamentView('leaderboard', tournamentId).data;
  if (!event || !board) return [];

  const playedOut = new Set(playedOutIds(board));
  const ballsAmong = (entries) => (playOf(event).oneBall ? byTeam(entries) : entries.map((entry) => [entry]));
  return event.flights.flatMap((flight) =>
    ballsAmong(entriesOn(event, flight).filter(isPlaying)).map((ball) => ({
      roundId: flight.id,
      playerId: ball[0].playerId,
      playerIds: ball.map(({ playerId }) => playerId),
      name: namesOf(ball),
      start: startText(flight),
      // A partner's card alone can take a team round.
      isIn: ball[0].started && playedOut.has(ball[0].id),
    })),
  );
}
