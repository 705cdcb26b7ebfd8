import { percentOff } from '@golf-community/rules/booking/booking';
import { formatMoney } from '@golf-community/rules/booking/money';
import { counted, dotted } from '../../helpers/Common/wording.helper';
import { formatJourney, placeOf } from '../../helpers/Courses/courseText.helper';
import useLengthUnit from '../../hooks/Courses/useLengthUnit';
import styles from '../../styles/Booking/teeTimes.styles';
import { Badge, Panel, Row, SampleBadge, Stack, Text } from '../Common';
import CourseEmblem from '../Courses/CourseEmblem';
import ListPrice from './ListPrice';

export default function OfferPanel({ course, onPress }) {
  const [unit] = useLengthUnit();
  const { offer, distanceKm } = course;
  const times = [...new Set([offer.firstTime, offer.lastTime])].join('–');
  const discount = percentOff(offer);

  return (
    <Panel onPress={onPress} style={styles.offer}>
      <Row gap="md">
        <CourseEmblem course={course} />
        <Stack gap="none" fill>
          <Text variant="strong" numberOfLines={2}>
            {course.name}
          </Text>
          <Text variant="small" tone="third" numberOfLines={1}>
            {dotted([distanceKm != null && formatJourney(distanceKm, unit), placeOf(course)])}
          </Text>
          <Row wrap gap="xs">
            <Text variant="small" tone="second" figures>
              {dotted([counted(offer.slotCount, 'tee time'), times])}
            </Text>
            {course.sample && <SampleBadge />}
          </Row>
        </Stack>
      </Row>
      <Row wrap spread>
        <Row gap="xs" wrap style={styles.prices}>
          <Text variant="small" tone="third">
            From
          </Text>
          <Text variant="strong" tone="accent" figures>
            {formatMoney(offer.discountPrice, offer.currency)}
          </Text>
          <ListPrice slot={offer} />
        </Row>
        {discount > 0 && <Badge label={`${discount}% off`} tint="good" />}
      </Row>
    </Panel>
  );
}
