import { useForumDeletion } from '../../hooks/useForum';
import useSession from '../../hooks/useSession';
import { Card, IconButton, Text } from '../Common';
import ForumByline from './ForumByline';

/** A `thread` or a `reply`, which its author can delete. */
export default function ForumEntry({ kind, entry, onDeleted }) {
  const isMine = useSession().user?.id === entry.authorId;
  const askToDelete = useForumDeletion(kind, entry.id, onDeleted);
  return (
    <Card>
      <ForumByline entry={entry}>
        {isMine && <IconButton icon="trash-can-outline" label={`Delete ${kind}`} tone="third" onPress={askToDelete} />}
      </ForumByline>
      {kind === 'thread' ? <Text variant="heading">{entry.title}</Text> : <Text>{entry.text}</Text>}
    </Card>
  );
}
