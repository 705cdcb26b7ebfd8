import { holeAfterSaving, scoreOn } from '@golf-community/rules/cardProgress';
import { scoreProblem } from '@golf-community/rules/holeScore';
import { holeEntrySchema } from '@golf-community/rules/schemas/round';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { parOf, pendingDrafts, playerOf, reversalOf, withTap, writeOf } from '../helpers/draft.helper';
import { showToast } from '../helpers/toast.helper';
import { haptics } from '../helpers/touch.helper';
import usePencil from './usePencil';
import useSchemaForm from './useSchemaForm';
import useScorekeeper from './useScorekeeper';

/** Tapping, saving and undoing scores on the hole in view. Nothing here waits on the network. */
export default function useHoleEntry(roundId) {
  const navigation = useNavigation();
  const keeper = useScorekeeper();
  const pencil = usePencil();
  const { clearErrors, control, getFieldState, setValue, trigger } = useSchemaForm(holeEntrySchema, { scores: {} });
  const isBusy = useRef(false);

  // Reads the stores rather than this render, so that it keeps one identity and a tap redraws one player.
  const tap = useCallback(
    (playerId, changes) => {
      if (isBusy.current) return;
      const { drafts, number } = pencil.notes.get()[roundId];
      haptics.choose();
      if (getFieldState(`scores.${playerId}`).invalid) clearErrors(`scores.${playerId}`);
      pencil.write(roundId, { drafts: withTap(drafts, playerOf(keeper.cardOf(roundId), playerId), number, changes) });
    },
    [clearErrors, getFieldState, keeper, pencil, roundId],
  );

  /** Runs `work` on things as they are now. A double tap writes once, and a failure leaves the drafts where they are. */
  async function inTurn(work) {
    const card = keeper.cardOf(roundId);
    if (isBusy.current || !card) return false;
    isBusy.current = true;
    const now = pencil.notes.get()[roundId];
    try {
      return await work({ card, ...now, ...pendingDrafts(card, now.drafts, now) });
    } catch (error) {
      haptics.refuse();
      showToast(error.message);
      return false;
    } finally {
      isBusy.current = false;
    }
  }

  const write = (drafts, card) =>
    keeper.act(roundId, {
      type: 'score',
      number: drafts[0].number,
      scores: drafts.map((draft) => writeOf(draft, card)),
    });

  async function saveDrafts(drafts, { card, number, cardNumber }) {
    const saved = await write(drafts, card);
    haptics.save();
    return { saved, lastSave: { number, cardNumber, reversal: reversalOf(drafts, card, saved) } };
  }

  async function isSound({ card, here }) {
    const fields = here.map((draft) => [draft.playerId, { ...writeOf(draft, card), par: parOf(draft, card) }]);
    setValue('scores', Object.fromEntries(fields));
    if (await trigger()) return true;
    haptics.refuse();
    // With several players, the error itself may be out of view.
    const refused = here.find((draft) => getFieldState(`scores.${draft.playerId}`).invalid);
    if (card.players.length > 1) showToast(`Check ${playerOf(card, refused.playerId).name}’s score.`);
    return false;
  }

  async function save(now) {
    const { card, number, cardNumber, here, elsewhere } = now;
    if (here.length === 0 || !(await isSound(now))) return false;
    const wasFix = here.every((draft) => scoreOn(playerOf(card, draft.playerId), number));
    const { saved, lastSave } = await saveDrafts(here, now);
    const players = saved.players.filter((player) => player.card === cardNumber);
    pencil.write(roundId, { drafts: elsewhere, lastSave, number: holeAfterSaving(saved, players, number, wasFix) });
    return true;
  }

  /** Leaving a hole, or the screen, saves each score that the rules allow. The rest stay pencilled in. */
  const moveTo = (destination) =>
    inTurn(async (now) => {
      const refused = now.here.filter((draft) => scoreProblem(writeOf(draft, now.card), parOf(draft, now.card)));
      const sound = now.here.filter((draft) => !refused.includes(draft));
      const { lastSave } = sound.length > 0 ? await saveDrafts(sound, now) : now;
      clearErrors();
      pencil.write(roundId, { drafts: [...now.elsewhere, ...refused], lastSave, ...destination });
      return true;
    });
  useEffect(() => navigation.addListener('beforeRemove', () => moveTo({})));

  async function undo({ card, here, elsewhere, lastSave }) {
    clearErrors();
    if (here.length > 0) return pencil.write(roundId, { drafts: elsewhere });
    await write(lastSave.reversal, card);
    pencil.write(roundId, { number: lastSave.number, cardNumber: lastSave.cardNumber, lastSave: null });
  }

  return { control, tap, moveTo, save: () => inTurn(save), undo: () => inTurn(undo) };
}
