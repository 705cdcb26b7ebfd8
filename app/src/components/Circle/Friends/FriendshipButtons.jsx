import useFriendship from '../../../hooks/Circle/useFriendship';
import { Button, IconButton, Row } from '../../Common';

export default function FriendshipButtons({ golfer }) {
  const { ask, accept, decline, takeBack, remove, isPending } = useFriendship(golfer);
  const button = (label, kind, onPress, spoken = `${label} ${golfer.displayName}`) => (
    <Button compact label={label} aria-label={spoken} kind={kind} busy={isPending} onPress={onPress} />
  );

  switch (golfer.relation) {
    case 'friend':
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
      return button('Add', 'secondary', ask);
  }
}
