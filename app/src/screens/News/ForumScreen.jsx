import Byline from '../../components/Circle/Posts/Byline';
import WritingBar from '../../components/Circle/Posts/WritingBar';
import { Empty, Page, PagedList, Panel, Text } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { useThreadForm, useThreads } from '../../hooks/News/useForum';

export default function ForumScreen({ navigation }) {
  const threads = useThreads();
  const writing = useThreadForm();
  return (
    <Page title="Forum" scroll={false} footer={<WritingBar label="Start a thread" writing={writing} />}>
      <PagedList
        query={threads}
        renderItem={(thread) => (
          <Panel onPress={() => navigation.navigate(ROUTES.THREAD, { threadId: thread.id })}>
            <Text variant="subheading">{thread.title}</Text>
            <Byline entry={thread} />
          </Panel>
        )}
        whenEmpty={<Empty icon="forum-outline" title="No threads yet" message="Ask the first question below." />}
      />
    </Page>
  );
}
