import { fromCoins, toCoins } from '../booking/money.js';
import { GAMES, playOf, pointsOnCard } from './games.js';
import { stakeOf } from './options.js';
import { rankBoard } from './ranking.js';
import { sizeOf, withIds } from './sides.js';

const EMPTY_RESULT = { holes: [], bets: [], nextHoleWorth: null, waitingFor: null, openHoles: [] };
const EMPTY_ROW = { status: 'playing', toPar: null, netToPar: null, points: null };

const byPlayer = (players, valueOf) => Object.fromEntries(players.map((player) => [player.id, valueOf(player)]));

/** A field goes by score to par, and any other game by the highest score. */
export const rankRows = (game, rows) => (GAMES[game].field ? rankBoard(rows) : rankBoard(rows, (row) => -row.score));

/** All that a game is told: its `players`, whose lines have that game's strokes, and its settled `calls`. */
export function contestOf(setup, players, order, calls = []) {
  const game = GAMES[setup.game];
  const sides = setup.sides.map((ids) => withIds(ids, players));
  const counted = playOf(setup).ballsCounted(Math.max(...sides.map(sizeOf)), setup.options);
  return {
    game,
    options: setup.options,
    stake: setup.stake,
    order,
    players,
    sides,
    hasSides: setup.play !== null,
    points: pointsOnCard(setup.game),
    ballsCounted: game.pairs ? () => 2 : game.everyBall ? sizeOf : () => counted,
    callsOn: (number, kind) =>
      calls.filter((made) => made.number === number && made.call?.[kind]).map(({ call }) => call),
  };
}

function balancesOf(contest, result, currency) {
  const coins = byPlayer(contest.players, () => 0);
  if (!result.stake) return coins;
  const inCoins = (staked) => ({ ...staked, stake: toCoins(staked.stake, currency) });
  const winnings = stakeOf(result).winnings(inCoins(contest), { ...result, bets: result.bets.map(inCoins) });
  for (const [id, amount] of winnings) coins[id] += amount;
  return byPlayer(contest.players, ({ id }) => fromCoins(coins[id], currency));
}

/**
 * Plays one game. Answers its `result`, in the shape that every game shares, and the fields that a Card has `onCard`
 * when this is its main game.
 */
export function playGame(setup, players, order, calls, currency) {
  const contest = contestOf(setup, players, order, calls);
  const { onCard, rows, disputedHoles: scoresDisputed = [], ...told } = contest.game.result(contest);
  const wholeRows = rows.map((row) => Object.assign({}, EMPTY_ROW, row));
  const result = Object.assign({}, setup, EMPTY_RESULT, told, { rows: rankRows(setup.game, wholeRows), calls });

  const callsDisputed = calls.filter(({ clash }) => clash).map(({ number }) => number);
  const disputedHoles = order.filter((number) => scoresDisputed.includes(number) || callsDisputed.includes(number));
  const { waitingFor, openHoles } = result;
  const doubts = { waitingFor, openHoles, disputedHoles, provisional: openHoles.length + disputedHoles.length > 0 };

  const balances = balancesOf(contest, result, currency);
  const strokes = byPlayer(players, (player) => player.playingHandicap);
  return { result: Object.assign(result, doubts, { strokes, balances }), onCard: Object.assign({}, onCard, doubts) };
}

/** Who won a hole can be told, but a net total or points would give a handicap away, and so would a place on them. */
function rowsShown({ game, play, rows }, isShown) {
  const isKnown = (row) => row.playerIds.some(isShown);
  const { field, grossAndNet, cap } = GAMES[game];
  if (!field || rows.every(isKnown)) return rows;
  if (grossAndNet && !cap && !play) return rows.map((row) => (isKnown(row) ? row : { ...row, netToPar: null }));
  return rows.filter(isKnown).map((row) => ({ ...row, position: null }));
}

/** A result for someone who is not given the handicaps and stats of `hiddenIds`. Only those playing see who owes what. */
export function resultShown(result, { hiddenIds, isPlaying }) {
  const isShown = (id) => !hiddenIds.includes(id);
  const showsStats = GAMES[result.game].readsStats && !result.sides.flat().every(isShown);
  return {
    ...result,
    strokes: Object.fromEntries(Object.entries(result.strokes).filter(([id]) => isShown(id))),
    rows: rowsShown(result, isShown),
    ...(showsStats && { rows: [], holes: [], calls: [] }),
    balances: isPlaying ? result.balances : {},
  };
}
