import { useState } from 'react';
import { View } from 'react-native';
import { clamp } from '../../../helpers/Courses/holeFrame.helper';
import styles from '../../../styles/Courses/guide.styles';
import { IconButton } from '../../Common';
import TouchSurface from './TouchSurface';

const CLOSEST = 4;
const ONE_STEP = 2.5;
const WHOLE = { scale: 1, x: 0, y: 0 };

/**
 * Pinch to zoom, then drag to look around. The button does the same for one hand, closing in on the top. The child is
 * `(scale) => node`, and `onTap` gets a point of the unzoomed picture.
 */
export default function Zoomable({ width, height, onTap, children }) {
  const [view, setView] = useState(WHOLE);
  const zoomed = view.scale > 1;

  function inBounds(scale, x, y) {
    const within = (shift, side) => clamp(shift, (side * (1 - scale)) / 2, (side * (scale - 1)) / 2);
    return { scale, x: within(x, width), y: within(y, height) };
  }

  const pinch = (wanted, fingers) =>
    setView(({ scale, x, y }) => {
      const next = clamp(scale * wanted, 1, CLOSEST);
      const about = (shift, focus) => focus + ((shift - focus) * next) / scale;
      return inBounds(next, about(x, fingers.x - width / 2), about(y, fingers.y - height / 2));
    });
  const drag = (step) => setView(({ scale, x, y }) => inBounds(scale, x + step.x, y + step.y));
  const unzoomed = (at, shift, side) => side / 2 + (at - side / 2 - shift) / view.scale;
  const tap = ({ x, y }) => onTap?.({ x: unzoomed(x, view.x, width), y: unzoomed(y, view.y, height) });
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];

  return (
    <View style={styles.picture}>
      <TouchSurface name="picture" onTap={tap} onPinch={pinch} onDrag={zoomed ? drag : undefined}>
        <View style={{ width, height, transform }}>{children(view.scale)}</View>
      </TouchSurface>
      <IconButton
        icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={zoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setView(zoomed ? WHOLE : inBounds(ONE_STEP, 0, Infinity))}
        style={styles.zoomButton}
      />
    </View>
  );
}
