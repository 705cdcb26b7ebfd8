const DOUBLE_TAP_MS = 300;
const WITHIN_POINTS = 24;

let last = {};

/** Whether a press came straight after another on the same spot. A screen reader's press has no spot, and never does. */
export function isSecondTap(event) {
  const { timestamp, pageX, pageY } = event?.nativeEvent ?? {};
  const before = last;
  last = { timestamp, pageX, pageY };
  return (
    timestamp > before.timestamp &&
    timestamp - before.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - before.pageX, pageY - before.pageY) < WITHIN_POINTS
  );
}
