import { NEWS_CATEGORIES, NEWS_TYPES } from '../../constants/news.constants';
import { formatAgo } from '../../helpers/Common/calendar.helper';
import { dotted } from '../../helpers/Courses/courseText.helper';
import { Badge, Row, SampleBadge, Stack, Text } from '../Common';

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
