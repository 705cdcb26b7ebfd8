import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import styles from '../../styles/Common/controls.styles';
import { colors } from '../../theme';
import ControlLabel from './ControlLabel';
import Row from './Row';

export default function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={styles.switchLabel}
      >
        <ControlLabel label={label} hint={hint} />
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} color={colors.accent} />
    </Row>
  );
}
