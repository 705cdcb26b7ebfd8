import { conflict, found, notAllowed } from '../../http/refusals.js';
import { regroup } from './flights.js';
import { tell } from './notices.js';
import { asOrganiser, ENTRY_NAME } from './store.js';

/** The organiser removes a player, or a player takes their own name down. The entry is kept for their return. */
export async function removeEntry(tx, event, entry, userId) {
  const isOwn = entry.userId === userId;
  if (!isOwn) asOrganiser(event, userId);
  if (entry.roundId && event.status !== 'open') {
    throw conflict('started', 'Play has started, so the organiser marks a player withdrawn instead.');
  }
  await regroup(tx, event, [{ entry }]);
  await tx.run('update tournament_entries set gone = $2, former_user_id = user_id, user_id = null where id = $1', [
    entry.id,
    isOwn ? 'left' : 'removed',
  ]);
  if (!isOwn) await tell(tx, event, [entry], 'entry_removed');
}

/** Entries that are `gone`, each of which `left` or was `removed`. A deleted account's cannot come back. */
export const listFormerEntries = (db, eventId) =>
  db.all(
    `select e.id, e.former_user_id as user_id, ${ENTRY_NAME} as name, e.gone
     from tournament_entries e left join users u on u.id = e.former_user_id
     where e.tournament_id = $1 and e.gone is not null and (e.name is not null or u.id is not null) order by e.seq`,
    [eventId],
  );

export const listRemoved = async (db, eventId) =>
  (await listFormerEntries(db, eventId)).filter(({ gone }) => gone === 'removed');

export async function refuseRemoved(db, eventId, userId) {
  if ((await listRemoved(db, eventId)).some((removed) => removed.userId === userId)) {
    throw notAllowed('The organiser removed you from this tournament. Ask them to put you back in.');
  }
}

export const findRemoved = async (tx, event, entryId) =>
  found(
    (await listRemoved(tx, event.id)).find(({ id }) => id === entryId),
    'player',
  );

/**
 * Their status and the organiser's figures come back with them, and their tee if the event still has it. Their place in
 * a team may have been filled, so that does not.
 */
export const bringBack = (tx, event, entryId, { declaredIndex = null, typedIndex = null, team = null }) =>
  tx.run(
    `update tournament_entries set gone = null, user_id = former_user_id, former_user_id = null, team = $5,
       declared_index = coalesce($2, declared_index), typed_index = coalesce($3, typed_index),
       tee_set_id = case when tee_set_id = any($4) then tee_set_id end
     where id = $1 and gone is not null`,
    [entryId, declaredIndex, typedIndex, event.tees.map(({ id }) => id), team],
  );
