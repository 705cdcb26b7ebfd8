import WritingBar from '../../components/Circle/Posts/WritingBar';
import WritingPanel from '../../components/Circle/Posts/WritingPanel';
import { Empty, Page, PagedList, QueryState, Text } from '../../components/Common';
import { useReplies, useReplyForm, useThread } from '../../hooks/News/useForum';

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
            header={
              <WritingPanel kind="thread" entry={thread} onGone={navigation.goBack}>
                <Text variant="heading">{thread.title}</Text>
              </WritingPanel>
            }
            renderItem={(reply) => <WritingPanel kind="reply" entry={reply} />}
            whenEmpty={<Empty icon="forum-outline" title="No replies yet" message="Write the first." />}
          />
        )}
      </QueryState>
    </Page>
  );
}
