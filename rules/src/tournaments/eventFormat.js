import { BrokenRule } from '../common/brokenRule.js';
import { GAMES, playOf, PLAYS, usualPlay } from '../games/games.js';
import { formatName } from '../games/offers.js';
import { wholeOptions } from '../games/options.js';
import { gameProblem, usualAllowance } from '../games/setup.js';
import { MOST_ON_A_SIDE, SIDES } from '../games/sides.js';
import { agreedTerms } from '../games/terms.js';
import { PLACES_IN } from '../round/roundSetup.js';

// An event's format is its `format`, which is a game, with a `play`, `options` and the `teamSize` of a side.

/** Each flight is one match, and a team may have a side in many of them. */
export const isMatchPlay = ({ format }) => Boolean(GAMES[format]?.twoSides);

/** Each team is one side, in one flight, ranked against the field. */
export const ranksTeams = (event) => Boolean(event.play) && !isMatchPlay(event);

export const hasTeams = (event) => ranksTeams(event) || isMatchPlay(event);

/** The numbers of players that a side can have, fewest first. */
export function teamSizesFor(event) {
  if (!event.play) return [1];
  const most = isMatchPlay(event) ? PLACES_IN.side : (playOf(event).mostOnSide ?? MOST_ON_A_SIDE);
  return Array.from({ length: most - 1 }, (_, i) => i + 2);
}

/** The set-up of a game between two full sides. Every flight takes its options, however short its own teams are. */
export function eventSetup({ format: game, play = null, options, teamSize = 1 }) {
  const sides = SIDES.map((side) => Array.from({ length: teamSize }, (_, i) => `${side}${i}`));
  const setup = { game, play: play ?? usualPlay('tournament', game), options, sides };
  return { ...setup, options: wholeOptions(setup) };
}

export const eventFormatName = (event) => formatName(eventSetup(event));

/** The ways in which teams can play a format. A game that reads every ball has only one. */
export function teamPlaysFor(format) {
  const plays = Object.keys(PLAYS).filter((play) => !gameProblem(eventSetup({ format, play, teamSize: 2 })));
  return GAMES[format].everyBall ? plays.slice(0, 1) : plays;
}

/** Once a field has scores, a larger team would change how many balls count. */
export function mostOnTeam(event) {
  if (!ranksTeams(event)) return Infinity;
  const mayGrow = event.teamSizeFollows && (event.status === 'open' || playOf(event).oneBall);
  return mayGrow ? teamSizesFor(event).at(-1) : event.teamSize;
}

/** The event with a team size and an allowance, where those follow its largest team. Throws if it cannot be played. */
export function withAgreedFormat(event, largestTeam = 0) {
  const sizes = teamSizesFor(event);
  const needed = Math.max(largestTeam, event.options.count ?? 0);
  const teamSize = event.teamSizeFollows ? (sizes.find((size) => size >= needed) ?? sizes.at(-1)) : event.teamSize;
  const setup = agreedTerms(eventSetup({ ...event, teamSize }));
  const problem = sizes.includes(teamSize) ? gameProblem(setup) : `That format is not played ${teamSize} a side.`;
  if (problem) throw new BrokenRule('invalid', problem);
  return { ...event, teamSize, allowance: event.allowanceFollows ? usualAllowance(setup) : event.allowance };
}

/** A new format or play starts on its usual options and size. A null size or allowance is the usual one. */
export function withChanges(event, changes) {
  const { format = event.format, play = event.play, teamSize, allowance } = changes;
  const hasOtherSides = changesSides(event, { format, play });
  return {
    ...event,
    ...((hasOtherSides || format !== event.format) && { options: {} }),
    ...changes,
    ...(isMatchPlay({ format }) && { divisionLimits: [] }),
    teamSizeFollows: teamSize === undefined ? event.teamSizeFollows || hasOtherSides : teamSize === null,
    allowanceFollows: allowance === undefined ? event.allowanceFollows : allowance === null,
  };
}

/** Flights that were drawn for one kind of side do not suit another. */
export const changesSides = (before, after) => before.play !== after.play || isMatchPlay(before) !== isMatchPlay(after);
