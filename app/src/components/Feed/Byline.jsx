import { formatAgo } from '../../helpers/calendar.helper';
import { dotted } from '../../helpers/courseText.helper';
import useDeletion from '../../hooks/useDeletion';
import useSession from '../../hooks/useSession';
import styles from '../../styles/circle.styles';
import { Avatar, IconButton, Row, Stack, Text } from '../Common';

/** Who wrote a `post` or `comment` and when, and what the reader can do about it. */
export default function Byline({ kind, item: { id, author, createdAt, groupName }, onDeleted }) {
  const isMine = useSession().user.id === author.id;
  const askToDelete = useDeletion(kind, id, onDeleted);
  return (
    <Row gap="md">
      <Avatar name={author.displayName} uri={author.avatarUrl} size={kind === 'post' ? 40 : 32} />
      <Stack gap="none" fill>
        <Text variant="strong">{author.displayName}</Text>
        <Text variant="caption" tone="third">
          {dotted([formatAgo(createdAt), groupName])}
        </Text>
      </Stack>
      {isMine && (
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${kind}`}
          tone="third"
          onPress={askToDelete}
          style={styles.bylineAction}
        />
      )}
    </Row>
  );
}
