import { formatAgo } from '../../helpers/calendar.helper';
import { dotted } from '../../helpers/courseText.helper';
import { Avatar, Row, Text } from '../Common';

export default function ForumByline({ entry: { author, createdAt }, children }) {
  return (
    <Row>
      <Avatar name={author.displayName} uri={author.avatarUrl} size={32} />
      <Text variant="small" tone="third" fill>
        {dotted([author.displayName, formatAgo(createdAt)])}
      </Text>
      {children}
    </Row>
  );
}
