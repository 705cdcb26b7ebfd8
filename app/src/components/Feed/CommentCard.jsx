import { Card, Text } from '../Common';
import Byline from './Byline';

export default function CommentCard({ comment }) {
  return (
    <Card>
      <Byline kind="comment" item={comment} />
      <Text tone="second">{comment.text}</Text>
    </Card>
  );
}
