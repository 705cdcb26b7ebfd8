import styles from '../../../styles/Circle/friends.styles';
import { Text } from '../../Common';

/** A heading among the rows of a flush list. */
export default function ListHeading({ title }) {
  return (
    <Text role="heading" aria-level={2} variant="eyebrow" tone="third" style={styles.listHeading}>
      {title}
    </Text>
  );
}
