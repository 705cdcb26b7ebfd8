import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styles from '../../../styles/Courses/guide.styles';
import { IconButton } from '../../Common';

const CLOSEST = 4;
const ONE_STEP = 2.5;

/** Pinch to zoom, then drag to look around. The button does the same for one hand, closing in on the top. */
export default function Zoomable({ label, width, height, children }) {
  const [zoomed, setZoomed] = useState(false);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function show(scale, x, y) {
    'worklet';
    const within = (shift, side) => clamp(shift, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    view.set({ scale, x: within(x, width), y: within(y, height) });
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { scale, x, y } = view.get();
      const growth = clamp(scale * scaleChange, 1, CLOSEST) / scale;
      const aboutFingers = (shift, fingers) => fingers + (shift - fingers) * growth;
      show(scale * growth, aboutFingers(x, focalX - width / 2), aboutFingers(y, focalY - height / 2));
    })
    .onEnd(() => scheduleOnRN(setZoomed, view.get().scale > 1));

  const drag = Gesture.Pan()
    .enabled(zoomed)
    .minDistance(1)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      show(scale, x + changeX, y + changeY);
    });

  function toggle() {
    const scale = zoomed ? 1 : ONE_STEP;
    view.set(withTiming({ scale, x: 0, y: (height * (scale - 1)) / 2 }));
    setZoomed(!zoomed);
  }

  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.picture}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={label} collapsable={false}>
          <Animated.View style={[{ width, height }, moved]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={zoomed ? 'Zoom out' : 'Zoom in'}
        onPress={toggle}
        style={styles.zoomButton}
      />
    </View>
  );
}
