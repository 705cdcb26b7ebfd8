import { buildCard } from '@golf-community/rules/round/card';
import { eventTee } from '@golf-community/rules/tournaments/tournament';
import { recalculateHandicap } from '../handicap/record.js';
import { saveRound } from '../rounds/saveRound.js';
import { loadRounds } from '../rounds/store.js';

/** What an entry decides of its line. The organiser's handicap comes first, then the account's, then the player's word. */
export const lineFacts = (event, entry) => ({
  tee: eventTee(event, entry.teeSetId),
  index: entry.declaredIndex === null ? entry.accountIndex : null,
  declaredIndex: entry.declaredIndex ?? entry.typedIndex,
});

/** Gives the line of each of these entries the fields that `changesFor(cardLine, entry)` answers. */
export async function changeLines(tx, event, entries, changesFor) {
  const roundIds = entries.map((entry) => entry.roundId);
  for (const { round } of await loadRounds(tx, roundIds)) {
    const card = buildCard(round);
    const players = round.players.map((line, position) => {
      const entry = entries.find(({ id }) => id === line.entryId);
      return entry ? { ...line, ...changesFor(card.players[position], entry) } : line;
    });
    await saveRound(tx, round, { ...round, players }, event.organiserId);
  }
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
