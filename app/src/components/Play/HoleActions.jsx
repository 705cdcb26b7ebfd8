import { holeInPlay } from '@golf-community/rules/cardProgress';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { isAt, isPending } from '../../helpers/draft.helper';
import { pressOnLift } from '../../helpers/lift.helper';
import useDrafts from '../../hooks/useDrafts';
import useFinishCard from '../../hooks/useFinishCard';
import useHole from '../../hooks/useHole';
import { Button, IconButton } from '../Common';

/** The one dark button says what comes next: save, go on to the hole in play, or finish. */
function useNextStep(entry, hasDrafts) {
  const { card, place } = useHole();
  const navigation = useNavigation();
  const finish = useFinishCard(entry);
  const { number, players } = place;
  const isFinished = players.every((player) => player.finished || player.retired);
  const toSummary = () => navigation.popTo('RoundSummary', { roundId: card.id });
  const isScored = (hole) => players.some((player) => player.holes.some((score) => score.number === hole));
  const label = `Save hole ${number}`;

  if (hasDrafts) return { label, onPress: async () => (await entry.save()) && isFinished && toSummary() };
  if (isFinished) return { label: 'Round summary', onPress: toSummary };
  if (!isScored(number)) return { label, disabled: true };
  const inPlay = holeInPlay(card, players);
  if (number !== inPlay) return { label: `Go to hole ${inPlay}`, onPress: () => entry.moveTo({ number: inPlay }) };
  return { label: card.mode === 'group' ? 'Finish this card' : 'Finish round', onPress: finish };
}

const Actions = memo(function Actions({ entry, hasDrafts }) {
  const { place, lastSave } = useHole();
  const undoes = hasDrafts ? `changes to hole ${place.number}` : lastSave && `saving hole ${lastSave.number}`;
  const nextStep = useNextStep(entry, hasDrafts);
  return (
    <>
      <IconButton
        filled
        icon="undo-variant"
        label={undoes ? `Undo ${undoes}` : 'Undo'}
        disabled={!undoes}
        onPress={entry.undo}
      />
      <Button fill {...nextStep} {...pressOnLift(nextStep.onPress)} />
    </>
  );
});

export default function HoleActions({ entry }) {
  const { card, place } = useHole();
  const hasDrafts = useDrafts((drafts) => drafts.some((draft) => isAt(draft, card, place) && isPending(draft, card)));
  // The eye is on the score just tapped, so its total is drawn first and Save lights up a frame later.
  const hadDrafts = useDeferredValue(hasDrafts);
  return <Actions entry={entry} hasDrafts={hasDrafts && hadDrafts} />;
}
