import { holeInPlay } from '@golf-community/rules/cardProgress';
import { useNavigation } from '@react-navigation/native';
import useDrafts from '../../hooks/useDrafts';
import useFinishCard from '../../hooks/useFinishCard';
import { Button, IconButton, Row } from '../Common';

/** The one dark button says what comes next: save, go on to the hole in play, or finish. */
function useNextStep(card, place, entry, hasDrafts) {
  const navigation = useNavigation();
  const finish = useFinishCard(card, place, entry);
  const { number, players } = place;
  const isFinished = players.every((player) => player.finished || player.retired);
  const toSummary = () => navigation.popTo('RoundSummary', { roundId: card.id });
  const isScored = (hole) => players.some((player) => player.holes.some((score) => score.number === hole));
  const inPlay = holeInPlay(card, players);
  const label = `Save hole ${number}`;

  if (hasDrafts) return { label, onPress: async () => (await entry.save()) && isFinished && toSummary() };
  if (isFinished) return { label: 'Round summary', onPress: toSummary };
  if (!isScored(number)) return { label, disabled: true };
  if (number !== inPlay) return { label: `Go to hole ${inPlay}`, onPress: () => entry.moveTo({ number: inPlay }) };
  return { label: card.mode === 'group' ? 'Finish this card' : 'Finish round', onPress: finish };
}

export default function HoleActions({ card, place, entry, lastSave, onOpenGuide }) {
  const hasDrafts = useDrafts(card, place).here.length > 0;
  const undoes = hasDrafts ? `changes to hole ${place.number}` : lastSave && `saving hole ${lastSave.number}`;
  const nextStep = useNextStep(card, place, entry, hasDrafts);
  return (
    <Row>
      <IconButton
        filled
        icon="undo-variant"
        label={undoes ? `Undo ${undoes}` : 'Undo'}
        disabled={!undoes}
        onPress={entry.undo}
      />
      <Button fill {...nextStep} />
      {card.courseId ? (
        <IconButton filled icon="golf" label="Hole guide and green distances" onPress={onOpenGuide} />
      ) : null}
    </Row>
  );
}
