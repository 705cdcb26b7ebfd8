const swallow = (event) => event.stopPropagation();

/** A browser follows a mouse drag with a click on the button where it began, which would enter a score. */
export function endSwipe() {
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
}
