import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/**
 * A view that reads fingers. `onTap(point)` and `onPinch(growth, point)` are in its own points, and `onDrag(step)` is
 * in the screen's. Without `onDrag`, a drag is left to the page.
 */
export default function TouchSurface({ name, onTap, onDrag, onPinch, ...props }) {
  const drag = Gesture.Pan()
    .withTestId(`${name}-drag`)
    .runOnJS(true)
    .enabled(Boolean(onDrag))
    .maxPointers(1)
    .minDistance(onTap ? 8 : 1)
    .onChange(({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(Boolean(onPinch))
    .onChange(({ scaleChange, focalX, focalY }) => onPinch(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(Boolean(onTap))
    .maxDistance(8)
    .onStart(({ x, y }) => onTap({ x, y }));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), tap)}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
