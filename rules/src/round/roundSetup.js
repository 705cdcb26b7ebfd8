import { BrokenRule } from '../common/brokenRule.js';
import { holesPlayed, layoutsFor } from '../courses/tees.js';
import { defaultAllowance, GAMES, GAMES_BY_MODE, PLAY_FOR_SIDES, usualPlay } from '../games/games.js';
import { gameProblem, mainGame, sideCountProblem } from '../games/setup.js';
import { largestOf, MOST_ON_A_SIDE, SIDE_LETTERS, SIDES, sidesAmong } from '../games/sides.js';
import { agreedTerms, withSideGame } from '../games/terms.js';
import { linesByGame } from './card.js';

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
    team: player.team ?? null,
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
    nineCounts: null,
    shown: player.shown === undefined ? true : player.shown,
    sealed: false,
    blockedIds: [],
    formerIds: [],
  };
}

/** Makes a Round from the body of `POST /rounds`, once its ids, start time and copies of each tee are filled in. */
export function newRound(request, ownerId) {
  const { id, courseId, courseName, teeSetId, mode, startedAt, layout = 'all' } = request;
  const game = request.game ?? GAMES_BY_MODE[mode][0];
  const lines = request.players.map((player) => newLine({ ...player, joinHole: null }));
  const play = playIn({ ...request, game }, lines);
  const round = {
    id,
    ownerId,
    courseId,
    courseName,
    teeSetId,
    mode,
    game,
    play,
    allowance: request.allowance,
    allowanceFollows: request.allowance == null,
    startedAt,
    layout,
    startHole: request.startHole ?? (layout === 'back' ? 10 : 1),
    visibility: request.visibility ?? 'circle',
    tournamentId: mode === 'tournament' ? request.tournamentId : null,
    organiserId: request.organiserId ?? null,
    secondOrganiserId: request.secondOrganiserId ?? null,
    eventFinished: false,
    disqualifiedIds: [],
    markers: [],
    authors: {},
    players: onSides(lines, { mode, game, play }),
    currency: request.currency ?? null,
    sideGames: [],
    payments: [],
    writes: [],
    calls: [],
  };
  return checkedSetup(withGames(round, request));
}

/** A group whose players all have sides plays as sides, unless its `play` is null or its game is for golfers alone. */
function playIn({ mode, game, play }, lines) {
  const isInSides = play === undefined && mode === 'group' && !GAMES[game].alone && lines.every((line) => line.side);
  return play ?? (isInSides ? PLAY_FOR_SIDES : usualPlay(mode, game));
}

/** Sides that are not given are two halves, or else the cards. Golfers alone keep theirs for side games. */
function onSides(lines, { mode, game, play }) {
  if (usualPlay(mode, game)) return withSides(lines);
  if (play) return lines.map((line) => ({ ...line, side: line.side ?? SIDE_LETTERS[line.card - 1] }));
  return lines.every((line) => line.side) ? lines : lines.map((line) => ({ ...line, side: null }));
}

function withGames(round, request) {
  const { sideGames = [] } = request;
  const ids = [round.id, ...sideGames.map(({ id }) => id)].filter(Boolean);
  const main = { ...mainGame(round), options: request.options, stake: request.stake };
  const problem = playersProblem(round) ?? gameProblem(main) ?? (hasRepeats(ids) && 'Give each game its own id.');
  if (problem) throw new BrokenRule('invalid', problem);
  const { options, stake } = agreedTerms(main, round.currency);
  const add = (agreed, terms, at) => withSideGame(agreed, { id: String(at), ...terms });
  return sideGames.reduce(add, withAllowance({ ...round, options, stake }));
}

const mostOnSide = (mode) => (mode === 'fourball' ? PLACES_IN.side : MOST_ON_A_SIDE);

export const chosenAllowance = (round) => (round.allowanceFollows ? null : round.allowance);

/**
 * An allowance that nobody chose is the usual one for those who start. A late joiner is not counted, since that would
 * change holes already played, and nor is anyone who left without a score.
 */
export function withAllowance(round) {
  if (!round.allowanceFollows) return round;
  const hasPlayed = (line) => round.writes.some((write) => write.playerId === line.id);
  const starters = round.players.filter((line) => line.joinHole === null && (!line.retired || hasPlayed(line)));
  const sideSize = Math.min(largestOf(sidesAmong(starters)), mostOnSide(round.mode));
  const allowance = defaultAllowance(round.mode, round.game, starters.length, { ...round, sideSize });
  return allowance === round.allowance ? round : { ...round, allowance };
}

/** Gives a side to each line that has none, filling side A first. */
function withSides(lines) {
  const sided = [...lines];
  const sizeOfA = () => sided.filter((line) => line.side === 'A').length;
  lines.forEach((line, i) => {
    sided[i] = { ...line, side: line.side ?? (sizeOfA() < lines.length / 2 ? 'A' : 'B') };
  });
  return sided;
}

export function checkedSetup(round) {
  const problem = playersProblem(round) ?? sideCountProblem(mainGame(round)) ?? holesProblem(round);
  if (problem) throw new BrokenRule('invalid', problem);
  if (needsStrokeIndexes(round)) {
    throw new BrokenRule('invalid', 'Add the stroke indexes to play a net game from this tee.', 'no_stroke_indexes');
  }
  return round;
}

const needsStrokeIndexes = (round) =>
  linesByGame({ ...round, writes: [] }).some(
    ({ setup, players }) =>
      !GAMES[setup.game].worksWithoutStrokeIndexes && players.some((player) => player.tee.holes[0].received === null),
  );

export const hasRepeats = (values) => new Set(values).size < values.length;

function playersProblem({ mode, game, play, players }) {
  const playing = players.filter((player) => !player.retired);
  const countBy = (field, value) => playing.filter((player) => player[field] === value).length;

  if (!GAMES_BY_MODE[mode].includes(game)) {
    return `${GAMES[game].name} is the main game only in a ${GAMES[game].modes.join(' or ')} round.`;
  }
  if (players.length === 0) return 'Add at least one player.';
  if (players.length > PLAYERS_ON_A_CARD * MAX_CARDS)
    return `A round takes up to ${PLAYERS_ON_A_CARD * MAX_CARDS} players.`;
  if (['id', 'userId', 'entryId'].some((field) => hasRepeats(players.map((line) => line[field]).filter(Boolean)))) {
    return 'A player can be in a round only once.';
  }
  if (mode !== 'group' && players.some((player) => player.card !== 1)) return 'Only a group round has several cards.';
  if (playing.some((player) => countBy('card', player.card) > PLAYERS_ON_A_CARD))
    return 'A card takes up to 4 players.';
  if (!play) return null;
  if (mode === 'individual') return 'Sides play in a four-ball or a group round.';
  if (mode === 'fourball' && players.some(({ side }) => !SIDES.includes(side)))
    return 'Put each player on side A or B.';
  if (players.some(({ side }) => side === null)) return 'Put each player on a side.';
  return largestOf(sidesAmong(playing)) > mostOnSide(mode) ? `A side takes up to ${mostOnSide(mode)} players.` : null;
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
