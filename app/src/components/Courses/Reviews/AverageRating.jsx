import { grouped } from '../../../helpers/Common/wording.helper';
import { reviewCountText } from '../../../helpers/Courses/courseText.helper';
import { Icon, Row, Text } from '../../Common';

export default function AverageRating({ course: { avgRating, reviewCount }, dark }) {
  if (!reviewCount) return null;
  const average = avgRating.toFixed(1);
  return (
    <Row gap="xs" accessible role="img" aria-label={`${average} stars from ${reviewCountText(reviewCount)}`}>
      <Icon name="star" size={16} tone="star" />
      <Text variant="label" tone={dark ? 'onDark' : 'ink'}>
        {average}
      </Text>
      <Text variant="small" tone={dark ? 'onDarkSecond' : 'third'}>
        ({grouped(reviewCount)})
      </Text>
    </Row>
  );
}
