// The phone's gesture and animation libraries are too large for a browser's first download.
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { followedBy, SWIPE, turnOf } from '../../../helpers/Scoring/swipe.helper';
import useReducedMotion from '../../../hooks/Common/useReducedMotion';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';

const SCROLLS_ONLY_DOWN = { touchAction: 'pan-y', userSelect: 'none' };
const FLICK_MS = 100;

const pointOf = ({ clientX, clientY, timeStamp }) => ({ x: clientX, y: clientY, at: timeStamp });

function velocityAt(end, trail) {
  const from = trail.find(({ at }) => at < end.at && end.at - at <= FLICK_MS);
  return from ? (1000 * (end.x - from.x)) / (end.at - from.at) : 0;
}

export default memo(function HoleSwiper({ onTurn, children, ...ways }) {
  const surface = useRef();
  const drag = useRef(null);
  const isStill = useReducedMotion();

  useEffect(() => {
    // Chromium would end the drag in a fling, though nothing scrolls, and spend the next tap on stopping it.
    function keepFromFlinging(event) {
      if (!drag.current) return;
      const [{ start }, { x, y }] = [drag.current, pointOf(event.touches[0])];
      drag.current.setsOffSideways ??= Math.abs(x - start.x) > Math.abs(y - start.y);
      if (drag.current.setsOffSideways && event.cancelable) event.preventDefault();
    }
    surface.current.addEventListener('touchmove', keepFromFlinging, { passive: false });

    // A mouse's drag ends in a click on the button where it began, which would enter a score.
    surface.current.addEventListener('click', (event) => {
      if (event.detail > 0 && drag.current?.trail.length > 0) event.stopPropagation();
    });
  }, []);

  function settle(step = 0) {
    const { style } = surface.current;
    const from = step ? `translateX(${step * SWIPE.slideIn}px)` : style.transform;
    style.transform = '';
    if (from && !isStill) surface.current.animate({ transform: [from, 'none'] }, SWIPE.slideMs);
    if (drag.current) drag.current.isOver = true;
  }

  function press(event) {
    settle();
    const { target, isPrimary, button } = event;
    // A pinch, a sheet that a child has opened and a text field each keep their drags.
    const isOurs = isPrimary && button === 0 && surface.current.contains(target) && !target.closest('input, textarea');
    drag.current = isOurs ? { start: pointOf(event), trail: [] } : null;
  }

  function move(event) {
    if (!drag.current || drag.current.isOver || event.buttons === 0) return;
    const [{ start, trail }, point] = [drag.current, pointOf(event)];
    if (trail.length === 0) {
      if (Math.abs(point.y - start.y) > SWIPE.slop) return settle();
      if (Math.abs(point.x - start.x) <= SWIPE.slop) return;
      surface.current.setPointerCapture(event.pointerId);
    }
    trail.push(point);
    surface.current.style.transform = `translateX(${followedBy(point.x - start.x, ways)}px)`;
  }

  function release(event) {
    if (!drag.current || drag.current.isOver) return;
    const [{ start, trail }, end] = [drag.current, pointOf(event)];
    const step = trail.length > 0 ? turnOf(end.x - start.x, velocityAt(end, trail), ways) : 0;
    settle(step);
    if (step) onTurn(step);
  }

  return (
    <View style={styles.swiper}>
      <View
        ref={surface}
        style={[layout.fill, SCROLLS_ONLY_DOWN]}
        onPointerDown={press}
        onPointerMove={move}
        onPointerUp={release}
        onPointerCancel={() => settle()}
        onPointerLeave={() => settle()}
      >
        {children}
      </View>
    </View>
  );
});
