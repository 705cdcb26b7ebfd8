import { sum } from '../common/arithmetic.js';
import { GAMES } from '../games/games.js';
import { placeOf, rankBoard } from '../games/ranking.js';
import { placeByCountback } from '../tournaments/countback.js';
import { evened, isClosed } from './roundResults.js';

const STABLEFORD_PAR = 2;

/** The points of each of `level` players who share a place. */
export function placePoints({ table, ties }, place, level) {
  const shared = ties === 'higher' ? 1 : level;
  return sum(table.slice(place - 1, place - 1 + shared)) / shared;
}

/** Quota's points are gross, so there a whole card that meets its target counts as playing to handicap. */
function cardPoints({ status, score, position }, { format, holeCount }) {
  if (GAMES[format].field.score) return position ? Math.max(0, STABLEFORD_PAR * holeCount - score.toPar) : 0;
  return status === 'playing' ? (score?.points ?? 0) : 0;
}

function pointsFor(result, round, options) {
  if (options.award === 'points') return cardPoints(result, round.summary);
  return result.position ? placePoints(options, placeOf(result.position), result.level) : 0;
}

function meritRow(member, rounds, options) {
  const cells = rounds.map((round) => {
    const result = isClosed(round) && round.results.get(member.id);
    if (!result || result.thru === 0) return null;
    return { figure: round.weight * pointsFor(result, round, options), position: result.position, counted: false };
  });
  const played = cells.filter(Boolean);
  const counted = [...played].sort((a, b) => b.figure - a.figure).slice(0, options.best ?? undefined);
  for (const cell of counted) cell.counted = true;
  return {
    memberId: member.id,
    name: member.name,
    status: 'playing',
    thru: played.length,
    total: played.length > 0 ? evened(sum(counted.map((cell) => cell.figure))) : null,
    rounds: cells,
  };
}

/** Of those level at the top, whoever has most wins, then most seconds, and so on. */
function titleAmong(rows) {
  const leaders = rows.filter((row) => row.position && placeOf(row.position) === 1);
  const placesOf = (row) => row.rounds.flatMap((cell) => (cell?.position ? placeOf(cell.position) : []));
  const places = [...new Set(leaders.flatMap(placesOf))].sort((a, b) => a - b);
  const tallied = leaders.map((row) => {
    const own = placesOf(row);
    return { ...row, toPar: 0, countback: places.map((place) => 0 - own.filter((each) => each === place).length) };
  });
  return placeByCountback(tallied, places).filter(({ prize }) => prize.place === 1);
}

export function meritStandings({ options, finished, members }, rounds) {
  const rows = rankBoard(
    members.map((member) => meritRow(member, rounds, options)),
    (row) => -row.total,
  );
  return { unit: 'points', rows, winners: finished ? titleAmong(rows).map(({ name }) => name) : [] };
}
