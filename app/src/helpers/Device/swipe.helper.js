/** On a phone, the gesture handler has a swipe to itself already. */
export function claimSwipes() {}
