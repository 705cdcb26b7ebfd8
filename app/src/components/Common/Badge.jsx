import styles from '../../styles/Common/surfaces.styles';
import { tints } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function Badge({ label, tint = 'neutral', icon }) {
  const { ground, text } = tints[tint];
  // The outer row keeps the badge as wide as its words when it stands in a column.
  return (
    <Row>
      <Row style={[styles.badge, { backgroundColor: ground }]}>
        {icon ? <Icon name={icon} size={14} tone={text} /> : null}
        <Text variant="tag" tone={text} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export const SampleBadge = () => <Badge label="Sample" tint="warning" />;
