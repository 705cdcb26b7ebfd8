import layout from '../../styles/layout.styles';
import styles from '../../styles/cardGrid.styles';
import { Row } from '../Common';
import { FormField } from '../Form';

export default function RatingFields({ form, autoFocus }) {
  return (
    <Row gap="md" style={styles.pair}>
      <FormField
        form={form}
        name="courseRating"
        label="Course rating"
        hint="Like 71.9"
        inputMode="decimal"
        maxLength={5}
        autoFocus={autoFocus}
        style={layout.fill}
      />
      <FormField
        form={form}
        name="slope"
        label="Slope"
        hint="55 to 155"
        inputMode="numeric"
        maxLength={3}
        style={layout.fill}
      />
    </Row>
  );
}
