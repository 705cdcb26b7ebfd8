import { canKeepApp } from '../../../helpers/Device/keptApp.helper';
import useOnline from '../../../hooks/Common/useOnline';
import controls from '../../../styles/Common/controls.styles';
import styles from '../../../styles/Common/page.styles';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

const STAY_ON_PAGE = 'Keep this page open: it can’t reopen offline';

/** With a signal it shows only a `warning`. */
export default function NoSignalStrip({ note, warning }) {
  const offline = note ? `You’re offline. ${note}` : 'You’re offline';
  const online = useOnline();
  const message = online ? warning : offline;
  if (!message) return null;
  return (
    <Row role="status" aria-live="polite" style={styles.noSignal}>
      <Icon name="cloud-off-outline" size={16} tone="warning" />
      <Text variant="tag" tone="warning" style={controls.shrinking}>
        {online || canKeepApp ? message : `${message}\n${STAY_ON_PAGE}`}
      </Text>
    </Row>
  );
}
