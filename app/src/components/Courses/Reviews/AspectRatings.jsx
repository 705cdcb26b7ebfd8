import { REVIEW_ASPECTS } from '@golf-community/rules/schemas/course';
import { Badge, Row } from '../../Common';

/** Whichever of condition, pace and value have stars, in one review or on average. */
export default function AspectRatings({ ratings, decimals = 0 }) {
  const rated = Object.entries(REVIEW_ASPECTS).filter(([aspect]) => ratings?.[aspect]);
  if (rated.length === 0) return null;
  return (
    <Row wrap>
      {rated.map(([aspect, label]) => (
        <Badge key={aspect} tint="neutral" icon="star" label={`${label} ${ratings[aspect].toFixed(decimals)}`} />
      ))}
    </Row>
  );
}
