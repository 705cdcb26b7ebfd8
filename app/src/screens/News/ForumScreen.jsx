import Byline from '../../components/Circle/Posts/Byline';
import WritingBar from '../../components/Circle/Posts/WritingBar';
import { Empty, Page, PagedList, Panel, Tappable, Text } from '../../components/Common';
import { ROUTES } from '../../constants/routes.constants';
import { counted } from '../../helpers/Common/wording.helper';
import { useThreadForm, useThreads } from '../../hooks/News/useForum';
import styles from '../../styles/Circle/circle.styles';

export default function ForumScreen({ navigation }) {
  const threads = useThreads();
  const writing = useThreadForm();
  return (
    <Page title="Forum" scroll={false} footer={<WritingBar label="Start a thread" writing={writing} />}>
      <PagedList
        query={threads}
        renderItem={(thread) => (
          <Panel>
            <Tappable onPress={() => navigation.navigate(ROUTES.THREAD, { threadId: thread.id })} style={styles.topic}>
              <Text variant="subheading">{thread.title}</Text>
              <Text variant="label" tone="accent">
                {counted(thread.replyCount, 'reply', 'replies')}
              </Text>
            </Tappable>
            <Byline entry={thread} />
          </Panel>
        )}
        whenEmpty={<Empty icon="forum-outline" title="No threads yet" message="Ask the first question below." />}
      />
    </Page>
  );
}
