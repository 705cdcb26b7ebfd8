import { useState } from 'react';
import { counted } from '../../helpers/Common/wording.helper';
import { heldUpBy } from '../../helpers/Scoring/outbox.helper';
import { useRound } from '../../hooks/Scoring/useKeptRounds';
import { useOutbox } from '../../hooks/Scoring/useOutbox';
import { Button, PickerSheet, Text } from '../Common';

/** When two phones add the same player, one is refused. Its scores can go to the line that the other made. */
export default function HandOverScores({ joining }) {
  const { entries, handOver } = useOutbox();
  const card = useRound(joining.roundId).data;
  const [isChoosing, setChoosing] = useState(false);
  const { name, card: cardNumber = 1 } = joining.player;
  const holes = heldUpBy(joining, entries).filter((entry) => entry.type === 'score');
  if (!card || holes.length === 0) return null;

  const newestFirst = card.players
    .filter((player) => player.card === cardNumber)
    .map((player) => ({
      value: player.id,
      label: player.name,
      hint: player.joinHole && `Joined on ${player.joinHole}`,
    }))
    .reverse();
  return (
    <>
      <Text variant="small" tone="second">
        {`This phone has ${counted(holes.length, 'score')} for ${name}, who may be on the card already.`}
      </Text>
      <Button compact kind="secondary" label="Move the scores" onPress={() => setChoosing(true)} />
      <PickerSheet
        open={isChoosing}
        title={`Move ${name}’s scores to`}
        options={newestFirst}
        onChange={(playerId) => handOver(joining, playerId)}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
