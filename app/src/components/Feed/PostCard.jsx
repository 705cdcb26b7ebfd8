import { namesText } from '../../helpers/roundText.helper';
import { Card, Text } from '../Common';
import Byline from './Byline';
import PostedAchievement from './PostedAchievement';
import PostedRound from './PostedRound';
import PostMedia from './PostMedia';
import Reactions from './Reactions';

export default function PostCard({ post, onComment, onDeleted }) {
  const { text, media, round, achievement, tagged } = post;
  const lostItsRound = !text && !round && !achievement && media.length === 0;
  return (
    <Card role="article">
      <Byline kind="post" item={post} onDeleted={onDeleted} />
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
    </Card>
  );
}
