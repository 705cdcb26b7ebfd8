import { formatDate } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import useSession from '../../../hooks/Account/useSession';
import MoreMenu from '../../Circle/Moderation/MoreMenu';
import Byline from '../../Circle/Posts/Byline';
import { Badge, Panel, Row, Text } from '../../Common';
import PhotoGrid from '../../Common/Media/PhotoGrid';
import AspectRatings from './AspectRatings';
import Stars from './Stars';

export default function ReviewPanel({ review, brief }) {
  const { author, stars, text, playedHere, createdAt, editedAt } = review;
  const mine = useSession().user?.id === author.id;
  return (
    <Panel>
      <Byline
        entry={review}
        avatarSize={40}
        caption={dotted([mine && 'Your review', formatDate(createdAt), editedAt && 'Edited'])}
      >
        <MoreMenu kind="review" id={review.id} author={author} />
      </Byline>
      <Row wrap>
        <Stars stars={stars} size={18} />
        {playedHere && <Badge label="Played here" tint="good" icon="check" />}
      </Row>
      {text ? (
        <Text tone="second" numberOfLines={brief ? 4 : undefined}>
          {text}
        </Text>
      ) : null}
      <AspectRatings ratings={review} />
      {!brief && review.mediaUrls?.length > 0 && <PhotoGrid urls={review.mediaUrls} />}
    </Panel>
  );
}
