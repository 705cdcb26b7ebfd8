import { memo, useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { claimSwipes } from '../../helpers/swipe.helper';
import useHole from '../../hooks/useHole';
import styles from '../../styles/holeEntry.styles';
import layout from '../../styles/layout.styles';

const SLOP = 20;
const TURN_DISTANCE = 72;
const FLICK_SECONDS = 0.1;
const SLIDE_IN = 80;

const SwipedList = memo(function SwipedList({ hasPrevious, hasNext, onPrevious, onNext, scrollRef, children }) {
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
        scheduleOnRN(step > 0 ? onNext : onPrevious);
        offset.set(step * SLIDE_IN);
      }
      offset.set(withTiming(0, { duration: 160 }));
    });

  return (
    <GestureHandlerRootView style={styles.swiper}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[layout.fill, following]}>
          <ScrollView ref={scrollRef}>{children}</ScrollView>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
});

/** Its children scroll, and follow a sideways drag, which turns the hole when it goes far or fast enough. */
export default function HoleSwiper({ entry, children }) {
  const { number, previous, next } = useHole().place;
  const scrollRef = useRef();
  useEffect(() => claimSwipes(scrollRef.current), []);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [number]);

  return (
    <SwipedList
      hasPrevious={Boolean(previous)}
      hasNext={Boolean(next)}
      onPrevious={entry.toPrevious}
      onNext={entry.toNext}
      scrollRef={scrollRef}
    >
      {children}
    </SwipedList>
  );
}
