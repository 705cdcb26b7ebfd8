import { Image, StyleSheet, View } from 'react-native';
import { mediaUri } from '../../helpers/Common/mediaUrl.helper';
import { asPicture } from '../../helpers/Common/spoken.helper';
import styles from '../../styles/Common/surfaces.styles';
import { tints } from '../../theme';
import Text from './Text';

const AVATAR_TINTS = [tints.accent, tints.good, tints.warning, tints.bad];

function initialsOf(name) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

/** Initials, on a tint that stays the same for a name. Decoration beside the name, unless it has a `label`. */
export default function Avatar({ name, uri, size = 40, tint, label }) {
  const nameSum = [...(name ?? '')].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  const { ground, text } = tints[tint] ?? AVATAR_TINTS[nameSum % AVATAR_TINTS.length];
  return (
    <View
      {...(label ? asPicture(label) : { 'aria-hidden': true })}
      style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}
    >
      <Text
        variant="tag"
        tone={text}
        allowFontScaling={false}
        style={{ fontSize: Math.max(12, size * 0.38), lineHeight: size }}
      >
        {initialsOf(name ?? '')}
      </Text>
      {uri ? <Image source={{ uri: mediaUri(uri, { small: true }) }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
