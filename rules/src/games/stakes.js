import { fromCoins, toCoins } from '../booking/money.js';
import { sum } from '../common/arithmetic.js';
import { hasJoined, isAbsent, isPlayedOut, sizeOf, teamOf, withIds } from './sides.js';

// The ways in which a stake is won. Each lists a result's `winnings` as `[playerId, amount]`, adding to exactly 0.
// They are given stakes, and answer amounts, in the currency's smallest coin.

/** Some currencies take tens of thousands to the pound. */
export const MAX_STAKE = 100_000_000;

/** Why an amount cannot be paid in a currency, or in points where that is null. Null if it can. */
export function amountProblem(amount, currency) {
  if (!amount || fromCoins(toCoins(amount, currency), currency) === amount) return null;
  return currency ? `${amount} cannot be paid in ${currency}.` : 'Points are whole. For money, give the currency.';
}

/** Whole shares by weight. Spare units go to the largest remainders, and then to the earliest. */
export function shareOut(amount, weights) {
  const total = sum(weights);
  const shares = weights.map((weight) => Math.floor((amount * weight) / total));
  const remainder = (i) => amount * weights[i] - shares[i] * total;
  const lucky = [...shares.keys()].sort((a, b) => remainder(b) - remainder(a) || a - b).slice(0, amount - sum(shares));
  return shares.map((share, i) => share + Number(lucky.includes(i)));
}

/** Each of the larger side pays or collects the stake, and the smaller side shares the total. */
function sideBet(winners, losers, stake) {
  const total = stake * Math.max(sizeOf(winners), sizeOf(losers));
  function shared(side, sign) {
    const team = teamOf(side);
    return shareOut(total, Array(team.length).fill(1)).map((share, i) => [team[i].id, sign * share]);
  }
  return [...shared(winners, 1), ...shared(losers, -1)];
}

/** Everyone puts the stake in, and each row's players share its weight. With no winner the entries go back. */
function pot(contest, rows, weightOf) {
  const entrants = withIds(
    rows.flatMap((row) => row.playerIds),
    contest.players,
  ).filter((player) => !isAbsent(player));
  const weights = entrants.map(({ id }) => {
    const row = rows.find(({ playerIds }) => playerIds.includes(id));
    return weightOf(row) / withIds(row.playerIds, entrants).length;
  });
  if (sum(weights) === 0) return [];
  const shares = shareOut(contest.stake * entrants.length, weights);
  return entrants.map(({ id }, i) => [id, shares[i] - contest.stake]);
}

export const SIDE_BET = {
  label: 'Stake a bet',
  rule: 'Each loser of a bet pays it, and each winner collects it.',
  winnings: ({ players }, { bets }) =>
    bets
      .filter((bet) => bet.settled && bet.leader)
      .flatMap(({ sides, leader, stake }) => {
        const [a, b] = sides.map((ids) => withIds(ids, players));
        return leader === 'A' ? sideBet(a, b, stake) : sideBet(b, a, stake);
      }),
};

/** Every two sides settle their difference, over the holes played since both had joined. */
export const PER_POINT = {
  label: 'Stake a point',
  rule: 'Everyone pays it for each point that they finish behind an opponent.',
  winnings({ sides, order, stake }, { holes }) {
    const firstHoles = sides.map((side) => holes.filter(({ number }) => !hasJoined(side, number, order)).length);
    function between(i, j) {
      const lead = sum(holes.slice(Math.max(firstHoles[i], firstHoles[j])).map(({ points }) => points[i] - points[j]));
      const isOn = [i, j].every((at) => !sides[at].every(isAbsent));
      return lead > 0 && isOn ? sideBet(sides[i], sides[j], stake * lead) : [];
    }
    return sides.flatMap((_, i) => sides.flatMap((_other, j) => between(i, j)));
  },
};

const POT_ENTRY = 'Entry to the pot';

export const POT_BY_SCORE = {
  label: POT_ENTRY,
  rule: 'Everyone puts it in, and the pot is shared by how many each has won.',
  winnings: (contest, { rows }) => (isPlayedOut(contest) ? pot(contest, rows, (row) => row.score) : []),
};

const PLACE_SHARES = [[100], [70, 30], [50, 30, 20]];

export const POT_BY_PLACE = {
  label: POT_ENTRY,
  rule: 'Everyone puts it in, and it is paid out once the last hole is played.',
  winnings(contest, result) {
    if (!isPlayedOut(contest)) return [];
    const { players, order } = contest;
    const rows = result.rows.filter(({ playerIds }) => hasJoined(withIds(playerIds, players), order[0], order));
    const { paidPlaces, netPot } = contest.options;
    const figureOf = (row) => (row.position === null ? null : netPot ? row.netToPar : row.toPar);
    const figures = rows.map(figureOf).filter((figure) => figure !== null);
    return pot(contest, rows, (row) => {
      if (figureOf(row) === null) return 0;
      const ahead = figures.filter((figure) => figure < figureOf(row)).length;
      const level = figures.filter((figure) => figure === figureOf(row)).length;
      return sum(PLACE_SHARES[paidPlaces - 1].slice(ahead, ahead + level)) / level;
    });
  },
};

export const hasStake = ({ stake }) => Boolean(stake);

export const PAID_PLACES = {
  kind: 'choice',
  label: 'The pot goes to',
  usual: 1,
  choices: PLACE_SHARES.map((shares) => ({
    value: shares.length,
    label: shares.length === 1 ? 'The winner' : `Top ${shares.length} (${shares.join('/')}%)`,
  })),
  when: hasStake,
};

/** Sides are ranked on net in any case. */
export const NET_POT = {
  kind: 'switch',
  label: 'Pay the pot on net scores',
  usual: false,
  when: (setup) => hasStake(setup) && !setup.play,
};
