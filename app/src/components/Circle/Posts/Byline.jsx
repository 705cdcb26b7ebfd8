import { formatAgo } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { Avatar, Row, Stack, Text } from '../../Common';

export default function Byline({ entry: { author, createdAt, groupName }, avatarSize = 32, children }) {
  return (
    <Row gap="md">
      <Avatar name={author.displayName} uri={author.avatarUrl} size={avatarSize} />
      <Stack gap="none" fill>
        <Text variant="strong">{author.displayName}</Text>
        <Text variant="caption" tone="third">
          {dotted([formatAgo(createdAt), groupName])}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}
