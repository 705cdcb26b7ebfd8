import { BrokenRule } from '../common/brokenRule.js';
import { holesPlayed, layoutsFor } from '../courses/tees.js';
import { defaultAllowance, GAMES, GAMES_BY_MODE } from '../games/games.js';
import { gameProblem, gamesOf } from '../games/setup.js';
import { SIDES } from '../games/sides.js';
import { buildCard } from './card.js';

export const PLAYERS_ON_A_CARD = 4;
export const PLACES_IN = { side: 2, card: PLAYERS_ON_A_CARD };
export const MAX_CARDS = 12;

/** One player's line, from a player with an `id`, a `name` and a copy of their `tee`. */
export function newLine(player) {
  return {
    id: player.id,
    userId: player.userId ?? null,
    guestName: player.userId ? null : (player.guestName ?? null),
    entryId: player.entryId ?? null,
    name: player.name ?? player.guestName,
    tee: player.tee,
    index: player.index ?? null,
    declaredIndex: player.declaredIndex ?? null,
    side: player.side ?? null,
    card: player.card ?? 1,
    joinHole: player.joinHole ?? null,
    retired: false,
    finished: false,
    submitted: false,
    shown: player.shown === undefined ? true : player.shown,
    sealed: false,
    blockedIds: [],
  };
}

/** Makes a Round from the body of `POST /rounds`, once its ids, start time and copies of each tee are filled in. */
export function newRound(request, ownerId) {
  const { id, courseId, courseName, teeSetId, mode, startedAt, layout = 'all' } = request;
  const game = request.game ?? GAMES_BY_MODE[mode][0];
  const lines = request.players.map((player) => newLine({ ...player, joinHole: null }));
  const round = {
    id,
    ownerId,
    courseId,
    courseName,
    teeSetId,
    mode,
    game,
    allowance: request.allowance,
    allowanceFollows: request.allowance == null,
    startedAt,
    layout,
    startHole: request.startHole ?? (layout === 'back' ? 10 : 1),
    visibility: request.visibility ?? 'circle',
    tournamentId: mode === 'tournament' ? request.tournamentId : null,
    organiserId: request.organiserId ?? null,
    eventFinished: false,
    disqualifiedIds: [],
    authors: {},
    players: mode === 'fourball' ? withSides(lines) : lines.map((line) => ({ ...line, side: null })),
    writes: [],
  };
  return checkedSetup(withAllowance(round));
}

export const chosenAllowance = (round) => (round.allowanceFollows ? null : round.allowance);

/**
 * An allowance that nobody chose is the usual one for those who start. A late joiner is not counted, since that would
 * change holes already played, and nor is anyone who left without a score.
 */
export function withAllowance(round) {
  if (!round.allowanceFollows) return round;
  const hasPlayed = (line) => round.writes.some((write) => write.playerId === line.id);
  const starters = round.players.filter((line) => line.joinHole === null && (!line.retired || hasPlayed(line)));
  const allowance = defaultAllowance(round.mode, round.game, starters.length, round);
  return allowance === round.allowance ? round : { ...round, allowance };
}

/** Gives a side to each line that has none, filling side A first. */
export function withSides(lines) {
  const sided = [...lines];
  const sizeOfA = () => sided.filter((line) => line.side === 'A').length;
  lines.forEach((line, i) => {
    sided[i] = { ...line, side: line.side ?? (sizeOfA() < lines.length / 2 ? 'A' : 'B') };
  });
  return sided;
}

export function checkedSetup(round) {
  const problem = playersProblem(round) ?? gamesOf(round).map(gameProblem).find(Boolean) ?? holesProblem(round);
  if (problem) throw new BrokenRule('invalid', problem);
  if (needsStrokeIndexes(round)) {
    throw new BrokenRule('invalid', 'Add the stroke indexes to play a net game from this tee.', 'no_stroke_indexes');
  }
  return round;
}

const needsStrokeIndexes = (round) =>
  !GAMES[round.game].worksWithoutStrokeIndexes &&
  buildCard({ ...round, writes: [] }).players.some((player) => player.tee.holes[0].received === null);

export const hasRepeats = (values) => new Set(values).size < values.length;

function playersProblem({ mode, game, players }) {
  const playing = players.filter((player) => !player.retired);
  const countBy = (field, value) => playing.filter((player) => player[field] === value).length;

  if (!GAMES_BY_MODE[mode].includes(game)) return `A ${mode} round is played as ${GAMES_BY_MODE[mode].join(' or ')}.`;
  if (players.length === 0) return 'Add at least one player.';
  if (players.length > PLAYERS_ON_A_CARD * MAX_CARDS)
    return `A round takes up to ${PLAYERS_ON_A_CARD * MAX_CARDS} players.`;
  if (['id', 'userId', 'entryId'].some((field) => hasRepeats(players.map((line) => line[field]).filter(Boolean)))) {
    return 'A player can be in a round only once.';
  }
  if (mode !== 'group' && players.some((player) => player.card !== 1)) return 'Only a group round has several cards.';
  if (playing.some((player) => countBy('card', player.card) > PLAYERS_ON_A_CARD))
    return 'A card takes up to 4 players.';
  if (mode !== 'fourball') return null;
  if (players.some((player) => player.side === null)) return 'Put each player on side A or B.';
  return SIDES.some((side) => countBy('side', side) > PLACES_IN.side) ? 'A side takes up to 2 players.' : null;
}

function holesProblem({ players, layout, startHole }) {
  const holeCount = players[0].tee.holes.length;
  if (players.some((player) => player.tee.holes.length !== holeCount))
    return 'Every tee needs the same number of holes.';
  if (!layoutsFor(holeCount).includes(layout)) return `That choice of holes does not fit a course of ${holeCount}.`;
  const numbers = holesPlayed(players[0].tee, layout).map((hole) => hole.number);
  const stray = [startHole, ...players.map((player) => player.joinHole ?? startHole)].find((n) => !numbers.includes(n));
  return stray === undefined ? null : `Hole ${stray} is not part of this round.`;
}
