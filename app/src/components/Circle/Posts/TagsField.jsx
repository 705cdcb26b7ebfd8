import useFriends from '../../../hooks/Circle/useFriends';
import TagFriendsRow from '../../Rounds/TagFriendsRow';

/** In a group's post, `memberIds` narrows the choice to friends who can read it. */
export default function TagsField({ value, onChange, memberIds }) {
  const { friends } = useFriends();
  const outsiderIds = friends.map(({ id }) => id).filter((id) => memberIds && !memberIds.includes(id));
  if (friends.length === outsiderIds.length && value.length === 0) return null;
  return <TagFriendsRow value={value} onChange={onChange} exceptIds={outsiderIds} hint="They are told of your post." />;
}
