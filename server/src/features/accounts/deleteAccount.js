import { unsignNotices } from '../inbox/store.js';
import { actOnRound } from '../rounds/saveRound.js';
import { leaveEverySeries } from '../series/series.js';

/** Leaves every round, so that other golfers' games stand, then lets the foreign keys take the rest. */
export async function deleteAccount(tx, userId) {
  const rounds = await tx.all(
    'select round_id as id from round_players where user_id = $1 union select id from rounds where owner_id = $1 order by id',
    [userId],
  );
  for (const { id } of rounds) await actOnRound(tx, id, { type: 'leave' }, userId, { recalculates: false });

  await leaveEverySeries(tx, userId);
  await tx.run(
    `delete from tournaments t where organiser_id = $1 and series_id is null
       and not exists (select from tournament_entries where tournament_id = t.id and user_id <> $1)`,
    [userId],
  );
  await tx.run(
    `delete from courses c where owner_id = $1 and not exists (select from rounds where course_id = c.id)
       and not exists (select from tournaments where course_id = c.id)`,
    [userId],
  );
  await unsignNotices(tx, userId);
  await tx.run('delete from users where id = $1', [userId]);
}
