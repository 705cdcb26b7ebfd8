import Discussion from '../../components/Circle/Posts/Discussion';
import WaitingPage from '../../components/Common/WaitingPage';
import usePost from '../../hooks/Circle/usePost';

export default function PostScreen({ route }) {
  const post = usePost(route.params.postId);
  const isReadable = post.data && post.error?.status !== 404;
  return isReadable ? <Discussion key={post.data.id} post={post.data} /> : <WaitingPage title="Post" query={post} />;
}
