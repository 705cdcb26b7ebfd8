import { BrokenRule } from '../common/brokenRule.js';
import { LIMITS } from '../common/limits.js';
import { plain } from '../common/names.js';
import { GAMES_BY_MODE } from '../games/games.js';
import { isMatchPlay } from '../tournaments/eventFormat.js';

export const MAX_MEMBERS = LIMITS.seriesPlayers.most;
export const MAX_ROUNDS = LIMITS.seriesRounds.most;
export const ROSTER_IS_FULL = LIMITS.seriesPlayers.message;
export const TEAM_COLOURS = ['blue', 'red', 'green', 'gold', 'purple', 'orange'];

/** Each way of adding rounds up, with what it calls one of them. */
export const SCORINGS = {
  total: { name: 'Championship', round: 'round' },
  cup: { name: 'Cup', round: 'session' },
  merit: { name: 'Season', round: 'event' },
  eclectic: { name: 'Eclectic', round: 'round' },
};

export const USUAL_OPTIONS = {
  net: false,
  best: null,
  cut: null,
  fixedIndexes: true,
  award: 'place',
  table: [25, 18, 15, 12, 10, 8, 6, 4, 2, 1],
  ties: 'share',
  teams: [],
  holder: null,
  plannedPoints: null,
  nassau: false,
};

/** Why an event cannot count in a series whose `first` counting round is given, or null if it can. */
export function roundProblem(scoring, event, first = event) {
  if (scoring === 'cup') return isMatchPlay(event) ? null : 'Every session of a cup is match play.';
  if (isMatchPlay(event)) return 'Match play counts only in a cup.';
  const isElsewhere = event.courseId !== first.courseId || event.teeSetId !== first.teeSetId;
  return scoring === 'eclectic' && isElsewhere ? 'Every round of an eclectic is on the same course and tee.' : null;
}

export const formatsFor = (scoring) => GAMES_BY_MODE.tournament.filter((format) => !roundProblem(scoring, { format }));

export const teamCalled = (teams, name) => teams.find((team) => name && plain(team.name) === plain(name));

/** A cup that has yet to name both of its teams takes them from its players. */
export function withTeamsOf(known, players) {
  const teams = [...known];
  for (const { team: name } of players) {
    if (!name || teamCalled(teams, name)) continue;
    if (teams.length === 2) {
      throw new BrokenRule(
        'invalid',
        `The teams are ${teams[0].name} and ${teams[1].name}, so nobody can play for ${name}.`,
      );
    }
    teams.push({ name, colour: TEAM_COLOURS.find((colour) => colour !== teams[0]?.colour) });
  }
  return teams;
}
