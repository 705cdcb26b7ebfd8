import { useNavigation } from '@react-navigation/native';
import { useCommentForm, useComments } from '../../../hooks/Circle/useComments';
import layout from '../../../styles/Common/layout.styles';
import { Page, PagedList, Skeleton, Text } from '../../Common';
import PostCard from './PostPanel';
import WritingBar from './WritingBar';
import EntryCard from './WritingPanel';

export default function Discussion({ post }) {
  const navigation = useNavigation();
  const comments = useComments(post.id);
  const writing = useCommentForm(post.id);
  return (
    <Page title="Post" scroll={false} footer={<WritingBar label="Add a comment" writing={writing} />}>
      <PagedList
        query={comments}
        header={<PostCard post={post} onComment={() => writing.form.setFocus('text')} onGone={navigation.goBack} />}
        renderItem={(comment) => <EntryCard kind="comment" entry={comment} />}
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
