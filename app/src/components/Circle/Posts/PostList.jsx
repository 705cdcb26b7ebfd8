import { useNavigation } from '@react-navigation/native';
import usePosts from '../../../hooks/Circle/usePosts';
import { PagedList } from '../../Common';
import PostCard from './PostPanel';

/** The golfer's feed, or with `groupId` that group's posts. */
export default function PostList({ groupId, ...list }) {
  const navigation = useNavigation();
  const posts = usePosts(groupId);
  const card = (post) => <PostCard post={post} onComment={() => navigation.navigate('Post', { postId: post.id })} />;
  return <PagedList query={posts} renderItem={card} initialNumToRender={4} {...list} />;
}
