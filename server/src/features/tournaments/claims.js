import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { withoutAccount } from '@golf-community/rules/tournaments/flights';
import { claimableEntries, needsApproval } from '@golf-community/rules/tournaments/tournament';
import { conflict, notAllowed } from '../../http/refusals.js';
import { notify } from '../inbox/store.js';
import { dropClaim, lodgeClaim } from '../passes/claims.js';
import { dropTagsOf } from '../rounds/writeRows.js';
import { findEntry, linkEntry, updateLine } from './entries.js';
import { changeFlights } from './lines.js';
import { tell } from './notices.js';
import { refuseRemoved } from './removals.js';
import { listEntries } from './store.js';

const entryOf = async (tx, event, userId) => (await listEntries(tx, event.id)).find((entry) => entry.userId === userId);

/**
 * An entrant takes a listed name like their own at once, if that hands them nobody's scores. Otherwise they ask the
 * organiser, as does anyone who has only the event's link.
 */
export async function claimEntry(tx, event, listed, userId) {
  if (listed.userId === userId) return;
  const own = await entryOf(tx, event, userId);
  const mayClaim = own ? claimableEntries([listed], own).length > 0 : !listed.userId && !isOrganiser(event, userId);
  if (!mayClaim) throw notAllowed('Ask the organiser to link you to that name.');
  await refuseRemoved(tx, event.id, userId);

  const mustAsk = !own || needsApproval(event, listed);
  const hostIds = [event.organiserId, event.secondOrganiserId].filter(Boolean);
  const shared = { subject: 'tournament', subjectId: event.id, hostId: hostIds[0] };
  if (mustAsk) await lodgeClaim(tx, shared, { entryId: listed.id }, userId);
  else await linkEntry(tx, event, listed, own, { authorId: userId });
  const note = { actorId: userId, subjectId: event.id, detail: `${listed.name} in ${event.name}` };
  await notify(tx, hostIds, { ...note, kind: mustAsk ? 'entry_asked' : 'entry_claimed' });
}

/** For a golfer who has no entry of their own. One that they once left can no longer come back beside it. */
export async function giveEntry(tx, event, listed, userId) {
  await dropClaim(tx, { subject: 'tournament', subjectId: event.id }, userId);
  await tx.run(
    'update tournament_entries set former_user_id = null, listed_name = null where tournament_id = $1 and former_user_id = $2',
    [event.id, userId],
  );
  await tx.run(
    'update tournament_entries set user_id = $2, listed_name = name, name = null, linked = true where id = $1',
    [listed.id, userId],
  );
  const entry = await findEntry(tx, event, listed.id);
  await updateLine(tx, event, { before: listed, entry, isNewIndex: false }, event.organiserId);
}

/** An entry with scores keeps its handicap and tee, whatever the account has, so that no result moves. */
export async function answerClaim(tx, event, { userId, entryId }, isApproved) {
  if (isApproved) {
    const [listed, own] = [await findEntry(tx, event, entryId), await entryOf(tx, event, userId)];
    if (listed.userId) throw conflict('taken', 'That name now belongs to an account.');
    if (own) await linkEntry(tx, event, listed, own, { keepsResult: true });
    else await giveEntry(tx, event, listed, userId);
  }
  const note = { actorId: event.organiserId, subjectId: event.id, detail: event.name };
  await notify(tx, [userId], { ...note, kind: isApproved ? 'entry_given' : 'entry_refused' });
}

/** Makes a linked entry a listed name again. It keeps its flight and scores, which leave the account's handicap. */
export async function unlinkEntry(tx, event, linked) {
  if (!linked.linked || !linked.userId) throw conflict('not_linked', 'That entry is not a name from your list.');
  const { name } = await tx.one(
    `update tournament_entries set user_id = null, name = coalesce(listed_name, $2), listed_name = null, linked = false,
       was_unlinked = true, typed_index = null
     where id = $1 returning name`,
    [linked.id, linked.name],
  );
  await changeFlights(tx, event, [linked.roundId], (flight) => withoutAccount(flight, linked, name));
  if (linked.roundId) await dropTagsOf(tx, linked.roundId, linked.userId);
  const entry = await findEntry(tx, event, linked.id);
  await updateLine(tx, event, { before: entry, entry, isNewIndex: false }, event.organiserId);
  await tell(tx, event, [linked], 'entry_removed');
}
