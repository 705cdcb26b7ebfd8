import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { colors } from '../../theme';

/** Always decoration: whatever holds an icon carries the label. */
export default memo(function Icon({ name, size = 22, tone = 'ink', style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[tone]} style={style} />;
});
