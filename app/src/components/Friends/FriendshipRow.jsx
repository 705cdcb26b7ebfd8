import { View } from 'react-native';
import styles from '../../styles/friends.styles';
import FriendshipButtons from './FriendshipButtons';
import GolferRow from './GolferRow';

/** A request's two answers go beneath the name, which they would crowd out on a small phone. */
export default function FriendshipRow({ golfer }) {
  const buttons = <FriendshipButtons golfer={golfer} />;
  if (golfer.relation !== 'received') return <GolferRow golfer={golfer} trailing={buttons} />;
  return (
    <View>
      <GolferRow golfer={golfer} />
      <View style={styles.answers}>{buttons}</View>
    </View>
  );
}
