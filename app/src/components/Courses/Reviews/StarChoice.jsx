import { STAR_WORDS } from '../../../constants/courses.constants';
import { counted } from '../../../helpers/Common/wording.helper';
import { haptics } from '../../../helpers/Device/touch.helper';
import styles from '../../../styles/Courses/reviews.styles';
import { Icon, Row, Tappable } from '../../Common';

/** When `optional`, it is one of several on a screen, and a second tap on the chosen star clears it. */
export default function StarChoice({ label, value, onChange, optional, size = 44 }) {
  function choose(stars) {
    haptics.choose();
    onChange(optional && stars === value ? null : stars);
  }

  return (
    <Row gap="none" role="radiogroup" aria-label={label}>
      {STAR_WORDS.map((word, place) => (
        <Tappable
          key={word}
          role="radio"
          label={`${optional ? `${label}: ` : ''}${counted(place + 1, 'star')}`}
          aria-checked={value === place + 1}
          onPress={() => choose(place + 1)}
          style={styles.starTarget}
        >
          <Icon name={place < value ? 'star' : 'star-outline'} size={size} tone={place < value ? 'star' : 'edge'} />
        </Tappable>
      ))}
    </Row>
  );
}
