import { totalOf } from '../courses/scorecard.js';
import { lineOf, markerOf } from './roundRights.js';

/** A hole as this player's tee has it, with the strokes that they receive there. */
export const holeOn = (player, number) => player.tee.holes.find((hole) => hole.number === number);

export const scoreOn = (player, number) => player.holes.find((hole) => hole.number === number);

/** A Card's hole numbers as printed, a nine at a time. */
export function ninesOf(card) {
  const numbers = card.players[0].tee.holes.map((hole) => hole.number);
  const nines = [
    { label: 'Out', numbers: numbers.filter((number) => number <= 9) },
    { label: 'In', numbers: numbers.filter((number) => number > 9) },
  ];
  return nines.filter((nine) => nine.numbers.length > 0);
}

/** Null with nothing scored on those holes, or with a pick-up among them. */
export function strokesOver(player, numbers) {
  const scores = player.holes.filter((hole) => numbers.includes(hole.number));
  return scores.length === 0 ? null : totalOf(scores, 'strokes');
}

/** A line's `gross` and `toPar` on the holes that were holed out, and how many `pickUps` they leave out. */
export function runningScore({ gross, toPar, holes }) {
  if (gross !== null) return { gross, toPar, pickUps: 0 };
  const holed = holes.filter((hole) => !hole.pickedUp);
  const pickUps = holes.length - holed.length;
  if (holed.length === 0) return { gross, toPar, pickUps };
  const strokes = totalOf(holed, 'strokes');
  return { gross: strokes, toPar: strokes - totalOf(holed, 'par'), pickUps };
}

/** The card that a golfer keeps in a group round. Someone who runs the round without playing starts on the first. */
export const ownCardNumber = (card, userId) => (lineOf(card, userId) ?? markerOf(card, userId) ?? card.players[0]).card;

export const hasStopped = (player) => player.finished || player.retired;

/** A round's status in one golfer's history: that of their own line, or of the whole card if they only marked it. */
export function historyStatus(round, userId) {
  const line = lineOf(round, userId);
  if (line?.submitted) return 'submitted';
  return (line ? line.finished : round.players.every(hasStopped)) ? 'completed' : 'in_progress';
}

export const joinsAfter = (order, player, number) => order.indexOf(number) < order.indexOf(player.joinHole);

/** False before a late joiner's first hole, and once a player has left. */
export const isDueOn = (card, player, number) => !player.retired && !joinsAfter(card.order, player, number);

/** True with a score on this hole or a later one. */
export function hasReached(order, player, number) {
  const position = order.indexOf(number);
  return player.holes.some((hole) => order.indexOf(hole.number) >= position);
}

export const hasHolesLeft = (card, player) => !hasStopped(player) && !scoreOn(player, card.order.at(-1));

/** Holes, in playing order, on which someone among `players` is due a score and has none. */
export const unscoredHoles = (card, players) =>
  card.order.filter((number) => players.some((player) => isDueOn(card, player, number) && !scoreOn(player, number)));

/** A golfer goes by their own line, as others may be ahead on their own phones. A marker goes by the whole card. */
export function isHolePlayed(card, players, number, userId) {
  const own = players.find((player) => player.userId === userId && isDueOn(card, player, number));
  return (own ? [own] : players).some((player) => scoreOn(player, number));
}

/** Someone moved into a flight that is under way brings holes from another start, which say nothing of where it is. */
function pacesetters(card, players) {
  const beganHere = (player) => !player.retired && scoreOn(player, card.order[0]);
  if (!card.tournamentId || !players.some(beganHere)) return players;
  return players.filter((player) => beganHere(player) || player.thru === 0);
}

/** The hole after the furthest that is played, or the last. */
export function holeInPlay(card, players, userId) {
  const counted = pacesetters(card, players);
  const furthest = card.order.findLastIndex((number) => isHolePlayed(card, counted, number, userId));
  return card.order[furthest + 1] ?? card.order.at(-1);
}

/**
 * Where saving a hole for the players `savedIds` leads. After a fix, or filling a gap among holes that are played, it is
 * back to the hole in play. Otherwise it is the next that those players lack.
 */
export function holeAfterSaving(card, players, { number, savedIds, wasFix, userId }) {
  const saved = players.filter(({ id }) => savedIds.includes(id));
  const later = card.order.slice(card.order.indexOf(number) + 1);
  const [next] = later;
  const wasGap =
    isHolePlayed(card, players, next, userId) && saved.every((player) => hasReached(card.order, player, next));
  if (wasFix || wasGap) return holeInPlay(card, players, userId);
  return unscoredHoles(card, saved).find((other) => later.includes(other)) ?? holeInPlay(card, players, userId);
}

/** A card that nobody finished must not look live for ever. */
export const LONGEST_ROUND_HOURS = 12;

export const cardNumbersOf = (players) => [...new Set(players.map((player) => player.card))].sort((a, b) => a - b);
