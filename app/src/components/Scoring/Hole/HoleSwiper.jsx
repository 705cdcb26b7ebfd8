import { memo, useEffect, useRef } from 'react';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { claimSwipes } from '../../../helpers/Device/swipe.helper';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';

const SLOP = 20;
const TURN_DISTANCE = 72;
const FLICK_SECONDS = 0.1;
const SLIDE_IN = 80;

/** Its children follow a sideways drag, and `onTurn` gets 1 or −1 when it goes far or fast enough. */
export default memo(function HoleSwiper({ hasPrevious, hasNext, onTurn, children }) {
  const surface = useRef();
  useEffect(() => claimSwipes(surface.current), []);
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('hole-swipe')
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => {
      const leadsSomewhere = translationX < 0 ? hasNext : hasPrevious;
      offset.set(leadsSomewhere ? translationX : translationX / 5);
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      const step = reach < 0 ? 1 : -1;
      if (wasReleased && Math.abs(reach) > TURN_DISTANCE && (step > 0 ? hasNext : hasPrevious)) {
        scheduleOnRN(onTurn, step);
        offset.set(step * SLIDE_IN);
      }
      offset.set(withTiming(0, { duration: 160 }));
    });

  return (
    <GestureHandlerRootView style={styles.swiper}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View ref={surface} style={[layout.fill, following]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});
