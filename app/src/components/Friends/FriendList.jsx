import useFriends from '../../hooks/useFriends';
import styles from '../../styles/friends.styles';
import { Empty, PagedList, Stack, Text } from '../Common';
import FriendshipButtons from './FriendshipButtons';
import GolferRow from './GolferRow';

const HEADINGS = { received: 'Waiting for your answer', friend: 'Your friends', sent: 'You asked' };

export default function FriendList() {
  const circle = useFriends();
  const golfers = [...circle.received, ...circle.friends, ...circle.sent];
  return (
    <PagedList
      flush
      query={circle}
      items={golfers}
      renderItem={(golfer, position) => (
        <Stack gap="none">
          {golfer.relation !== golfers[position - 1]?.relation && (
            <Text role="heading" aria-level={2} variant="eyebrow" tone="third" style={styles.listHeading}>
              {HEADINGS[golfer.relation]}
            </Text>
          )}
          <GolferRow golfer={golfer} trailing={<FriendshipButtons golfer={golfer} />} />
        </Stack>
      )}
      whenEmpty={
        <Empty
          icon="account-multiple-plus-outline"
          title="No friends yet"
          message="Search for a golfer by name. Friends can share a card and follow each other’s rounds."
        />
      }
    />
  );
}
