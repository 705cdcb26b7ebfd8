import { randomUUID } from 'node:crypto';
import { isOrganiser } from '@golf-community/rules/round/roundRights';
import { USUAL_OPTIONS } from '@golf-community/rules/series/series';
import { conflict, found, invalid, notAllowed } from '../../http/refusals.js';
import { friendsAmong } from '../friends/store.js';
import { changeFlights } from '../tournaments/lines.js';
import { copyRoster } from './members.js';
import { findSeries, listMembers, listRounds } from './store.js';

async function refuseOthersGroup(tx, groupId, userId) {
  if (!groupId) return;
  found(await tx.run('select from group_members where group_id = $1 and user_id = $2', [groupId, userId]), 'group');
}

/** Answers the series' id. Sending the same id again changes nothing. */
export async function createSeries(tx, { id = randomUUID(), name, scoring, options, groupId, rosterFrom }, userId) {
  await refuseOthersGroup(tx, groupId, userId);
  const isNew = await tx.run(
    `insert into series (id, name, scoring, options, organiser_id, group_id) values ($1, $2, $3, $4, $5, $6)
     on conflict do nothing`,
    [id, name, scoring, JSON.stringify({ ...USUAL_OPTIONS, ...options }), userId, groupId],
  );
  const series = await findSeries(tx, id);
  if (!isOrganiser(series, userId)) throw conflict('id_taken', 'That id belongs to another series.');
  if (isNew && rosterFrom) await copyRoster(tx, rosterFrom, series, userId);
  return id;
}

async function refuseAsSecond(tx, series, secondId, userId) {
  if (secondId === null) return;
  if (userId !== series.organiserId) throw notAllowed('Only the first organiser can name the second.');
  const isMember =
    secondId !== userId && (await listMembers(tx, series.id)).some((member) => member.userId === secondId);
  if (!isMember && (await friendsAmong(tx, userId, [secondId])).length === 0) {
    throw notAllowed('The second organiser must be your friend, or one of the players.');
  }
}

/** A flight belongs to whoever drew it, which would let a former second organiser go on scoring it. */
async function takeFlightsBack(tx, series) {
  const flights = await tx.all(
    'select r.id from tournaments t join rounds r on r.tournament_id = t.id where t.series_id = $1 and r.owner_id = $2',
    [series.id, series.secondOrganiserId],
  );
  await changeFlights(
    tx,
    series,
    flights.map(({ id }) => id),
    (flight) => ({ ...flight, ownerId: series.organiserId }),
  );
}

/** A team keeps its players under a new name, on the roster and in every session. */
async function renameTeams(tx, series, teams) {
  const before = series.options.teams.map(({ name }) => name);
  if (teams.length < before.length) throw invalid('A team can be renamed, but not taken away.');
  if (before.every((name, at) => name === teams[at].name)) return;
  const values = [series.id, before, teams.map(({ name }) => name)];
  const renamed = 'team = ($3::text[])[array_position($2::text[], team)] where team = any($2)';
  await tx.run(`update series_members set ${renamed} and series_id = $1`, values);
  await tx.run(
    `update tournament_entries set ${renamed} and tournament_id in (select id from tournaments where series_id = $1)`,
    values,
  );
}

async function refuseWhileInPlay(tx, series) {
  const inPlay = (await listRounds(tx, series.id)).find(({ status, weight }) => status === 'live' && weight > 0);
  if (inPlay) throw conflict('in_play', `Finish ${inPlay.name} first.`);
}

export async function changeSeries(tx, before, changes, userId) {
  const { name, groupId, secondOrganiserId, finished } = { ...before, ...changes };
  const options = { ...before.options, ...changes.options };
  if (groupId !== before.groupId) await refuseOthersGroup(tx, groupId, userId);
  if (secondOrganiserId !== before.secondOrganiserId) {
    await refuseAsSecond(tx, before, secondOrganiserId, userId);
    await takeFlightsBack(tx, before);
  }
  if (finished && !before.finished) await refuseWhileInPlay(tx, before);
  await renameTeams(tx, before, options.teams);
  await tx.run(
    'update series set name = $2, options = $3, group_id = $4, second_organiser_id = $5, finished = $6 where id = $1',
    [before.id, name, JSON.stringify(options), groupId, secondOrganiserId, finished],
  );
}

/** Its rounds are left to the first organiser alone, since only a series can take a second one's rights away. */
export async function deleteSeries(tx, series, userId) {
  if (series.organiserId) await changeSeries(tx, series, { secondOrganiserId: null }, userId);
  await tx.run('delete from series where id = $1', [series.id]);
}

/** A series that has lost its organisers goes to the first member who offers to run it. */
export async function takeOverSeries(tx, series, userId) {
  if (isOrganiser(series, userId)) return;
  if (series.organiserId || series.secondOrganiserId)
    throw conflict('has_organiser', 'This series already has an organiser.');
  if (!(await listMembers(tx, series.id)).some((member) => member.userId === userId)) {
    throw notAllowed('Only one of its players can run the series.');
  }
  await tx.run('update series set organiser_id = $2 where id = $1', [series.id, userId]);
}

/** For an account that is being deleted. Its series pass to their second organisers, and go if no other account is in them. */
export async function leaveEverySeries(tx, userId) {
  await tx.run(
    `delete from series s where organiser_id = $1 and second_organiser_id is null
       and not exists (select from series_members where series_id = s.id and user_id <> $1)`,
    [userId],
  );
  await tx.run(
    `update series set organiser_id = coalesce(nullif(organiser_id, $1), nullif(second_organiser_id, $1)), second_organiser_id = null
     where organiser_id = $1 or second_organiser_id = $1`,
    [userId],
  );
  await tx.run('update series_members set declared_index = null where user_id = $1', [userId]);
}
