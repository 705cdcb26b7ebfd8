import { formatDay } from '../../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import useOpenGolfer from '../../../hooks/Circle/useOpenGolfer';
import { useLike } from '../../../hooks/Circle/usePosts';
import styles from '../../../styles/Circle/circle.styles';
import { Chip, Icon, IconDisc, Row, Stack, Tappable, Text } from '../../Common';
import Clip from '../../Common/Media/Clip';
import PhotoGrid from '../../Common/Media/PhotoGrid';
import RoundResult from '../../Rounds/RoundResult';
import WritingPanel from './WritingPanel';

const TALLEST = 4 / 5;
const WIDEST = 2;

function PostMedia({ media }) {
  if (media.length === 0) return null;
  const [{ url, kind, width, height }] = media;
  const aspectRatio = media.length > 1 ? WIDEST : Math.min(WIDEST, Math.max(TALLEST, width / height));
  return kind === 'video' ? (
    <Clip url={url} posterUrl={url} aspectRatio={aspectRatio} />
  ) : (
    <PhotoGrid urls={media.map((photo) => photo.url)} aspectRatio={aspectRatio} />
  );
}

function PostedAchievement({ achievement: { title, detail, courseName } }) {
  return (
    <Row accessible gap="md" style={styles.attachment}>
      <IconDisc name="trophy-outline" tint="dark" size={44} />
      <Stack gap="none" fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="third">
          {dotted([detail, courseName])}
        </Text>
      </Stack>
    </Row>
  );
}

function PostedRound({ round }) {
  const { teeName, thru } = round.result;
  return (
    <Row accessible gap="md" style={styles.attachment}>
      <Stack gap="none" fill>
        <Text variant="strong">{round.courseName}</Text>
        <Text variant="small" tone="third">
          {dotted([formatDay(round.startedAt), teeName, thru < 18 && counted(thru, 'hole')])}
        </Text>
      </Stack>
      {thru > 0 && <RoundResult {...round} />}
    </Row>
  );
}

function Tagged({ golfers }) {
  const openGolfer = useOpenGolfer();
  return (
    <Row wrap gap="xs">
      <Text variant="small" tone="third">
        With
      </Text>
      {golfers.map(({ id, displayName }) => (
        <Chip key={id} role="link" label={displayName} onPress={() => openGolfer(id)} />
      ))}
    </Row>
  );
}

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

function Reactions({ post, onComment }) {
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

export default function PostPanel({ post, onComment, onGone }) {
  const { text, media, round, achievement, tagged } = post;
  const lostItsRound = !text && !round && !achievement && media.length === 0;
  return (
    <WritingPanel kind="post" entry={post} onGone={onGone}>
      {text ? <Text>{text}</Text> : null}
      {lostItsRound && <Text tone="third">This round has been deleted.</Text>}
      {tagged.length > 0 && <Tagged golfers={tagged} />}
      <PostMedia media={media} />
      {achievement && <PostedAchievement achievement={achievement} />}
      {round && <PostedRound round={round} />}
      <Reactions post={post} onComment={onComment} />
    </WritingPanel>
  );
}
