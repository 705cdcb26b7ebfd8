import { memo } from 'react';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Icon } from '../../Common';
import KeyButton from './KeyButton';

/** One button of a score row, showing its `text` or an `icon`. `kind` is `par` or `stat`. */
export default memo(function ScoreKey({
  value,
  text = value,
  icon,
  kind,
  chosen,
  role = 'radio',
  label,
  disabled,
  onPress,
}) {
  return (
    <KeyButton
      role={role}
      label={label}
      checked={role === 'radio' ? chosen : undefined}
      disabled={disabled}
      onPress={() => onPress(value)}
      look={[styles.key, kind && styles[`${kind}Key`], chosen && styles.chosenKey]}
      face={[kind === 'stat' ? styles.keyWord : styles.keyFigure, chosen && styles.chosenKeyText]}
      icon={icon && <Icon name={icon} tone={chosen ? 'onDark' : 'ink'} />}
      text={text}
    />
  );
});
