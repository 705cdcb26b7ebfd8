import { randomUUID } from 'node:crypto';
import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { MAX_MEMBERS, teamCalled, withTeamsOf } from '@golf-community/rules/series/series';
import { conflict, found, invalid, notAllowed } from '../../http/refusals.js';
import { friendsAmong } from '../friends/store.js';
import { changeEntry } from '../tournaments/entries.js';
import { removeEntry } from '../tournaments/removals.js';
import { asOrganiser, lockEvent } from '../tournaments/store.js';
import { giveMember, inEachRound, recogniseGuests } from './memberEntries.js';
import { enterMembers, withoutBlocked } from './rounds.js';
import { listMembers, listRounds, lockSeries } from './store.js';

export const findMember = async (tx, series, memberId) =>
  found(
    (await listMembers(tx, series.id)).find(({ id }) => id === memberId),
    'player',
  );

async function refuseStrangers(tx, players, organiserId) {
  const userIds = players.map((player) => player.userId).filter((id) => id && id !== organiserId);
  const friendIds = await friendsAmong(tx, organiserId, userIds);
  if (userIds.some((id) => !friendIds.includes(id))) {
    throw notAllowed('You can add only your friends. Type anyone else’s name, and they can claim it.');
  }
}

/** Answers each player's team as the cup spells it. Other series have no teams. */
async function settleTeams(tx, series, players) {
  const teams = series.scoring === 'cup' ? withTeamsOf(series.options.teams, players) : [];
  if (teams.length > series.options.teams.length) {
    await tx.run('update series set options = $2 where id = $1', [
      series.id,
      JSON.stringify({ ...series.options, teams }),
    ]);
  }
  return players.map(({ team }) => teamCalled(teams, team)?.name ?? null);
}

/** Except in a season, newcomers are entered in rounds yet to start. */
async function bringIntoRounds(tx, series, newcomers, userId) {
  await recogniseGuests(tx, series.id);
  if (series.scoring === 'merit') return;
  for (const { id, status } of await listRounds(tx, series.id)) {
    if (status === 'open') await enterMembers(tx, series, await lockEvent(tx, id, userId), newcomers, userId);
  }
}

/** Adds those who are not on the roster yet, and answers the member for each player, in order. */
async function enrol(tx, series, players, userId) {
  const isSame = (a, b) => a.id === b.id || (a.userId && a.userId === b.userId);
  const before = await listMembers(tx, series.id);
  const teams = await settleTeams(tx, series, players);
  const given = players.map((player, at) => ({ ...player, id: player.id ?? randomUUID(), team: teams[at] }));
  const fresh = given.filter(
    (player, at) => ![...before, ...given.slice(0, at)].some((other) => isSame(other, player)),
  );
  holdTo(
    LIMITS.seriesPlayers,
    before.length + fresh.length,
    `This one has room for ${MAX_MEMBERS - before.length} more.`,
  );
  const inserted = await tx.run(
    `insert into series_members (series_id, id, user_id, name, declared_index, team)
     select $1, id, "userId", case when "userId" is null then name end, "declaredIndex", team
     from jsonb_to_recordset($2) as given (id uuid, "userId" uuid, name text, "declaredIndex" numeric, team text)
     on conflict do nothing`,
    [series.id, JSON.stringify(fresh)],
  );
  if (inserted < fresh.length) throw conflict('id_taken', 'One of those ids belongs to another player.');
  const members = await listMembers(tx, series.id);
  await bringIntoRounds(tx, series, members.slice(before.length), userId);
  return given.map((player) => members.find((member) => isSame(member, player)));
}

export async function addMembers(tx, series, players, userId) {
  await refuseStrangers(tx, players, userId);
  return (await enrol(tx, series, players, userId)).map(({ id, name }) => ({ id, name }));
}

/** From one cup to the next, the first team's players go to the first team. */
export async function copyRoster(tx, fromId, series, userId) {
  const from = asOrganiser(await lockSeries(tx, fromId, userId), userId);
  const teamFor = (team) =>
    series.options.teams[from.options.teams.findIndex(({ name }) => name === team)]?.name ?? team;
  const members = await withoutBlocked(tx, await listMembers(tx, fromId), userId);
  const players = members
    .filter(({ hasLeft }) => !hasLeft)
    .map(({ id, team, ...player }) => ({ ...player, team: teamFor(team) }));
  await enrol(tx, series, players, userId);
}

/** A name changes everywhere. A handicap or a team changes in the rounds that the member has yet to start. */
export async function changeMember(tx, series, before, { userId: accountId, ...changes }, userId) {
  const { name, declaredIndex } = { ...before, ...changes };
  const [team] = await settleTeams(tx, series, [{ ...before, ...changes }]);
  if (name !== before.name && (before.userId || before.hasLeft))
    throw invalid('A player with an account goes by their own name.');
  await tx.run(
    'update series_members set name = case when name is not null then $2 end, declared_index = $3, team = $4 where id = $1',
    [before.id, name, declaredIndex, team],
  );
  await inEachRound(tx, before.id, userId, async (event, entry) => {
    const isToCome = event.status !== 'finished' && !entry.started;
    const followed = {
      ...(name !== before.name && !entry.userId && { name }),
      ...(isToCome && declaredIndex !== before.declaredIndex && { declaredIndex }),
      ...(isToCome && team !== before.team && { team }),
    };
    if (Object.keys(followed).length > 0) await changeEntry(tx, asOrganiser(event, userId), entry, followed);
  });
  if (!accountId || accountId === before.userId) return;
  await refuseStrangers(tx, [{ userId: accountId }], userId);
  await giveMember(tx, { seriesId: series.id, memberId: before.id, userId: accountId }, userId);
}

/** They come out of rounds yet to start, and stay as a guest in the others. */
export async function removeMember(tx, series, member, userId) {
  if (series.finished)
    throw conflict('finished', 'This series has finished, so its players stay until it is reopened.');
  const hasCut = series.scoring === 'total' && series.options.cut;
  await inEachRound(tx, member.id, userId, async (event, entry) => {
    if (hasCut && entry.started) {
      throw conflict(
        'started',
        `${member.name} has scores that bear on the cut. The organiser marks them withdrawn instead.`,
      );
    }
    if (event.status === 'open') await removeEntry(tx, event, entry, userId);
  });
  await tx.run('delete from series_members where id = $1', [member.id]);
}
