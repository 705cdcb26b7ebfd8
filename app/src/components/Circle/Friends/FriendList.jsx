import { useFriends } from '../../../hooks/Circle/useFriends';
import { Empty, PagedList, Stack } from '../../Common';
import FriendshipRow from './FriendshipRow';
import ListHeading from './ListHeading';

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
          {golfer.relation !== golfers[position - 1]?.relation && <ListHeading title={HEADINGS[golfer.relation]} />}
          <FriendshipRow golfer={golfer} />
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
