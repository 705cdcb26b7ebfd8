let isStill = false;

const onTouchStart = ({ touches }) => (isStill = touches.length === 1);
const onTouchMove = () => (isStill = false);

/**
 * A button's props for acting the moment a finger lifts, as a phone does. A browser would first act out a mouse's hover,
 * focus and click, which takes longer than drawing the score. Any touch but a plain tap is still left to the browser.
 */
export const pressOnLift = (onPress) => ({
  onTouchStart,
  onTouchMove,
  onTouchEnd(event) {
    if (!isStill || !event.cancelable || event.currentTarget.disabled) return;
    event.preventDefault();
    onPress();
  },
});
