import useOnline from '../../../hooks/Common/useOnline';
import controls from '../../../styles/Common/controls.styles';
import styles from '../../../styles/Common/page.styles';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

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
