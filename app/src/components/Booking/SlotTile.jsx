import { placesLeft } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { placesText } from '../../helpers/Booking/teeTimeText.helper';
import { haptics } from '../../helpers/Device/touch.helper';
import styles from '../../styles/Booking/teeTimes.styles';
import { Tappable, Text } from '../Common';
import ListPrice from './ListPrice';

export default function SlotTile({ slot, players, isChosen, onChoose }) {
  const quiet = isChosen ? 'onDarkSecond' : 'third';

  function choose() {
    haptics.choose();
    onChoose(slot.id);
  }

  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      disabled={placesLeft(slot) < players}
      onPress={choose}
      style={[styles.slot, isChosen && styles.chosen]}
    >
      <Text variant="subheading" tone={isChosen ? 'onDark' : 'ink'} figures>
        {slot.time}
      </Text>
      {slot.startHole ? (
        <Text variant="caption" tone={isChosen ? 'onDark' : 'ink'} centred>
          From hole {slot.startHole}
        </Text>
      ) : null}
      <Text variant="caption" tone={quiet} centred>
        {placesText(slot)}
      </Text>
      <Text variant="label" tone={isChosen ? 'sky' : 'accent'} figures centred>
        {formatMoney(slot.discountPrice, slot.currency)}
      </Text>
      <ListPrice slot={slot} tone={quiet} />
    </Tappable>
  );
}
