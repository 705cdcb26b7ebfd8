import { View } from 'react-native';
import { grouped } from '../../../helpers/Common/wording.helper';
import { reviewCountText } from '../../../helpers/Courses/courseText.helper';
import styles from '../../../styles/Courses/reviews.styles';
import { Panel, Row, Stack, Text } from '../../Common';
import AspectRatings from './AspectRatings';
import Stars from './Stars';

export default function RatingHistogram({ ratings: { avgRating, reviewCount, starCounts }, aspects }) {
  const bars = starCounts.map((count, place) => ({ stars: place + 1, count })).reverse();
  return (
    <Panel>
      <Row gap="xl" wrap>
        <Stack gap="xs" style={styles.average}>
          <Text variant="display">{avgRating.toFixed(1)}</Text>
          <Stars stars={avgRating} />
          <Text variant="small" tone="third">
            {reviewCountText(reviewCount)}
          </Text>
        </Stack>
        <Stack gap="xs" fill style={styles.histogram}>
          {bars.map(({ stars, count }) => (
            <Row key={stars} accessible role="img" aria-label={`${stars}-star: ${reviewCountText(count)}`}>
              <Text variant="tag" figures>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / reviewCount}%` }]} />
              </View>
              <Text variant="caption" tone="third" figures style={styles.barCount}>
                {grouped(count)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
      <AspectRatings ratings={aspects} decimals={1} />
    </Panel>
  );
}
