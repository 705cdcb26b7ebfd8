// Players whom the organiser need not type again: an earlier event's, and a group's.
import { nameKey } from '@golf-community/rules/common/names';
import { GAMES } from '@golf-community/rules/games/games';
import { hasTeams, ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { lacksStrokeIndexes } from '@golf-community/rules/tournaments/eventTees';
import { teamName, teamsTooLarge } from '@golf-community/rules/tournaments/teams';
import { idFrom } from '../../db/idFrom.js';
import { inBatches, mapPaced } from '../../longWork/pacing.js';
import { notHidden } from '../accounts/store.js';
import { requireMember } from '../groups/store.js';
import { enter, enterableAmong, tellEntered } from './entries.js';
import { createEvent } from './events.js';
import { asOrganiser, findEvent, findVisibleEvent, listEntries, lockEvent } from './store.js';

const PLAYERS_A_STEP = 16;

const playableTees = ({ tees, format }) =>
  tees.filter((tee) => GAMES[format].worksWithoutStrokeIndexes || !lacksStrokeIndexes(tee));

/** Someone who withdrew and was replaced has no place in that team to return to. */
function enteredAfresh(earlier, field, player) {
  const playedForTeam = field.filter(({ team, status }) => team === player.team && status !== 'withdrawn');
  const wasReplaced = ranksTeams(earlier) && player.status === 'withdrawn' && playedForTeam.length >= earlier.teamSize;
  return { ...player, status: 'playing', team: wasReplaced ? null : player.team };
}

/**
 * The players of an event that the organiser ran, with the handicaps typed for them, and their tees and teams
 * where those fit. Deleted and suspended accounts are left out, and so is anyone across a block.
 */
async function listRegulars(tx, event, earlierId, organiserId) {
  const earlier = asOrganiser(await findVisibleEvent(tx, earlierId, organiserId), organiserId);
  // An index that a championship fixed was not typed, and has moved on since.
  const field = await tx.all(
    `select e.id, e.user_id, e.name, e.typed_index, e.tee_set_id, e.team, e.status,
       case when s.scoring = 'total' then m.declared_index else e.declared_index end as declared_index
     from tournament_entries e left join users u on u.id = e.user_id
       left join series_members m on m.id = e.member_id and m.user_id = e.user_id left join series s on s.id = m.series_id
     where e.tournament_id = $2 and e.gone is null and (e.name is not null or not u.suspended and ${notHidden('u.id')})
     order by e.seq`,
    [organiserId, earlierId],
  );
  const regulars = field.map((player) => enteredAfresh(earlier, field, player));
  const broken = teamsTooLarge(event, regulars).map(teamName);
  const teamOf = ({ team }) => (hasTeams(event) && !broken.includes(team) ? team : null);
  return regulars.map((player) => ({ ...player, id: idFrom(`${event.id} ${player.id}`), team: teamOf(player) }));
}

async function enterRegulars(tx, event, regulars) {
  const entries = await enter(tx, event, regulars);
  await tx.run(
    `update tournament_entries e set tee_set_id = given.tee from unnest($1::uuid[], $2::uuid[]) as given (id, tee)
     where e.id = given.id and given.tee = any($3)`,
    [entries.map(({ id }) => id), regulars.map(({ teeSetId }) => teeSetId), playableTees(event).map(({ id }) => id)],
  );
}

/** Answers the event's id, and the `regulars` to enter if it has yet to be filled from an earlier one. */
async function beginEvent(tx, request, userId) {
  const isRepeat = request.id && (await findEvent(tx, request.id));
  const id = await createEvent(tx, request, userId);
  const isCopying =
    request.playersFrom &&
    (await tx.run('update tournaments set copying_since = now() where id = $1 and ($2 or copying_since is not null)', [
      id,
      !isRepeat,
    ]));
  return { id, regulars: isCopying && (await listRegulars(tx, await findEvent(tx, id), request.playersFrom, userId)) };
}

/** Answers the event's id. A copy is filled a few players at a time, unlisted, and the same request again does the rest. */
export async function createWithPlayers(db, request, userId) {
  const { id, regulars } = await db.transaction((tx) => beginEvent(tx, request, userId));
  if (!regulars) return id;
  const step = (work) => db.transaction(async (tx) => work(tx, await lockEvent(tx, id, userId)));
  await mapPaced(inBatches(regulars, PLAYERS_A_STEP), (some) => step((tx, event) => enterRegulars(tx, event, some)));
  await step(async (tx, event) => {
    const isNews = await tx.run(
      'update tournaments set copying_since = null where id = $1 and copying_since is not null',
      [id],
    );
    if (isNews) await tellEntered(tx, event, regulars, userId);
  });
  return id;
}

export const dropAbandonedCopies = (db) =>
  db.run(`delete from tournaments where copying_since < now() - interval '1 hour'`);

/** A group's members who have never been entered, as a list to check. One whom the organiser may not enter has only a name. */
export async function listGroupPlayers(db, event, groupId, organiserId) {
  await requireMember(db, organiserId, groupId);
  const members = await db.all(
    `select u.id, coalesce(display_name, 'Golfer') as name from group_members join users u on u.id = user_id
     where group_id = $2 and not suspended and ${notHidden('u.id')} and not exists (
       select from tournament_entries e where tournament_id = $3 and u.id in (e.user_id, e.former_user_id))
     order by folded(display_name), u.id`,
    [organiserId, groupId, event.id],
  );
  const enterable = await enterableAmong(
    db,
    organiserId,
    members.map(({ id }) => id),
  );
  const entered = new Set((await listEntries(db, event.id)).map(({ name }) => nameKey(name)));
  return members.map(({ id, name }, at) => ({
    line: at + 1,
    name,
    userId: enterable.includes(id) ? id : null,
    declaredIndex: null,
    problem: null,
    repeated: entered.has(nameKey(name)),
  }));
}
