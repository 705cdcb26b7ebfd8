import { View } from 'react-native';
import { haptics } from '../../helpers/Device/touch.helper';
import styles from '../../styles/Common/controls.styles';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/** A checkbox when `selected` is given, and a button otherwise or when it `opens` a sheet. */
export default function Chip({ label, selected, icon, opens, onPress, ...props }) {
  const tone = selected ? 'onDark' : 'ink';
  const state = selected === undefined || opens ? {} : { role: 'checkbox', 'aria-checked': selected };

  function press() {
    haptics.choose();
    onPress();
  }

  return (
    <Tappable label={label} onPress={press} style={styles.chipTarget} {...state} {...props}>
      <View style={[styles.chip, selected && styles.chosenChip]}>
        {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.shrinking}>
          {label}
        </Text>
        {opens ? <Icon name="chevron-down" size={16} tone={tone} /> : null}
      </View>
    </Tappable>
  );
}
