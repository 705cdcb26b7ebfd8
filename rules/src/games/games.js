export const GAMES_BY_MODE = {
  individual: ['stroke', 'stableford'],
  fourball: ['match', 'stroke', 'stableford'],
  group: ['stroke', 'stableford', 'skins'],
  tournament: ['stroke', 'stableford'],
};

export const SIDES = ['A', 'B'];

export const isOffLowest = (game) => game === 'match' || game === 'skins';

export function defaultAllowance(mode, game, playerCount) {
  if (game === 'match') return playerCount > 2 ? 90 : 100;
  if (game === 'skins') return 100;
  return mode === 'fourball' ? 85 : 95;
}

/**
 * Plays out a match from the winner of each decided hole: `A`, `B` or null for a half. Holes after the match is won
 * change nothing.
 */
export function matchFrom(holeWinners, holeCount) {
  let lead = 0;
  let thru = 0;
  for (const winner of holeWinners) {
    if (Math.abs(lead) > holeCount - thru) break;
    lead += { A: 1, B: -1 }[winner] ?? 0;
    thru += 1;
  }
  const up = Math.abs(lead);
  return { leader: up === 0 ? null : SIDES[lead > 0 ? 0 : 1], up, thru, result: matchResult(up, holeCount - thru) };
}

function matchResult(up, holesLeft) {
  if (holesLeft > 0) return up > holesLeft ? `${up}&${holesLeft}` : null;
  return up === 0 ? 'Halved' : `${up} up`;
}

/** A match that its players end early stands as it is. */
export const endedMatch = (match) => ({
  ...match,
  result: match.result ?? (match.thru > 0 ? matchResult(match.up, 0) : null),
});

export const isDormie = ({ up, thru }, holeCount) => up > 0 && up === holeCount - thru;

export function matchStanding(match, holeCount) {
  if (match.result) return match.result;
  if (match.up === 0) return 'All square';
  return isDormie(match, holeCount) ? `${match.up} up, dormie` : `${match.up} up`;
}

/** Counts skins from the sole winner of each hole in order, with null for a tie, which carries over. */
export function skinsFrom(holeWinners) {
  const won = {};
  let nextHoleWorth = 1;
  const worth = holeWinners.map((winner) => {
    const atStake = nextHoleWorth;
    if (winner !== null) won[winner] = (won[winner] ?? 0) + atStake;
    nextHoleWorth = winner === null ? atStake + 1 : 1;
    return atStake;
  });
  return { won, worth, nextHoleWorth };
}
