import useOnline from '../../hooks/useOnline';
import controls from '../../styles/controls.styles';
import styles from '../../styles/page.styles';
import Icon from '../Common/Icon';
import Row from '../Common/Row';
import Text from '../Common/Text';

export default function NoSignalStrip({ note }) {
  if (useOnline()) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.noSignal}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text variant="tag" tone="warning" style={controls.shrinking}>
        {note ? `You’re offline. ${note}` : 'You’re offline'}
      </Text>
    </Row>
  );
}
