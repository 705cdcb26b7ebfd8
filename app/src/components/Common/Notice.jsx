import styles from '../../styles/Common/surfaces.styles';
import { tints } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const ICONS = { good: 'check-circle-outline', warning: 'alert-outline', bad: 'alert-circle-outline' };

/** A tinted line that stays on the page. A bad one is read out as it appears. */
export default function Notice({ message, tint = 'accent', icon, children }) {
  const { ground, text } = tints[tint];
  return (
    <Row style={[styles.notice, { backgroundColor: ground }]}>
      <Icon name={icon ?? ICONS[tint] ?? 'information-outline'} size={20} tone={text} />
      <Stack gap="sm" fill>
        <Text variant="small" tone={text} role={tint === 'bad' ? 'alert' : undefined}>
          {message}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
