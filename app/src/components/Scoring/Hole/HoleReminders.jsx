import { View } from 'react-native';
import { shortName } from '../../../helpers/Scoring/cardText.helper';
import { isAt, isPending, playerOf } from '../../../helpers/Scoring/draft.helper';
import useHole from '../../../hooks/Scoring/useHole';
import { useDrafts } from '../../../hooks/Scoring/useScoringState';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Button, Notice, Row } from '../../Common';

/** The first hole that the game still needs from someone on this card. */
function BlankHole({ entry, unsavedNumber }) {
  const { card, place } = useHole();
  const owing = ({ playerIds }) => place.players.filter((player) => playerIds.includes(player.id));
  const hole = card.openHoles?.find(
    (open) => ![place.number, unsavedNumber].includes(open.number) && owing(open).length > 0,
  );
  if (!hole) return null;
  const { number } = hole;
  const names = owing(hole).map((player) => shortName(player, card));
  return (
    <View style={styles.aside}>
      <Notice tint="warning" message={`Hole ${number} has no score for ${names.join(' or ')}.`}>
        <Row wrap>
          <Button compact kind="secondary" label={`Score hole ${number}`} onPress={() => entry.moveTo({ number })} />
          <Button
            compact
            kind="secondary"
            label={`${names.length === 1 ? names[0] : 'They'} picked up`}
            onPress={() => entry.pickUpOn(number, owing(hole))}
          />
        </Row>
      </Notice>
    </View>
  );
}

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
      <BlankHole entry={entry} unsavedNumber={unsaved?.number} />
      {clash && reminder(`Two phones disagree on hole ${clash.number}.`, { number: clash.number })}
    </>
  );
}
