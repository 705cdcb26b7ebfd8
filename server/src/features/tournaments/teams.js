import { playOf } from '@golf-community/rules/games/games';
import { SIDES } from '@golf-community/rules/games/sides';
import { hasTeams, isMatchPlay, mostOnTeam } from '@golf-community/rules/tournaments/eventFormat';
import {
  asSpeltIn,
  balancedTeams,
  byTeam,
  freeTeamNames,
  isPlaying,
  namedTeams,
  teamName,
  teamsTooLarge,
} from '@golf-community/rules/tournaments/teams';
import { conflict, found, invalid } from '../../http/refusals.js';
import { followTeams } from './events.js';
import { refuseCrowding, regroup } from './flights.js';
import { recalculateSubmitted } from './lines.js';
import { tellStarts } from './notices.js';
import { listEntries, refuseWhenFinished } from './store.js';

/** A team's flight is that of the players who were in it already, or else of one who has scores. */
function flightFor(team, isNewcomer) {
  const placed = team.filter((entry) => entry.roundId);
  const anchor = placed.find((entry) => !isNewcomer(entry)) ?? placed.find((entry) => entry.started);
  const isTogether = team[0].team && team.every((entry) => entry.roundId === team[0].roundId);
  return anchor?.roundId ?? (isTogether ? team[0].roundId : null);
}

function movesToTeams(field, isNewcomer) {
  return byTeam(field)
    .filter((team) => team.some(isNewcomer))
    .flatMap((team) => team.map((entry) => ({ entry, roundId: flightFor(team, isNewcomer) })))
    .filter(({ entry, roundId }) => entry.roundId !== roundId && (entry.roundId || isPlaying(entry)));
}

/** After these entries have joined or left a team: checks the teams' sizes, and brings the flights into step. */
export async function settleTeams(tx, event, entryIds) {
  if (!hasTeams(event) || entryIds.length === 0) return;
  const field = await listEntries(tx, event.id);
  const [crowded] = teamsTooLarge(event, field);
  if (crowded) {
    const message = `${teamName(crowded)} would have ${crowded.length} players. A team takes up to ${mostOnTeam(event)}.`;
    throw conflict('team_full', message);
  }
  const isNewcomer = ({ id }) => entryIds.includes(id);
  const moves = isMatchPlay(event)
    ? field.filter((entry) => isNewcomer(entry) && entry.roundId).map((entry) => ({ entry, roundId: entry.roundId }))
    : movesToTeams(field, isNewcomer);
  if (moves.length > 0) {
    refuseCrowding(field, moves);
    await regroup(tx, event, moves);
    const seated = moves.flatMap(({ entry, roundId }) => (roundId && roundId !== entry.roundId ? entry.id : []));
    await recalculateSubmitted(tx, event.id, seated);
    await tellStarts(tx, event, seated);
  }
  await followTeams(tx, event, field);
}

const storeTeams = (tx, changes) =>
  tx.run(
    `update tournament_entries e set team = given.team
     from unnest($1::uuid[], $2::text[]) as given (id, team) where e.id = given.id`,
    [changes.map(({ entry }) => entry.id), changes.map(({ team }) => team)],
  );

function refuseWithoutTeams(event) {
  if (!hasTeams(event)) throw invalid('This tournament is not played in teams.');
}

/** Makes all the changes `{ entry, team }` at once. */
export async function changeTeams(tx, event, asked) {
  const changes = asked.filter(({ entry, team }) => entry.team !== team);
  if (changes.length === 0) return;
  refuseWhenFinished(event);
  const bound = (playOf(event).oneBall || isMatchPlay(event)) && changes.find(({ entry }) => entry.started);
  if (bound) throw conflict('started', `${bound.entry.name}’s side has scores, so they cannot change team.`);
  await storeTeams(tx, changes);
  const entryIds = changes.map(({ entry }) => entry.id);
  await settleTeams(tx, event, entryIds);
}

/** Makes a team of exactly these players, in place of the one that `was` so named. With no players it is broken up. */
export async function putTeam(tx, event, { name, was, entryIds }) {
  refuseWithoutTeams(event);
  const before = await listEntries(tx, event.id);
  found(
    entryIds.every((entryId) => before.some(({ id }) => id === entryId)),
    'player',
  );
  const named = (team) => before.filter((entry) => team && entry.team === asSpeltIn(before, team));
  const former = named(was);
  if (named(name).some((entry) => !former.includes(entry) && !entryIds.includes(entry.id))) {
    throw conflict('name_taken', `Another team is called ${name}.`);
  }
  const renamed = former.map((entry) => ({ entry, team: name }));
  await storeTeams(tx, renamed);

  const field = await listEntries(tx, event.id);
  const concerned = field.filter(({ id, team }) => team === name || entryIds.includes(id));
  const changes = concerned.map((entry) => ({ entry, team: entryIds.includes(entry.id) ? name : null }));
  await changeTeams(tx, event, changes);
}

/** Match play has two teams, which keep their names. */
function namesForDraw(event, field, drawn, size) {
  const others = field.filter((entry) => !drawn.includes(entry));
  if (!isMatchPlay(event)) return freeTeamNames(others, Math.ceil(drawn.filter(isPlaying).length / size));
  return [...namedTeams(field).map(teamName), ...freeTeamNames(field, SIDES.length)].slice(0, SIDES.length);
}

/** Puts the players with no team, or `everyone`, into teams of like strength. */
export async function drawTeams(tx, event, { everyone, size = event.teamSize }) {
  refuseWithoutTeams(event);
  if (everyone && event.status !== 'open') throw conflict('started', 'Play has started. Change teams by hand instead.');
  const field = await listEntries(tx, event.id);
  const drawn = field.filter((entry) => everyone || (!entry.team && !entry.started));
  if (!drawn.some(isPlaying)) throw conflict('no_players', 'Nobody is waiting for a team.');
  const names = namesForDraw(event, field, drawn, size);
  const teams = balancedTeams(drawn.filter(isPlaying), names.length);
  const teamOf = (entry) => names[teams.findIndex((team) => team.includes(entry))] ?? null;
  const changes = drawn.map((entry) => ({ entry, team: teamOf(entry) }));
  await changeTeams(tx, event, changes);
}

/**
 * A ball's handicap is made by those on its card, so a partner who withdraws before it is struck leaves the card. Anyone
 * who returns joins their team again.
 */
export async function followStatus(tx, event, entry) {
  if (isPlaying(entry)) return settleTeams(tx, event, [entry.id]);
  if (entry.status !== 'withdrawn' || entry.started || !entry.roundId || !playOf(event).oneBall) return;
  const isPartner = ({ team, roundId }) => team && team === entry.team && roundId === entry.roundId;
  if ((await listEntries(tx, event.id)).filter(isPartner).some(isPlaying)) await regroup(tx, event, [{ entry }]);
}
