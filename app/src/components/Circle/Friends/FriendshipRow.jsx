import { View } from 'react-native';
import styles from '../../../styles/Circle/friends.styles';
import { Row } from '../../Common';
import MoreMenu from '../Moderation/MoreMenu';
import FriendshipButtons from './FriendshipButtons';
import GolferRow from './GolferRow';

/** A request's buttons go beneath the name, which they would crowd out on a small phone. */
export default function FriendshipRow({ golfer }) {
  const buttons = <FriendshipButtons golfer={golfer} />;
  const menu = <MoreMenu kind="profile" author={golfer} />;
  const isRequest = ['received', 'sent'].includes(golfer.relation);
  if (!isRequest)
    return (
      <GolferRow
        golfer={golfer}
        trailing={
          <Row gap="none">
            {buttons}
            {menu}
          </Row>
        }
      />
    );
  return (
    <View>
      <GolferRow golfer={golfer} trailing={menu} />
      <View style={styles.answers}>{buttons}</View>
    </View>
  );
}
