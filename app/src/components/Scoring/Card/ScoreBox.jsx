import { TextInput, View } from 'react-native';
import fields from '../../../styles/Common/fields.styles';
import styles from '../../../styles/Scoring/paperCard.styles';
import { colors } from '../../../theme';
import { Row, Text } from '../../Common';

/** While in focus it shows `draft` over a faded score, so that typing replaces the score and never adds to it. */
export default function ScoreBox({ hole, score, draft, invalid, ...input }) {
  const shown = String(score ?? '');
  return (
    <View style={[styles.box, invalid && fields.invalid, draft !== null && fields.focused]}>
      <TextInput
        aria-label={`Hole ${hole.number}, par ${hole.par}`}
        aria-invalid={invalid}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        maxFontSizeMultiplier={1.3}
        value={draft ?? shown}
        placeholder={shown}
        placeholderTextColor={colors.edge}
        style={[styles.input, styles.figure]}
        {...input}
      />
      <Row spread gap="none" aria-hidden style={styles.corners}>
        <Text variant="tag" maxFontSizeMultiplier={1}>
          {hole.number}
        </Text>
        <Text variant="caption" tone="third" maxFontSizeMultiplier={1}>
          P{hole.par}
        </Text>
      </Row>
    </View>
  );
}
