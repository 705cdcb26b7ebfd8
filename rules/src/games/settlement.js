import { fromCoins, toCoins } from '../booking/money.js';
import { sum } from '../common/arithmetic.js';

// Trying every subset doubles in cost with each player.
const MOST_TO_SEARCH = 16;

/** Splits balances that add to 0 into as many groups as can each be settled among themselves. */
function mostGroups(owed) {
  if (owed.length > MOST_TO_SEARCH) return [owed];
  const totals = new Float64Array(2 ** owed.length);
  const groupsIn = new Uint8Array(totals.length);
  const takenLast = new Uint16Array(totals.length);
  const memberAt = (bit) => owed[31 - Math.clz32(bit)];

  for (let subset = 1; subset < totals.length; subset++) {
    let last = subset & -subset;
    for (let rest = subset; rest > 0; rest &= rest - 1) {
      if (groupsIn[subset ^ (rest & -rest)] > groupsIn[subset ^ last]) last = rest & -rest;
    }
    totals[subset] = totals[subset ^ last] + memberAt(last).amount;
    groupsIn[subset] = groupsIn[subset ^ last] + Number(totals[subset] === 0);
    takenLast[subset] = last;
  }

  const groups = [];
  for (let subset = totals.length - 1; subset > 0; subset ^= takenLast[subset]) {
    if (totals[subset] === 0) groups.push([]);
    groups.at(-1).push(memberAt(takenLast[subset]));
  }
  return groups;
}

/** Two who are equal and opposite always do best to settle with each other, which leaves fewer to search. */
function groupsAmong(owed) {
  const [pairs, rest] = [[], []];
  for (const balance of owed) {
    const opposite = rest.findIndex(({ amount }) => amount === -balance.amount);
    if (opposite < 0) rest.push(balance);
    else pairs.push([...rest.splice(opposite, 1), balance]);
  }
  return [...pairs, ...mostGroups(rest)];
}

/** The largest debtor pays the largest creditor until none is left. */
function paymentsWithin(group) {
  const furthest = (sign) => group.reduce((a, b) => (sign * b.amount > sign * a.amount ? b : a));
  const [debtor, creditor] = [furthest(-1), furthest(1)];
  const amount = Math.min(-debtor.amount, creditor.amount);
  if (amount <= 0) return [];
  const change = (balance) => (balance === debtor ? amount : balance === creditor ? -amount : 0);
  const after = group.map((balance) => ({ ...balance, amount: balance.amount + change(balance) }));
  return [{ fromId: debtor.id, toId: creditor.id, amount }, ...paymentsWithin(after)];
}

/** The fewest payments that clear balances `{ id, amount }`, which are in card order and add to 0. */
export function fewestPayments(balances) {
  const owed = balances.filter(({ amount }) => amount !== 0);
  return groupsAmong(owed).flatMap((group) => paymentsWithin(owed.filter((balance) => group.includes(balance))));
}

/** Each player's `balances` over all of a Card's games, and the `settlement` of what is left after the payments made. */
export function settleUp(playerIds, results, { payments, currency }) {
  const inCoins = (amounts) => sum(amounts.map((amount) => toCoins(amount, currency)));
  const won = (id) => inCoins(results.map((result) => result.balances[id] ?? 0));
  const made = payments.filter(({ fromId, toId }) => playerIds.includes(fromId) && playerIds.includes(toId));
  const paid = (id) =>
    inCoins(made.map(({ fromId, toId, amount }) => (fromId === id ? amount : toId === id ? -amount : 0)));
  const due = fewestPayments(playerIds.map((id) => ({ id, amount: won(id) + paid(id) })));
  return {
    balances: Object.fromEntries(playerIds.map((id) => [id, fromCoins(won(id), currency)])),
    settlement: due.map((payment) => ({ ...payment, amount: fromCoins(payment.amount, currency) })),
  };
}
