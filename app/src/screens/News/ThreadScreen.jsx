import { Empty, Page, PagedList, QueryState } from '../../components/Common';
import ForumEntry from '../../components/News/ForumEntry';
import WritingBar from '../../components/News/WritingBar';
import { useReplies, useReplyForm, useThread } from '../../hooks/useForum';

export default function ThreadScreen({ navigation, route }) {
  const { threadId } = route.params;
  const opened = useThread(threadId);
  const replies = useReplies(threadId);
  const writing = useReplyForm(threadId);
  return (
    <Page title="Thread" scroll={false} footer={opened.data && <WritingBar label="Add a reply" writing={writing} />}>
      <QueryState query={opened}>
        {(thread) => (
          <PagedList
            query={replies}
            header={<ForumEntry kind="thread" entry={thread} onDeleted={navigation.goBack} />}
            renderItem={(reply) => <ForumEntry kind="reply" entry={reply} />}
            whenEmpty={<Empty icon="forum-outline" title="No replies yet" message="Write the first." />}
          />
        )}
      </QueryState>
    </Page>
  );
}
