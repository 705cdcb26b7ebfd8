import { id } from '@golf-community/rules/schemas/fields';
import { z } from 'zod';
import { wholeList } from '../../http/paging.js';
import { found, notAllowed } from '../../http/refusals.js';
import { done, idParams, listOf } from '../../http/shapes.js';
import { golfer } from '../accounts/shapes.js';
import { golferJson, noBlockBetween, notHidden } from '../accounts/store.js';

const params = idParams.extend({ claimId: id });

export const claim = z.object({
  id: z.string(),
  golfer,
  entryId: z.string().nullable().describe('In a tournament, the listed name that they ask for'),
  playerId: z.string().nullable().describe("In a round, the guest's line"),
});

/** The host sees every claim that waits, and anyone else their own. One for a line that is taken waits no longer. */
const listClaims = (db, { subject, subjectId, hostId }, userId) =>
  db.all(
    `select c.id, ${golferJson('u')} as golfer, c.entry_id, c.player_id
     from claims c join users u on u.id = c.user_id
       left join tournament_entries e on e.id = c.entry_id left join round_players p on p.id = c.player_id
     where subject = $2 and subject_id = $3 and $1::uuid in (c.user_id, $4)
       and coalesce(e.user_id, p.user_id) is null and e.gone is null and not u.suspended and ${notHidden('c.user_id')}
     order by c.created_at`,
    [userId, subject, subjectId, hostId],
  );

/** A golfer has one claim in an event or round. A different one gets a new id, so that no approval is of the wrong line. */
export async function lodgeClaim(tx, { subject, subjectId, hostId }, { entryId = null, playerId = null }, userId) {
  const { mayAsk } = await tx.one(`select ${noBlockBetween('$1', '$2')} as may_ask`, [userId, hostId]);
  if (!hostId || !mayAsk) throw notAllowed('There is nobody to approve that.');
  await tx.run(
    `insert into claims (subject, subject_id, user_id, entry_id, player_id) values ($1, $2, $3, $4, $5)
     on conflict (subject, subject_id, user_id) do update set id = excluded.id, entry_id = $4, player_id = $5
     where (claims.entry_id, claims.player_id) is distinct from ($4, $5)`,
    [subject, subjectId, userId, entryId, playerId],
  );
  return (await listClaims(tx, { subject, subjectId, hostId: null }, userId))[0];
}

/** For a golfer who now has a name. Approving their claim to another would merge two players. */
export const dropClaim = (tx, { subject, subjectId }, userId) =>
  tx.run('delete from claims where subject = $1 and subject_id = $2 and user_id = $3', [subject, subjectId, userId]);

/**
 * Adds the routes that list and answer claims, with `subject`, `url` and `lockAsHost` as for passes.
 * - `hostOf(db, id, userId)` answers who runs it, or throws unless this golfer can see it.
 * - `answer(tx, locked, { userId, entryId, playerId }, isApproved)` gives the line if approved, and tells the golfer.
 */
export function takeClaims(app, { subject, url, lockAsHost, hostOf, answer }) {
  const { db } = app;

  const answering = (isApproved) => (request) =>
    db.transaction(async (tx) => {
      const { id: subjectId, claimId } = request.params;
      const locked = await lockAsHost(tx, subjectId, request.userId);
      const asked = await tx.one(
        'delete from claims where id = $1 and subject = $2 and subject_id = $3 returning user_id, entry_id, player_id',
        [claimId, subject, subjectId],
      );
      await answer(tx, locked, found(asked, 'request'), isApproved);
      return {};
    });

  app.get(
    `${url}/claims`,
    {
      schema: {
        summary: 'The claims that wait for the caller to answer, or their own',
        params: idParams,
        response: { 200: listOf(claim) },
      },
    },
    async ({ params: { id: subjectId }, userId }) =>
      wholeList(await listClaims(db, { subject, subjectId, hostId: await hostOf(db, subjectId, userId) }, userId)),
  );

  app.post(
    `${url}/claims/:claimId/approve`,
    { schema: { summary: 'Give a line to the account that claims it', params, response: { 200: done } } },
    answering(true),
  );

  app.post(
    `${url}/claims/:claimId/decline`,
    { schema: { summary: 'Turn a claim down', params, response: { 200: done } } },
    answering(false),
  );
}
