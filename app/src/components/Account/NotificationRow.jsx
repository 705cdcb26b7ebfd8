import { useNavigation } from '@react-navigation/native';
import { openSubject } from '../../helpers/Account/notification.helper';
import { formatAgo } from '../../helpers/Common/calendar.helper';
import { Avatar, Badge, Card, IconDisc, Row, Stack, Text } from '../Common';

export default function NotificationRow({ note }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => openSubject(navigation, note)}>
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
    </Card>
  );
}
