import { randomUUID } from 'node:crypto';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { hasTeams } from '@golf-community/rules/tournaments/eventFormat';
import { lineFacts } from '@golf-community/rules/tournaments/flights';
import { asSpeltIn } from '@golf-community/rules/tournaments/teams';
import { ENTRY_STATUSES, eventTee, MAX_ENTRIES } from '@golf-community/rules/tournaments/tournament';
import { conflict, found, invalid, notAllowed, Refusal } from '../../http/refusals.js';
import { notHidden } from '../accounts/store.js';
import { friendsAmong } from '../friends/store.js';
import { notify } from '../inbox/store.js';
import { dropClaim } from '../passes/claims.js';
import { lockRound } from '../rounds/store.js';
import { handOnWalkover, refuseCrowding, regroup } from './flights.js';
import { logEntryCorrection } from './history.js';
import { changeLines, recalculateSubmitted } from './lines.js';
import { tell } from './notices.js';
import { bringBack, findRemoved, listFormerEntries, refuseRemoved } from './removals.js';
import { findEvent, listEntries, lockEvent, refuseWhenFinished } from './store.js';
import { logStrayScores } from './strayScores.js';
import { changeTeams, followStatus, settleTeams } from './teams.js';

export const findEntry = async (tx, event, entryId) =>
  found(
    (await listEntries(tx, event.id)).find(({ id }) => id === entryId),
    'player',
  );

/** Enters those who are not in yet, and answers the entry of each player, in order. */
export async function enter(tx, event, players) {
  const isSame = (a, b) => a.id === b.id || (a.userId && a.userId === b.userId);
  const field = await listEntries(tx, event.id);
  const given = players.map((player) => ({
    ...player,
    id: player.id ?? randomUUID(),
    team: asSpeltIn([...field, ...players], player.team),
  }));
  const fresh = given.filter((player, i) => ![...field, ...given.slice(0, i)].some((other) => isSame(other, player)));

  if (fresh.length > 0) refuseWhenFinished(event);
  holdTo(LIMITS.entrants, field.length + fresh.length, `This one has room for ${MAX_ENTRIES - field.length} more.`);
  const former = await listFormerEntries(tx, event.id);
  const [newcomers, returnedIds] = [[], []];
  for (const player of fresh) {
    const earlier = former.find((entry) => isSame(entry, player) && entry.userId === (player.userId ?? null));
    if (earlier) {
      await bringBack(tx, event, earlier.id, player);
      returnedIds.push(earlier.id);
    } else {
      newcomers.push(player);
    }
  }
  const inserted = await tx.run(
    `insert into tournament_entries (tournament_id, id, user_id, name, declared_index, typed_index, team, member_id)
     select $1, id, "userId", case when "userId" is null then name end, "declaredIndex", "typedIndex", team, "memberId"
     from jsonb_to_recordset($2) as given (id uuid, "userId" uuid, name text, "declaredIndex" numeric,
       "typedIndex" numeric, team text, "memberId" uuid)
     on conflict do nothing`,
    [event.id, JSON.stringify(newcomers)],
  );
  if (inserted < newcomers.length) throw conflict('id_taken', 'One of those ids belongs to another entry.');
  const teamed = newcomers.filter((player) => player.team).map(({ id }) => id);
  await settleTeams(tx, event, [...teamed, ...returnedIds]);
  const entries = await listEntries(tx, event.id);
  return given.map((player) => entries.find((entry) => isSame(entry, player)));
}

const accountsOf = (players) => players.flatMap((player) => player.userId ?? []);

/** The accounts among these that an organiser may enter: their own, their friends', and their groups' members'. */
export async function enterableAmong(db, organiserId, userIds) {
  const { memberIds } = await db.one(
    `select array(select user_id from groups g join group_members on group_id = g.id
       where g.owner_id = $1 and user_id = any($2) and ${notHidden('user_id')}) as member_ids`,
    [organiserId, userIds],
  );
  return [organiserId, ...memberIds, ...(await friendsAmong(db, organiserId, userIds))];
}

export function tellEntered(tx, event, players, organiserId) {
  const note = { kind: 'entered_in_tournament', actorId: organiserId, subjectId: event.id, detail: event.name };
  return notify(tx, accountsOf(players), note);
}

export async function addEntries(tx, event, players, organiserId) {
  const allowed = await enterableAmong(tx, organiserId, accountsOf(players));
  if (accountsOf(players).some((id) => !allowed.includes(id))) {
    throw notAllowed(
      'You can enter only your friends, and the members of a group that you own. Others join with the code.',
    );
  }
  const entries = await enter(tx, event, players);
  await tellEntered(tx, event, players, organiserId);
  return entries.map(({ id, name }) => ({ id, name }));
}

export async function restoreEntry(tx, event, entryId) {
  const { id, userId } = await findRemoved(tx, event, entryId);
  await tell(tx, event, await enter(tx, event, [{ id, userId }]), 'entered_in_tournament');
}

/** A block between a golfer and the organiser keeps them out, unless they are in already. */
export async function eventIdFor(db, joinCode, userId) {
  const event = await db.one(
    `select id from tournaments
     where join_code = $2 and (organiser_id is null or ${notHidden('organiser_id')} or can_see_tournament(id, $1))`,
    [userId, joinCode],
  );
  if (!event) throw new Refusal(404, 'missing', 'No tournament has that code. Check it with the organiser.');
  return event.id;
}

/** Joining again answers the same entry, and gives its line back to a player who had deleted the round. */
export async function joinEvent(tx, eventId, typedIndex, userId) {
  found(await tx.run('select from tournaments where id = $1 for no key update', [eventId]), 'tournament');
  const event = await findEvent(tx, eventId);
  await refuseRemoved(tx, eventId, userId);
  const [entry] = await enter(tx, event, [{ userId, typedIndex }]);
  // The organiser may have entered them first, without knowing their handicap.
  if (typedIndex != null && entry.index === null && !entry.started) {
    await changeEntry(tx, await lockEvent(tx, eventId, userId), entry, { typedIndex });
  }
  if (entry.roundId) {
    await lockRound(tx, entry.roundId);
    await changeLines(tx, event, [entry], () => ({ userId, guestName: null }));
  }
  return { tournamentId: eventId, entryId: entry.id };
}

/**
 * Brings an entry's line into step with it. A player who had started keeps the index that they began with, unless it
 * `isNewIndex`, and any change to their index or tee is a correction that the field can see.
 */
export async function updateLine(tx, event, { before, entry, isNewIndex }, authorId) {
  const { tee, ...handicap } = lineFacts(event, entry);
  await changeLines(tx, event, [entry], () => ({
    retired: entry.status !== 'playing',
    tee,
    ...(!entry.userId && { guestName: entry.name }),
    ...(entry.userId !== before.userId && { userId: entry.userId, guestName: null }),
    ...((isNewIndex || !before.started) && handicap),
  }));
  if (!before.started) return;
  const after = await findEntry(tx, event, entry.id);
  if (after.index === before.index && tee === eventTee(event, before.teeSetId)) return;
  await logEntryCorrection(tx, event, { before, after }, authorId);
  if (authorId !== entry.userId) await tell(tx, event, [entry], 'entry_corrected');
}

/** Answers the entry as it is afterwards, since a new team can mean a new flight. */
async function withTeam(tx, event, entry, team) {
  if (team === undefined) return entry;
  await changeTeams(tx, event, [{ entry, team: asSpeltIn(await listEntries(tx, event.id), team) }]);
  return findEntry(tx, event, entry.id);
}

/** A substitute who was typed over a member's name would score for that member. */
async function refuseOtherThanMember(tx, { memberId, name }) {
  if (await tx.run('select from series_members where id = $1 and name is distinct from $2', [memberId, name])) {
    throw invalid('Change this name under Players in the series. Add a substitute as a new player.');
  }
}

export async function changeEntry(tx, event, asFound, { team, ...changes }) {
  const before = await withTeam(tx, event, asFound, team);
  const entry = { ...before, ...changes };
  if (entry.userId && entry.name !== before.name) throw invalid('A player with an account goes by their own name.');
  if (entry.name !== before.name) await refuseOtherThanMember(tx, entry);
  if (entry.roundId && entry.status === 'playing' && before.status !== 'playing') {
    refuseCrowding(await listEntries(tx, event.id), [{ entry, roundId: entry.roundId }]);
  }

  await tx.run(
    `update tournament_entries set status = $2, tee_set_id = $3, declared_index = $4, typed_index = $5,
       name = case when user_id is null then $6 end where id = $1`,
    [entry.id, entry.status, entry.teeSetId, entry.declaredIndex, entry.typedIndex, entry.name],
  );
  const isNewIndex = entry.declaredIndex !== before.declaredIndex;
  await updateLine(tx, event, { before, entry, isNewIndex }, event.organiserId);
  if (entry.status === before.status) return;
  await followStatus(tx, event, entry);
  await tell(tx, event, [entry], 'entry_status', ENTRY_STATUSES[entry.status].name);
}

/** Of two entries for one player, leaves the line that has scores, or else the drawn one, and answers whose it was. */
async function keepOneLine(tx, event, listed, joined) {
  const [kept, dropped] = joined.started || !listed.roundId ? [joined, listed] : [listed, joined];
  const isPartner = ({ id, roundId }) => roundId === joined.roundId && id !== joined.id;
  // Someone who is out on the course with other partners stays with them.
  const wentOffAlone = joined.started && !(await listEntries(tx, event.id)).some(isPartner);
  const takesListedPlace = wentOffAlone && !hasTeams(event) && listed.roundId && listed.status === 'playing';
  const arrivals = takesListedPlace ? [{ entry: joined, roundId: listed.roundId }] : [];
  await regroup(tx, event, [...arrivals, { entry: dropped }]);
  return kept;
}

/**
 * Gives a name from the organiser's list to the account that joined later, whose own entry then goes. The organiser's
 * handicap and tee win, even over scores already made. The account's fill any blanks. With `keepsResult`, whichever entry
 * has scores keeps its own.
 */
export async function linkEntry(tx, event, listed, joined, { authorId = event.organiserId, keepsResult } = {}) {
  if (listed.userId || !joined.userId) throw invalid('Link a name from your list to a player who joined by code.');
  if (listed.started && joined.started) {
    throw conflict('started', 'Both entries have scores. Empty one of the two cards first, or withdraw it.');
  }
  const disqualified = [listed, joined].find(({ status }) => status === 'disqualified');
  const played = keepsResult && [listed, joined].find(({ started }) => started);
  const termOf = (field) => (played ? played[field] : (listed[field] ?? joined[field]));
  const before = await keepOneLine(tx, event, listed, joined);
  await changeLines(tx, event, [await findEntry(tx, event, joined.id)], () => ({ entryId: listed.id }));
  for (const table of ['former_flights', 'stray_scores', 'entry_corrections', 'side_game_awards']) {
    await tx.run(`update ${table} set entry_id = $1 where entry_id = $2`, [listed.id, joined.id]);
  }
  await handOnWalkover(tx, event, { roundId: joined.roundId, entryId: joined.id }, listed.id);
  await dropClaim(tx, { subject: 'tournament', subjectId: event.id }, joined.userId);
  await tx.run('delete from tournament_entries where id = $1', [joined.id]);
  await tx.run(
    `update tournament_entries set user_id = $2, listed_name = name, name = null, status = $3,
       tee_set_id = $4, declared_index = $5, typed_index = $6, linked = true, team = $7
     where id = $1`,
    [
      listed.id,
      joined.userId,
      (disqualified ?? (before.started ? before : listed)).status,
      ...['teeSetId', 'declaredIndex', 'typedIndex'].map(termOf),
      before.roundId ? before.team : (listed.team ?? joined.team),
    ],
  );

  const entry = await findEntry(tx, event, listed.id);
  const isNewIndex = !played && (entry.declaredIndex !== null || before.index === null);
  await updateLine(tx, event, { before, entry, isNewIndex }, authorId);
  await settleTeams(tx, event, entry.team ? [entry.id] : []);
  await logStrayScores(tx, event, [entry.id]);
  await recalculateSubmitted(tx, event.id, [entry.id]);
}
