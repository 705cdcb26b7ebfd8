import { BrokenRule } from '../common/brokenRule.js';
import { holdTo, LIMITS } from '../common/limits.js';
import { playOf } from '../games/games.js';
import { playersOn, withIds } from '../games/sides.js';
import { submitProblem } from '../handicap/submission.js';
import { buildCard, cardLines } from './card.js';
import { hasHolesLeft, hasStopped } from './cardProgress.js';
import { GAME_ACTIONS } from './gameActions.js';
import {
  isBlockedFrom,
  isOrganiser,
  isOutOfEvent,
  isOutOfReach,
  lineOf,
  markerOf,
  mayScoreFor,
  onlyMarks,
  takesPart,
} from './roundRights.js';
import { checkedSetup, newLine, PLACES_IN, withAllowance } from './roundSetup.js';
import { underCurrentIds, withLinesMerged } from './sameGuest.js';
import { loggedWrite, scoredPlayer, writesFor } from './scoreWrites.js';

export const ANONYMOUS_NAME = 'Guest';

const NOBODYS = {
  userId: null,
  guestName: ANONYMOUS_NAME,
  name: ANONYMOUS_NAME,
  submitted: false,
  nineCounts: null,
  shown: false,
  sealed: false,
  blockedIds: [],
};

const withLines = (round, isChosen, changes) => ({
  ...round,
  players: round.players.map((player) => (isChosen(player) ? { ...player, ...changes } : player)),
});

function ownLine(round, userId) {
  const line = lineOf(round, userId);
  if (!line) throw new BrokenRule('not_allowed', 'Only a player on the card can do that, for their own line.');
  return line;
}

function refuseInTournament(round) {
  if (round.tournamentId) throw new BrokenRule('not_allowed', "The organiser sets a tournament's players and tees.");
}

const lockedLine = () =>
  new BrokenRule('conflict', 'That line is submitted. Its player must withdraw it first.', 'submitted');

function checkOpen(player, userId) {
  if (player.submitted) throw lockedLine();
  if (isOutOfReach(player, userId))
    throw new BrokenRule('not_allowed', 'Only its own player can change that line now.');
}

/** Moving to a full side swaps with its last player, as no single move could put a two against two right. */
function withPlaceOnSide(round, mover, side, userId) {
  const there = playersOn(side, round.players).filter((player) => player !== mover && !player.retired);
  if (round.mode !== 'fourball' || mover.retired || there.length < PLACES_IN.side) return round;
  checkOpen(there.at(-1), userId);
  return withLines(round, (player) => player === there.at(-1), { side: mover.side });
}

/** A side's one score is logged under any of its players, so it would go with one who changed sides. */
function checkSidesMayChange(round, mover, side = mover.side) {
  if (side === mover.side || !playOf(round).oneBall) return;
  if (buildCard(round).players.some((line) => line.thru > 0 && [side, mover.side].includes(line.side))) {
    throw new BrokenRule('invalid', 'Sides that play one ball cannot change once they have scores.');
  }
}

/** A guest whom this golfer was marking, with no other account on their card to take over. */
function goesWith(round, guest, userId) {
  const hasMarker = round.players.some((line) => line.card === guest.card && line.userId && line.userId !== userId);
  if (hasMarker || hasStopped(guest)) return false;
  const latest = round.writes.findLast((write) => write.playerId === guest.id);
  return latest ? latest.authorId === userId : lineOf(round, userId)?.card === guest.card;
}

/** Nobody waits for a golfer who has gone, or for their guests. In a tournament that is for the organiser to say. */
function withPlayEnded(round, userId) {
  if (round.tournamentId) return round;
  const card = buildCard(round);
  const ended = (line) => (line.retired || hasHolesLeft(card, line) ? { retired: true } : { finished: true });
  const players = round.players.map((player, at) =>
    player.userId === userId || goesWith(round, player, userId) ? { ...player, ...ended(card.players[at]) } : player,
  );
  return { ...round, players };
}

/** Finishing one's own line short of 18 holes is the word to count its nine. Nobody gives that for another. */
function withOwnNineCounted(round, own) {
  const isAnswered = typeof own.nineCounts === 'boolean';
  if (isAnswered || cardLines(round).find(({ id }) => id === own.id).thru === 18) return round;
  return withLines(round, ({ id }) => id === own.id, { nineCounts: true });
}

const ACTIONS = {
  ...GAME_ACTIONS,

  score(round, action, userId) {
    const unseen = action.scores.filter((score) => !loggedWrite(round, score));
    return { ...round, writes: [...round.writes, ...writesFor(round, { ...action, scores: unseen }, userId)] };
  },

  /** Once a line is finished or out of the golfer's reach, a newcomer joins late, so that nobody's strokes move. */
  addPlayer(round, { player }, userId) {
    refuseInTournament(round);
    if (round.players.some((line) => line.id === player.id)) return round;
    const isTooLate = round.players.some((line) => line.finished || isOutOfReach(line, userId));
    const joinHole = player.joinHole ?? (isTooLate ? round.startHole : null);
    const line = newLine({ ...player, joinHole, side: round.play ? player.side : null });
    return checkedSetup({ ...round, players: [...round.players, line] });
  },

  /** A player who leaves mid-round is `retired`, never removed: another phone may still hold their scores. */
  changePlayer(round, { playerId, changes }, userId) {
    refuseInTournament(round);
    const player = scoredPlayer(round, { playerId });
    // A move to another card ends the right to make it, which must not refuse its own retry.
    if (changes.card && Object.entries(changes).every(([field, value]) => player[field] === value)) return round;
    if (!mayScoreFor(round, player, userId)) throw new BrokenRule('not_allowed', 'You can change only your own card.');
    checkOpen(player, userId);
    checkSidesMayChange(round, player, changes.side);
    const guestName = player.userId ? null : (changes.guestName ?? player.guestName);
    const name = guestName ?? player.name;
    const withPlace = withPlaceOnSide(round, player, changes.side, userId);
    const changed = checkedSetup(withLines(withPlace, (line) => line === player, { ...changes, guestName, name }));
    // When the last player leaves, nobody is left to finish the round.
    return changes.retired && changed.players.every(hasStopped) ? ACTIONS.finish(changed, {}, userId) : changed;
  },

  /** It rescores every game, so each line must still be open to the golfer. */
  mergeGuests(round, { playerIds }, userId) {
    refuseInTournament(round);
    const pair = withIds(playerIds, round.players);
    if (pair.length < new Set(playerIds).size) throw new BrokenRule('invalid', 'That player is not on this card.');
    if (pair.length === 1) return round;
    if (pair.some((player) => player.userId)) throw new BrokenRule('invalid', 'Only two guests can be merged.');
    if (!pair.every((player) => mayScoreFor(round, player, userId))) {
      throw new BrokenRule('not_allowed', 'You can change only your own card.');
    }
    if (round.players.some((player) => isOutOfReach(player, userId))) {
      throw new BrokenRule('not_allowed', 'This round has a player whose result you can no longer change.');
    }
    checkSidesMayChange(round, pair[0], pair[1].side);
    holdTo(LIMITS.merges, round.players.flatMap((player) => player.formerIds ?? []).length + 1);
    holdTo(LIMITS.writesOnALine, round.writes.filter(({ playerId }) => playerIds.includes(playerId)).length);
    return checkedSetup(withLinesMerged(round, pair));
  },

  /** Edits this round's copy of a tee, for everyone on it whose line is still open to the golfer. */
  changeTee(round, { tee }, userId) {
    refuseInTournament(round);
    const onTee = round.players.filter((player) => player.tee.id === tee.id);
    if (onTee.length === 0) throw new BrokenRule('invalid', 'Nobody in this round plays from that tee.');
    const open = onTee.filter((player) => !player.submitted && !isOutOfReach(player, userId));
    if (open.length === 0) checkOpen(onTee[0], userId);
    return checkedSetup(withLines(round, (player) => open.includes(player), { tee }));
  },

  changeVisibility(round, { visibility }, userId) {
    if (round.ownerId !== userId) throw new BrokenRule('not_allowed', 'Only its owner chooses who sees a round.');
    return { ...round, visibility };
  },

  showLine(round, { shown }, userId) {
    const line = ownLine(round, userId);
    return withLines(round, (player) => player === line, { shown });
  },

  /** Once a marker has scored under a name they keep it, so that nobody can sign their changes as someone else's. */
  nameMarker(round, action, userId) {
    const player = scoredPlayer(round, action);
    const marker = markerOf(round, userId);
    if (!marker || !mayScoreFor(round, player, userId)) {
      throw new BrokenRule('not_allowed', 'Choose a player on the card that your link is for.');
    }
    if (marker.playerId && [...round.writes, ...round.calls].some((write) => write.authorId === userId)) return round;
    const markers = round.markers.map((held) => (held.id === userId ? { ...held, playerId: player.id } : held));
    return { ...round, markers };
  },

  /** With a `card`, `playerIds` or `justMe`, finishes only those lines, while the others play on. */
  finish(round, { card: cardNumber, playerIds, justMe }, userId) {
    const ids = justMe || isOutOfEvent(round, userId) ? [ownLine(round, userId).id] : playerIds;
    const isMeant = (player) =>
      (cardNumber == null || player.card === cardNumber) &&
      (ids?.includes(player.id) ?? true) &&
      (!onlyMarks(round, userId) || mayScoreFor(round, player, userId));
    const mayFinish = (player) => !player.finished && (isOrganiser(round, userId) || !isBlockedFrom(player, userId));
    const finished = withLines(round, (player) => mayFinish(player) && isMeant(player), { finished: true });
    const own = lineOf(round, userId);
    return own && isMeant(own) ? withOwnNineCounted(finished, own) : finished;
  },

  countNine(round, { counts }, userId) {
    const line = ownLine(round, userId);
    return withLines(round, (player) => player === line, { nineCounts: counts });
  },

  submit(round, _action, userId) {
    const line = ownLine(round, userId);
    if (line.submitted) return round;
    const problem = submitProblem(lineOf(buildCard(round), userId));
    if (problem) throw new BrokenRule('conflict', problem.message, problem.code);
    return withLines(round, (player) => player === line, { submitted: true });
  },

  withdraw(round, _action, userId) {
    const line = ownLine(round, userId);
    return withLines(round, (player) => player === line && player.submitted, { submitted: false });
  },

  /** Answers null when nobody else needs the round. Otherwise the line stays, so that the others' game stands. */
  leave(round, _action, userId) {
    const left = withLines(withPlayEnded(round, userId), (player) => player.userId === userId, NOBODYS);
    if (round.ownerId !== userId) return left;
    const heirId = left.players.find((player) => player.userId)?.userId ?? null;
    return heirId || round.tournamentId ? { ...left, ownerId: heirId } : null;
  },
};

const MARKING = ['score', 'call', 'finish', 'nameMarker'];

/**
 * The Round after one golfer's action `{ type, … }`, or a BrokenRule. The phone runs this to show a result with no
 * signal, and the server runs it to decide. An action that was already applied changes nothing, so a retry is safe.
 */
export function applyAction(round, action, userId) {
  if (!takesPart(round, userId)) throw new BrokenRule('not_allowed', 'Only those playing can change this round.');
  if (onlyMarks(round, userId) && !MARKING.includes(action.type)) {
    throw new BrokenRule('not_allowed', 'A scoring link is only for keeping the score.');
  }
  const after = ACTIONS[action.type](round, underCurrentIds(round, action), userId);
  return after && withAllowance(after);
}
