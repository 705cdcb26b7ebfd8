import { ActivityIndicator } from 'react-native';
import styles from '../../styles/Common/controls.styles';
import { colors } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const LARGEST_SIDE_BY_SIDE = 1.5;

const KINDS = {
  primary: { ground: 'charcoal', edge: 'charcoal', tone: 'onDark' },
  secondary: { ground: 'panel', edge: 'rule', tone: 'ink' },
  quiet: { ground: 'clear', edge: 'clear', tone: 'accent' },
  danger: { ground: 'clear', edge: 'bad', tone: 'bad' },
  quietDanger: { ground: 'clear', edge: 'clear', tone: 'bad' },
  sky: { ground: 'sky', edge: 'sky', tone: 'ink' },
  onDark: { ground: 'layerMid', edge: 'clear', tone: 'onDark' },
  quietOnDark: { ground: 'clear', edge: 'clear', tone: 'sky' },
};

export default function Button({ label, kind = 'primary', icon, busy, compact, fill, onPress, style, ...props }) {
  const { ground, edge, tone } = KINDS[kind];
  const paint = { backgroundColor: colors[ground], borderColor: colors[edge] };
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, paint, compact && styles.compactButton, fill && styles.fillingButton, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-label="Working" color={colors[tone]} /> : null}
      {icon && !busy ? <Icon name={icon} size={20} tone={tone} /> : null}
      <Text
        variant={compact ? 'label' : 'strong'}
        tone={tone}
        centred
        maxFontSizeMultiplier={fill ? LARGEST_SIDE_BY_SIDE : 2}
        style={styles.shrinking}
      >
        {label}
      </Text>
    </Tappable>
  );
}
