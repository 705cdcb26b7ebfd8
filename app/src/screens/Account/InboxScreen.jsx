import { useNavigation } from '@react-navigation/native';
import { Avatar, Badge, Empty, IconDisc, Page, PagedList, Panel, Row, Stack, Text } from '../../components/Common';
import { openSubject } from '../../helpers/Account/notification.helper';
import { formatAgo } from '../../helpers/Common/calendar.helper';
import { useInbox } from '../../hooks/Account/useInbox';

function NotificationRow({ note }) {
  const navigation = useNavigation();
  return (
    <Panel onPress={() => openSubject(navigation, note)}>
      <Row gap="md">
        {note.actor ? (
          <Avatar name={note.actor.displayName} uri={note.actor.avatarUrl} />
        ) : (
          <IconDisc name="ticket-confirmation-outline" size={40} />
        )}
        <Stack gap="xs" fill>
          <Text variant={note.read ? 'body' : 'strong'}>{note.text}</Text>
          <Row>
            {!note.read && <Badge label="New" tint="accent" />}
            <Text variant="small" tone="third">
              {formatAgo(note.createdAt)}
            </Text>
          </Row>
        </Stack>
      </Row>
    </Panel>
  );
}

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
