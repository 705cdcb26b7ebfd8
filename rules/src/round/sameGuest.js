import { BrokenRule } from '../common/brokenRule.js';
import { holesPlayed, playingOrder } from '../courses/tees.js';
import { indexPlayedOff } from '../handicap/handicap.js';
import { hasRepeats } from './roundSetup.js';

// Two phones with no signal can each add the same guest. Once merged, the line that stays answers to both ids.

/** Any part of a round or an action, with one id put for another wherever it stands. */
function renamed(value, from, to) {
  if (value === null || typeof value !== 'object') return value === from ? to : value;
  if (Array.isArray(value)) return value.map((item) => renamed(item, from, to));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, renamed(item, from, to)]));
}

/** An action from a phone that has not heard of a merge, as it would be sent by one that has. */
export function underCurrentIds({ players }, action) {
  const follow = (given, { id, formerIds }) => (formerIds ?? []).reduce((each, from) => renamed(each, from, id), given);
  return players.reduce(follow, action);
}

/** A write with no `replaces` stands for its author's earlier ones, which must not come to mean the other line's. */
function withReplacesNamed(writes, playerIds) {
  const earlier = new Map();
  return writes.map((write) => {
    if (!playerIds.includes(write.playerId)) return write;
    const key = `${write.playerId} ${write.number} ${write.authorId}`;
    const ownIds = earlier.get(key) ?? [];
    earlier.set(key, [...(write.replaces ? ownIds : []), write.writeId]);
    return { ...write, replaces: write.replaces ?? ownIds };
  });
}

/** The Round with a pair of its lines as one: the first to have joined. Where their strokes differ, the hole is a clash. */
export function withLinesMerged(round, pair) {
  const order = playingOrder(holesPlayed(pair[0].tee, round.layout), round.startHole);
  const [first, second] = pair;
  const [kept, gone] = order.indexOf(second.joinHole) < order.indexOf(first.joinHole) ? [second, first] : pair;
  const moved = (part) => renamed(part, gone.id, kept.id);
  const writes = moved(withReplacesNamed(round.writes, [kept.id, gone.id]));
  if (hasRepeats(writes.filter(({ playerId }) => playerId === kept.id).map(({ writeId }) => writeId))) {
    throw new BrokenRule('invalid', 'Those lines have scores with the same writeId, so merging them would lose one.');
  }
  const line = {
    ...kept,
    ...(indexPlayedOff(kept) === null && { index: gone.index, declaredIndex: gone.declaredIndex }),
    shown: kept.shown && gone.shown,
    retired: kept.retired && gone.retired,
    formerIds: [...(kept.formerIds ?? []), gone.id, ...(gone.formerIds ?? [])],
  };
  const withoutGone = (sides) => sides.map((ids) => ids.filter((id) => id !== gone.id)).filter((ids) => ids.length > 0);
  const sidesOf = ({ sides }) => (sides.flat().includes(kept.id) ? withoutGone(sides) : moved(sides));
  return {
    ...round,
    players: round.players.filter((player) => player !== gone).map((player) => (player === kept ? line : player)),
    writes,
    calls: moved(round.calls),
    sideGames: round.sideGames.map((setup) => ({ ...setup, sides: sidesOf(setup) })),
    payments: moved(round.payments).filter(({ fromId, toId }) => fromId !== toId),
  };
}
