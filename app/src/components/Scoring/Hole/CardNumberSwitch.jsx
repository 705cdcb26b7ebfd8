import { View } from 'react-native';
import useHole from '../../../hooks/Scoring/useHole';
import styles from '../../../styles/Scoring/holeEntry.styles';
import CardChoice from '../CardNumberChoice';

/** For whoever may score more than one card of a group round. */
export default function CardSwitch({ entry }) {
  const { cardNumbers, cardNumber, placeOn } = useHole().place;
  if (cardNumbers.length < 2) return null;
  return (
    <View style={styles.cards}>
      <CardChoice cardNumbers={cardNumbers} value={cardNumber} onChange={(to) => entry.moveTo(placeOn(to))} />
    </View>
  );
}
