// A large field takes seconds to finish or reopen, so its cards change a flight at a time and the event itself last.
// If that is cut short, the event still offers the same step, which does the rest.
import { withLinesChanged } from '@golf-community/rules/tournaments/flights';
import { mapPaced } from '../../longWork/pacing.js';
import { lockRound } from '../rounds/store.js';
import { changeFlights, changeLines } from './lines.js';
import { tellField } from './notices.js';
import { organiserChange } from './organiserChange.js';
import { asOrganiser, findVisibleEvent, listEntries, listFlights } from './store.js';

const isFinished = (event) => event.status === 'finished';

const ownEvent = async (db, { params, userId }) => asOrganiser(await findVisibleEvent(db, params.id, userId), userId);

async function changeEachFlight(db, event, changesFor) {
  const entries = await listEntries(db, event.id);
  await mapPaced(await listFlights(db, event.id), ({ id }) =>
    db.transaction(async (tx) => {
      await lockRound(tx, id);
      await changeFlights(tx, event, [id], (flight) => withLinesChanged(flight, entries, changesFor));
    }),
  );
}

/** Finishes every line, so that each player can submit without waiting for their marker. */
export async function finishEvent(db, request) {
  const finished = () => ({ finished: true });
  const asked = await ownEvent(db, request);
  if (!isFinished(asked)) await changeEachFlight(db, asked, finished);

  return organiserChange(db, async (tx, event) => {
    if (isFinished(event)) return;
    await tx.run('update tournaments set finished_at = now() where id = $1', [event.id]);
    const movedMeanwhile = await tx.all(
      `select entry_id as id, round_id from rounds r join round_players on round_id = r.id
       where tournament_id = $1 and not finished`,
      [event.id],
    );
    await changeLines(tx, event, movedMeanwhile, finished);
    await tellField(tx, event, 'tournament_finished');
  })(request);
}

/** Cards with holes still to play go back into play. */
export async function reopenEvent(db, request) {
  const unlessPlayedOut = (line) => ({ finished: line.submitted || line.thru === line.tee.holes.length });
  const asked = await ownEvent(db, request);
  if (isFinished(asked)) await changeEachFlight(db, asked, unlessPlayedOut);

  return organiserChange(db, async (tx, event) => {
    if (isFinished(asked)) await tx.run('update tournaments set finished_at = null where id = $1', [event.id]);
  })(request);
}
