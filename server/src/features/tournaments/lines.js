import { withLinesChanged } from '@golf-community/rules/tournaments/flights';
import { recalculateHandicap } from '../handicap/record.js';
import { saveRound } from '../rounds/saveRound.js';
import { loadRounds } from '../rounds/store.js';

/** Stores what the rule `change(flight)` makes of each of these locked flights. */
export async function changeFlights(tx, event, roundIds, change) {
  for (const { round } of await loadRounds(tx, roundIds)) await saveRound(tx, round, change(round), event.organiserId);
}

export function changeLines(tx, event, entries, changesFor) {
  const roundIds = entries.map((entry) => entry.roundId);
  return changeFlights(tx, event, roundIds, (flight) => withLinesChanged(flight, entries, changesFor));
}

/** A scoring record names its rounds and is in their starting order, so it follows a change of flight or time. */
export async function recalculateSubmitted(tx, eventId, entryIds = null) {
  const lines = await tx.all(
    `select p.user_id from tournament_entries e join round_players p on p.entry_id = e.id
     where e.tournament_id = $1 and ($2::uuid[] is null or e.id = any($2)) and p.submitted and p.user_id is not null
     order by p.user_id`,
    [eventId, entryIds],
  );
  for (const { userId } of lines) await recalculateHandicap(tx, userId);
}
