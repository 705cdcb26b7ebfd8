import { STAR_WORDS } from '../../../constants/courses.constants';
import { haptics } from '../../../helpers/Device/touch.helper';
import styles from '../../../styles/Courses/reviews.styles';
import { Icon, Row, Tappable } from '../../Common';
import { Field } from '../../Common/Form';

export default function StarsField({ label, value, onChange, error }) {
  function choose(stars) {
    haptics.choose();
    onChange(stars);
  }

  return (
    <Field label={label} hint={STAR_WORDS[value - 1] ?? 'Tap a star.'} error={error}>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {STAR_WORDS.map((word, place) => (
          <Tappable
            key={word}
            role="radio"
            label={`${place + 1} ${place ? 'stars' : 'star'}`}
            aria-checked={value === place + 1}
            onPress={() => choose(place + 1)}
            style={styles.starTarget}
          >
            <Icon name={place < value ? 'star' : 'star-outline'} size={44} tone={place < value ? 'star' : 'edge'} />
          </Tappable>
        ))}
      </Row>
    </Field>
  );
}
