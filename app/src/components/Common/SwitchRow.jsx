import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import styles from '../../styles/controls.styles';
import { colors } from '../../theme';
import Row from './Row';
import Text from './Text';

export default function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={styles.switchLabel}
      >
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="third">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch aria-label={label} value={value} onValueChange={onChange} disabled={disabled} color={colors.accent} />
    </Row>
  );
}
