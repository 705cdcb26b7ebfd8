import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import useReducedMotion from '../../hooks/Common/useReducedMotion';
import styles from '../../styles/Common/states.styles';
import Panel from './Panel';

// Most answers come sooner, and animating meanwhile would only slow their drawing.
const STILL_MS = 600;

export const Bone = ({ width = '100%', height = 14, style }) => (
  <View style={[styles.bone, { width, height }, style]} />
);

/** Pulses `count` ghost cards, or children made of `Bone`s in the shape of what is coming. */
export default function Skeleton({ count = 4, children }) {
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    const wait = setTimeout(() => pulse.start(), STILL_MS);
    return () => {
      clearTimeout(wait);
      pulse.stop();
    };
  }, [opacity, still]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.ghosts, { opacity }]}>
      {children ??
        Array.from({ length: count }, (_, position) => (
          <Panel key={position}>
            <Bone width="65%" height={20} />
            <Bone width="45%" />
            <Bone width="30%" />
          </Panel>
        ))}
    </Animated.View>
  );
}
