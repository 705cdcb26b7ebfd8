/** On a phone, a swipe has already cancelled the press that it began on. */
export function endSwipe() {}
