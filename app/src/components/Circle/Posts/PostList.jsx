import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { usePosts } from '../../../hooks/Circle/usePosts';
import { PagedList } from '../../Common';
import PostPanel from './PostPanel';

/** The golfer's feed, or with `groupId` that group's posts. */
export default function PostList({ groupId, ...list }) {
  const navigation = useNavigation();
  const posts = usePosts(groupId);
  const card = (post) => (
    <PostPanel post={post} onComment={() => navigation.navigate(ROUTES.POST, { postId: post.id })} />
  );
  return <PagedList query={posts} renderItem={card} initialNumToRender={4} {...list} />;
}
