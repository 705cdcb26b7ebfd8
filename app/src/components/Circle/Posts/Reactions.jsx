import { counted } from '../../../helpers/Scoring/cardText.helper';
import useLike from '../../../hooks/Circle/useLike';
import styles from '../../../styles/Circle/circle.styles';
import { Icon, Row, Tappable, Text } from '../../Common';

function Reaction({ icon, tone = 'second', text, ...props }) {
  return (
    <Tappable style={styles.reaction} {...props}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="label" tone={tone} figures>
        {text}
      </Text>
    </Tappable>
  );
}

export default function Reactions({ post, onComment }) {
  const { liked, count, toggle } = useLike(post);
  const comments = post.commentCount > 0 ? counted(post.commentCount, 'comment') : 'Comment';
  return (
    <Row gap="none" wrap style={styles.reactions}>
      <Reaction
        role="checkbox"
        aria-checked={liked}
        label={`Like, ${counted(count, 'like')}`}
        icon={liked ? 'heart' : 'heart-outline'}
        tone={liked ? 'bad' : undefined}
        text={count > 0 ? counted(count, 'like') : 'Like'}
        onPress={toggle}
      />
      <Reaction label={comments} icon="comment-outline" text={comments} onPress={onComment} />
    </Row>
  );
}
