import { sum } from '../common/arithmetic.js';
import { groupedBy } from '../common/groupedBy.js';
import { plain } from '../common/names.js';
import { playOf } from '../games/games.js';
import { SIDE_LETTERS } from '../games/sides.js';
import { mostOnTeam, ranksTeams } from './eventFormat.js';

// A team is the entries that share a `team` name. A player with none is a side of their own.

export const isPlaying = (entry) => entry.status === 'playing';

const sideKey = ({ id, team }) => (team ? `team ${team}` : id);

/** Each side's entries, in the order in which the sides first appear. */
export const byTeam = (entries) => [...groupedBy(entries, sideKey).values()];

export const namedTeams = (entries) => byTeam(entries.filter((entry) => entry.team));

export const teamsTooLarge = (event, entries) =>
  namedTeams(entries.filter(isPlaying)).filter((team) => team.length > mostOnTeam(event));

export const teamName = ([{ team, name }]) => team ?? name;

/** To one decimal. No handicap is scratch, as it is for strokes. */
export const meanIndex = (entries) =>
  Math.round((10 * sum(entries.map(({ index }) => index ?? 0))) / entries.length) / 10;

/** "the eagles" joins "The Eagles". */
export const asSpeltIn = (entries, team) =>
  team ? (entries.find((entry) => entry.team && plain(entry.team) === plain(team))?.team ?? team) : null;

/** "Team 1", "Team 2" and on, passing over those in use. No player's name is in one, so none outlasts their account. */
export function freeTeamNames(entries, count) {
  const taken = new Set(entries.flatMap(({ team }) => (team ? plain(team) : [])));
  const names = Array.from({ length: count + taken.size }, (_, i) => `Team ${i + 1}`);
  return names.filter((name) => !taken.has(plain(name))).slice(0, count);
}

/** A side plays on while any of its players does. A disqualification is the side's, as is a no-return with one ball. */
export function teamStatus(event, entries) {
  const has = (status) => entries.some((entry) => entry.status === status);
  const order = playOf(event).oneBall ? ['no_return', 'playing'] : ['playing', 'no_return'];
  return ['disqualified', ...order].find(has) ?? 'withdrawn';
}

/** These entries and all who must share their flight. A partner who withdrew in play still holds scores of the team's. */
export function withTeammates(event, field, entries) {
  const goesWith = (mate) => (entry) =>
    sideKey(mate) === sideKey(entry) && (isPlaying(mate) || (mate.roundId && mate.roundId === entry.roundId));
  const others = ranksTeams(event) ? field.filter((mate) => !entries.some(({ id }) => id === mate.id)) : [];
  return [...entries, ...others.filter((mate) => entries.some(goesWith(mate)))];
}

/** The side of each of a flight's entries. Letters go in the field's order, so a team has the same one in every match. */
export function sideLetters(field, entryIds) {
  const sides = byTeam(field).filter((team) => team.some(({ id }) => entryIds.includes(id)));
  return entryIds.map((entryId) => SIDE_LETTERS[sides.findIndex((team) => team.some(({ id }) => id === entryId))]);
}

/**
 * Deals entries into `count` teams of like strength. Each gets one player from each band of handicaps, the weakest of a
 * band going to the strongest team so far. A team that is a player short goes without a middling one.
 */
export function balancedTeams(entries, count) {
  const mean = meanIndex(entries);
  const overMean = (entry) => (entry ? (entry.index ?? 0) - mean : 0);
  const weakestFirst = (a, b) => overMean(b) - overMean(a);
  const bandCount = Math.ceil(entries.length / count);
  const waiting = [...entries].sort(weakestFirst);
  waiting.splice(Math.floor(bandCount / 2) * count, 0, ...Array(bandCount * count - entries.length).fill(null));

  const bands = Array.from({ length: bandCount }, () => waiting.splice(0, count).sort(weakestFirst));
  const spread = (band) => overMean(band[0]) - overMean(band.at(-1));
  const teams = Array.from({ length: count }, () => []);
  for (const band of bands.sort((a, b) => spread(b) - spread(a))) {
    teams.sort((a, b) => sum(a.map(overMean)) - sum(b.map(overMean)));
    band.forEach((entry, i) => teams[i].push(entry));
  }
  return teams.map((team) => team.filter(Boolean));
}
