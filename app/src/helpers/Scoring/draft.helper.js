import { holeOn, scoreOn } from '@golf-community/rules/round/cardProgress';
import { editedScore, enteredScore, isSameScore } from '@golf-community/rules/round/holeScore';

// A draft is `{ playerId, number, score, replaces }`: one player's hole as tapped, and the writes it began from.
// One that Undo brought back is also `isUndone`, until the golfer taps on its hole again.

export const playerOf = (card, playerId) => card.players.find((player) => player.id === playerId);

export const savedScore = (player, number) => enteredScore(scoreOn(player, number), holeOn(player, number).par);

export const draftFor = (drafts, player, number) =>
  drafts.find((draft) => draft.playerId === player.id && draft.number === number);

/** Tapping the score that already counts changes nothing, unless it settles a clash. */
function isChange(draft, player) {
  if (!player) return false;
  return Boolean(scoreOn(player, draft.number)?.clash) || !isSameScore(draft.score, savedScore(player, draft.number));
}

/** The drafts after a tap. `changes` of null clears the player's hole. */
export function withTap(drafts, player, number, changes) {
  const { par } = holeOn(player, number);
  const earlier = draftFor(drafts, player, number);
  const fresh = { score: savedScore(player, number), replaces: scoreOn(player, number)?.writeIds ?? [] };
  const { score, replaces } = earlier && isChange(earlier, player) ? earlier : fresh;
  const tapped = changes ? editedScore(score, changes, par) : enteredScore(null, par);
  const draft = { playerId: player.id, number, score: tapped, replaces };
  return [...drafts.filter((other) => other !== earlier), ...(isChange(draft, player) ? [draft] : [])];
}

export const parOf = ({ playerId, number }, card) => holeOn(playerOf(card, playerId), number).par;

/** A draft as a score to write, on the hole's par now. Stats with no strokes are left for the rules to refuse. */
export function writeOf(draft, card) {
  const { playerId, replaces } = draft;
  const par = parOf(draft, card);
  const score = enteredScore(draft.score, par);
  const isCleared = isSameScore(score, enteredScore(null, par));
  return isCleared ? { playerId, cleared: true, replaces } : { playerId, ...score, replaces };
}

/** False once the Card says the same, as it does after a save. */
export const isPending = (draft, card) => isChange(draft, playerOf(card, draft.playerId));

export const isAt = (draft, card, { number, cardNumber }) =>
  draft.number === number && playerOf(card, draft.playerId)?.card === cardNumber;

/** The drafts that would change the Card: those on the hole and card in view, and those left on others. */
export function pendingDrafts(card, drafts, place) {
  const pending = drafts.filter((draft) => isPending(draft, card));
  return {
    here: pending.filter((draft) => isAt(draft, card, place)),
    elsewhere: pending.filter((draft) => !isAt(draft, card, place)),
  };
}

/** The write that a save added to a line's hole, whether it counts or is held. */
function writtenBetween(before, after, number) {
  const isNew = (write) => write.number === number && !before.held.some(({ writeId }) => writeId === write.writeId);
  const held = after.held.findLast(isNew);
  return held ? [held.writeId] : (scoreOn(after, number)?.writeIds ?? []).slice(-1);
}

/** Drafts that would put back what `saved` changed. They replace only that save, never a score that came after it. */
export const reversalOf = (saved, before, after) =>
  saved.map(({ playerId, number }) => ({
    playerId,
    number,
    score: savedScore(playerOf(before, playerId), number),
    replaces: writtenBetween(playerOf(before, playerId), playerOf(after, playerId), number),
  }));
