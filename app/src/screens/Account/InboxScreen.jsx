import NotificationRow from '../../components/Account/NotificationRow';
import { Empty, Page, PagedList } from '../../components/Common';
import useInbox from '../../hooks/Account/useInbox';

export default function InboxScreen() {
  return (
    <Page title="Inbox" scroll={false}>
      <PagedList
        query={useInbox()}
        renderItem={(note) => <NotificationRow note={note} />}
        whenEmpty={
          <Empty
            icon="bell-outline"
            title="Nothing new"
            message="Friend requests, cards that you are put on and rounds that you are tagged in arrive here."
          />
        }
      />
    </Page>
  );
}
