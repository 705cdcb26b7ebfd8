import { holeAfterSaving, isDueOn, scoreOn } from '@golf-community/rules/round/cardProgress';
import { scoreProblem } from '@golf-community/rules/round/holeScore';
import { showToast } from '../../helpers/Common/toast.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import { ballLines, shortName } from '../../helpers/Scoring/cardText.helper';
import {
  parOf,
  pendingDrafts,
  playerOf,
  reversalOf,
  savedScore,
  withTap,
  writeOf,
} from '../../helpers/Scoring/draft.helper';

const refusedAmong = (drafts, card) => drafts.filter((draft) => scoreProblem(writeOf(draft, card), parOf(draft, card)));

/**
 * Tapping, saving and undoing scores on the hole in view. Nothing here waits on the network. It reads the stores and
 * never a render, so its functions last as long as the screen and redraw no button that holds one.
 */
export function createHoleEntry({ roundId, userId, keeper, scoringState, form }) {
  let isBusy = false;
  const noted = () => scoringState.notes.get()[roundId];

  function tap(playerId, changes) {
    if (isBusy) return;
    const { drafts, number } = noted();
    haptics.choose();
    if (form.getFieldState(`scores.${playerId}`).invalid) form.clearErrors(`scores.${playerId}`);
    const takenUp = drafts.map((draft) =>
      draft.isUndone && draft.number === number ? { ...draft, isUndone: false } : draft,
    );
    scoringState.write(roundId, {
      drafts: withTap(takenUp, playerOf(keeper.cardOf(roundId), playerId), number, changes),
    });
  }

  /** Runs `work` on things as they are now. A double tap writes once, and a failure leaves the drafts where they are. */
  async function inTurn(work) {
    const card = keeper.cardOf(roundId);
    if (isBusy || !card) return false;
    isBusy = true;
    const now = noted();
    try {
      return await work({ card, ...now, ...pendingDrafts(card, now.drafts, now) });
    } catch (error) {
      haptics.refuse();
      showToast(error.message);
      return false;
    } finally {
      isBusy = false;
    }
  }

  function write(drafts, card, onStored) {
    const scores = drafts.map((draft) => writeOf(draft, card));
    return keeper.act(roundId, { type: 'score', number: drafts[0].number, scores }, onStored);
  }

  /** `noteAfter(saved)` says where scoring then stands, which is drawn together with the new Card. */
  const saveDrafts = (drafts, { card, number, cardNumber }, noteAfter) =>
    write(drafts, card, (saved) => {
      const lastSave = { number, cardNumber, reversal: reversalOf(drafts, card, saved) };
      scoringState.write(roundId, { lastSave, ...noteAfter?.(saved) });
      haptics.save();
    });

  /** Puts each refusal beside its player. */
  async function refuse(drafts, card) {
    const fields = drafts.map((draft) => [draft.playerId, { ...writeOf(draft, card), par: parOf(draft, card) }]);
    form.setValue('scores', Object.fromEntries(fields));
    await form.trigger();
    haptics.refuse();
    // With several players, the error itself may be out of view.
    if (card.players.length > 1) showToast(`Check ${playerOf(card, drafts[0].playerId).name}’s score.`);
    return false;
  }

  /** On a small phone the last player's row can be out of view. Only those whom this phone saved last time are missed. */
  function mentionSkipped(card, players, { number, lastSave }) {
    const wasKeptHere = (player) => lastSave?.reversal.some(({ playerId }) => playerId === player.id);
    const skipped = ballLines(card, players).filter(
      (player) => wasKeptHere(player) && !player.finished && isDueOn(card, player, number) && !scoreOn(player, number),
    );
    if (skipped.length === 0) return;
    const names = skipped.map((player) => shortName(player, card)).join(' or ');
    showToast(`No score for ${names} on hole ${number}.`, { label: 'Add it', onPress: () => moveTo({ number }) });
  }

  async function save(now) {
    const { card, number, cardNumber, here, elsewhere } = now;
    if (here.length === 0) return false;
    const refused = refusedAmong(here, card);
    if (refused.length > 0) return refuse(refused, card);
    const wasFix = here.every((draft) => scoreOn(playerOf(card, draft.playerId), number));
    const inView = ({ players }) => players.filter((player) => player.card === cardNumber);
    const savedIds = here.map((draft) => draft.playerId);
    const saved = await saveDrafts(here, now, (after) => ({
      drafts: elsewhere,
      number: holeAfterSaving(after, inView(after), { number, savedIds, wasFix, userId }),
    }));
    if (!wasFix) mentionSkipped(saved, inView(saved), now);
    return true;
  }

  /**
   * Leaving a hole, or the screen, saves each score that the rules allow. The rest stay as drafts, and what was undone
   * stays undone.
   */
  const moveTo = (destination) =>
    inTurn(async (now) => {
      const meant = now.here.filter((draft) => !draft.isUndone);
      const refused = refusedAmong(meant, now.card);
      const sound = meant.filter((draft) => !refused.includes(draft));
      const note = { drafts: [...now.elsewhere, ...refused], ...destination };
      form.clearErrors();
      if (sound.length > 0) await saveDrafts(sound, now, () => note);
      else scoringState.write(roundId, note);
      return true;
    });

  async function undo({ card, here, elsewhere, lastSave }) {
    form.clearErrors();
    if (here.length > 0) return scoringState.write(roundId, { drafts: elsewhere });
    const { number, cardNumber } = lastSave;
    // A player whom the server refused is no longer on the card.
    const reversal = lastSave.reversal.filter(({ playerId }) => playerOf(card, playerId));
    const undone = reversal.length > 0 ? await write(reversal, card) : card;
    // The taps come back unsaved, so that one slip does not cost the other three scores.
    const retap = (drafts, { playerId }) =>
      withTap(drafts, playerOf(undone, playerId), number, savedScore(playerOf(card, playerId), number));
    const drafts = reversal
      .reduce(retap, elsewhere)
      .map((draft) => (elsewhere.includes(draft) ? draft : { ...draft, isUndone: true }));
    scoringState.write(roundId, { drafts, number, cardNumber, lastSave: null });
  }

  /** Settles an earlier hole without leaving this one. */
  const pickUpOn = (number, players) =>
    inTurn(async (now) => {
      const drafts = players.flatMap(({ id }) => withTap([], playerOf(now.card, id), number, { pickedUp: true }));
      await saveDrafts(drafts, { ...now, number });
    });

  function turn(step) {
    const { order } = keeper.cardOf(roundId);
    const number = order[order.indexOf(noted().number) + step];
    return moveTo(number ? { number } : {});
  }

  return {
    control: form.control,
    drafts: () => pendingDrafts(keeper.cardOf(roundId), noted().drafts, noted()),
    tap,
    moveTo,
    pickUpOn,
    turn,
    toPrevious: () => turn(-1),
    toNext: () => turn(1),
    save: () => inTurn(save),
    undo: () => inTurn(undo),
  };
}
