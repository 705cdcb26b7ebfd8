import { View } from 'react-native';
import { isAt, isPending, playerOf } from '../../helpers/draft.helper';
import useDrafts from '../../hooks/useDrafts';
import useHole from '../../hooks/useHole';
import styles from '../../styles/holeEntry.styles';
import { Button, Notice } from '../Common';

/** What needs the scorer away from this hole. It sits below the players, so that it never moves a button. */
export default function HoleReminders({ entry }) {
  const { card, place } = useHole();
  const unsaved = useDrafts((drafts) => drafts.find((draft) => !isAt(draft, card, place) && isPending(draft, card)));
  const clash = place.players
    .flatMap((player) => player.holes)
    .find((hole) => hole.clash && hole.number !== place.number);

  const reminder = (message, to) => (
    <View style={styles.aside}>
      <Notice tint="warning" message={message}>
        <Button compact kind="secondary" label={`Open hole ${to.number}`} onPress={() => entry.moveTo(to)} />
      </Notice>
    </View>
  );

  return (
    <>
      {unsaved &&
        reminder(`Hole ${unsaved.number} has a score that is not saved yet.`, {
          number: unsaved.number,
          cardNumber: playerOf(card, unsaved.playerId).card,
        })}
      {clash && reminder(`Two phones disagree on hole ${clash.number}.`, { number: clash.number })}
    </>
  );
}
