// Keeps a member's entries in the series' rounds tied to them, as their name is given to an account or taken back.
import { conflict } from '../../http/refusals.js';
import { giveEntry, unlinkEntry } from '../tournaments/claims.js';
import { linkEntry } from '../tournaments/entries.js';
import { asOrganiser, listEntries, lockEvent } from '../tournaments/store.js';

/** Members get the results that they had as guests. */
export const recogniseGuests = (tx, seriesId) =>
  tx.run(
    `update tournament_entries set member_id = member_entered_as(tournament_id, user_id, name)
     where member_id is null and gone is null and tournament_id in (select id from tournaments where series_id = $1)`,
    [seriesId],
  );

/** Runs `change(event, entry, field)` in each round that a member is entered in, with the round locked. */
export async function inEachRound(tx, memberId, userId, change) {
  const entered = await tx.all(
    'select id, tournament_id from tournament_entries where member_id = $1 and gone is null order by tournament_id',
    [memberId],
  );
  for (const { id, tournamentId } of entered) {
    const event = await lockEvent(tx, tournamentId, userId);
    const field = await listEntries(tx, event.id);
    const entry = field.find((each) => each.id === id);
    if (entry) await change(event, entry, field);
  }
}

/** Gives a typed name to an account, with its card in every round. */
export async function giveMember(tx, { seriesId, memberId, userId }, organiserId) {
  if (
    await tx.run('select from series_members where series_id = $1 and user_id = $2 and id <> $3', [
      seriesId,
      userId,
      memberId,
    ])
  ) {
    throw conflict(
      'on_roster',
      'That golfer is in this series already. The organiser can remove one of the two names.',
    );
  }
  await tx.run(
    `update tournament_entries set claimed_with_member = true
     where member_id = (select id from series_members where id = $1 and name is not null)`,
    [memberId],
  );
  const given = await tx.run(
    'update series_members set user_id = $2, name = null where id = $1 and (name is not null or user_id = $2)',
    [memberId, userId],
  );
  if (!given) throw conflict('claimed', 'That place in the series belongs to another account.');

  await inEachRound(tx, memberId, organiserId, async (event, listed, field) => {
    const own = field.find((entry) => entry.userId === userId);
    if (listed.userId || (own?.started && listed.started)) return;
    if (own) await linkEntry(tx, asOrganiser(event, organiserId), listed, own, { keepsResult: true });
    else await giveEntry(tx, asOrganiser(event, organiserId), listed, userId);
  });
  await recogniseGuests(tx, seriesId);
}

/** Makes a member a typed name again, also in the rounds that they were entered in as an account. */
async function takeMemberBack(tx, memberId, name, organiserId) {
  await tx.run('update series_members set user_id = null, name = $2 where id = $1', [memberId, name]);
  await tx.run('update tournament_entries set claimed_with_member = false where member_id = $1', [memberId]);
  await tx.run(
    'update tournament_entries set linked = true, listed_name = $2 where member_id = $1 and user_id is not null',
    [memberId, name],
  );
  await inEachRound(
    tx,
    memberId,
    organiserId,
    (event, entry) => entry.userId && unlinkEntry(tx, asOrganiser(event, organiserId), entry),
  );
}

/**
 * A member's name that is given to an account in one round, or taken back, is so in the whole series. Any other name
 * stood for the member only while it had their account.
 */
export async function followLink(tx, { seriesId, organiserId }, entryId) {
  const { memberId, userId, name, claimedWithMember } = await tx.one(
    'select member_id, user_id, name, claimed_with_member from tournament_entries where id = $1',
    [entryId],
  );
  if (!memberId) return;
  if (userId) await giveMember(tx, { seriesId, memberId, userId }, organiserId);
  else if (claimedWithMember) await takeMemberBack(tx, memberId, name, organiserId);
  else await tx.run('update tournament_entries set member_id = null where id = $1', [entryId]);
}
