import { GAMES, playOf, pointsOnCard } from './games.js';
import { rankBoard } from './ranking.js';
import { withIds } from './sides.js';

const EMPTY_RESULT = { holes: [], bets: [], nextHoleWorth: null, waitingFor: null, openHoles: [], disputedHoles: [] };
const EMPTY_ROW = { status: 'playing', toPar: null, netToPar: null, points: null };

const byPlayer = (players, valueOf) => Object.fromEntries(players.map((player) => [player.id, valueOf(player)]));

/** A field goes by score to par, and any other game by the highest score. */
export const rankRows = (game, rows) => (GAMES[game].field ? rankBoard(rows) : rankBoard(rows, (row) => -row.score));

/**
 * Plays one game among `players`, whose lines have that game's strokes. Answers its `result`, in the shape that every
 * game shares, and the fields that a Card has `onCard` when this is its main game.
 */
export function playGame(setup, players, order) {
  const game = GAMES[setup.game];
  const { onCard, rows, ...told } = game.result({
    game,
    options: setup.options,
    order,
    players,
    sides: setup.sides.map((ids) => withIds(ids, players)),
    hasSides: setup.play !== null,
    points: pointsOnCard(setup.game),
    ballsCounted: (side) => playOf(setup).ballsCounted(side.length, setup.options),
  });
  const result = { ...setup, ...EMPTY_RESULT, balances: byPlayer(players, () => 0), ...told };
  const { waitingFor, openHoles, disputedHoles } = result;
  const provisional = openHoles.length + disputedHoles.length > 0;
  const wholeRows = rows.map((row) => ({ ...EMPTY_ROW, ...row }));
  const strokes = byPlayer(players, (player) => player.playingHandicap);
  return {
    result: { ...result, strokes, rows: rankRows(setup.game, wholeRows), provisional },
    onCard: { ...onCard, waitingFor, openHoles, disputedHoles, provisional },
  };
}

/** Who won a hole can be told, but a net total or points would give a handicap away, and so would a place on them. */
function rowsShown({ game, play, rows }, isShown) {
  const isKnown = (row) => row.playerIds.some(isShown);
  if (!GAMES[game].field || rows.every(isKnown)) return rows;
  if (GAMES[game].grossAndNet && !play) return rows.map((row) => (isKnown(row) ? row : { ...row, netToPar: null }));
  return rows.filter(isKnown).map((row) => ({ ...row, position: null }));
}

/** A result for someone who is not given the handicaps of `hiddenIds`. Only those playing see who owes what. */
export function resultShown(result, { hiddenIds, isPlaying }) {
  const isShown = (id) => !hiddenIds.includes(id);
  return {
    ...result,
    strokes: Object.fromEntries(Object.entries(result.strokes).filter(([id]) => isShown(id))),
    rows: rowsShown(result, isShown),
    balances: isPlaying ? result.balances : {},
  };
}
