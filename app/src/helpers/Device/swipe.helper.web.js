const DRAG_DISTANCE = 20;

/** Keeps a browser from acting on the sideways drags over `element` as well. */
export function claimSwipes(element) {
  let start;
  let isSideways;
  element.addEventListener('pointerdown', (event) => {
    start = event;
    isSideways = undefined;
  });

  // Chromium would end the drag in a fling, though nothing scrolls, and spend the next tap on stopping it.
  function keepFromFlinging(event) {
    const [{ clientX, clientY }] = event.touches;
    isSideways ??= Math.abs(clientX - start.clientX) > Math.abs(clientY - start.clientY);
    if (isSideways && event.cancelable) event.preventDefault();
  }
  element.addEventListener('touchmove', keepFromFlinging, { passive: false });

  // A mouse drag ends in a click on the button where it began, which would enter a score.
  element.addEventListener('click', (event) => {
    const isFromPointer = event.detail > 0 && start;
    if (isFromPointer && Math.abs(event.clientX - start.clientX) > DRAG_DISTANCE) event.stopPropagation();
  });
}
