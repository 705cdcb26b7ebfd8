import { useNavigation } from '@react-navigation/native';
import useCommentForm from '../../hooks/useCommentForm';
import useComments from '../../hooks/useComments';
import styles from '../../styles/circle.styles';
import layout from '../../styles/layout.styles';
import { Button, Page, PagedList, Row, Skeleton, Text } from '../Common';
import { FormField } from '../Form';
import CommentCard from './CommentCard';
import PostCard from './PostCard';

export default function Discussion({ post }) {
  const navigation = useNavigation();
  const comments = useComments(post.id);
  const { form, isSending, submit } = useCommentForm(post.id);

  const commentBar = (
    <Row style={styles.commentBar}>
      <FormField
        form={form}
        name="text"
        label="Add a comment"
        enterKeyHint="send"
        onSubmitEditing={submit}
        style={layout.fill}
      />
      <Button label="Send" busy={isSending} onPress={submit} />
    </Row>
  );
  return (
    <Page title="Post" scroll={false} footer={commentBar}>
      <PagedList
        query={comments}
        header={<PostCard post={post} onComment={() => form.setFocus('text')} onDeleted={navigation.goBack} />}
        renderItem={(comment) => <CommentCard comment={comment} />}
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
