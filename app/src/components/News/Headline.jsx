import { NEWS_CATEGORIES } from '../../constants/news.constants';
import { formatAgo } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Common/wording.helper';
import { Badge, Row, SampleBadge, Stack, Text } from '../Common';

const NEWS_TYPES = {
  article: { label: 'Article', icon: 'text-box-outline' },
  album: { label: 'Album', icon: 'image-multiple-outline' },
  video: { label: 'Video', icon: 'play-circle-outline' },
  poll: { label: 'Poll', icon: 'poll' },
  quiz: { label: 'Quiz', icon: 'help-circle-outline' },
};

export default function Headline({ item, variant }) {
  return (
    <Stack gap="sm">
      <Row wrap>
        <Badge {...NEWS_TYPES[item.type]} tint="accent" />
        {item.sample && <SampleBadge />}
      </Row>
      <Text variant={variant}>{item.title}</Text>
      <Text variant="caption" tone="third">
        {dotted([NEWS_CATEGORIES[item.category], formatAgo(item.publishedAt)])}
      </Text>
    </Stack>
  );
}
