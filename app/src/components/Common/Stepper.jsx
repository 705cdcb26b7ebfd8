import { haptics } from '../../helpers/Device/touch.helper';
import styles from '../../styles/Common/controls.styles';
import ControlLabel from './ControlLabel';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

/** Its buttons are named "Decrease Putts" and "Increase Putts". From a null value, either one goes to `start`. */
export default function Stepper({ label, hint, value, onChange, min = 0, max = Infinity, start = min, disabled }) {
  const unset = value == null;

  function step(by) {
    haptics.choose();
    onChange(unset ? start : value + by);
  }

  return (
    <Row gap="xs">
      <Stack gap="none" fill>
        <ControlLabel label={label} hint={hint} />
      </Stack>
      <IconButton
        filled
        icon="minus"
        label={`Decrease ${label}`}
        disabled={disabled || (!unset && value <= min)}
        onPress={() => step(-1)}
      />
      <Text variant="heading" centred figures aria-live="polite" style={styles.stepperValue}>
        {value ?? '–'}
      </Text>
      <IconButton
        filled
        icon="plus"
        label={`Increase ${label}`}
        disabled={disabled || (!unset && value >= max)}
        onPress={() => step(1)}
      />
    </Row>
  );
}
