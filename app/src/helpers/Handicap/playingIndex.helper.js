import { formatHandicap } from '@golf-community/rules/common/format';

/** What an account plays off. One that an earlier release left on this phone has just the app's index. */
export const playingIndexOf = (golfer) => golfer?.playingIndex ?? golfer?.handicapIndex ?? null;

export const isTypedOver = ({ index, declaredIndex }) => index != null && declaredIndex != null;

export function handicapOfPlayer(player) {
  const [own, typed] = [player.index, player.declaredIndex].map((index) => formatHandicap(index));
  if (isTypedOver(player)) return `Typed ${typed}, index ${own}`;
  if (player.declaredIndex != null) return `Index ${typed}`;
  return player.index == null ? 'No handicap' : `Index ${own}`;
}

/** A guest's typed handicap goes on to their next round. An account's does only for want of an index. */
export const carriedHandicap = ({ userId, index, declaredIndex }) =>
  userId ? { index, lastTyped: index === null ? declaredIndex : null } : { index, declaredIndex };

/** A player with the handicap `lastTyped` for them, unless they have an index or one has been typed since. */
export const withLastTyped = ({ lastTyped = null, ...player }) =>
  player.declaredIndex === undefined ? { ...player, declaredIndex: player.index == null ? lastTyped : null } : player;
