import { sum } from '../common/arithmetic.js';
import { rankBoard } from '../games/ranking.js';
import { SIDES } from '../games/sides.js';
import { isClosed } from './roundResults.js';
import { teamCalled } from './series.js';

/** A session's matches between the cup's two teams, each with the first team as side A. */
function matchesIn(round, teams, members) {
  const rosterTeam = (side) => members.find(({ id }) => side.memberIds.includes(id))?.team;
  const teamOf = (side) => teams.indexOf(teamCalled(teams, side.team) ?? teamCalled(teams, rosterTeam(side)));
  const turned = ({ sides: [a, b], leader, ...match }) => ({
    ...match,
    sides: [b, a],
    leader: leader && SIDES.find((side) => side !== leader),
  });
  return round.matches.flatMap((match) => {
    const [a, b] = match.sides.map(teamOf);
    const wasNeverPlayed = isClosed(round) && match.status === 'waiting';
    if (a + b !== 1 || wasNeverPlayed) return [];
    return a === 0 ? match : turned(match);
  });
}

function playerRow(member, sessions) {
  const pointsBySession = sessions.map(({ matches }) =>
    matches
      .filter(({ status }) => status === 'finished')
      .flatMap(({ sides }) => sides.filter((side) => side.memberIds.includes(member.id)).map((side) => side.points)),
  );
  const results = pointsBySession.flat();
  const [won, halved, lost] = [1, 0.5, 0].map((points) => results.filter((each) => each === points).length);
  const rounds = pointsBySession.map((points, at) =>
    points.length > 0 ? { figure: sessions[at].weight * sum(points), counted: true } : null,
  );
  return {
    memberId: member.id,
    name: member.name,
    team: member.team,
    status: 'playing',
    thru: results.length,
    total: results.length > 0 ? sum(rounds.map((cell) => cell?.figure ?? 0)) : null,
    record: { won, halved, lost },
    rounds,
  };
}

/**
 * More sessions may yet be added, so a cup is won early only where its `plannedPoints` are given. A session with no
 * pairings counts as the most matches that the teams could make.
 */
export function cupStandings({ options: { teams, holder, plannedPoints }, finished, members }, rounds) {
  const sessions = rounds.map((round) => ({ ...round, matches: matchesIn(round, teams, members) }));
  const weighted = (figureOf) => sum(sessions.map(({ weight, matches }) => weight * sum(matches.map(figureOf))));
  const sizes = SIDES.map((_, at) => members.filter(({ team }) => team && team === teams[at]?.name).length);
  const unpaired = sessions.filter((session) => session.matches.length === 0 && !isClosed(session));
  const expected = sum(
    unpaired.map(({ weight, summary }) => weight * Math.floor(Math.min(...sizes) / summary.teamSize)),
  );
  const decided = weighted(({ status }) => Number(status === 'finished'));
  const planned = finished ? decided : Math.max(plannedPoints ?? 0, weighted(() => 1) + expected);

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
