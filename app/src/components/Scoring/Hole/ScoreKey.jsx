import { memo } from 'react';
import { Text, View } from 'react-native';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Icon, Tappable } from '../../Common';

/** One button of a score row, showing its `text` or an `icon`. `kind` is `par` or `stat`. */
export default memo(function ScoreKey({ value, text = value, icon, kind, chosen, role = 'radio', onPress, ...props }) {
  const face = [kind === 'stat' ? styles.keyWord : styles.keyFigure, chosen && styles.chosenKeyText];
  return (
    <Tappable
      repeatable
      role={role}
      aria-checked={role === 'radio' ? chosen : undefined}
      onPress={() => onPress(value)}
      style={styles.keyTarget}
      {...props}
    >
      <View style={[styles.key, kind && styles[`${kind}Key`], chosen && styles.chosenKey]}>
        {icon ? (
          <Icon name={icon} tone={chosen ? 'onDark' : 'ink'} />
        ) : (
          <Text maxFontSizeMultiplier={1.3} style={face}>
            {text}
          </Text>
        )}
      </View>
    </Tappable>
  );
});
