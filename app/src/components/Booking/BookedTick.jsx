import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import useReducedMotion from '../../hooks/Common/useReducedMotion';
import styles from '../../styles/Booking/teeTimes.styles';
import { Icon, Stack, Text } from '../Common';

export default function BookedTick() {
  const still = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(still ? 1 : 0.4));

  useEffect(() => {
    Animated.spring(scale, { toValue: 1, friction: 6, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [scale]);

  return (
    <Stack gap="md" style={styles.success}>
      <Animated.View style={[styles.tick, { transform: [{ scale }] }]}>
        <Icon name="check" size={56} tone="onDark" />
      </Animated.View>
      <Text role="heading" aria-level={2} variant="title" centred>
        You’re booked
      </Text>
    </Stack>
  );
}
