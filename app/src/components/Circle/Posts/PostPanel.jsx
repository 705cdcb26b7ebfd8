import { namesText } from '../../../helpers/Rounds/roundText.helper';
import { Text } from '../../Common';
import PostedAchievement from './PostedAchievement';
import PostedRound from './PostedRound';
import PostMedia from './PostMedia';
import Reactions from './Reactions';
import EntryCard from './WritingPanel';

export default function PostCard({ post, onComment, onGone }) {
  const { text, media, round, achievement, tagged } = post;
  const lostItsRound = !text && !round && !achievement && media.length === 0;
  return (
    <EntryCard kind="post" entry={post} onGone={onGone}>
      {text ? <Text>{text}</Text> : null}
      {lostItsRound && <Text tone="third">This round has been deleted.</Text>}
      {tagged.length > 0 && (
        <Text variant="small" tone="third">
          With {namesText(tagged.map((golfer) => golfer.displayName))}
        </Text>
      )}
      <PostMedia media={media} />
      {achievement && <PostedAchievement achievement={achievement} />}
      {round && <PostedRound round={round} />}
      <Reactions post={post} onComment={onComment} />
    </EntryCard>
  );
}
