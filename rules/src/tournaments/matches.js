import { sum } from '../common/arithmetic.js';
import { GAMES } from '../games/games.js';
import { matchStanding } from '../games/matchPlay.js';
import { contestOf } from '../games/results.js';
import { playersOn, SIDES } from '../games/sides.js';
import { isPlaying, teamStatus } from './teams.js';

/** "2½", "½" or "0". */
export const halvesText = (points) => (points % 1 ? `${Math.floor(points) || ''}½` : String(points));

/**
 * A walkover as `{ leader }`, or null. The organiser's word comes first. Otherwise a side that is disqualified loses, and
 * so does one that goes before the match is decided.
 */
function walkoverIn(event, card, sides) {
  const awardedTo = event.walkovers[card.id];
  if (awardedTo === null) return { leader: null, awarded: true };
  const winner = SIDES.find((_, i) => sides[i].some(({ id }) => id === awardedTo));
  if (winner) return { leader: winner, awarded: true };

  const [{ settled }] = card.games[0].bets;
  const stands = (status) => status === 'playing' || (settled && status !== 'disqualified');
  const standing = SIDES.filter((_, i) => stands(teamStatus(event, sides[i])));
  return standing.length === SIDES.length ? null : { leader: standing[0] ?? null, awarded: false };
}

const statusOf = ({ result, thru }) => (result ? 'finished' : thru > 0 ? 'live' : 'waiting');

/** A side's `points` are won, and `projected` counts a match in play as it is. */
export function shareOf({ status, leader }, side) {
  const share = leader ? Number(leader === side) : 0.5;
  return { points: status === 'finished' ? share : 0, projected: status === 'waiting' ? 0 : share };
}

/** How the match on a flight's Card stands. */
export function matchOn(event, card, entryOf) {
  const sides = SIDES.map((side) => playersOn(side, card.players).map((line) => entryOf(line)));
  const [asPlayed] = card.games[0].bets;
  const walkover = walkoverIn(event, card, sides);
  const { leader, up, thru, result } = walkover
    ? { ...asPlayed, leader: walkover.leader, up: 0, result: walkover.leader ? 'Walkover' : 'Halved' }
    : asPlayed;
  const status = statusOf({ result, thru });

  function sideOf(entries, i) {
    const named = entries.some(isPlaying) ? entries.filter((entry) => isPlaying(entry) || entry.started) : entries;
    return {
      team: entries[0].team,
      name: named.map(({ name }) => name).join(' & '),
      entryIds: entries.map(({ id }) => id),
      ...shareOf({ status, leader }, SIDES[i]),
    };
  }
  return {
    flightId: card.id,
    sides: sides.map(sideOf),
    status,
    leader,
    up,
    thru,
    result,
    walkover: Boolean(walkover),
    awarded: walkover?.awarded ?? false,
    provisional: !walkover && card.provisional,
  };
}

/**
 * A match's front and back nines, as in a Nassau. A nine goes with a match that is given up before the nine is decided,
 * and with one that is awarded or lost by disqualification. A nine that is never begun is halved.
 */
export function ninesOf(match, card, entries) {
  const [main] = card.games;
  const nines = GAMES[main.game].nines(contestOf(main, card.players, card.order, main.calls));
  const hasDisqualified = entries.some((entry) => entry.card === card && entry.status === 'disqualified');
  const isOverruled = match.awarded || (match.walkover && hasDisqualified);
  const isGivenUp = match.walkover || match.result === 'by concession';
  const isOver = match.status === 'finished' && card.status !== 'in_progress';
  return nines.map(({ name, numbers, settled, leader, up, thru, result }) => {
    const wasDecided = settled && card.order.indexOf(numbers[0]) + thru <= match.thru;
    const nine =
      isOverruled || (isGivenUp && !wasDecided)
        ? { name, leader: match.leader, up: 0, thru, result: match.result }
        : { name, leader, up, thru, result: result ?? (isOver ? 'Halved' : null) };
    return { ...nine, status: statusOf(nine) };
  });
}

/** What the board shows of a team in match play. `thru` counts its matches that have begun. */
export function matchScore(entries, matches) {
  const isOwn = (side) => entries.some(({ id }) => side.entryIds.includes(id));
  const sides = matches.filter(({ status }) => status !== 'waiting').flatMap((match) => match.sides.filter(isOwn));
  const [points, projected] = ['points', 'projected'].map((field) => sum(sides.map((side) => side[field])));
  return { status: 'playing', thru: sides.length, toPar: null, netToPar: null, gross: null, points, projected };
}

/** "3&2", "2 up, dormie" or "Not started". */
export function matchText(match, holeCount) {
  if (match.status === 'waiting') return 'Not started';
  return match.result === 'by concession' ? 'Conceded' : matchStanding(match, holeCount);
}
