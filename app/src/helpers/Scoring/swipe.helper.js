const TURN_DISTANCE = 72;
const FLICK_SECONDS = 0.1;

/** How far a finger moves before it is a drag, and how the next hole slides in. */
export const SWIPE = { slop: 20, slideIn: 80, slideMs: 160 };

/** How far the page follows a drag. It resists one that leads nowhere. */
export function followedBy(dragged, { hasPrevious, hasNext }) {
  'worklet';
  return (dragged < 0 ? hasNext : hasPrevious) ? dragged : dragged / 5;
}

/** 1 or −1 if a drag, let go at `velocity` points a second, turns the hole, and otherwise 0. */
export function turnOf(dragged, velocity, { hasPrevious, hasNext }) {
  'worklet';
  const reach = dragged + velocity * FLICK_SECONDS;
  if (reach < -TURN_DISTANCE && hasNext) return 1;
  return reach > TURN_DISTANCE && hasPrevious ? -1 : 0;
}
