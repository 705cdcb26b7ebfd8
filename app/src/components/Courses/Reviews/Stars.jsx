import { STAR_WORDS } from '../../../constants/courses.constants';
import { Icon, Row } from '../../Common';

function starAt(place, stars) {
  if (stars >= place + 0.75) return 'star';
  return stars >= place + 0.25 ? 'star-half-full' : 'star-outline';
}

export default function Stars({ stars, size = 16 }) {
  return (
    <Row gap="none" accessible role="img" aria-label={`${Number(stars.toFixed(1))} out of 5 stars`}>
      {STAR_WORDS.map((word, place) => (
        <Icon key={word} name={starAt(place, stars)} size={size} tone="star" />
      ))}
    </Row>
  );
}
