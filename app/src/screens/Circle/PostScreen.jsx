import WaitingPage from '../../components/Courses/WaitingPage';
import Discussion from '../../components/Feed/Discussion';
import usePost from '../../hooks/usePost';

export default function PostScreen({ route }) {
  const post = usePost(route.params.postId);
  const isReadable = post.data && post.error?.status !== 404;
  return isReadable ? <Discussion key={post.data.id} post={post.data} /> : <WaitingPage title="Post" query={post} />;
}
