import { memo } from 'react';
import { View } from 'react-native';
import styles from '../../styles/Common/controls.styles';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/** `count` draws a badge; say the number in `label` too. */
export default memo(function IconButton({ icon, tone, filled, count, style, ...props }) {
  return (
    <Tappable repeatable style={[styles.iconButton, filled && styles.filledIconButton, style]} {...props}>
      <Icon name={icon} size={24} tone={tone} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="tag" tone="onDark" allowFontScaling={false}>
            {count > 9 ? '9+' : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
});
