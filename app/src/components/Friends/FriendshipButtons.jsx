import useFriendship from '../../hooks/useFriendship';
import { Button, IconButton, Row } from '../Common';

export default function FriendshipButtons({ golfer }) {
  const { ask, accept, decline, takeBack, remove, isPending } = useFriendship(golfer);
  const button = (label, kind, onPress, spoken = `${label} ${golfer.displayName}`) => (
    <Button compact label={label} aria-label={spoken} kind={kind} busy={isPending} onPress={onPress} />
  );
  const iconButton = (verb, icon, onPress) => (
    <IconButton
      icon={icon}
      tone="third"
      label={`${verb} ${golfer.displayName}`}
      disabled={isPending}
      onPress={onPress}
    />
  );

  switch (golfer.relation) {
    case 'friend':
      return iconButton('Remove', 'account-minus-outline', remove);
    case 'sent':
      return button('Cancel request', 'quiet', takeBack, `Cancel request to ${golfer.displayName}`);
    case 'received':
      return (
        <Row gap="none">
          {button('Accept', 'primary', accept)}
          {iconButton('Decline', 'close', decline)}
        </Row>
      );
    default:
      return button('Add', 'secondary', ask);
  }
}
