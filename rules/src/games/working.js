import { linesInGame } from '../round/card.js';
import { holeOn, scoreOn } from '../round/cardProgress.js';
import { playOf } from './games.js';
import { contestOf } from './results.js';
import { isBegun, sideScore } from './sides.js';

function ballOn(player, number) {
  const { strokes = null, pickedUp = false, net = null } = scoreOn(player, number) ?? {};
  return { playerId: player.id, strokes, pickedUp, received: holeOn(player, number).received, net };
}

/**
 * How one of a Card's games went, hole by hole, with a cell for each side. It is worked out only when asked for, and
 * is null for a watcher who lacks one of its handicaps.
 */
export function gameWorking(card, result) {
  if (result.sides.flat().some((id) => !(id in result.strokes))) return null;
  const contest = contestOf(result, linesInGame(card, result), card.order, result.calls);
  const { game, sides } = contest;

  return card.order.flatMap((number) => {
    const hole = result.holes.find((decided) => decided.number === number);
    const calls = result.calls.flatMap((made) => (made.number === number && made.call) || []);
    if (!hole && calls.length === 0 && !isBegun(contest, number)) return [];
    const figures = hole && game.figuresOn?.(contest, number);

    const cells = sides.map((side, i) => {
      const score = sideScore(contest, side, number);
      const figure = game.figuresOn ? figures?.[i] : game.points?.isGross ? score?.strokes : score?.net;
      return {
        balls: (playOf(result).oneBall ? side.slice(0, 1) : side).map((player) => ballOn(player, number)),
        figure: figure == null ? null : String(figure),
        points: (game.points ? score?.points : hole?.points?.[i]) ?? null,
        won: hole?.winnerIds.includes(side[0].id) ?? false,
      };
    });
    return { number, calls, cells };
  });
}
