import { useNavigation } from '@react-navigation/native';
import PostPanel from '../../components/Circle/Posts/PostPanel';
import WritingBar from '../../components/Circle/Posts/WritingBar';
import WritingPanel from '../../components/Circle/Posts/WritingPanel';
import { Page, PagedList, Skeleton, Text, WaitingPage } from '../../components/Common';
import { useCommentForm, useComments, usePost } from '../../hooks/Circle/usePosts';
import layout from '../../styles/Common/layout.styles';

function Discussion({ post }) {
  const navigation = useNavigation();
  const comments = useComments(post.id);
  const writing = useCommentForm(post.id);
  return (
    <Page title="Post" scroll={false} footer={<WritingBar label="Add a comment" writing={writing} />}>
      <PagedList
        query={comments}
        header={<PostPanel post={post} onComment={() => writing.form.setFocus('text')} onGone={navigation.goBack} />}
        renderItem={(comment) => <WritingPanel kind="comment" entry={comment} />}
        skeleton={<Skeleton count={1} />}
        whenEmpty={
          <Text tone="third" centred style={layout.gutter}>
            No comments yet. Write the first.
          </Text>
        }
      />
    </Page>
  );
}

export default function PostScreen({ route }) {
  const post = usePost(route.params.postId);
  const isReadable = post.data && post.error?.status !== 404;
  return isReadable ? <Discussion key={post.data.id} post={post.data} /> : <WaitingPage title="Post" query={post} />;
}
