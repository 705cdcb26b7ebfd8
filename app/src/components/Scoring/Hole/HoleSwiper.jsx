import { memo } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { followedBy, SWIPE, turnOf } from '../../../helpers/Scoring/swipe.helper';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';

/** Its children follow a sideways drag, and `onTurn` gets 1 or −1 when it goes far or fast enough. */
export default memo(function HoleSwiper({ hasPrevious, hasNext, onTurn, children }) {
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('hole-swipe')
    .activeOffsetX([-SWIPE.slop, SWIPE.slop])
    .failOffsetY([-SWIPE.slop, SWIPE.slop])
    .onUpdate(({ translationX }) => {
      offset.set(followedBy(translationX, { hasPrevious, hasNext }));
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const step = wasReleased ? turnOf(translationX, velocityX, { hasPrevious, hasNext }) : 0;
      if (step) {
        scheduleOnRN(onTurn, step);
        offset.set(step * SWIPE.slideIn);
      }
      offset.set(withTiming(0, { duration: SWIPE.slideMs }));
    });

  return (
    <GestureHandlerRootView style={styles.swiper}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[layout.fill, following]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
