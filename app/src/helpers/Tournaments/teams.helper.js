import { formatHandicap } from '@golf-community/rules/common/format';
import { byName } from '@golf-community/rules/games/ranking';
import { ranksTeams } from '@golf-community/rules/tournaments/eventFormat';
import { halvesText } from '@golf-community/rules/tournaments/matches';
import { freeTeamNames, isPlaying, meanIndex, namedTeams, teamName } from '@golf-community/rules/tournaments/teams';
import { ROUTES } from '../../constants/routes.constants';
import { counted, dotted } from '../Common/wording.helper';
import { namesOf } from './tournament.helper';

export const teamsIn = (event) => namedTeams(event.entries).sort((a, b) => byName(teamName(a), teamName(b)));

export const withoutTeam = (event) => event.entries.filter((entry) => !entry.team && isPlaying(entry));

/** A team in match play has any number of players. */
export const placesLeft = (event, team) =>
  ranksTeams(event) ? event.teamSize - team.filter(isPlaying).length : Infinity;

export function teamFacts(event, team) {
  const playing = team.filter(isPlaying);
  if (playing.length === 0) return 'Nobody is playing';
  const short = ranksTeams(event) ? placesLeft(event, team) : 0;
  return dotted([
    `Average handicap ${formatHandicap(meanIndex(playing))}`,
    short > 0 && `${counted(short, 'player')} short`,
  ]);
}

/** Where one player can be put: a team with room, a new one, or none. */
export const teamOptions = (event, entry) => [
  ...teamsIn(event)
    .filter((team) => team.includes(entry) || placesLeft(event, team) > 0)
    .map((team) => ({ value: teamName(team), label: teamName(team), hint: namesOf(team) })),
  { value: freeTeamNames(event.entries, 1)[0], label: 'A new team' },
  { value: null, label: 'No team' },
];

/** The page that a row of the board opens, as `navigate` takes it. */
export const pageOfRow = (tournamentId, { entryId, members }) => [
  members ? ROUTES.TEAM : ROUTES.ENTRANT,
  { tournamentId, entryId },
];

export const isOwnRow = (row, userId) => (row.members ?? [row]).some((member) => member.userId === userId);

/** The two teams' rows, side A first, if every match is between the same two. */
export function rivalRows({ rows, matches }) {
  const names = new Set(matches.flatMap(({ sides }) => sides.map(({ team }) => team)));
  return names.size === 2 && !names.has(null) ? [...names].map((name) => rows.find((row) => row.name === name)) : null;
}

/** "Red 2½ – 1½ Blue", in `points` or as `projected`. */
export const rivalsText = ([a, b], field) => `${a.name} ${halvesText(a[field])} – ${halvesText(b[field])} ${b.name}`;

export const matchProgress = ({ status, thru, provisional }) =>
  dotted([status === 'live' && `Thru ${thru}`, status === 'finished' && 'Final', provisional && 'provisional']);
