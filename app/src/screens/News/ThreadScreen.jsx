import { useNavigation } from '@react-navigation/native';
import ConversationPage from '../../components/Circle/Posts/ConversationPage';
import WritingPanel from '../../components/Circle/Posts/WritingPanel';
import { Empty, Text, WaitingPage } from '../../components/Common';
import { useRefreshOnReturn } from '../../hooks/Common/useRefresh';
import { useReplies, useReplyForm, useThread } from '../../hooks/News/useForum';

const noReplies = <Empty icon="forum-outline" title="No replies yet" message="Write the first." />;

function ThreadPage({ thread, replies }) {
  const navigation = useNavigation();
  const writing = useReplyForm(thread.id);
  return (
    <ConversationPage title="Thread" kind="reply" query={replies} writing={writing} whenEmpty={noReplies}>
      <WritingPanel kind="thread" entry={thread} onGone={navigation.goBack}>
        <Text variant="heading">{thread.title}</Text>
      </WritingPanel>
    </ConversationPage>
  );
}

export default function ThreadScreen({ route }) {
  const { threadId } = route.params;
  const thread = useThread(threadId);
  const replies = useReplies(threadId);
  useRefreshOnReturn(thread);
  if (!thread.data || thread.error?.status === 404) return <WaitingPage title="Thread" query={thread} />;
  return <ThreadPage key={threadId} thread={thread.data} replies={replies} />;
}
