import { Fragment, useRef, useState } from 'react';
import { View } from 'react-native';
import { showToast } from '../../../helpers/Common/toast.helper';
import { haptics } from '../../../helpers/Device/touch.helper';
import { boxTotal, MOST_STROKES, typeIntoBoxes } from '../../../helpers/Scoring/paperCard.helper';
import styles from '../../../styles/Scoring/paperCard.styles';
import { Row, Stack, Text } from '../../Common';
import { Field } from '../../Common/Form';
import ScoreBox from './ScoreBox';

const HINT = 'Just type: each score moves on. 0 is a pick-up. After an ace, tap the next hole.';
const TOO_HIGH = `A hole takes up to ${MOST_STROKES} strokes. For more, type ${MOST_STROKES}, or 0 for a pick-up.`;

/**
 * Copies a paper card. `holes` are nine or eighteen `{ number, par }`, and `value` has a box for each (see
 * paperCard.helper). With an `error`, the empty boxes are marked.
 */
export default function StrokesField({ holes, value, onChange, autoFocus, hint = HINT, ...field }) {
  const inputs = useRef([]);
  const [cursor, setCursor] = useState(null);

  function moveTo(position, draft = '') {
    setCursor(position < holes.length ? { position, draft } : null);
    if (position < holes.length) inputs.current[position].focus();
    else inputs.current.forEach((input) => input?.blur());
  }

  function type(position, text) {
    const { boxes, next, waiting, tooHigh } = typeIntoBoxes(value, position, text);
    if (text === '') return erase(position);
    if (tooHigh) {
      haptics.refuse();
      showToast(TOO_HIGH);
    }
    onChange(boxes);
    moveTo(next, waiting ? '1' : '');
  }

  function erase(position) {
    onChange(value.map((box, i) => (i === position ? null : box)));
    moveTo(position);
  }

  // Deleting from an empty draft changes no text, so only the key tells of it.
  function pressKey(position, key) {
    if (key === 'Backspace' && !cursor?.draft) erase(value[position] === null ? Math.max(0, position - 1) : position);
  }

  const box = (position) => (
    <ScoreBox
      key={position}
      ref={(input) => void (inputs.current[position] = input)}
      hole={holes[position]}
      score={value[position]}
      draft={cursor?.position === position ? cursor.draft : null}
      invalid={Boolean(field.error) && value[position] === null}
      autoFocus={autoFocus && position === 0}
      onFocus={() => setCursor((now) => (now?.position === position ? now : { position, draft: '' }))}
      onBlur={() => setCursor((now) => (now?.position === position ? null : now))}
      onChangeText={(text) => type(position, text)}
      onKeyPress={({ nativeEvent }) => pressKey(position, nativeEvent.key)}
      onSubmitEditing={() => moveTo(position + 1)}
    />
  );

  // Five across keeps each box wide enough for a thumb, and all four rows above the number pad.
  return (
    <Field hint={hint} {...field}>
      <Stack gap="xs">
        {(holes.length === 18 ? [0, 9] : [0]).map((first) => (
          <Fragment key={first}>
            <Row gap="xs">{[0, 1, 2, 3, 4].map((i) => box(first + i))}</Row>
            <Row gap="xs">
              {[5, 6, 7, 8].map((i) => box(first + i))}
              <NineTotal label={holes[first].number === 1 ? 'Out' : 'In'} boxes={value.slice(first, first + 9)} />
            </Row>
          </Fragment>
        ))}
      </Stack>
    </Field>
  );
}

function NineTotal({ label, boxes }) {
  return (
    <View accessible style={[styles.box, styles.totalBox]}>
      <Text variant="tag" tone="second" maxFontSizeMultiplier={1} style={styles.corners}>
        {label}
      </Text>
      <Text variant="heading" tone="second" figures maxFontSizeMultiplier={1.3} style={styles.figure}>
        {boxTotal(boxes) ?? '—'}
      </Text>
    </View>
  );
}
