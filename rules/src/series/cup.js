import { sum } from '../common/arithmetic.js';
import { rankBoard } from '../games/ranking.js';
import { SIDES } from '../games/sides.js';
import { shareOf } from '../tournaments/matches.js';
import { isClosed } from './roundResults.js';
import { teamCalled } from './series.js';

/** What a match is played for, at a point each. */
const partsOf = (match) => [match, ...match.nines];

function withPointsForNines(match) {
  const sides = match.sides.map((side, at) => {
    const shares = [side, ...match.nines.map((nine) => shareOf(nine, SIDES[at]))];
    const [points, projected] = ['points', 'projected'].map((field) => sum(shares.map((share) => share[field])));
    return { ...side, points, projected };
  });
  return { ...match, sides };
}

/** A session's matches between the cup's two teams, each with the first team as side A. */
function matchesIn(round, teams, members) {
  const rosterTeam = (side) => members.find(({ id }) => side.memberIds.includes(id))?.team;
  const teamOf = (side) => teams.indexOf(teamCalled(teams, side.team) ?? teamCalled(teams, rosterTeam(side)));
  const ledByOther = (part) => ({ ...part, leader: part.leader && SIDES.find((side) => side !== part.leader) });
  const turned = ({ sides: [a, b], nines, ...match }) => ({
    ...ledByOther(match),
    sides: [b, a],
    nines: nines.map(ledByOther),
  });
  return round.matches.flatMap((match) => {
    const [a, b] = match.sides.map(teamOf);
    const wasNeverPlayed = isClosed(round) && match.status === 'waiting';
    if (a + b !== 1 || wasNeverPlayed) return [];
    return withPointsForNines(a === 0 ? match : turned(match));
  });
}

function playerRow(member, sessions) {
  function pointsIn({ sides }, parts) {
    const side = SIDES.find((_, at) => sides[at].memberIds.includes(member.id));
    return parts.filter(({ status }) => side && status === 'finished').map((part) => shareOf(part, side).points);
  }
  const pointsBySession = sessions.map(({ matches }) => matches.flatMap((match) => pointsIn(match, partsOf(match))));
  const results = sessions.flatMap(({ matches }) => matches.flatMap((match) => pointsIn(match, [match])));
  const [won, halved, lost] = [1, 0.5, 0].map((points) => results.filter((each) => each === points).length);
  const rounds = pointsBySession.map((points, at) =>
    points.length > 0 ? { figure: sessions[at].weight * sum(points), counted: true } : null,
  );
  return {
    memberId: member.id,
    name: member.name,
    team: member.team,
    status: 'playing',
    thru: rounds.filter(Boolean).length,
    total: rounds.some(Boolean) ? sum(rounds.map((cell) => cell?.figure ?? 0)) : null,
    record: { won, halved, lost },
    rounds,
  };
}

/**
 * More sessions may yet be added, so a cup is won early only where its `plannedPoints` are given. A session with no
 * pairings counts as the most matches that the teams could make.
 */
export function cupStandings({ options: { teams, holder, plannedPoints, nassau }, finished, members }, rounds) {
  const sessions = rounds.map((round) => ({ ...round, matches: matchesIn(round, teams, members) }));
  const weighted = (figureOf) => sum(sessions.map(({ weight, matches }) => weight * sum(matches.map(figureOf))));
  const sizes = SIDES.map((_, at) => members.filter(({ team }) => team && team === teams[at]?.name).length);
  const unpaired = sessions.filter((session) => session.matches.length === 0 && !isClosed(session));
  const worthIn = ({ holeCount }) => (nassau && holeCount > 9 ? 3 : 1);
  const expected = sum(
    unpaired.map(
      ({ weight, summary }) => weight * worthIn(summary) * Math.floor(Math.min(...sizes) / summary.teamSize),
    ),
  );
  const decided = weighted((match) => partsOf(match).filter(({ status }) => status === 'finished').length);
  const planned = finished
    ? decided
    : Math.max(plannedPoints ?? 0, weighted((match) => partsOf(match).length) + expected);

  const standing = teams.map((team, at) => {
    const [points, projected] = ['points', 'projected'].map((field) => weighted(({ sides }) => sides[at][field]));
    const holds = holder === at;
    return { ...team, points, projected, holds, needs: Math.max(0, planned / 2 + (holds ? 0 : 0.5) - points) };
  });
  const isDecided = decided > 0 && (finished || plannedPoints);
  return {
    unit: 'points',
    teams: standing,
    plannedPoints: planned,
    leftToPlay: finished ? 0 : planned - sum(standing.map((team) => team.projected)),
    matches: sessions.flatMap(({ summary, matches }) => matches.map((match) => ({ ...match, roundId: summary.id }))),
    winners: isDecided ? standing.filter(({ needs }) => needs === 0).map(({ name }) => name) : [],
    rows: rankBoard(
      members.map((member) => playerRow(member, sessions)),
      (row) => -row.total,
    ),
  };
}
