import { setTimeout as pause } from 'node:timers/promises';

const PRESS_MS = 80;
const SWIPE_STEPS = 8;

/** Touches as a hand makes them. Playwright has no swipe, and its tap lifts in the instant that it lands. */
export async function fingerOn(page) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    async tap(point) {
      await touch('touchStart', point);
      await pause(PRESS_MS);
      await touch('touchEnd');
    },
    /** The touches are stamped 50 ms apart, however long the machine takes over `between`. */
    async doubleTap(point, between) {
      const start = Date.now() / 1000;
      const touchAt = (step, type, ...touchPoints) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: start + step * 0.05 });
      await touchAt(0, 'touchStart', point);
      await touchAt(1, 'touchEnd');
      await between();
      await touchAt(2, 'touchStart', point);
      await touchAt(3, 'touchEnd');
    },
    async swipe({ x, y }, { right = 0, down = 0 }) {
      await touch('touchStart', { x, y });
      for (let step = 1; step <= SWIPE_STEPS; step++)
        await touch('touchMove', { x: x + (right * step) / SWIPE_STEPS, y: y + (down * step) / SWIPE_STEPS });
      await touch('touchEnd');
    },
  };
}
