import useFriends from '../../../hooks/Circle/useFriends';
import useGolferSearch from '../../../hooks/Circle/useGolferSearch';
import { Empty, PagedList } from '../../Common';
import FriendshipRow from './FriendshipRow';

export default function GolferResults({ text }) {
  const search = useGolferSearch(text);
  const { everyone } = useFriends();
  return (
    <PagedList
      flush
      query={search}
      items={search.items.map((found) => everyone.find(({ id }) => id === found.id) ?? found)}
      renderItem={(golfer) => <FriendshipRow golfer={golfer} />}
      whenEmpty={
        <Empty
          icon="magnify"
          title="Nobody by that name"
          message="Try fewer letters. Someone without the app can still play on your card as a guest."
        />
      }
    />
  );
}
