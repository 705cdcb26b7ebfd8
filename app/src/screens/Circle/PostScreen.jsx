import { useNavigation } from '@react-navigation/native';
import ConversationPage from '../../components/Circle/Posts/ConversationPage';
import PostPanel from '../../components/Circle/Posts/PostPanel';
import { Text, WaitingPage } from '../../components/Common';
import { useCommentForm, useComments, usePost } from '../../hooks/Circle/usePosts';
import layout from '../../styles/Common/layout.styles';

const noComments = (
  <Text tone="third" centred style={layout.gutter}>
    No comments yet. Write the first.
  </Text>
);

function Discussion({ post }) {
  const navigation = useNavigation();
  const comments = useComments(post.id);
  const writing = useCommentForm(post.id);
  return (
    <ConversationPage title="Post" kind="comment" query={comments} writing={writing} whenEmpty={noComments}>
      <PostPanel post={post} onComment={() => writing.form.setFocus('text')} onGone={navigation.goBack} />
    </ConversationPage>
  );
}

export default function PostScreen({ route }) {
  const post = usePost(route.params.postId);
  const isReadable = post.data && post.error?.status !== 404;
  return isReadable ? <Discussion key={post.data.id} post={post.data} /> : <WaitingPage title="Post" query={post} />;
}
