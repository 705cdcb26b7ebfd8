import { holeAfterSaving, scoreOn } from '@golf-community/rules/cardProgress';
import { scoreProblem } from '@golf-community/rules/holeScore';
import { holeEntrySchema } from '@golf-community/rules/schemas/round';
import { useCallback, useRef, useState } from 'react';
import { holeOf } from '../helpers/cardText.helper';
import { isChange, playerOf, savedScore, withTap, writeOf } from '../helpers/draft.helper';
import { showToast } from '../helpers/toast.helper';
import { haptics } from '../helpers/touch.helper';
import usePencil from './usePencil';
import useSchemaForm from './useSchemaForm';
import useScorekeeper from './useScorekeeper';

/** Tapping, saving and undoing scores on the hole at `place`. Nothing here waits on the network. */
export default function useHoleEntry(card, { number, players }) {
  const roundId = card.id;
  const keeper = useScorekeeper();
  const { pencil, note } = usePencil(roundId);
  const { clearErrors, formState, setValue, trigger } = useSchemaForm(holeEntrySchema, { scores: {} });
  const [lastSave, setLastSave] = useState(null);
  const isBusy = useRef(false);

  const drafts = (note?.drafts ?? []).filter((draft) => isChange(draft, playerOf(card, draft.playerId)));
  const isHere = (draft) => draft.number === number && players.some((player) => player.id === draft.playerId);
  const here = drafts.filter(isHere);
  const parOf = (draft) => holeOf(playerOf(card, draft.playerId), number).par;
  const draftsWithout = (gone) => drafts.filter((draft) => !gone.includes(draft));

  // Reads the stores rather than this render, so that it keeps one identity and a tap redraws one player.
  const tap = useCallback(
    (playerId, changes) => {
      if (isBusy.current) return;
      const now = pencil.notes.get()[roundId];
      haptics.choose();
      clearErrors(`scores.${playerId}`);
      const player = playerOf(keeper.cardOf(roundId), playerId);
      pencil.write(roundId, { drafts: withTap(now.drafts, player, now.number, changes) });
    },
    [clearErrors, keeper, pencil, roundId],
  );

  /** A double tap must not write twice, and a failure must leave the drafts where they are. */
  async function inTurn(work) {
    if (isBusy.current) return false;
    isBusy.current = true;
    try {
      return await work();
    } catch (error) {
      haptics.refuse();
      showToast(error.message);
      return false;
    } finally {
      isBusy.current = false;
    }
  }

  const write = (hole, scores) =>
    keeper.act(roundId, { type: 'score', number: hole, scores: scores.map((draft) => writeOf(draft, card)) });

  async function saveDrafts(saving) {
    if (saving.length === 0) return card;
    const saved = await write(number, saving);
    haptics.save();
    const reverse = ({ playerId }) => ({
      playerId,
      number,
      score: savedScore(playerOf(card, playerId), number),
      replaces: scoreOn(playerOf(saved, playerId), number)?.writeIds ?? [],
    });
    setLastSave({ number, cardNumber: players[0].card, reversal: saving.map(reverse) });
    return saved;
  }

  async function save() {
    const checked = here.map((draft) => [draft.playerId, { ...writeOf(draft, card), par: parOf(draft) }]);
    setValue('scores', Object.fromEntries(checked));
    if (!(await trigger())) {
      haptics.refuse();
      return false;
    }
    const wasFix = here.every((draft) => scoreOn(playerOf(card, draft.playerId), number));
    const saved = await saveDrafts(here);
    const savedPlayers = players.map((player) => playerOf(saved, player.id));
    pencil.write(roundId, {
      drafts: draftsWithout(here),
      number: holeAfterSaving(saved, savedPlayers, number, wasFix),
    });
    return true;
  }

  /** Leaving a hole saves each score that the rules allow. The rest stay pencilled in. */
  async function moveTo(place) {
    const sound = here.filter((draft) => !scoreProblem(writeOf(draft, card), parOf(draft)));
    await saveDrafts(sound);
    clearErrors();
    pencil.write(roundId, { drafts: draftsWithout(sound), ...place });
    return true;
  }

  async function undo() {
    clearErrors();
    if (here.length > 0) return pencil.write(roundId, { drafts: draftsWithout(here) });
    await write(lastSave.number, lastSave.reversal);
    pencil.write(roundId, { number: lastSave.number, cardNumber: lastSave.cardNumber });
    setLastSave(null);
  }

  return {
    here,
    elsewhere: draftsWithout(here),
    errors: formState.errors.scores ?? {},
    undoes: here.length > 0 ? `changes to hole ${number}` : lastSave && `saving hole ${lastSave.number}`,
    tap,
    save: () => inTurn(save),
    moveTo: (place) => inTurn(() => moveTo(place)),
    undo: () => inTurn(undo),
  };
}
