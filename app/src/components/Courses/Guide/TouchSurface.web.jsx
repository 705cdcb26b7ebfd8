import { distance } from '@golf-community/rules/geometry/plane';
import { useRef } from 'react';
import { View } from 'react-native';

const TAP_SLOP = 8;
const pointOf = ({ clientX, clientY }) => ({ x: clientX, y: clientY });

export default function TouchSurface({ name, onTap, onDrag, onPinch, style, ...props }) {
  const fingers = useRef(new Map());
  const tapStart = useRef(null);

  function within({ currentTarget }, { x, y }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    return { x: x - left, y: y - top };
  }

  function press(event) {
    if (onDrag) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
    }
    fingers.current.set(event.pointerId, pointOf(event));
    tapStart.current = fingers.current.size === 1 ? pointOf(event) : null;
  }

  function move(event) {
    const [was, now] = [fingers.current.get(event.pointerId), pointOf(event)];
    if (!was) return;
    const other = [...fingers.current.values()].find((finger) => finger !== was);
    fingers.current.set(event.pointerId, now);
    if (tapStart.current && distance(tapStart.current, now) > TAP_SLOP) tapStart.current = null;
    if (!other) return onDrag?.({ x: now.x - was.x, y: now.y - was.y });
    onPinch?.(distance(now, other) / distance(was, other), within(event, other));
  }

  const forget = (event) => fingers.current.delete(event.pointerId);
  const lift = (event) => forget(event) && tapStart.current && onTap?.(within(event, tapStart.current));

  return (
    <View
      testID={name}
      style={[style, { touchAction: onDrag ? 'none' : 'pan-y', userSelect: 'none' }]}
      onPointerDown={press}
      onPointerMove={move}
      onPointerUp={lift}
      onPointerCancel={forget}
      onPointerLeave={forget}
      {...props}
    />
  );
}
