import { View } from 'react-native';
import useLargeText from '../../hooks/Common/useLargeText';
import layout from '../../styles/Common/layout.styles';
import styles from '../../styles/Common/surfaces.styles';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Tappable from './Tappable';
import Text from './Text';

/** A row that can be pressed ends in a chevron, unless `trailing` is given (null for nothing). */
export default function ListRow({ title, subtitle, value, icon, tint, leading, trailing, tone, style, ...props }) {
  const Surface = props.onPress ? Tappable : View;
  const leadsOn = Boolean(props.onPress) && trailing === undefined;
  // Large text needs the row's width, so the icon goes and the value moves under the title.
  const isLarge = useLargeText();
  const shownValue = value != null && (
    <Text tone="second" figures style={!isLarge && styles.rowValue}>
      {value}
    </Text>
  );
  return (
    <Surface style={[layout.row, styles.listRow, style]} {...props}>
      {icon ? !isLarge && <IconDisc name={icon} tint={tint} /> : leading}
      <View style={layout.fill}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="third">
            {subtitle}
          </Text>
        ) : null}
        {isLarge && shownValue}
      </View>
      {!isLarge && shownValue}
      {leadsOn ? <Icon name="chevron-right" tone="edge" /> : trailing}
    </Surface>
  );
}
