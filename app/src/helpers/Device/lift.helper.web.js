import { DOUBLE_TAP_MS } from '../../constants/touch.constants';

let isStill = false;
let lastLift = {};

const onTouchStart = ({ touches }) => (isStill = touches.length === 1);
const onTouchMove = () => (isStill = false);

/**
 * A button's props for acting the moment a finger lifts, as a phone does. A browser would first act out a mouse's hover,
 * focus and click, which takes longer than drawing the score. Any touch but a plain tap is still left to the browser.
 * The browser does not count these taps, so the second half of a double tap is dropped here unless `repeatable`.
 */
export const pressOnLift = (onPress, { repeatable } = {}) => ({
  onTouchStart,
  onTouchMove,
  onTouchEnd(event) {
    if (!isStill || !event.cancelable || event.currentTarget.disabled) return;
    event.preventDefault();
    const isSecondTap = event.currentTarget === lastLift.button && event.timeStamp - lastLift.at < DOUBLE_TAP_MS;
    lastLift = { button: event.currentTarget, at: event.timeStamp };
    if (repeatable || !isSecondTap) onPress();
  },
});
