import useSession from '../../../hooks/Account/useSession';
import useDeletion from '../../../hooks/Circle/useDeletion';
import styles from '../../../styles/Circle/circle.styles';
import { IconButton, Panel, Text } from '../../Common';
import MoreMenu from '../Moderation/MoreMenu';
import Byline from './Byline';

function DeleteButton({ kind, id, author, onDeleted }) {
  const askToDelete = useDeletion(kind, id, onDeleted, author);
  return (
    <IconButton
      icon="trash-can-outline"
      label={author ? `Delete ${author.displayName}'s ${kind}` : `Delete ${kind}`}
      tone="third"
      onPress={askToDelete}
      style={styles.bylineAction}
    />
  );
}

/** A `post`, `comment`, `tip`, `thread` or `reply`. `onGone` runs when the reader deletes it or blocks its author. */
export default function WritingPanel({ kind, entry, onGone, children = <Text tone="second">{entry.text}</Text> }) {
  const isMine = useSession().user?.id === entry.authorId;
  return (
    <Panel role="article">
      <Byline entry={entry} avatarSize={kind === 'post' ? 40 : 32}>
        {!isMine && entry.canDelete && (
          <DeleteButton kind={kind} id={entry.id} author={entry.author} onDeleted={onGone} />
        )}
        {isMine ? (
          <DeleteButton kind={kind} id={entry.id} onDeleted={onGone} />
        ) : (
          <MoreMenu kind={kind} id={entry.id} author={entry.author} onBlocked={onGone} />
        )}
      </Byline>
      {children}
    </Panel>
  );
}
