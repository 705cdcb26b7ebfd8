import { BrokenRule } from '../common/brokenRule.js';
import { holdTo, LIMITS } from '../common/limits.js';
import { callerOf, callProblem, settleCalls, topicOf, wholeCall } from '../games/calls.js';
import { gamesOf, mainGame } from '../games/setup.js';
import { withIds } from '../games/sides.js';
import { amountProblem } from '../games/stakes.js';
import { agreedTerms, withSideGame } from '../games/terms.js';
import { refuseWhenFull } from './fullLog.js';
import { isOutOfReach, mayScoreFor } from './roundRights.js';
import { checkedSetup } from './roundSetup.js';
import { sinceEmptied } from './scoreLog.js';
import { playedHole, scoredPlayer, underLocks } from './scoreWrites.js';

/** A game is changed by someone who marks for one of its players, and never behind the back of another. */
function checkMayChange(round, { sides, acrossField }, userId) {
  if (acrossField) throw new BrokenRule('not_allowed', "The organiser sets a tournament's side games.");
  const players = withIds(sides.flat(), round.players);
  if (players.length > 0 && !players.some((player) => mayScoreFor(round, player, userId))) {
    throw new BrokenRule('not_allowed', 'You can change only the games of your own card.');
  }
  if (players.some((player) => isOutOfReach(player, userId))) {
    throw new BrokenRule('not_allowed', 'That game has a player whose line you can no longer change.');
  }
}

/** One game's currency is every game's, so it cannot change under another's stake, or under a payment made in it. */
function withCurrency(round, gameId, currency) {
  const isFixed = round.payments.length > 0 || gamesOf(round).some(({ id, stake }) => stake && id !== gameId);
  if (currency !== round.currency && isFixed) {
    const fixed = round.currency ?? 'points';
    throw new BrokenRule(
      'conflict',
      `This round’s stakes are in ${fixed}. Set this one in ${fixed} too.`,
      'other_currency',
    );
  }
  return { ...round, currency };
}

function withMainTerms(round, terms) {
  if (round.tournamentId) throw new BrokenRule('not_allowed', "The organiser sets a tournament's game.");
  const main = mainGame(round);
  if (['game', 'play', 'allowance'].some((field) => (terms[field] ?? main[field]) !== main[field])) {
    throw new BrokenRule('invalid', 'Only the options and the stake of the main game can change.');
  }
  const { options, stake } = agreedTerms(
    {
      ...main,
      options: { ...main.options, ...terms.options },
      stake: terms.stake,
    },
    round.currency,
  );
  return { ...round, options, stake };
}

/** A call meets the locks of the line that it would take something from, or else of the line that it names. */
function callWrite(round, action, authorId, mayCallFor) {
  const { gameId, number, writeId } = action;
  const setup = gamesOf(round).find(({ id }) => id === gameId);
  const problem = setup ? callProblem(setup, action.call) : 'That game is not part of this round.';
  if (problem) throw new BrokenRule('invalid', problem);
  const call = wholeCall(setup, action.call);
  const lineNamedBy = (made) => scoredPlayer(round, { playerId: callerOf(made) });
  playedHole(round, lineNamedBy(call), number);
  if (!mayCallFor(round, lineNamedBy(call), authorId)) {
    throw new BrokenRule('not_allowed', 'You can make calls only for your own card.');
  }

  const isOnTopic = (write) =>
    write.gameId === gameId && write.number === number && topicOf(write.call) === topicOf(call);
  const earlier = sinceEmptied(round.calls.filter(isOnTopic));
  const player = lineNamedBy(settleCalls(setup, earlier)[0]?.call ?? call);
  const entered = {
    writeId,
    gameId,
    number,
    call,
    cleared: Boolean(action.cleared),
    replaces: action.replaces ?? null,
  };
  const write = {
    ...entered,
    authorId,
    ...underLocks(round, player, { earlier, given: action, alters: () => true }, authorId),
  };
  const clashes = (calls) => settleCalls(setup, calls)[0]?.clash;
  refuseWhenFull(LIMITS.callsInARound, round.calls, write, () => clashes(earlier) && !clashes([...earlier, write]));
  return write;
}

function withCall(round, action, authorId, mayCallFor) {
  if (round.calls.some(({ writeId }) => writeId === action.writeId)) return round;
  return { ...round, calls: [...round.calls, callWrite(round, action, authorId, mayCallFor)] };
}

/** For a marker who shared the player's flight before the draw changed, and still speaks for them. */
export const withFormerMarkersCall = (round, action, authorId) => withCall(round, action, authorId, () => true);

function checkMayMark(round, { fromId, toId }, userId) {
  const parties = withIds([fromId, toId], round.players);
  if (parties.length < 2) throw new BrokenRule('invalid', 'A payment is between two players in this round.');
  if (!parties.some((player) => mayScoreFor(round, player, userId))) {
    throw new BrokenRule('not_allowed', 'You can mark only the payments of your own card.');
  }
}

export const GAME_ACTIONS = {
  /** Adds a side game or replaces it. Under the round's own id it changes the main game's options and stake. */
  putGame(round, { gameId, terms: { currency = round.currency, ...terms } }, userId) {
    const priced = withCurrency(round, gameId, currency);
    const changed = gameId === round.id ? withMainTerms(priced, terms) : withSideGame(priced, { ...terms, id: gameId });
    const touched = [...gamesOf(round), ...gamesOf(changed)].filter(({ id }) => id === gameId);
    for (const setup of touched) checkMayChange(round, setup, userId);
    return checkedSetup(changed);
  },

  /** Its calls stay in the log, so that nothing is lost if it is put back. */
  dropGame(round, { gameId }, userId) {
    if (gameId === round.id) throw new BrokenRule('invalid', 'The main game cannot be dropped.');
    const dropped = round.sideGames.find(({ id }) => id === gameId);
    if (!dropped) return round;
    checkMayChange(round, dropped, userId);
    return { ...round, sideGames: round.sideGames.filter((setup) => setup !== dropped) };
  },

  call: (round, action, userId) => withCall(round, action, userId, mayScoreFor),

  /** A payment just like one that its phone had not `seen` is that one, marked by both its payer and its payee. */
  pay(round, { payment: { id, fromId, toId, amount, currency = round.currency, seen } }, userId) {
    const isUnseenTwin = (made) =>
      seen && !seen.includes(made.id) && made.fromId === fromId && made.toId === toId && made.amount === amount;
    if (round.payments.some((made) => made.id === id || isUnseenTwin(made))) return round;
    checkMayMark(round, { fromId, toId }, userId);
    if (currency !== round.currency) {
      const [was, now] = [currency ?? 'points', round.currency ?? 'points'];
      throw new BrokenRule(
        'conflict',
        `That payment was in ${was}, but the stakes are now in ${now}.`,
        'other_currency',
      );
    }
    const problem = amountProblem(amount, round.currency);
    if (problem) throw new BrokenRule('invalid', problem);
    holdTo(LIMITS.payments, round.payments.length + 1);
    return { ...round, payments: [...round.payments, { id, fromId, toId, amount }] };
  },

  unpay(round, { paymentId }, userId) {
    const payment = round.payments.find(({ id }) => id === paymentId);
    if (!payment) return round;
    checkMayMark(round, payment, userId);
    return { ...round, payments: round.payments.filter((made) => made !== payment) };
  },
};
