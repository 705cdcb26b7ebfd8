import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { runOnJS, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const SIDEWAYS = 20;
const ENOUGH = 70;
const FLICK_SECONDS = 0.1;

/** Follows a sideways swipe and calls `onTurn(1)` or `onTurn(-1)`. Scrolling up and down is left to the page. */
export default function PageTurner({ onTurn, children }) {
  const shift = useSharedValue(0);
  const swipe = Gesture.Pan()
    .withTestId('turn-page')
    .maxPointers(1)
    .activeOffsetX([-SIDEWAYS, SIDEWAYS])
    .failOffsetY([-SIDEWAYS, SIDEWAYS])
    .onUpdate(({ translationX }) => shift.set(translationX / 2))
    .onEnd(({ translationX, velocityX }, completed) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (completed && Math.abs(reach) > ENOUGH) {
        shift.set(-shift.get());
        runOnJS(onTurn)(reach < 0 ? 1 : -1);
      }
      shift.set(withTiming(0, { duration: 180 }));
    });
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={moved}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
