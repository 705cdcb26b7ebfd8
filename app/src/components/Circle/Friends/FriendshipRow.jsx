import { View } from 'react-native';
import { useFriendship } from '../../../hooks/Circle/useFriends';
import styles from '../../../styles/Circle/friends.styles';
import { Button, IconButton, Row } from '../../Common';
import MoreMenu from '../Moderation/MoreMenu';
import GolferRow from './GolferRow';

/** With `roomy`, each button says in full what it does. */
export function FriendshipButtons({ golfer, roomy }) {
  const { ask, accept, decline, takeBack, remove, isPending } = useFriendship(golfer);
  const button = (label, kind, onPress, spoken = `${label} ${golfer.displayName}`) => (
    <Button compact label={label} aria-label={spoken} kind={kind} busy={isPending} onPress={onPress} />
  );

  switch (golfer.relation) {
    case 'friend':
      if (roomy) return button('Remove friend', 'secondary', remove, 'Remove friend');
      return (
        <IconButton
          icon="account-minus-outline"
          tone="third"
          label={`Remove ${golfer.displayName}`}
          disabled={isPending}
          onPress={remove}
        />
      );
    case 'sent':
      return <Row>{button('Cancel request', 'secondary', takeBack, `Cancel request to ${golfer.displayName}`)}</Row>;
    case 'received':
      return (
        <Row>
          {button('Accept', 'primary', accept)}
          {button('Decline', 'secondary', decline)}
        </Row>
      );
    default:
      return roomy ? button('Add friend', 'primary', ask, 'Add friend') : button('Add', 'secondary', ask);
  }
}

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
