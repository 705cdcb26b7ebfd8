import { formatAgo } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import useOpenGolfer from '../../../hooks/Circle/useOpenGolfer';
import styles from '../../../styles/Circle/circle.styles';
import { Avatar, Row, Stack, Tappable, Text } from '../../Common';

export default function Byline({ entry: { author, createdAt, groupName }, caption, avatarSize = 32, children }) {
  const openGolfer = useOpenGolfer();
  return (
    <Row gap="md">
      <Tappable role="link" onPress={() => openGolfer(author.id)} style={styles.author}>
        <Avatar name={author.displayName} uri={author.avatarUrl} size={avatarSize} />
        <Stack gap="none" fill>
          <Text variant="strong">{author.displayName}</Text>
          <Text variant="caption" tone="third">
            {caption ?? dotted([formatAgo(createdAt), groupName])}
          </Text>
        </Stack>
      </Tappable>
      {children}
    </Row>
  );
}
